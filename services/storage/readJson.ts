import type { FileStorage } from '@/services/types';

/** The content of a stored file is invalid, or was written by a newer release. */
export class CorruptFileError extends Error {
  override name = 'CorruptFileError';
  readonly reason: 'invalidContent' | 'newerVersion';

  constructor(path: string, reason: CorruptFileError['reason'], cause?: unknown) {
    super(`Cannot parse "${path}": ${reason}`, { cause });
    this.reason = reason;
  }
}

/**
 * Returns undefined if the file is missing. Throws `CorruptFileError` only if the file was read
 * and is not JSON. A read error is thrown as it is, because it says nothing about the content.
 */
export function readJson(storage: FileStorage, path: string): unknown {
  let text: string;
  try {
    text = storage.readText(path);
  } catch (error) {
    if (storage.getFileSize(path) === null) return undefined;
    // iOS reports a file that ends inside a UTF-8 sequence as a read error.
    throw hasValidEncoding(storage, path)
      ? error
      : new CorruptFileError(path, 'invalidContent', error);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CorruptFileError(path, 'invalidContent', error);
  }
}

function hasValidEncoding(storage: FileStorage, path: string): boolean {
  const bytes = readAllBytes(storage, path);
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return true;
  } catch {
    return false;
  }
}

function readAllBytes(storage: FileStorage, path: string): Uint8Array {
  const reader = storage.openReader(path);
  try {
    return reader.readBytes(0, reader.size);
  } finally {
    reader.close();
  }
}
