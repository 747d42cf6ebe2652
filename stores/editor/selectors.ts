import type { Outline } from '@/core/outline/types';
import { listMatchingRows, listVisibleRows, type VisibleRow } from '@/core/outline/visibleRows';

import type { EditorState } from './editorState';

export type SelectionState = Pick<
  EditorState,
  'outline' | 'searchQuery' | 'selectedId' | 'checkedIds'
>;

export function getSelectionState(state: SelectionState): SelectionState {
  const { outline, searchQuery, selectedId, checkedIds } = state;
  return { outline, searchQuery, selectedId, checkedIds };
}

/** Returns the text by which the list is filtered, or "" if it is not. */
export function getFilterText({ searchQuery }: Pick<EditorState, 'searchQuery'>): string {
  return searchQuery?.trim() ?? '';
}

/** The list, the toolbar and each command ask for the same rows. */
let cachedRows: { outline: Outline; filterText: string; rows: VisibleRow[] } | undefined;

export function getDisplayedRows(
  state: Pick<EditorState, 'outline' | 'searchQuery'>,
): readonly VisibleRow[] {
  const { outline } = state;
  const filterText = getFilterText(state);
  if (cachedRows?.outline !== outline || cachedRows.filterText !== filterText) {
    const rows = filterText ? listMatchingRows(outline, filterText) : listVisibleRows(outline);
    cachedRows = { outline, filterText, rows };
  }
  return cachedRows.rows;
}

/**
 * Returns the items to which a command applies, each with its descendants: the checked rows in
 * multi-select mode, and otherwise the selected row. A row that is not displayed is no target.
 */
export function getTargetIds(state: SelectionState): ReadonlySet<string> {
  const { checkedIds, selectedId } = state;
  const rows = getDisplayedRows(state);
  if (checkedIds === null) {
    const isDisplayed = selectedId !== null && rows.some(({ node }) => node.id === selectedId);
    return new Set(isDisplayed ? [selectedId] : []);
  }
  const checkedRows = rows.filter(({ node }) => checkedIds.has(node.id));
  if (checkedRows.length === checkedIds.size) return checkedIds;
  return new Set(checkedRows.map(({ node }) => node.id));
}
