import type { PDFObject } from 'pdf-lib';

import type { Task } from '@/core/Task';

import { LazyStream } from '../objects/LazyStream';
import { DamagedPdfError, StreamLimitError } from '../pdfErrors';
import type { PdfReader } from '../PdfReader';

/** A missing, damaged or oversized stream has no data, so that the other pages stay readable. */
export async function readStreamOrEmpty(
  reader: PdfReader,
  value: PDFObject | undefined,
  task: Task,
  maxEncodedBytes?: number,
): Promise<Uint8Array> {
  const stream = reader.resolve(value);
  try {
    if (stream instanceof LazyStream) {
      return await reader.readStreamData(stream, task, maxEncodedBytes);
    }
  } catch (error) {
    if (!(error instanceof DamagedPdfError || error instanceof StreamLimitError)) throw error;
  }
  return new Uint8Array(0);
}
