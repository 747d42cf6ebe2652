import { MAX_OUTLINE_LEVEL } from '../limits';
import { setSubtreeLevel } from './moveItems';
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
export function canIndent(outline: Outline, itemIds: ReadonlySet<string>): boolean {
  return getIndentRanges(outline, itemIds).length > 0;
}

export function canOutdent(outline: Outline, itemIds: ReadonlySet<string>): boolean {
  return getOutdentRanges(outline, itemIds).length > 0;
}

/** Makes each item, with its descendants, the last child of its previous sibling. */
export function indentItems(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  return relinkOutline(offsetLevels(outline, getIndentRanges(outline, itemIds), 1));
}

/**
 * Raises each item, with its descendants, by one level. The row order is kept, because an
 * outline follows the page order, so the item's later siblings become its children.
 */
export function outdentItems(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  const ranges = getOutdentRanges(outline, itemIds);
  const nodes = offsetLevels(outline, ranges, -1);
  for (const { start, end } of ranges) {
    const root = getNodeAt(nodes, start);
    const gainsChildren = getLevelAt(nodes, end) > root.level;
    if (gainsChildren) nodes[start] = { ...root, collapsed: false };
  }
  return relinkOutline(nodes);
}

function getIndentRanges(outline: Outline, itemIds: ReadonlySet<string>): SubtreeRange[] {
  const ranges = getSubtreeRanges(outline, itemIds);
  const isAllowed = ranges.every(
    ({ start, end }) =>
      getNodeAt(outline, start).position > 0 &&
      getMaxLevel(outline.slice(start, end)) < MAX_OUTLINE_LEVEL,
  );
  return isAllowed ? ranges : [];
}

function getOutdentRanges(outline: Outline, itemIds: ReadonlySet<string>): SubtreeRange[] {
  return getSubtreeRanges(outline, itemIds).filter(({ start }) => getLevelAt(outline, start) > 1);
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
