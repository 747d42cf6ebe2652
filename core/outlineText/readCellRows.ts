import { findMode } from '../collections';
import { inferColumns } from './table/inferColumns';
import { readHeader } from './table/readHeader';
import { getCell, isTitleText, parsePageCell, readTitleCells } from './table/tableCells';
import type { ParsedEntry } from './types';

/**
 * Reads the lines of a printed page, each split into cells, as a table with a page column. Examples:
 * the index of a bundle, and contents with the page first. Returns null for a row that is no entry,
 * and null for rows that are no such table.
 */
export function readCellRows(
  cellRows: readonly (readonly string[])[],
): (Pick<ParsedEntry, 'title' | 'printedPage'> | null)[] | null {
  const rows = cellRows.map((cells, index) => ({
    lineNumber: index + 1,
    cells,
    hasQuoteError: false,
  }));
  const tableRows = rows.filter((row) => row.cells.length > 1);
  const usualCellCount = findMode(tableRows, (row) => row.cells.length) ?? 0;
  const columns =
    readHeader(tableRows) ??
    inferColumns(tableRows.filter((row) => row.cells.length === usualCellCount));
  if (columns?.pageIndex == null) return null;

  const { header, pageIndex } = columns;
  const cellCount = header?.cells.length ?? usualCellCount;
  return rows.map((row) => {
    const { cells, lineNumber } = row;
    if (cells.length < 2 || lineNumber <= (header?.lineNumber ?? 0)) return null;
    // A page prints no empty cells. A shorter row still ends with its page, and its first text is the title.
    const rowPageIndex = pageIndex === cellCount - 1 ? cells.length - 1 : pageIndex;
    const printedPage = parsePageCell(getCell(row, rowPageIndex));
    const title =
      cells.length === cellCount
        ? readTitleCells(row, columns)
        : cells.find((cell, index) => index !== rowPageIndex && isTitleText(cell));
    return title && printedPage !== null ? { title, printedPage } : null;
  });
}
