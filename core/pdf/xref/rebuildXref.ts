import { PDFName, type PDFDict, type PDFRef } from 'pdf-lib';

import type { Task } from '../../Task';
import type { BufferedSource } from '../BufferedSource';
import { EMPTY_CONTEXT } from '../objects/buildObject';
import { getUnresolved } from '../objects/ObjectResolver';
import { DamagedPdfError, EncryptedPdfError } from '../pdfErrors';
import { PdfReader } from '../PdfReader';
import { readTrailer } from './readXrefTable';
import { scanObjects, type ScanResult } from './scanObjects';
import { MAX_OBJECT_NUMBER, type XrefEntry } from './types';
import { Xref } from './Xref';

const TRAILER_KEYS = ['Root', 'Info', 'ID', 'Encrypt', 'Size'];
/** Each trailer repeats these keys, so the newest ones suffice. */
const MAX_TRAILER_COUNT = 32;

/** Builds the xref from the objects in the file. A later definition replaces an earlier one. */
export async function rebuildXref(source: BufferedSource, task: Task): Promise<Xref> {
  const scan = await scanObjects(source, { start: 0, end: source.size }, task);
  const trailer = mergeTrailers(source, scan.trailerOffsets.slice(-MAX_TRAILER_COUNT));
  if (getUnresolved(trailer, 'Encrypt') !== undefined) throw new EncryptedPdfError();
  const hasObjectStream = scan.objects.some((object) => object.isObjectStream);
  const kind = scan.hasXrefStream || hasObjectStream ? 'stream' : 'table';

  // An object stream's /Length can be a later object, so uncompressed objects are indexed first.
  let xref = Xref.fromEntries(kind, trailer, await indexObjects(scan, null, task));
  if (hasObjectStream) {
    xref = Xref.fromEntries(
      kind,
      trailer,
      await indexObjects(scan, new PdfReader(source, xref), task),
    );
  }

  const reader = new PdfReader(source, xref);
  await reader.loadDict(getUnresolved(trailer, 'Root'), ['Pages'], task);
  if (!reader.hasPageTree()) trailer.set(PDFName.of('Root'), await findCatalog(reader, task));
  return xref;
}

function mergeTrailers(source: BufferedSource, offsets: readonly number[]): PDFDict {
  const mergedTrailer = EMPTY_CONTEXT.obj({});
  for (const offset of offsets) {
    const trailer = readTrailer(source, offset);
    for (const key of TRAILER_KEYS) {
      const value = getUnresolved(trailer, key);
      if (value !== undefined) mergedTrailer.set(PDFName.of(key), value);
    }
  }
  return mergedTrailer;
}

/** Includes the compressed objects if there is a `reader` to decode their streams. */
async function indexObjects(
  scan: ScanResult,
  reader: PdfReader | null,
  task: Task,
): Promise<Map<number, XrefEntry>> {
  const entries = new Map<number, XrefEntry>();
  for (const {
    objectNumber,
    generationNumber,
    offset,
    isTruncated,
    isObjectStream,
  } of scan.objects) {
    // A truncated last object must not replace an earlier, whole revision.
    if (isTruncated) continue;
    const objectStream = isObjectStream ? reader?.getObjectStream(objectNumber) : undefined;
    objectStream?.members.forEach(({ objectNumber: memberNumber }, index) => {
      if (memberNumber === 0 || memberNumber >= MAX_OBJECT_NUMBER) return;
      entries.set(memberNumber, { type: 'compressed', streamObjectNumber: objectNumber, index });
    });
    entries.set(objectNumber, { type: 'uncompressed', offset, generationNumber });
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return entries;
}

/** For a file that has lost its trailer, and with it any /Encrypt entry. */
async function findCatalog(reader: PdfReader, task: Task): Promise<PDFRef> {
  const catalogRefs: PDFRef[] = [];
  await reader.xref.visitEntries(task, (objectNumber) => {
    if (!/\/(?:Catalog|Standard)\b/.test(reader.readObjectText(objectNumber) ?? '')) return;
    const ref = reader.getRef(objectNumber);
    const dict = reader.resolveDict(ref);
    if (reader.getName(dict, 'Filter') === 'Standard') throw new EncryptedPdfError();
    if (reader.getDict(dict, 'Pages') !== undefined) catalogRefs.push(ref);
  });
  const catalogRef = catalogRefs.at(-1);
  if (catalogRef === undefined) throw new DamagedPdfError('No object is a catalog with /Pages');
  return catalogRef;
}
