import { createStore, type StoreApi } from 'zustand';

import type { FileStorage } from '@/services/types';

import type { EditorStore } from './editor/editorState';
import type { LibraryState } from './libraryStore';
import { createSaveScheduler, type SaveScheduler } from './saveScheduler';

/** An optional file in each draft's directory. Both functions throw on a storage error. */
interface DraftFile<Value> {
  /** The value while the file does not exist. */
  emptyValue: Value;
  read: (storage: FileStorage, draftId: string) => Value;
  save: (storage: FileStorage, draftId: string, value: Value) => void;
}

export interface DraftFileState<Value> extends Omit<SaveScheduler, 'scheduleSave'> {
  value: Value;
  hasLoadFailed: boolean;
  hasSaveFailed: boolean;
  loadValue: () => void;
  setValue: (value: Value) => void;
}

export type DraftFileStore<Value> = StoreApi<DraftFileState<Value>>;

/** Holds the open draft's `file`, and saves each change on the schedule of the outline's autosave. */
export function createDraftFileStore<Value>(
  storage: FileStorage,
  editor: EditorStore,
  library: StoreApi<LibraryState>,
  file: DraftFile<Value>,
): DraftFileStore<Value> {
  /** A value that could not be saved stays here, also while another draft is open. */
  const unsavedByDraftId = new Map<string, { value: Value }>();

  function writeChanges(): void {
    for (const [draftId, { value }] of unsavedByDraftId) {
      // A write would recreate the directory of a deleted draft.
      const isDeleted = !library.getState().drafts.some(({ id }) => id === draftId);
      if (!isDeleted) file.save(storage, draftId, value);
      unsavedByDraftId.delete(draftId);
    }
  }

  const store = createStore<DraftFileState<Value>>((set) => {
    const { scheduleSave, ...scheduler } = createSaveScheduler(writeChanges, ({ isSaved }) =>
      set({ hasSaveFailed: !isSaved }),
    );

    function loadValue(): void {
      const { draft } = editor.getState();
      if (draft === null) return;
      try {
        const { value } = unsavedByDraftId.get(draft.id) ?? { value: file.read(storage, draft.id) };
        set({ value, hasLoadFailed: false });
      } catch {
        set({ value: file.emptyValue, hasLoadFailed: true });
      }
    }

    function setValue(value: Value): void {
      const { draft } = editor.getState();
      if (draft === null) throw new Error('setValue requires a prior openDraft call');
      unsavedByDraftId.set(draft.id, { value });
      set({ value });
      scheduleSave();
    }

    return {
      ...scheduler,
      value: file.emptyValue,
      hasLoadFailed: false,
      hasSaveFailed: false,
      loadValue,
      setValue,
    };
  });

  editor.subscribe(({ draft }, { draft: previousDraft }) => {
    if (draft === previousDraft) return;
    const { hasLoadFailed, loadValue } = store.getState();
    if (draft?.id !== previousDraft?.id || hasLoadFailed) loadValue();
  });
  return store;
}
