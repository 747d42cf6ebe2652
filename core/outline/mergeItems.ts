import { appendToGroup } from '../collections';
import { MAX_OUTLINE_LEVEL } from '../limits';
import { toKeyedTitle } from '../titles/titleMatching';
import { getPageNumber, getPagePosition } from './bookmark';
import { relinkWithinItemLimit } from './editItems';
import { createPageKey, getPageAndTitleKey, matchItems } from './matchItems';
import { findNode, getDepths, getNodeAt } from './outlineQueries';
import { createPageEndFinder } from './pageOrder';
import type { Outline, OutlineEntry, OutlineNode } from './types';

interface Insertion {
  /** The new item, on the level that it would have in the outline. */
  node: OutlineNode;
  /** The existing item that `node` repeats. */
  duplicate: OutlineNode | undefined;
}

/**
 * Inserts those of `newNodes` that `outline` lacks, by page and position. The existing items keep
 * their content and order. The new items on the level of `exampleId` become its siblings.
 */
export function mergeItems(outline: Outline, newNodes: Outline, exampleId: string | null): Outline {
  const duplicates = findDuplicates(outline, newNodes);
  const insertions = alignLevels(
    newNodes.map((node) => ({ node, duplicate: duplicates.get(node) })),
    findNode(outline, exampleId),
  );
  const insertIndexes = findInsertIndexes(outline, insertions);
  const insertedNodesByIndex = new Map<number | undefined, OutlineNode[]>();
  insertions.forEach(({ node, duplicate }, index) => {
    if (duplicate === undefined) appendToGroup(insertedNodesByIndex, insertIndexes[index], node);
  });

  const nodes = insertedNodesByIndex.get(0) ?? [];
  outline.forEach((node, index) => {
    nodes.push(node);
    insertedNodesByIndex.get(index + 1)?.forEach((insertedNode) => nodes.push(insertedNode));
  });
  const depths = getDepths(nodes);
  const nestedNodes = nodes.map((node, index) => {
    const level = Math.min(depths[index] ?? 1, MAX_OUTLINE_LEVEL);
    return level === node.level ? node : { ...node, level };
  });
  return relinkWithinItemLimit(nestedNodes);
}

/** A duplicate is on the same page, with the same words or, if it was renamed, the same top. */
function findDuplicates(outline: Outline, newNodes: Outline): Map<OutlineEntry, OutlineNode> {
  const newPageNumbers = new Set(newNodes.map(getPageNumber));
  const candidates = outline.filter((node) => newPageNumbers.has(getPageNumber(node)));
  return matchItems(newNodes, candidates, [
    getPageAndTitleKey,
    (node) => createPageKey(node, toKeyedTitle(node.title).wordsKey),
    (node) => {
      const top = getPagePosition(node)?.top;
      return top === undefined ? null : createPageKey(node, Math.round(top));
    },
  ]);
}

/**
 * Offsets the new list's levels to the outline's. The example sets the offset. Without one, each
 * duplicate sets it for the items after it, and the first also for those before it.
 */
function alignLevels(insertions: Insertion[], example: OutlineNode | undefined): Insertion[] {
  const anchor = insertions.find(({ duplicate }) => (example ? duplicate === example : duplicate));
  let offset = ((example ?? anchor?.duplicate)?.level ?? 1) - (anchor?.node.level ?? 1);
  return insertions.map(({ node, duplicate }) => {
    if (duplicate && !example) offset = duplicate.level - node.level;
    const level = Math.max(1, node.level + offset);
    if (level === node.level && !node.hasLevelJump) return { node, duplicate };
    return { node: { ...node, level, hasLevelJump: undefined }, duplicate };
  });
}

/**
 * Returns the index in `outline` for each insertion. Within a page the new list keeps its order,
 * also around its duplicates, because `top` does not order columns. An item without a page follows
 * the item before it.
 */
function findInsertIndexes(outline: Outline, insertions: readonly Insertion[]): number[] {
  const findPageEnd = createPageEndFinder(outline);
  const indexByNode = new Map<OutlineNode | undefined, number>();
  outline.forEach((node, index) => indexByNode.set(node, index));
  const pageNumbers = insertions.map(({ node }) => getPageNumber(node));

  let insertIndex = outline.length;
  const insertIndexes = insertions.map(({ node, duplicate }, index) => {
    const pageNumber = getPageNumber(node);
    const duplicateIndex = indexByNode.get(duplicate);
    if (duplicateIndex !== undefined) {
      insertIndex = duplicateIndex + 1;
      return duplicateIndex;
    }
    if (pageNumber === null) return insertIndex;
    const pageStart = findPageEnd(pageNumber - 1);
    const pageEnd = findPageEnd(pageNumber);
    if (pageNumber !== pageNumbers[index - 1]) insertIndex = pageStart;
    for (; insertIndex < pageEnd; insertIndex += 1) {
      if (precedesOnPage(node, getNodeAt(outline, insertIndex), insertIndex === pageStart)) break;
    }
    return insertIndex;
  });

  for (let index = insertions.length - 2; index >= 0; index -= 1) {
    if (pageNumbers[index] !== pageNumbers[index + 1]) continue;
    insertIndexes[index] = Math.min(...insertIndexes.slice(index, index + 2));
  }
  return insertIndexes;
}

/** Without two tops to compare, only a chapter precedes, and only a section that opens its page. */
function precedesOnPage(node: OutlineNode, other: OutlineNode, isOtherFirst: boolean): boolean {
  if (other.target.kind !== 'page') return false;
  const top = getPagePosition(node)?.top;
  const otherTop = getPagePosition(other)?.top;
  if (top !== undefined && otherTop !== undefined) return top > otherTop;
  return isOtherFirst && node.level < other.level;
}
