// What a row's own cells say about it, before the table's columns are known.

import { createTermMatcher } from '../../numbering/vocabulary';
import { isTotalLabel } from '../isTotalLabel';
import { getCell, isMissingValue, isTitleText } from './tableCells';
import type { TableRow } from './types';

const BRACKETED_TEXT = /^[([].*[)\]]$/;

const isUnitName = createTermMatcher(`
  #, no, nr, number, count, int, integer, text, string, date, p, pp, page, pages, page no, s, seiten`);

/** A row that starts with "#" is a comment, unless a number follows, as in "#1 Hit". */
export function isCommentRow(row: TableRow): boolean {
  return /^#(?!\d)/.test(getCell(row, 0));
}

/** Whether only the first cell is filled, as in the title above a table. */
export function isTitleRow(row: TableRow): boolean {
  return row.cells.slice(1).join('').trim() === '';
}

/** Whether `row`, below a header, only describes the columns. Examples: ",-,-" and "(text),pp.". */
export function isUnitsRow(row: TableRow): boolean {
  const isUnit = (cell: string): boolean =>
    isMissingValue(cell) || isUnitName(cell) || BRACKETED_TEXT.test(cell);
  return !isTitleRow(row) && row.cells.every((cell) => isUnit(cell.trim()));
}

export function hasTotalLabel(row: TableRow): boolean {
  return isTotalLabel(getLabel(row));
}

/** Returns the row's first cell of text, or "". */
export function getLabel(row: TableRow): string {
  return row.cells.find(isTitleText)?.trim() ?? '';
}
