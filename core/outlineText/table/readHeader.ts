import { findMode, isMajority } from '../../collections';
import { isOnlyNumbering, parseNumbering } from '../../numbering/parseNumbering';
import { createTermMatcher } from '../../numbering/vocabulary';
import { findCountedColumn } from './inferColumns';
import { findLevelColumns, getCell, hasPageAt, isTitleText, parseInteger } from './tableCells';
import type { TableColumns, TableRow } from './types';

const isTitleName = createTermMatcher(`
  title, titles, titel, titre, título, titolo, tytuł, название, заголовок, العنوان, 标题, 標題,
  タイトル, 제목, bookmark, heading, song title, chapter title, section title, bookmark title`);
/** These name the title column only in a table without one of the names above. */
const isAlternativeTitleName = createTermMatcher(`
  name, nom, nombre, song, song name, tune, piece, document, description, topic, text, entry,
  chapter, section, kapitel, chapitre, capítulo`);
const isFirstPageName = createTermMatcher(`
  page, p, pg, page number, page no, page #, page range, page ref, pdf page, bundle page, start,
  starts, starts at, starts on, starts on page, start page, starting page, page start, first page,
  begins, from, from page, page from, seite, startseite, ab seite, von, début, página, strona,
  страница, стр, الصفحة, 页, 页码, 起始页, 頁, 頁碼, ページ, 쪽, 페이지`);
/** Beside one of the names above, these name a page count. Example: "Pages" and "Start page". */
const isPagesName = createTermMatcher(
  'pages, page(s), pp, page nos, page numbers, seiten, páginas',
);
const isLevelName = createTermMatcher(`
  level, lvl, heading level, outline level, bookmark level, depth, indent, ebene, niveau, nivel,
  livello, poziom, уровень, المستوى, 级别, 层级, 階層, レベル, 수준`);

/** Returns the columns that a row of column names gives, possibly below a title row, or else null. */
export function readHeader(rows: readonly TableRow[]): TableColumns | null {
  for (const [headerIndex, header] of rows.entries()) {
    const dataRows = rows.slice(headerIndex + 1);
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

function findPageColumn(header: TableRow, dataRows: readonly TableRow[]): number | null {
  const firstPageIndex = toColumnIndex(header.cells.findIndex(isFirstPageName));
  if (firstPageIndex !== null) return firstPageIndex;
  const pagesIndex = toColumnIndex(header.cells.findIndex(isPagesName));
  return pagesIndex === null ? null : (findCountedColumn(dataRows, pagesIndex) ?? pagesIndex);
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
