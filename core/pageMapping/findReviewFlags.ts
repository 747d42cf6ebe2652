import { MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '../limits';
import { isPageInRange } from '../outline/validateOutline';
import { truncateCodePoints } from '../text';
import { findLongestOrderedSubsequence, isOrderedByPage } from './pageOrder';
import type { MappedEntry, PageBasis } from './types';

export type ReviewFlag =
  | 'noPage'
  | 'pageOutOfRange'
  | 'outOfOrder'
  | 'unknownOffset'
  | 'offsetChanges'
  | 'unconfirmed'
  | 'unmatched'
  | 'levelTooDeep'
  | 'titleTooLong';

interface IndexedPage {
  index: number;
  pageNumber: number;
}

const FLAG_BY_BASIS: Partial<Record<PageBasis, ReviewFlag>> = {
  none: 'unknownOffset',
  uncertainOffset: 'offsetChanges',
  estimate: 'unconfirmed',
  unmatchedPage: 'unmatched',
};

/** Returns, by entry index, why the user should look at an included entry before adding it. */
export function findReviewFlags(
  entries: readonly MappedEntry[],
  pageCount: number,
  isIncluded: (entry: MappedEntry, index: number) => boolean,
): Map<number, ReviewFlag> {
  const flags = new Map<number, ReviewFlag>();
  const comparablePages: IndexedPage[] = [];
  entries.forEach((entry, index) => {
    if (!isIncluded(entry, index)) return;
    const flag = findEntryFlag(entry, pageCount);
    if (flag) flags.set(index, flag);
    // A page without evidence is not compared. Example: an unmapped "xx" before page 1, anchored at 15.
    if (entry.pageNumber !== null && flag !== 'pageOutOfRange' && flag !== 'unknownOffset') {
      comparablePages.push({ index, pageNumber: entry.pageNumber });
    }
  });
  for (const { index } of findPagesOutOfOrder(comparablePages)) flags.set(index, 'outOfOrder');
  return flags;
}

/**
 * Whether listed pages are accepted without a flag although the text shows none of their titles. This
 * is normal for a scan or a bundle's index, but also holds for a list of another PDF.
 */
export function areListedPagesUnconfirmed(entries: readonly MappedEntry[]): boolean {
  return (
    entries.some(({ basis }) => basis === 'label') &&
    !entries.some(({ basis, printedPage }) => basis === 'title' && printedPage !== null)
  );
}

function findEntryFlag(entry: MappedEntry, pageCount: number): ReviewFlag | undefined {
  const { pageNumber, basis, level, title } = entry;
  if (pageNumber === null) return 'noPage';
  if (!isPageInRange(pageNumber, pageCount)) return 'pageOutOfRange';
  if (FLAG_BY_BASIS[basis]) return FLAG_BY_BASIS[basis];
  if (level > MAX_OUTLINE_LEVEL) return 'levelTooDeep';
  return truncateCodePoints(title, MAX_TITLE_LENGTH) === title ? undefined : 'titleTooLong';
}

/**
 * Finds the fewest pages whose removal puts the list in order: the 50 of 1, 50, 7, 9. If either of
 * two could be wrong, as in 1, 50, 7, 60, finds both. An alphabetical list has none.
 */
function findPagesOutOfOrder(pages: readonly IndexedPage[]): IndexedPage[] {
  const pageNumbers = pages.map((page) => page.pageNumber);
  const isSorted = pageNumbers.every((page, index) => page >= (pageNumbers[index - 1] ?? 0));
  if (isSorted || !isOrderedByPage(pageNumbers)) return [];

  const ascendingPages = new Set(
    findLongestOrderedSubsequence(pages, (first, second) => first.pageNumber <= second.pageNumber),
  );
  const descendingPages = new Set(
    findLongestOrderedSubsequence(
      pages.toReversed(),
      (first, second) => first.pageNumber >= second.pageNumber,
    ),
  );
  return pages.filter((page) => !ascendingPages.has(page) || !descendingPages.has(page));
}
