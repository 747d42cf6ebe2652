import { PDFRef } from 'pdf-lib';

import type { Task } from '../Task';
import { BufferedSource } from './BufferedSource';
import type { ByteSource } from './ByteSource';
import { getUnresolved } from './objects/ObjectResolver';
import { DamagedPdfError, EncryptedPdfError } from './pdfErrors';
import { PdfReader } from './PdfReader';
import { checkXref } from './xref/checkXref';
import { readXref } from './xref/readXref';
import { rebuildXref } from './xref/rebuildXref';

const MAX_HEADER_OFFSET = 1_000_000;

/** Opens a PDF of unknown condition: checks its xref, and rebuilds it if it is damaged. */
export async function openPdf(source: ByteSource, task: Task): Promise<PdfReader> {
  try {
    const reader = openIntactPdf(source);
    await checkXref(reader.source, reader.xref, task);
    const hasIndirectRoot = getUnresolved(reader.xref.trailer, 'Root') instanceof PDFRef;
    if (hasIndirectRoot && reader.getDict(reader.getCatalog(), 'Pages') !== undefined)
      return reader;
  } catch (error) {
    if (!(error instanceof DamagedPdfError)) throw error;
  }
  return openDamagedPdf(source, task);
}

/** Opens a PDF whose xref is known to be correct. This reads only its trailers. */
export function openIntactPdf(source: ByteSource): PdfReader {
  const pdfSource = skipToHeader(source);
  const xref = readXref(pdfSource);
  if (xref.hasTrailerKey('Encrypt')) throw new EncryptedPdfError();
  return new PdfReader(pdfSource, xref);
}

export async function openDamagedPdf(source: ByteSource, task: Task): Promise<PdfReader> {
  const pdfSource = skipToHeader(source);
  task.startStage('repairing');
  return new PdfReader(pdfSource, await rebuildXref(pdfSource, task));
}

/** Offsets count from `%PDF`, whatever precedes it (ISO 32000-2, 7.5.2). */
function skipToHeader(source: ByteSource): BufferedSource {
  const wholeSource = new BufferedSource(source);
  const header = wholeSource.findPattern(/%PDF-/, 0, MAX_HEADER_OFFSET);
  if (header === undefined) throw new DamagedPdfError('The file has no %PDF- header');
  return header.start === 0 ? wholeSource : new BufferedSource(source, header.start);
}
