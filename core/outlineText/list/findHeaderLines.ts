import { groupBy, isMajority } from '../../collections';
import { parseNumbering } from '../../numbering/parseNumbering';
import {
  createTermMatcher,
  isBookMatterTitle,
  isContentsHeading,
  isIndexHeading,
} from '../../numbering/vocabulary';
import { getPageOrder, hasPage, isPageLine, type ListLine } from './listLine';
import { hasMinusSign } from './resolvePageNumbers';

const MAX_HEADER_LENGTH = 150;
/** Repeated text of this length is a running header. "Further Exercises" is shorter, and stays. */
const MIN_REPEATED_HEADER_LENGTH = 24;
const MAX_LINE_COUNT_ABOVE_HEADING = 6;

/** The page number and ornaments of "viii | Contents", and the end of "Contents (continued)". */
const HEADER_EXTRAS =
  /^(?:[ivxl]+|\d+)[ |•·■–—-]+|[ |•·■]+[ivx]*$|[ ,(–—-]+(?:continued|cont['’]?d?\.?|suite|fortsetzung)\)?$/gi;
/** An even roman numeral before a capital starts a running header. Example: "viii Cold Waters". */
const LEFT_RUNNING_HEADER = /^(?:iv|vi|viii|x{1,2}(?:ii|iv|vi|viii)?) \P{Ll}/u;
/** The footer "5 / 119" or "Page 5 of 119". */
const PAGE_COUNTER = /^(?:Page |Seite |P[aá]gina )?\d{1,4} ?(?:\/|of|von|de|sur|di) ?\d{1,4}$/u;

const isPageHeading = createTermMatcher(`
  page, pages, page no, seite, página, pág, стр, chapter page, chap page, section page`);

/** Finds the "Contents" heading, the lines above it, running headers and column headings. */
export function findHeaderLines(lines: readonly ListLine[]): Set<ListLine> {
  const titleLines = lines.filter((line) => !isPageLine(line));
  const inlinePageLines = titleLines.filter(hasPage);
  const usesLeaders = isMajority(inlinePageLines, (line) => line.hasLeader);
  // A line with the list's usual form of page is never a header. Counterexample: "Cold Waters vii".
  const entryLines = new Set(
    inlinePageLines.filter((line) =>
      usesLeaders ? line.hasLeader : typeof line.printedPage === 'number',
    ),
  );
  const canFindRunningHeaders = entryLines.size * 3 > titleLines.length;

  const headings = findContentsHeadings(lines, usesLeaders);
  const topLines = findLinesAboveHeading(lines, headings, entryLines);
  const runningHeaders = new Set([
    ...topLines.map(getHeaderKey),
    ...findRepeatedTexts(lines, entryLines),
  ]);

  function isHeader(line: ListLine, index: number): boolean {
    if (headings.has(line) || index < topLines.length) return true;
    if (canFindRunningHeaders && PAGE_COUNTER.test(line.text)) return true;
    if (entryLines.has(line) || isPageLine(line)) return false;
    if (canFindRunningHeaders && runningHeaders.has(getHeaderKey(line))) return true;
    if (hasPage(line)) return false;
    if (canFindRunningHeaders && LEFT_RUNNING_HEADER.test(line.title)) return true;
    return isColumnHeading(line) || (index === 0 && isIndexHeading(line.title));
  }

  return new Set(lines.filter(isHeader));
}

function findContentsHeadings(lines: readonly ListLine[], usesLeaders: boolean): Set<ListLine> {
  const headings = new Set<ListLine>();
  let previousPageOrder = -Infinity;

  lines.forEach((line, index) => {
    if (!isContentsHeading(getHeaderText(line))) {
      previousPageOrder = getPageOrder(line.printedPage) ?? previousPageOrder;
      return;
    }
    // "Contents" stays an entry if its page is in order and set like the others: "Contents ... iii".
    const hasPageBelow = isPageLine(lines[index - 1]) && isPageLine(lines[index + 1]);
    const pageLine = (hasPageBelow ? lines[index + 1] : undefined) ?? line;
    const pageOrder = getPageOrder(pageLine.printedPage);
    // Negative pages are still unsigned here, so they descend.
    const previousLine = lines[index - 1];
    const followsNegativePage = previousLine !== undefined && hasMinusSign(previousLine);
    const isInOrder = pageOrder !== null && (pageOrder >= previousPageOrder || followsNegativePage);
    if (!isInOrder || (usesLeaders && !pageLine.hasLeader)) headings.add(line);
  });
  return headings;
}

/** Returns the book's title or running header, but no entries, from above the first heading. */
function findLinesAboveHeading(
  lines: readonly ListLine[],
  headings: ReadonlySet<ListLine>,
  entryLines: ReadonlySet<ListLine>,
): ListLine[] {
  const headingIndex = lines
    .slice(0, MAX_LINE_COUNT_ABOVE_HEADING + 1)
    .findIndex((line) => headings.has(line));
  const topLines = lines.slice(0, Math.max(headingIndex, 0));
  // One line with only a number is the contents page's own. Two such lines are pages of entries.
  const hasEntries =
    topLines.filter(isPageLine).length > 1 ||
    topLines.some(
      (line) =>
        isBookMatterTitle(line.title) ||
        parseNumbering(line.title)?.kind === 'chapter' ||
        entryLines.has(line),
    );
  return hasEntries ? [] : topLines;
}

/** Whether `line` can hold the page, or the rest of the title, of the line above it. */
function canCompleteEntry(line: ListLine | undefined): boolean {
  return line !== undefined && hasPage(line) && parseNumbering(line.title) === null;
}

function findRepeatedTexts(
  lines: readonly ListLine[],
  entryLines: ReadonlySet<ListLine>,
): string[] {
  const candidateLines = lines.filter(
    (line, index) =>
      !entryLines.has(line) && !parseNumbering(line.title) && !canCompleteEntry(lines[index + 1]),
  );
  return [...groupBy(candidateLines, getHeaderKey)]
    .filter(([text, group]) => text.length >= MIN_REPEATED_HEADER_LENGTH && group.length > 1)
    .map(([text]) => text);
}

function isColumnHeading({ text }: ListLine): boolean {
  const gapIndex = Math.max(text.lastIndexOf('\t'), text.lastIndexOf('  '));
  return isPageHeading(text.slice(gapIndex + 1));
}

function getHeaderText({ title }: ListLine): string {
  return title.slice(0, MAX_HEADER_LENGTH).replace(HEADER_EXTRAS, '');
}

/** Ignores an inner number, so that "Harbour Office 2 Cold Waters" equals the next page's footer. */
function getHeaderKey(line: ListLine): string {
  return getHeaderText(line).replace(/ \d+ /g, ' ');
}
