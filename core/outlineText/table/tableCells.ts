import { UserFacingError } from '../../errors';
import { parseDigits } from '../../numbering/numerals';
import { truncateCodePoints } from '../../text';
import { parsePrintedPage } from '../printedPage';
import type { PrintedPage } from '../types';

const MAX_QUOTED_CELL_LENGTH = 30;

/** Spreadsheets write integers as "12.00", "1,204" or "1.2E+01". "1.204" is 1,204. */
const PLAIN_INTEGER = /^'?([+-]?\d{1,9})(?:[.,]00?)?$/;
const GROUPED_INTEGER = /^(\d{1,3})[.,'’\s](\d{3})(?:[.,]00?)?$/;
const SCIENTIFIC_NUMBER = /^\d(?:\.\d+)?E\+0\d$/;
const MISSING_VALUE = /^(?:[-–—?]?|#?n\/?a|null|none|nan)$/i;
/** A sheet music index lists a piece's pages as "3,5-6". */
const PAGE_LIST = /^(\d+(?:-\d+)?)(?:, ?\d+(?:-\d+)?)+$/;

export function parseInteger(cell: string): number | null {
  if (SCIENTIFIC_NUMBER.test(cell) && Number.isInteger(Number(cell))) return Number(cell);
  const match = PLAIN_INTEGER.exec(cell) ?? GROUPED_INTEGER.exec(cell);
  return match ? Number(match.slice(1).join('')) : null;
}

export function parsePageCell(cell: string): PrintedPage {
  return parseInteger(cell) ?? parsePrintedPage(PAGE_LIST.exec(cell)?.[1] ?? cell);
}

export function readPageCell(cell: string, lineNumber: number): PrintedPage {
  const printedPage = parsePageCell(cell);
  if (printedPage !== null || MISSING_VALUE.test(cell)) return printedPage;
  throw new UserFacingError(
    `Line ${lineNumber}: ${quoteCell(cell)} is not a page number`,
    'Use a page such as 12, xii or A-1. A title that contains the separator needs quotation marks.',
  );
}

export function readLevelCell(cell: string, lineNumber: number): number {
  const level = parseInteger(cell) ?? (cell.length === 1 ? parseDigits(cell) : null);
  if (level !== null && level >= 0) return level;
  throw new UserFacingError(
    cell === ''
      ? `Line ${lineNumber} has no level`
      : `Line ${lineNumber}: ${quoteCell(cell)} is not a level`,
    'Use 1 for a chapter, 2 for a section inside it, and so on.',
  );
}

function quoteCell(cell: string): string {
  return `“${truncateCodePoints(cell, MAX_QUOTED_CELL_LENGTH).replaceAll('\n', ' ')}”`;
}
