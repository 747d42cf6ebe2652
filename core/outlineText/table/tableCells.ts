import { createRange } from '../../collections';
import { UserFacingError } from '../../errors';
import { parseDigits } from '../../numbering/numerals';
import { unescapeFormula } from '../../outline/formulaEscape';
import { truncateCodePoints } from '../../text';
import { parsePrintedPage } from '../printedPage';
import type { PrintedPage } from '../types';
import type { TableColumns, TableRow } from './types';

const MAX_QUOTED_CELL_LENGTH = 30;
const MAX_DIGIT_COUNT = 9;

/** Spreadsheets write integers as "12.00", "1,204" or "1.2E+01". "1.204" is 1,204. */
const PLAIN_INTEGER = /^'?([-+−–]?\d{1,9})(?:[.,]00?)?$/;
const GROUPED_INTEGER = /^(\d{1,3})[.,'’\s](\d{3})(?:[.,]00?)?$/;
const SCIENTIFIC_NUMBER = /^\d(?:\.\d+)?E\+0\d$/;
const MISSING_VALUE = /^(?:[-–—?]?|#?n\/?a|null|none|nan)$/i;
/** A list of pages gives its first. Example: "3,5-6" in a sheet music index. */
const PAGE_LIST = /^(\d+(?:-\d+)?)(?:, ?\d+(?:-\d+)?)+$/;
/** A range that ends in thousands is no such list. Example: "1,012-1,240". */
const GROUPED_RANGE = /^((?:\d{1,2}[.,'’\s])?\d{3}) ?[-–] ?\d{1,2}[.,'’\s]\d{3}$/;
/** The start of "H2", "Heading 2" and "Level 2". */
const LEVEL_PREFIX = /^(?:h|heading|l|level|toc) ?(?=\d$)/i;
const LETTER = /\p{L}/u;
/** "3 March 2025", "March 3, 2025" and "3-Mar-25". */
const WRITTEN_DATE =
  /^(?:\d{1,2}(?:st|nd|rd|th|\.)?[ -]\p{L}{3,9}\.?,?[ -]\d{2,4}|\p{L}{3,9}\.? \d{1,2}, \d{4})$/u;

export function getCell(row: TableRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '').trim();
}

export function hasPageAt(row: TableRow, columnIndex: number | null): boolean {
  return parsePageCell(getCell(row, columnIndex)) !== null;
}

/** Whether `cell` has a letter and is not a date. */
export function isTitleText(cell: string): boolean {
  return LETTER.test(cell) && !WRITTEN_DATE.test(cell);
}

/**
 * Returns the columns before `pageIndex` if each holds the titles of one level. The cells before a
 * row's title are then empty or repeat its ancestors. Example: "Seas,,5", then ",Tides,7".
 */
export function findLevelColumns(
  rows: readonly TableRow[],
  pageIndex: number | null,
): number[] | null {
  const columnIndexes = createRange(0, (pageIndex ?? 0) - 1);
  const ancestors: string[] = [];
  let hasChildren = false;
  for (const row of rows) {
    const depth = findTitlePosition(row, columnIndexes);
    const cells = columnIndexes.slice(0, depth).map((index) => getCell(row, index));
    const fitsAncestors = cells.every((cell, index) => cell === '' || cell === ancestors[index]);
    if (!fitsAncestors || (depth > 0 && ancestors.length === 0)) return null;
    ancestors[depth] = getCell(row, depth);
    hasChildren ||= depth > 0;
  }
  return hasChildren ? columnIndexes : null;
}

/** Returns the position in `titleIndexes` of the row's last filled title cell, or 0. */
export function findTitlePosition(row: TableRow, titleIndexes: readonly number[]): number {
  return Math.max(
    titleIndexes.findLastIndex((index) => getCell(row, index) !== ''),
    0,
  );
}

export function readTitleCells(row: TableRow, { titleIndexes, numberIndex }: TableColumns): string {
  const cell = getCell(row, titleIndexes[findTitlePosition(row, titleIndexes)] ?? null);
  const title = unescapeFormula(
    cell
      .split('\n')
      .map((line) => line.trim())
      .join(' '),
  );
  const sectionNumber = getCell(row, numberIndex);
  return sectionNumber === '' ? title : `${sectionNumber} ${title}`;
}

export function parseInteger(cell: string): number | null {
  if (SCIENTIFIC_NUMBER.test(cell) && Number.isInteger(Number(cell))) return Number(cell);
  const match = PLAIN_INTEGER.exec(cell) ?? GROUPED_INTEGER.exec(cell);
  if (match) return Number(match.slice(1).join('').replace(/[−–]/, '-'));
  return cell.length <= MAX_DIGIT_COUNT ? parseDigits(cell) : null;
}

export function parsePageCell(cell: string): PrintedPage {
  const page = parseInteger(GROUPED_RANGE.exec(cell)?.[1] ?? cell);
  return page ?? parsePrintedPage(PAGE_LIST.exec(cell)?.[1] ?? cell);
}

export function parseLevelCell(cell: string): number | null {
  const level = parseInteger(cell.replace(LEVEL_PREFIX, ''));
  return level !== null && level >= 0 ? level : null;
}

/** Whether `cell` is empty or has a placeholder, such as "-" or "n/a". */
export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE.test(cell);
}

export function readPageCell(cell: string, lineNumber: number): PrintedPage {
  const printedPage = parsePageCell(cell);
  if (printedPage !== null || isMissingValue(cell)) return printedPage;
  throw new UserFacingError(
    `Line ${lineNumber}: ${quoteCell(cell)} is not a page number`,
    'Use a page such as 12, xii or A-1. A title that contains the separator needs quotation marks.',
  );
}

export function readLevelCell(cell: string, lineNumber: number): number {
  const level = parseLevelCell(cell);
  if (level !== null) return level;
  throw new UserFacingError(
    cell === ''
      ? `Line ${lineNumber} has no level`
      : `Line ${lineNumber}: ${quoteCell(cell)} is not a level`,
    'Use 1 for a chapter, 2 for a section inside it, and so on.',
  );
}

export function quoteCell(cell: string): string {
  return `“${truncateCodePoints(cell, MAX_QUOTED_CELL_LENGTH).replaceAll('\n', ' ')}”`;
}
