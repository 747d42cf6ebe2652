import { isFound, moveEntry } from './moveEntry';
import type { MappedEntry } from './types';

/**
 * Takes the listed numbers as physical pages, because the user says that they are. An entry whose
 * title was found on another page becomes an estimate, so that it is flagged.
 */
export function applyPhysicalPages(guesses: readonly MappedEntry[]): MappedEntry[] {
  return guesses.map((entry) => {
    const { printedPage } = entry;
    if (typeof printedPage !== 'number') return entry;
    if (!isFound(entry)) return moveEntry(entry, printedPage, 'label');
    return printedPage === entry.pageNumber ? entry : moveEntry(entry, printedPage, 'estimate');
  });
}
