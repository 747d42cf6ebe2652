import { findMode, isMajority } from '../../collections';
import { MAX_OUTLINE_LEVEL } from '../../limits';
import { isOnlyNumbering, parseNumbering } from '../../numbering/parseNumbering';
import { splitTitleAndPage } from '../splitTitleAndPage';
import type { SourceLine } from '../types';
import { isAlternativeTitleName, isLevelName, isPageName, isTitleName } from './columnNames';
import { getCell, readRows, type TableRow } from './readRows';
import { parseInteger, parsePageCell } from './tableCells';

export interface TableLayout {
  delimiter: string;
  header: TableRow | null;
  titleIndex: number;
  pageIndex: number | null;
  levelIndex: number | null;
  /** A column of section numbers, which are the start of the titles. */
  numberIndex?: number;
}

const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LINE_COUNT = 30;
const SAMPLE_LINE_LENGTH = 2000;

/** Returns the delimiter and columns if the first lines are a table, or else null. */
export function findTableLayout(lines: readonly SourceLine[]): TableLayout | null {
  const sampleLines = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => ({ ...line, text: line.text.slice(0, SAMPLE_LINE_LENGTH) }));
  // Each line is read alone, so that a quote that does not end cannot hide the others.
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: sampleLines.flatMap((line) => readRows([line], delimiter)),
  }));

  for (const findLayout of [findHeaderLayout, findLevelLayout, findIndexLayout, findNumberLayout]) {
    for (const { delimiter, rows } of samples) {
      const layout = findLayout(rows, delimiter);
      if (layout) return layout;
    }
  }
  return null;
}

/** A row of column names, possibly below a title row. */
function findHeaderLayout(rows: readonly TableRow[], delimiter: string): TableLayout | null {
  for (const [headerIndex, header] of rows.entries()) {
    const dataRows = rows.slice(headerIndex + 1);
    const pageIndex = toColumnIndex(header.cells.findIndex(isPageName));
    const titleIndex =
      toColumnIndex(header.cells.findIndex(isTitleName)) ??
      toColumnIndex(header.cells.findLastIndex(isAlternativeTitleName)) ??
      guessTitleColumn(dataRows, pageIndex);
    const levelIndex = toColumnIndex(header.cells.findIndex(isLevelName));
    if (titleIndex === null || (pageIndex === null && levelIndex === null)) continue;

    // "Chapter<tab>Page" heads a list in which tabs also indent, or follow a number.
    const isTabbedList = delimiter === '\t' && header.cells.length === 2 && pageIndex === 1;
    if (isTabbedList && rows.some((row) => row.cells.length > 2)) return null;
    const layout = { delimiter, header, titleIndex, pageIndex, levelIndex };
    const numberIndex = titleIndex - 1;
    const isUnused = numberIndex !== pageIndex && numberIndex !== levelIndex;
    return isUnused && hasSectionNumbers(dataRows, numberIndex)
      ? { ...layout, numberIndex }
      : layout;
  }
  return null;
}

/** Under a name such as "Recipe" or "Exhibit", the titles are the column with the most letters. */
function guessTitleColumn(dataRows: readonly TableRow[], pageIndex: number | null): number | null {
  if (pageIndex === null || !isMajority(dataRows, (row) => hasPageAt(row, pageIndex))) return null;
  const cells = dataRows
    .flatMap((row) => row.cells.map((text, columnIndex) => ({ text, columnIndex })))
    .filter(({ columnIndex }) => columnIndex !== pageIndex);
  const countLetters = ({ text }: { text: string }): number => text.match(/\p{L}/gu)?.length ?? 0;
  const titleIndex = findMode(cells, ({ columnIndex }) => columnIndex, countLetters) ?? null;
  const pagedRows = dataRows.filter((row) => hasPageAt(row, pageIndex));
  return pagedRows.every((row) => getCell(row, titleIndex) !== '') ? titleIndex : null;
}

/** Numbers such as "1" and "1.1" carry the hierarchy, unlike row numbers. */
function hasSectionNumbers(dataRows: readonly TableRow[], columnIndex: number): boolean {
  const cells = dataRows.map((row) => getCell(row, columnIndex));
  return (
    isMajority(cells, isOnlyNumbering) &&
    cells.some((cell) => parseNumbering(cell)?.kind === 'decimal' && parseInteger(cell) === null)
  );
}

/** Rows of level, title and page. Levels repeat, unlike chapter numbers. */
function findLevelLayout(rows: readonly TableRow[], delimiter: string): TableLayout | null {
  const dataRows = rows.filter((row, index) => index > 0 || !isTitleRow(row));
  const levels = dataRows
    .map((row) => getCell(row, 0))
    .filter((cell) => cell.length === 1 && (parseInteger(cell) ?? Infinity) <= MAX_OUTLINE_LEVEL);
  const hasLevels = levels.length === dataRows.length && new Set(levels).size < levels.length;
  if (!hasLevels || !isMajority(dataRows, (row) => hasPageAt(row, 2))) return null;
  return { delimiter, header: null, titleIndex: 1, pageIndex: 2, levelIndex: 0 };
}

/** Rows of title, first page and any other cells, as sheet music apps use. */
function findIndexLayout(rows: readonly TableRow[], delimiter: string): TableLayout | null {
  const dataRows = rows.filter((row) => !isCommentRow(row));
  if (!isMajority(dataRows, (row) => isIndexRow(row, delimiter))) return null;
  return { delimiter, header: null, titleIndex: 0, pageIndex: 1, levelIndex: null };
}

/** Rows of section number, title and page. With tabs they are a list, whose titles may wrap. */
function findNumberLayout(rows: readonly TableRow[], delimiter: string): TableLayout | null {
  const isNumberedRow = (row: TableRow): boolean =>
    row.cells.length === 3 && isOnlyNumbering(getCell(row, 0)) && hasPageAt(row, 2);
  if (delimiter === '\t' || !isMajority(rows, isNumberedRow)) return null;
  return { delimiter, header: null, titleIndex: 1, pageIndex: 2, levelIndex: null, numberIndex: 0 };
}

function isIndexRow(row: TableRow, delimiter: string): boolean {
  if (!hasPageAt(row, 1) || splitTitleAndPage(getCell(row, 0)).hasLeader) return false;
  // "Title<tab>12" and "Title, 12" are lines of a list, in which indentation matters.
  const isListLine = delimiter === '\t' || row.cells[1]?.startsWith(' ') === true;
  return row.cells.length > 2 || !isListLine;
}

export function isCommentRow(row: TableRow): boolean {
  return /^#(?!\d)/.test(getCell(row, 0));
}

export function isTitleRow(row: TableRow): boolean {
  return row.cells.slice(1).join('').trim() === '';
}

function hasPageAt(row: TableRow, columnIndex: number): boolean {
  return parsePageCell(getCell(row, columnIndex)) !== null;
}

function toColumnIndex(index: number): number | null {
  return index === -1 ? null : index;
}
