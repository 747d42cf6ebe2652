import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ExternalTextFile, FilePicker } from '@/services/types';

import { toExternalFile } from './cachedCopies';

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
      // Without the copy, Android returns the user's original, which `release` would delete.
      const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (asset === undefined) return null;
      const copy = new File(asset.uri);
      return { ...toExternalFile(copy, asset.name), readBytes: () => copy.bytes() };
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
