import { createStore, type StoreApi } from 'zustand';

interface Toast {
  message: string;
  isWarning?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
