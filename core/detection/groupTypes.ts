import type { PrintedPage } from '../outlineText/types';

/** What the members of a group have in common. The screens turn it into the group's name. */
export type GroupDescription =
  | { kind: 'contents' }
  /** `pattern` is the numbering with an ellipsis for its counter, such as "Rule …", or else "1.1". */
  | { kind: 'series'; pattern: string }
  | {
      kind: 'style';
      /** Relative to the body text. */
      size: 'large' | 'medium' | 'small';
      isBold: boolean;
      isItalic: boolean;
      isUpperCase: boolean;
      isCentered: boolean;
    }
  /** The first heading of each page, as on slides. */
  | { kind: 'pageTitles' }
  /** The slides that each start a section. */
  | { kind: 'dividerSlides' }
  /** Titles such as "Preface" and "Index". */
  | { kind: 'bookMatter' }
  /** The pages on which the running header changes. */
  | { kind: 'runningHeaders' };

/** The unit of detection and of correction. */
export interface DetectedGroup {
  id: string;
  description: GroupDescription;
  /** False for a group that is offered, but left out unless the user selects it. */
  isSelected: boolean;
}

export interface DetectedHeading {
  /** Increases in reading order. Every search of one document gives a heading the same value. */
  order: number;
  groupId: string;
  /** The parent is the nearest preceding heading with a lower rank, among the groups in use. */
  rank: number;
  title: string;
  pageNumber: number | null;
  /** See `PagePosition.top`. */
  destinationTop?: number;
  /** Null unless the printed contents list the heading. */
  printedPage: PrintedPage;
  /** False if the page is only predicted from `printedPage`. */
  isTitleOnPage: boolean;
}

export interface DetectedHeadings {
  /** About eight at most, in the order in which Review lists them. */
  groups: DetectedGroup[];
  /** Sorted by `order`. */
  headings: DetectedHeading[];
}
