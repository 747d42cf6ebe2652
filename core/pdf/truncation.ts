import { PDFArray, PDFDict, PDFRef, type PDFObject } from 'pdf-lib';

import type { Task } from '../Task';
import { decodeLatin1 } from './bytes';
import type { ByteSource } from './ByteSource';
import type { ObjectLocations } from './inventory/locateObjects';
import { LazyStream } from './objects/LazyStream';
import { readObjectAt } from './objects/objectSyntax';
import type { OpenedPdf } from './openPdf';
import type { PdfReader } from './PdfReader';

/** Viewers search this far for `%PDF` and for `%%EOF`. */
const MARKER_SEARCH_BYTES = 1024;

/** These lead to other pages, or to data that a page does not display. */
const NON_CONTENT_KEYS = new Set(
  ['Kids', 'P', 'Dest', 'A', 'AA', 'B', 'Thumb', 'Metadata', 'PieceInfo'].map((key) => `/${key}`),
);

export function hasEndMarker(source: ByteSource): boolean {
  return hasMarker(source, Math.max(0, source.size - MARKER_SEARCH_BYTES), '%%EOF');
}

/** Tells whether the file starts as a PDF does, but does not end as one. */
export function isUnfinishedPdf(source: ByteSource): boolean {
  return hasMarker(source, 0, '%PDF-') && !hasEndMarker(source);
}

function hasMarker(source: ByteSource, offset: number, marker: string): boolean {
  return decodeLatin1(source.readBytes(offset, MARKER_SEARCH_BYTES)).includes(marker);
}

/**
 * Tells whether the file is cut off before the end of an object that a page displays. In a whole
 * file, a reference to a missing object is its producer's fault, which viewers tolerate.
 */
export async function hasLostPageContent(
  { reader, inventory, pageRefs }: OpenedPdf,
  task: Task,
): Promise<boolean> {
  if (reader.xref.offset !== null || hasXrefAfterLastObject(reader, inventory.locations)) {
    return false;
  }

  const visitedRefs = new Set<PDFRef>();
  const pendingValues: PDFObject[] = [...pageRefs];
  for (let value = pendingValues.pop(); value !== undefined; value = pendingValues.pop()) {
    if (value instanceof PDFRef) {
      if (visitedRefs.has(value) || value.objectNumber === 0) continue;
      visitedRefs.add(value);
      await reader.preloadObject(value, task);
      if (isLost(reader, value)) return true;
    }
    for (const child of listContentValues(reader.resolve(value))) pendingValues.push(child);
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return false;
}

function hasXrefAfterLastObject(reader: PdfReader, { offsets }: ObjectLocations): boolean {
  const lastOffset = offsets.at(-1) ?? 0;
  const lastObject = readObjectAt(reader.source, lastOffset);
  const isStream = lastObject instanceof LazyStream;
  if (isStream && reader.getName(lastObject.dict, 'Type') === 'XRef') return true;
  const searchStart = isStream ? reader.getStreamRange(lastObject).end : lastOffset;
  return reader.source.findPattern(/[\r\n](?:xref|trailer|%%EOF)/g, searchStart) !== undefined;
}

function isLost(reader: PdfReader, ref: PDFRef): boolean {
  const value = reader.resolve(ref);
  if (value instanceof LazyStream) return reader.getStreamRange(value).end === reader.source.size;
  return reader.xref.getEntry(ref.objectNumber) === undefined;
}

/** A stream whose data is whole does not need its indirect /Length. */
function listContentValues(value: PDFObject | undefined): PDFObject[] {
  if (value instanceof PDFArray) return value.asArray();
  const dict = value instanceof LazyStream ? value.dict : value;
  if (!(dict instanceof PDFDict)) return [];
  return [...dict.asMap()]
    .filter(([key]) => key.asString() !== '/Length' && !NON_CONTENT_KEYS.has(key.asString()))
    .map(([, child]) => child);
}
