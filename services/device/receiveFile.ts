import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import type { ExternalFile } from '@/services/types';

import { createIncomingFile, toExternalFile } from './cachedCopies';

/**
 * Takes the pending Android share, or resolves to null if there is none. "Open with" arrives the
 * same way, because plugins/withIncomingIntents.js converts its intent into a share.
 */
export async function receiveAndroidFile(): Promise<ExternalFile | null> {
  const contentUri = getPendingShareValue();
  // Resolving a shared web address would fetch it, and a file URI could name the app's own data.
  if (!contentUri?.startsWith('content://')) return null;

  try {
    const [payload] = await getResolvedSharedPayloadsAsync();
    if (!payload?.contentUri) throw new Error(`"${contentUri}" did not resolve to a file`);
    const sharedCopy = new File(payload.contentUri);
    const { name } = sharedCopy;
    const copy = createIncomingFile();
    // `clearSharedPayloads` deletes expo-sharing's directory.
    await sharedCopy.move(copy);
    return toExternalFile(copy, name);
  } finally {
    // A share that arrived during the copy stays pending for its own event.
    if (getPendingShareValue() === contentUri) clearSharedPayloads();
  }
}

/** Takes the file that iOS opened as `url`, or resolves to null if `url` is not a file. */
export async function receiveIosFile(url: string | null): Promise<ExternalFile | null> {
  if (!url?.startsWith('file://')) return null;

  const openedFile = new File(url);
  const { name } = openedFile;
  const copy = createIncomingFile();
  // The inbox is in device backups, so its copy must not stay there.
  await (isInboxCopy(openedFile) ? openedFile.move(copy) : openedFile.copy(copy));
  return toExternalFile(copy, name);
}

function getPendingShareValue(): string | undefined {
  return getSharedPayloads()[0]?.value;
}

/** Compares the container's unique name, because iOS spells its path with and without /private. */
function isInboxCopy(file: File): boolean {
  const containerName = Paths.document.parentDirectory.name;
  return file.uri.includes(`/${containerName}/`) && file.parentDirectory.name.endsWith('Inbox');
}
