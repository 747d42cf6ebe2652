import { type Directory, File, Paths } from 'expo-file-system';

/** Empties the in-memory native module that expo-file-system ships for jest-expo. */
export function clearMockFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

/** Creates a file, with its parent directories, in that module. */
export function createMockFile(parent: Directory | string, path: string, text = 'content') {
  const file = new File(parent, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}
