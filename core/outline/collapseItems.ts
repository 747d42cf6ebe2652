import { getAncestors, getItemIndex, getNodeAt, hasChildren } from './outlineQueries';
import type { Outline } from './types';

export function toggleCollapsed(outline: Outline, itemId: string): Outline {
  const index = getItemIndex(outline, itemId);
  const node = getNodeAt(outline, index);
  return outline.with(index, { ...node, collapsed: !node.collapsed });
}

export function setAllCollapsed(outline: Outline, collapsed: boolean): Outline {
  return outline.map((node, index) =>
    node.collapsed !== collapsed && hasChildren(outline, index) ? { ...node, collapsed } : node,
  );
}

/** Expands the ancestors of `itemId`, so that its row is visible. */
export function expandAncestors(outline: Outline, itemId: string): Outline {
  return getAncestors(outline, getItemIndex(outline, itemId))
    .filter((ancestor) => ancestor.collapsed)
    .reduce((result, ancestor) => toggleCollapsed(result, ancestor.id), outline);
}
