import type { Numbering } from '../../numbering/parseNumbering';
import type { PageOrdinal } from '../../outlineText/printedPage';
import type { PrintedPage } from '../../outlineText/types';

/** A font as it differs from the body's. Equal fonts of one document are the same object. */
export interface Font {
  id: number;
  /** The size divided by the body's size. */
  sizeRatio: number;
  /** False if the body is bold too. */
  isBold: boolean;
  /** False if the body is italic too. */
  isItalic: boolean;
  /** Monospaced, in a document whose body is not. */
  isCode: boolean;
  /** Larger than the body, if only slightly. */
  isLarger: boolean;
  /** The size alone sets the text apart. */
  isLarge: boolean;
  /** The size, weight, typeface or colour sets the text apart. */
  isEmphasized: boolean;
}

/**
 * - `standalone`: a few lines that are set apart, as a heading is.
 * - `runIn`: the emphasized or numbered start of a paragraph.
 * - `paragraph`: any other text.
 */
export type BlockShape = 'standalone' | 'runIn' | 'paragraph';

/** Consecutive lines that belong together. Positions are those of `TextLine`. */
export interface TextBlock {
  pageNumber: number;
  /** See `DetectedHeading.order`. */
  order: number;
  shape: BlockShape;
  /** The whole of a standalone block, the title of a run-in block, or a paragraph's first line. */
  text: string;
  /** Null for a paragraph. It may have any word, so only a series confirms it. */
  numbering: Numbering | null;
  font: Font;
  left: number;
  baseline: number;
  lastBaseline: number;
  destinationTop?: number;
  lineCount: number;
  /** The number of lines before it in the document. */
  lineOffset: number;
  /** No other text precedes it on its page, apart from a header. */
  startsPage: boolean;
  /** The block is a run-in title, or is standalone and no plain table cell. */
  isHeading: boolean;
  isCentered: boolean;
  /** A space precedes it. For bold text or capitals, the end of a sentence or a title counts too. */
  isSetApart: boolean;
  /** Other short text shares its baseline, as in a table or a diagram. */
  isInRow: boolean;
  /** From 1 to 6, if a structure tag marks it as a heading. */
  headingLevel?: number;
}

export interface ScannedPage {
  width: number;
  height: number;
  /** In reading order, without running headers and the rows of the contents. */
  blocks: TextBlock[];
  /** The running headers and footers. */
  runningBlocks: TextBlock[];
  printedOrdinal: PageOrdinal | null;
}

/** An entry of the printed contents, located in the document. */
export interface ListedHeading {
  level: number;
  title: string;
  printedPage: PrintedPage;
  pageNumber: number | null;
  /** Null if the title is not on its page. */
  block: TextBlock | null;
}

/** All that is kept of a document's text. */
export interface DocumentScan {
  /** False if the pages have no text but a watermark or a page number, as in a plain scan. */
  hasText: boolean;
  isOcr: boolean;
  isSlideDeck: boolean;
  lastCoverPage: number;
  lineCount: number;
  pages: ScannedPage[];
  pageLabels: readonly string[] | null;
  /** Empty for a document without printed contents. */
  contents: ListedHeading[];
}
