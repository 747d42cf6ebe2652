import { z } from 'zod';

import type { DocumentScan } from '@/core/detection/scan/types';
import { MAX_OUTLINE_LEVEL } from '@/core/limits';
import { getPageNumber } from '@/core/outline/bookmark';
import { applyCorrections } from '@/core/proposal/applyCorrections';
import { findEntry } from '@/core/proposal/findEntry';
import { getCheckedEntries } from '@/core/proposal/getCheckedEntries';
import type { Correction, ReviewRow } from '@/core/proposal/types';
import {
  findSimilarEntries,
  proposeFromHeadings,
  scanDraft,
} from '@/services/proposals/proposeFromHeadings';
import type { FileStorage } from '@/services/types';

import { importPdfFile } from './importCommand';
import { readJsonArgument } from './readJsonArgument';

const userActionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['include', 'exclude']),
    pageNumber: z.int().nullable(),
    title: z.string(),
  }),
  z.object({ kind: z.literal('maxLevel'), level: z.int().min(1) }),
]);
export type UserAction = z.infer<typeof userActionSchema>;
const correctionsFileSchema = z.object({ corrections: z.array(userActionSchema) });

/** Imports `FILE.pdf` and returns the rows that are checked in Review after the corrections. */
export async function runDetectCommand(
  storage: FileStorage,
  [pdfPath = '', correctionsPath]: string[],
): Promise<object> {
  const actions = correctionsPath
    ? readJsonArgument(correctionsPath, correctionsFileSchema).corrections
    : [];
  const { draft } = await importPdfFile(storage, pdfPath);
  const startTime = performance.now();
  const scan = await scanDraft(storage, draft, {});
  const outline = await detectWithActions(scan, actions);
  return { outline, elapsedMs: performance.now() - startTime };
}

/** Returns the rows that are checked in Review after the user's `actions`. */
export async function detectWithActions(
  scan: DocumentScan,
  actions: readonly UserAction[],
): Promise<{ level: number; title: string; pageNumber: number | null; collapsed: boolean }[]> {
  const proposal = await proposeFromHeadings(scan, {});
  const corrections: Correction[] = [];
  const getRows = (): readonly ReviewRow[] =>
    proposal ? applyCorrections(proposal, corrections, scan.pages.length).rows : [];
  for (const action of actions) {
    const correction = await toCorrection(scan, action, getRows());
    if (correction) corrections.push(correction);
  }
  return getCheckedEntries(getRows()).map((entry) => ({
    level: Math.min(entry.level, MAX_OUTLINE_LEVEL),
    title: entry.title,
    pageNumber: getPageNumber(entry),
    collapsed: false,
  }));
}

/** Resolves to null if the action names no line or row of its page. */
async function toCorrection(
  scan: DocumentScan,
  action: UserAction,
  rows: readonly ReviewRow[],
): Promise<Correction | null> {
  if (action.kind === 'maxLevel') return action;
  const { pageNumber, title } = action;
  if (action.kind === 'include') {
    if (pageNumber === null) return null;
    const similar = await findSimilarEntries(scan, { pageNumber, title }, {});
    return similar && { kind: 'include', ...similar };
  }
  const checkedEntries = rows.filter((row) => row.isChecked).map((row) => row.entry);
  const match = findEntry(checkedEntries, pageNumber, title);
  return match ? { kind: 'checkGroup', groupId: match.groupId, isChecked: false } : null;
}
