import fs from 'node:fs';
import { dirname, join } from 'node:path';

import type { FileStorage, StorageReader, StorageWriter } from '@/services/types';

const OWNER_READ_WRITE_MODE = 0o644;

/** Creates a storage in `rootDirectory`. The URI of an external file is its file system path. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  function prepareDestination(path: string): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getFileSize(path) {
      const stats = fs.statSync(resolvePath(path), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    listDirectory: (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    readText: (path) => fs.readFileSync(resolvePath(path), 'utf8'),
    writeText: (path, text) => fs.writeFileSync(prepareDestination(path), text),
    openReader: (path) => openReader(resolvePath(path)),
    openWriter: (path) => openWriter(prepareDestination(path)),
    moveFile: (sourcePath, destinationPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath)),
    deletePath: (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    copyFile: (sourcePath, destinationPath) =>
      fs.promises.copyFile(resolvePath(sourcePath), prepareDestination(destinationPath)),
    async copyExternalFile(sourceUri, destinationPath) {
      await fs.promises.copyFile(sourceUri, prepareDestination(destinationPath));
      // A copy inherits its source's mode, and an export cannot append to a read-only copy.
      fs.chmodSync(resolvePath(destinationPath), OWNER_READ_WRITE_MODE);
    },
    getFreeSpace() {
      fs.mkdirSync(rootDirectory, { recursive: true });
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return Promise.resolve(bavail * bsize);
    },
  };
}

function openReader(absolutePath: string): StorageReader {
  const descriptor = fs.openSync(absolutePath, 'r');
  const { size } = fs.fstatSync(descriptor);
  return {
    size,
    readBytes(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    },
    close: () => fs.closeSync(descriptor),
  };
}

function openWriter(absolutePath: string): StorageWriter {
  const descriptor = fs.openSync(absolutePath, fs.constants.O_WRONLY | fs.constants.O_CREAT);
  return {
    writeBytes(offset, bytes) {
      let writtenCount = 0;
      while (writtenCount < bytes.length) {
        const remainingCount = bytes.length - writtenCount;
        const position = offset + writtenCount;
        writtenCount += fs.writeSync(descriptor, bytes, writtenCount, remainingCount, position);
      }
    },
    close: () => fs.closeSync(descriptor),
  };
}
