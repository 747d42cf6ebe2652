import { Directory, File, Paths } from 'expo-file-system';

/** One subdirectory holds all data, so that a single flag excludes it from iOS backups. */
export function getStorageRoot(): Directory {
  return new Directory(Paths.document, 'capitula');
}

/** Returns a new object on each call, because a move changes the `uri` of its `File`. */
export function getStoredFile(path: string): File {
  return new File(getStorageRoot(), path);
}
