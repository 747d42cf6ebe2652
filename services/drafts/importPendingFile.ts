import { Task, type TaskOptions } from '@/core/Task';
import type { PendingFile, Services } from '@/services/types';

import { deleteDraft } from './draftRepository';
import type { Draft } from './draftSchema';
import { findIdenticalDraft } from './findIdenticalDraft';
import { importPdf } from './importPdf';
import type { OriginalOutline } from './sourcePdf';

interface PendingFileImport {
  draft: Draft;
  originalOutline: OriginalOutline;
  /** The first of `existingDrafts` that has the same PDF. */
  identicalDraft: Draft | null;
}

/** Receives and imports `file`. Always releases it, and saves nothing if it throws. */
export async function importPendingFile(
  services: Pick<Services, 'storage' | 'createId'>,
  file: PendingFile,
  existingDrafts: readonly Draft[],
  options: TaskOptions = {},
): Promise<PendingFileImport> {
  const { storage } = services;
  const task = new Task(options);
  options.onProgress?.({ stage: 'copying' });
  const { draft, originalOutline } = await importPdf(services, await file.receive(), options);
  try {
    task.startStage('verifying');
    const identicalDraft = await findIdenticalDraft(storage, draft, existingDrafts, task);
    return { draft, originalOutline, identicalDraft };
  } catch (error) {
    deleteDraft(storage, draft.id, { deleteExports: false });
    throw error;
  }
}
