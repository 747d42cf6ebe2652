// The life cycle of a draft's directory. An import writes draft.json last, and a deletion first
// renames that file to a marker, which it removes last.

import { z } from 'zod';

import {
  deleteExportsOfDraft,
  setDocumentNameOfExports,
} from '@/services/exports/exportRepository';
import { GENERATIONS_DIRECTORY_NAME } from '@/services/storage/generations';
import { readJson } from '@/services/storage/readJson';
import type { FileStorage } from '@/services/types';

import { DRAFT_FILE_NAME, getDraftDirectory, getDraftFilePath } from './draftPaths';

const DELETE_EXPORTS_MARKER = 'deleteExports';
const KEEP_EXPORTS_MARKER = 'keepExports';

const markerSchema = z.object({ name: z.string() });

/**
 * Tells a draft, intact or damaged, from an unfinished import or deletion. A draft that has lost
 * its draft.json still has generations or a quarantined copy of that file.
 */
export function isDraftDirectory(entryNames: readonly string[]): boolean {
  const hasSavedDraft = entryNames.some(
    (name) => name.startsWith(DRAFT_FILE_NAME) || name === GENERATIONS_DIRECTORY_NAME,
  );
  return hasSavedDraft && !entryNames.some(isDeletionMarker);
}

/** Needs no free space, and `finishDeletion` completes it after an interruption. */
export function deleteDraftDirectory(
  storage: FileStorage,
  draftId: string,
  { deleteExports }: { deleteExports: boolean },
): void {
  const draftFilePath = getDraftFilePath(draftId);
  if (storage.getFileSize(draftFilePath) !== null) {
    // One rename both removes the draft and records the user's choice.
    const markerName = deleteExports ? DELETE_EXPORTS_MARKER : KEEP_EXPORTS_MARKER;
    storage.moveFile(draftFilePath, `${getDraftDirectory(draftId)}/${markerName}`);
  } else if (deleteExports) {
    deleteExportsOfDraft(storage, draftId);
  }
  finishDeletion(storage, draftId);
}

/** Deletes a directory that no longer holds a draft, or that never did. */
export function finishDeletion(storage: FileStorage, draftId: string): void {
  const directory = getDraftDirectory(draftId);
  const entryNames = storage.listDirectory(directory);
  for (const name of entryNames) {
    if (!isDeletionMarker(name)) storage.deletePath(`${directory}/${name}`);
  }
  if (entryNames.includes(DELETE_EXPORTS_MARKER)) deleteExportsOfDraft(storage, draftId);
  if (entryNames.includes(KEEP_EXPORTS_MARKER)) copyNameToExports(storage, draftId);
  storage.deletePath(directory);
}

function isDeletionMarker(name: string): boolean {
  return name === DELETE_EXPORTS_MARKER || name === KEEP_EXPORTS_MARKER;
}

/** The draft may have been renamed since an export, and a format 1 export has no name. */
function copyNameToExports(storage: FileStorage, draftId: string): void {
  try {
    const marker = readJson(storage, `${getDraftDirectory(draftId)}/${KEEP_EXPORTS_MARKER}`);
    setDocumentNameOfExports(storage, draftId, markerSchema.parse(marker).name);
  } catch {
    // The exports keep their earlier name. A damaged draft or a full disk must not stop a deletion.
  }
}
