import type { z } from 'zod';

import type { OutlineItem } from '@/core/outline/types';
import { parseContent, writeJsonFiles } from '@/services/storage/jsonFile';
import { readJson } from '@/services/storage/readJson';
import { recoverFiles } from '@/services/storage/saveProtocol';
import type { FileStorage } from '@/services/types';

import { deleteDraftDirectory, isDraftDirectory } from './draftDirectory';
import { DamagedDraftError, toDraftReadError } from './draftErrors';
import { DRAFTS_DIRECTORY, getDraftDirectory, getDraftFilePath, getItemsPath } from './draftPaths';
import { type Draft, draftSchema, itemsFileSchema } from './draftSchema';

export interface DraftListing {
  /** The most recently edited draft is first. */
  drafts: Draft[];
  /** The drafts whose draft.json is damaged, unreadable or from a newer release. */
  corruptDraftIds: string[];
}

/** Also returns the IDs of imports and deletions that are in progress. */
export function listDraftIds(storage: FileStorage): string[] {
  return storage.listDirectory(DRAFTS_DIRECTORY);
}

/** True for a damaged draft too. */
export function hasDraft(storage: FileStorage, draftId: string): boolean {
  return isDraftDirectory(storage.listDirectory(getDraftDirectory(draftId)));
}

/** Reads no items. */
export function listDrafts(storage: FileStorage): DraftListing {
  const drafts: Draft[] = [];
  const corruptDraftIds: string[] = [];
  for (const draftId of listDraftIds(storage)) {
    try {
      const draft = readDraftFile(storage, draftId, getDraftFilePath(draftId), draftSchema);
      if (draft !== null) drafts.push(draft);
      else if (hasDraft(storage, draftId)) corruptDraftIds.push(draftId);
    } catch {
      corruptDraftIds.push(draftId);
    }
  }
  return { drafts: sortDraftsByEditTime(drafts), corruptDraftIds };
}

/** Returns the most recently edited draft first. */
export function sortDraftsByEditTime(drafts: readonly Draft[]): Draft[] {
  return [...drafts].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/** Throws `DamagedDraftError` or another `UserFacingError`. */
export function readDraft(storage: FileStorage, draftId: string): Draft {
  const draft = readDraftFile(storage, draftId, getDraftFilePath(draftId), draftSchema);
  if (draft === null) throw new DamagedDraftError();
  return draft;
}

/** Throws `DamagedDraftError` or another `UserFacingError`. */
export function readItems(storage: FileStorage, draftId: string): OutlineItem[] {
  const itemsFile = readDraftFile(storage, draftId, getItemsPath(draftId), itemsFileSchema);
  if (itemsFile === null) throw new DamagedDraftError();
  return itemsFile.items;
}

/** Saves a change that leaves the items as they are, such as a new name or last viewed page. */
export function saveDraft(storage: FileStorage, draft: Draft): void {
  recoverDraftSave(storage, draft.id);
  writeJsonFiles(storage, [{ path: getDraftFilePath(draft.id), value: draft }]);
}

/** Creates or updates a draft. Both files change or neither does, so the summary stays correct. */
export function saveDraftWithItems(
  storage: FileStorage,
  draft: Draft,
  items: readonly OutlineItem[],
): void {
  const files = [
    { path: getItemsPath(draft.id), value: { items } },
    { path: getDraftFilePath(draft.id), value: { ...draft, itemCount: items.length } },
  ];
  writeJsonFiles(storage, files);
}

/** Also deletes a corrupt draft or a failed import. Succeeds on a full disk. */
export function deleteDraft(
  storage: FileStorage,
  draftId: string,
  options: { deleteExports: boolean },
): void {
  recoverDraftSave(storage, draftId);
  deleteDraftDirectory(storage, draftId, options);
}

/** Finishes or discards an interrupted `saveDraft` or `saveDraftWithItems`. */
export function recoverDraftSave(storage: FileStorage, draftId: string): void {
  recoverFiles(storage, [getItemsPath(draftId), getDraftFilePath(draftId)]);
}

/** Returns null if the file is missing. */
function readDraftFile<T>(
  storage: FileStorage,
  draftId: string,
  path: string,
  schema: z.ZodType<T>,
): T | null {
  try {
    recoverDraftSave(storage, draftId);
    const content = readJson(storage, path);
    return content === undefined ? null : parseContent(path, content, schema);
  } catch (error) {
    throw toDraftReadError(error);
  }
}
