import type { PageOrdinal } from '../../outlineText/printedPage';
import type { TitleAndPage } from '../../outlineText/splitTitleAndPage';
import type { EntryLocation } from '../../pageMapping/types';
import type { KeyedTitle } from '../../titles/titleMatching';
import type { TextBlock } from '../scan/types';

/** One printed line of one column. On a right-to-left page, `left` and `right` are mirrored. */
export interface ContentsRow extends TitleAndPage {
  /** The page that the row is printed on. */
  pageNumber: number;
  baseline: number;
  left: number;
  right: number;
  fontSize: number;
  isBold: boolean;
  /** A row of dots, and not only a gap, leads to the page number. */
  hasDots: boolean;
  ordinal: PageOrdinal | null;
  linkedPageNumber: number | null;
  linkedTop?: number;
}

export interface ColumnRow extends ContentsRow {
  /** Comparable between columns and pages; only differences are meaningful. */
  indent: number;
  /** The fraction of its column's width at which the row ends. */
  fillFraction: number;
}

export interface ContentsPage {
  pageNumber: number;
  hasContentsHeading: boolean;
  /** In reading order. */
  rows: ColumnRow[];
}

/** A row together with its wrapped lines. */
export interface ContentsEntry extends ColumnRow, KeyedTitle {}

/** The contents, or something like it: a list of figures, a chapter's own contents or a table. */
export interface ContentsList {
  hasContentsHeading: boolean;
  entries: ContentsEntry[];
}

export interface LocatedEntry extends EntryLocation<TextBlock> {
  entry: ContentsEntry;
}
