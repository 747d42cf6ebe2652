import type { z } from 'zod';

import type { FileStorage } from '@/services/types';

import { listGenerations } from './generations';
import { parseContent, readJsonFile } from './jsonFile';
import { CorruptFileError, readJson } from './readJson';

/** A damaged file's value comes from an earlier generation, or is lost if none is intact. */
export type FileRecovery = 'earlierSave' | 'lost';

export interface StoredValue<Value> {
  value: Value;
  /** Null if the file is not damaged. */
  recovery: FileRecovery | null;
}

/**
 * Reads an optional file, or its newest intact generation if it is damaged. The value is null if
 * there is neither. A damaged file stays in place, so every read reports it until the caller
 * quarantines it and saves. Throws on a read error, and for a file of a newer format.
 */
export function readFileOrGeneration<T>(
  storage: FileStorage,
  path: string,
  schema: z.ZodType<T>,
): StoredValue<T | null> {
  try {
    const value = readJsonFile(storage, path, schema);
    const isDamaged = value === null && listGenerations(storage, path).length > 0;
    if (!isDamaged) return { value, recovery: null };
  } catch (error) {
    if (!isInvalidContent(error)) throw error;
  }
  const value = readIntactGeneration(storage, path, schema);
  return { value, recovery: value === null ? 'lost' : 'earlierSave' };
}

/** Returns the newest intact generation of the file at `path`, or null if it has none. */
export function readIntactGeneration<T>(
  storage: FileStorage,
  path: string,
  schema: z.ZodType<T>,
): T | null {
  const damagedPaths: string[] = [];
  for (const generation of listGenerations(storage, path)) {
    try {
      const value = parseContent(path, readJson(storage, generation.path), schema);
      // They would otherwise be retained in place of the intact one.
      for (const damagedPath of damagedPaths) storage.deletePath(damagedPath);
      return value;
    } catch (error) {
      if (!isInvalidContent(error)) throw error;
      damagedPaths.push(generation.path);
    }
  }
  return null;
}

function isInvalidContent(error: unknown): boolean {
  return error instanceof CorruptFileError && error.reason === 'invalidContent';
}
