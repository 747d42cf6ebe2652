import { isMajority } from '../../collections';
import { UserFacingError } from '../../errors';
import { getLevelsFromNumbering } from '../../numbering/getLevelsFromNumbering';
import { parseNumbering } from '../../numbering/parseNumbering';
import { getLevelsFromIndentation, measureIndent } from '../getLevelsFromIndentation';
import { checkEntryCount } from '../outlineTextLimits';
import type { ParsedOutline, SourceLine } from '../types';
import { findTableLayout } from './findTableLayout';
import { isCommentRow, isTitleRow, readRows } from './readRows';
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

/** Reads CSV, tab-separated values or a Markdown table. Returns null if `lines` are no table. */
export function parseTable(lines: readonly SourceLine[]): ParsedOutline | null {
  const layout = findTableLayout(lines);
  if (layout === null) return null;

  const headerIndex = lines.findIndex((line) => line.lineNumber === layout.header?.lineNumber);
  const titleLines = lines.slice(0, Math.max(headerIndex, 0));
  const titleRows = readRows(titleLines, layout.delimiter);
  checkTitleRows(titleRows, layout);
  const bodyRows = readRows(lines.slice(headerIndex + 1), layout.delimiter).filter(
    (row) => !isRepeatedHeader(row, layout) && !isMarkdownRule(row),
  );
  const noteRows = findNoteRows(bodyRows, layout);
  const rows = bodyRows.filter((row) => !noteRows.has(row));
  checkEntryCount(rows.length);
  bodyRows.forEach((row) => checkRow(row, layout));

  const levels = readLevels(rows, layout);
  return {
    entries: rows.map((row, index) => ({
      level: levels[index] ?? 1,
      title: readTitleCells(row, layout),
      printedPage: readPageCell(getCell(row, layout.pageIndex), row.lineNumber),
    })),
    hasPhysicalPages: hasOwnColumns(layout),
    skippedLines: [...titleRows, ...noteRows].map((row) => row.cells.join(' ').trim()),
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

/** Finds the comments, and the title row of a table without a header. */
function findNoteRows(rows: readonly TableRow[], layout: TableLayout): Set<TableRow> {
  // Under a header, a full row that starts with "#" is data, such as "#REF!" or a title.
  if (layout.header) return new Set(rows.filter((row) => isCommentRow(row) && isTitleRow(row)));
  // With a column for each level, a first row without a page is a parent. Example: "Part One,,".
  const titleRow = layout.titleIndexes.length === 1 ? rows.slice(0, 1).find(isTitleRow) : undefined;
  return new Set(rows.filter((row) => isCommentRow(row) || row === titleRow));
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
