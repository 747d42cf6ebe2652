import { isMajority } from '../../collections';
import { isOnlyNumbering } from '../../numbering/parseNumbering';
import { hasPage, type ListLine, matchLineEnd, replacePage } from './listLine';

const NUMBER_PAIR = /(?<![\d-])(\d{1,2})[-–‑−](\d{1,3})$/;
const SPACED_RANGE = /(?<= )(\d{1,6}) [-–—] (\d{1,6})$/;
const DASH_BEFORE_PAGE = /\D [-–—] \d+$/;
const UPPER_CASE_ROMAN_PAGE = / ([IVX]{1,7})$/;
const SLASHED_PAGE = /\/(\d{1,5})$/;
const JOINED_PAGE = /(?<=\p{L})\d{1,4}$/u;

/** Reads the ends of lines that one line leaves ambiguous, but the whole list does not. */
export function resolvePageForms(lines: readonly ListLine[]): readonly ListLine[] {
  return readChapterPages(
    readSpacedRanges(readUpperCaseRomanPages(readSlashedPages(readJoinedPages(lines)))),
  );
}

/** If most lines end in digits that touch a letter, those digits are pages: "Introduction12". */
function readJoinedPages(lines: readonly ListLine[]): readonly ListLine[] {
  const findPage = (line: ListLine): string | undefined =>
    hasPage(line) ? undefined : matchLineEnd(line, JOINED_PAGE)?.[0];
  if (lines.length < 3 || !isMajority(lines, (line) => findPage(line) !== undefined)) return lines;
  return lines.map((line) => {
    const page = findPage(line);
    if (page === undefined) return line;
    return { ...line, title: line.title.slice(0, -page.length), printedPage: Number(page) };
  });
}

/** If most lines put a slash before the page, it also separates two numbers: "The Year 1984/27". */
function readSlashedPages(lines: readonly ListLine[]): readonly ListLine[] {
  if (!isMajority(lines, (line) => matchLineEnd(line, SLASHED_PAGE) !== null)) return lines;
  return lines.map((line) => {
    const [ending, page] = hasPage(line) ? [] : (matchLineEnd(line, SLASHED_PAGE) ?? []);
    if (ending === undefined) return line;
    return { ...line, title: line.title.slice(0, -ending.length), printedPage: Number(page) };
  });
}

/** "Editor's Note IX" has a page if it is in front matter that has other such pages. */
function readUpperCaseRomanPages(lines: readonly ListLine[]): readonly ListLine[] {
  const bodyIndex = lines.findIndex((line) => typeof line.printedPage === 'number');
  const frontLines = lines.slice(0, Math.max(bodyIndex, 0));
  if (!frontLines.some((line) => hasPage(line) && matchLineEnd(line, UPPER_CASE_ROMAN_PAGE))) {
    return lines;
  }
  return lines.map((line, index) => {
    if (index >= bodyIndex || hasPage(line) || isOnlyNumbering(line.title)) return line;
    const [ending, page] = matchLineEnd(line, UPPER_CASE_ROMAN_PAGE) ?? [];
    return ending && page
      ? { ...line, title: line.title.slice(0, -ending.length), printedPage: page }
      : line;
  });
}

/** "Reply 31 - 36" ends in a range, unless other lines put a dash before their page. */
function readSpacedRanges(lines: readonly ListLine[]): readonly ListLine[] {
  if (lines.some((line) => matchLineEnd(line, DASH_BEFORE_PAGE))) return lines;
  return lines.map((line) => {
    const [range, first, last] = matchLineEnd(line, SPACED_RANGE) ?? [];
    if (range === undefined || line.hasLeader || Number(first) > Number(last)) return line;
    return replacePage(line, range, Number(first));
  });
}

/**
 * Pairs of numbers are a chapter and its page, and no ranges, if one restarts ("2-1") or if most
 * repeat the previous first number and count on ("7-7", "7-8").
 */
function readChapterPages(lines: readonly ListLine[]): readonly ListLine[] {
  const matches = lines.map((line) => (hasPage(line) ? matchLineEnd(line, NUMBER_PAIR) : null));
  const pairs = matches.flatMap((match) =>
    match ? { chapter: Number(match[1]), page: Number(match[2]) } : [],
  );
  const hasRestart = pairs.some(({ chapter, page }) => page === 1 && chapter !== 1);
  const isCountingOn = isMajority(pairs.slice(1), ({ chapter, page }, index) => {
    const previous = pairs[index];
    return chapter === previous?.chapter && page >= previous.page;
  });
  if (!hasRestart && !isCountingOn) return lines;
  return lines.map((line, index) => {
    const match = matches[index];
    return match ? { ...line, printedPage: match[0] } : line;
  });
}
