import { formatCsvChunks } from '@/core/outline/formatCsv';
import type { Outline } from '@/core/outline/types';
import type { Task } from '@/core/Task';
import type { FileStorage } from '@/services/types';

/** Writes the CSV index, and returns its size. A failure leaves a partial file. */
export async function writeCsvFile(
  storage: FileStorage,
  path: string,
  outline: Outline,
  task: Task,
): Promise<number> {
  let expectedSize = 0;
  const writer = storage.openWriter(path);
  try {
    for (const chunk of formatCsvChunks(outline)) {
      const bytes = new TextEncoder().encode(chunk);
      writer.writeBytes(expectedSize, bytes);
      expectedSize += bytes.length;
      if (task.isYieldDue()) await task.yieldToEventLoop();
    }
  } finally {
    writer.close();
  }
  const size = storage.getFileSize(path);
  if (size !== expectedSize) {
    throw new Error(`"${path}" must have ${expectedSize} bytes, got ${String(size)}`);
  }
  return size;
}
