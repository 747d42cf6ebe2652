import type { StoreApi } from 'zustand';

import { expandAncestors } from '@/core/outline/collapseItems';
import { findNode, getSubtreeIds, hasSameNodes } from '@/core/outline/outlineQueries';
import type { Outline } from '@/core/outline/types';
import { validateOutline } from '@/core/outline/validateOutline';

import type { ToastState } from '../toastStore';
import {
  CLOSED_DETAIL_STATE,
  type EditorState,
  type EditorStore,
  type UndoSnapshot,
} from './editorState';

const MAX_UNDO_STEP_COUNT = 50;

export interface EditOptions {
  /** The item to select and reveal after the edit, which ends multi-select mode. */
  selectedId?: string;
  /** Consecutive edits with one key, such as the keystrokes in a field, are one undo step. */
  undoGroupKey?: string;
  /** The edit changes only a title or a page, so `pageOrderedItem` stays. */
  isFieldEdit?: boolean;
  /** Announces a bulk change in a toast that offers Undo. */
  toastMessage?: string;
}

/** What a group of named commands needs. */
export interface CommandContext {
  store: EditorStore;
  applyEdit: EditActions['applyEdit'];
  showToast: ToastState['showToast'];
  createId: () => string;
}

export interface UndoActions {
  endUndoGroup: () => void;
  undo: () => void;
  redo: () => void;
  /** Hides the toast that offers Undo, and no other toast. */
  hideUndoToast: () => void;
}

interface EditActions extends UndoActions {
  /** Applies `edit` as one undo step. Returns false, and adds no step, if it changes nothing. */
  applyEdit: (edit: (outline: Outline) => Outline, options?: EditOptions) => boolean;
}

export function createEditActions(
  store: EditorStore,
  toastStore: StoreApi<ToastState>,
): EditActions {
  const { showToast, hideToast } = toastStore.getState();

  function takeSnapshot(): UndoSnapshot {
    const { outline, selectedId, checkedIds, searchQuery, pageOrderedItem } = store.getState();
    return { outline, selectedId, checkedIds, searchQuery, pageOrderedItem };
  }

  function commitSnapshot(snapshot: UndoSnapshot, otherState: Partial<EditorState>): void {
    const { outline, pageOrderedItem } = snapshot;
    const state = store.getState();
    const selectedId = findNode(outline, snapshot.selectedId)?.id ?? null;
    // An earlier toast describes the previous outline, and its Undo would revert another step.
    hideToast();
    store.setState({
      outline,
      issues: validateOutline(outline, state.draft?.pageCount ?? 0),
      selectedId,
      checkedIds:
        state.checkedIds && snapshot.checkedIds && getSubtreeIds(outline, snapshot.checkedIds),
      // A search that started after the step could hide the rows that change.
      searchQuery: snapshot.searchQuery === state.searchQuery ? state.searchQuery : null,
      pageOrderedItem,
      undoGroupKey: null,
      ...(selectedId !== state.selectedId && CLOSED_DETAIL_STATE),
      ...otherState,
    });
  }

  function applyEdit(edit: (outline: Outline) => Outline, options: EditOptions = {}): boolean {
    const state = store.getState();
    const outline = edit(state.outline);
    if (hasSameNodes(outline, state.outline)) return false;

    const { selectedId, undoGroupKey = null, isFieldEdit, toastMessage } = options;
    const joinsLastStep = undoGroupKey !== null && undoGroupKey === state.undoGroupKey;
    const undoStack = joinsLastStep
      ? state.undoStack
      : [...state.undoStack, takeSnapshot()].slice(-MAX_UNDO_STEP_COUNT);
    const history = { undoStack, redoStack: [], undoGroupKey };
    const pageOrderedItem = isFieldEdit ? state.pageOrderedItem : null;
    const snapshot = { ...takeSnapshot(), outline, pageOrderedItem };
    if (selectedId === undefined) {
      commitSnapshot(snapshot, history);
    } else {
      commitSnapshot(
        { ...snapshot, outline: expandAncestors(outline, new Set([selectedId])), selectedId },
        { ...history, checkedIds: null, rowReveal: { itemId: selectedId } },
      );
    }
    if (toastMessage !== undefined) {
      showToast({ message: toastMessage, action: { label: 'Undo', onPress: undo } });
    }
    return true;
  }

  function undo(): void {
    const { undoStack, redoStack } = store.getState();
    restoreSnapshot(undoStack.at(-1), {
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, takeSnapshot()],
    });
  }

  function redo(): void {
    const { undoStack, redoStack } = store.getState();
    restoreSnapshot(redoStack.at(-1), {
      undoStack: [...undoStack, takeSnapshot()],
      redoStack: redoStack.slice(0, -1),
    });
  }

  function restoreSnapshot(
    snapshot: UndoSnapshot | undefined,
    history: Pick<EditorState, 'undoStack' | 'redoStack'>,
  ): void {
    if (snapshot === undefined) return;
    const rowReveal = snapshot.selectedId === null ? null : { itemId: snapshot.selectedId };
    commitSnapshot(snapshot, { ...history, rowReveal });
  }

  function hideUndoToast(): void {
    if (toastStore.getState().toast?.action?.onPress === undo) hideToast();
  }

  // Loading a draft discards the step that the toast would undo.
  store.subscribe(({ undoStack }) => {
    if (undoStack.length === 0) hideUndoToast();
  });

  return {
    applyEdit,
    undo,
    redo,
    hideUndoToast,
    endUndoGroup: () => store.setState({ undoGroupKey: null }),
  };
}
