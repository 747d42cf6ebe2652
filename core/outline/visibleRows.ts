import { foldForSearch } from '../text';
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
  const rows: VisibleRow[] = [];
  const unlistedPath: VisibleRow[] = [];
  outline.forEach((node, index) => {
    while ((unlistedPath.at(-1)?.node.level ?? 0) >= node.level) unlistedPath.pop();
    const isMatch = getFoldedTitle(node).includes(foldedQuery);
    unlistedPath.push(createRow(outline, node, index, !isMatch));
    if (isMatch) rows.push(...unlistedPath.splice(0));
  });
  return rows;
}

/** Nodes are immutable, so each title is folded once and not at every keystroke. */
const foldedTitles = new WeakMap<OutlineNode, string>();

function getFoldedTitle(node: OutlineNode): string {
  let foldedTitle = foldedTitles.get(node);
  if (foldedTitle === undefined) {
    foldedTitle = foldForSearch(node.title);
    foldedTitles.set(node, foldedTitle);
  }
  return foldedTitle;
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
