import type { StoreApi } from 'zustand';

import { expandAncestors } from '@/core/outline/collapseItems';
import { findNode } from '@/core/outline/outlineQueries';
import type { Outline } from '@/core/outline/types';
import { validateOutline } from '@/core/outline/validateOutline';

import type { ToastState } from '../toastStore';
import type { EditorState, EditorStore, UndoSnapshot } from './editorState';

const MAX_UNDO_STEP_COUNT = 50;

interface EditOptions {
  /** The item to select and reveal after the edit. */
  selectedId?: string;
  /** Consecutive edits with one key, such as the keystrokes in a field, are one undo step. */
  undoGroupKey?: string;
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

export interface EditActions {
  /** Applies `edit` as one undo step. Returns false, and adds no step, if it changes nothing. */
  applyEdit: (edit: (outline: Outline) => Outline, options?: EditOptions) => boolean;
  endUndoGroup: () => void;
  undo: () => void;
  redo: () => void;
}

export function createEditActions(
  store: EditorStore,
  toastStore: StoreApi<ToastState>,
): EditActions {
  const { showToast, hideToast } = toastStore.getState();

  function takeSnapshot(): UndoSnapshot {
    const { outline, selectedId } = store.getState();
    return { outline, selectedId };
  }

  function commitSnapshot(snapshot: UndoSnapshot, otherState: Partial<EditorState>): void {
    const { outline } = snapshot;
    const { draft, checkedIds, detailMode } = store.getState();
    const selectedId = findNode(outline, snapshot.selectedId)?.id ?? null;
    // The Undo button of an earlier toast would now undo a different step.
    hideToast();
    store.setState({
      outline,
      issues: validateOutline(outline, draft?.pageCount ?? 0),
      selectedId,
      checkedIds: checkedIds && keepExistingIds(outline, checkedIds),
      detailMode: selectedId === store.getState().selectedId ? detailMode : 'closed',
      undoGroupKey: null,
      ...otherState,
    });
  }

  function applyEdit(edit: (outline: Outline) => Outline, options: EditOptions = {}): boolean {
    const state = store.getState();
    const editedOutline = edit(state.outline);
    if (hasSameNodes(editedOutline, state.outline)) return false;

    const { selectedId, undoGroupKey = null, toastMessage } = options;
    const joinsLastStep = undoGroupKey !== null && undoGroupKey === state.undoGroupKey;
    const undoStack = joinsLastStep
      ? state.undoStack
      : [...state.undoStack, takeSnapshot()].slice(-MAX_UNDO_STEP_COUNT);
    const history = { undoStack, redoStack: [], undoGroupKey };
    if (selectedId === undefined) {
      commitSnapshot({ outline: editedOutline, selectedId: state.selectedId }, history);
    } else {
      commitSnapshot(
        { outline: expandAncestors(editedOutline, selectedId), selectedId },
        { ...history, rowReveal: { itemId: selectedId } },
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

  return { applyEdit, undo, redo, endUndoGroup: () => store.setState({ undoGroupKey: null }) };
}

function hasSameNodes(first: Outline, second: Outline): boolean {
  return first.length === second.length && first.every((node, index) => node === second[index]);
}

function keepExistingIds(outline: Outline, itemIds: ReadonlySet<string>): Set<string> {
  return new Set(outline.filter((node) => itemIds.has(node.id)).map((node) => node.id));
}
