import { getFraction } from '../../collections';
import { createTermMatcher } from '../../numbering/vocabulary';
import { PAGE_PATTERNS, parsePrintedPage } from '../printedPage';
import type { PrintedPage } from '../types';
import {
  findNextPages,
  hasPage,
  isPageLine,
  type ListLine,
  matchLineEnd,
  replacePage,
} from './listLine';

const PAGE_WORD_AT_END = new RegExp(`(?:^| )(?:${PAGE_PATTERNS.wordBefore})$`, 'u');
const MAX_PAGE_WORD_LENGTH = 8;
const MIN_PAGE_WORD_FRACTION = 0.5;
const MINUS_AND_PAGE = /[-−–](?<=(?:^|[\s.…,/(]).)(\d{1,3})\)?$/;
const GROUPED_PAGE =
  /(?<![\d,])(\d{1,2})([,.'’\s])(?<!\t)(\d{3})(?:[-–]\d{1,3}| ?[-–] ?\d{1,2}\2\d{3})?(?=\)?$)/;
const RANGE_INTO_THOUSANDS = /(?<![\d,])(?<!\d[.'’\s])(\d{3})( ?)[-–]\2\d[,.'’\s]\d{3}(?=\)?$)/;
/** The largest step from the previous page at which "1.002" or "1 002" is taken for one number. */
const MAX_GROUPED_PAGE_STEP = 500;
const MISREAD_PAGE = /(?<![^\s.…])(?:[1-9l][\dlIO]{0,3}|I[\dlO]{0,3})$/;
const MISREAD_DIGIT = /[lIO]/;

/** With "page" after it, each of these is a title. */
const isPageName = createTermMatcher('title, half title, copyright, cover, front, signature, home');

/** Reads page numbers that only the other lines make unambiguous: "page 1", "-2", "1,002" and "l". */
export function resolvePageNumbers(lines: readonly ListLine[]): readonly ListLine[] {
  return removePageWords(
    readNegativePages(readMisreadPages(readGroupedPages(lines.map(readRangeIntoThousands)))),
  );
}

/**
 * If half of the lines have "page" before their number, the word is removed: "Introduction page 1".
 * So it is if two lines have nothing else: "Pages 13-40". Otherwise it ends a title: "The Last Page 9".
 */
function removePageWords(lines: readonly ListLine[]): readonly ListLine[] {
  const pagedLines = lines.filter(hasPage);
  const titleByLine = new Map<ListLine, string>();
  for (const line of pagedLines) {
    const word = PAGE_WORD_AT_END.exec(line.title.slice(-MAX_PAGE_WORD_LENGTH))?.[0];
    const title = word && line.title.slice(0, -word.length);
    if (title === undefined || isPageName(title)) continue;
    if (title !== '' || parsePrintedPage(line.text) !== null) titleByLine.set(line, title);
  }
  const titles = [...titleByLine.values()];
  const wordOnlyCount = titles.filter((title) => title === '').length;
  const usesPageWords =
    getFraction(pagedLines, (line) => !line.hasLeader && Boolean(titleByLine.get(line))) >=
    MIN_PAGE_WORD_FRACTION;

  return lines.map((line) => {
    const title = titleByLine.get(line);
    if (title === undefined) return line;
    return (title === '' ? wordOnlyCount > 1 : usesPageWords) ? { ...line, title } : line;
  });
}

/**
 * A dash that touches its number is a minus sign if the pages then ascend: -11, -2, 1. In "Seas -4"
 * above "Ice -9" it is a separator.
 */
function readNegativePages(lines: readonly ListLine[]): readonly ListLine[] {
  const pagedLines = lines.filter((line) => typeof line.printedPage === 'number');
  const bodyIndex = pagedLines.findIndex((line) => !hasMinusSign(line));
  const signedLines = bodyIndex === -1 ? pagedLines : pagedLines.slice(0, bodyIndex);
  const pages = signedLines.map((line) => -Number(line.printedPage));
  const isAscending = pages.every((page, index) => page >= (pages[index - 1] ?? page));
  if (pagedLines.length < 2 || !isAscending) return lines;

  const pageByLine = new Map(signedLines.map((line, index) => [line, pages[index]]));
  return lines.map((line) => {
    const printedPage = pageByLine.get(line);
    return printedPage ? { ...line, printedPage } : line;
  });
}

export function hasMinusSign(line: ListLine): boolean {
  return matchLineEnd(line, MINUS_AND_PAGE) !== null;
}

/** "950–1,011" gives page 950. With spaces it must follow a leader. Counterexample: "Room 101 - 1,204". */
function readRangeIntoThousands(line: ListLine): ListLine {
  const [range, firstPage, space] = matchLineEnd(line, RANGE_INTO_THOUSANDS) ?? [];
  if (range === undefined) return line;
  const rangeLine = replacePage(line, range, Number(firstPage));
  if (rangeLine === line || (space !== '' && !rangeLine.hasLeader)) return line;
  // `readGroupedPages` would take the end of the range, if it stayed in `text`, for the page.
  return { ...rangeLine, text: line.text.replace(range, firstPage ?? '') };
}

/**
 * "1,002" is one page number if that is in order. "1.002" and "1 002" must also follow a leader, or
 * come shortly after the previous page. Counterexample: "Voyager 1 102" after page 98.
 */
export function readGroupedPages(lines: readonly ListLine[]): readonly ListLine[] {
  const matches = lines.map((line) => matchLineEnd(line, GROUPED_PAGE));
  if (matches.every((match) => match === null)) return lines;
  const nextPages = findNextPages(
    lines.map((line, index) => (matches[index] ? null : line.printedPage)),
  );
  let previousPage = 0;

  function readLine(line: ListLine, index: number): ListLine {
    const [ending, thousands, separator, units] = matches[index] ?? [];
    if (ending === undefined) return line;
    const page = Number(`${thousands}${units}`);
    const groupedLine = replacePage(line, ending, page);
    const isSetApart = groupedLine.hasLeader || isPageLine(groupedLine);
    if (isSetApart && separator !== ' ') return groupedLine;
    const isInOrder = page >= previousPage && page <= (nextPages[index] ?? page);
    const isPlausible =
      isSetApart || separator === ',' || page <= previousPage + MAX_GROUPED_PAGE_STEP;
    return isInOrder && isPlausible ? groupedLine : line;
  }

  return lines.map((line, index) => {
    const result = readLine(line, index);
    if (typeof result.printedPage === 'number') previousPage = result.printedPage;
    return result;
  });
}

/**
 * Text recognition reads 1 as "l" or "I", and 0 as "O". Such a page becomes a number if that is in
 * order between its neighbours. Example: "l" before page 7 is page 1, and not the roman 50.
 */
function readMisreadPages(lines: readonly ListLine[]): readonly ListLine[] {
  const nextPages = findNextPages(lines.map((line) => line.printedPage));
  let previousPage: PrintedPage = null;

  function readLine(line: ListLine, index: number): ListLine {
    const ending = matchLineEnd(line, MISREAD_PAGE)?.[0] ?? '';
    if (!MISREAD_DIGIT.test(ending)) return line;
    const page = Number(ending.replace(/[lI]/g, '1').replaceAll('O', '0'));
    return isMisreadPage(line, page, previousPage, nextPages[index])
      ? replacePage(line, ending, page)
      : line;
  }

  return lines.map((line, index) => {
    const result = readLine(line, index);
    previousPage = result.printedPage ?? previousPage;
    return result;
  });
}

function isMisreadPage(
  { text, printedPage }: ListLine,
  page: number,
  previousPage: PrintedPage,
  nextPage: number | undefined,
): boolean {
  // "I" is a word of the title in "Henry I", and a roman page on the list's first line.
  if (page === 1 && printedPage === null && text.endsWith('I')) return false;
  if (printedPage === 'I' && previousPage === null) return false;
  if (typeof previousPage === 'number') return page >= previousPage && page <= (nextPage ?? page);
  if (previousPage === null) return page <= (nextPage ?? 0);
  return page <= (nextPage ?? page) && !previousPage.startsWith('xl');
}
