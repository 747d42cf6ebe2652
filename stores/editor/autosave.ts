import type { StoreApi } from 'zustand';

import { toStoredItems } from '@/core/outline/buildOutline';
import { getValidationState } from '@/core/outline/validateOutline';
import { saveDraft, saveDraftWithItems } from '@/services/drafts/draftRepository';
import type { FileStorage } from '@/services/types';

import type { LibraryState } from '../libraryStore';
import { createSaveScheduler, type SaveResult, type SaveScheduler } from '../saveScheduler';
import type { EditorStore } from './editorState';

export type Autosave = Omit<SaveScheduler, 'scheduleSave'>;

/** Saves the open draft's outline and reading position, and keeps `saveStatus` current. */
export function startAutosave(
  storage: FileStorage,
  editorStore: EditorStore,
  libraryStore: StoreApi<LibraryState>,
): Autosave {
  const scheduler = createSaveScheduler(writeChanges, handleResult);
  let isOutlineDirty = false;

  function writeChanges(): void {
    const { draft: openDraft, outline, issues, currentPage } = editorStore.getState();
    // The Library's record is current after a rename, and absent only after a deletion.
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

  function handleResult({ isSaved }: SaveResult): void {
    if (!isOutlineDirty) return;
    isOutlineDirty = !isSaved;
    editorStore.setState({ saveStatus: isSaved ? 'saved' : 'failed' });
  }

  function flushChanges(): SaveResult {
    const result = scheduler.flushChanges();
    // An unsaved reading position is retried, but it is no edit and blocks nothing.
    return isOutlineDirty ? result : { isSaved: true };
  }

  editorStore.subscribe((state, previousState) => {
    const isDraftLoad = state.draft !== previousState.draft;
    const hasOutlineChanged = state.outline !== previousState.outline;
    const hasPageChanged = state.currentPage !== previousState.currentPage;
    if (isDraftLoad || !(hasOutlineChanged || hasPageChanged)) return;

    scheduler.scheduleSave();
    if (hasOutlineChanged && !isOutlineDirty) {
      isOutlineDirty = true;
      editorStore.setState({ saveStatus: 'pending' });
    }
  });

  return { flushChanges, cancelScheduledSave: scheduler.cancelScheduledSave };
}
