import { PDFRef } from 'pdf-lib';

import type { Task } from '../Task';
import type { ByteSource } from './ByteSource';
import { planErasure, type ErasurePlan } from './erasure/planErasure';
import { isSignedPdf } from './isSignedPdf';
import { openPdf, reopenPdf, repairPdf } from './openPdf';
import { readOutline, type PdfOutline } from './outline/readOutline';
import { readPageRefs } from './pageTree';
import { DamagedPdfError } from './pdfErrors';
import type { PdfReader } from './PdfReader';
import { formatCatalogEntries } from './update/formatEntries';
import { serializeXref, type StoredXref } from './xref/storedXref';

/** What one full inspection learns about a PDF, as plain data, so that no export repeats it. */
export interface PdfIndex {
  /** Null if the file's own xref is correct. */
  rebuiltXref: StoredXref | null;
  pageObjectNumbers: number[];
  pageGenerationNumbers: number[];
  /** The catalog's entries except /Outlines, in PDF syntax with one character per byte. */
  catalogEntries: string;
  /** Where the existing outline is. Empty for a signed PDF, whose bytes must not change. */
  erasurePlan: ErasurePlan;
}

export interface IndexedPdf {
  reader: PdfReader;
  pageRefs: PDFRef[];
  index: PdfIndex;
}

export interface InspectedPdf extends IndexedPdf {
  outline: PdfOutline;
  isSigned: boolean;
}

/** Reads a PDF for the first time. Throws `UserFacingError` if the app cannot work with it. */
export async function inspectPdf(source: ByteSource, task: Task): Promise<InspectedPdf> {
  const { reader, pageRefs } = await openPageTree(source, task);
  const rebuiltXref = reader.xref.offset === null ? await serializeXref(reader.xref, task) : null;
  const isSigned = await isSignedPdf(reader, task);

  task.startStage('readingOutline');
  const outline = await readOutline(reader, pageRefs, task);
  const index: PdfIndex = {
    rebuiltXref,
    pageObjectNumbers: pageRefs.map((pageRef) => pageRef.objectNumber),
    pageGenerationNumbers: pageRefs.map((pageRef) => pageRef.generationNumber),
    catalogEntries: formatCatalogEntries(reader),
    erasurePlan: isSigned
      ? { ranges: [], objectStreams: [] }
      : await planErasure(reader, outline, task),
  };
  return { reader, pageRefs, index, outline, isSigned };
}

async function openPageTree(source: ByteSource, task: Task): Promise<Omit<IndexedPdf, 'index'>> {
  task.startStage('verifying');
  const reader = await openPdf(source, task);
  task.startStage('readingPages');
  try {
    return { reader, pageRefs: await readPageRefs(reader, task) };
  } catch (error) {
    if (!(error instanceof DamagedPdfError) || reader.xref.offset === null) throw error;
  }
  // An xref whose entries are all correct can still omit pages.
  const repairedReader = await repairPdf(reader.source, task);
  return { reader: repairedReader, pageRefs: await readPageRefs(repairedReader, task) };
}

/** Opens the PDF for which `inspectPdf` returned `index`. */
export function openIndexedPdf(source: ByteSource, index: PdfIndex): IndexedPdf {
  const pageRefs = index.pageObjectNumbers.map((objectNumber, pageIndex) =>
    PDFRef.of(objectNumber, index.pageGenerationNumbers[pageIndex]),
  );
  return { reader: reopenPdf(source, index.rebuiltXref), pageRefs, index };
}
