import { findMode, isMajority } from '../collections';
import type { DocumentText, PageText, TextLine } from '../pdf/text/types';
import { findNumberColumns, isOutermost, type NumberColumn, removeColumns } from './numberColumns';

const SAMPLE_PAGE_COUNT = 7;
/** A page with more lines is a map or a chart. The limit also bounds the comparisons of lines. */
const MAX_LINE_COUNT = 400;

/** A running header or footer, in this part of the page's height, may reach into the margin. */
const HEADER_HEIGHT_FRACTION = 0.1;
const MIN_WRAPPED_LINE_COUNT = 4;
const MIN_WRAPPED_LINE_FRACTION = 0.2;
/** Of the page's width. A full line of a two-column page is a little wider. */
const MIN_WRAPPED_WIDTH_FRACTION = 0.33;
/** A wider gap between two spans separates the cells of a table. */
const MAX_WORD_GAP_EM = 1.5;
const MAX_BASELINE_OFFSET_EM = 0.5;
const MIN_INTERVAL_NUMBER_COUNT = 3;
const MAX_SMALL_TYPE_RATIO = 0.8;
/** Fewer small numbers on a page count sections or paragraphs, as in a legal commentary. */
const MIN_SMALL_TYPE_LINE_COUNT = 12;

/**
 * Returns `text` without the line numbers of bills, pleadings, drafts and verse. A number column is
 * removed if its own page proves that it counts lines, or if a sample of the pages has line numbers
 * at its position. So a page's result does not depend on the order in which pages are read.
 */
export function omitLineNumbers(text: DocumentText): DocumentText {
  const samplePageNumbers = listSamplePageNumbers(text.pageCount);
  const samplePages = new Map<number, PageText>();
  let sampleColumns: NumberColumn[] | undefined;

  /** Keeps the pages of the sample, so that none is extracted twice. */
  async function readNumberedPage(pageNumber: number): Promise<PageText> {
    const page = samplePages.get(pageNumber) ?? (await text.readPageText(pageNumber));
    if (samplePageNumbers.includes(pageNumber)) samplePages.set(pageNumber, page);
    return page;
  }

  async function isLineNumberColumn(column: NumberColumn, page: PageText): Promise<boolean> {
    if (countsLines(column, page)) return true;
    if (sampleColumns === undefined) {
      for (const pageNumber of samplePageNumbers) await readNumberedPage(pageNumber);
      sampleColumns = findLineNumberColumns([...samplePages.values()]);
    }
    return sampleColumns.some((sampleColumn) => isSameColumn(sampleColumn, column));
  }

  async function readPageText(pageNumber: number): Promise<PageText> {
    const page = await readNumberedPage(pageNumber);
    const columns: NumberColumn[] = [];
    for (const column of findCandidateColumns(page)) {
      if (await isLineNumberColumn(column, page)) columns.push(column);
    }
    return columns.length === 0 ? page : { ...page, lines: removeColumns(page.lines, columns) };
  }

  return { ...text, readPageText };
}

function listSamplePageNumbers(pageCount: number): number[] {
  const length = Math.min(SAMPLE_PAGE_COUNT, pageCount);
  return Array.from({ length }, (_, index) => 1 + Math.floor(((index + 0.5) * pageCount) / length));
}

function findCandidateColumns(page: PageText): NumberColumn[] {
  return page.lines.length > MAX_LINE_COUNT ? [] : findNumberColumns(page);
}

/**
 * Returns the columns of `pages` that count lines. Verse has no wrapped sentences to prove that, so
 * a long column in small type also counts if most pages have it.
 */
function findLineNumberColumns(pages: PageText[]): NumberColumn[] {
  const columnsByPage = pages.map(findCandidateColumns);
  const isOnMostPages = (column: NumberColumn): boolean =>
    isMajority(columnsByPage, (columns) => columns.some((other) => isSameColumn(other, column)));
  return pages.flatMap((page, index) =>
    (columnsByPage[index] ?? []).filter(
      (column) =>
        countsLines(column, page) ||
        (isOnMostPages(column) && isInMargin(column, page) && isLongAndInSmallType(column, page)),
    ),
  );
}

function isSameColumn(first: NumberColumn, second: NumberColumn): boolean {
  return first.step === second.step && first.left < second.right && second.left < first.right;
}

function isLongAndInSmallType({ numbers, step }: NumberColumn, { lines }: PageText): boolean {
  if (numbers.length * step < MIN_SMALL_TYPE_LINE_COUNT) return false;
  const bodySize =
    findMode(
      lines,
      (line) => line.fontSize,
      (line) => line.text.length,
    ) ?? 0;
  return numbers.every(({ span }) => span.fontSize <= MAX_SMALL_TYPE_RATIO * bodySize);
}

/** False for the hanging numbers of a list or of footnotes, which start where paragraphs do. */
function isInMargin(column: NumberColumn, page: PageText): boolean {
  const headerHeight = HEADER_HEIGHT_FRACTION * page.height;
  return isOutermost(column, page, headerHeight, page.height - headerHeight);
}

/** Whether `page` alone proves that `column` numbers lines, and not items, sections or pages. */
function countsLines(column: NumberColumn, page: PageText): boolean {
  if (!isInMargin(column, page)) return false;
  const body = { ...page, lines: removeColumns(page.lines, [column]) };
  return column.step === 1 ? hasWrappedLines(column, body) : hasLinesBetweenNumbers(column, body);
}

/** A list gives one number to an item that wraps. Line numbering gives one to each of its lines. */
function hasWrappedLines({ numbers }: NumberColumn, { width, lines }: PageText): boolean {
  const hasNumber = ({ baseline, fontSize }: TextLine): boolean =>
    numbers.some(
      (number) => Math.abs(number.baseline - baseline) <= MAX_BASELINE_OFFSET_EM * fontSize,
    );
  const wrappedLines = lines.filter((line, index) => {
    const nextLine = lines[index + 1];
    return nextLine && wrapsInto(line, nextLine, width) && hasNumber(line) && hasNumber(nextLine);
  });
  return (
    wrappedLines.length >=
    Math.max(MIN_WRAPPED_LINE_COUNT, MIN_WRAPPED_LINE_FRACTION * numbers.length)
  );
}

/** A long line without cells wraps if it ends in a word and `nextLine` starts without a capital. */
function wrapsInto(line: TextLine, nextLine: TextLine, pageWidth: number): boolean {
  const { spans, fontSize } = line;
  return (
    line.right - line.left >= MIN_WRAPPED_WIDTH_FRACTION * pageWidth &&
    /^[\p{Ll}\p{Lo}]/u.test(nextLine.text) &&
    /[\p{L}\p{M}-]/u.test(line.text.slice(-1)) &&
    spans.every(
      (span, index) =>
        span.left - (spans[index - 1]?.right ?? span.left) < MAX_WORD_GAP_EM * fontSize,
    )
  );
}

/** "5, 10, 15" count lines if about five lines lie between them. A table has one row for each. */
function hasLinesBetweenNumbers(
  { numbers, step, top, bottom }: NumberColumn,
  { lines }: PageText,
): boolean {
  const textLines = lines.filter(
    ({ baseline, text }) => baseline >= top && baseline <= bottom && !/\d/.test(text.slice(-1)),
  );
  return (
    numbers.length >= MIN_INTERVAL_NUMBER_COUNT &&
    textLines.length >= (step - 1) * (numbers.length - 1)
  );
}
