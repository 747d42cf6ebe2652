import { MAX_OUTLINE_LEVEL } from '../limits';
import { canMoveUp, setSubtreeLevel } from './moveItems';
import {
  getLevelAt,
  getMaxLevel,
  getNodeAt,
  getSubtreeRanges,
  type SubtreeRange,
} from './outlineQueries';
import { relinkOutline } from './relinkOutline';
import type { Outline, OutlineNode } from './types';

/** False if any of the subtrees is a first sibling or already reaches the deepest level. */
export function canIndent(outline: Outline, ranges: readonly SubtreeRange[]): boolean {
  return (
    canMoveUp(outline, ranges) &&
    ranges.every(({ start, end }) => getMaxLevel(outline.slice(start, end)) < MAX_OUTLINE_LEVEL)
  );
}

export function canOutdent(outline: Outline, ranges: readonly SubtreeRange[]): boolean {
  return ranges.some(({ start }) => getLevelAt(outline, start) > 1);
}

/** Makes each item, with its descendants, the last child of its previous sibling. */
export function indentItems(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  const ranges = getSubtreeRanges(outline, itemIds);
  return canIndent(outline, ranges) ? relinkOutline(offsetLevels(outline, ranges, 1)) : outline;
}

/**
 * Raises each item, with its descendants, by one level. The row order is kept, because an
 * outline follows the page order, so the item's later siblings become its children.
 */
export function outdentItems(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  const ranges = getSubtreeRanges(outline, itemIds).filter((range) => canOutdent(outline, [range]));
  const nodes = offsetLevels(outline, ranges, -1);
  for (const { start, end } of ranges) {
    const root = getNodeAt(nodes, start);
    const gainsChildren = getLevelAt(nodes, end) > root.level;
    if (gainsChildren) nodes[start] = { ...root, collapsed: false };
  }
  return relinkOutline(nodes);
}

function offsetLevels(outline: Outline, ranges: SubtreeRange[], offset: number): OutlineNode[] {
  const nodes = outline.slice();
  for (const { start, end } of ranges) {
    const subtree = setSubtreeLevel(outline.slice(start, end), getLevelAt(outline, start) + offset);
    subtree.forEach((node, index) => {
      nodes[start + index] = node;
    });
  }
  return nodes;
}
