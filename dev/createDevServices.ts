import { Platform } from 'react-native';

import { createExpoServices } from '@/services/device/createExpoServices';
import type { IncomingFiles, Services } from '@/services/types';

import { createBrowserServices } from './browser/createBrowserServices';
import { createPlaceholderPageRenderer } from './placeholderPages/createPlaceholderPageRenderer';
import { addSampleDraftOnce } from './sample/addSampleDraftOnce';

/** Neither Expo Go nor a browser can be the target of "Open with". */
const NO_INCOMING_FILES: IncomingFiles = { subscribe: () => () => undefined };

export async function createDevServices(): Promise<Services> {
  const services = Platform.OS === 'web' ? await createBrowserServices() : createExpoServices();
  await addSampleDraftOnce(services);
  return {
    ...services,
    incomingFiles: NO_INCOMING_FILES,
    pageRenderer: createPlaceholderPageRenderer(services.storage),
  };
}
