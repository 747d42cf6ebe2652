import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ExternalFile } from '@/services/types';

const INCOMING_DIRECTORY_NAME = 'IncomingFiles';

/** The other two belong to expo-document-picker and expo-sharing. */
const CACHE_DIRECTORY_NAMES = [INCOMING_DIRECTORY_NAME, 'DocumentPicker', 'expo-sharing'];

/** Deletes the copies that an earlier process did not release. Call it once, at launch. */
export function clearCachedCopies(): void {
  for (const name of CACHE_DIRECTORY_NAMES) deleteCacheEntry(new Directory(Paths.cache, name));
}

/** Returns an unused location for a file that another app has sent. */
export function createIncomingFile(): File {
  const directory = new Directory(Paths.cache, INCOMING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, randomUUID());
}

/** `copy` is the app's own copy of the file that the user knows as `name`. */
export function toExternalFile(copy: File, name: string): ExternalFile {
  return { uri: copy.uri, name, size: copy.size, release: () => deleteCacheEntry(copy) };
}

function deleteCacheEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Cannot delete "${entry.uri}"; the next launch will try again`, error);
  }
}
