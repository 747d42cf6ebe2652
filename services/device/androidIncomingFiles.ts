// expo-sharing holds one pending share, which a later share replaces. "Open with" arrives the same
// way, because plugins/withIncomingIntents.js converts its intent into a share.

import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Linking } from 'react-native';

import type { ExternalFile, IncomingFiles } from '@/services/types';

import { createCacheFile, isContentUri, wrapOriginal, wrapOwnCopy } from './cachedCopies';

/** Only the pending share has a display name. */
const REPLACED_SHARE_NAME = 'Shared document.pdf';

export function createAndroidIncomingFiles(): IncomingFiles {
  return {
    subscribe(onFile, onError) {
      /** The shares that have been delivered, and not yet received or released. */
      const offeredUris = new Set<string>();

      function releaseShare(uri: string): void {
        offeredUris.delete(uri);
        if (getPendingShareUri() === uri) clearSharedPayloads();
      }

      function offerPendingShare(): void {
        const uri = getPendingShareUri();
        // Resolving a shared web address would fetch it, and a file URI could name the app's data.
        if (uri === undefined || !isContentUri(uri) || offeredUris.has(uri)) return;
        offeredUris.add(uri);
        try {
          const { size } = new File(uri);
          onFile({
            name: null,
            size,
            receive: () => receiveShare(uri, size).finally(() => releaseShare(uri)),
            release: () => releaseShare(uri),
          });
        } catch (error) {
          releaseShare(uri);
          onError(error);
        }
      }

      // Android sends no URL event for a share that starts an activity.
      offerPendingShare();
      const subscription = Linking.addEventListener('url', offerPendingShare);
      return () => subscription.remove();
    },
  };
}

async function receiveShare(uri: string, size: number | null): Promise<ExternalFile> {
  // Resolving copies the file, and is the only call that returns its display name.
  const [payload] = getPendingShareUri() === uri ? await getResolvedSharedPayloadsAsync() : [];
  if (payload?.value !== uri) return wrapOriginal({ uri, name: REPLACED_SHARE_NAME, size });
  if (!payload.contentUri) throw new Error(`"${uri}" did not resolve to a file`);

  const sharedCopy = new File(payload.contentUri);
  const { name } = sharedCopy;
  const copy = createCacheFile();
  // `clearSharedPayloads` deletes expo-sharing's directory.
  await sharedCopy.move(copy);
  return wrapOwnCopy(copy, name);
}

function getPendingShareUri(): string | undefined {
  return getSharedPayloads()[0]?.value;
}
