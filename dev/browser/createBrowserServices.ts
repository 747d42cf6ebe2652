import { randomUUID } from 'expo-crypto';

import type { ExpoServices } from '@/services/device/createExpoServices';
import { deviceClipboard } from '@/services/device/deviceClipboard';

import { downloadFile, pickFile, readPickedFile } from './browserFiles';
import { createBrowserStorage } from './createBrowserStorage';

export async function createBrowserServices(): Promise<ExpoServices> {
  const storage = await createBrowserStorage(readPickedFile);

  function downloadStoredFile(path: string): Promise<void> {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    return Promise.resolve().then(() => downloadFile(fileName, storage.readFile(path)));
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
    keepScreenAwake: (work) => work(),
    createId: randomUUID,
  };
}
