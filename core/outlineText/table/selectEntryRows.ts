import { parseNumbering } from '../../numbering/parseNumbering';
import { createTermMatcher, isBookMatterTitle, isIndexHeading } from '../../numbering/vocabulary';
import { getLabel, hasTotalLabel, isCommentRow, isTitleRow, isUnitsRow } from './rowKinds';
import {
  findTitlePosition,
  getCell,
  hasPageAt,
  isMissingValue,
  parseInteger,
  parseLevelCell,
  parsePageCell,
  readTitleCells,
} from './tableCells';
import type { TableColumns, TableRow } from './types';

const MAX_FOOTER_ROW_COUNT = 3;
const MIN_SUMMED_ROW_COUNT = 2;
/** Keeps the time linear if the last row has thousands of cells. */
const MAX_SUMMED_COLUMN_COUNT = 12;

/** Unlike "Total", these are also common titles. */
const isSumLabel = createTermMatcher('sum, suma, somme, somma, сумма');

/** Returns the rows below the header, without comments, titles, units, totals and footers. */
export function selectEntryRows(bodyRows: readonly TableRow[], columns: TableColumns): TableRow[] {
  // Under a header, a full row that starts with "#" is data, such as "#REF!" or a title.
  const rows = bodyRows.filter((row) => !isCommentRow(row) || (columns.header && !isTitleRow(row)));
  return rows
    .slice(countTopRows(rows, columns), rows.length - countFooterRows(rows, columns))
    .filter((row) => !hasNoValues(row, columns))
    .filter((row, index, filledRows) => !isTotalRow(row, filledRows, index, columns));
}

/** Counts the units row below a header, or else the title rows above a table without one. */
function countTopRows(rows: readonly TableRow[], { header, titleIndexes }: TableColumns): number {
  if (header) return rows.slice(0, 1).filter(isUnitsRow).length;

  // With a column for each level, the row above a child is its parent: "Seas,," above ",Tides,9".
  const entryIndex = rows.findIndex((row, index) => {
    const nextRow = rows[index + 1];
    return !isTitleRow(row) || (nextRow && findTitlePosition(nextRow, titleIndexes) > 0);
  });
  const [firstRow] = rows;
  if (firstRow === undefined || entryIndex < 1) return 0;

  const topRows = rows.slice(0, entryIndex + 1);
  const bodyIndex = topRows.findLastIndex((_, index) => followsBlankRow(rows, index));
  if (bodyIndex !== -1) return bodyIndex;
  // Without a blank row, the title is the first row, unless that is an entry such as "Cover" or "Part I".
  const label = getLabel(firstRow);
  const isFrontMatter = isBookMatterTitle(label) && !isIndexHeading(label);
  return isFrontMatter || parseNumbering(label)?.isNamed ? 0 : 1;
}

/** Counts the notes that a blank row separates from the last entry. Example: "Prepared on 3 May,,". */
function countFooterRows(rows: readonly TableRow[], columns: TableColumns): number {
  const isNote = (row: TableRow): boolean =>
    isTitleRow(row) && getLabel(row) !== '' && !isBookMatterTitle(getLabel(row));
  const footerIndex = rows.findLastIndex((row) => !isNote(row)) + 1;
  const rowCount = rows.length - footerIndex;
  const isFooter =
    rowCount <= MAX_FOOTER_ROW_COUNT &&
    followsBlankRow(rows, footerIndex) &&
    rows.some((row) => hasPageAt(row, columns.pageIndex));
  return isFooter ? rowCount : 0;
}

function followsBlankRow(rows: readonly TableRow[], index: number): boolean {
  const [previous, row] = [rows[index - 1], rows[index]];
  if (!previous || !row) return false;
  return row.lineNumber > previous.lineNumber + previous.cells.join('').split('\n').length;
}

/** Whether the row has text only in columns that are not read, such as a remark. */
function hasNoValues(row: TableRow, columns: TableColumns): boolean {
  return (
    isMissingValue(getCell(row, columns.pageIndex)) &&
    isMissingValue(getCell(row, columns.levelIndex)) &&
    readTitleCells(row, columns) === ''
  );
}

/**
 * A last row of column sums is a total. Any other row labelled "Total" is an entry only if it has a
 * level, or a page that is in order before a later entry.
 */
function isTotalRow(
  row: TableRow,
  rows: readonly TableRow[],
  index: number,
  columns: TableColumns,
): boolean {
  const nextRow = rows[index + 1];
  const hasLevel = parseLevelCell(getCell(row, columns.levelIndex)) !== null;
  if (!nextRow && hasColumnSums(row, rows.slice(0, index))) {
    const hasOnlySums = !hasLevel && readTitleCells(row, columns) === '';
    return hasOnlySums || hasTotalLabel(row) || isSumLabel(getLabel(row));
  }
  if (hasLevel || !hasTotalLabel(row)) return false;
  if (!nextRow || hasTotalLabel(nextRow) || !hasPageAt(row, columns.pageIndex)) return true;

  const pages = rows
    .slice(Math.max(index - 1, 0), index + 2)
    .map((neighbour) => parsePageCell(getCell(neighbour, columns.pageIndex)))
    .filter((page) => typeof page === 'number');
  return pages.some((page, position) => page < (pages[position - 1] ?? page));
}

function hasColumnSums(row: TableRow, rowsAbove: readonly TableRow[]): boolean {
  const sumColumn = (index: number): number =>
    rowsAbove.reduce((sum, other) => sum + (parseInteger(getCell(other, index)) ?? 0), 0);
  const values = row.cells
    .slice(0, MAX_SUMMED_COLUMN_COUNT)
    .map((cell) => parseInteger(cell.trim()));
  return (
    rowsAbove.length >= MIN_SUMMED_ROW_COUNT &&
    values.some((value) => value !== null) &&
    values.every((value, index) => value === null || value === sumColumn(index))
  );
}
