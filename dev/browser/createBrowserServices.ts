import { randomUUID } from 'expo-crypto';

import type { ExpoServices } from '@/services/device/createExpoServices';
import { deviceClipboard } from '@/services/device/deviceClipboard';

import { downloadFile, pickFile, readPickedFile } from './browserFiles';
import { createBrowserStorage } from './createBrowserStorage';

export async function createBrowserServices(): Promise<ExpoServices> {
  const storage = await createBrowserStorage(readPickedFile);

  function downloadStoredFile(path: string): Promise<void> {
    downloadFile(path.slice(path.lastIndexOf('/') + 1), storage.readFile(path));
    return Promise.resolve();
  }

  return {
    storage,
    filePicker: {
      pickPdf: () => pickFile('application/pdf,.pdf'),
      pickTextFile: () => pickFile('text/*,.csv,.md,.txt'),
    },
    fileSharer: {
      shareFile: ({ path }) => downloadStoredFile(path),
      saveFileToDevice: (path) => downloadStoredFile(path).then(() => 'saved'),
    },
    clipboard: deviceClipboard,
    createId: randomUUID,
  };
}
