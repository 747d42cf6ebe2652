import { MAX_DRAFT_NAME_LENGTH } from '@/core/limits';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import { inspectPdf, type InspectedPdf } from '@/core/pdf/PdfIndex';
import { Task, type TaskOptions } from '@/core/Task';
import { truncateCodePoints } from '@/core/text';
import { runFileOperation } from '@/services/runFileOperation';
import type { ExternalFile, Services } from '@/services/types';

import { getSourcePdfPath } from './draftPaths';
import { deleteDraft } from './draftRepository';
import type { Draft } from './draftSchema';
import { saveDraftEntries } from './saveDraftEntries';
import { saveSourceIndex } from './sourceIndex';
import { toOriginalOutline, withFileReader, type OriginalOutline } from './sourcePdf';
import { needsViewerCopy, writeViewerCopy } from './viewerCopy';

type ImportServices = Pick<Services, 'storage' | 'createId'>;

interface ImportResult {
  draft: Draft;
  originalOutline: OriginalOutline;
}

/**
 * Copies `file` into storage and saves a draft with the PDF's own outline, so that the app can end
 * before the user chooses how to start. Always releases `file`. Throws `UserFacingError` or
 * `CancelledError`, and then nothing is saved.
 */
export async function importPdf(
  services: ImportServices,
  file: ExternalFile,
  options: TaskOptions = {},
): Promise<ImportResult> {
  const { storage, createId } = services;
  const draftId = createId();
  try {
    return await runFileOperation(storage, {
      failureSummary: 'Import failed',
      outputPath: getSourcePdfPath(draftId),
      outputByteCount: file.size ?? 0,
      run: () => createDraft(services, draftId, file, new Task(options)),
      deletePartialFiles: () => deleteDraft(storage, draftId, { deleteExports: false }),
    });
  } finally {
    file.release();
  }
}

async function createDraft(
  services: ImportServices,
  draftId: string,
  file: ExternalFile,
  task: Task,
): Promise<ImportResult> {
  const { storage } = services;
  const sourcePath = getSourcePdfPath(draftId);
  task.startStage('copying');
  await storage.copyExternalFile(file.uri, sourcePath);

  return withFileReader(storage, sourcePath, async (source) => {
    const pdf = await inspectPdf(source, task);
    if (needsViewerCopy(pdf)) await writeViewerCopy(storage, draftId, pdf, task);
    const originalOutline = toOriginalOutline(pdf.outline);
    task.throwIfCancelled();
    saveSourceIndex(storage, draftId, pdf.index);
    const emptyDraft = createDraftRecord(draftId, file.name, pdf, source.size);
    const draft = saveDraftEntries(services, emptyDraft, originalOutline.entries);
    return { draft, originalOutline };
  });
}

/** Describes `pdf` as a draft without items. */
export function createDraftRecord(
  draftId: string,
  fileName: string,
  pdf: InspectedPdf,
  fileSize: number,
): Draft {
  const now = new Date().toISOString();
  return {
    id: draftId,
    name: getDraftName(fileName),
    sourceFileName: fileName,
    storedPdfPath: getSourcePdfPath(draftId),
    pageCount: pdf.pageRefs.length,
    fileSize,
    hadOriginalOutline: pdf.outline.itemCount > 0,
    isSigned: pdf.isSigned,
    createdAt: now,
    updatedAt: now,
    lastViewedPage: 1,
    validationState: 'unchecked',
    itemCount: 0,
  };
}

function getDraftName(fileName: string): string {
  const name = normalizeTitle(fileName.replace(/\.pdf$/i, ''));
  return truncateCodePoints(name, MAX_DRAFT_NAME_LENGTH).trimEnd() || 'Untitled';
}
