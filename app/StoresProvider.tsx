import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { recoverStorage } from '@/services/storage/recoverStorage';
import { createStores } from '@/stores/createStores';

export function StoresProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [stores] = useState(() => {
    recoverStorage(services.storage);
    return createStores(services);
  });

  useEffect(() => {
    const { editorActions, review, previousListText, listText } = stores;
    const schedulers = [
      editorActions,
      review.getState(),
      previousListText.getState(),
      listText.getState(),
    ];
    // Android stops timers in the background, and either system may then end the process.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') schedulers.forEach((scheduler) => scheduler.flushChanges());
    });
    return () => {
      subscription.remove();
      schedulers.forEach((scheduler) => scheduler.cancelScheduledSave());
      stores.thumbnailQueue.clearJobs();
      stores.viewer.getState().cancelScheduledClose();
    };
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}
