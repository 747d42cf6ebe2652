import { Directory, File, FileMode } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { Task } from '@/core/Task';
import type { FileStorage, StorageReader, StorageWriter } from '@/services/types';

import { copyContentToCache, isContentUri } from './cachedCopies';
import { getStorageRoot, getStoredFile } from './storageRoot';

/** Android copies each read and write onto the Java heap, which is far smaller than the JS heap. */
const MAX_TRANSFER_BYTES = 4_000_000;

export const deviceFileStorage: FileStorage = {
  getFileSize(path) {
    const file = getStoredFile(path);
    return file.exists ? file.size : null;
  },
  listDirectory(path) {
    const directory = new Directory(getStorageRoot(), path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readText: (path) => getStoredFile(path).textSync(),
  writeText: (path, text) => prepareDestination(path).write(text),
  openReader: (path) => openReader(getStoredFile(path)),
  openWriter,
  moveFile: (sourcePath, destinationPath) =>
    getStoredFile(sourcePath).moveSync(prepareDestination(destinationPath), { overwrite: true }),
  deletePath(path) {
    const entries = [getStoredFile(path), new Directory(getStorageRoot(), path)];
    entries.find((entry) => entry.exists)?.delete();
  },
  copyFile: (sourcePath, destinationPath) =>
    copyIntoStorage(getStoredFile(sourcePath).uri, destinationPath),
  async copyExternalFile(sourceUri, destinationPath) {
    if (isContentUri(sourceUri)) {
      const copy = await copyContentToCache(sourceUri);
      return copy.move(prepareDestination(destinationPath), { overwrite: true });
    }
    await copyIntoStorage(sourceUri, destinationPath);
    // An iOS copy inherits a read-only mode, which would fail every export, and no API changes it.
    if (!isWritable(destinationPath)) await copyContentOnly(new File(sourceUri), destinationPath);
  },
  // Unlike `Paths.availableDiskSpace`, this includes the space that iOS frees on demand and
  // excludes the blocks that Android reserves.
  getFreeSpace: () => getFreeDiskStorageAsync().catch(() => null),
};

function prepareDestination(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function copyIntoStorage(sourceUri: string, destinationPath: string): Promise<void> {
  await new File(sourceUri).copy(prepareDestination(destinationPath), { overwrite: true });
}

function isWritable(path: string): boolean {
  try {
    openWriter(path).close();
    return true;
  } catch {
    return false;
  }
}

async function copyContentOnly(source: File, destinationPath: string): Promise<void> {
  getStoredFile(destinationPath).delete();
  const writer = openWriter(destinationPath);
  const reader = openReader(source);
  const task = new Task();
  try {
    for (let offset = 0; offset < reader.size; offset += MAX_TRANSFER_BYTES) {
      writer.writeBytes(offset, reader.readBytes(offset, MAX_TRANSFER_BYTES));
      if (task.isYieldDue()) await task.yieldToEventLoop();
    }
  } finally {
    reader.close();
    writer.close();
  }
}

function openReader(file: File): StorageReader {
  const { size } = file;
  const handle = file.open(FileMode.ReadOnly);
  return {
    size,
    readBytes(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      for (let start = 0; start < bytes.length; start += MAX_TRANSFER_BYTES) {
        handle.offset = checkOffset(offset + start);
        bytes.set(handle.readBytes(Math.min(MAX_TRANSFER_BYTES, bytes.length - start)), start);
      }
      return bytes;
    },
    close: () => handle.close(),
  };
}

function openWriter(path: string): StorageWriter {
  const file = prepareDestination(path);
  // iOS does not create the file on open. This mode truncates on neither platform.
  if (!file.exists) file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes(offset, bytes) {
      handle.offset = checkOffset(offset);
      for (let start = 0; start < bytes.length; start += MAX_TRANSFER_BYTES) {
        handle.writeBytes(bytes.subarray(start, start + MAX_TRANSFER_BYTES));
      }
    },
    close: () => handle.close(),
  };
}

/** Offsets come from the PDF, and iOS converts them to an unsigned integer. */
function checkOffset(offset: number): number {
  if (!Number.isSafeInteger(offset) || offset < 0) {
    throw new RangeError(`offset must be a non-negative integer, got ${offset}`);
  }
  return offset;
}
