import type { MappedEntry, PageBasis } from './types';

const FOUND_BASES = new Set<PageBasis>(['title', 'shifted', 'samePage', 'movedPage']);

/** Whether the document's text shows the entry's page, so that it follows no other entry's anchor. */
export function isFound({ basis }: MappedEntry): boolean {
  return FOUND_BASES.has(basis);
}

/** A heading's position is valid only on the page where it was found. */
export function moveEntry(entry: MappedEntry, pageNumber: number, basis: PageBasis): MappedEntry {
  const destinationTop = pageNumber === entry.pageNumber ? entry.destinationTop : undefined;
  return { ...entry, pageNumber, destinationTop, basis };
}
