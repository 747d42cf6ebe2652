import type { StoreApi } from 'zustand';

import { UserFacingError } from '@/core/errors';
import { createPageTarget } from '@/core/outline/bookmark';
import {
  deleteItems,
  insertChildItem,
  insertItemAfter,
  insertItemByPage,
} from '@/core/outline/editItems';
import { indentItems, outdentItems } from '@/core/outline/indentItems';
import { moveItemDown, moveItemUp, moveSubtree, type MoveTarget } from '@/core/outline/moveItems';
import { countWithDescendants } from '@/core/outline/outlineQueries';
import type { Outline, OutlineNode } from '@/core/outline/types';
import { formatCount } from '@/utils/formatText';

import type { ToastState } from '../toastStore';
import { createBulkActions, type BulkActions } from './bulkActions';
import type { EditActions } from './editActions';
import type { EditorStore } from './editorState';
import { createEntryActions, type EntryActions } from './entryActions';
import { createFieldActions, type FieldActions } from './fieldActions';
import { getTargetIds } from './selectors';

/** The toolbar's commands. They apply to the items that `getTargetIds` returns. */
export interface CommandActions extends FieldActions, BulkActions, EntryActions {
  addItem: () => void;
  addChildItem: () => void;
  /** Adds an item where the current page belongs, even if the selection is elsewhere. */
  addItemInPageOrder: () => void;
  indentTargets: () => void;
  outdentTargets: () => void;
  moveSelectedUp: () => void;
  moveSelectedDown: () => void;
  moveItem: (itemId: string, target: MoveTarget) => void;
  /** Deletes a single item at once, and prompts before it deletes more. */
  requestDelete: () => void;
  confirmDelete: (itemIds: ReadonlySet<string>) => void;
}

export function createCommandActions(
  store: EditorStore,
  { applyEdit }: EditActions,
  toastStore: StoreApi<ToastState>,
  createId: () => string,
): CommandActions {
  function insertNewItem(
    insert: (outline: Outline, selectedId: string, node: OutlineNode) => Outline,
  ): void {
    const { draft, selectedId, currentPage } = store.getState();
    if (draft === null) return;
    const node = createEmptyNode(createId(), draft.id, currentPage);
    try {
      applyEdit(
        (outline) =>
          selectedId === null
            ? insertItemByPage(outline, null, node)
            : insert(outline, selectedId, node),
        { selectedId: node.id },
      );
      // A search would hide the new item, which has no title yet.
      store.setState({ detailMode: 'newItem', searchQuery: null, checkedIds: null });
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      toastStore.getState().showToast({ message: error.summary, isWarning: true });
    }
  }

  function changeLevels(
    edit: (outline: Outline, itemIds: ReadonlySet<string>) => Outline,
    pastTenseVerb: string,
  ): void {
    const { checkedIds, selectedId } = store.getState();
    const targetIds = getTargetIds({ checkedIds, selectedId });
    const options = checkedIds
      ? { toastMessage: `${pastTenseVerb} ${formatCount(checkedIds.size, 'item')}` }
      : { selectedId: selectedId ?? undefined };
    applyEdit((outline) => edit(outline, targetIds), options);
  }

  function moveSelected(move: (outline: Outline, itemId: string) => Outline): void {
    const { selectedId } = store.getState();
    if (selectedId !== null) applyEdit((outline) => move(outline, selectedId), { selectedId });
  }

  function confirmDelete(itemIds: ReadonlySet<string>): void {
    const deletedCount = countWithDescendants(store.getState().outline, itemIds);
    store.setState({ prompt: null, checkedIds: null });
    applyEdit((outline) => deleteItems(outline, itemIds), {
      toastMessage: `Deleted ${formatCount(deletedCount, 'item')}`,
    });
  }

  function requestDelete(): void {
    const itemIds = getTargetIds(store.getState());
    if (countWithDescendants(store.getState().outline, itemIds) > 1) {
      store.setState({ prompt: { kind: 'confirmDelete', itemIds } });
    } else {
      confirmDelete(itemIds);
    }
  }

  const context = { store, applyEdit, showToast: toastStore.getState().showToast, createId };
  return {
    ...createFieldActions(context),
    ...createBulkActions(context),
    ...createEntryActions(context),
    moveItem: (itemId, target) =>
      applyEdit((outline) => moveSubtree(outline, itemId, target), { selectedId: itemId }),
    addItem: () => insertNewItem(insertItemAfter),
    addChildItem: () => insertNewItem(insertChildItem),
    addItemInPageOrder: () => insertNewItem(insertItemByPage),
    indentTargets: () => changeLevels(indentItems, 'Indented'),
    outdentTargets: () => changeLevels(outdentItems, 'Outdented'),
    moveSelectedUp: () => moveSelected(moveItemUp),
    moveSelectedDown: () => moveSelected(moveItemDown),
    requestDelete,
    confirmDelete,
  };
}

function createEmptyNode(id: string, draftId: string, pageNumber: number): OutlineNode {
  return {
    id,
    draftId,
    parentId: null,
    position: 0,
    level: 1,
    title: '',
    target: createPageTarget(pageNumber),
    collapsed: false,
  };
}
