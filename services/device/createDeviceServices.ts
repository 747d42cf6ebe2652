import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { Services } from '@/services/types';

import { createExpoServices } from './createExpoServices';
import { createDeviceFileSharer } from './deviceFileSharer';
import { createDeviceIncomingFiles } from './deviceIncomingFiles';
import { DevicePageThumbnail } from './DevicePageThumbnail';
import { DevicePageViewer } from './DevicePageViewer';
import { canSaveToDownloads, saveToDownloads } from './saveToDownloads';
import { getStorageRoot } from './storageRoot';

/** Android reopens the page for each 256 px tile, which takes seconds for a 300 dpi scan. */
const MAX_ANDROID_RENDER_MS = 5000;

/** Call it once per process: it also clears caches and starts listening for incoming files. */
export function createDeviceServices(): Services {
  // Android's backups are turned off in the manifest.
  if (Platform.OS === 'ios') void excludeStorageFromIosBackups();
  const services = createExpoServices();
  return {
    ...services,
    fileSharer: canSaveToDownloads()
      ? createDeviceFileSharer(saveToDownloads)
      : services.fileSharer,
    incomingFiles: createDeviceIncomingFiles(),
    pageRenderer: {
      PageViewer: DevicePageViewer,
      PageThumbnail: DevicePageThumbnail,
      maxViewerRenderMs: Platform.OS === 'android' ? MAX_ANDROID_RENDER_MS : 0,
    },
  };
}

async function excludeStorageFromIosBackups(): Promise<void> {
  try {
    const root = getStorageRoot();
    root.create({ idempotent: true });
    // The library prepends "file://" itself.
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(root.uri.replace('file://', ''));
  } catch (error) {
    console.warn(
      'Cannot exclude the storage root from backups; the next launch will try again',
      error,
    );
  }
}
