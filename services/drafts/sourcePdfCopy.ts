import type { BufferedSource } from '@/core/pdf/BufferedSource';
import type { ByteSink } from '@/core/pdf/ByteSink';
import type { IndexedPdf } from '@/core/pdf/PdfIndex';
import { applyOutlineUpdate, type OutlineUpdate } from '@/core/pdf/update/outlineUpdate';
import { verifyOutlineUpdate } from '@/core/pdf/update/verifyOutlineUpdate';
import type { Task } from '@/core/Task';
import type { FileStorage } from '@/services/types';

import { withFileReader } from './sourcePdf';

const COPY_CHUNK_BYTES = 1_048_576;

interface CopyRequest {
  /** The open file at `sourcePath`. */
  pdf: IndexedPdf;
  update: OutlineUpdate;
  sourcePath: string;
  destinationPath: string;
}

/** Writes and verifies a copy of a PDF with `update` applied. A failure leaves a partial file. */
export async function writeUpdatedCopy(
  storage: FileStorage,
  { pdf, update, sourcePath, destinationPath }: CopyRequest,
  task: Task,
): Promise<void> {
  task.startStage('copying');
  const { source } = pdf.reader;
  // A native copy cannot leave out the bytes before `%PDF`.
  const isNativeCopy = source.startOffset === 0;
  if (isNativeCopy) await storage.copyFile(sourcePath, destinationPath);

  const writer = storage.openWriter(destinationPath);
  try {
    if (!isNativeCopy) await copyInChunks(source, writer, task);
    task.throwIfCancelled();
    const copiedSize = storage.getFileSize(destinationPath);
    if (copiedSize !== source.size) {
      throw new Error(`The copy must have ${source.size} bytes, got ${String(copiedSize)}`);
    }
    await applyOutlineUpdate(pdf, update, writer, task);
  } finally {
    writer.close();
  }

  task.startStage('verifying');
  await withFileReader(storage, destinationPath, (result) =>
    verifyOutlineUpdate(result, update, task),
  );
}

async function copyInChunks(source: BufferedSource, sink: ByteSink, task: Task): Promise<void> {
  for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTES) {
    sink.writeBytes(offset, source.readBytes(offset, COPY_CHUNK_BYTES));
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed: offset, total: source.size });
  }
}
