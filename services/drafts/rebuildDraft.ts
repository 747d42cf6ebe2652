// The recovery of a damaged file that has no intact generation. It reads the stored PDF, so it runs
// as a task, on the user's request.

import { CancelledError, UserFacingError } from '@/core/errors';
import { inspectPdf } from '@/core/pdf/PdfIndex';
import { Task, type TaskOptions } from '@/core/Task';
import { listExports } from '@/services/exports/exportRepository';
import type { FileStorage, Services } from '@/services/types';

import { OPEN_FAILED_SUMMARY } from './draftErrors';
import { getItemsPath, getSourcePdfPath } from './draftPaths';
import type { Draft } from './draftSchema';
import { createDraftRecord } from './importPdf';
import {
  readOrRestoreDraft,
  readUnlessDamaged,
  replaceDamagedDraft,
  replaceDamagedFile,
} from './restoreDraft';
import { saveDraftEntries } from './saveDraftEntries';
import { readOriginalOutline, withFileReader } from './sourcePdf';

const FALLBACK_NAME = 'Recovered document';

/**
 * Returns the record of a draft that the Library could not list. Rebuilds it from the PDF and the
 * items only if draft.json is damaged, and never after a read error or for a newer format.
 */
export async function readOrRebuildDraft(
  storage: FileStorage,
  draftId: string,
  options: TaskOptions = {},
): Promise<Draft> {
  const storedDraft = readUnlessDamaged(() => readOrRestoreDraft(storage, draftId));
  if (storedDraft !== null) return storedDraft;

  const draft = await createRecordFromPdf(storage, draftId, new Task(options));
  return replaceDamagedDraft(storage, { ...draft, recoveryNotice: 'rebuiltSummary' });
}

/** Replaces a damaged outline with the PDF's own, or with an empty one if the PDF has none. */
export async function restartFromSourcePdf(
  services: Pick<Services, 'storage' | 'createId'>,
  draftId: string,
  options: TaskOptions = {},
): Promise<Draft> {
  const { storage } = services;
  const draft = readOrRestoreDraft(storage, draftId);
  const { entries } = await readOriginalOutline(storage, draft, options);
  return replaceDamagedFile(storage, getItemsPath(draftId), () =>
    saveDraftEntries(services, draft, entries),
  );
}

async function createRecordFromPdf(
  storage: FileStorage,
  draftId: string,
  task: Task,
): Promise<Draft> {
  const fileName = `${findExportedName(storage, draftId) ?? FALLBACK_NAME}.pdf`;
  try {
    // The expected size was lost with the record, so only an import's checks can detect truncation.
    return await withFileReader(storage, getSourcePdfPath(draftId), async (source) =>
      createDraftRecord(draftId, fileName, await inspectPdf(source, task), source.size),
    );
  } catch (cause) {
    if (cause instanceof CancelledError) throw cause;
    throw new UserFacingError(
      OPEN_FAILED_SUMMARY,
      'Capitula’s copy of its PDF can’t be read either. Import your original PDF, or your last export of it, again.',
      { cause },
    );
  }
}

/** Returns the name that the draft had at its latest export. */
function findExportedName(storage: FileStorage, draftId: string): string | undefined {
  return listExports(storage).records.find((record) => record.draftId === draftId)?.documentName;
}
