import { createStore, type StoreApi } from 'zustand';

import * as draftRepository from '@/services/drafts/draftRepository';
import type { Draft } from '@/services/drafts/draftSchema';
import { listAndRestoreDrafts } from '@/services/drafts/restoreDraft';
import type { ExportSettings } from '@/services/exports/exportSettings';
import type { FileStorage } from '@/services/types';

export interface LibraryState {
  /**
   * The most recently edited draft is first. Storage is listed once, at launch, so a draft leaves
   * this list only when the user deletes it, and never because of a read error.
   */
  drafts: readonly Draft[];
  corruptDraftIds: readonly string[];
  /** Adds or replaces a draft that is already in storage. */
  upsertDraft: (draft: Draft) => void;
  renameDraft: (draftId: string, name: string) => void;
  /** Merges `patch` into the draft's settings. They apply even if they cannot be stored yet. */
  setExportSettings: (draftId: string, patch: ExportSettings) => void;
  dismissRecoveryNotice: (draftId: string) => void;
  deleteDraft: (draftId: string, options: { deleteExports: boolean }) => void;
}

export function createLibraryStore(storage: FileStorage): StoreApi<LibraryState> {
  return createStore<LibraryState>((set, get) => {
    function getDraft(draftId: string): Draft {
      const draft = get().drafts.find(({ id }) => id === draftId);
      if (draft === undefined) throw new Error(`No draft has the ID "${draftId}"`);
      return draft;
    }

    function getListsWithout(draftId: string): Pick<LibraryState, 'drafts' | 'corruptDraftIds'> {
      return {
        drafts: get().drafts.filter(({ id }) => id !== draftId),
        corruptDraftIds: get().corruptDraftIds.filter((id) => id !== draftId),
      };
    }

    function upsertDraft(draft: Draft): void {
      const { drafts, corruptDraftIds } = getListsWithout(draft.id);
      set({ drafts: draftRepository.sortDraftsByEditTime([draft, ...drafts]), corruptDraftIds });
    }

    /** For a change that must also take effect on a full disk. */
    function patchDraft(draftId: string, patch: Partial<Draft>): void {
      const draft = { ...getDraft(draftId), ...patch };
      upsertDraft(draft);
      try {
        draftRepository.saveDraft(storage, draft);
      } catch {
        // The draft's next save includes the change, and reports a failure itself.
      }
    }

    return {
      ...listAndRestoreDrafts(storage),
      upsertDraft,

      renameDraft: (draftId, name) => {
        const draft = { ...getDraft(draftId), name, updatedAt: new Date().toISOString() };
        draftRepository.saveDraft(storage, draft);
        upsertDraft(draft);
      },

      setExportSettings: (draftId, patch) =>
        patchDraft(draftId, { exportSettings: { ...getDraft(draftId).exportSettings, ...patch } }),

      dismissRecoveryNotice: (draftId) => patchDraft(draftId, { recoveryNotice: undefined }),

      deleteDraft: (draftId, options) => {
        try {
          draftRepository.deleteDraft(storage, draftId, options);
        } catch (error) {
          // A deletion that has started is finished at the next launch.
          if (!draftRepository.hasDraft(storage, draftId)) set(getListsWithout(draftId));
          throw error;
        }
        set(getListsWithout(draftId));
      },
    };
  });
}
