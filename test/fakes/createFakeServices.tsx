import { act } from '@testing-library/react-native';

import { toPendingFile } from '@/services/toPendingFile';
import type { ExternalFile, ExternalTextFile, PendingFile, Services } from '@/services/types';

import { createFakePageRenderer } from './createFakePageRenderer';
import { createFakeStorage } from './createFakeStorage';
import { createSequentialId } from './createSequentialId';

/**
 * Returns `Services` with extra members that control them. To simulate a relaunch, pass the storage
 * of the previous services.
 */
export function createFakeServices(storage = createFakeStorage()) {
  return {
    storage,
    filePicker: createFakeFilePicker(),
    fileSharer: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      saveFileToDevice: jest.fn().mockResolvedValue('saved'),
    },
    incomingFiles: createFakeIncomingFiles(),
    clipboard: createFakeClipboard(),
    pageRenderer: createFakePageRenderer(storage),
    ...createFakeKeepAwake(),
    createId: createSequentialId,
  } satisfies Services;
}

function createFakeFilePicker() {
  const queuedFiles: ExternalTextFile[] = [];
  return {
    pickPdf: jest.fn(async () => queuedFiles.shift() ?? null),
    pickTextFile: jest.fn(async () => queuedFiles.shift() ?? null),
    /** Sets the result of the next pick. With no file queued, the user cancels. */
    queueFile: (file: ExternalTextFile) => void queuedFiles.push(file),
  };
}

function createFakeIncomingFiles() {
  let subscriber: { onFile(file: PendingFile): void; onError(error: unknown): void } | null = null;
  const launchFiles: ExternalFile[] = [];
  return {
    subscribe(onFile: (file: PendingFile) => void, onError: (error: unknown) => void) {
      subscriber = { onFile, onError };
      for (const file of launchFiles.splice(0)) onFile(toPendingFile(file));
      return () => {
        subscriber = null;
      };
    },
    /** Before the app has subscribed, `file` becomes the file that launched it. */
    emitFile(file: ExternalFile) {
      if (subscriber === null) launchFiles.push(file);
      else act(() => subscriber?.onFile(toPendingFile(file)));
    },
    emitError: (error: unknown) => act(() => subscriber?.onError(error)),
  };
}

function createFakeKeepAwake() {
  let workCount = 0;
  return {
    keepScreenAwake<Value>(work: () => Promise<Value>) {
      workCount += 1;
      return work().finally(() => (workCount -= 1));
    },
    isScreenKeptAwake: () => workCount > 0,
  };
}

function createFakeClipboard() {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    writeText: async (text: string) => {
      clipboardText = text;
    },
  };
}
