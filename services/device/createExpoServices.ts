import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/types';

import { clearCachedCopies } from './cachedCopies';
import { deviceClipboard } from './deviceClipboard';
import { createDeviceFilePicker } from './deviceFilePicker';
import { createDeviceFileSharer } from './deviceFileSharer';
import { deviceFileStorage } from './deviceFileStorage';
import { keepScreenAwake } from './keepScreenAwake';
import { saveToPickedDirectory } from './saveToPickedDirectory';

export type ExpoServices = Omit<Services, 'pageRenderer' | 'incomingFiles'>;

/** Creates the services that need only Expo SDK modules, and therefore also run in Expo Go. */
export function createExpoServices(): ExpoServices {
  clearCachedCopies();
  return {
    storage: deviceFileStorage,
    filePicker: createDeviceFilePicker(),
    fileSharer: createDeviceFileSharer(saveToPickedDirectory),
    clipboard: deviceClipboard,
    keepScreenAwake,
    createId: randomUUID,
  };
}
