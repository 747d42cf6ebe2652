import { findLongestOrderedSubsequence } from '../pageOrder';
import type { KeyedBlock, Matches, PageRange, SearchEntry } from './types';

/** Consecutive entries without a match, and the pages between their matched neighbours. */
export interface Gap extends PageRange {
  entries: SearchEntry[];
  previousBlock: KeyedBlock | undefined;
}

/**
 * Returns the gaps between the matches that are in page order. No two gaps then share more than one
 * page, so searching all of them takes linear time.
 */
export function listGaps(
  entries: readonly SearchEntry[],
  matches: Matches,
  pageCount: number,
): Gap[] {
  const blocks = entries.map((entry) => matches.get(entry)).filter((block) => block !== undefined);
  const orderedBlocks = new Set(
    findLongestOrderedSubsequence(blocks, (first, second) => first.pageNumber <= second.pageNumber),
  );
  const gaps: Gap[] = [];
  let gapEntries: SearchEntry[] = [];
  let previousBlock: KeyedBlock | undefined;

  function closeGap(lastPage: number): void {
    if (gapEntries.length === 0) return;
    const firstPage = previousBlock?.pageNumber ?? 1;
    gaps.push({ entries: gapEntries, previousBlock, firstPage, lastPage });
    gapEntries = [];
  }

  for (const entry of entries) {
    const block = matches.get(entry);
    if (block === undefined) {
      gapEntries.push(entry);
    } else if (orderedBlocks.has(block)) {
      closeGap(block.pageNumber);
      previousBlock = block;
    }
  }
  closeGap(pageCount);
  return gaps;
}
