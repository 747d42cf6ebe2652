import type { TextLine } from '../../pdf/text/types';

/** A gap of this many ems separates table cells; justified word spaces stay below it. */
const MIN_CELL_GAP_EMS = 1.2;

export interface Cell {
  text: string;
  left: number;
  right: number;
}

/** Splits `line` at its wide gaps. The cells are in reading order. */
export function splitIntoCells(line: TextLine, minGapEms = MIN_CELL_GAP_EMS): Cell[] {
  const cells: Cell[] = [];
  let cellStart = 0;
  let spanEnd = 0;
  for (const span of line.spans) {
    const spanStart = Math.max(line.text.indexOf(span.text, spanEnd), spanEnd);
    spanEnd = spanStart + span.text.length;
    const cell = cells.at(-1);
    const gap = cell ? Math.max(span.left - cell.right, cell.left - span.right) : Infinity;
    if (cell && gap < minGapEms * line.fontSize) {
      cell.text = line.text.slice(cellStart, spanEnd);
      cell.left = Math.min(cell.left, span.left);
      cell.right = Math.max(cell.right, span.right);
    } else {
      cellStart = spanStart;
      cells.push({ text: span.text, left: span.left, right: span.right });
    }
  }
  return cells;
}
