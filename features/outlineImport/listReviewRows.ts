import { findReviewFlags, type ReviewFlag } from '@/core/pageMapping/findReviewFlags';
import type { MappedEntry } from '@/core/pageMapping/types';
import type { ReviewState } from '@/stores/reviewStore';

export interface ReviewRow {
  entry: MappedEntry;
  entryIndex: number;
  isChecked: boolean;
  flag: ReviewFlag | undefined;
}

/** Returns a row for each entry that passes the level filter. */
export function listReviewRows(
  entries: readonly MappedEntry[],
  pageCount: number,
  { uncheckedIndexes, maxLevel }: Pick<ReviewState, 'uncheckedIndexes' | 'maxLevel'>,
): ReviewRow[] {
  const levelLimit = maxLevel ?? Infinity;
  const flags = findReviewFlags(
    entries,
    pageCount,
    (entry, index) => entry.level <= levelLimit && !uncheckedIndexes.has(index),
  );
  return entries
    .map((entry, entryIndex) => ({
      entry,
      entryIndex,
      isChecked: !uncheckedIndexes.has(entryIndex),
      flag: flags.get(entryIndex),
    }))
    .filter((row) => row.entry.level <= levelLimit);
}
