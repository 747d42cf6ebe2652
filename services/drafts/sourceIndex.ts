import { z } from 'zod';

import type { PdfIndex } from '@/core/pdf/PdfIndex';
import { readDerivedJsonFile, writeJsonFile } from '@/services/storage/jsonFile';
import type { FileStorage } from '@/services/types';

import { getSourceIndexPath } from './draftPaths';

/** Increase it when `inspectPdf` would compute another index, so that stored ones are rebuilt. */
const INDEX_VERSION = 3;

const numbersSchema = z.array(z.number());
const xrefEntriesSchema = z.array(z.tuple([z.number(), z.number(), z.number()]));

const sourceIndexSchema: z.ZodType<PdfIndex> = z.compile(
  z.object({
    indexVersion: z.literal(INDEX_VERSION),
    rebuiltXref: z
      .object({
        kind: z.enum(['table', 'stream']),
        trailer: z.string(),
        uncompressedEntries: xrefEntriesSchema,
        compressedEntries: xrefEntriesSchema,
      })
      .nullable(),
    firstUnusedObjectNumber: z.number(),
    pageObjectNumbers: numbersSchema,
    pageGenerationNumbers: numbersSchema,
    catalogEntries: z.string(),
    pageModeEntry: z.string(),
    replaceableUpdate: z
      .object({
        startOffset: z.number(),
        firstObjectNumber: z.number(),
        previousXrefOffset: z.number(),
        retainedObjectNumbers: numbersSchema,
      })
      .nullable(),
    erasurePlan: z.object({
      ranges: z.array(
        z.object({ start: z.number(), end: z.number(), targetNumber: z.number().optional() }),
      ),
      objectStreams: z.array(
        z.object({
          objectNumber: z.number(),
          start: z.number(),
          end: z.number(),
          memberNumbers: z.array(z.number().nullable()),
          erasedIndexes: numbersSchema,
        }),
      ),
      targetObjects: z.array(z.tuple([z.number(), numbersSchema])),
    }),
  }),
);

/** Returns null if the file is missing, damaged or from another version. */
export function readSourceIndex(storage: FileStorage, draftId: string): PdfIndex | null {
  return readDerivedJsonFile(storage, getSourceIndexPath(draftId), sourceIndexSchema);
}

export function saveSourceIndex(storage: FileStorage, draftId: string, index: PdfIndex): void {
  writeJsonFile(storage, getSourceIndexPath(draftId), { indexVersion: INDEX_VERSION, ...index });
}
