import { isOnlyNumbering, parsePossibleNumbering } from '../../numbering/parseNumbering';
import { parsePrintedPage } from '../../outlineText/printedPage';
import { splitTitleAndPage } from '../../outlineText/splitTitleAndPage';
import type { TextLine } from '../../pdf/text/types';
import type { Cell } from '../scan/splitIntoCells';
import { hasLetter } from '../titleText';

export interface LineCell extends Cell {
  line: TextLine;
}

/** A title and its page number may differ this much in baseline, as in a table or a scan. */
const BASELINE_TOLERANCE_EMS = 0.4;
/** Text after a wider gap belongs to another column. */
const MAX_TITLE_GAP_EMS = 4;

/**
 * Joins the cells on each baseline, from left to right, up to and including a page number. Tabs
 * separate them. Producers draw numbers, titles and pages in any order, and columns side by side.
 */
export function joinRowCells(cells: readonly LineCell[]): LineCell[] {
  const rows: LineCell[] = [];
  for (const baselineCells of groupByBaseline(cells)) {
    let row: LineCell | null = null;
    for (const cell of baselineCells) {
      if (row && continuesRow(row, cell, cell === baselineCells.at(-1))) {
        if (!hasLetter(row.text)) row.line = cell.line;
        row.text += `\t${cell.text}`;
        row.right = cell.right;
      } else {
        row = { ...cell };
        rows.push(row);
      }
    }
  }
  return rows;
}

function continuesRow(row: LineCell, cell: LineCell, isLastCell: boolean): boolean {
  if (!hasLetter(row.text) || isLabel(row.text)) return true;
  const isPageOrLeader =
    !hasLetter(cell.text) ||
    parsePrintedPage(cell.text) !== null ||
    splitTitleAndPage(cell.text).title === '';
  if (isPageOrLeader && isLastCell) return true;

  const { printedPage, hasLeader } = splitTitleAndPage(row.text);
  if (printedPage !== null && hasLeader) return false;
  const isClose = cell.left - row.right < MAX_TITLE_GAP_EMS * row.line.fontSize;
  return isPageOrLeader || (isClose && cell.line === row.line);
}

/** "Item 1." is a label, but "Tides 1" is a title and its page. */
function isLabel(text: string): boolean {
  return (
    isOnlyNumbering(text) || (text.endsWith('.') && parsePossibleNumbering(text)?.text === text)
  );
}

export function groupByBaseline(cells: readonly LineCell[]): LineCell[][] {
  const groups: LineCell[][] = [];
  let baseline = -Infinity;
  for (const cell of [...cells].sort(
    (first, second) => first.line.baseline - second.line.baseline,
  )) {
    if (cell.line.baseline - baseline > BASELINE_TOLERANCE_EMS * cell.line.fontSize) {
      baseline = cell.line.baseline;
      groups.push([]);
    }
    groups.at(-1)?.push(cell);
  }
  return groups.map((group) => group.sort((first, second) => first.left - second.left));
}
