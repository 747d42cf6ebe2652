import type { KeyedTitle } from '../../titles/titleMatching';

export interface HeadingStyle {
  fontName: string;
  fontSize: number;
  isBold: boolean;
  isItalic: boolean;
  isMonospace: boolean;
  isUpperCase: boolean;
  isCentered: boolean;
}

/** Where a title is printed. */
export interface TextPosition {
  pageNumber: number;
  /** The baseline of the first line. */
  baseline: number;
  destinationTop?: number;
}

/** A block of text that is shaped like a heading. Its style decides later whether it is one. */
export interface Heading extends KeyedTitle, TextPosition {
  style: HeadingStyle;
  left: number;
  lastBaseline: number;
  /** The index of its block among all text blocks of the page, in reading order. */
  blockIndex: number;
  /**
   * How far the running text below it is indented, in ems. Null if none follows closely, as for a
   * label in a figure or a line of a title page.
   */
  textIndent: number | null;
  /** No running text is above it on its page. */
  startsPage: boolean;
}

/** The headings that are set alike, in reading order. */
export interface StyleGroup {
  style: HeadingStyle;
  headings: Heading[];
}

/** A likely heading is preselected, a possible one is offered, and an unlikely one is left out. */
export type Confidence = 'likely' | 'possible' | 'unlikely';

export interface RatedHeading {
  heading: Heading;
  group: StyleGroup;
  confidence: Confidence;
  /** Its number belongs to a sequence of section numbers. */
  isNumbered: boolean;
  /** Its title, such as "Examples", follows many other headings of the same style. */
  isSubordinateLabel: boolean;
  /** It starts a page, as the headings in its style do by design. */
  isPageOpener: boolean;
}
