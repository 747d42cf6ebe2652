import type { ExternalFile, PendingFile } from './types';

/** Wraps a file that needs no further step before its import. */
export function toPendingFile(file: ExternalFile): PendingFile {
  return { ...file, receive: () => Promise.resolve(file) };
}
