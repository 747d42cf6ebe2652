import { findMode, getFraction } from '../../collections';
import { hasTarget } from './rowTargets';
import type { ColumnRow, ContentsRow } from './types';

const MIN_COLUMN_ROW_COUNT = 3;
const MIN_COLUMN_WIDTH_FRACTION = 0.15;
/** An edge starts a column if at most this fraction of the entries cross it, as a footer may. */
const MAX_CROSSING_FRACTION = 0.15;
/** If this fraction of the entries end at one position, the page numbers are flush right. */
const MIN_FLUSH_RIGHT_FRACTION = 0.6;

/** Orders `rows`, which are given from top to bottom, by column, and measures them within it. */
export function arrangeColumns(rows: readonly ContentsRow[], pageWidth: number): ColumnRow[] {
  const edge = findSecondColumnEdge(rows, pageWidth);
  if (edge === undefined) return measureColumn(rows);
  const firstColumn = rows.filter((row) => row.left < edge);
  const otherColumns = rows.filter((row) => row.left >= edge);
  return [...measureColumn(firstColumn), ...arrangeColumns(otherColumns, pageWidth)];
}

function findSecondColumnEdge(rows: readonly ContentsRow[], pageWidth: number): number | undefined {
  const entries = rows.filter(hasTarget);
  const edges = [...new Set(rows.map((row) => Math.floor(row.left)))].sort(
    (first, second) => first - second,
  );
  const minEdge = (edges[0] ?? 0) + MIN_COLUMN_WIDTH_FRACTION * pageWidth;
  return edges.find(
    (edge) =>
      edge > minEdge &&
      getFraction(entries, (row) => row.left < edge && row.right > edge) <= MAX_CROSSING_FRACTION &&
      rows.filter((row) => row.right <= edge).length >= MIN_COLUMN_ROW_COUNT,
  );
}

/** Indents count from the page numbers, because a column may have no top-level entry. */
function measureColumn(rows: readonly ContentsRow[]): ColumnRow[] {
  const entries = rows.filter(hasTarget);
  const commonRight = findMode(entries, (row) => Math.round(row.right));
  if (commonRight === undefined) return [];

  const flushEntries = entries.filter((row) => Math.abs(row.right - commonRight) < row.fontSize);
  const isFlushRight = flushEntries.length >= MIN_FLUSH_RIGHT_FRACTION * entries.length;
  const left = Math.min(...entries.map((row) => row.left));
  const right = isFlushRight ? commonRight : Math.max(...rows.map((row) => row.right));
  return rows.map((row) => ({
    ...row,
    indent: row.left - (isFlushRight ? right : left),
    fillFraction: (row.right - left) / (right - left),
  }));
}
