import { createStore, del, entries, set } from 'idb-keyval';

import { createMemoryFileStorage, type MemoryFileStorage } from '../memoryFileStorage';

/** `FileStorage` is synchronous and IndexedDB is not, so files live in memory and are mirrored. */
export async function createBrowserStorage(
  readExternalFile: (uri: string) => Promise<Uint8Array>,
): Promise<MemoryFileStorage> {
  const store = createStore('capitula', 'files');
  return createMemoryFileStorage({
    readExternalFile,
    initialFiles: await entries<string, Uint8Array<ArrayBuffer>>(store),
    onFileChanged: (path, bytes) =>
      void (bytes === null ? del(path, store) : set(path, bytes, store)),
  });
}
