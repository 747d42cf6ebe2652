import { createRange, isMajority } from '../../collections';
import { MAX_OUTLINE_LEVEL } from '../../limits';
import { isOnlyNumbering } from '../../numbering/parseNumbering';
import { isPageSequence } from '../printedPage';
import { findLevelColumns, getCell, hasPageAt, isTitleText, parseInteger } from './tableCells';
import type { TableColumns, TableRow } from './types';

interface Column {
  index: number;
  cells: string[];
  /** NaN for a cell that is not an integer. */
  values: number[];
}

/** Only the first twelve columns are considered. */
const COLUMN_INDEXES = createRange(0, 11);
const MIN_YEAR = 1500;
const MAX_YEAR = 2100;
/** The counter of a label such as "Exhibit A" or "Tab 12". */
const LABEL_COUNTER = / (?:\d+|[A-Z])$/;

/** Tells the columns of a table without a header by their values. Returns null if none has pages. */
export function inferColumns(rows: readonly TableRow[]): TableColumns | null {
  const columns = COLUMN_INDEXES.map((index): Column => {
    const cells = rows.map((row) => getCell(row, index));
    return { index, cells, values: cells.map((cell) => parseInteger(cell) ?? NaN) };
  });
  const numberColumns = columns.filter(({ index }) => hasPages(rows, index));

  const title = findTitleColumn(columns.filter((column) => !numberColumns.includes(column)));
  const page = title && findPageColumn(numberColumns, title);
  if (!title || !page) return null;
  const level = numberColumns.find(
    (column) =>
      column !== page &&
      isLevelColumn(column, title) &&
      !isPageCount(column, page) &&
      !isRange(page, column),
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

/** Returns the columns of a table that has one title column for each level, or else null. */
export function inferLevelColumns(rows: readonly TableRow[]): TableColumns | null {
  const pageIndex = COLUMN_INDEXES.find((index) => hasPages(rows, index)) ?? null;
  const titleIndexes = findLevelColumns(rows, pageIndex);
  return (
    titleIndexes && { header: null, titleIndexes, pageIndex, levelIndex: null, numberIndex: null }
  );
}

function hasPages(rows: readonly TableRow[], columnIndex: number): boolean {
  return isMajority(rows, (row) => hasPageAt(row, columnIndex));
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
  const candidates = [
    ...numberColumns.filter((column) => column.index > title.index),
    ...numberColumns.filter(
      (column) =>
        column.index < title.index && isPageSequence(column.values.filter(Number.isInteger)),
    ),
  ];
  const isOtherNumber = (column: Column, next: Column): boolean =>
    !isRange(column, next) &&
    (isLevelColumn(column, title) ||
      isPageCount(column, next) ||
      column.values.every((value) => value >= MIN_YEAR && value <= MAX_YEAR));
  return candidates.find(
    (column, index) => !candidates.slice(index + 1).some((next) => isOtherNumber(column, next)),
  );
}

/**
 * Levels start at 0 or 1 and rise by at most 1. Before the title they must also repeat, because
 * 1, 2, 3 are chapter numbers there.
 */
function isLevelColumn({ index, values }: Column, title: Column): boolean {
  if (!values.every((value) => value >= 0 && value <= MAX_OUTLINE_LEVEL)) return false;
  if (index < title.index) return new Set(values).size < values.length;
  return values.every((value, rowIndex) => value <= (values[rowIndex - 1] ?? 0) + 1);
}

/** A page count leads from most pages to the next. Example: 3 and 12 for the pages 1, 4 and 16. */
function isPageCount(column: Column, page: Column): boolean {
  return isMajority(
    page.values.slice(1),
    (nextPage, index) => nextPage === (page.values[index] ?? NaN) + (column.values[index] ?? NaN),
  );
}

/** First and last pages: each range ends within its own start and the next. Example: 1–1, 2–3, 3–8. */
function isRange(first: Column, last: Column): boolean {
  return last.values.every(
    (value, index) =>
      value >= (first.values[index] ?? NaN) && value <= (first.values[index + 1] ?? value),
  );
}
