import type { Task } from '../Task';
import { BufferedSource } from './BufferedSource';
import type { ByteSource } from './ByteSource';
import { checkDeclaredPageCount } from './pageTree';
import { DamagedPdfError, EncryptedPdfError } from './pdfErrors';
import { PdfReader } from './PdfReader';
import { checkXref } from './xref/checkXref';
import { readXref } from './xref/readXref';
import { rebuildXref } from './xref/rebuildXref';
import { deserializeXref, type StoredXref } from './xref/storedXref';

const MAX_HEADER_OFFSET = 1_000_000;

/** Opens a PDF of unknown condition: checks its xref, and rebuilds it if it is damaged. */
export async function openPdf(byteSource: ByteSource, task: Task): Promise<PdfReader> {
  const source = skipToHeader(byteSource);
  try {
    const xref = readXref(source);
    if (xref.hasTrailerKey('Encrypt')) throw new EncryptedPdfError();
    const reader = new PdfReader(source, xref);
    // Checking the xref of a file that is past the limit would take seconds.
    checkDeclaredPageCount(reader);
    await checkXref(source, xref, task);
    if (reader.hasPageTree()) return reader;
  } catch (error) {
    if (!(error instanceof DamagedPdfError)) throw error;
  }
  return repairPdf(source, task);
}

export async function repairPdf(source: BufferedSource, task: Task): Promise<PdfReader> {
  task.startStage('repairing');
  return new PdfReader(source, await rebuildXref(source, task));
}

/** Opens a PDF without checking it. `rebuiltXref` is null if the file's own xref is correct. */
export function reopenPdf(byteSource: ByteSource, rebuiltXref: StoredXref | null): PdfReader {
  const source = skipToHeader(byteSource);
  return new PdfReader(source, rebuiltXref ? deserializeXref(rebuiltXref) : readXref(source));
}

/** Offsets count from `%PDF`, whatever precedes it (ISO 32000-2, 7.5.2). */
function skipToHeader(byteSource: ByteSource): BufferedSource {
  const source = new BufferedSource(byteSource);
  const header = source.findPattern(/%PDF-/g, 0, MAX_HEADER_OFFSET);
  if (header === undefined) throw new DamagedPdfError('The file has no %PDF- header');
  return header.start === 0 ? source : new BufferedSource(byteSource, header.start);
}
