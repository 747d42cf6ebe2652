import { expandAncestors, toggleCollapsed } from '@/core/outline/collapseItems';
import { findNode, getSubtree } from '@/core/outline/outlineQueries';
import { isPageInRange } from '@/core/outline/validateOutline';

import type { EditorPane, EditorPrompt, EditorStore } from './editorState';

/** Actions that change what the Editor displays. None of them is an undo step. */
export interface ViewActions {
  selectItem: (itemId: string) => void;
  /** Selects the item and displays its page. An item without a valid page opens for editing. */
  showItemPage: (itemId: string) => void;
  /** Selects the item and opens its detail panel. The viewer stays on its page. */
  openItemDetail: (itemId: string) => void;
  closeItemDetail: () => void;
  /** Opens the item in the Outline pane, whatever hides it now. */
  revealItem: (itemId: string) => void;
  toggleItemCollapsed: (itemId: string) => void;
  /** Checks or unchecks the item together with its descendants. */
  toggleItemChecked: (itemId: string) => void;
  setCheckedIds: (checkedIds: ReadonlySet<string> | null) => void;
  setSearchQuery: (searchQuery: string | null) => void;
  setPane: (pane: EditorPane) => void;
  setPrompt: (prompt: EditorPrompt | null) => void;
  jumpToPage: (pageNumber: number) => void;
  /** Records the page that the user scrolled to. */
  setCurrentPage: (pageNumber: number) => void;
}

export function createViewActions(store: EditorStore): ViewActions {
  const { getState, setState } = store;

  function selectItem(itemId: string): void {
    setState({ selectedId: itemId, detailMode: 'closed', undoGroupKey: null });
  }

  function jumpToPage(pageNumber: number): void {
    setState({ currentPage: pageNumber, pageJump: { pageNumber } });
  }

  function findValidPage(itemId: string): number | null {
    const { outline, draft } = getState();
    const target = findNode(outline, itemId)?.target;
    const pageNumber = target?.kind === 'page' ? target.pageNumber : 0;
    return isPageInRange(pageNumber, draft?.pageCount ?? 0) ? pageNumber : null;
  }

  function openItemDetail(itemId: string): void {
    selectItem(itemId);
    setState({ detailMode: 'existingItem' });
  }

  return {
    selectItem,
    openItemDetail,
    jumpToPage,

    showItemPage: (itemId) => {
      const pageNumber = findValidPage(itemId);
      if (pageNumber === null) {
        openItemDetail(itemId);
        return;
      }
      selectItem(itemId);
      jumpToPage(pageNumber);
      setState({ pane: 'pages' });
    },

    revealItem: (itemId) => {
      const outline = expandAncestors(getState().outline, itemId);
      setState({
        outline,
        pane: 'outline',
        searchQuery: null,
        checkedIds: null,
        rowReveal: { itemId },
      });
      openItemDetail(itemId);
      const pageNumber = findValidPage(itemId);
      if (pageNumber !== null) jumpToPage(pageNumber);
    },

    toggleItemChecked: (itemId) => {
      const checkedIds = new Set(getState().checkedIds);
      const wasChecked = checkedIds.has(itemId);
      for (const { id } of getSubtree(getState().outline, itemId)) {
        if (wasChecked) checkedIds.delete(id);
        else checkedIds.add(id);
      }
      setState({ checkedIds });
    },

    setSearchQuery: (searchQuery) => {
      const { selectedId } = getState();
      setState({ searchQuery });
      // Closing the search keeps the item that it found in view.
      if (searchQuery === null && selectedId !== null) {
        const outline = expandAncestors(getState().outline, selectedId);
        setState({ outline, rowReveal: { itemId: selectedId } });
      }
    },

    toggleItemCollapsed: (itemId) =>
      setState({ outline: toggleCollapsed(getState().outline, itemId) }),
    closeItemDetail: () => setState({ detailMode: 'closed', undoGroupKey: null }),
    setCheckedIds: (checkedIds) => setState({ checkedIds, detailMode: 'closed' }),
    setPane: (pane) => setState({ pane }),
    setPrompt: (prompt) => setState({ prompt }),
    setCurrentPage: (currentPage) => setState({ currentPage }),
  };
}
