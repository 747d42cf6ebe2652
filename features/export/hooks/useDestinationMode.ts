import { useState } from 'react';

import type { DestinationMode } from '@/core/outline/types';
import { useServices } from '@/hooks/useServices';
import { readAppState, updateAppState } from '@/services/appState';

/** The "Bookmarks open" choice, which is remembered for later exports of every draft. */
export function useDestinationMode(): [DestinationMode, (mode: DestinationMode) => void] {
  const { storage } = useServices();
  const [mode, setMode] = useState(() => readAppState(storage).destinationMode);

  function changeMode(destinationMode: DestinationMode): void {
    setMode(destinationMode);
    try {
      updateAppState(storage, { destinationMode });
    } catch {
      // The choice still applies to this export, which reports a storage failure itself.
    }
  }

  return [mode, changeMode];
}
