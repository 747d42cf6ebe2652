import type { StoreApi } from 'zustand';

import { toUserFacingError, UserFacingError } from '@/core/errors';
import { buildOutline } from '@/core/outline/buildOutline';
import { validateOutline } from '@/core/outline/validateOutline';
import { readAppState, updateAppState } from '@/services/appState';
import { OPEN_FAILED_SUMMARY } from '@/services/drafts/draftErrors';
import { readOrRestoreDraft, readOrRestoreItems } from '@/services/drafts/restoreDraft';
import type { FileStorage } from '@/services/types';

import type { LibraryState } from '../libraryStore';
import type { Autosave } from './autosave';
import { INITIAL_EDITOR_STATE, type EditorStore } from './editorState';

export interface DraftActions {
  /** Loads the draft into the store, or sets `openError`. */
  openDraft: (draftId: string) => void;
  /** Records that loading the draft did not crash, so that the next launch may reopen it. */
  clearLoadingMarker: () => void;
}

export function createDraftActions(
  storage: FileStorage,
  store: EditorStore,
  autosave: Autosave,
  libraryStore: StoreApi<LibraryState>,
): DraftActions {
  function loadDraft(draftId: string): void {
    const { draft, items } = readOrRestoreItems(storage, readOrRestoreDraft(storage, draftId));
    const outline = buildOutline(items);
    libraryStore.getState().upsertDraft(draft);
    store.setState({
      ...INITIAL_EDITOR_STATE,
      draft,
      outline,
      issues: validateOutline(outline, draft.pageCount),
      currentPage: draft.lastViewedPage,
      pageJump: {},
    });
  }

  function openDraft(draftId: string): void {
    const { draft: previousDraft } = store.getState();
    if (previousDraft !== null && !autosave.flushChanges().isSaved) {
      // The store holds the only copy of these edits, so it is not replaced until they are saved.
      const isSameDraft = previousDraft.id === draftId;
      store.setState({ openError: isSameDraft ? null : createUnsavedError(previousDraft.name) });
      return;
    }
    recordLaunchState({ lastDraftId: draftId, loadingDraftId: draftId });
    try {
      loadDraft(draftId);
    } catch (error) {
      store.setState({ openError: toUserFacingError(error, OPEN_FAILED_SUMMARY) });
    }
  }

  function recordLaunchState(patch: Parameters<typeof updateAppState>[1]): void {
    try {
      updateAppState(storage, patch);
    } catch {
      // Only the first screen of the next launch depends on it. A full disk must not block editing.
    }
  }

  function clearLoadingMarker(): void {
    if (readAppState(storage).loadingDraftId !== null) recordLaunchState({ loadingDraftId: null });
  }

  return { openDraft, clearLoadingMarker };
}

function createUnsavedError(draftName: string): UserFacingError {
  return new UserFacingError(
    `Changes to “${draftName}” aren’t saved yet`,
    'Free up some storage, for example by deleting old exports, then try again.',
  );
}
