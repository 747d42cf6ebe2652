import {
  getItemIndex,
  getLevelAt,
  getMaxRootLevel,
  getNodeAt,
  getSubtreeRange,
} from './outlineQueries';
import { relinkOutline } from './relinkOutline';
import type { Outline, OutlineNode } from './types';

export interface MoveTarget {
  /** The subtree goes before the item at this index, counted before the subtree is removed. */
  insertIndex: number;
  level: number;
}

/** Returns `subtree` with its root at `level`. Choosing the root's level resolves a level jump. */
export function setSubtreeLevel(subtree: Outline, level: number): OutlineNode[] {
  const levelOffset = level - getLevelAt(subtree, 0);
  return subtree.map((node, index) => {
    const hasLevelJump = index === 0 ? undefined : node.hasLevelJump;
    const isUnchanged = levelOffset === 0 && hasLevelJump === node.hasLevelJump;
    return isUnchanged ? node : { ...node, level: node.level + levelOffset, hasLevelJump };
  });
}

/** Moves an item with its descendants. Throws RangeError for a target that breaks the tree. */
export function moveSubtree(
  outline: Outline,
  itemId: string,
  { insertIndex, level }: MoveTarget,
): Outline {
  const { start, end } = getSubtreeRange(outline, getItemIndex(outline, itemId));
  if (insertIndex > start && insertIndex < end) {
    throw new RangeError(`insertIndex ${insertIndex} is inside the moved range ${start}..${end}`);
  }
  const subtree = outline.slice(start, end);
  const remaining = outline.toSpliced(start, subtree.length);
  const index = insertIndex <= start ? insertIndex : insertIndex - subtree.length;

  const minLevel = Math.max(1, getLevelAt(remaining, index));
  const maxLevel = Math.min(getLevelAt(remaining, index - 1) + 1, getMaxRootLevel(subtree));
  if (level < minLevel || level > maxLevel) {
    throw new RangeError(`level must be in ${minLevel}..${maxLevel}, got ${level}`);
  }
  const movedNodes = setSubtreeLevel(subtree, level);
  return relinkOutline(remaining.slice(0, index).concat(movedNodes, remaining.slice(index)));
}

export function canMoveUp(outline: Outline, itemId: string): boolean {
  return getNodeAt(outline, getItemIndex(outline, itemId)).position > 0;
}

export function canMoveDown(outline: Outline, itemId: string): boolean {
  const { start, end } = getSubtreeRange(outline, getItemIndex(outline, itemId));
  return getLevelAt(outline, end) === getLevelAt(outline, start);
}

/** Swaps the item with its previous sibling, if it has one. */
export function moveItemUp(outline: Outline, itemId: string): Outline {
  if (!canMoveUp(outline, itemId)) return outline;
  const index = getItemIndex(outline, itemId);
  const level = getLevelAt(outline, index);
  let insertIndex = index - 1;
  while (getLevelAt(outline, insertIndex) > level) insertIndex -= 1;
  return moveSubtree(outline, itemId, { insertIndex, level });
}

/** Swaps the item with its next sibling, if it has one. */
export function moveItemDown(outline: Outline, itemId: string): Outline {
  if (!canMoveDown(outline, itemId)) return outline;
  const { start, end } = getSubtreeRange(outline, getItemIndex(outline, itemId));
  const insertIndex = getSubtreeRange(outline, end).end;
  return moveSubtree(outline, itemId, { insertIndex, level: getLevelAt(outline, start) });
}
