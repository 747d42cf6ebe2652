import { PDFDict } from 'pdf-lib';

import type { BufferedSource } from '../BufferedSource';
import { LazyStream } from '../objects/LazyStream';
import { parseObject } from '../objects/parseObject';
import { DamagedPdfError } from '../pdfErrors';
import type { XrefEntry, XrefSection, XrefSubsection } from './types';

const ENTRY_BYTES = 20;
const MAX_LINE_BYTES = 64;

const LINE_PATTERN = /^\s*(?:(\d+)[ \t]+(\d+)\s+|trailer)/;
const ENTRY_PATTERN = /^(\d{10}) (\d{5}) ([nf])\s\s$/;

/**
 * Reads the table whose `xref` keyword ends at `startOffset` (ISO 32000-1, 7.5.4). Entries have a
 * fixed size, so only the subsection headers are read here.
 */
export function readXrefTable(source: BufferedSource, startOffset: number): XrefSection {
  const subsections: XrefSubsection[] = [];
  let offset = startOffset;
  for (;;) {
    const line = LINE_PATTERN.exec(source.readText(offset, MAX_LINE_BYTES));
    if (line === null) throw new DamagedPdfError(`No xref subsection at offset ${offset}`);
    offset += line[0].length;
    if (line[1] === undefined) break;

    const entriesOffset = offset;
    const entryCount = Number(line[2]);
    subsections.push({
      firstObjectNumber: Number(line[1]),
      entryCount,
      readEntry: (index) => readEntry(source, entriesOffset + index * ENTRY_BYTES),
    });
    offset += entryCount * ENTRY_BYTES;
  }

  const trailer = readTrailer(source, offset);
  if (trailer === undefined) throw new DamagedPdfError(`No trailer at offset ${offset}`);
  return { kind: 'table', trailer, subsections };
}

/** Also reads the dictionary of an xref stream. A cut-off trailer may have lost /Encrypt. */
export function readTrailer(source: BufferedSource, offset: number): PDFDict | undefined {
  const body = parseObject(source, offset);
  if (body === undefined || body.isUnbalanced) return undefined;
  const trailer = body.value instanceof LazyStream ? body.value.dict : body.value;
  return trailer instanceof PDFDict ? trailer : undefined;
}

function readEntry(source: BufferedSource, entryOffset: number): XrefEntry {
  const fields = ENTRY_PATTERN.exec(source.readText(entryOffset, ENTRY_BYTES));
  if (fields === null) throw new DamagedPdfError(`No xref entry at offset ${entryOffset}`);
  const offset = Number(fields[1]);
  // Quartz lists an unused object as in use at offset 0.
  if (fields[3] === 'f' || offset === 0) return { type: 'free' };
  return { type: 'uncompressed', offset, generationNumber: Number(fields[2]) };
}
