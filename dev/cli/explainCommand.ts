import { explainDetection } from '@/core/detection/explainDetection';
import { Task } from '@/core/Task';
import { scanDraft } from '@/services/proposals/proposeFromHeadings';
import type { FileStorage } from '@/services/types';

import { importPdfFile } from './importCommand';

/** Returns the features and the deciding rule of each heading group of `FILE.pdf`. */
export async function runExplainCommand(
  storage: FileStorage,
  [pdfPath = '']: string[],
): Promise<object> {
  const { draft } = await importPdfFile(storage, pdfPath);
  return { groups: await explainDetection(await scanDraft(storage, draft, {}), new Task()) };
}
