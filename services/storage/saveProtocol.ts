// expo-file-system cannot replace a file atomically: a move deletes its destination, then renames.
// A save therefore writes `<path>.tmp` for each of its files, in order, and then moves each one
// into place. It is committed as soon as the last temporary file is complete, and recovery either
// finishes a committed save or discards an uncommitted one.

import type { FileStorage } from '@/services/types';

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
  for (const path of paths) storage.moveFile(getTemporaryPath(path), path);
}

/** Finishes or discards an interrupted `replaceFiles` of `paths`. Needs no free space. */
export function recoverFiles(storage: FileStorage, paths: readonly string[]): void {
  const pendingPaths = paths.filter((path) => storage.getFileSize(getTemporaryPath(path)) !== null);
  const completePaths = pendingPaths.filter((path) =>
    isCompleteJson(readTextLeniently(storage, getTemporaryPath(path))),
  );
  const isCommitted = completePaths.at(-1) === paths.at(-1);

  for (const path of pendingPaths) {
    const isOnlyCopy = storage.getFileSize(path) === null;
    if (completePaths.includes(path) && (isCommitted || isOnlyCopy)) {
      storage.moveFile(getTemporaryPath(path), path);
    } else {
      storage.deletePath(getTemporaryPath(path));
    }
  }
}

function getTemporaryPath(path: string): string {
  return `${path}.tmp`;
}

function writeVerifiedText(storage: FileStorage, path: string, text: string): void {
  storage.writeText(path, text);
  const expectedSize = new TextEncoder().encode(text).length;
  const actualSize = storage.getFileSize(path) ?? 0;
  if (actualSize !== expectedSize) {
    throw new Error(`"${path}" has ${actualSize} bytes after a write of ${expectedSize} bytes`);
  }
}

/** Unlike `readText` on iOS, this accepts a file that ends inside a UTF-8 sequence. */
function readTextLeniently(storage: FileStorage, path: string): string {
  const reader = storage.openReader(path);
  try {
    return new TextDecoder().decode(reader.readBytes(0, reader.size));
  } finally {
    reader.close();
  }
}

/** No truncated JSON object parses, so a file that parses was written to its end. */
function isCompleteJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}
