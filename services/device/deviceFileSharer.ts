import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { UserFacingError } from '@/core/errors';
import type { FileSharer } from '@/services/types';

import { getStoredFile } from './storageRoot';

/** A time limit, not a lock: on iOS a share's promise can stay pending forever. */
const DEBOUNCE_MS = 1000;

/** Android's code, then iOS's. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export function createDeviceFileSharer(): FileSharer {
  let lastRequestTime = -Infinity;

  /** Returns false for a repeated tap, which would present a second system sheet. */
  function acceptRequest(): boolean {
    if (performance.now() - lastRequestTime < DEBOUNCE_MS) return false;
    lastRequestTime = performance.now();
    return true;
  }

  return {
    async shareFile({ path, mimeType, anchor }) {
      if (acceptRequest()) await shareAsync(getStoredFile(path).uri, { mimeType, anchor });
    },
    async saveFileToDevice(path) {
      const directory = acceptRequest() ? await pickDirectory() : null;
      if (directory === null) return 'cancelled';
      await copyWithoutOverwriting(getStoredFile(path), directory);
      return 'saved';
    },
  };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.some((code) => hasErrorCode(error, code))) return null;
    throw error;
  }
}

async function copyWithoutOverwriting(file: File, directory: Directory): Promise<void> {
  // Both platforms refuse to overwrite, but only Android's error identifies the collision.
  const existsOnIos = Platform.OS === 'ios' && new File(directory, file.name).exists;
  try {
    await file.copy(directory);
  } catch (error) {
    const advice =
      existsOnIos || hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')
        ? 'That folder already has a file with this name. Choose another folder.'
        : 'Check that there is enough storage, remove any incomplete copy, and try again.';
    throw new UserFacingError('The file wasn’t saved', advice, { cause: error });
  }
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
