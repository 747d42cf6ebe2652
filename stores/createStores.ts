import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/types';

import { startAutosave, type Autosave } from './editor/autosave';
import { createCommandActions, type CommandActions } from './editor/commandActions';
import { createDraftActions, type DraftActions } from './editor/draftActions';
import { INITIAL_EDITOR_STATE, type EditorStore } from './editor/editorState';
import { createViewActions, type ViewActions } from './editor/viewActions';
import { createLibraryStore, type LibraryState } from './libraryStore';
import { createModalQueueStore, type ModalQueueState } from './modalQueueStore';
import { createProposalStores, type ProposalStores } from './proposalStores';
import { ThumbnailQueue } from './ThumbnailQueue';
import { createToastStore, type ToastState } from './toastStore';
import { createViewerStore, type ViewerState } from './viewerStore';

export type EditorActions = DraftActions & ViewActions & CommandActions & Autosave;

export interface Stores extends ProposalStores {
  library: StoreApi<LibraryState>;
  editor: EditorStore;
  editorActions: EditorActions;
  toast: StoreApi<ToastState>;
  modalQueue: StoreApi<ModalQueueState>;
  viewer: StoreApi<ViewerState>;
  thumbnailQueue: ThumbnailQueue;
}

export function createStores({
  storage,
  createId,
}: Pick<Services, 'storage' | 'createId'>): Stores {
  const library = createLibraryStore(storage);
  const toast = createToastStore();
  const editor = createStore(() => INITIAL_EDITOR_STATE);
  const autosave = startAutosave(storage, editor, library);
  return {
    library,
    editor,
    editorActions: {
      ...autosave,
      ...createDraftActions(storage, editor, autosave, library),
      ...createCommandActions(editor, toast, createId),
      ...createViewActions(editor),
    },
    ...createProposalStores(storage, editor, library),
    toast,
    modalQueue: createModalQueueStore(),
    viewer: createViewerStore(),
    thumbnailQueue: new ThumbnailQueue(),
  };
}
