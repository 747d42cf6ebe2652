import { getPageNumber } from './bookmark';
import type { Outline } from './types';

interface OrderedItem {
  index: number;
  pageNumber: number;
  previous: OrderedItem | undefined;
}

/**
 * Returns a function that gives the index after the last item whose page is at most `pageNumber`.
 * Only the longest non-decreasing subsequence of pages counts, so one wrong page moves no insertion.
 */
export function createPageEndFinder(outline: Outline): (pageNumber: number) => number {
  const tails: OrderedItem[] = [];
  outline.forEach((node, index) => {
    const pageNumber = getPageNumber(node);
    if (pageNumber === null) return;
    const length = countUpToPage(tails, pageNumber);
    tails[length] = { index, pageNumber, previous: tails[length - 1] };
  });

  const sequence: OrderedItem[] = [];
  for (let item = tails.at(-1); item !== undefined; item = item.previous) sequence.push(item);
  sequence.reverse();
  return (pageNumber) => (sequence[countUpToPage(sequence, pageNumber) - 1]?.index ?? -1) + 1;
}

/** A binary search in `items`, which are sorted by page. */
function countUpToPage(items: readonly OrderedItem[], pageNumber: number): number {
  let low = 0;
  let high = items.length;
  // Most outlines are in order, so the last item is tested first.
  for (let middle = high - 1; low < high; middle = Math.floor((low + high) / 2)) {
    if ((items[middle]?.pageNumber ?? Infinity) <= pageNumber) low = middle + 1;
    else high = middle;
  }
  return low;
}
