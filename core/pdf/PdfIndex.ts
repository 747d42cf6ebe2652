import { PDFRef } from 'pdf-lib';

import type { Task } from '../Task';
import type { ByteSource } from './ByteSource';
import { planErasure, type ErasurePlan } from './erasure/planErasure';
import { isSignedPdf } from './isSignedPdf';
import { openPdf, reopenPdf } from './openPdf';
import { readOutline, type PdfOutline } from './outline/readOutline';
import { readPageRefs } from './pageTree';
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
  task.startStage('verifying');
  const reader = await openPdf(source, task);
  const rebuiltXref = reader.xref.offset === null ? await serializeXref(reader.xref, task) : null;

  task.startStage('readingPages');
  const pageRefs = await readPageRefs(reader, task);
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

/** Opens the PDF for which `inspectPdf` returned `index`. */
export function openIndexedPdf(source: ByteSource, index: PdfIndex): IndexedPdf {
  const pageRefs = index.pageObjectNumbers.map((objectNumber, pageIndex) =>
    PDFRef.of(objectNumber, index.pageGenerationNumbers[pageIndex]),
  );
  return { reader: reopenPdf(source, index.rebuiltXref), pageRefs, index };
}
