// A pair exists exactly when its exportRecords.json does: an export writes that file last, and a
// deletion removes it first. No deletion has to update it, so none needs free space.

import { z } from 'zod';

import { groupBy } from '@/core/collections';
import { DRAFTS_DIRECTORY } from '@/services/drafts/draftPaths';
import { deleteJsonFile, readJsonFile, writeJsonFile } from '@/services/storage/jsonFile';
import type { FileStorage } from '@/services/types';

const EXPORTS_DIRECTORY = 'exports';
const RECORDS_FILE_NAME = 'exportRecords.json';

const exportRecordSchema = z.object({
  id: z.string(),
  /** Null once the draft has been deleted. */
  draftId: z.string().nullable(),
  /** The draft's name, for display after its deletion. Format 1 did not record it. */
  documentName: z.string().optional(),
  /** Links the PDF and the CSV that were exported together. */
  pairId: z.string(),
  kind: z.enum(['pdf', 'csv']),
  fileName: z.string(),
  /** Relative to the storage root. */
  path: z.string(),
  size: z.int(),
  itemCount: z.int(),
  createdAt: z.iso.datetime(),
});

const recordsFileSchema = z.object({ records: z.array(exportRecordSchema) });

export type ExportRecord = z.infer<typeof exportRecordSchema>;

interface ExportListing {
  records: ExportRecord[];
  corruptPairIds: string[];
}

export function getExportDirectory(pairId: string): string {
  return `${EXPORTS_DIRECTORY}/${pairId}`;
}

/** Also returns the IDs of exports that are in progress. */
export function listPairIds(storage: FileStorage): string[] {
  return storage.listDirectory(EXPORTS_DIRECTORY);
}

/** Completes an export. `records` describe the files of one pair, which are already written. */
export function saveExportRecords(
  storage: FileStorage,
  records: readonly [ExportRecord, ...ExportRecord[]],
): void {
  writeJsonFile(storage, getRecordsPath(records[0].pairId), { records });
}

/** Returns the records whose file exists, newest first. A pair with a truncated file is corrupt. */
export function listExports(storage: FileStorage): ExportListing {
  const draftIds = new Set<string | null>(storage.listDirectory(DRAFTS_DIRECTORY));
  const stored = readStoredRecords(storage);
  const corruptPairIds = new Set(stored.corruptPairIds);
  const existingRecords: ExportRecord[] = [];
  for (const record of stored.records) {
    const size = storage.getFileSize(record.path);
    if (size === record.size) existingRecords.push(record);
    else if (size !== null) corruptPairIds.add(record.pairId);
  }
  const records = existingRecords
    .filter((record) => !corruptPairIds.has(record.pairId))
    .map((record) => (draftIds.has(record.draftId) ? record : { ...record, draftId: null }))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return { records, corruptPairIds: [...corruptPairIds] };
}

/** Deletes one file, and its pair's directory if no other export remains in it. */
export function deleteExport(storage: FileStorage, record: ExportRecord): void {
  const hasSibling = readPairRecords(storage, record.pairId).some(
    (other) => other.id !== record.id && hasFile(storage, other),
  );
  if (hasSibling) {
    storage.deletePath(record.path);
  } else {
    deleteExportPair(storage, record.pairId);
  }
}

/** Also deletes a corrupt or incomplete pair. */
export function deleteExportPair(storage: FileStorage, pairId: string): void {
  deleteJsonFile(storage, getRecordsPath(pairId));
  storage.deletePath(getExportDirectory(pairId));
}

/** Keeps corrupt pairs, because their draft is unknown. */
export function deleteExportsOfDraft(storage: FileStorage, draftId: string): void {
  for (const pairId of readPairsOfDraft(storage, draftId).keys()) deleteExportPair(storage, pairId);
}

export function setDocumentNameOfExports(
  storage: FileStorage,
  draftId: string,
  documentName: string,
): void {
  for (const [pairId, storedRecords] of readPairsOfDraft(storage, draftId)) {
    if (storedRecords.every((record) => record.documentName === documentName)) continue;
    const records = storedRecords.map((record) => ({ ...record, documentName }));
    writeJsonFile(storage, getRecordsPath(pairId), { records });
  }
}

/** Tells a pair, intact or corrupt, from an unfinished export or deletion. */
export function isExportDirectory(entryNames: readonly string[]): boolean {
  return entryNames.includes(RECORDS_FILE_NAME);
}

/** Returns the draft's records by pair ID. */
function readPairsOfDraft(storage: FileStorage, draftId: string): Map<string, ExportRecord[]> {
  const records = readStoredRecords(storage).records.filter((record) => record.draftId === draftId);
  return groupBy(records, (record) => record.pairId);
}

function readStoredRecords(storage: FileStorage): ExportListing {
  const listing: ExportListing = { records: [], corruptPairIds: [] };
  for (const pairId of listPairIds(storage)) {
    try {
      listing.records.push(...readPairRecords(storage, pairId));
    } catch {
      listing.corruptPairIds.push(pairId);
    }
  }
  return listing;
}

function readPairRecords(storage: FileStorage, pairId: string): ExportRecord[] {
  return readJsonFile(storage, getRecordsPath(pairId), recordsFileSchema)?.records ?? [];
}

function getRecordsPath(pairId: string): string {
  return `${getExportDirectory(pairId)}/${RECORDS_FILE_NAME}`;
}

function hasFile(storage: FileStorage, record: ExportRecord): boolean {
  return storage.getFileSize(record.path) !== null;
}
