import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { TextClipboard } from '@/services/types';

export const deviceClipboard: TextClipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
