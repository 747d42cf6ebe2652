import { getPageOrdinal } from '../outlineText/printedPage';
import { isFound } from './moveEntry';
import type { Anchors, MappedEntry } from './types';

/**
 * Counts the later entries that move when the entry at `index` gets another page, and the found
 * entries that `Anchor.movesFoundRows` moves as well.
 */
export function countMovableEntries(
  guesses: readonly MappedEntry[],
  anchors: Anchors,
  index: number,
): { followingCount: number; foundCount: number } {
  const sequence = getPageOrdinal(guesses[index]?.printedPage ?? null)?.sequence;
  let isFollowing = sequence !== undefined;
  let followingCount = 0;
  let foundCount = 0;
  for (let laterIndex = index + 1; !anchors.get(laterIndex)?.movesFoundRows; laterIndex += 1) {
    const entry = guesses[laterIndex];
    if (entry === undefined) break;
    const isAnchored = anchors.has(laterIndex);
    if (isFound(entry) && !isAnchored) foundCount += 1;
    if (!isFollowing || getPageOrdinal(entry.printedPage)?.sequence !== sequence) continue;
    isFollowing = !isFound(entry) && !isAnchored;
    if (isFollowing) followingCount += 1;
  }
  return { followingCount, foundCount };
}
