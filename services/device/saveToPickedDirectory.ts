import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createCopyFailedError, createNameCollisionError } from './saveErrors';

/** Android's code, then iOS's. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export async function saveToPickedDirectory(file: File): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (directory === null) return 'cancelled';

  // Both platforms refuse to overwrite, but only Android's error identifies the collision.
  if (Platform.OS === 'ios' && new File(directory, file.name).exists) {
    throw createNameCollisionError();
  }
  try {
    await file.copy(directory);
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw createNameCollisionError();
    throw createCopyFailedError(error, { isCleanedUp: deletePartialCopy(file, directory) });
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.some((code) => hasErrorCode(error, code))) return null;
    throw error;
  }
}

/** Returns false if a partial copy of `file` may remain in `directory`. */
function deletePartialCopy(file: File, directory: Directory): boolean {
  try {
    // An Android entry's name is the end of its document ID, such as "primary:Book.pdf". Some
    // providers have opaque IDs, and their copy cannot be identified.
    const copy = directory.list().find(({ name }) => name.split(':').at(-1) === file.name);
    if (copy === undefined) return Platform.OS === 'ios';
    if (copy instanceof File && copy.size < file.size) copy.delete();
    return true;
  } catch {
    return false;
  }
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
