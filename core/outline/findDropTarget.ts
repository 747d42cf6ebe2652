import type { MoveTarget } from './moveItems';
import { getMaxRootLevel, getSubtreeRange } from './outlineQueries';
import type { Outline } from './types';
import { getSubtreeRowsEnd, type VisibleRow } from './visibleRows';

interface DragPosition {
  draggedRowIndex: number;
  /** The gap nearest to the pointer: gap N is above row N. */
  gapIndex: number;
  /** The horizontal movement, in levels. */
  levelOffset: number;
}

export interface DropTarget extends MoveTarget {
  /** The gap in which the insertion line is drawn. */
  gapIndex: number;
}

/**
 * Returns where a drag would drop, at the valid level nearest to the requested one. A gap inside
 * the dragged subtree means its current position. Returns null if the subtree is too deep there.
 */
export function findDropTarget(
  outline: Outline,
  rows: readonly VisibleRow[],
  { draggedRowIndex, gapIndex, levelOffset }: DragPosition,
): DropTarget | null {
  const draggedRow = rows[draggedRowIndex];
  if (draggedRow === undefined) return null;
  const { start, end } = getSubtreeRange(outline, draggedRow.outlineIndex);
  const draggedRowsEnd = getSubtreeRowsEnd(rows, draggedRowIndex);

  const boundedGapIndex = Math.min(Math.max(gapIndex, 0), rows.length);
  const isOwnPosition = boundedGapIndex >= draggedRowIndex && boundedGapIndex <= draggedRowsEnd;
  const targetGapIndex = isOwnPosition ? draggedRowIndex : boundedGapIndex;
  const previousRow = rows[targetGapIndex - 1];
  const nextRow = rows[isOwnPosition ? draggedRowsEnd : boundedGapIndex];

  const minLevel = nextRow?.node.level ?? 1;
  const maxLevel = Math.min(
    (previousRow?.node.level ?? 0) + 1,
    getMaxRootLevel(outline.slice(start, end)),
  );
  if (minLevel > maxLevel) return null;
  return {
    gapIndex: targetGapIndex,
    insertIndex: nextRow?.outlineIndex ?? outline.length,
    level: Math.min(Math.max(draggedRow.node.level + levelOffset, minLevel), maxLevel),
  };
}
