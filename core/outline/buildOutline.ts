import { MAX_OUTLINE_LEVEL } from '../limits';
import { relinkOutline } from './relinkOutline';
import type { Outline, OutlineItem, OutlineNode } from './types';

/**
 * Orders stored items depth first. No item is dropped: one with a missing parent or in a cycle
 * goes to the top level with `hasLevelJump`, which validation reports as a broken hierarchy.
 */
export function buildOutline(items: readonly OutlineItem[]): Outline {
  const nodes = listReachableNodes(items);
  if (nodes.length === items.length) return relinkOutline(nodes);

  const brokenIds = findItemsWithBrokenParent(items);
  const attachedItems = items.map((item) =>
    brokenIds.has(item.id)
      ? { ...item, parentId: null, position: items.length, hasLevelJump: true }
      : item,
  );
  return relinkOutline(listReachableNodes(attachedItems));
}

export function toStoredItems(outline: Outline): OutlineItem[] {
  // JSON omits an undefined member, and a rest pattern is several times slower.
  return outline.map((node) => ({ ...node, level: undefined }));
}

function listReachableNodes(items: readonly OutlineItem[]): OutlineNode[] {
  const childrenByParentId = new Map<string | null, OutlineItem[]>();
  for (const item of items) {
    const siblings = childrenByParentId.get(item.parentId);
    if (siblings) siblings.push(item);
    else childrenByParentId.set(item.parentId, [item]);
  }

  const stack: OutlineNode[] = [];
  function pushChildren(parentId: string | null, level: number): void {
    const children = childrenByParentId.get(parentId);
    if (children === undefined) return;
    // Each group is visited once, even if a damaged file repeats an ID.
    childrenByParentId.delete(parentId);
    children.sort((first, second) => first.position - second.position).reverse();
    for (const child of children) {
      // Every node has every member, because a later copy that adds one is many times slower.
      stack.push({ style: undefined, hasLevelJump: undefined, ...child, level });
    }
  }

  const nodes: OutlineNode[] = [];
  pushChildren(null, 1);
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    nodes.push(node);
    pushChildren(node.id, Math.min(node.level + 1, MAX_OUTLINE_LEVEL));
  }
  return nodes;
}

/** Returns the IDs of the items whose parent is missing, and of every item in a cycle. */
function findItemsWithBrokenParent(items: readonly OutlineItem[]): Set<string> {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const brokenIds = new Set<string>();
  const visitedIds = new Set<string>();
  for (const item of items) {
    if (item.parentId !== null && !itemsById.has(item.parentId)) brokenIds.add(item.id);

    const pathIds: string[] = [];
    let ancestorId: string | null = item.id;
    while (ancestorId !== null && !visitedIds.has(ancestorId)) {
      visitedIds.add(ancestorId);
      pathIds.push(ancestorId);
      ancestorId = itemsById.get(ancestorId)?.parentId ?? null;
    }
    const cycleStart = ancestorId === null ? -1 : pathIds.indexOf(ancestorId);
    if (cycleStart !== -1) pathIds.slice(cycleStart).forEach((id) => brokenIds.add(id));
  }
  return brokenIds;
}
