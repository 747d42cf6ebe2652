import type { EntryLocation } from '../detection/types';
import { getPageOrdinal, type PageOrdinal } from '../outlineText/printedPage';
import type { ParsedEntry } from '../outlineText/types';
import { findLabelledPages } from './findLabelledPages';
import type { MappedEntry } from './types';

export interface PageEvidence {
  /** The list's numbers are already physical pages. */
  hasPhysicalPages?: boolean;
  /** One label per physical page. */
  pageLabels?: readonly string[] | null;
  /** One result of the search in the PDF's text per entry. */
  locations?: readonly (EntryLocation | null)[];
}

type PageGuess = Pick<MappedEntry, 'pageNumber' | 'destinationTop' | 'basis'>;

/** Gives each entry its most likely physical page, before the user sets any anchor. */
export function guessPages(
  entries: readonly ParsedEntry[],
  { hasPhysicalPages = false, pageLabels, locations = [] }: PageEvidence,
): MappedEntry[] {
  const ordinals = entries.map((entry) => getPageOrdinal(entry.printedPage));
  const labelledPages = findLabelledPages(ordinals, pageLabels ?? []);
  // If the text has none of the titles, its numbers may be stamps and not the list's pages.
  const hasFoundTitles = locations.some((location) => location?.isConfirmed);
  const offsetBySequence = new Map<string, number>();

  function guessPage(index: number, ordinal: PageOrdinal | null): PageGuess {
    const location = locations[index];
    if (location?.isConfirmed) {
      const { pageNumber, destinationTop } = location;
      return { pageNumber, destinationTop, basis: 'title' };
    }
    const labelledPage = labelledPages[index] ?? null;
    if (location && hasFoundTitles && location.pageNumber !== labelledPage) {
      return { pageNumber: location.pageNumber, basis: 'estimate' };
    }
    if (labelledPage !== null) return { pageNumber: labelledPage, basis: 'label' };
    if (location) return { pageNumber: location.pageNumber, basis: 'none' };
    if (ordinal === null) return { pageNumber: null, basis: 'none' };

    const { sequence, value } = ordinal;
    if (hasPhysicalPages && sequence === 'arabic') return { pageNumber: value, basis: 'label' };
    const offset = offsetBySequence.get(sequence);
    if (offset !== undefined) return { pageNumber: value + offset, basis: 'estimate' };
    // A sequence such as "A-1" could start anywhere.
    return { pageNumber: sequence.startsWith('prefix') ? null : value, basis: 'none' };
  }

  return entries.map((entry, index) => {
    const ordinal = ordinals[index] ?? null;
    const guess = guessPage(index, ordinal);
    if (ordinal && guess.pageNumber !== null && guess.basis !== 'none') {
      offsetBySequence.set(ordinal.sequence, guess.pageNumber - ordinal.value);
    }
    return { ...entry, ...guess };
  });
}
