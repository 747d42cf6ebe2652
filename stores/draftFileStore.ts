import { createStore, type StoreApi } from 'zustand';

import { quarantineFile } from '@/services/storage/jsonFile';
import type { FileRecovery, StoredValue } from '@/services/storage/restoreFile';
import type { FileStorage } from '@/services/types';

import type { EditorStore } from './editor/editorState';
import type { LibraryState } from './libraryStore';
import { createSaveScheduler, type SaveScheduler } from './saveScheduler';

/** An optional file in each draft's directory. `read` and `save` throw on a storage error. */
interface DraftFile<Value> {
  /** The value while the file does not exist. */
  emptyValue: Value;
  getPath: (draftId: string) => string;
  read: (storage: FileStorage, draftId: string) => StoredValue<Value>;
  save: (storage: FileStorage, draftId: string, value: Value) => void;
}

export interface DraftFileState<Value> extends Omit<SaveScheduler, 'scheduleSave'> {
  value: Value;
  /** Set from the load of a damaged file until `dismissRecovery`. */
  recovery: FileRecovery | null;
  hasLoadFailed: boolean;
  hasSaveFailed: boolean;
  loadValue: () => void;
  setValue: (value: Value) => void;
  /** Saves `value` in place of the damaged file, so that no later launch reports it again. */
  dismissRecovery: () => void;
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
  const unsavedByDraftId = new Map<string, StoredValue<Value>>();
  const damagedDraftIds = new Set<string>();

  function saveValue(draftId: string, value: Value): void {
    if (damagedDraftIds.has(draftId)) quarantineFile(storage, file.getPath(draftId));
    damagedDraftIds.delete(draftId);
    file.save(storage, draftId, value);
  }

  function writeChanges(): void {
    for (const [draftId, { value }] of unsavedByDraftId) {
      // A write would recreate the directory of a deleted draft.
      const isDeleted = !library.getState().drafts.some(({ id }) => id === draftId);
      if (!isDeleted) saveValue(draftId, value);
      unsavedByDraftId.delete(draftId);
    }
  }

  const store = createStore<DraftFileState<Value>>((set, get) => {
    const { scheduleSave, ...scheduler } = createSaveScheduler(writeChanges, ({ isSaved }) =>
      set({ hasSaveFailed: !isSaved }),
    );

    function loadValue(): void {
      const { draft } = editor.getState();
      if (draft === null) return;
      try {
        const { value, recovery } = unsavedByDraftId.get(draft.id) ?? file.read(storage, draft.id);
        if (recovery !== null) damagedDraftIds.add(draft.id);
        set({ value, recovery, hasLoadFailed: false });
      } catch {
        set({ value: file.emptyValue, recovery: null, hasLoadFailed: true });
      }
    }

    function setValue(value: Value): void {
      const { draft } = editor.getState();
      if (draft === null) throw new Error('setValue requires a prior openDraft call');
      unsavedByDraftId.set(draft.id, { value, recovery: null });
      set({ value });
      scheduleSave();
    }

    function dismissRecovery(): void {
      if (get().recovery === null) return;
      set({ recovery: null });
      setValue(get().value);
      scheduler.flushChanges();
    }

    return {
      ...scheduler,
      value: file.emptyValue,
      recovery: null,
      hasLoadFailed: false,
      hasSaveFailed: false,
      loadValue,
      setValue,
      dismissRecovery,
    };
  });

  editor.subscribe(({ draft }, { draft: previousDraft }) => {
    if (draft === previousDraft) return;
    const { hasLoadFailed, loadValue } = store.getState();
    if (draft?.id !== previousDraft?.id || hasLoadFailed) loadValue();
  });
  return store;
}
