import { Directory, File, Paths } from 'expo-file-system';

/** Created once, because that takes five synchronous native calls. */
let storageRoot: Directory | undefined;

/** One subdirectory holds all data, so that a single flag excludes it from iOS backups. */
export function getStorageRoot(): Directory {
  storageRoot ??= new Directory(Paths.document, 'capitula');
  return storageRoot;
}

/** Returns a new object on each call, because a move changes the `uri` of its `File`. */
export function getStoredFile(path: string): File {
  return new File(getStorageRoot(), path);
}
