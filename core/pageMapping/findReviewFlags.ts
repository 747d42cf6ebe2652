import { MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '../limits';
import { isPageInRange } from '../outline/validateOutline';
import { getPageOrdinal } from '../outlineText/printedPage';
import { truncateCodePoints } from '../text';
import type { MappedEntry } from './types';

export type ReviewFlag =
  | 'noPage'
  | 'pageOutOfRange'
  | 'unknownOffset'
  | 'backwardOrder'
  | 'unconfirmed'
  | 'levelTooDeep'
  | 'titleTooLong';

/** Returns, by entry index, why the user should look at an included entry before adding it. */
export function findReviewFlags(
  entries: readonly MappedEntry[],
  pageCount: number,
  isIncluded: (entry: MappedEntry, index: number) => boolean,
): Map<number, ReviewFlag> {
  const flags = new Map<number, ReviewFlag>();
  const seenSequences = new Set<string>();
  let previousEntry: MappedEntry | undefined;

  /** One anchor corrects a whole sequence, so only its first entry is flagged. */
  function startsUnknownSequence(entry: MappedEntry): boolean {
    if (entry.basis !== 'none' && entry.basis !== 'anchor') return false;
    const ordinal = getPageOrdinal(entry.printedPage);
    if (ordinal === null || seenSequences.has(ordinal.sequence)) return false;
    seenSequences.add(ordinal.sequence);
    return entry.basis === 'none';
  }

  function findFlag(entry: MappedEntry): ReviewFlag | null {
    if (entry.pageNumber === null) return 'noPage';
    if (!isPageInRange(entry.pageNumber, pageCount)) return 'pageOutOfRange';
    // A page without evidence casts no doubt on one that has some.
    const isComparable = previousEntry?.basis !== 'none' || entry.basis === 'none';
    const isBackward = isComparable && entry.pageNumber < (previousEntry?.pageNumber ?? 0);
    previousEntry = entry;
    if (startsUnknownSequence(entry)) return 'unknownOffset';
    if (isBackward) return 'backwardOrder';
    if (entry.basis === 'estimate') return 'unconfirmed';
    if (entry.level > MAX_OUTLINE_LEVEL) return 'levelTooDeep';
    return truncateCodePoints(entry.title, MAX_TITLE_LENGTH) === entry.title
      ? null
      : 'titleTooLong';
  }

  entries.forEach((entry, index) => {
    const flag = isIncluded(entry, index) ? findFlag(entry) : null;
    if (flag !== null) flags.set(index, flag);
  });
  return flags;
}
