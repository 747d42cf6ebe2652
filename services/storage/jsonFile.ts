import { z } from 'zod';

import type { FileStorage } from '@/services/types';

import { deleteGenerations } from './generations';
import { CorruptFileError, readJson } from './readJson';
import { recoverFiles, replaceFiles } from './saveProtocol';
import { FORMAT_VERSION, migrateContent } from './storageFormat';

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/**
 * Returns null if the file is missing. Throws `CorruptFileError` or the storage's read error, and
 * keeps the file.
 */
export function readJsonFile<T>(
  storage: FileStorage,
  path: string,
  schema: z.ZodType<T>,
): T | null {
  recoverFiles(storage, [path]);
  const content = readJson(storage, path);
  return content === undefined ? null : parseContent(path, content, schema);
}

/** Migrates and validates `content`, which was saved at `path`. Throws `CorruptFileError`. */
export function parseContent<T>(path: string, content: unknown, schema: z.ZodType<T>): T {
  try {
    const { formatVersion } = versionSchema.parse(content);
    if (formatVersion <= FORMAT_VERSION) {
      return schema.parse(migrateContent(path, content, formatVersion));
    }
  } catch (error) {
    throw new CorruptFileError(path, 'invalidContent', error);
  }
  throw new CorruptFileError(path, 'newerVersion');
}

/**
 * Reads a file that the app can work without. A corrupt one is quarantined, and is then treated as
 * missing. Throws the storage's read error.
 */
export function readOrQuarantineJsonFile<T>(
  storage: FileStorage,
  path: string,
  schema: z.ZodType<T>,
): T | null {
  try {
    return readJsonFile(storage, path, schema);
  } catch (error) {
    if (!(error instanceof CorruptFileError)) throw error;
    quarantineFile(storage, path);
    return null;
  }
}

/** Renames a corrupt file, if it exists, to `<path>.corrupt-<n>`, so that no save overwrites it. */
export function quarantineFile(storage: FileStorage, path: string): void {
  if (storage.getFileSize(path) === null) return;
  let suffix = 1;
  while (storage.getFileSize(`${path}.corrupt-${suffix}`) !== null) suffix += 1;
  storage.moveFile(path, `${path}.corrupt-${suffix}`);
}

/**
 * Reads a file that the caller can rebuild and overwrite. Returns null if it is missing, corrupt,
 * unreadable or in another format, so a derived file needs no migration.
 */
export function readDerivedJsonFile<T>(
  storage: FileStorage,
  path: string,
  schema: z.ZodType<T>,
): T | null {
  try {
    recoverFiles(storage, [path]);
    const content = readJson(storage, path);
    const isCurrent = versionSchema.safeParse(content).data?.formatVersion === FORMAT_VERSION;
    return isCurrent ? schema.parse(content) : null;
  } catch {
    return null;
  }
}

/** Also deletes its generations and the temporary file of an interrupted save. Needs no free space. */
export function deleteJsonFile(storage: FileStorage, path: string): void {
  recoverFiles(storage, [path]);
  // The generations go first, because a missing file that has any counts as damaged.
  deleteGenerations(storage, path);
  storage.deletePath(path);
}

export function writeJsonFile(storage: FileStorage, path: string, value: object): void {
  writeJsonFiles(storage, [{ path, value }]);
}

/**
 * Replaces all of the files or none. Pass the same paths, in the same order, to `recoverFiles`
 * before reading or writing one of them alone.
 */
export function writeJsonFiles(
  storage: FileStorage,
  files: readonly { path: string; value: object }[],
): void {
  const serializedFiles = files.map(({ path, value }) => ({
    path,
    json: JSON.stringify({ formatVersion: FORMAT_VERSION, ...value }),
  }));
  replaceFiles(storage, serializedFiles);
}
