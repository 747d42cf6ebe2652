import type { FileStorage } from '@/services/types';

/** Covers file system overhead, and leaves room for autosave after a large copy. */
const FREE_SPACE_MARGIN_BYTES = 20_000_000;

/** Neither platform has an error code for a full disk, and iOS localizes its message. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space/i;

/** Resolves to true if the free space is unknown, so that the write itself decides. */
export async function hasFreeSpace(storage: FileStorage, byteCount: number): Promise<boolean> {
  const freeByteCount = await storage.getFreeSpace();
  return freeByteCount === null || freeByteCount >= byteCount + FREE_SPACE_MARGIN_BYTES;
}

/**
 * Tells whether a full disk caused `error`, with `byteCount` bytes still to be written. Call it
 * before deleting partial files, which frees their space.
 */
export async function isDiskFull(
  storage: FileStorage,
  error: unknown,
  byteCount: number,
): Promise<boolean> {
  return DISK_FULL_PATTERN.test(String(error)) || !(await hasFreeSpace(storage, byteCount));
}
