import type { OutlineEntry } from '../outline/types';
import type { PageGuess, ProposalEntry, ProposalGroup } from './types';

/** The only group of a source that already has levels. */
export const SOURCE_GROUP: ProposalGroup = { id: 'source', description: null, isSelected: true };

const NO_PAGE: PageGuess = { pageNumber: null, printedPage: null, basis: 'none' };

/** Returns the entry at `index` of `SOURCE_GROUP`, with only the members that a review saves. */
export function createSourceEntry(
  index: number,
  { level, title }: OutlineEntry,
  guess: PageGuess | undefined,
  original: OutlineEntry | undefined,
): ProposalEntry {
  const { pageNumber, destinationTop, printedPage, basis } = guess ?? NO_PAGE;
  return {
    order: index,
    groupId: SOURCE_GROUP.id,
    rank: level,
    title,
    guess: { pageNumber, destinationTop, printedPage, basis },
    original: original && {
      target: original.target,
      style: original.style,
      collapsed: original.collapsed,
    },
  };
}
