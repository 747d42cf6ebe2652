import { createRange, isMajority } from '../../collections';
import { MAX_OUTLINE_LEVEL } from '../../limits';
import { isOnlyNumbering } from '../../numbering/parseNumbering';
import { isPageSequence } from '../printedPage';
import {
  findLevelColumns,
  getCell,
  hasPageAt,
  isTitleText,
  parseInteger,
  parsePageCell,
} from './tableCells';
import type { TableColumns, TableRow } from './types';

interface Column {
  index: number;
  cells: string[];
  /** NaN for a cell that is not an integer. */
  values: number[];
}

/** Only the first twelve columns are considered. */
const COLUMN_INDEXES = createRange(0, 11);
/** One faulty cell must not turn a column of levels into the pages. */
const MIN_LEVEL_FRACTION = 0.8;
/** Blank pages and dividers between two documents, which neither one's page count includes. */
const MAX_DIVIDER_PAGE_COUNT = 2;
const MIN_YEAR = 1500;
const MAX_YEAR = 2100;
/** The counter of a label such as "Exhibit A" or "Tab 12". */
const LABEL_COUNTER = / (?:\d+|[A-Z])$/;

/** Tells the columns of a table without a header by their values. Returns null if none has pages. */
export function inferColumns(rows: readonly TableRow[]): TableColumns | null {
  const columns = readColumns(rows);
  const numberColumns = columns.filter(({ index }) => hasPages(rows, index));

  const title = findTitleColumn(columns.filter((column) => !numberColumns.includes(column)));
  const page = title && findPageColumn(numberColumns, title);
  if (!title || !page) return null;
  const level = numberColumns.find(
    (column) => column !== page && isLevelColumn(column, title, page),
  );
  const number = columns[title.index - 1];
  const hasNumbers =
    number && number !== level && number !== page && isMajority(number.cells, isOnlyNumbering);
  return {
    header: null,
    titleIndexes: [title.index],
    pageIndex: page.index,
    levelIndex: level?.index ?? null,
    numberIndex: hasNumbers ? number.index : null,
  };
}

/**
 * Returns the columns of a table that has one title column for each level, or else null. `dataRows`
 * are `rows` without the parents that have no page.
 */
export function inferLevelColumns(
  rows: readonly TableRow[],
  dataRows: readonly TableRow[],
): TableColumns | null {
  const pageIndex = COLUMN_INDEXES.find((index) => hasPages(dataRows, index)) ?? null;
  const titleIndexes = findLevelColumns(rows, pageIndex);
  return (
    titleIndexes && { header: null, titleIndexes, pageIndex, levelIndex: null, numberIndex: null }
  );
}

/** Returns the column of first pages if the one at `columnIndex` holds their page counts. */
export function findCountedColumn(
  rows: readonly TableRow[],
  columnIndex: number,
): number | undefined {
  const columns = readColumns(rows);
  const counts = columns[columnIndex];
  return columns.find(
    (column) =>
      counts &&
      column !== counts &&
      isPageCount(counts, column, MAX_DIVIDER_PAGE_COUNT) &&
      isPageSequence(column.values),
  )?.index;
}

function readColumns(rows: readonly TableRow[]): Column[] {
  return COLUMN_INDEXES.map((index) => {
    const cells = rows.map((row) => getCell(row, index));
    return { index, cells, values: cells.map((cell) => parseInteger(cell) ?? NaN) };
  });
}

/** Roman numerals among several other texts are titles. Example: "Opinion", "I", "II", "Appendix". */
function hasPages(rows: readonly TableRow[], columnIndex: number): boolean {
  if (!isMajority(rows, (row) => hasPageAt(row, columnIndex))) return false;
  const cells = rows.map((row) => getCell(row, columnIndex));
  const texts = cells.filter((cell) => isTitleText(cell) && parsePageCell(cell) === null);
  return texts.length < 2 || cells.some((cell) => parseInteger(cell) !== null);
}

/** The titles are the first text column whose cells mostly differ, unlike the name of their book. */
function findTitleColumn(columns: readonly Column[]): Column | undefined {
  const textColumns = columns.filter(({ cells }) => isMajority(cells, isTitleText));
  const hasDistinctTitles = ({ cells }: Column): boolean =>
    !isMajority(cells, isOnlyNumbering) &&
    2 * new Set(cells.map((cell) => cell.replace(LABEL_COUNTER, ''))).size > cells.length;
  const isFilled = ({ cells }: Column): boolean => isMajority(cells, (cell) => cell !== '');
  return textColumns.find(hasDistinctTitles) ?? textColumns[0] ?? columns.find(isFilled);
}

/** The pages are the first number column that holds no levels, page counts, years or row numbers. */
function findPageColumn(numberColumns: readonly Column[], title: Column): Column | undefined {
  // Integers come first, because a label such as "RB1" or "C" may also name a book or a key.
  const laterColumns = numberColumns.filter((column) => column.index > title.index);
  const hasIntegers = ({ values }: Column): boolean => isMajority(values, Number.isInteger);
  const candidates = [
    ...laterColumns.filter(hasIntegers),
    ...laterColumns.filter((column) => !hasIntegers(column)),
    ...numberColumns.filter(
      (column) =>
        column.index < title.index && isPageSequence(column.values.filter(Number.isInteger)),
    ),
  ];
  const isOtherNumber = (column: Column, next: Column): boolean =>
    isLevelColumn(column, title, next) ||
    (!isRange(column, next) && (isPageCount(column, next) || column.values.every(isYear)));
  return candidates.find(
    (column, index) => !candidates.slice(index + 1).some((next) => isOtherNumber(column, next)),
  );
}

/**
 * Levels are small numbers that are no page counts or ranges. Before the title they must repeat, because
 * 1, 2, 3 are chapter numbers. After the page they must rise by at most 1, unlike the grades 3, 1, 5.
 */
function isLevelColumn(column: Column, title: Column, page: Column): boolean {
  const { index } = column;
  const values = column.values.filter((value) => value >= 0 && value <= MAX_OUTLINE_LEVEL);
  if (values.length < MIN_LEVEL_FRACTION * column.values.length) return false;
  const hasRepeats = new Set(values).size < values.length;
  if (index < title.index) return hasRepeats && values.length === column.values.length;
  if (isPageCount(column, page) || isRange(column, page) || isRange(page, column)) return false;
  const hasNoJumps = values.every((value, rowIndex) => value <= (values[rowIndex - 1] ?? 0) + 1);
  return hasNoJumps || (hasRepeats && index < page.index);
}

function isYear(value: number): boolean {
  return value >= MIN_YEAR && value <= MAX_YEAR;
}

/** A page count leads from most pages to the next. Example: 3 and 12 for the pages 1, 4 and 16. */
function isPageCount(column: Column, page: Column, maxGap = 0): boolean {
  return isMajority(page.values.slice(1), (nextPage, index) => {
    const gap = nextPage - (page.values[index] ?? NaN) - (column.values[index] ?? NaN);
    return gap >= 0 && gap <= maxGap;
  });
}

/** First and last pages: each range ends within its own start and the next. Example: 1–1, 2–3, 3–8. */
function isRange(first: Column, last: Column): boolean {
  const hasDistinctStarts = 2 * new Set(first.values).size > first.values.length;
  return (
    hasDistinctStarts &&
    last.values.every(
      (value, index) =>
        value >= (first.values[index] ?? NaN) && value <= (first.values[index + 1] ?? value),
    )
  );
}
