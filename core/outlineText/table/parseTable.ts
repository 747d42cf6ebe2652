import { isMajority } from '../../collections';
import { UserFacingError } from '../../errors';
import { getLevelsFromNumbering } from '../../numbering/getLevelsFromNumbering';
import { parseNumbering } from '../../numbering/parseNumbering';
import { getLevelsFromIndentation, measureIndent } from '../getLevelsFromIndentation';
import { checkEntryCount } from '../outlineTextLimits';
import type { ParsedOutline, SourceLine } from '../types';
import { findTableLayout } from './findTableLayout';
import { readRows } from './readRows';
import { replaceColumnGaps } from './replaceColumnGaps';
import { selectEntryRows } from './selectEntryRows';
import {
  findTitlePosition,
  getCell,
  readLevelCell,
  readPageCell,
  readTitleCells,
} from './tableCells';
import type { TableLayout, TableRow } from './types';

const OWN_COLUMN_NAMES = ['level', 'title', 'page'];
const MAX_TITLE_ROW_COUNT = 8;
const MARKDOWN_RULE_CELL = /^(?::?-{2,}:?)?$/;

/**
 * Reads CSV, tab-separated values, a Markdown table, or columns that spaces align below a header.
 * Returns null if `lines` are no table.
 */
export function parseTable(lines: readonly SourceLine[]): ParsedOutline | null {
  const layout = findTableLayout(lines);
  if (layout !== null) return readTable(lines, layout);

  const tabbedLines = replaceColumnGaps(lines);
  const tabbedLayout = tabbedLines && findTableLayout(tabbedLines);
  return tabbedLines && tabbedLayout?.header ? readTable(tabbedLines, tabbedLayout) : null;
}

function readTable(lines: readonly SourceLine[], layout: TableLayout): ParsedOutline {
  const headerIndex = lines.findIndex((line) => line.lineNumber === layout.header?.lineNumber);
  const titleLines = lines.slice(0, Math.max(headerIndex, 0));
  const titleRows = readRows(titleLines, layout.delimiter);
  checkTitleRows(titleRows, layout);
  const bodyRows = readRows(lines.slice(headerIndex + 1), layout.delimiter).filter(
    (row) => !isRepeatedHeader(row, layout) && !isMarkdownRule(row),
  );
  const rows = selectEntryRows(bodyRows, layout);
  checkEntryCount(rows.length);
  bodyRows.forEach((row) => checkRow(row, layout));
  // A copied outline may consist of untitled bookmarks.
  if (!hasOwnColumns(layout)) checkHasTitles(rows, layout);

  const entryRows = new Set(rows);
  const skippedRows = [...titleRows, ...bodyRows.filter((row) => !entryRows.has(row))];
  const levels = readLevels(rows, layout);
  return {
    entries: rows.map((row, index) => ({
      level: levels[index] ?? 1,
      title: readTitleCells(row, layout),
      printedPage: readPageCell(getCell(row, layout.pageIndex), row.lineNumber),
    })),
    hasPhysicalPages: hasOwnColumns(layout),
    skippedLines: skippedRows.map((row) => row.cells.join(' ').trim()),
  };
}

function checkTitleRows(titleRows: readonly TableRow[], { header }: TableLayout): void {
  if (header === null || titleRows.length <= MAX_TITLE_ROW_COUNT) return;
  throw new UserFacingError(
    `A table starts on line ${header.lineNumber}, below other text`,
    'Add the text above it and the table one at a time.',
  );
}

function isRepeatedHeader(row: TableRow, { header }: TableLayout): boolean {
  return header?.cells.every((name, index) => name.trim() === getCell(row, index)) ?? false;
}

function isMarkdownRule(row: TableRow): boolean {
  return row.cells.every((cell) => MARKDOWN_RULE_CELL.test(cell.trim()));
}

function checkRow(row: TableRow, { header }: TableLayout): void {
  if (row.hasQuoteError) {
    throw new UserFacingError(
      `Line ${row.lineNumber} has an unmatched quotation mark`,
      'Put quotation marks around the whole title, and double any that are inside it.',
    );
  }
  if (header && row.cells.slice(header.cells.length).some((cell) => cell.trim() !== '')) {
    throw new UserFacingError(
      `Line ${row.lineNumber} has more columns than the header`,
      'If its title contains the separator, put the title in quotation marks.',
    );
  }
}

function checkHasTitles(rows: readonly TableRow[], layout: TableLayout): void {
  if (rows.length === 0 || rows.some((row) => readTitleCells(row, layout) !== '')) return;
  throw new UserFacingError(
    'This table has no column of titles',
    'Put the titles in a column named “Title”.',
  );
}

function readLevels(rows: readonly TableRow[], layout: TableLayout): number[] {
  if (layout.levelIndex !== null) {
    const levels = rows.map((row) =>
      readLevelCell(getCell(row, layout.levelIndex), row.lineNumber),
    );
    return levels.includes(0) ? levels.map((level) => level + 1) : levels;
  }
  const { titleIndexes } = layout;
  if (titleIndexes.length > 1) return rows.map((row) => findTitlePosition(row, titleIndexes) + 1);

  // Numbering decides only if most titles have it. Counterexample: one song called "2 A.M. Waltz".
  const titles = rows.map((row) => readTitleCells(row, layout));
  if (isMajority(titles, (title) => parseNumbering(title) !== null)) {
    return getLevelsFromNumbering(titles);
  }
  // One leading space in a cell is a typing error and not an indent.
  const indents = rows.map((row) => measureIndent(row.cells[titleIndexes[0] ?? 0] ?? ''));
  return getLevelsFromIndentation(indents.map((indent) => (indent === 1 ? 0 : indent)));
}

function hasOwnColumns({ header }: TableLayout): boolean {
  const columnNames = header?.cells.map((cell) => cell.trim().toLowerCase()) ?? [];
  return OWN_COLUMN_NAMES.every((name) => columnNames.includes(name));
}
