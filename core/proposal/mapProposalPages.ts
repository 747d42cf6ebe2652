import { applyAnchors } from '../pageMapping/applyAnchors';
import type { MappedEntry } from '../pageMapping/types';
import type { CorrectedEntries } from './reduceCorrections';

/** Returns each entry's page after the user's anchors. */
export function mapProposalPages(
  { entries, anchorByOrder }: CorrectedEntries,
  levels: readonly number[],
): readonly MappedEntry[] {
  const anchors = new Map<number, number>();
  const guesses = entries.map(({ order, title, guess }, index) => {
    const anchor = anchorByOrder.get(order);
    if (anchor) anchors.set(index, anchor.pageNumber);
    return { ...guess, title, level: levels[index] ?? 1 };
  });
  return applyAnchors(guesses, anchors, { canOverrideTitles: false });
}
