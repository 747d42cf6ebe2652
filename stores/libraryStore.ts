import { createStore, type StoreApi } from 'zustand';

import * as draftRepository from '@/services/drafts/draftRepository';
import type { Draft } from '@/services/drafts/draftSchema';
import type { ExportSettings } from '@/services/exports/exportSettings';
import type { FileStorage } from '@/services/types';

export interface LibraryState {
  /** The most recently edited draft is first. */
  drafts: readonly Draft[];
  corruptDraftIds: readonly string[];
  reloadDrafts: () => void;
  /** Adds or replaces a draft that is already in storage. */
  upsertDraft: (draft: Draft) => void;
  renameDraft: (draftId: string, name: string) => void;
  /** Merges `patch` into the draft's settings. They apply even if they cannot be stored yet. */
  setExportSettings: (draftId: string, patch: ExportSettings) => void;
  deleteDraft: (draftId: string, options: { deleteExports: boolean }) => void;
}

export function createLibraryStore(storage: FileStorage): StoreApi<LibraryState> {
  return createStore<LibraryState>((set, get) => ({
    ...draftRepository.listDrafts(storage),

    reloadDrafts: () => set(draftRepository.listDrafts(storage)),

    upsertDraft: (draft) => {
      const drafts = [draft, ...get().drafts.filter(({ id }) => id !== draft.id)];
      drafts.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
      set({ drafts });
    },

    renameDraft: (draftId, name) => {
      const updatedAt = new Date().toISOString();
      const draft = { ...draftRepository.readDraft(storage, draftId), name, updatedAt };
      draftRepository.saveDraft(storage, draft);
      get().upsertDraft(draft);
    },

    setExportSettings: (draftId, patch) => {
      const previous = get().drafts.find(({ id }) => id === draftId);
      if (previous === undefined) throw new Error(`No draft has the ID "${draftId}"`);
      const draft = { ...previous, exportSettings: { ...previous.exportSettings, ...patch } };
      get().upsertDraft(draft);
      try {
        draftRepository.saveDraft(storage, draft);
      } catch {
        // The draft's next save stores them, and an export reports a storage failure itself.
      }
    },

    deleteDraft: (draftId, options) => {
      try {
        draftRepository.deleteDraft(storage, draftId, options);
      } finally {
        get().reloadDrafts();
      }
    },
  }));
}
