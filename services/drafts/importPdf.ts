import { MAX_DRAFT_NAME_LENGTH } from '@/core/limits';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import { inspectPdf, type InspectedPdf } from '@/core/pdf/PdfIndex';
import { buildOutlineUpdate } from '@/core/pdf/update/outlineUpdate';
import { Task, type TaskOptions } from '@/core/Task';
import { truncateCodePoints } from '@/core/text';
import { runFileOperation } from '@/services/runFileOperation';
import type { ExternalFile, FileStorage, Services } from '@/services/types';

import { getSourcePdfPath } from './draftPaths';
import { deleteDraft, saveDraftWithItems } from './draftRepository';
import type { Draft } from './draftSchema';
import { saveSourceIndex } from './sourceIndex';
import {
  getViewerCopyPath,
  toOriginalOutline,
  withFileReader,
  type OriginalOutline,
} from './sourcePdf';
import { writeUpdatedCopy } from './sourcePdfCopy';

/** The native viewer recurses through the outline on the main thread, without detecting cycles. */
const MAX_VIEWER_OUTLINE_LEVEL = 100;
/** The native viewers search only this far for `%PDF`. */
const MAX_VIEWER_HEADER_OFFSET = 1000;

interface ImportResult {
  draft: Draft;
  originalOutline: OriginalOutline;
}

/**
 * Copies `file` into storage and saves a draft without items. Always releases `file`. Throws
 * `UserFacingError` or `CancelledError`, and then nothing is saved.
 */
export async function importPdf(
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
  file: ExternalFile,
  options: TaskOptions = {},
): Promise<ImportResult> {
  const draftId = createId();
  try {
    return await runFileOperation(storage, {
      failureSummary: 'Import failed',
      outputPath: getSourcePdfPath(draftId),
      outputByteCount: file.size ?? 0,
      run: () => createDraft(storage, draftId, file, new Task(options)),
      deletePartialFiles: () => deleteDraft(storage, draftId, { deleteExports: false }),
    });
  } finally {
    file.release();
  }
}

async function createDraft(
  storage: FileStorage,
  draftId: string,
  file: ExternalFile,
  task: Task,
): Promise<ImportResult> {
  const sourcePath = getSourcePdfPath(draftId);
  task.startStage('copying');
  await storage.copyExternalFile(file.uri, sourcePath);

  return withFileReader(storage, sourcePath, async (source) => {
    const pdf = await inspectPdf(source, task);
    if (needsViewerCopy(pdf)) {
      const update = await buildOutlineUpdate(pdf, [], 'fitPage', task);
      const destinationPath = getViewerCopyPath(draftId);
      await writeUpdatedCopy(storage, { pdf, update, sourcePath, destinationPath }, task);
    }
    const originalOutline = toOriginalOutline(pdf.outline);

    const now = new Date().toISOString();
    const draft: Draft = {
      id: draftId,
      name: getDraftName(file.name),
      sourceFileName: file.name,
      storedPdfPath: sourcePath,
      pageCount: pdf.pageRefs.length,
      fileSize: source.size,
      hadOriginalOutline: pdf.outline.itemCount > 0,
      isSigned: pdf.isSigned,
      createdAt: now,
      updatedAt: now,
      lastViewedPage: 1,
      validationState: 'unchecked',
      itemCount: 0,
    };
    task.throwIfCancelled();
    saveSourceIndex(storage, draftId, pdf.index);
    saveDraftWithItems(storage, draft, []);
    return { draft, originalOutline };
  });
}

function needsViewerCopy({ outline, reader }: InspectedPdf): boolean {
  return (
    outline.hasCycle ||
    outline.maxLevel > MAX_VIEWER_OUTLINE_LEVEL ||
    reader.source.startOffset > MAX_VIEWER_HEADER_OFFSET
  );
}

function getDraftName(fileName: string): string {
  const name = normalizeTitle(fileName.replace(/\.pdf$/i, ''));
  return truncateCodePoints(name, MAX_DRAFT_NAME_LENGTH).trimEnd() || 'Untitled';
}
