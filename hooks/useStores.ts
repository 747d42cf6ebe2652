import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Stores } from '@/stores/createStores';
import type { LibraryState } from '@/stores/libraryStore';
import type { ToastState } from '@/stores/toastStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useLibraryStore<Slice>(selector: (state: LibraryState) => Slice): Slice {
  return useStore(useStores().library, selector);
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useStores().toast, (state) => state.showToast);
}
