import type { Glyph } from '../fonts/glyph';
import type { TextRun } from './types';

/** A copy of a glyph or a run within this distance is an overprint. "ll" is 0.2 em apart. */
const MAX_OVERPRINT_OFFSET_EM = 0.08;

/** Runs are indexed in a grid, so each is compared only with the runs in four cells. */
const CELL_SIZE_POINTS = 3;
const CELLS_PER_ROW = 8192;

/** Simulated bold shows the same text several times. Keeps the first copy and marks it bold. */
export function removeOverprints(runs: TextRun[]): TextRun[] {
  const runsByCell = new Map<number, TextRun>();

  function markOriginal(run: TextRun, cellIndex: number): boolean {
    const original = runsByCell.get(cellIndex);
    if (original === undefined || !isOverprint(run, original)) return false;
    original.isBold = true;
    return true;
  }

  return runs.filter((run) => {
    const column = run.left / CELL_SIZE_POINTS;
    const row = run.baseline / CELL_SIZE_POINTS;
    const cellIndex = Math.floor(row) * CELLS_PER_ROW + Math.floor(column);
    if (
      markOriginal(run, cellIndex) ||
      markOriginal(run, cellIndex + 1) ||
      markOriginal(run, cellIndex + CELLS_PER_ROW) ||
      markOriginal(run, cellIndex + CELLS_PER_ROW + 1)
    ) {
      return false;
    }
    runsByCell.set(Math.round(row) * CELLS_PER_ROW + Math.round(column), run);
    return true;
  });
}

export function isOverprint(run: TextRun, original: TextRun): boolean {
  const maxOffset = MAX_OVERPRINT_OFFSET_EM * run.fontSize;
  return (
    run.text === original.text &&
    Math.abs(run.left - original.left) < maxOffset &&
    Math.abs(run.baseline - original.baseline) < maxOffset
  );
}

/** Whether `glyph`, which ends at `right`, repeats the end of `run` in the same position. */
export function isGlyphOverprint(glyph: Glyph, right: number, run: TextRun): boolean {
  return (
    Math.abs(right - run.right) < MAX_OVERPRINT_OFFSET_EM * run.fontSize &&
    run.text.endsWith(glyph.text)
  );
}
