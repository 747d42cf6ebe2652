import { isMajority } from '../../collections';
import type { SourceLine } from '../types';
import { splitTitleAndPage } from '../splitTitleAndPage';
import { hasSpacedColumns } from './hasSpacedColumns';
import { inferColumns, inferLevelColumns } from './inferColumns';
import { readHeader, readPageHeader } from './readHeader';
import { readRows } from './readRows';
import { hasTotalLabel, isCommentRow, isTitleRow } from './rowKinds';
import { getCell, hasPageAt, isTitleText } from './tableCells';
import type { TableLayout, TableRow } from './types';

const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LINE_COUNT = 30;
const SAMPLE_LINE_LENGTH = 2000;
const THOUSANDS_AT_LINE_END = /[\s(](\d{1,2}),(\d{3})\)?$/;

/** Returns the delimiter and columns if the first lines are a table, or else null. */
export function findTableLayout(lines: readonly SourceLine[]): TableLayout | null {
  const sampleLines = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => ({ ...line, text: line.text.slice(0, SAMPLE_LINE_LENGTH) }));
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: readSampleRows(sampleLines, delimiter),
  })).filter(({ rows }) => rows.some((row) => row.cells.length > 1));

  for (const { delimiter, rows } of samples) {
    // With tabs, rows without one column of titles are still a readable list.
    const columns = readHeader(rows) ?? (delimiter === '\t' ? null : readPageHeader(rows));
    const layout = columns && { ...columns, delimiter };
    if (layout && !isListWithHeader(rows, layout)) return layout;
  }
  for (const { delimiter, rows } of samples) {
    const layout = inferTableLayout(rows, delimiter);
    if (layout) return layout;
  }
  return null;
}

/** Leaves out the totals, whose values would hide what each column holds. */
function readSampleRows(lines: readonly SourceLine[], delimiter: string): TableRow[] {
  let rows = readRows(lines, delimiter);
  // A quote that does not end hides the later lines, so each is then read alone.
  if (rows.some((row) => row.hasQuoteError)) {
    rows = lines.flatMap((line) => readRows([line], delimiter));
  }
  // A row with more text may be the header. Example: "Total pages,Title,Start page".
  return rows.filter((row) => !hasTotalLabel(row) || row.cells.filter(isTitleText).length > 1);
}

function inferTableLayout(rows: readonly TableRow[], delimiter: string): TableLayout | null {
  const contentRows = rows.filter((row) => !isCommentRow(row) && !isHeadingRow(row));
  const dataRows = contentRows.filter((row, index) => index > 0 || !isTitleRow(row));
  const columns = inferLevelColumns(rows, dataRows) ?? inferColumns(dataRows);
  const layout = columns && { ...columns, delimiter };
  return layout && !isList(contentRows, layout) ? layout : null;
}

/** One filled cell among empty ones is a title or a parent, as a spreadsheet saves it: "Seas,,". */
function isHeadingRow({ cells }: TableRow): boolean {
  const filledCells = cells.filter((cell) => cell.trim() !== '');
  return cells.length > 2 && cells.at(-1)?.trim() === '' && filledCells.length === 1;
}

/** Under "Chapter<tab>Page", longer rows make a list, whose tabs also indent or follow a number. */
function isListWithHeader(rows: readonly TableRow[], layout: TableLayout): boolean {
  const { delimiter, header, pageIndex } = layout;
  const hasListHeader = delimiter === '\t' && header?.cells.length === 2 && pageIndex === 1;
  return hasListHeader && rows.some((row) => row.cells.length > 2);
}

/** Whether `rows` are better read as a list, in which indentation counts and titles may wrap. */
function isList(rows: readonly TableRow[], layout: TableLayout): boolean {
  const { delimiter, pageIndex } = layout;
  const hasPageCell = (row: TableRow): boolean =>
    hasPageAt(row, pageIndex) && !splitTitleAndPage(getCell(row, 0)).hasLeader;
  if (delimiter === '\t') {
    return !isMajority(rows, (row) => hasPageCell(row) && isTabbedRecord(row, layout, rows));
  }
  if (!isMajority(rows, hasPageCell)) return true;
  if (!isMajority(rows, (row) => hasPageCell(row) && isDelimitedRecord(row, layout))) {
    return !hasSpacedColumns(rows, layout);
  }
  return delimiter === ',' && hasThousandsSeparators(rows);
}

/**
 * A record has a cell that cannot be part of the title: a level, a date, a second number, or text that
 * repeats. "1.1<tab>Tides<tab>12" and "Exhibit A<tab>Lease<tab>12" have none.
 */
function isTabbedRecord(row: TableRow, layout: TableLayout, rows: readonly TableRow[]): boolean {
  const { titleIndexes, pageIndex, numberIndex } = layout;
  if (getCell(row, 0) === '') return false;
  return row.cells.some((_, index) => {
    const cell = getCell(row, index);
    if (titleIndexes.includes(index) || index === pageIndex || index === numberIndex) return false;
    if (index > Math.max(pageIndex ?? 0, ...titleIndexes)) return true;
    const isRepeated = rows.some((other) => other !== row && getCell(other, index) === cell);
    return cell !== '' && (!isTitleText(cell) || isRepeated);
  });
}

/** "Tides, Neap and Spring, 12" and "12,Tides" are lines of a list, but "Tides, 12, 14" is a record. */
function isDelimitedRecord({ cells }: TableRow, layout: TableLayout): boolean {
  const { titleIndexes, pageIndex, levelIndex, numberIndex } = layout;
  if (titleIndexes.length > 1 || levelIndex !== null || numberIndex !== null) return true;
  if (pageIndex === 0) return cells.length > 2 && !cells.some((cell) => cell.startsWith(' '));
  return pageIndex !== cells.length - 1 || !cells[pageIndex]?.startsWith(' ');
}

/**
 * The last commas separate thousands if each ends a number or precedes a space, and the numbers are
 * close. Example: "Charts 1,002" and "Index 1,250", unlike "Sonnet 1,102" and "Sonnet 2,103".
 */
function hasThousandsSeparators(rows: readonly TableRow[]): boolean {
  const numbers = rows
    .filter(({ cells }) => cells.length > 1 && !cells.at(-1)?.startsWith(' '))
    .map(({ cells }) => Number(THOUSANDS_AT_LINE_END.exec(cells.join())?.slice(1).join('')));
  return (
    numbers.every(Number.isInteger) &&
    isMajority(numbers, (number, index) => Math.abs(number - (numbers[index - 1] ?? number)) < 1000)
  );
}
