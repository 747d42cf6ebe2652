// expo-file-system cannot replace a file atomically: a move deletes its destination, then renames.
// A save therefore writes `<path>.tmp` for each of its files, in order, and then moves each one
// into place. It is committed as soon as the last temporary file is complete, and recovery either
// finishes a committed save or discards an uncommitted one.

import type { FileStorage } from '@/services/types';

import { archiveFile, keepsGenerations, listGenerations } from './generations';
import { CorruptFileError, readJson } from './readJson';

const TEMPORARY_SUFFIX = '.tmp';

/** Replaces all of the JSON files or none, even if the disk fills up or the process is killed. */
export function replaceFiles(
  storage: FileStorage,
  files: readonly { path: string; json: string }[],
): void {
  const paths = files.map((file) => file.path);
  // After a failed move, a temporary file is the only copy, and writing would truncate it.
  recoverFiles(storage, paths);

  try {
    for (const { path, json } of files) writeVerifiedText(storage, getTemporaryPath(path), json);
  } catch (error) {
    for (const path of paths.toReversed()) storage.deletePath(getTemporaryPath(path));
    throw error;
  }
  for (const path of paths) commitFile(storage, path);
}

/** Finishes or discards an interrupted `replaceFiles` of `paths`. Needs no free space. */
export function recoverFiles(storage: FileStorage, paths: readonly string[]): void {
  const pendingPaths = paths.filter((path) => storage.getFileSize(getTemporaryPath(path)) !== null);
  const completePaths = pendingPaths.filter((path) =>
    isCompleteJson(storage, getTemporaryPath(path)),
  );
  const isCommitted = completePaths.at(-1) === paths.at(-1);

  for (const path of pendingPaths) {
    // After a power loss, a file of a committed save can be incomplete. It is moved all the same,
    // so that its reader detects and reports the loss.
    if (isCommitted || (completePaths.includes(path) && !hasAnyVersion(storage, path))) {
      commitFile(storage, path);
    } else {
      storage.deletePath(getTemporaryPath(path));
    }
  }
}

/** Returns the names of the files that have an interrupted save, from their directory's entries. */
export function findPendingNames(entryNames: readonly string[]): string[] {
  return entryNames
    .filter((name) => name.endsWith(TEMPORARY_SUFFIX))
    .map((name) => name.slice(0, -TEMPORARY_SUFFIX.length));
}

function getTemporaryPath(path: string): string {
  return path + TEMPORARY_SUFFIX;
}

function hasAnyVersion(storage: FileStorage, path: string): boolean {
  return storage.getFileSize(path) !== null || listGenerations(storage, path).length > 0;
}

function commitFile(storage: FileStorage, path: string): void {
  if (keepsGenerations(path)) archiveFile(storage, path);
  storage.moveFile(getTemporaryPath(path), path);
}

function writeVerifiedText(storage: FileStorage, path: string, text: string): void {
  storage.writeText(path, text);
  const expectedSize = new TextEncoder().encode(text).length;
  const actualSize = storage.getFileSize(path) ?? 0;
  if (actualSize !== expectedSize) {
    throw new Error(`"${path}" has ${actualSize} bytes after a write of ${expectedSize} bytes`);
  }
}

/** No truncated JSON object parses, so a file that parses was written to its end. */
function isCompleteJson(storage: FileStorage, path: string): boolean {
  try {
    return readJson(storage, path) !== undefined;
  } catch (error) {
    if (error instanceof CorruptFileError) return false;
    throw error;
  }
}
