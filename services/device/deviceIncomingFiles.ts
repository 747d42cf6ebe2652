import { Linking, Platform } from 'react-native';

import type { ExternalFile, IncomingFiles } from '@/services/types';

import { receiveAndroidFile, receiveIosFile } from './receiveFile';

interface Subscriber {
  onFile: (file: ExternalFile) => void;
  onError: (error: unknown) => void;
}

/** Listens for the life of the process, and holds each result until the app has subscribed. */
export function createDeviceIncomingFiles(): IncomingFiles {
  const pendingResults: ({ file: ExternalFile } | { error: unknown })[] = [];
  let subscriber: Subscriber | null = null;

  function deliverPendingResults(): void {
    if (subscriber === null) return;
    const { onFile, onError } = subscriber;
    for (const result of pendingResults.splice(0)) {
      if ('file' in result) onFile(result.file);
      else onError(result.error);
    }
  }

  async function handleUrl(url: string | null): Promise<void> {
    try {
      const file = await (Platform.OS === 'ios' ? receiveIosFile(url) : receiveAndroidFile());
      if (file !== null) pendingResults.push({ file });
    } catch (error) {
      pendingResults.push({ error });
    }
    deliverPendingResults();
  }

  // URLs are handled one at a time, because Android has a single slot for the pending share.
  let queue = Linking.getInitialURL()
    .catch(() => null)
    .then(handleUrl);
  Linking.addEventListener('url', ({ url }) => {
    queue = queue.then(() => handleUrl(url));
  });

  return {
    subscribe(onFile, onError) {
      const newSubscriber = { onFile, onError };
      subscriber = newSubscriber;
      // Android sends no URL event for a share that starts a new activity in a running process.
      // That activity mounts the app again, so each subscription also checks for a pending share.
      queue = queue.then(() => handleUrl(null));
      return () => {
        if (subscriber === newSubscriber) subscriber = null;
      };
    },
  };
}
