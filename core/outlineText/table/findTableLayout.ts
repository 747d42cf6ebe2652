import { MAX_OUTLINE_LEVEL } from '../../limits';
import { isMajority } from '../../collections';
import { splitTitleAndPage } from '../splitTitleAndPage';
import type { SourceLine } from '../types';
import { createTermMatcher } from '../vocabulary';
import { getCell, readRows, type TableRow } from './readRows';
import { parseInteger, parsePageCell } from './tableCells';

export interface TableLayout {
  delimiter: string;
  header: TableRow | null;
  titleIndex: number;
  pageIndex: number | null;
  levelIndex: number | null;
}

const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LINE_COUNT = 30;
const SAMPLE_LINE_LENGTH = 2000;

const isTitleName = createTermMatcher(`
  title, titles, titel, titre, título, titolo, tytuł, название, заголовок, العنوان, 标题, 標題,
  タイトル, 제목, bookmark, heading, song title, chapter title, section title, bookmark title`);
/** These name the title column only in a table without one of the names above. */
const isAlternativeTitleName = createTermMatcher(`
  name, nom, nombre, song, song name, tune, piece, document, description, topic, text, entry,
  chapter, section, kapitel, chapitre, capítulo`);
const isPageName = createTermMatcher(`
  page, pages, page(s), p, pp, pg, page number, page no, page #, page range, pdf page, start,
  start page, first page, from, seite, seiten, página, páginas, strona, страница, стр, الصفحة, 页,
  页码, 頁, 頁碼, ページ, 쪽, 페이지`);
const isLevelName = createTermMatcher(`
  level, depth, indent, ebene, niveau, nivel, livello, poziom, уровень, المستوى, 级别, 层级, 階層,
  レベル, 수준`);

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

  for (const findLayout of [findHeaderLayout, findLevelLayout, findIndexLayout]) {
    for (const { delimiter, rows } of samples) {
      const layout = findLayout(rows, delimiter);
      if (layout) return layout;
    }
  }
  return null;
}

/** A row of column names, possibly below a title row. */
function findHeaderLayout(rows: readonly TableRow[], delimiter: string): TableLayout | null {
  for (const header of rows) {
    const titleIndex =
      toColumnIndex(header.cells.findIndex(isTitleName)) ??
      toColumnIndex(header.cells.findLastIndex(isAlternativeTitleName));
    const pageIndex = toColumnIndex(header.cells.findIndex(isPageName));
    const levelIndex = toColumnIndex(header.cells.findIndex(isLevelName));
    if (titleIndex === null || (pageIndex === null && levelIndex === null)) continue;

    // "Chapter<tab>Page" heads a list in which tabs also indent, or follow a number.
    const isTabbedList = delimiter === '\t' && header.cells.length === 2 && pageIndex === 1;
    if (isTabbedList && rows.some((row) => row.cells.length > 2)) return null;
    return { delimiter, header, titleIndex, pageIndex, levelIndex };
  }
  return null;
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
