import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { basename } from 'node:path';

import { UserFacingError } from '@/core/errors';
import { MAX_OUTLINE_ITEM_COUNT } from '@/core/limits';
import { getPageNumber } from '@/core/outline/bookmark';
import { buildOutline } from '@/core/outline/buildOutline';
import { readItems } from '@/services/drafts/draftRepository';
import type { Draft } from '@/services/drafts/draftSchema';
import { importPdf } from '@/services/drafts/importPdf';
import type { FileStorage } from '@/services/types';

/** Imports `FILE.pdf` with "Start from existing outline". */
export async function runImportCommand(
  storage: FileStorage,
  [pdfPath = '']: string[],
): Promise<object> {
  const startTime = performance.now();
  const draft = await importWithOutline(storage, pdfPath);
  const elapsedMs = performance.now() - startTime;

  const outline = buildOutline(readItems(storage, draft.id));

  return {
    pageCount: draft.pageCount,
    outline: outline.map((node) => ({
      level: node.level,
      title: node.title,
      pageNumber: getPageNumber(node),
      collapsed: node.collapsed,
    })),
    elapsedMs,
  };
}

/** Throws `UserFacingError` if the PDF's outline is too large to start from. */
export async function importWithOutline(storage: FileStorage, pdfPath: string): Promise<Draft> {
  const { draft, originalOutline } = await importPdfFile(storage, pdfPath);
  if (originalOutline.exceedsItemLimit) {
    const limit = MAX_OUTLINE_ITEM_COUNT.toLocaleString('en-US');
    throw new UserFacingError(`This outline has more than ${limit} items`, 'Start empty instead.');
  }
  return draft;
}

/** Imports the PDF at a file system path. */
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
