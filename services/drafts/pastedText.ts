import { z } from 'zod';

import { replaceGenerations } from '@/services/storage/generations';
import { deleteJsonFile, writeJsonFile } from '@/services/storage/jsonFile';
import { readFileOrGeneration, type StoredValue } from '@/services/storage/restoreFile';
import type { FileStorage } from '@/services/types';

import { getPastedTextPath, getPreviousTextPath } from './draftPaths';

const textFileSchema = z.object({ text: z.string() });

/** Returns the text that the user has not yet added to the outline, or "" if there is none. */
export function readPastedText(storage: FileStorage, draftId: string): StoredValue<string> {
  return readTextFile(storage, getPastedTextPath(draftId));
}

export function savePastedText(storage: FileStorage, draftId: string, text: string): void {
  const [path, previousPath] = [getPastedTextPath(draftId), getPreviousTextPath(draftId)];
  const hasFile = (filePath: string): boolean => storage.getFileSize(filePath) !== null;
  // An added or cleared list was just copied to `previousPath`, which a power loss can still empty.
  // Its own files are on the disk already, so they become the generations of that copy.
  if (text === '' && hasFile(path) && hasFile(previousPath)) {
    replaceGenerations(storage, previousPath, path);
  }
  saveTextFile(storage, path, text);
}

/** Returns the text that was last added to the outline, cleared or replaced, or else "". */
export function readPreviousText(storage: FileStorage, draftId: string): StoredValue<string> {
  return readTextFile(storage, getPreviousTextPath(draftId));
}

export function savePreviousText(storage: FileStorage, draftId: string, text: string): void {
  saveTextFile(storage, getPreviousTextPath(draftId), text);
}

function readTextFile(storage: FileStorage, path: string): StoredValue<string> {
  const { value, recovery } = readFileOrGeneration(storage, path, textFileSchema);
  return { value: value?.text ?? '', recovery };
}

/** Throws if the write fails. Saving "" deletes the file, so it succeeds on a full disk. */
function saveTextFile(storage: FileStorage, path: string, text: string): void {
  if (text === '') deleteJsonFile(storage, path);
  else writeJsonFile(storage, path, { text });
}
