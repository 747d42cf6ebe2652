import type { FileStorage } from '@/services/types';

export interface MemoryFileStorage extends FileStorage {
  /** Returns the sorted paths of all files below `directory`, or in the whole storage. */
  listFiles: (directory?: string) => string[];
  readFile: (path: string) => Uint8Array<ArrayBuffer>;
  writeFile: (path: string, bytes: Uint8Array) => void;
}

interface MemoryFileStorageOptions {
  readExternalFile: (uri: string) => Promise<Uint8Array>;
  initialFiles?: readonly [path: string, bytes: Uint8Array<ArrayBuffer>][];
  /** Called after each change of a file. `bytes` is null after a deletion. */
  onFileChanged?: (path: string, bytes: Uint8Array | null) => void;
}

export function createMemoryFileStorage(options: MemoryFileStorageOptions): MemoryFileStorage {
  const files = new Map(options.initialFiles);
  const directories = new Set([...files.keys()].flatMap(getAncestorPaths));

  function readFile(path: string): Uint8Array<ArrayBuffer> {
    const bytes = files.get(path);
    if (bytes === undefined) throw new Error(`No file exists at "${path}"`);
    return bytes;
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    const content = new Uint8Array(bytes);
    files.set(path, content);
    for (const directory of getAncestorPaths(path)) directories.add(directory);
    options.onFileChanged?.(path, content);
  }

  function writeRange(path: string, offset: number, bytes: Uint8Array): void {
    if (offset + bytes.length > readFile(path).length) {
      const extendedContent = new Uint8Array(offset + bytes.length);
      extendedContent.set(readFile(path));
      files.set(path, extendedContent);
    }
    readFile(path).set(bytes, offset);
  }

  function listFiles(directory?: string): string[] {
    const prefix = directory === undefined ? '' : `${directory}/`;
    return [...files.keys()].filter((path) => path.startsWith(prefix)).sort();
  }

  function deletePath(path: string): void {
    for (const filePath of [path, ...listFiles(path)]) {
      if (files.delete(filePath)) options.onFileChanged?.(filePath, null);
    }
    for (const directory of directories) {
      if (directory === path || directory.startsWith(`${path}/`)) directories.delete(directory);
    }
  }

  return {
    listFiles,
    readFile,
    writeFile,
    deletePath,
    getFileSize: (path) => files.get(path)?.length ?? null,
    listDirectory: (directory) =>
      [...directories, ...files.keys()]
        .filter((path) => (getAncestorPaths(path).at(-1) ?? '') === directory)
        .map((path) => path.slice(path.lastIndexOf('/') + 1)),
    readText: (path) => new TextDecoder('utf-8', { fatal: true }).decode(readFile(path)),
    writeText: (path, text) => writeFile(path, new TextEncoder().encode(text)),
    openReader: (path) => ({
      size: readFile(path).length,
      readBytes: (offset, length) => readFile(path).slice(offset, offset + length),
      close: () => undefined,
    }),
    openWriter(path) {
      // The writer gets its own copy, which it can overwrite in place.
      writeFile(path, files.get(path) ?? new Uint8Array());
      return {
        writeBytes: (offset, bytes) => writeRange(path, offset, bytes),
        close: () => options.onFileChanged?.(path, files.get(path) ?? null),
      };
    },
    moveFile(sourcePath, destinationPath) {
      writeFile(destinationPath, readFile(sourcePath));
      deletePath(sourcePath);
    },
    copyFile: (sourcePath, destinationPath) =>
      Promise.resolve().then(() => writeFile(destinationPath, readFile(sourcePath))),
    copyExternalFile: async (sourceUri, destinationPath) =>
      writeFile(destinationPath, await options.readExternalFile(sourceUri)),
    getFreeSpace: () => Promise.resolve(null),
  };
}

/** Returns ["a", "a/b"] for "a/b/c". */
function getAncestorPaths(path: string): string[] {
  const names = path.split('/').slice(0, -1);
  return names.map((_, index) => names.slice(0, index + 1).join('/'));
}
