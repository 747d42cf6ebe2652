import type { StoreApi } from 'zustand';

import type { UserFacingError } from '@/core/errors';
import type { Outline, ValidationIssue } from '@/core/outline/types';
import type { Draft } from '@/services/drafts/draftSchema';

export type EditorPane = 'outline' | 'pages';
export type SaveStatus = 'saved' | 'pending' | 'failed';

export type UndoSnapshot = Pick<
  EditorState,
  'outline' | 'selectedId' | 'checkedIds' | 'searchQuery' | 'pageOrderedItem'
>;

/** A question that the Editor displays before it runs a command. */
export type EditorPrompt =
  | { kind: 'confirmDelete'; itemIds: ReadonlySet<string> }
  | { kind: 'changeTitles' }
  | { kind: 'shiftPages'; offset: number; scopeIndex?: number };

export interface EditorState {
  draft: Draft | null;
  openError: UserFacingError | null;
  saveStatus: SaveStatus;

  outline: Outline;
  issues: readonly ValidationIssue[];
  undoStack: readonly UndoSnapshot[];
  redoStack: readonly UndoSnapshot[];
  /** Further edits with this key join the last undo step. */
  undoGroupKey: string | null;

  selectedId: string | null;
  /** Null outside multi-select mode. The descendants of a checked item are checked too. */
  checkedIds: ReadonlySet<string> | null;
  /** The item that was toggled last, from which a range is checked. */
  rangeStartId: string | null;
  /** Null while the search field is closed. */
  searchQuery: string | null;
  pane: EditorPane;
  /** `newItem` also focuses the title field. */
  detailMode: 'closed' | 'existingItem' | 'newItem';
  /** A new item whose title field has not been left yet. Its missing title is not displayed. */
  pendingTitleId: string | null;
  /**
   * The item that was just added in page order, and the one that was selected before. It moves
   * when its page changes, until a command other than a field edit runs.
   */
  pageOrderedItem: { itemId: string; siblingId: string | null } | null;
  prompt: EditorPrompt | null;

  currentPage: number;
  /** Each new object makes the viewer jump, even to the same page. */
  pageJump: object;
  /** Each new object makes the list scroll the item's row into view. */
  rowReveal: { itemId: string } | null;
}

export type EditorStore = StoreApi<EditorState>;

export const CLOSED_DETAIL_STATE = {
  detailMode: 'closed',
  pendingTitleId: null,
  undoGroupKey: null,
} as const;

export const INITIAL_EDITOR_STATE: EditorState = {
  draft: null,
  openError: null,
  saveStatus: 'saved',
  outline: [],
  issues: [],
  undoStack: [],
  redoStack: [],
  undoGroupKey: null,
  selectedId: null,
  checkedIds: null,
  rangeStartId: null,
  searchQuery: null,
  pane: 'outline',
  detailMode: 'closed',
  pendingTitleId: null,
  pageOrderedItem: null,
  prompt: null,
  currentPage: 1,
  pageJump: {},
  rowReveal: null,
};
