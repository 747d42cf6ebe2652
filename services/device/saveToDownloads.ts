import type { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createCopyFailedError } from './saveErrors';

const ANDROID_11_API_LEVEL = 30;

/**
 * From Android 11 on, the directory picker refuses Downloads, and an app can create and delete its
 * own files there without a permission.
 */
export function canSaveToDownloads(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL;
}

/** MediaStore numbers a name that is taken, so nothing is overwritten. */
export async function saveToDownloads(file: File): Promise<'savedToDownloads'> {
  const { MediaCollection, fs } = ReactNativeBlobUtil;
  const mimeType = file.extension === '.csv' ? 'text/csv' : 'application/pdf';
  // `copyToMediaStore` does both steps, but after a failure it returns no URI to delete.
  const uri = await MediaCollection.createMediafile(
    { name: file.name, parentFolder: '', mimeType },
    'Download',
  );
  try {
    // The library removes "file://", but does not decode the path.
    await MediaCollection.writeToMediafile(uri, decodeURIComponent(file.uri));
    const { size } = await fs.stat(uri);
    if (size !== file.size) throw new Error(`"${uri}" must have ${file.size} bytes, got ${size}`);
    return 'savedToDownloads';
  } catch (error) {
    throw createCopyFailedError(error, { isCleanedUp: await deletePartialCopy(uri) });
  }
}

async function deletePartialCopy(uri: string): Promise<boolean> {
  try {
    await ReactNativeBlobUtil.fs.unlink(uri);
    return true;
  } catch {
    return false;
  }
}
