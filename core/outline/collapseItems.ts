import { getAncestorIds, getItemIndex, getNodeAt, hasChildren } from './outlineQueries';
import type { Outline, OutlineNode } from './types';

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

/** Expands the ancestors of the items, so that their rows are visible. */
export function expandAncestors(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  if (!outline.some(({ collapsed }) => collapsed)) return outline;
  const ancestorIds = getAncestorIds(outline, itemIds);
  const hidesItem = (node: OutlineNode): boolean => node.collapsed && ancestorIds.has(node.id);
  if (!outline.some(hidesItem)) return outline;
  return outline.map((node) => (hidesItem(node) ? { ...node, collapsed: false } : node));
}
