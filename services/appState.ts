import { z } from 'zod';

import { readOrQuarantineJsonFile, writeJsonFile } from './storage/jsonFile';
import type { FileStorage } from './types';

const APP_STATE_PATH = 'appState.json';

const appStateSchema = z.object({
  /** The draft to reopen at launch. */
  lastDraftId: z.string().nullable(),
  /** Set while the viewer loads a draft, so that a PDF that crashes it is not reopened at launch. */
  loadingDraftId: z.string().nullable(),
  destinationMode: z.enum(['fitPage', 'keepZoom']),
});

type AppState = z.infer<typeof appStateSchema>;

const DEFAULT_APP_STATE: AppState = {
  lastDraftId: null,
  loadingDraftId: null,
  destinationMode: 'fitPage',
};

/** Returns the defaults if the file is missing, corrupt or unreadable. */
export function readAppState(storage: FileStorage): Readonly<AppState> {
  try {
    return readStoredState(storage);
  } catch (error) {
    console.warn(`Cannot read "${APP_STATE_PATH}"; the defaults apply`, error);
    return DEFAULT_APP_STATE;
  }
}

/** Throws if the read or the write fails, such as on a full disk. */
export function updateAppState(storage: FileStorage, patch: Partial<AppState>): void {
  writeJsonFile(storage, APP_STATE_PATH, { ...readStoredState(storage), ...patch });
}

function readStoredState(storage: FileStorage): AppState {
  return readOrQuarantineJsonFile(storage, APP_STATE_PATH, appStateSchema) ?? DEFAULT_APP_STATE;
}
