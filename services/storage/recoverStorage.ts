import { finishDeletion, isDraftDirectory } from '@/services/drafts/draftDirectory';
import { getDraftDirectory } from '@/services/drafts/draftPaths';
import { listDraftIds, recoverDraftSave } from '@/services/drafts/draftRepository';
import {
  deleteExportPair,
  getExportDirectory,
  isExportDirectory,
  listPairIds,
} from '@/services/exports/exportRepository';
import type { FileStorage } from '@/services/types';

import { findPendingNames, recoverFiles } from './saveProtocol';

const ROOT_DIRECTORY = '';

/**
 * Finishes or discards whatever the previous process left incomplete. Call it once at launch,
 * before any import or export starts. A failure in one directory does not stop the others.
 *
 * It takes one storage call for each intact directory, and a new kind of file needs no entry here.
 * A save in a draft's subdirectory is left to the next read or write of its file.
 */
export function recoverStorage(storage: FileStorage): void {
  const steps = [
    () => recoverSaves(storage, ROOT_DIRECTORY),
    ...listPairIds(storage).map((pairId) => () => recoverExportPair(storage, pairId)),
    ...listDraftIds(storage).map((draftId) => () => recoverDraft(storage, draftId)),
  ];
  for (const runStep of steps) {
    try {
      runStep();
    } catch (error) {
      console.warn('A storage recovery step failed and will run again at the next launch', error);
    }
  }
}

function recoverExportPair(storage: FileStorage, pairId: string): void {
  const entryNames = recoverSaves(storage, getExportDirectory(pairId));
  if (!isExportDirectory(entryNames)) deleteExportPair(storage, pairId);
}

function recoverDraft(storage: FileStorage, draftId: string): void {
  const directory = getDraftDirectory(draftId);
  let entryNames = storage.listDirectory(directory);
  if (findPendingNames(entryNames).length > 0) {
    // draft.json and items.json are saved together, so they must not be recovered one by one.
    recoverDraftSave(storage, draftId);
    entryNames = recoverSaves(storage, directory);
  }
  if (!isDraftDirectory(entryNames)) finishDeletion(storage, draftId);
}

/** Recovers each file of `directory` that has an interrupted save. Returns the entries after that. */
function recoverSaves(storage: FileStorage, directory: string): string[] {
  const entryNames = storage.listDirectory(directory);
  const pendingNames = findPendingNames(entryNames);
  if (pendingNames.length === 0) return entryNames;

  for (const name of pendingNames) {
    recoverFiles(storage, [directory === ROOT_DIRECTORY ? name : `${directory}/${name}`]);
  }
  return storage.listDirectory(directory);
}
