import { UserFacingError } from '@/core/errors';
import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import { insertChildItem, insertItemAfter, insertItemByPage } from '@/core/outline/editItems';
import { groupItems } from '@/core/outline/groupItems';
import { findNode } from '@/core/outline/outlineQueries';
import type { Outline, OutlineNode } from '@/core/outline/types';

import type { CommandContext } from './editActions';
import { getTargetIds } from './selectors';

/** Commands that create one untitled item and focus its title field. */
export interface InsertActions {
  /** Adds an item for the current page after the selected one, or else in page order. */
  addItem: () => void;
  /** The child gets its parent's page, unless the user can see the viewer on a later page. */
  addChildItem: (options: { isViewerVisible: boolean }) => void;
  /** Adds an item where the current page belongs, even if the selection is elsewhere. */
  addItemInPageOrder: () => void;
  /** Moves the targets under a new heading. */
  groupTargets: () => void;
}

type Insertion = (outline: Outline, node: OutlineNode) => Outline;

export function createInsertActions(context: CommandContext): InsertActions {
  const { store, applyEdit, showToast, createId } = context;

  /** Returns the ID of the new item, or null if none was inserted. */
  function insertNewItem(insert: Insertion, pageNumber: number): string | null {
    const { draft } = store.getState();
    if (draft === null) return null;
    const node = createEmptyNode(createId(), draft.id, pageNumber);
    try {
      if (!applyEdit((outline) => insert(outline, node), { selectedId: node.id })) return null;
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      showToast({ message: error.summary, isWarning: true });
      return null;
    }
    store.setState({
      detailMode: 'newItem',
      pendingTitleId: node.id,
      // A search would hide the new item, which has no title yet.
      searchQuery: null,
    });
    return node.id;
  }

  function addItemInPageOrder(): void {
    const { selectedId: siblingId, currentPage } = store.getState();
    const insert: Insertion = (outline, node) => insertItemByPage(outline, siblingId, node);
    const itemId = insertNewItem(insert, currentPage);
    if (itemId !== null) store.setState({ pageOrderedItem: { itemId, siblingId } });
  }

  return {
    addItemInPageOrder,

    addItem: () => {
      const { selectedId, currentPage } = store.getState();
      if (selectedId === null) addItemInPageOrder();
      else {
        insertNewItem((outline, node) => insertItemAfter(outline, selectedId, node), currentPage);
      }
    },

    addChildItem: ({ isViewerVisible }) => {
      const { outline, selectedId, currentPage } = store.getState();
      const parent = findNode(outline, selectedId);
      if (parent === undefined) return;
      const parentPage = getPageNumber(parent) ?? currentPage;
      const pageNumber = isViewerVisible ? Math.max(currentPage, parentPage) : parentPage;
      insertNewItem((_, node) => insertChildItem(outline, parent.id, node), pageNumber);
    },

    groupTargets: () => {
      const state = store.getState();
      const targetIds = getTargetIds(state);
      insertNewItem((outline, node) => groupItems(outline, targetIds, node), state.currentPage);
    },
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
