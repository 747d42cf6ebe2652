import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';

/**
 * Returns a function that resolves when no modal is on screen, and never after an unmount or a later
 * call. Await it before navigating at the end of asynchronous work: if a modal's screen changes while
 * iOS presents the modal, an invisible layer can remain and block every touch.
 */
export function useWaitForModals(): () => Promise<void> {
  const [waiter, setWaiter] = useState<{ resolve: () => void } | null>(null);
  const canResolve = useStore(
    useStores().modalQueue,
    (state) => waiter !== null && state.modalIds.length === 0,
  );

  useEffect(() => {
    if (canResolve) waiter?.resolve();
  }, [canResolve, waiter]);

  return () => new Promise((resolve) => setWaiter({ resolve }));
}
