import { z } from 'zod';

import type { PdfIndex } from '@/core/pdf/PdfIndex';
import { readOrQuarantineJsonFile, writeJsonFile } from '@/services/storage/jsonFile';
import type { FileStorage } from '@/services/types';

import { getSourceIndexPath } from './draftPaths';

const numbersSchema = z.array(z.number());
const xrefEntriesSchema = z.array(z.tuple([z.number(), z.number(), z.number()]));

const sourceIndexSchema: z.ZodType<PdfIndex> = z.compile(
  z.object({
    rebuiltXref: z
      .object({
        kind: z.enum(['table', 'stream']),
        trailer: z.string(),
        uncompressedEntries: xrefEntriesSchema,
        compressedEntries: xrefEntriesSchema,
      })
      .nullable(),
    pageObjectNumbers: numbersSchema,
    pageGenerationNumbers: numbersSchema,
    catalogEntries: z.string(),
    erasurePlan: z.object({
      ranges: z.array(z.object({ start: z.number(), end: z.number() })),
      objectStreams: z.array(
        z.object({
          objectNumber: z.number(),
          offset: z.number(),
          outlineObjectNumbers: numbersSchema,
          staleObjectNumbers: numbersSchema,
        }),
      ),
    }),
  }),
);

/** Returns null if the file is missing or corrupt. */
export function readSourceIndex(storage: FileStorage, draftId: string): PdfIndex | null {
  return readOrQuarantineJsonFile(storage, getSourceIndexPath(draftId), sourceIndexSchema);
}

export function saveSourceIndex(storage: FileStorage, draftId: string, index: PdfIndex): void {
  writeJsonFile(storage, getSourceIndexPath(draftId), index);
}
