import type { StoreApi } from 'zustand';

import type { ToastState } from '../toastStore';
import { createArrangeActions, type ArrangeActions } from './arrangeActions';
import { createBulkActions, type BulkActions } from './bulkActions';
import { createEditActions, type UndoActions } from './editActions';
import type { EditorStore } from './editorState';
import { createEntryActions, type EntryActions } from './entryActions';
import { createFieldActions, type FieldActions } from './fieldActions';
import { createInsertActions, type InsertActions } from './insertActions';

/** Every action that edits the outline. Only these have access to `applyEdit`. */
export type CommandActions = UndoActions &
  InsertActions &
  FieldActions &
  ArrangeActions &
  BulkActions &
  EntryActions;

export function createCommandActions(
  store: EditorStore,
  toastStore: StoreApi<ToastState>,
  createId: () => string,
): CommandActions {
  const { applyEdit, ...undoActions } = createEditActions(store, toastStore);
  const context = { store, applyEdit, showToast: toastStore.getState().showToast, createId };
  return {
    ...undoActions,
    ...createInsertActions(context),
    ...createFieldActions(context),
    ...createArrangeActions(context),
    ...createBulkActions(context),
    ...createEntryActions(context),
  };
}
