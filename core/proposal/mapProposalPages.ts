import { applyAnchors } from '../pageMapping/applyAnchors';
import type { Anchor, MappedEntry } from '../pageMapping/types';
import type { CorrectedEntries } from './reduceCorrections';

/** Returns each entry's page after the user's anchors. */
export function mapProposalPages(
  { entries, anchorByOrder }: CorrectedEntries,
  levels: readonly number[],
): readonly MappedEntry[] {
  const anchors = new Map<number, Anchor>();
  const guesses = entries.map(({ order, title, guess }, index) => {
    const anchor = anchorByOrder.get(order);
    if (anchor) anchors.set(index, anchor);
    return { ...guess, title, level: levels[index] ?? 1 };
  });
  return applyAnchors(guesses, anchors);
}

/** Counts the later entries that a change of the page of the entry at `order` moves, or could move. */
export function countMovableRows(
  corrected: CorrectedEntries,
  order: number,
): { followingCount: number; foundCount: number } {
  const pages = mapProposalPages(corrected, []);
  const anchorByOrder = new Map(corrected.anchorByOrder).set(order, {
    pageNumber: -1,
    movesFoundRows: false,
  });
  const movedPages = mapProposalPages({ ...corrected, anchorByOrder }, []).filter(
    ({ pageNumber }, index) => pageNumber !== pages[index]?.pageNumber,
  );
  return { followingCount: movedPages.length - 1, foundCount: 0 };
}
