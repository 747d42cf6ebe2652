import { PDFDict } from 'pdf-lib';

import type { BufferedSource } from '../BufferedSource';
import { LazyStream } from '../objects/LazyStream';
import { parseObject } from '../objects/parseObject';
import { DamagedPdfError } from '../pdfErrors';
import type { XrefEntry, XrefSection, XrefSubsection } from './types';

const ENTRY_BYTES = 20;
const ENTRIES_PER_CHUNK = 50;
const MAX_LINE_BYTES = 64;

const LINE_PATTERN = /^\s*(?:(\d+)[ \t]+(\d+)\s+|trailer)/;
const ENTRY_PATTERN = /(\d{10}) (\d{5}) ([nf])\s\s/y;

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

    const entryCount = Number(line[2]);
    subsections.push({
      firstObjectNumber: Number(line[1]),
      entryCount,
      readEntry: createEntryReader(source, offset),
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

/** Entries are mostly read in order, so the text of the last chunk is kept. */
function createEntryReader(
  source: BufferedSource,
  entriesOffset: number,
): XrefSubsection['readEntry'] {
  let firstIndexInChunk = -1;
  let chunk = '';
  return (index) => {
    const indexInChunk = index % ENTRIES_PER_CHUNK;
    if (firstIndexInChunk !== index - indexInChunk) {
      firstIndexInChunk = index - indexInChunk;
      const chunkOffset = entriesOffset + firstIndexInChunk * ENTRY_BYTES;
      chunk = source.readText(chunkOffset, ENTRIES_PER_CHUNK * ENTRY_BYTES);
    }
    return parseEntry(chunk, indexInChunk * ENTRY_BYTES);
  };
}

function parseEntry(text: string, startIndex: number): XrefEntry {
  ENTRY_PATTERN.lastIndex = startIndex;
  const fields = ENTRY_PATTERN.exec(text);
  if (fields === null) {
    throw new DamagedPdfError(
      `Invalid xref entry "${text.slice(startIndex, startIndex + ENTRY_BYTES)}"`,
    );
  }
  const offset = Number(fields[1]);
  // Quartz lists an unused object as in use at offset 0.
  if (fields[3] === 'f' || offset === 0) return { type: 'free' };
  return { type: 'uncompressed', offset, generationNumber: Number(fields[2]) };
}
