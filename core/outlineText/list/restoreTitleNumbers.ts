import { isMajority } from '../../collections';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import { isPageSequence } from '../printedPage';
import { collapseWhitespace } from '../splitTitleAndPage';
import { getPageOrder, hasPage, isPageLine, type ListLine } from './listLine';

const MIN_SPARSE_PAGE_COUNT = 3;
const MIN_YEAR = 1000;
const MIN_MODERN_YEAR = 1700;
const MAX_YEAR = 2100;
const MAX_PAGE_STEP = 500;
const FOUR_DIGITS = /\p{Nd}{4}/u;

/**
 * A number that follows a title without a leader may be part of that title, as in "Apollo 11".
 * Moves it back into the title where the rest of the list shows that it is not a page.
 */
export function restoreTitleNumbers(lines: readonly ListLine[]): ListLine[] {
  const titleLines = lines.filter((line) => !isPageLine(line));
  const inlinePageLines = titleLines.filter(hasPage);
  const pageLineCount = lines.length - titleLines.length;
  const usesLeaders = isMajority(inlinePageLines, (line) => line.hasLeader);
  const usesPageLines = pageLineCount > inlinePageLines.length;
  const hasNoInlinePages =
    pageLineCount === 0 ? isListWithoutPages(titleLines) : usesPageLines && hasPageColumn(lines);
  const outliers = findOutliers(lines.filter(hasPage));
  const yearLines = findYearLines(lines.filter(hasPage));

  function endsWithTitleNumber(line: ListLine, nextLine: ListLine | undefined): boolean {
    if (!hasPage(line) || line.hasLeader) return false;
    if (yearLines.has(line)) return true;
    if (isPageLine(line)) return false;
    if (isPageLine(nextLine)) return usesPageLines || outliers.has(line);
    return hasNoInlinePages || (usesLeaders && outliers.has(line));
  }

  return lines.map((line, index) =>
    endsWithTitleNumber(line, lines[index + 1]) ? moveNumberIntoTitle(line) : line,
  );
}

export function moveNumberIntoTitle(line: ListLine): ListLine {
  return { ...line, title: collapseWhitespace(line.text), printedPage: null };
}

/** Without leaders, the numbers are no pages if all are years, or if they are rare and few or unordered. */
function isListWithoutPages(lines: readonly ListLine[]): boolean {
  const numberLines = lines.filter(hasPage);
  if (numberLines.some((line) => line.hasLeader)) return false;
  if (numberLines.every((line) => endsWithYear(line, MIN_MODERN_YEAR))) return true;
  // Without their numbers, "Sonnet 1" and "Sonnet 2" would have the same title. That is normal for
  // the only children of several parents, whose numbers are far apart.
  const titleCount = new Set(numberLines.map((line) => line.title)).size;
  if (titleCount === 1 && numberLines.length > 1) {
    const hasSiblings = lines.some((line, index) => hasPage(line) && hasPage(lines[index + 1]));
    if (hasSiblings || !isPageSequence(numberLines.map((line) => Number(line.printedPage)))) {
      return true;
    }
  }
  if (numberLines.length * 2 >= lines.length) return false;
  return numberLines.length < MIN_SPARSE_PAGE_COUNT || findOutliers(numberLines).size > 0;
}

function hasPageColumn(lines: readonly ListLine[]): boolean {
  const pageIndexes = lines.flatMap((line, index) => (isPageLine(line) ? [index] : []));
  return isMajority(pageIndexes, (index) => isPageLine(lines[index + 1]));
}

/** Finds the lines whose page is out of order although their two neighbours are in order. */
function findOutliers(lines: readonly ListLine[]): Set<ListLine> {
  const orders = lines.map((line) => getPageOrder(line.printedPage) ?? 0);
  return new Set(
    lines.filter((_, index) => {
      const previous = orders[index - 1] ?? -Infinity;
      const current = orders[index] ?? 0;
      const next = orders[index + 1] ?? Infinity;
      return previous <= next && (current < previous || current > next);
    }),
  );
}

/** Finds the lines whose number looks like a year and is far above the neighbouring page. */
function findYearLines(lines: readonly ListLine[]): Set<ListLine> {
  const yearLines = new Set<ListLine>();
  let previousPage: number | undefined;
  lines.forEach((line, index) => {
    if (typeof line.printedPage !== 'number') return;
    const nextPage = getPageOrder(lines[index + 1]?.printedPage ?? null);
    const step = line.printedPage - (previousPage ?? nextPage ?? line.printedPage);
    const isYear = step > MAX_PAGE_STEP && endsWithYear(line) && !isBookMatterTitle(line.title);
    if (isYear && !precedesBackMatter(line.printedPage, lines[index + 1])) yearLines.add(line);
    else previousPage = line.printedPage;
  });
  // If half of the lines have such a number, the list does continue at that page, and none is a year.
  return yearLines.size * 2 < lines.length ? yearLines : new Set();
}

/** Back matter shortly after `page` shows that the book is that long. Example: 1998 above "Index 2011". */
function precedesBackMatter(page: number, nextLine: ListLine | undefined): boolean {
  if (typeof nextLine?.printedPage !== 'number') return false;
  const step = nextLine.printedPage - page;
  return step >= 0 && step <= MAX_PAGE_STEP && isBookMatterTitle(nextLine.title);
}

/** A year has no thousands separator, so "1,250" is none. */
export function endsWithYear({ printedPage, text }: ListLine, minYear = MIN_YEAR): boolean {
  if (typeof printedPage !== 'number') return false;
  return printedPage >= minYear && printedPage <= MAX_YEAR && FOUR_DIGITS.test(text);
}
