import { MAX_OUTLINE_LEVEL } from '../limits';
import type { Outline, OutlineNode } from './types';

/** The half-open index range of a subtree; `start` is its root. */
export interface SubtreeRange {
  start: number;
  end: number;
}

export function getNodeAt(outline: Outline, index: number): OutlineNode {
  const node = outline[index];
  if (node === undefined) {
    throw new RangeError(`index must be in 0..${outline.length - 1}, got ${index}`);
  }
  return node;
}

export function getItemIndex(outline: Outline, itemId: string): number {
  const index = outline.findIndex((node) => node.id === itemId);
  if (index === -1) throw new RangeError(`itemId "${itemId}" is not in the outline`);
  return index;
}

export function findNode(outline: Outline, itemId: string | null): OutlineNode | undefined {
  return itemId === null ? undefined : outline.find((node) => node.id === itemId);
}

export function hasSameNodes(first: Outline, second: Outline): boolean {
  return first.length === second.length && first.every((node, index) => node === second[index]);
}

/** Returns 0 outside the list, which is shallower than every item. */
export function getLevelAt(entries: readonly { level: number }[], index: number): number {
  return entries[index]?.level ?? 0;
}

export function hasChildren(entries: readonly { level: number }[], index: number): boolean {
  return getLevelAt(entries, index + 1) > getLevelAt(entries, index);
}

export function getSubtreeRange(outline: Outline, start: number): SubtreeRange {
  const { level } = getNodeAt(outline, start);
  let end = start + 1;
  while (getLevelAt(outline, end) > level) end += 1;
  return { start, end };
}

/** Returns the disjoint subtrees of `itemIds` in order. An item inside another's adds no range. */
export function getSubtreeRanges(outline: Outline, itemIds: ReadonlySet<string>): SubtreeRange[] {
  const ranges: SubtreeRange[] = [];
  let previousEnd = 0;
  outline.forEach((node, index) => {
    if (index < previousEnd || !itemIds.has(node.id)) return;
    const range = getSubtreeRange(outline, index);
    ranges.push(range);
    previousEnd = range.end;
  });
  return ranges;
}

export function countWithDescendants(outline: Outline, itemIds: ReadonlySet<string>): number {
  return getSubtreeRanges(outline, itemIds).reduce((sum, { start, end }) => sum + end - start, 0);
}

/** Returns the IDs of the items and of their descendants, in outline order. */
export function getSubtreeIds(outline: Outline, itemIds: ReadonlySet<string>): Set<string> {
  const subtreeIds = new Set<string>();
  for (const { start, end } of getSubtreeRanges(outline, itemIds)) {
    outline.slice(start, end).forEach(({ id }) => subtreeIds.add(id));
  }
  return subtreeIds;
}

export function getAncestorIds(outline: Outline, itemIds: ReadonlySet<string>): Set<string> {
  const ancestorIds = new Set<string>();
  const pathIds: string[] = [];
  outline.forEach(({ id, level }) => {
    pathIds[level] = id;
    if (itemIds.has(id)) pathIds.slice(1, level).forEach((pathId) => ancestorIds.add(pathId));
  });
  return ancestorIds;
}

/** Returns each entry's 1-based depth, if its parent is the nearest preceding shallower entry. */
export function getDepths(entries: readonly { level: number }[]): number[] {
  const pathLevels: number[] = [];
  return entries.map(({ level }) => {
    while ((pathLevels.at(-1) ?? -Infinity) >= level) pathLevels.pop();
    return pathLevels.push(level);
  });
}

export function getMaxLevel(entries: readonly { level: number }[]): number {
  return entries.reduce((maxLevel, { level }) => (level > maxLevel ? level : maxLevel), 0);
}

/** Returns the deepest root level at which all of `subtree` stays within the level limit. */
export function getMaxRootLevel(subtree: Outline): number {
  return MAX_OUTLINE_LEVEL - (getMaxLevel(subtree) - getLevelAt(subtree, 0));
}
