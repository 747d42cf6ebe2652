import { createStore, type StoreApi } from 'zustand';

/** iOS drops a modal that is presented while another is open or closing, so modals are queued. */
export interface ModalQueueState {
  /** Only the first modal is presented. */
  modalIds: readonly string[];
  enqueueModal: (modalId: string) => void;
  removeModal: (modalId: string) => void;
}

export function createModalQueueStore(): StoreApi<ModalQueueState> {
  return createStore<ModalQueueState>((set, get) => ({
    modalIds: [],
    enqueueModal: (modalId) => {
      const { modalIds } = get();
      if (!modalIds.includes(modalId)) set({ modalIds: [...modalIds, modalId] });
    },
    removeModal: (modalId) => set({ modalIds: get().modalIds.filter((id) => id !== modalId) }),
  }));
}
