import { findMode, isMajority } from '../../collections';
import { isOnlyNumbering, parseNumbering } from '../../numbering/parseNumbering';
import { createTermMatcher } from '../../numbering/vocabulary';
import { findCountedColumn } from './inferColumns';
import { isUnitsRow } from './rowKinds';
import { findLevelColumns, getCell, hasPageAt, isTitleText, parseInteger } from './tableCells';
import type { TableColumns, TableRow } from './types';

const isTitleName = createTermMatcher(`
  title, titles, titel, titre, título, titolo, tytuł, название, заголовок, العنوان, 标题, 標題,
  タイトル, 제목, bookmark, heading, song title, chapter title, section title, bookmark title`);
/** These name the title column only in a table without one of the names above. */
const isAlternativeTitleName = createTermMatcher(`
  name, nom, nombre, song, song name, tune, piece, document, description, topic, text, entry,
  chapter, section, kapitel, chapitre, capítulo`);
const isDateName = createTermMatcher('year, date, jahr, datum, année, año, fecha, год, дата');
const isFirstPageName = createTermMatcher(`
  page, p, pg, page number, page no, page #, page range, page ref, pdf page, bundle page, start,
  starts, starts at, starts on, starts on page, start page, starting page, page start, first page,
  begins, from, from page, page from, seite, startseite, ab seite, von, début, página, strona,
  страница, стр, الصفحة, 页, 页码, 起始页, 頁, 頁碼, ページ, 쪽, 페이지`);
/** Beside one of the names above, these name a page count. Example: "Pages" and "Start page". */
const isPagesName = createTermMatcher(
  'pages, page(s), pp, page nos, page numbers, seiten, páginas',
);
const isPageWord = createTermMatcher('page, pg, seite, página, strona, страница');
const isStartWord = createTermMatcher(`
  start, starts, starting, begin, begins, beginning, first, erste, début, première, inicio, inicial,
  primera, iniziale, prima, начальная, первая`);
const isLinkingWord = createTermMatcher('at, on, no, number, #, pdf, de');
const isLevelName = createTermMatcher(`
  level, lvl, heading level, outline level, bookmark level, depth, indent, ebene, niveau, nivel,
  livello, poziom, уровень, المستوى, 级别, 层级, 階層, レベル, 수준`);

/** Returns the columns that a row of column names gives, possibly below a title row, or else null. */
export function readHeader(rows: readonly TableRow[]): TableColumns | null {
  for (const [headerIndex, header] of rows.entries()) {
    const dataRows = rows
      .slice(headerIndex + 1)
      .filter((row, index) => index > 0 || !isUnitsRow(row));
    const pageIndex = findPageColumn(header, dataRows);
    const levelIndex = toColumnIndex(header.cells.findIndex(isLevelName));
    if (pageIndex === null && levelIndex === null) continue;
    const titleIndex =
      toColumnIndex(header.cells.findIndex(isTitleName)) ??
      toColumnIndex(header.cells.findLastIndex(isAlternativeTitleName)) ??
      guessTitleColumn(dataRows, pageIndex);
    if (titleIndex === null) continue;

    const levelColumns = levelIndex === null ? findLevelColumns(dataRows, pageIndex) : null;
    const numberIndex = titleIndex - 1;
    const isUnused = numberIndex !== pageIndex && numberIndex !== levelIndex;
    return {
      header,
      titleIndexes: levelColumns ?? [titleIndex],
      pageIndex,
      levelIndex,
      numberIndex: isUnused && hasSectionNumbers(dataRows, numberIndex) ? numberIndex : null,
    };
  }
  return null;
}

/**
 * Reads a header that names the pages of a table without a column of text. The titles are then its
 * years or dates. Without those, `titleIndexes` is empty.
 */
export function readPageHeader([header, ...dataRows]: readonly TableRow[]): TableColumns | null {
  const pageIndex = header ? findPageColumn(header, dataRows) : null;
  if (!header || !isMajority(dataRows, (row) => hasPageAt(row, pageIndex))) return null;
  if (header.cells.filter((cell) => cell.trim() !== '').length < 2) return null;
  const dateIndex = header.cells.findIndex(isDateName);
  const titleIndexes = dateIndex === -1 ? [] : [dateIndex];
  return { header, titleIndexes, pageIndex, levelIndex: null, numberIndex: null };
}

function findPageColumn(header: TableRow, dataRows: readonly TableRow[]): number | null {
  const firstPageIndex = toColumnIndex(header.cells.findIndex(namesFirstPage));
  if (firstPageIndex !== null) return firstPageIndex;
  const pagesIndex = toColumnIndex(header.cells.findIndex(isPagesName));
  return pagesIndex === null ? null : (findCountedColumn(dataRows, pagesIndex) ?? pagesIndex);
}

/** Also accepts a word for "page" with one for "start". Examples: "Begin Page" and "Page de début". */
function namesFirstPage(cell: string): boolean {
  if (isFirstPageName(cell)) return true;
  const words = cell.trim().split(/[\s_]+/);
  return (
    words.some(isPageWord) &&
    words.some(isStartWord) &&
    words.every((word) => isPageWord(word) || isStartWord(word) || isLinkingWord(word))
  );
}

/** Under an unknown name, such as "Recipe", the titles are the column with the most letters. */
function guessTitleColumn(dataRows: readonly TableRow[], pageIndex: number | null): number | null {
  if (pageIndex === null || !isMajority(dataRows, (row) => hasPageAt(row, pageIndex))) return null;
  const cells = dataRows
    .flatMap((row) => row.cells.map((text, columnIndex) => ({ text, columnIndex })))
    .filter(({ text, columnIndex }) => columnIndex !== pageIndex && isTitleText(text.trim()));
  const countLetters = ({ text }: { text: string }): number => text.match(/\p{L}/gu)?.length ?? 0;
  const titleIndex = findMode(cells, ({ columnIndex }) => columnIndex, countLetters) ?? null;
  const pagedRows = dataRows.filter((row) => hasPageAt(row, pageIndex));
  const isFilled = pagedRows.every((row) => getCell(row, titleIndex) !== '');
  return isFilled || findLevelColumns(dataRows, pageIndex) ? titleIndex : null;
}

/** A column with numbers such as "1.1" becomes part of the titles. One of row numbers does not. */
function hasSectionNumbers(dataRows: readonly TableRow[], columnIndex: number): boolean {
  const cells = dataRows.map((row) => getCell(row, columnIndex));
  return (
    isMajority(cells, isOnlyNumbering) &&
    cells.some((cell) => parseNumbering(cell)?.kind === 'decimal' && parseInteger(cell) === null)
  );
}

function toColumnIndex(index: number): number | null {
  return index === -1 ? null : index;
}
