import { getAncestorIds, getSubtreeIds, getSubtreeRange } from '@/core/outline/outlineQueries';
import type { VisibleRow } from '@/core/outline/visibleRows';

import { CLOSED_DETAIL_STATE, type EditorStore } from './editorState';
import { getDisplayedRows } from './selectors';

/**
 * The actions of multi-select mode. A command carries an item's descendants, so an item is checked
 * only while all of them are.
 */
export interface CheckActions {
  /** Enters multi-select mode, with no item checked. */
  startMultiSelect: () => void;
  endMultiSelect: () => void;
  toggleItemChecked: (itemId: string) => void;
  /** Checks the rows from the one that was toggled last to that of `itemId`. */
  checkRangeTo: (itemId: string) => void;
  /** Checks every item, or every match during a search. */
  checkAll: () => void;
}

export function createCheckActions({ getState, setState }: EditorStore): CheckActions {
  function checkItems(itemIds: readonly string[]): void {
    const { outline, checkedIds } = getState();
    setState({ checkedIds: getSubtreeIds(outline, new Set([...(checkedIds ?? []), ...itemIds])) });
  }

  function uncheckItem(itemId: string): void {
    const { outline } = getState();
    const checkedIds = new Set(getState().checkedIds);
    const itemIds = new Set([itemId]);
    for (const id of getSubtreeIds(outline, itemIds)) checkedIds.delete(id);
    for (const id of getAncestorIds(outline, itemIds)) checkedIds.delete(id);
    setState({ checkedIds });
  }

  function checkMatches(rows: readonly VisibleRow[]): void {
    checkItems(rows.filter(({ isContext }) => !isContext).map(({ node }) => node.id));
  }

  return {
    startMultiSelect: () =>
      setState({
        checkedIds: new Set(),
        selectedId: null,
        rangeStartId: null,
        ...CLOSED_DETAIL_STATE,
      }),
    endMultiSelect: () => setState({ checkedIds: null }),
    checkAll: () => checkMatches(getDisplayedRows(getState())),

    toggleItemChecked: (itemId) => {
      if (getState().checkedIds?.has(itemId)) uncheckItem(itemId);
      else checkItems([itemId]);
      setState({ rangeStartId: itemId });
    },

    checkRangeTo: (itemId) => {
      const state = getState();
      const rows = getDisplayedRows(state);
      const isEndpoint = ({ node }: VisibleRow): boolean =>
        node.id === itemId || node.id === state.rangeStartId;
      const lastIndex = rows.findLastIndex(isEndpoint);
      const lastRow = rows[lastIndex];
      if (lastRow === undefined) return;
      // A parent that continues after the range stays unchecked, because it would extend the range.
      const nextNode = state.outline[getSubtreeRange(state.outline, lastRow.outlineIndex).end];
      const openParentIds = getAncestorIds(state.outline, new Set(nextNode && [nextNode.id]));
      const range = rows.slice(rows.findIndex(isEndpoint), lastIndex + 1);
      checkMatches(range.filter(({ node }) => !openParentIds.has(node.id)));
      setState({ rangeStartId: itemId });
    },
  };
}
