// A draft exists exactly when its draft.json does: an import writes that file last, and a deletion
// removes it first.

import type { z } from 'zod';

import { UserFacingError } from '@/core/errors';
import type { OutlineItem } from '@/core/outline/types';
import { deleteExportsOfDraft } from '@/services/exports/exportRepository';
import {
  CorruptFileError,
  readJsonFile,
  writeJsonFile,
  writeJsonFiles,
} from '@/services/storage/jsonFile';
import { recoverFiles } from '@/services/storage/saveProtocol';
import type { FileStorage } from '@/services/types';

import {
  DRAFTS_DIRECTORY,
  getDeleteExportsMarkerPath,
  getDraftDirectory,
  getDraftFilePath,
  getItemsPath,
  getPastedTextPath,
  getSourceIndexPath,
} from './draftPaths';
import { type Draft, draftSchema, itemsFileSchema } from './draftSchema';

const OPEN_FAILED_SUMMARY = 'This document can’t be opened';

/** Also returns the IDs of imports and deletions that are in progress. */
export function listDraftIds(storage: FileStorage): string[] {
  return storage.listDirectory(DRAFTS_DIRECTORY);
}

/** Returns the most recently edited draft first. Reads no items. */
export function listDrafts(storage: FileStorage): { drafts: Draft[]; corruptDraftIds: string[] } {
  const drafts: Draft[] = [];
  const corruptDraftIds: string[] = [];
  for (const draftId of listDraftIds(storage)) {
    try {
      recoverItemsAndDraft(storage, draftId);
      const draft = readJsonFile(storage, getDraftFilePath(draftId), draftSchema);
      if (draft !== null) drafts.push(draft);
    } catch {
      corruptDraftIds.push(draftId);
    }
  }
  drafts.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return { drafts, corruptDraftIds };
}

/** Throws `UserFacingError` if the file is missing or corrupt. */
export function readDraft(storage: FileStorage, draftId: string): Draft {
  recoverItemsAndDraft(storage, draftId);
  return readRequiredFile(storage, getDraftFilePath(draftId), draftSchema);
}

/** Throws `UserFacingError` if the file is missing or corrupt. */
export function readItems(storage: FileStorage, draftId: string): OutlineItem[] {
  recoverItemsAndDraft(storage, draftId);
  return readRequiredFile(storage, getItemsPath(draftId), itemsFileSchema).items;
}

/** Saves a change that leaves the items as they are, such as a new name or last viewed page. */
export function saveDraft(storage: FileStorage, draft: Draft): void {
  recoverItemsAndDraft(storage, draft.id);
  writeJsonFile(storage, getDraftFilePath(draft.id), draft);
}

/** Creates or updates a draft. Both files change or neither does, so the summary stays correct. */
export function saveDraftWithItems(
  storage: FileStorage,
  draft: Draft,
  items: readonly OutlineItem[],
): void {
  writeJsonFiles(storage, [
    { path: getItemsPath(draft.id), value: { items } },
    { path: getDraftFilePath(draft.id), value: { ...draft, itemCount: items.length } },
  ]);
}

/** Also deletes a corrupt draft. Writes nothing, so it succeeds on a full disk. */
export function deleteDraft(
  storage: FileStorage,
  draftId: string,
  options: { deleteExports: boolean },
): void {
  recoverItemsAndDraft(storage, draftId);
  const draftFilePath = getDraftFilePath(draftId);
  if (options.deleteExports && storage.getFileSize(draftFilePath) !== null) {
    // One rename both removes the draft and records the choice for `recoverDraft`.
    storage.moveFile(draftFilePath, getDeleteExportsMarkerPath(draftId));
  } else {
    storage.deletePath(draftFilePath);
  }
  deleteRemainingFiles(storage, draftId);
}

/** Finishes an interrupted save or deletion, and discards an interrupted import. */
export function recoverDraft(storage: FileStorage, draftId: string): void {
  recoverItemsAndDraft(storage, draftId);
  recoverFiles(storage, [getSourceIndexPath(draftId)]);
  recoverFiles(storage, [getPastedTextPath(draftId)]);
  if (storage.getFileSize(getDraftFilePath(draftId)) === null) {
    deleteRemainingFiles(storage, draftId);
  }
}

function recoverItemsAndDraft(storage: FileStorage, draftId: string): void {
  recoverFiles(storage, [getItemsPath(draftId), getDraftFilePath(draftId)]);
}

function deleteRemainingFiles(storage: FileStorage, draftId: string): void {
  if (storage.getFileSize(getDeleteExportsMarkerPath(draftId)) !== null) {
    deleteExportsOfDraft(storage, draftId);
  }
  storage.deletePath(getDraftDirectory(draftId));
}

function readRequiredFile<T>(storage: FileStorage, path: string, schema: z.ZodType<T>): T {
  try {
    const value = readJsonFile(storage, path, schema);
    if (value === null) throw new Error(`"${path}" does not exist`);
    return value;
  } catch (error) {
    const advice =
      error instanceof CorruptFileError && error.reason === 'newerVersion'
        ? 'It was saved by a newer version of Capitula. Update the app to open it.'
        : 'Its saved data is damaged or missing. Your original PDF and your exports are not affected.';
    throw new UserFacingError(OPEN_FAILED_SUMMARY, advice, { cause: error });
  }
}
