import { MAX_OUTLINE_ITEM_COUNT } from '@/core/limits';
import { adjustImportedEntries, type AdjustedEntry } from '@/core/outline/adjustImportedEntries';
import type { OutlineEntry } from '@/core/outline/types';
import type { ByteSource } from '@/core/pdf/ByteSource';
import { readOutline, type PdfOutline } from '@/core/pdf/outline/readOutline';
import { inspectStoredPdf, openIndexedPdf, type IndexedPdf } from '@/core/pdf/PdfIndex';
import { Task, type TaskOptions } from '@/core/Task';
import type { FileStorage } from '@/services/types';

import { getDraftDirectory } from './draftPaths';
import type { Draft } from './draftSchema';
import { readSourceIndex, saveSourceIndex } from './sourceIndex';

/** The PDF's own outline, fitted to the app's rules. */
export interface OriginalOutline {
  /** Empty if `exceedsItemLimit` is true. */
  entries: OutlineEntry[];
  adjustedEntries: AdjustedEntry[];
  exceedsItemLimit: boolean;
}

/** Keeps the file at `path` open while `callback` runs. */
export async function withFileReader<T>(
  storage: FileStorage,
  path: string,
  callback: (source: ByteSource) => Promise<T>,
): Promise<T> {
  const fileReader = storage.openReader(path);
  try {
    return await callback(fileReader);
  } finally {
    fileReader.close();
  }
}

/** Keeps the draft's PDF open while `callback` runs. */
export function withSourcePdf<T>(
  storage: FileStorage,
  draft: Draft,
  task: Task,
  callback: (pdf: IndexedPdf) => Promise<T>,
): Promise<T> {
  return withFileReader(storage, draft.storedPdfPath, async (source) =>
    callback(await openSourcePdf(storage, draft, source, task)),
  );
}

/** Opens the draft's PDF, which `source` reads. Rebuilds an unusable source index. */
export async function openSourcePdf(
  storage: FileStorage,
  draft: Draft,
  source: ByteSource,
  task: Task,
): Promise<IndexedPdf> {
  const index = readSourceIndex(storage, draft.id);
  if (index !== null) return openIndexedPdf(source, index);

  const pdf = await inspectStoredPdf(source, task);
  try {
    saveSourceIndex(storage, draft.id, pdf.index);
  } catch (error) {
    console.warn(`The source index of draft ${draft.id} was rebuilt but not saved`, error);
  }
  return pdf;
}

export function readOriginalOutline(
  storage: FileStorage,
  draft: Draft,
  options: TaskOptions = {},
): Promise<OriginalOutline> {
  const task = new Task(options);
  return withSourcePdf(storage, draft, task, async ({ reader, pageRefs }) => {
    task.startStage('readingOutline');
    return toOriginalOutline(await readOutline(reader, pageRefs, task));
  });
}

export function toOriginalOutline(outline: PdfOutline): OriginalOutline {
  const exceedsItemLimit = outline.itemCount > MAX_OUTLINE_ITEM_COUNT;
  return { ...adjustImportedEntries(exceedsItemLimit ? [] : outline.entries), exceedsItemLimit };
}

/** Exists only for a source that the native viewer cannot open safely. See viewerCopy.ts. */
export function getViewerCopyPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/viewer.pdf`;
}

/** Returns the file from which the draft's pages are displayed. */
export function getViewerPdfPath(storage: FileStorage, draft: Draft): string {
  const copyPath = getViewerCopyPath(draft.id);
  return storage.getFileSize(copyPath) === null ? draft.storedPdfPath : copyPath;
}
