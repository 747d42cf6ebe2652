import { z } from 'zod';

import {
  deleteJsonFile,
  readOrQuarantineJsonFile,
  writeJsonFile,
} from '@/services/storage/jsonFile';
import type { FileStorage } from '@/services/types';

import { getDraftDirectory, getPastedTextPath } from './draftPaths';

const textFileSchema = z.object({ text: z.string() });

/** Returns the text that the user has not yet added to the outline, or "" if there is none. */
export function readPastedText(storage: FileStorage, draftId: string): string {
  return readTextFile(storage, getPastedTextPath(draftId));
}

export function savePastedText(storage: FileStorage, draftId: string, text: string): void {
  saveTextFile(storage, getPastedTextPath(draftId), text);
}

/** Returns the text that was last added to the outline, cleared or replaced, or else "". */
export function readPreviousText(storage: FileStorage, draftId: string): string {
  return readTextFile(storage, getPreviousTextPath(draftId));
}

export function savePreviousText(storage: FileStorage, draftId: string, text: string): void {
  saveTextFile(storage, getPreviousTextPath(draftId), text);
}

function getPreviousTextPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/previousText.json`;
}

function readTextFile(storage: FileStorage, path: string): string {
  return readOrQuarantineJsonFile(storage, path, textFileSchema)?.text ?? '';
}

/** Throws if the write fails. Saving "" deletes the file, so it succeeds on a full disk. */
function saveTextFile(storage: FileStorage, path: string, text: string): void {
  if (text === '') deleteJsonFile(storage, path);
  else writeJsonFile(storage, path, { text });
}
