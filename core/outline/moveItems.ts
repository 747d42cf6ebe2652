import {
  getItemIndex,
  getLevelAt,
  getMaxRootLevel,
  getNodeAt,
  getSubtreeRange,
  getSubtreeRanges,
  type SubtreeRange,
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

/** False if there is no subtree, or one of them is a first sibling. */
export function canMoveUp(outline: Outline, ranges: readonly SubtreeRange[]): boolean {
  return ranges.length > 0 && ranges.every(({ start }) => getNodeAt(outline, start).position > 0);
}

/** False if there is no subtree, or one of them is a last sibling. */
export function canMoveDown(outline: Outline, ranges: readonly SubtreeRange[]): boolean {
  return (
    ranges.length > 0 &&
    ranges.every(({ start, end }) => getLevelAt(outline, end) === getLevelAt(outline, start))
  );
}

/** Swaps each run of adjacent items with its previous sibling, if every run has one. */
export function moveItemsUp(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  const ranges = getSubtreeRanges(outline, itemIds);
  if (!canMoveUp(outline, ranges)) return outline;
  const nodes = clearLevelJumps(outline, ranges);
  for (const { start, end } of joinAdjacentSiblings(outline, ranges)) {
    let siblingStart = start - 1;
    while (getLevelAt(nodes, siblingStart) > getLevelAt(nodes, start)) siblingStart -= 1;
    swapRanges(nodes, siblingStart, start, end);
  }
  return relinkOutline(nodes);
}

/** Swaps each run of adjacent items with its next sibling, if every run has one. */
export function moveItemsDown(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  const ranges = getSubtreeRanges(outline, itemIds);
  if (!canMoveDown(outline, ranges)) return outline;
  const nodes = clearLevelJumps(outline, ranges);
  for (const { start, end } of joinAdjacentSiblings(outline, ranges).reverse()) {
    swapRanges(nodes, start, end, getSubtreeRange(nodes, end).end);
  }
  return relinkOutline(nodes);
}

/** Returns a copy of `outline`. Moving an item confirms its level, as in `setSubtreeLevel`. */
function clearLevelJumps(outline: Outline, ranges: readonly SubtreeRange[]): OutlineNode[] {
  const nodes = outline.slice();
  for (const { start } of ranges) {
    const root = getNodeAt(nodes, start);
    if (root.hasLevelJump) nodes[start] = { ...root, hasLevelJump: undefined };
  }
  return nodes;
}

function joinAdjacentSiblings(outline: Outline, ranges: readonly SubtreeRange[]): SubtreeRange[] {
  const runs: SubtreeRange[] = [];
  for (const { start, end } of ranges) {
    const run = runs.at(-1);
    if (run?.end === start && getLevelAt(outline, run.start) === getLevelAt(outline, start)) {
      run.end = end;
    } else {
      runs.push({ start, end });
    }
  }
  return runs;
}

/** Exchanges `start..middle` and `middle..end`, in place. */
function swapRanges(nodes: OutlineNode[], start: number, middle: number, end: number): void {
  const swappedNodes = nodes.slice(middle, end).concat(nodes.slice(start, middle));
  swappedNodes.forEach((node, offset) => {
    nodes[start + offset] = node;
  });
}
