import { createPageTarget } from '../outline/bookmark';
import { matchCopiedEntries } from '../outline/replaceItems';
import type { Outline } from '../outline/types';
import type { ParsedOutline } from '../outlineText/types';
import { createSourceEntry, SOURCE_GROUP } from './sourceEntries';
import type { OutlineProposal, PageGuess } from './types';

export interface ListSource {
  list: ParsedOutline;
  fileName?: string;
  /** The draft's outline, of which the list may be an edited copy. */
  outline: Outline;
}

/** `guesses` has one element per entry of the list. */
export function buildListProposal(
  { list, fileName, outline }: ListSource,
  guesses: readonly PageGuess[],
): OutlineProposal {
  const listedEntries = list.entries.map(({ level, title, printedPage }) => ({
    level,
    title,
    target: createPageTarget(typeof printedPage === 'number' ? printedPage : null),
  }));
  // Matching the listed values now keeps the match when the user edits a row in Review.
  const originals = matchCopiedEntries(listedEntries, list.hasPhysicalPages ? outline : []);
  return {
    source: { kind: 'list', fileName },
    skippedLines: list.skippedLines,
    groups: [SOURCE_GROUP],
    entries: listedEntries.map((entry, index) => {
      const original = originals.get(entry);
      const isLink = original?.target.kind === 'link' && entry.target.kind === 'none';
      return createSourceEntry(index, entry, isLink ? undefined : guesses[index], original);
    }),
  };
}

export function isProposalOfList(
  { source, entries }: OutlineProposal,
  list: ParsedOutline,
): boolean {
  return (
    source.kind === 'list' &&
    entries.length === list.entries.length &&
    list.entries.every(({ level, title, printedPage }, index) => {
      const entry = entries[index];
      return (
        entry?.rank === level && entry.title === title && entry.guess.printedPage === printedPage
      );
    })
  );
}
