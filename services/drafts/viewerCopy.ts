// A source that the native viewer cannot open safely is displayed from a copy without an outline.

import type { IndexedPdf, InspectedPdf } from '@/core/pdf/PdfIndex';
import { hasEndMarker } from '@/core/pdf/truncation';
import { buildOutlineUpdate } from '@/core/pdf/update/outlineUpdate';
import { Task } from '@/core/Task';
import { DEFAULT_EXPORT_OPTIONS } from '@/services/exports/exportSettings';
import type { FileStorage } from '@/services/types';

import { getSourcePdfPath } from './draftPaths';
import type { Draft } from './draftSchema';
import { getViewerCopyPath, withFileReader, withSourcePdf } from './sourcePdf';
import { writeUpdatedCopy } from './sourcePdfCopy';

/** The native viewer recurses through the outline on the main thread, without detecting cycles. */
const MAX_VIEWER_OUTLINE_LEVEL = 100;
/** The native viewers search only this far for `%PDF`. */
const MAX_VIEWER_HEADER_OFFSET = 1000;

export function needsViewerCopy({ outline, reader }: InspectedPdf): boolean {
  return (
    outline.hasCycle ||
    outline.maxLevel > MAX_VIEWER_OUTLINE_LEVEL ||
    reader.source.startOffset > MAX_VIEWER_HEADER_OFFSET
  );
}

export async function writeViewerCopy(
  storage: FileStorage,
  draftId: string,
  pdf: IndexedPdf,
  task: Task,
): Promise<void> {
  // An unfinished copy still has the source's outline, so the viewer must not find it.
  const destinationPath = `${getViewerCopyPath(draftId)}.partial`;
  storage.deletePath(destinationPath);
  const update = await buildOutlineUpdate(pdf, [], DEFAULT_EXPORT_OPTIONS, task);
  const sourcePath = getSourcePdfPath(draftId);
  await writeUpdatedCopy(storage, { pdf, update, sourcePath, destinationPath }, task);
  storage.moveFile(destinationPath, getViewerCopyPath(draftId));
}

/** Writes the draft's viewer copy again if it has one and a power loss has cut it off. */
export async function repairViewerCopy(storage: FileStorage, draft: Draft): Promise<void> {
  const path = getViewerCopyPath(draft.id);
  if (storage.getFileSize(path) === null) return;
  if (await withFileReader(storage, path, (copy) => Promise.resolve(hasEndMarker(copy)))) return;

  const task = new Task();
  await withSourcePdf(storage, draft, task, (pdf) => writeViewerCopy(storage, draft.id, pdf, task));
}
