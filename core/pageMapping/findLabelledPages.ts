import { appendToGroup } from '../collections';
import { getOrdinalKey, getPageOrdinal, type PageOrdinal } from '../outlineText/printedPage';

/** Covers and inserts are often labelled "1", "2", which must not hide the book's own page 1. */
const MIN_MAIN_RANGE_LENGTH = 10;

/**
 * Returns the physical page that carries each ordinal as its label, or null. A label that repeats,
 * as in a book of two volumes, gives its first page that is not before the previous result.
 */
export function findLabelledPages(
  ordinals: readonly (PageOrdinal | null)[],
  pageLabels: readonly string[],
): (number | null)[] {
  // Labels that only repeat the physical numbers say nothing about the printed ones.
  const isPhysical = pageLabels.every((label, index) => label === String(index + 1));
  const pagesByKey = indexPageLabels(isPhysical ? [] : pageLabels);

  let previousPage = 0;
  return ordinals.map((ordinal) => {
    const pages = ordinal && pagesByKey.get(getOrdinalKey(ordinal));
    const pageNumber = pages?.find((page) => page >= previousPage) ?? pages?.[0] ?? null;
    previousPage = pageNumber ?? previousPage;
    return pageNumber;
  });
}

/** Lists each label's pages, with those of short ranges last. */
function indexPageLabels(pageLabels: readonly string[]): Map<string, number[]> {
  const ranges: { ordinal: PageOrdinal; pageNumber: number }[][] = [];
  pageLabels.forEach((label, index) => {
    const ordinal = getPageOrdinal(label);
    if (ordinal === null) return;
    const previous = ranges.at(-1)?.at(-1)?.ordinal;
    if (previous?.sequence !== ordinal.sequence || previous.value >= ordinal.value) ranges.push([]);
    ranges.at(-1)?.push({ ordinal, pageNumber: index + 1 });
  });

  const mainRanges = ranges.filter((range) => range.length >= MIN_MAIN_RANGE_LENGTH);
  const shortRanges = ranges.filter((range) => range.length < MIN_MAIN_RANGE_LENGTH);
  const pagesByKey = new Map<string, number[]>();
  for (const { ordinal, pageNumber } of mainRanges.concat(shortRanges).flat()) {
    appendToGroup(pagesByKey, getOrdinalKey(ordinal), pageNumber);
  }
  return pagesByKey;
}
