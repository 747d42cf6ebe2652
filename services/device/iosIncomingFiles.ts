import { Linking } from 'react-native';

import { toPendingFile } from '@/services/toPendingFile';
import type { ExternalFile, IncomingFiles, PendingFile } from '@/services/types';

import { receiveIosFile } from './cachedCopies';

interface Subscriber {
  onFile: (file: PendingFile) => void;
  onError: (error: unknown) => void;
}

/** Listens for the life of the process, and holds each result until the app has subscribed. */
export function createIosIncomingFiles(): IncomingFiles {
  const pendingResults: ({ file: ExternalFile } | { error: unknown })[] = [];
  let subscriber: Subscriber | null = null;

  function deliverPendingResults(): void {
    if (subscriber === null) return;
    const { onFile, onError } = subscriber;
    for (const result of pendingResults.splice(0)) {
      if ('file' in result) onFile(toPendingFile(result.file));
      else onError(result.error);
    }
  }

  function handleUrl(url: string | null): void {
    if (!url?.startsWith('file://')) return;
    try {
      pendingResults.push({ file: receiveIosFile(url) });
    } catch (error) {
      pendingResults.push({ error });
    }
    deliverPendingResults();
  }

  Linking.getInitialURL().then(handleUrl, () => undefined);
  Linking.addEventListener('url', ({ url }) => handleUrl(url));

  return {
    subscribe(onFile, onError) {
      const newSubscriber = { onFile, onError };
      subscriber = newSubscriber;
      deliverPendingResults();
      return () => {
        if (subscriber === newSubscriber) subscriber = null;
      };
    },
  };
}
