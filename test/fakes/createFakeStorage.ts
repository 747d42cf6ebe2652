import { createMemoryFileStorage } from '@/dev/memoryFileStorage';
import type { FileStorage } from '@/services/types';

export type StorageFault = 'diskFull' | 'processKill';

const DEFAULT_FREE_BYTES = 64_000_000_000;
/** How long written data can stay in memory before it reaches the disk. */
const WRITEBACK_DELAY_MS = 30_000;

/**
 * An in-memory storage that fails as a device does. Each call is one step or more, and a fault can
 * start at any step: inside a write, between a move's deletion and its rename, or between the files
 * of a recursive deletion. `listFiles`, `readFile` and `writeFile` are for tests and never fail.
 */
export function createFakeStorage() {
  const externalFiles = new Map<string, Uint8Array>();
  const memory = createMemoryFileStorage({ readExternalFile });
  let activeFault: StorageFault | null = null;
  let scheduledFault: { fault: StorageFault; stepIndex: number } | null = null;
  let stepCount = 0;
  let freeByteCount: number | null = DEFAULT_FREE_BYTES;
  let openHandleCount = 0;
  const failingReadPaths = new Set<string>();
  const writeTimesByPath = new Map<string, number | undefined>();

  async function readExternalFile(uri: string) {
    const bytes = externalFiles.get(uri);
    if (bytes === undefined) throw new Error(`No external file exists at "${uri}"`);
    return bytes;
  }

  function runStep<T>(action: () => T): T {
    if (scheduledFault?.stepIndex === stepCount) activeFault = scheduledFault.fault;
    stepCount += 1;
    if (activeFault === 'processKill') throw new Error('The process was killed');
    return action();
  }

  /** Both faults leave the first half of `bytes` in the file. */
  function writeInSteps(bytes: Uint8Array, write: (bytes: Uint8Array) => void) {
    runStep(() => write(bytes.subarray(0, Math.floor(bytes.length / 2))));
    runStep(() => {
      if (activeFault === 'diskFull') throw new Error('ENOSPC (No space left on device)');
      write(bytes);
    });
  }

  function writeFileInSteps(path: string, bytes: Uint8Array) {
    writeTimesByPath.set(path, Date.now());
    writeInSteps(bytes, (part) => memory.writeFile(path, part));
  }

  function closeHandle() {
    openHandleCount -= 1;
  }

  const storage: FileStorage = {
    getFileSize: (path) => runStep(() => memory.getFileSize(path)),
    listDirectory: (path) => runStep(() => memory.listDirectory(path)),
    readText: (path) =>
      runStep(() => {
        if (failingReadPaths.delete(path)) throw new Error('EIO (I/O error)');
        return memory.readText(path);
      }),
    writeText: (path, text) => writeFileInSteps(path, new TextEncoder().encode(text)),
    openReader(path) {
      const reader = runStep(() => memory.openReader(path));
      openHandleCount += 1;
      return {
        size: reader.size,
        readBytes: (offset, length) => runStep(() => reader.readBytes(offset, length)),
        close: closeHandle,
      };
    },
    openWriter(path) {
      const writer = runStep(() => memory.openWriter(path));
      openHandleCount += 1;
      return {
        writeBytes: (offset, bytes) =>
          writeInSteps(bytes, (part) => writer.writeBytes(offset, part)),
        close: closeHandle,
      };
    },
    moveFile(sourcePath, destinationPath) {
      runStep(() => memory.deletePath(destinationPath));
      runStep(() => memory.moveFile(sourcePath, destinationPath));
      writeTimesByPath.set(destinationPath, writeTimesByPath.get(sourcePath));
    },
    deletePath(path) {
      for (const filePath of memory.listFiles(path)) runStep(() => memory.deletePath(filePath));
      runStep(() => memory.deletePath(path));
    },
    copyFile: async (sourcePath, destinationPath) =>
      writeFileInSteps(destinationPath, memory.readFile(sourcePath)),
    copyExternalFile: async (sourceUri, destinationPath) =>
      writeFileInSteps(destinationPath, await readExternalFile(sourceUri)),
    getFreeSpace: async () => runStep(() => (activeFault === 'diskFull' ? 0 : freeByteCount)),
  };

  return {
    ...storage,
    listFiles: memory.listFiles,
    readFile: memory.readFile,
    writeFile: memory.writeFile,
    /** Returns a file as a picker would. Its `release` is a Jest mock function. */
    createExternalFile(name: string, bytes: Uint8Array) {
      const uri = `external://${externalFiles.size}`;
      externalFiles.set(uri, bytes);
      return { uri, name, size: bytes.length, release: jest.fn(), readBytes: async () => bytes };
    },
    /** Starts `fault` after `delayStepCount` more steps. It lasts until `clearFault`. */
    injectFault(fault: StorageFault, delayStepCount = 0) {
      scheduledFault = { fault, stepIndex: stepCount + delayStepCount };
    },
    clearFault() {
      scheduledFault = null;
      activeFault = null;
    },
    /** Makes the next `readText` of `path` throw, although the file is intact. */
    failNextRead: (path: string) => void failingReadPaths.add(path),
    /** Empties each file that was saved or copied in the last 30 s. Renames and deletions persist. */
    simulatePowerLoss() {
      for (const path of memory.listFiles()) {
        const age = Date.now() - (writeTimesByPath.get(path) ?? 0);
        if (age < WRITEBACK_DELAY_MS) memory.writeFile(path, new Uint8Array());
      }
    },
    /** Sets the result of `getFreeSpace` only. Writes still succeed. */
    setFreeSpace(byteCount: number | null) {
      freeByteCount = byteCount;
    },
    getStepCount: () => stepCount,
    getOpenHandleCount: () => openHandleCount,
  };
}

export type FakeStorage = ReturnType<typeof createFakeStorage>;
