import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { basename } from 'node:path';

import { UserFacingError } from '@/core/errors';
import { MAX_OUTLINE_ITEM_COUNT } from '@/core/limits';
import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { toStoredItems } from '@/core/outline/buildOutline';
import type { Outline, OutlineEntry } from '@/core/outline/types';
import { saveDraftWithItems } from '@/services/drafts/draftRepository';
import type { Draft } from '@/services/drafts/draftSchema';
import { importPdf } from '@/services/drafts/importPdf';
import type { FileStorage } from '@/services/types';

/** Imports `FILE.pdf` with "Start from existing outline". */
export async function runImportCommand(
  storage: FileStorage,
  [pdfPath = '']: string[],
): Promise<object> {
  const startTime = performance.now();
  const { draft, originalOutline } = await importPdfFile(storage, pdfPath);
  if (originalOutline.exceedsItemLimit) {
    const limit = MAX_OUTLINE_ITEM_COUNT.toLocaleString('en-US');
    throw new UserFacingError(`This outline has more than ${limit} items`, 'Start empty instead.');
  }
  const outline = saveEntries(storage, draft, originalOutline.entries);
  const elapsedMs = performance.now() - startTime;

  return {
    pageCount: draft.pageCount,
    outline: outline.map(({ level, title, pageNumber, collapsed }) => ({
      level,
      title,
      pageNumber,
      collapsed,
    })),
    elapsedMs,
  };
}

/** Imports the PDF at a file system path as an empty draft. */
export function importPdfFile(storage: FileStorage, pdfPath: string): ReturnType<typeof importPdf> {
  return importPdf(
    { storage, createId: randomUUID },
    {
      uri: pdfPath,
      name: basename(pdfPath),
      size: statSync(pdfPath).size,
      release: () => undefined,
    },
  );
}

export function saveEntries(
  storage: FileStorage,
  draft: Draft,
  entries: readonly OutlineEntry[],
): Outline {
  const outline = buildItemsFromEntries(entries, draft.id, randomUUID);
  saveDraftWithItems(storage, draft, toStoredItems(outline));
  return outline;
}
