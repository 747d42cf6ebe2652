import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ExternalFile, ExternalTextFile, FilePicker } from '@/services/types';

import {
  copyContentToCache,
  isContentUri,
  receiveIosFile,
  wrapOriginal,
  wrapOwnCopy,
} from './cachedCopies';

/** Android filters on the provider's MIME type, and providers label CSV files inconsistently. */
const ANDROID_CSV_MIME_TYPES = [
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export function createDeviceFilePicker(): FilePicker {
  let isPickerOpen = false;

  async function pickFile(mimeTypes: string[]): Promise<ExternalTextFile | null> {
    // The native module rejects an overlapping call, which a double tap would cause.
    if (isPickerOpen) return null;
    isPickerOpen = true;
    try {
      // The library copies on the main thread, and before the size can be checked.
      const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
      const asset = result.assets?.[0];
      if (asset === undefined) return null;
      const file = await wrapAsset(asset);
      return { ...file, readBytes: () => new File(file.uri).bytes() };
    } finally {
      isPickerOpen = false;
    }
  }

  return {
    pickPdf: () => pickFile(['application/pdf']),
    pickTextFile: () =>
      pickFile(['text/*', ...(Platform.OS === 'android' ? ANDROID_CSV_MIME_TYPES : [])]),
  };
}

/** Android returns the user's original, and iOS a copy that the system has made. */
async function wrapAsset({ uri, name, size }: DocumentPickerAsset): Promise<ExternalFile> {
  if (isContentUri(uri)) {
    // If the provider reports no size, only a copy can be checked against the limits.
    return size
      ? wrapOriginal({ uri, name, size })
      : wrapOwnCopy(await copyContentToCache(uri), name);
  }
  return receiveIosFile(uri);
}
