import { selectEntries } from '@/core/proposal/selectEntries';
import { detectDraftOutline } from '@/services/drafts/draftDetection';
import type { FileStorage } from '@/services/types';

import { importPdfFile } from './importCommand';

/** Imports `FILE.pdf` and returns the detected entries that the Review screen preselects. */
export async function runDetectCommand(
  storage: FileStorage,
  [pdfPath = '']: string[],
): Promise<object> {
  const { draft } = await importPdfFile(storage, pdfPath);
  const startTime = performance.now();
  const { entries } = await detectDraftOutline(storage, draft, {});
  const elapsedMs = performance.now() - startTime;

  const outline = selectEntries(entries, (entry) => entry.isPreselected).map(
    ({ level, title, pageNumber }) => ({ level, title, pageNumber, collapsed: false }),
  );
  return { outline, elapsedMs };
}
