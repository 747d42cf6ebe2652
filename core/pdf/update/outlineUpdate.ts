// An export is a copy of the source with its outline erased and an incremental update appended
// (ISO 32000-1, 7.5.6). Every other byte stays, so links, forms, tags and signatures survive.

import type { DestinationMode, OutlineEntry } from '../../outline/types';
import type { Task } from '../../Task';
import type { ByteSink } from '../ByteSink';
import { eraseRanges } from '../erasure/eraseRanges';
import { rewriteObjectStream } from '../erasure/rewriteObjectStream';
import { formatDestination } from '../outline/formatDestination';
import { writeOutline } from '../outline/writeOutline';
import type { IndexedPdf } from '../PdfIndex';
import type { PdfReader } from '../PdfReader';
import { MAX_OBJECT_NUMBER } from '../xref/types';
import { UpdateBuffer } from './UpdateBuffer';
import { writeXref } from './writeXref';

export interface OutlineUpdate {
  entries: readonly OutlineEntry[];
  chunks: readonly Uint8Array[];
  /** The offset of the first chunk: the source's size from `%PDF` on. */
  startOffset: number;
  /** The size of the finished file. */
  endOffset: number;
}

/** Builds the bytes that replace the outline of `pdf` with the depth-first `entries`. */
export async function buildOutlineUpdate(
  pdf: IndexedPdf,
  entries: readonly OutlineEntry[],
  destinationMode: DestinationMode,
  task: Task,
): Promise<OutlineUpdate> {
  const { reader, index } = pdf;
  const update = new UpdateBuffer(reader.source.size, getFirstUnusedObjectNumber(reader));
  update.addText('\n');

  for (const erasure of index.erasurePlan.objectStreams) {
    rewriteObjectStream(reader, erasure, update);
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }

  let catalogEntries = index.catalogEntries;
  if (entries.length > 0) {
    const format = (entry: OutlineEntry): string => formatDestination(pdf, entry, destinationMode);
    catalogEntries += `/Outlines ${await writeOutline(update, entries, format, task)} 0 R`;
  }
  const catalogRef = reader.getCatalogRef();
  update.addObject(catalogRef.objectNumber, `<<${catalogEntries}>>`, catalogRef.generationNumber);

  await writeXref(reader, update, task);
  return {
    entries,
    chunks: update.getChunks(),
    startOffset: reader.source.size,
    endOffset: update.getOffset(),
  };
}

/** `sink` holds a copy of `pdf` from `%PDF` on. */
export async function applyOutlineUpdate(
  pdf: IndexedPdf,
  update: OutlineUpdate,
  sink: ByteSink,
  task: Task,
): Promise<void> {
  await eraseRanges(pdf.reader.source, sink, pdf.index.erasurePlan.ranges, task);
  let offset = update.startOffset;
  for (const chunk of update.chunks) {
    sink.writeBytes(offset, chunk);
    offset += chunk.length;
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
}

/** /Size can be too small or absurdly large, so it only counts when it is plausible. */
function getFirstUnusedObjectNumber(reader: PdfReader): number {
  const declaredSize = reader.getNumber(reader.xref.trailer, 'Size') ?? 0;
  const isPlausible = Number.isInteger(declaredSize) && declaredSize < MAX_OBJECT_NUMBER / 2;
  return Math.max(reader.xref.getSize(), isPlausible ? declaredSize : 0);
}
