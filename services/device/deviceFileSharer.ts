import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/services/types';

import { getStoredFile } from './storageRoot';

/** A time limit, not a lock: on iOS a share's promise can stay pending forever. */
const DEBOUNCE_MS = 1000;

export function createDeviceFileSharer(
  saveFile: (file: File) => ReturnType<FileSharer['saveFileToDevice']>,
): FileSharer {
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
      return acceptRequest() ? saveFile(getStoredFile(path)) : 'cancelled';
    },
  };
}
