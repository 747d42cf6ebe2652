import { Platform } from 'react-native';

import type { IncomingFiles } from '@/services/types';

import { createAndroidIncomingFiles } from './androidIncomingFiles';
import { createIosIncomingFiles } from './iosIncomingFiles';

/** Call it once per process. */
export function createDeviceIncomingFiles(): IncomingFiles {
  return Platform.OS === 'ios' ? createIosIncomingFiles() : createAndroidIncomingFiles();
}
