import type { StoreApi } from 'zustand';

import { toStoredItems } from '@/core/outline/buildOutline';
import { getValidationState } from '@/core/outline/validateOutline';
import { saveDraft, saveDraftWithItems } from '@/services/drafts/draftRepository';
import type { FileStorage } from '@/services/types';

import type { LibraryState } from '../libraryStore';
import type { EditorStore } from './editorState';

const AUTOSAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 3000;

type SaveResult = { isSaved: true } | { isSaved: false; error: unknown };

export interface Autosave {
  /** Saves now, synchronously. A failure sets `saveStatus` and schedules a retry. */
  flushChanges: () => SaveResult;
  cancelScheduledSave: () => void;
}

/**
 * Saves the open draft 500 ms after its first unsaved change. Later changes do not restart the
 * timer, so a crash during continuous typing also loses at most 500 ms.
 */
export function startAutosave(
  storage: FileStorage,
  editorStore: EditorStore,
  libraryStore: StoreApi<LibraryState>,
): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOutlineDirty = false;

  function writeChanges(): void {
    const { draft: openDraft, outline, issues, currentPage } = editorStore.getState();
    // The Library's record is current after a rename, and absent after a deletion.
    const storedDraft = libraryStore.getState().drafts.find(({ id }) => id === openDraft?.id);
    if (storedDraft === undefined) return;
    if (!isOutlineDirty && storedDraft.lastViewedPage === currentPage) return;

    const draft = { ...storedDraft, lastViewedPage: currentPage };
    if (isOutlineDirty) {
      draft.itemCount = outline.length;
      draft.validationState = getValidationState(issues);
      draft.updatedAt = new Date().toISOString();
      saveDraftWithItems(storage, draft, toStoredItems(outline));
    } else {
      saveDraft(storage, draft);
    }
    libraryStore.getState().upsertDraft(draft);
  }

  function cancelScheduledSave(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flushChanges(): SaveResult {
    cancelScheduledSave();
    try {
      writeChanges();
    } catch (error) {
      timer = setTimeout(flushChanges, RETRY_DELAY_MS);
      // An unsaved reading position is retried, but it is no edit and blocks nothing.
      if (!isOutlineDirty) return { isSaved: true };
      editorStore.setState({ saveStatus: 'failed' });
      return { isSaved: false, error };
    }
    isOutlineDirty = false;
    editorStore.setState({ saveStatus: 'saved' });
    return { isSaved: true };
  }

  editorStore.subscribe((state, previousState) => {
    const isDraftLoad = state.draft !== previousState.draft;
    const hasOutlineChanged = state.outline !== previousState.outline;
    const hasPageChanged = state.currentPage !== previousState.currentPage;
    if (isDraftLoad || !(hasOutlineChanged || hasPageChanged)) return;

    timer ??= setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    if (hasOutlineChanged && !isOutlineDirty) {
      isOutlineDirty = true;
      editorStore.setState({ saveStatus: 'pending' });
    }
  });

  return { flushChanges, cancelScheduledSave };
}
