import { foldForSearch } from '../text';
import { getNodeAt, getSubtreeRange } from './outlineQueries';
import { getFoldedTitles } from './searchTitles';
import type { Outline, OutlineNode } from './types';

export interface VisibleRow {
  node: OutlineNode;
  outlineIndex: number;
  hasChildren: boolean;
  /** The row does not match the search, and is listed only as the ancestor of a match. */
  isContext: boolean;
}

/** Lists the items that no collapsed ancestor hides. */
export function listVisibleRows(outline: Outline): VisibleRow[] {
  const rows: VisibleRow[] = [];
  let collapsedLevel = Infinity;
  outline.forEach((node, index) => {
    if (node.level > collapsedLevel) return;
    collapsedLevel = node.collapsed ? node.level : Infinity;
    rows.push(createRow(outline, node, index, false));
  });
  return rows;
}

/** Lists the items whose title contains `query`, ignoring case and accents, with their ancestors. */
export function listMatchingRows(outline: Outline, query: string): VisibleRow[] {
  const foldedQuery = foldForSearch(query.trim());
  const foldedTitles = getFoldedTitles(outline);
  const rows: VisibleRow[] = [];
  // In reverse order, the first shallower item after a listed one is its parent.
  let listedLevel = 0;
  for (let index = outline.length - 1; index >= 0; index -= 1) {
    const node = getNodeAt(outline, index);
    const isMatch = foldedTitles[index]?.includes(foldedQuery) ?? false;
    if (isMatch || node.level < listedLevel) {
      rows.push(createRow(outline, node, index, !isMatch));
      listedLevel = node.level;
    }
  }
  return rows.reverse();
}

/** Returns the index of the first row after the subtree of the row at `rowIndex`. */
export function getSubtreeRowsEnd(rows: readonly VisibleRow[], rowIndex: number): number {
  const level = rows[rowIndex]?.node.level ?? Infinity;
  let end = rowIndex + 1;
  while ((rows[end]?.node.level ?? 0) > level) end += 1;
  return end;
}

/** Counts the items without a row whose nearest listed ancestor is the row at `rowIndex`. */
export function countHiddenDescendants(
  outline: Outline,
  rows: readonly VisibleRow[],
  rowIndex: number,
): number {
  function countSubtreeItems({ outlineIndex }: VisibleRow): number {
    return getSubtreeRange(outline, outlineIndex).end - outlineIndex;
  }
  const [row, ...descendantRows] = rows.slice(rowIndex, getSubtreeRowsEnd(rows, rowIndex));
  if (row === undefined) return 0;
  return descendantRows
    .filter(({ node }) => node.parentId === row.node.id)
    .reduce((count, childRow) => count - countSubtreeItems(childRow), countSubtreeItems(row) - 1);
}

function createRow(
  outline: Outline,
  node: OutlineNode,
  outlineIndex: number,
  isContext: boolean,
): VisibleRow {
  const hasChildren = outline[outlineIndex + 1]?.level === node.level + 1;
  return { node, outlineIndex, hasChildren, isContext };
}
