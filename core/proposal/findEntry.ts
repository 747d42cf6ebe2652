import { findBestMatch, toKeyedTitle } from '../titles/titleMatching';
import type { ProposalEntry } from './types';

/** Returns the entry that was guessed on `pageNumber` and best matches `title`, if any does. */
export function findEntry(
  entries: readonly ProposalEntry[],
  pageNumber: number | null,
  title: string,
): ProposalEntry | undefined {
  const candidates = entries
    .filter(({ guess }) => guess.pageNumber === pageNumber)
    .map((entry) => ({ ...toKeyedTitle(entry.title), entry }));
  return findBestMatch(toKeyedTitle(title), candidates)?.entry;
}
