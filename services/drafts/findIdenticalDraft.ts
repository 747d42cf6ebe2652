import { CancelledError } from '@/core/errors';
import type { ByteSource } from '@/core/pdf/ByteSource';
import type { Task } from '@/core/Task';
import type { FileStorage } from '@/services/types';

import type { Draft } from './draftSchema';
import { withFileReader } from './sourcePdf';

const CHUNK_BYTES = 262_144;

/** Returns the first of `candidates` whose PDF has the same bytes as that of `draft`, or null. */
export async function findIdenticalDraft(
  storage: FileStorage,
  draft: Draft,
  candidates: readonly Draft[],
  task: Task,
): Promise<Draft | null> {
  for (const candidate of candidates) {
    if (await hasSamePdf(storage, draft, candidate, task)) return candidate;
  }
  return null;
}

/** False if the PDF of `candidate` is missing, truncated or unreadable. */
async function hasSamePdf(
  storage: FileStorage,
  draft: Draft,
  candidate: Draft,
  task: Task,
): Promise<boolean> {
  if (candidate.fileSize !== draft.fileSize) return false;
  try {
    return await withFileReader(storage, draft.storedPdfPath, (first) =>
      withFileReader(storage, candidate.storedPdfPath, (second) =>
        haveEqualBytes(first, second, task),
      ),
    );
  } catch (error) {
    if (error instanceof CancelledError) throw error;
    return false;
  }
}

async function haveEqualBytes(first: ByteSource, second: ByteSource, task: Task): Promise<boolean> {
  if (first.size !== second.size) return false;
  for (let offset = 0; offset < first.size; offset += CHUNK_BYTES) {
    const firstWords = readWords(first, offset);
    const secondWords = readWords(second, offset);
    for (let index = 0; index < firstWords.length; index += 1) {
      if (firstWords[index] !== secondWords[index]) return false;
    }
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed: offset, total: first.size });
  }
  return true;
}

/** Reads one chunk as 32-bit words, padded with zeros. Without a JIT, words compare 3x faster. */
function readWords(source: ByteSource, offset: number): Int32Array {
  const bytes = source.readBytes(offset, CHUNK_BYTES);
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}
