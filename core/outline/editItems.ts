import { UserFacingError } from '../errors';
import { MAX_OUTLINE_ITEM_COUNT, MAX_OUTLINE_LEVEL } from '../limits';
import { createPageTarget, getPageNumber, getPagePosition, setTargetPage } from './bookmark';
import { normalizeTitle } from './normalizeTitle';
import {
  getItemIndex,
  getNodeAt,
  getSubtreeRange,
  getSubtreeRanges,
  hasChildren,
} from './outlineQueries';
import { createPageEndFinder } from './pageOrder';
import { relinkOutline } from './relinkOutline';
import type { Outline, OutlineNode } from './types';

/** Inserts `node` as the next sibling of `itemId`. */
export function insertItemAfter(outline: Outline, itemId: string, node: OutlineNode): Outline {
  const index = getItemIndex(outline, itemId);
  const { level } = getNodeAt(outline, index);
  return insertNodes(outline, getSubtreeRange(outline, index).end, [{ ...node, level }]);
}

export function canAddChild(parent: OutlineNode): boolean {
  return parent.level < MAX_OUTLINE_LEVEL;
}

/** Inserts `node` as the last child of `parentId`, unless the parent is at the deepest level. */
export function insertChildItem(outline: Outline, parentId: string, node: OutlineNode): Outline {
  const index = getItemIndex(outline, parentId);
  const parent = getNodeAt(outline, index);
  if (!canAddChild(parent)) return outline;
  const child = { ...node, level: parent.level + 1 };
  return insertNodes(outline, getSubtreeRange(outline, index).end, [child]);
}

/**
 * Inserts `node` after the last item whose page is not later. It becomes a sibling of `siblingId`
 * if that item's subtree ends there, and otherwise a sibling of the item after it.
 */
export function insertItemByPage(
  outline: Outline,
  siblingId: string | null,
  node: OutlineNode,
): Outline {
  const index = createPageEndFinder(outline)(getPageNumber(node) ?? Infinity);
  if (siblingId !== null) {
    const { end } = getSubtreeRange(outline, getItemIndex(outline, siblingId));
    if (end === index) return insertItemAfter(outline, siblingId, node);
  }
  return insertNodes(outline, index, [{ ...node, level: outline[index]?.level ?? 1 }]);
}

/** Moves a childless item to where `insertItemByPage` would insert it now. */
export function reinsertItemByPage(
  outline: Outline,
  itemId: string,
  siblingId: string | null,
): Outline {
  const index = getItemIndex(outline, itemId);
  if (hasChildren(outline, index)) return outline;
  return insertItemByPage(outline.toSpliced(index, 1), siblingId, getNodeAt(outline, index));
}

export function appendItems(outline: Outline, nodes: Outline): Outline {
  return insertNodes(outline, outline.length, nodes);
}

export function createItemLimitError(): UserFacingError {
  return new UserFacingError(
    `An outline can have at most ${MAX_OUTLINE_ITEM_COUNT.toLocaleString('en-US')} bookmarks`,
    'Leave some bookmarks out and try again.',
  );
}

/** `relinkOutline` for a command that can add items. Throws if `nodes` exceeds the item limit. */
export function relinkWithinItemLimit(nodes: Outline): Outline {
  if (nodes.length > MAX_OUTLINE_ITEM_COUNT) throw createItemLimitError();
  return relinkOutline(nodes);
}

export function insertNodes(outline: Outline, index: number, nodes: Outline): Outline {
  return relinkWithinItemLimit(outline.slice(0, index).concat(nodes, outline.slice(index)));
}

/** Deletes the items with their descendants. */
export function deleteItems(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  const isDeleted = new Uint8Array(outline.length);
  for (const { start, end } of getSubtreeRanges(outline, itemIds)) isDeleted.fill(1, start, end);
  return relinkOutline(outline.filter((_, index) => isDeleted[index] === 0));
}

export function setItemTitle(outline: Outline, itemId: string, text: string): Outline {
  const index = getItemIndex(outline, itemId);
  const node = getNodeAt(outline, index);
  const title = normalizeTitle(text);
  return title === node.title ? outline : outline.with(index, { ...node, title });
}

/** Keeps a `pageNumber` that is null or outside the document, which validation then reports. */
export function setItemPage(outline: Outline, itemId: string, pageNumber: number | null): Outline {
  const index = getItemIndex(outline, itemId);
  const node = getNodeAt(outline, index);
  if (pageNumber === getPageNumber(node)) return outline;
  if (pageNumber === null) return outline.with(index, { ...node, target: { kind: 'none' } });
  return outline.with(index, setTargetPage(node, pageNumber));
}

/** Titles the item after a heading on its page, and points it at that heading. */
export function setItemHeading(
  outline: Outline,
  itemId: string,
  { title, destinationTop }: { title: string; destinationTop?: number },
): Outline {
  const index = getItemIndex(outline, itemId);
  const node = getNodeAt(outline, index);
  // A link or an imported position is kept, because the user chose only a title.
  const target =
    node.target.kind === 'link' || getPagePosition(node)?.originalEntries
      ? node.target
      : createPageTarget(getPageNumber(node), destinationTop);
  return outline.with(index, { ...node, title: normalizeTitle(title), target });
}
