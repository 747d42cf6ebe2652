import type { PageOrdinal } from '../../outlineText/printedPage';
import type { KeyedTitle } from '../../titles/titleMatching';

/** An entry with the pages that the document names for it before any title is searched. */
export interface SearchEntry {
  title: KeyedTitle;
  ordinal: PageOrdinal | null;
  linkedPage: number | undefined;
  /** The page that has `ordinal` in its margin. */
  marginPage: number | undefined;
  /** The page that has `ordinal` as its label, or the listed page of a list of physical pages. */
  labelledPage: number | undefined;
}

/** A block of the document, with its keys and position. */
export interface KeyedBlock extends KeyedTitle {
  pageNumber: number;
  /** The index in `SearchablePage.blocks`. */
  blockIndex: number;
}

/** The block that has each entry's title, for the entries that are located so far. */
export type Matches = Map<SearchEntry, KeyedBlock>;

/** Includes both pages. */
export interface PageRange {
  firstPage: number;
  lastPage: number;
}
