// An export is a copy of the source with its outline erased and an incremental update appended
// (ISO 32000-1, 7.5.6). Every other byte stays, so links, forms, tags and signatures survive.

import type { ExportOptions, OutlineEntry } from '../../outline/types';
import type { Task } from '../../Task';
import type { ByteSink } from '../ByteSink';
import { eraseRanges } from '../erasure/eraseRanges';
import { excludeKeptTargets } from '../erasure/excludeKeptTargets';
import { rewriteObjectStreams } from '../erasure/rewriteObjectStreams';
import type { ByteRange } from '../objects/parseObject';
import { formatBookmark, getExportedTitle } from '../outline/formatBookmark';
import { writeOutline } from '../outline/writeOutline';
import type { IndexedPdf } from '../PdfIndex';
import { getListedSize } from '../xref/Xref';
import { UpdateBuffer } from './UpdateBuffer';
import { writeXref } from './writeXref';

export interface OutlineUpdate {
  /** Of the first and the last top-level item. Undefined for an empty outline. */
  firstTitle: string | undefined;
  lastTitle: string | undefined;
  /** The objects of the source to overwrite. */
  erasedRanges: readonly ByteRange[];
  chunks: readonly Uint8Array[];
  /** The offset of the first chunk, from `%PDF` on. */
  startOffset: number;
  /** The size of the finished file. */
  endOffset: number;
}

/** Builds the bytes that replace the outline of `pdf` with the depth-first `entries`. */
export async function buildOutlineUpdate(
  pdf: IndexedPdf,
  entries: readonly OutlineEntry[],
  options: ExportOptions,
  task: Task,
): Promise<OutlineUpdate> {
  const { reader, index } = pdf;
  const startOffset = index.replaceableUpdate?.startOffset ?? reader.source.size;
  const update = startUpdate(pdf, startOffset);
  const erasure = await excludeKeptTargets(index.erasurePlan, entries, options, task);
  await rewriteObjectStreams(reader, erasure.objectStreams, update, task);

  const showsOutline = options.showsOutlineOnOpen && entries.length > 0;
  let catalogEntries =
    index.catalogEntries + (showsOutline ? '/PageMode/UseOutlines' : index.pageModeEntry);
  if (entries.length > 0) {
    // A page inherits its geometry from the page tree's root, which can be very large.
    if (options.destinationMode === 'keepZoom') {
      await reader.loadDict(reader.getCatalogRef(), ['Pages'], task);
    }
    const format = (entry: OutlineEntry): string => formatBookmark(pdf, entry, options);
    catalogEntries += `/Outlines ${await writeOutline(update, entries, format, task)} 0 R`;
  }
  const catalogRef = reader.getCatalogRef();
  update.addObject(catalogRef.objectNumber, `<<${catalogEntries}>>`, catalogRef.generationNumber);

  const previousXrefOffset = index.replaceableUpdate?.previousXrefOffset ?? reader.xref.offset;
  await writeXref(reader, update, previousXrefOffset, task);
  const firstEntry = entries[0];
  const lastEntry = entries.findLast((entry) => entry.level === 1);
  return {
    firstTitle: firstEntry && getExportedTitle(firstEntry, options),
    lastTitle: lastEntry && getExportedTitle(lastEntry, options),
    erasedRanges: [...erasure.ranges, ...erasure.objectStreams],
    chunks: update.getChunks(),
    startOffset,
    endOffset: update.getOffset(),
  };
}

function startUpdate({ reader, index }: IndexedPdf, startOffset: number): UpdateBuffer {
  const { replaceableUpdate } = index;
  const previousSections = reader.xref.sections.slice(replaceableUpdate ? 1 : 0);
  const update = new UpdateBuffer(
    startOffset,
    replaceableUpdate?.firstObjectNumber ?? index.firstUnusedObjectNumber,
    getListedSize(previousSections),
  );
  update.addText('\n');
  for (const objectNumber of replaceableUpdate?.retainedObjectNumbers ?? []) {
    const entry = reader.xref.getEntry(objectNumber);
    if (entry !== undefined) update.entries.set(objectNumber, entry);
  }
  return update;
}

/** `sink` holds a copy of `pdf` from `%PDF` on. */
export async function applyOutlineUpdate(
  pdf: IndexedPdf,
  update: OutlineUpdate,
  sink: ByteSink,
  task: Task,
): Promise<void> {
  await eraseRanges(pdf.reader.source, sink, update.erasedRanges, task);
  let offset = update.startOffset;
  for (const chunk of update.chunks) {
    sink.writeBytes(offset, chunk);
    offset += chunk.length;
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
}
