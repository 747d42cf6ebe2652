import type { ExportRecord } from '@/services/exports/exportRepository';

/** The files of one export that have not been deleted. */
export interface ExportPair extends Pick<ExportRecord, 'pairId' | 'draftId' | 'createdAt'> {
  records: ExportRecord[];
}

/** Keeps the order of `records`. */
export function groupExportPairs(records: readonly ExportRecord[]): ExportPair[] {
  const pairsById = new Map<string, ExportPair>();
  for (const record of records) {
    const { pairId, draftId, createdAt } = record;
    const pair = pairsById.get(pairId) ?? { pairId, draftId, createdAt, records: [] };
    pair.records.push(record);
    pairsById.set(pairId, pair);
  }
  return [...pairsById.values()];
}
