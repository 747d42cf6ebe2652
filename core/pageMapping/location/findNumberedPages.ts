import { appendToGroup, getFraction, groupBy } from '../../collections';
import { getOrdinalKey, getPageOrdinal, type PageOrdinal } from '../../outlineText/printedPage';

/** One numbering of a document, such as its page labels, with one element per page. */
type PageNumbering = readonly (PageOrdinal | null)[];

/** Chapter openings and part pages print no number, but a page this near does. */
const NEIGHBOUR_DISTANCES = [1, -1, 2, -2, 3, -3];
/** A shorter range is searched last. Example: covers labelled "1" and "2" before the book's page 1. */
const MIN_MAIN_RANGE_LENGTH = 10;
/** A few entries may have a misprinted page. More mean that the list counts other pages. */
const MAX_MISFIT_FRACTION = 0.25;
/** Covers and inserts repeat a few numbers. More mean that the PDF was merged from several files. */
const MAX_REPEATED_NUMBER_COUNT = 4;
const MAX_REPEATED_NUMBER_FRACTION = 0.1;

/** Labels that only repeat the physical numbers say nothing about the printed ones, and give []. */
export function parsePageLabels(pageLabels: readonly string[] | null): PageNumbering {
  const isPhysical = (label: string, index: number): boolean => label === String(index + 1);
  return pageLabels === null || pageLabels.every(isPhysical) ? [] : pageLabels.map(getPageOrdinal);
}

/**
 * Returns the physical page that `numbering` gives to each of a list's `ordinals`. A sequence is
 * left out if the numbering would put it out of order or out of range.
 */
export function findNumberedPages(
  ordinals: readonly PageOrdinal[],
  numbering: PageNumbering,
): Map<PageOrdinal, number> {
  const pagesByKey = indexNumbering(fillMissingNumbers(numbering));
  const pages = new Map<PageOrdinal, number>();
  if (hasRepeatedNumbers(pagesByKey) && !hasRestart(ordinals)) return pages;

  // A number that repeats, as in a book of two volumes, gives the first page from the previous one on.
  let previousPage = 0;
  const misfits = new Set<PageOrdinal>();
  ordinals.forEach((ordinal, index) => {
    const candidates = findCandidatePages(ordinal, pagesByKey);
    const page = candidates.find((candidate) => candidate >= previousPage) ?? candidates[0];
    if (page === undefined || (page < previousPage && isAscending(ordinals[index - 1], ordinal))) {
      misfits.add(ordinal);
    }
    if (page !== undefined) pages.set(ordinal, page);
    previousPage = page ?? previousPage;
  });

  for (const sequence of groupBy(ordinals, (ordinal) => ordinal.sequence).values()) {
    if (getFraction(sequence, (ordinal) => misfits.has(ordinal)) <= MAX_MISFIT_FRACTION) continue;
    for (const ordinal of sequence) pages.delete(ordinal);
  }
  return pages;
}

/** Page 0 and the negative pages count back from page 1. */
function findCandidatePages(
  { sequence, value }: PageOrdinal,
  pagesByKey: ReadonlyMap<string, number[]>,
): number[] {
  const pages = pagesByKey.get(getOrdinalKey({ sequence, value: Math.max(value, 1) })) ?? [];
  return value >= 1 ? pages : pages.map((page) => page + value - 1);
}

function isAscending(first: PageOrdinal | undefined, second: PageOrdinal): boolean {
  return first?.sequence === second.sequence && first.value <= second.value;
}

function hasRestart(ordinals: readonly PageOrdinal[]): boolean {
  return ordinals.some((ordinal, index) => {
    const previous = ordinals[index - 1];
    return previous?.sequence === ordinal.sequence && previous.value > ordinal.value;
  });
}

function hasRepeatedNumbers(pagesByKey: ReadonlyMap<string, number[]>): boolean {
  const repeatedCount = [...pagesByKey.values()].reduce((sum, pages) => sum + pages.length - 1, 0);
  return (
    repeatedCount >
    Math.max(MAX_REPEATED_NUMBER_COUNT, MAX_REPEATED_NUMBER_FRACTION * pagesByKey.size)
  );
}

function fillMissingNumbers(numbering: PageNumbering): PageNumbering {
  return numbering.map((ordinal, pageIndex) => {
    if (ordinal) return ordinal;
    for (const distance of NEIGHBOUR_DISTANCES) {
      const neighbour = numbering[pageIndex + distance];
      if (neighbour && neighbour.value > distance) {
        return { sequence: neighbour.sequence, value: neighbour.value - distance };
      }
    }
    return null;
  });
}

/** Lists the pages of each number, with those of short ranges last. */
function indexNumbering(numbering: PageNumbering): Map<string, number[]> {
  const ranges: { ordinal: PageOrdinal; pageNumber: number }[][] = [];
  numbering.forEach((ordinal, pageIndex) => {
    if (ordinal === null) return;
    const previous = ranges.at(-1)?.at(-1)?.ordinal;
    if (previous?.sequence !== ordinal.sequence || previous.value >= ordinal.value) ranges.push([]);
    ranges.at(-1)?.push({ ordinal, pageNumber: pageIndex + 1 });
  });

  const mainRanges = ranges.filter((range) => range.length >= MIN_MAIN_RANGE_LENGTH);
  const shortRanges = ranges.filter((range) => range.length < MIN_MAIN_RANGE_LENGTH);
  const pagesByKey = new Map<string, number[]>();
  for (const { ordinal, pageNumber } of mainRanges.concat(shortRanges).flat()) {
    appendToGroup(pagesByKey, getOrdinalKey(ordinal), pageNumber);
  }
  return pagesByKey;
}
