import { z } from 'zod';

import type { FileStorage } from '@/services/types';

import { migrateFormat1 } from './migrateFormat1';
import { recoverFiles, replaceFiles } from './saveProtocol';

const FORMAT_VERSION = 2;

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** The content of a stored file is invalid, or was written by a newer release. */
export class CorruptFileError extends Error {
  override name = 'CorruptFileError';
  readonly reason: 'invalidContent' | 'newerVersion';

  constructor(path: string, reason: CorruptFileError['reason'], cause?: unknown) {
    super(`Cannot parse "${path}" as storage format ${FORMAT_VERSION}: ${reason}`, { cause });
    this.reason = reason;
  }
}

/** Returns null if the file is missing. Throws `CorruptFileError`, and keeps the file. */
export function readJsonFile<T>(
  storage: FileStorage,
  path: string,
  schema: z.ZodType<T>,
): T | null {
  recoverFiles(storage, [path]);
  if (storage.getFileSize(path) === null) return null;

  try {
    const value: unknown = JSON.parse(storage.readText(path));
    const { formatVersion } = versionSchema.parse(value);
    if (formatVersion === 1) return schema.parse(migrateFormat1(value));
    if (formatVersion === FORMAT_VERSION) return schema.parse(value);
  } catch (error) {
    throw new CorruptFileError(path, 'invalidContent', error);
  }
  throw new CorruptFileError(path, 'newerVersion');
}

/**
 * Reads a file that the app can work without. A corrupt one is renamed to `<path>.corrupt-<n>`,
 * so that the next save does not overwrite it, and is then treated as missing.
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
    const quarantinePath = findQuarantinePath(storage, path);
    storage.moveFile(path, quarantinePath);
    console.warn(`${error.message}. The file was moved to "${quarantinePath}".`);
    return null;
  }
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
    const value: unknown = JSON.parse(storage.readText(path));
    return versionSchema.parse(value).formatVersion === FORMAT_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

/** Also deletes the temporary file of an interrupted save. Needs no free space. */
export function deleteJsonFile(storage: FileStorage, path: string): void {
  recoverFiles(storage, [path]);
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
  replaceFiles(
    storage,
    files.map(({ path, value }) => ({
      path,
      json: JSON.stringify({ formatVersion: FORMAT_VERSION, ...value }),
    })),
  );
}

function findQuarantinePath(storage: FileStorage, path: string): string {
  let suffix = 1;
  while (storage.getFileSize(`${path}.corrupt-${suffix}`) !== null) suffix += 1;
  return `${path}.corrupt-${suffix}`;
}
