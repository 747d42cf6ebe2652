import { PDFNumber, type PDFDict } from 'pdf-lib';

import type { BufferedSource } from '../BufferedSource';
import { getUnresolved } from '../objects/ObjectResolver';
import { DamagedPdfError } from '../pdfErrors';
import { readXrefStream } from './readXrefStream';
import { readXrefTable } from './readXrefTable';
import { MAX_OBJECT_NUMBER, type XrefSection } from './types';
import { findEntry, Xref } from './Xref';

/** Viewers search this far for `startxref`, and rebuild the xref if more bytes follow it. */
const TAIL_BYTES = 1024;
const MAX_REVISION_COUNT = 1000;

/** Follows `startxref` and the /Prev chain. The entries themselves are read on demand. */
export function readXref(source: BufferedSource): Xref {
  const tail = source.readText(Math.max(0, source.size - TAIL_BYTES), TAIL_BYTES);
  const match = /^startxref\s*(\d+)/.exec(tail.slice(tail.lastIndexOf('startxref')));
  if (match === null) throw new DamagedPdfError('No startxref value at the end of the file');
  const newestOffset = Number(match[1]);

  const sections = readRevision(source, newestOffset);
  const visitedOffsets = new Set([newestOffset]);
  let offset = getOffset(sections[0].trailer, 'Prev');
  while (offset !== undefined) {
    if (visitedOffsets.has(offset) || visitedOffsets.size >= MAX_REVISION_COUNT) {
      throw new DamagedPdfError(`The /Prev chain is cyclic or too long at offset ${offset}`);
    }
    visitedOffsets.add(offset);
    const revision = readRevision(source, offset);
    sections.push(...revision);
    offset = getOffset(revision[0].trailer, 'Prev');
  }
  return new Xref(sections, newestOffset);
}

/** Returns the section at `offset`, followed by its /XRefStm section in a hybrid file. */
function readRevision(source: BufferedSource, offset: number): [XrefSection, ...XrefSection[]] {
  const keyword = /^\s*xref/.exec(source.readText(offset, 32));
  if (keyword === null) return [sortSubsections(readXrefStream(source, offset))];

  const table = sortSubsections(readXrefTable(source, offset + keyword[0].length));
  const streamOffset = getOffset(table.trailer, 'XRefStm');
  if (streamOffset === undefined) return [table];
  const stream = sortSubsections(readXrefStream(source, streamOffset));
  return [revealHiddenObjects(table, stream), stream];
}

/** A hybrid file's table lists its compressed objects as free (ISO 32000-1, 7.5.8.4). */
function revealHiddenObjects(table: XrefSection, stream: XrefSection): XrefSection {
  const subsections = table.subsections.map((subsection) => ({
    ...subsection,
    readEntry: (index: number) => {
      const entry = subsection.readEntry(index);
      if (entry.type !== 'free') return entry;
      return findEntry(stream, subsection.firstObjectNumber + index) ?? entry;
    },
  }));
  return { ...table, subsections };
}

function sortSubsections(section: XrefSection): XrefSection {
  const subsections = section.subsections
    .filter((subsection) => subsection.entryCount > 0)
    .sort((first, second) => first.firstObjectNumber - second.firstObjectNumber);
  let nextObjectNumber = 0;
  for (const { firstObjectNumber, entryCount } of subsections) {
    if (
      firstObjectNumber < nextObjectNumber ||
      firstObjectNumber + entryCount > MAX_OBJECT_NUMBER
    ) {
      throw new DamagedPdfError(`Invalid xref subsection ${firstObjectNumber} ${entryCount}`);
    }
    nextObjectNumber = firstObjectNumber + entryCount;
  }
  return { ...section, subsections };
}

function getOffset(trailer: PDFDict, key: string): number | undefined {
  const value = getUnresolved(trailer, key);
  if (value === undefined) return undefined;
  if (value instanceof PDFNumber) return value.asNumber();
  throw new DamagedPdfError(`/${key} must be a direct number, got ${value.toString()}`);
}
