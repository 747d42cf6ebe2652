import type { PageOrdinal } from '../outlineText/printedPage';
import type { PrintedPage } from '../outlineText/types';

/**
 * Where an entry's physical page comes from.
 * - `title`: the entry's title is printed on that page.
 * - `label`: a page label of the PDF, or a list of physical pages, that no evidence contradicts.
 * - `estimate`: a prediction that the page's text does not confirm.
 * - `none`: no evidence. The printed number, if there is one, is used as it is.
 * - `anchor`: the user set the page.
 * - `anchorOffset`: the offset of an earlier anchor.
 * - `uncertainOffset`: the same, but the next anchor or found title has another offset.
 * - `shifted`: the user moved a found title together with an earlier anchor.
 * - `samePage`, `movedPage`, `unmatchedPage`: the result of `matchVersionPages`.
 */
export const PAGE_BASES = [
  'title',
  'label',
  'estimate',
  'none',
  'anchor',
  'anchorOffset',
  'uncertainOffset',
  'shifted',
  'samePage',
  'movedPage',
  'unmatchedPage',
] as const;

export type PageBasis = (typeof PAGE_BASES)[number];

export interface MappedPage {
  pageNumber: number | null;
  /** See `PagePosition.top`. */
  destinationTop?: number;
  basis: PageBasis;
}

export interface MappedEntry extends MappedPage {
  level: number;
  title: string;
  printedPage: PrintedPage;
}

/** A physical page that the user has set. */
export interface Anchor {
  pageNumber: number;
  /** Later entries move by the same distance, even if their titles were found on their pages. */
  movesFoundRows: boolean;
}

/** The anchors by entry index. */
export type Anchors = ReadonlyMap<number, Anchor>;

/** A heading, or the first line of a paragraph. */
export interface SearchableBlock {
  text: string;
  destinationTop?: number;
  /** The block stands out from the body text. */
  isHeading: boolean;
}

export interface SearchablePage<Block extends SearchableBlock> {
  /** The page number in the page's margin. */
  printedOrdinal: PageOrdinal | null;
  /** In reading order, without running headers and the rows of printed contents. */
  blocks: readonly Block[];
}

export interface SearchableDocument<Block extends SearchableBlock = SearchableBlock> {
  pages: readonly SearchablePage<Block>[];
  /** One label per page, or null if the PDF has none. */
  pageLabels: readonly string[] | null;
}

/** An entry of a list or of the printed contents. */
export interface ListedEntry {
  title: string;
  printedPage: PrintedPage;
  /** The target of the entry's link in the printed contents. */
  linkedPageNumber?: number | null;
}

export interface EntryLocation<Block extends SearchableBlock = SearchableBlock> {
  pageNumber: number | null;
  basis: Extract<PageBasis, 'title' | 'label' | 'estimate' | 'none'>;
  /** The block that has the title. With the basis `estimate`, it is the likeliest of several. */
  block: Block | null;
}
