import { z } from 'zod';

import { readOrQuarantineJsonFile, writeJsonFile } from '@/services/storage/jsonFile';
import type { FileStorage } from '@/services/types';

import { getPastedTextPath } from './draftPaths';

const pastedTextSchema = z.object({ text: z.string() });

/** Returns the text that the user has not yet added to the outline, or "" if there is none. */
export function readPastedText(storage: FileStorage, draftId: string): string {
  const path = getPastedTextPath(draftId);
  return readOrQuarantineJsonFile(storage, path, pastedTextSchema)?.text ?? '';
}

/** Throws if the write fails. Saving "" deletes the file, so it succeeds on a full disk. */
export function savePastedText(storage: FileStorage, draftId: string, text: string): void {
  // The read also moves a corrupt file out of the way.
  if (text === readPastedText(storage, draftId)) return;

  const path = getPastedTextPath(draftId);
  if (text === '') {
    storage.deletePath(path);
  } else {
    writeJsonFile(storage, path, { text });
  }
}
