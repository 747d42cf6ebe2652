import { PDFRef } from 'pdf-lib';

import type { Task } from '../Task';
import type { ByteSource } from './ByteSource';
import { planErasure, type ErasurePlan } from './erasure/planErasure';
import { isArchive } from './isArchive';
import { isSignedPdf } from './isSignedPdf';
import { formatEntries, formatEntry } from './objects/formatObject';
import { getUnresolved } from './objects/ObjectResolver';
import { openPdf, reopenPdf, type OpenedPdf } from './openPdf';
import { readOutline, type PdfOutline } from './outline/readOutline';
import { ArchiveError, DamagedPdfError, IncompletePdfError } from './pdfErrors';
import type { PdfReader } from './PdfReader';
import { hasLostPageContent, isUnfinishedPdf } from './truncation';
import { findReplaceableUpdate, type ReplaceableUpdate } from './update/findReplaceableUpdate';
import { serializeXref, type StoredXref } from './xref/storedXref';

/** What one full inspection learns about a PDF, as plain data, so that no export repeats it. */
export interface PdfIndex {
  /** Null if the file's own xref is correct. */
  rebuiltXref: StoredXref | null;
  firstUnusedObjectNumber: number;
  pageObjectNumbers: number[];
  pageGenerationNumbers: number[];
  /** The catalog's entries except /Outlines and /PageMode, with one character per byte. */
  catalogEntries: string;
  /** Empty if the catalog has no /PageMode. */
  pageModeEntry: string;
  /** Where the file's outlines are. Empty for a signed PDF, whose bytes must not change. */
  erasurePlan: ErasurePlan;
  replaceableUpdate: ReplaceableUpdate | null;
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
  if (isArchive(source)) throw new ArchiveError();
  const pdf = await openPdf(source, { skipsOversizedStreams: false }, task).catch(
    (error: unknown) => {
      const isIncomplete = error instanceof DamagedPdfError && isUnfinishedPdf(source);
      throw isIncomplete ? new IncompletePdfError({ cause: error }) : error;
    },
  );
  if (await hasLostPageContent(pdf, task)) throw new IncompletePdfError();
  return indexPdf(pdf, task);
}

/** Reads the PDF of an existing draft, which a release with fewer checks may have imported. */
export async function inspectStoredPdf(source: ByteSource, task: Task): Promise<InspectedPdf> {
  return indexPdf(await openPdf(source, { skipsOversizedStreams: true }, task), task);
}

async function indexPdf(
  { reader, inventory, pageRefs }: OpenedPdf,
  task: Task,
): Promise<InspectedPdf> {
  const rebuiltXref = reader.xref.offset === null ? await serializeXref(reader.xref, task) : null;
  const isSigned = await isSignedPdf(reader, task);

  task.startStage('readingOutline');
  const outline = await readOutline(reader, pageRefs, task);
  const catalog = reader.getCatalog();
  const pageMode = getUnresolved(catalog, 'PageMode');
  // An update that overwrites another also continues its numbering, which must be free to use.
  const canOverwrite = !isSigned && inventory.firstUnusedObjectNumber === reader.xref.getSize();
  const index: PdfIndex = {
    rebuiltXref,
    firstUnusedObjectNumber: inventory.firstUnusedObjectNumber,
    pageObjectNumbers: pageRefs.map((pageRef) => pageRef.objectNumber),
    pageGenerationNumbers: pageRefs.map((pageRef) => pageRef.generationNumber),
    catalogEntries: formatEntries(catalog, ['Outlines', 'PageMode']),
    pageModeEntry: pageMode === undefined ? '' : formatEntry('/PageMode', pageMode),
    erasurePlan: isSigned
      ? { ranges: [], objectStreams: [], targetObjects: [] }
      : await planErasure(reader, inventory, outline, task),
    replaceableUpdate: canOverwrite ? await findReplaceableUpdate(reader, outline, task) : null,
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
