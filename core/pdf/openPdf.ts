import type { PDFRef } from 'pdf-lib';

import type { Task } from '../Task';
import { BufferedSource } from './BufferedSource';
import type { ByteSource } from './ByteSource';
import { takeInventory, type Inventory } from './inventory/takeInventory';
import type { InventoryOptions } from './inventory/visitDefinitions';
import { checkDeclaredPageCount, readPageRefs } from './pageTree';
import { DamagedPdfError, EncryptedPdfError } from './pdfErrors';
import { PdfReader } from './PdfReader';
import { readXref } from './xref/readXref';
import { rebuildXref } from './xref/rebuildXref';
import { deserializeXref, type StoredXref } from './xref/storedXref';

const MAX_HEADER_OFFSET = 1_000_000;

export interface OpenedPdf {
  reader: PdfReader;
  inventory: Inventory;
  pageRefs: PDFRef[];
}

/** Opens a PDF of unknown condition. Rebuilds the xref if it is wrong or if it omits pages. */
export async function openPdf(
  byteSource: ByteSource,
  options: InventoryOptions,
  task: Task,
): Promise<OpenedPdf> {
  task.startStage('verifying');
  const source = skipToHeader(byteSource);
  try {
    const xref = readXref(source);
    if (xref.hasTrailerKey('Encrypt')) throw new EncryptedPdfError();
    return await readStructure(new PdfReader(source, xref), options, task);
  } catch (error) {
    if (!(error instanceof DamagedPdfError)) throw error;
  }
  task.startStage('repairing');
  return readStructure(new PdfReader(source, await rebuildXref(source, task)), options, task);
}

async function readStructure(
  reader: PdfReader,
  options: InventoryOptions,
  task: Task,
): Promise<OpenedPdf> {
  // The inventory of a file that is past the limit would take seconds.
  await checkDeclaredPageCount(reader, task);
  const inventory = await takeInventory(reader, options, task);
  task.startStage('readingPages');
  const pageRefs = await readPageRefs(reader, task, inventory.pageObjectNumbers);
  return { reader, inventory, pageRefs };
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
