import { isMajority } from '../../collections';
import { getPageOrdinal } from '../../outlineText/printedPage';
import { readCellRows } from '../../outlineText/readCellRows';
import type { PageText } from '../../pdf/text/types';
import { joinWrappedText } from '../../titles/joinWrappedText';
import { type Cell, splitIntoCells } from '../scan/splitIntoCells';
import { groupByBaseline } from './joinRowCells';
import type { ColumnRow } from './types';

/** The second line of a cell follows within this distance. */
const MAX_WRAP_DISTANCE_EMS = 1.5;
/** Ordinary contents have at most a number, a title and a page. */
const MAX_ORDINARY_CELL_COUNT = 3;
const DATE = /^.{0,14}\b(?:19|20)\d\d$|^\d+[/.-]\d+[/.-]\d\d$/;

/**
 * Reads `page` as a table with a page column, or returns []. Examples: a bundle's index with tab,
 * document, date and pages, and contents that print the page before the title.
 */
export function buildTableRows(
  { lines, pageNumber }: PageText,
  acceptsAnyColumns: boolean,
): ColumnRow[] {
  const cellRows = groupByBaseline(
    lines.flatMap((line) => splitIntoCells(line).map((cell) => ({ ...cell, line }))),
  );
  if (!acceptsAnyColumns && !hasExtraColumns(cellRows)) return [];
  const entries = readCellRows(cellRows.map((cells) => cells.map((cell) => cell.text))) ?? [];
  const rows: ColumnRow[] = [];
  cellRows.forEach(([cell], index) => {
    const entry = entries[index];
    const previous = rows.at(-1);
    if (cell === undefined) return;
    const { baseline, fontSize, isBold } = cell.line;
    if (entry) {
      rows.push({
        ...entry,
        ordinal: getPageOrdinal(entry.printedPage),
        linkedPageNumber: null,
        hasLeader: true,
        hasDots: false,
        pageNumber,
        baseline,
        fontSize,
        isBold,
        left: cell.left,
        right: cell.right,
        indent: 0,
        fillFraction: 1,
      });
    } else if (
      previous &&
      baseline - previous.baseline <= MAX_WRAP_DISTANCE_EMS * fontSize &&
      fontSize === previous.fontSize
    ) {
      previous.title = joinWrappedText(previous.title, cell.text);
      previous.baseline = baseline;
    }
  });
  return rows;
}

/** Whether the rows have a header of four columns, or a date before the page. */
function hasExtraColumns(cellRows: readonly Cell[][]): boolean {
  const tableRows = cellRows.filter((cells) => cells.length >= MAX_ORDINARY_CELL_COUNT);
  const [header = []] = tableRows;
  return (
    (header.length > MAX_ORDINARY_CELL_COUNT && !header.some((cell) => /\d/.test(cell.text))) ||
    (tableRows.length > 1 && isMajority(tableRows, (cells) => DATE.test(cells.at(-2)?.text ?? '')))
  );
}
