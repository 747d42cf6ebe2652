import { expandAncestors, toggleCollapsed } from '@/core/outline/collapseItems';
import { findNode, getNodeAt, getSubtreeRanges } from '@/core/outline/outlineQueries';
import { getFoldedTitles } from '@/core/outline/searchTitles';
import { getValidPageNumber } from '@/core/outline/validateOutline';

import { createCheckActions, type CheckActions } from './checkActions';
import {
  CLOSED_DETAIL_STATE,
  type EditorPane,
  type EditorPrompt,
  type EditorStore,
} from './editorState';
import { getTargetIds } from './selectors';

/** Actions that change what the Editor displays. None of them is an undo step. */
export interface ViewActions extends CheckActions {
  selectItem: (itemId: string) => void;
  clearSelection: () => void;
  /** Selects the item and displays its page. An item without a valid page opens for editing. */
  showItemPage: (itemId: string) => void;
  /** Selects the item and opens its detail panel. The viewer stays on its page. */
  openItemDetail: (itemId: string) => void;
  closeItemDetail: () => void;
  /** Opens the item in the Outline pane, whatever hides it now. */
  revealItem: (itemId: string) => void;
  toggleItemCollapsed: (itemId: string) => void;
  setSearchQuery: (searchQuery: string) => void;
  /** Keeps the items that were selected during the search in view. */
  closeSearch: () => void;
  setPane: (pane: EditorPane) => void;
  setPrompt: (prompt: EditorPrompt | null) => void;
  jumpToPage: (pageNumber: number) => void;
  /** Records the page that the user scrolled to. */
  setCurrentPage: (pageNumber: number) => void;
}

export function createViewActions(store: EditorStore): ViewActions {
  const { getState, setState } = store;

  function selectItem(itemId: string): void {
    setState({ selectedId: itemId, checkedIds: null, ...CLOSED_DETAIL_STATE });
  }

  function jumpToPage(pageNumber: number): void {
    setState({ currentPage: pageNumber, pageJump: {} });
  }

  function findValidPage(itemId: string): number | null {
    const { outline, draft } = getState();
    const node = findNode(outline, itemId);
    return node && draft ? getValidPageNumber(node, draft.pageCount) : null;
  }

  function openItemDetail(itemId: string): void {
    selectItem(itemId);
    setState({ detailMode: 'existingItem' });
  }

  return {
    ...createCheckActions(store),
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
      const outline = expandAncestors(getState().outline, new Set([itemId]));
      setState({
        outline,
        pane: 'outline',
        searchQuery: null,
        rowReveal: { itemId },
      });
      openItemDetail(itemId);
      const pageNumber = findValidPage(itemId);
      if (pageNumber !== null) jumpToPage(pageNumber);
    },

    setSearchQuery: (searchQuery) => {
      // The titles are folded when the field opens, so that no keystroke waits for that.
      getFoldedTitles(getState().outline);
      setState({ searchQuery });
    },

    closeSearch: () => {
      const { outline, checkedIds, selectedId } = getState();
      const selectedIds = checkedIds ?? getTargetIds(getState());
      const rootIds = getSubtreeRanges(outline, selectedIds).map(
        ({ start }) => getNodeAt(outline, start).id,
      );
      const itemId = rootIds[0] ?? selectedId;
      setState({
        searchQuery: null,
        outline: expandAncestors(outline, new Set(rootIds)),
        rowReveal: itemId === null ? null : { itemId },
      });
    },

    toggleItemCollapsed: (itemId) =>
      setState({ outline: toggleCollapsed(getState().outline, itemId) }),
    closeItemDetail: () => setState(CLOSED_DETAIL_STATE),
    clearSelection: () => setState({ selectedId: null, ...CLOSED_DETAIL_STATE }),
    setPane: (pane) => setState({ pane }),
    setPrompt: (prompt) => setState({ prompt }),
    setCurrentPage: (currentPage) => setState({ currentPage }),
  };
}
