import { getPageNumber } from './bookmark';
import { getSubtreeRange, getNodeAt, type SubtreeRange } from './outlineQueries';
import { relinkOutline } from './relinkOutline';
import type { Outline, OutlineNode } from './types';

interface Sibling extends SubtreeRange {
  node: OutlineNode;
}

/** Sorts each group of siblings by page, stably. An item without a page keeps its position. */
export function sortByPage(outline: Outline): Outline {
  const sortedNodes: OutlineNode[] = [];
  function appendSorted(start: number, end: number): void {
    for (const sibling of sortSiblings(listSiblings(outline, start, end))) {
      sortedNodes.push(sibling.node);
      if (sibling.end > sibling.start + 1) appendSorted(sibling.start + 1, sibling.end);
    }
  }
  appendSorted(0, outline.length);
  return relinkOutline(sortedNodes);
}

function listSiblings(outline: Outline, rangeStart: number, rangeEnd: number): Sibling[] {
  const siblings: Sibling[] = [];
  let start = rangeStart;
  while (start < rangeEnd) {
    const { end } = getSubtreeRange(outline, start);
    siblings.push({ start, end, node: getNodeAt(outline, start) });
    start = end;
  }
  return siblings;
}

function sortSiblings(siblings: Sibling[]): Sibling[] {
  const descending = siblings
    .filter(({ node }) => node.target.kind === 'page')
    .sort((first, second) => (getPageNumber(first.node) ?? 0) - (getPageNumber(second.node) ?? 0))
    .reverse();
  return siblings.map((sibling) =>
    sibling.node.target.kind === 'page' ? (descending.pop() ?? sibling) : sibling,
  );
}
