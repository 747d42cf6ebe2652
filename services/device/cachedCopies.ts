import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import type { ExternalFile } from '@/services/types';

const INCOMING_DIRECTORY_NAME = 'IncomingFiles';

/** The other two belong to expo-document-picker and expo-sharing. */
const CACHE_DIRECTORY_NAMES = [INCOMING_DIRECTORY_NAME, 'DocumentPicker', 'expo-sharing'];

/** Deletes the copies that an earlier process did not release. Call it once, at launch. */
export function clearCachedCopies(): void {
  for (const name of CACHE_DIRECTORY_NAMES) deleteCacheEntry(new Directory(Paths.cache, name));
}

/** Returns an unused location for the copy of an external file. */
export function createCacheFile(): File {
  const directory = new Directory(Paths.cache, INCOMING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, randomUUID());
}

/** On Android, such a URI names the user's original in another app. */
export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

/**
 * Moves a copy that iOS has made out of its inbox, which is a rename. The picker's inbox is emptied
 * after about a minute, and that of "Open with" is in device backups.
 */
export function receiveIosFile(uri: string): ExternalFile {
  const file = new File(uri);
  const { name, size } = file;
  if (!isInboxCopy(file)) return wrapOriginal({ uri: file.uri, name, size });

  const copy = createCacheFile();
  file.moveSync(copy);
  return wrapOwnCopy(copy, name);
}

/** Tells whether iOS made `file` for this app, for the picker or for "Open with". */
function isInboxCopy(file: File): boolean {
  // Compares the container's unique name, because iOS spells its path with and without /private.
  const containerName = Paths.document.parentDirectory.name;
  return file.uri.includes(`/${containerName}/`) && file.parentDirectory.name.endsWith('Inbox');
}

/** Copies on a background thread. A failure leaves no file. */
export async function copyContentToCache(contentUri: string): Promise<File> {
  const copy = createCacheFile();
  try {
    await new File(contentUri).copy(copy);
    // `File.copy` reads nothing from a provider that streams through a pipe. The legacy API streams.
    if (copy.size === 0) await copyAsync({ from: contentUri, to: copy.uri });
    return copy;
  } catch (error) {
    deleteCacheEntry(copy);
    throw error;
  }
}

/** `copy` is the app's own copy of the file that the user knows as `name`. */
export function wrapOwnCopy(copy: File, name: string): ExternalFile {
  return { uri: copy.uri, name, size: copy.size, release: () => deleteCacheEntry(copy) };
}

/** `original` belongs to the user, so releasing it does nothing. */
export function wrapOriginal(original: Omit<ExternalFile, 'release'>): ExternalFile {
  return { ...original, release: () => undefined };
}

function deleteCacheEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Cannot delete "${entry.uri}"; the next launch will try again`, error);
  }
}
