// The automatic part of the recovery of a damaged draft: each damaged file is quarantined and
// replaced with its newest intact generation. `rebuildDraft.ts` handles a file that has none.

import { UserFacingError } from '@/core/errors';
import { buildOutline } from '@/core/outline/buildOutline';
import type { OutlineItem } from '@/core/outline/types';
import { getValidationState, validateOutline } from '@/core/outline/validateOutline';
import { quarantineFile } from '@/services/storage/jsonFile';
import { readIntactGeneration } from '@/services/storage/restoreFile';
import type { FileStorage } from '@/services/types';

import { DamagedDraftError, OPEN_FAILED_SUMMARY } from './draftErrors';
import { getDraftFilePath, getItemsPath } from './draftPaths';
import {
  listDrafts,
  readDraft,
  readItems,
  saveDraft,
  saveDraftWithItems,
  sortDraftsByEditTime,
  type DraftListing,
} from './draftRepository';
import { draftSchema, itemsFileSchema, type Draft } from './draftSchema';

const LOST_OUTLINE_SUMMARY = { itemCount: 0, validationState: 'errors' } as const;

/** Like `listDrafts`, but restores each damaged draft.json that has an intact generation. */
export function listAndRestoreDrafts(storage: FileStorage): DraftListing {
  const listing = listDrafts(storage);
  const corruptDraftIds: string[] = [];
  for (const draftId of listing.corruptDraftIds) {
    try {
      listing.drafts.push(readOrRestoreDraft(storage, draftId));
    } catch {
      corruptDraftIds.push(draftId);
    }
  }
  return { drafts: sortDraftsByEditTime(listing.drafts), corruptDraftIds };
}

/** Throws `DamagedDraftError` if no generation of draft.json is intact. */
export function readOrRestoreDraft(storage: FileStorage, draftId: string): Draft {
  const draft = readUnlessDamaged(() => readDraft(storage, draftId));
  if (draft !== null) return draft;

  const earlierDraft = readIntactGeneration(storage, getDraftFilePath(draftId), draftSchema);
  if (earlierDraft === null) throw new DamagedDraftError();
  return replaceDamagedDraft(storage, { ...earlierDraft, recoveryNotice: 'earlierSummary' });
}

/** Throws `DamagedDraftError` if no generation of items.json is intact. */
export function readOrRestoreItems(
  storage: FileStorage,
  draft: Draft,
): { draft: Draft; items: OutlineItem[] } {
  const storedItems = readUnlessDamaged(() => readItems(storage, draft.id));
  if (storedItems !== null) return { draft, items: storedItems };

  const items = readIntactGeneration(storage, getItemsPath(draft.id), itemsFileSchema)?.items;
  if (items === undefined) throw new DamagedDraftError();
  const restoredDraft = updateSummary({ ...draft, recoveryNotice: 'earlierOutline' }, items);
  replaceDamagedFile(storage, getItemsPath(draft.id), () =>
    saveDraftWithItems(storage, restoredDraft, items),
  );
  return { draft: restoredDraft, items };
}

/** Saves `draft` in place of a damaged draft.json, with the summary of the stored items. */
export function replaceDamagedDraft(storage: FileStorage, draft: Draft): Draft {
  const items = readUnlessDamaged(() => readItems(storage, draft.id));
  const restoredDraft =
    items === null ? { ...draft, ...LOST_OUTLINE_SUMMARY } : updateSummary(draft, items);
  replaceDamagedFile(storage, getDraftFilePath(draft.id), () => saveDraft(storage, restoredDraft));
  if (items !== null) return restoredDraft;

  // A power loss usually damages both files, and one notice should then report it.
  return readUnlessDamaged(() => readOrRestoreItems(storage, restoredDraft).draft) ?? restoredDraft;
}

/** If `save` fails or is interrupted, the file stays missing, which also counts as damaged. */
export function replaceDamagedFile<T>(storage: FileStorage, path: string, save: () => T): T {
  try {
    quarantineFile(storage, path);
    return save();
  } catch (cause) {
    throw new UserFacingError(
      OPEN_FAILED_SUMMARY,
      'Its data is damaged, and the repair couldn’t be saved. Free up some storage, then try again.',
      { cause },
    );
  }
}

/** Returns null if `read` throws `DamagedDraftError`. */
export function readUnlessDamaged<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof DamagedDraftError) return null;
    throw error;
  }
}

function updateSummary(draft: Draft, items: readonly OutlineItem[]): Draft {
  const issues = validateOutline(buildOutline(items), draft.pageCount);
  return { ...draft, itemCount: items.length, validationState: getValidationState(issues) };
}
