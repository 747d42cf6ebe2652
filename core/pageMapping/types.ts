import type { PrintedPage } from '../outlineText/types';

/**
 * Where an entry's physical page comes from.
 * - `title`: the entry's title is printed on that page.
 * - `label`: a page label of the PDF, or a list of physical pages.
 * - `estimate`: the offset of nearby entries or pages, without the title.
 * - `none`: no reliable evidence. Usually the printed number is used as it is.
 * - `anchor`: the user set the page.
 * - `anchorOffset`: the offset of an earlier anchor.
 */
export type PageBasis = 'title' | 'label' | 'estimate' | 'none' | 'anchor' | 'anchorOffset';

export interface MappedEntry {
  level: number;
  title: string;
  pageNumber: number | null;
  destinationTop?: number;
  printedPage: PrintedPage;
  basis: PageBasis;
}

/** The physical pages that the user has set, by entry index. */
export type Anchors = ReadonlyMap<number, number>;
