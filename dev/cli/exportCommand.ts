import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod';

import { createPageTarget } from '@/core/outline/bookmark';
import type { ExportOptions } from '@/core/outline/types';
import type { Draft } from '@/services/drafts/draftSchema';
import { saveDraftEntries } from '@/services/drafts/saveDraftEntries';
import { exportDraft } from '@/services/exports/exportDraft';
import type { ExportRecord } from '@/services/exports/exportRepository';
import type { FileStorage } from '@/services/types';

import { importPdfFile } from './importCommand';
import { readJsonArgument } from './readJsonArgument';

const outlineFileSchema = z.object({
  outline: z.array(
    z.object({
      level: z.int().min(1),
      title: z.string(),
      pageNumber: z.number().nullable(),
      collapsed: z.boolean().optional(),
      destinationTop: z.number().optional(),
    }),
  ),
  destinationMode: z.enum(['fitPage', 'keepZoom']).default('fitPage'),
});

/** Imports `FILE.pdf` with "Start empty", saves `OUTLINE.json` and exports to `OUTPUT_DIRECTORY`. */
export async function runExportCommand(
  storage: FileStorage,
  [pdfPath = '', outlinePath = '', outputDirectory = '']: string[],
  storageDirectory: string,
): Promise<object> {
  const { outline, destinationMode } = readJsonArgument(outlinePath, outlineFileSchema);
  const { draft } = await importPdfFile(storage, pdfPath);
  const entries = outline.map((entry) => ({
    ...entry,
    target: createPageTarget(entry.pageNumber, entry.destinationTop),
  }));
  saveDraftEntries({ storage, createId: randomUUID }, draft, entries);
  const directories = { storageDirectory, outputDirectory };
  return exportToDirectory(storage, draft, directories, { destinationMode });
}

/** Exports the saved `draft`, and copies both files out of storage. */
export async function exportToDirectory(
  storage: FileStorage,
  draft: Draft,
  { storageDirectory, outputDirectory }: { storageDirectory: string; outputDirectory: string },
  options: Partial<ExportOptions> = {},
): Promise<object> {
  const startTime = performance.now();
  const { pdfRecord, csvRecord } = await exportDraft(
    { storage, createId: randomUUID },
    { draftId: draft.id, fileName: `${draft.name} outlined`, ...options },
  );
  const elapsedMs = performance.now() - startTime;

  function copyToOutputDirectory(record: ExportRecord): string {
    const outputPath = resolve(outputDirectory, record.fileName);
    cpSync(resolve(storageDirectory, record.path), outputPath);
    return outputPath;
  }
  return {
    pdfPath: copyToOutputDirectory(pdfRecord),
    csvPath: copyToOutputDirectory(csvRecord),
    elapsedMs,
  };
}
