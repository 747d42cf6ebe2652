import { PDFCrossRefSection, PDFRef } from 'pdf-lib';

import type { Task } from '../../Task';
import { formatEntries } from '../objects/formatObject';
import type { PdfReader } from '../PdfReader';
import { groupEntries } from '../xref/groupEntries';
import { MAX_GENERATION_NUMBER, type XrefEntry } from '../xref/types';
import type { UpdateBuffer } from './UpdateBuffer';

/** These describe one xref section, so the next section does not inherit them. */
const SECTION_KEYS = ['Size', 'Prev', 'XRefStm', 'Type', 'W', 'Index'];
const STREAM_KEYS = ['Length', 'Filter', 'DecodeParms', 'DL'];

const ENTRY_BYTES_BY_KIND = { table: 20, stream: 8 };
const FILE_ID_DIGIT_COUNT = 32;

/**
 * Ends `update` with an xref section of the source's kind. After a rebuild, the section lists every
 * object and has no /Prev, so the copy no longer depends on the damaged xref.
 */
export async function writeXref(
  reader: PdfReader,
  update: UpdateBuffer,
  previousXrefOffset: number | null,
  task: Task,
): Promise<void> {
  if (previousXrefOffset === null) {
    await reader.xref.visitEntries(task, (objectNumber, entry) => {
      if (!update.entries.has(objectNumber)) update.entries.set(objectNumber, entry);
    });
  }
  // A file cannot be truncated, so an update that overwrites a longer one is padded to its length.
  const minXrefBytes = update.entries.size * ENTRY_BYTES_BY_KIND[reader.xref.kind];
  const paddingLength = reader.source.size - update.getOffset() - minXrefBytes;
  if (paddingLength > 0) update.addText('\n'.padStart(paddingLength));

  const trailerEntries = formatTrailerEntries(reader, previousXrefOffset);
  const xrefOffset = update.getOffset();
  if (reader.xref.kind === 'table') writeXrefTable(update, trailerEntries);
  else writeXrefStream(update, trailerEntries);
  update.addText(`startxref\n${xrefOffset}\n%%EOF\n`);
}

function formatTrailerEntries(reader: PdfReader, previousXrefOffset: number | null): string {
  const { trailer } = reader.xref;
  // The first identifier is permanent, and the second changes with each update (ISO 32000-1, 14.4).
  const permanentId = reader.getArray(trailer, 'ID')?.[0];
  return (
    formatEntries(trailer, ['Root', 'ID', ...SECTION_KEYS, ...STREAM_KEYS]) +
    `/Root ${reader.getCatalogRef().tag}` +
    (permanentId ? `/ID[${permanentId.toString()} <${createRevisionId()}>]` : '') +
    (previousXrefOffset === null ? '' : `/Prev ${previousXrefOffset}`)
  );
}

function createRevisionId(): string {
  const createDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: FILE_ID_DIGIT_COUNT }, createDigit).join('');
}

function writeXrefTable(update: UpdateBuffer, trailerEntries: string): void {
  const table = PDFCrossRefSection.create();
  for (const { firstObjectNumber, entries } of groupEntries(update.entries)) {
    entries.forEach((entry, index) => {
      if (entry.type === 'compressed') {
        throw new TypeError('A table cannot list compressed objects');
      }
      table.addEntry(PDFRef.of(firstObjectNumber + index, entry.generationNumber), entry.offset);
    });
  }
  update.addText(
    `${table.toString()}trailer\n<<${trailerEntries}/Size ${update.getXrefSize()}>>\n`,
  );
}

/** pdf-lib's `PDFCrossRefStream` shifts 32-bit integers, so it corrupts offsets above 4 GB. */
function writeXrefStream(update: UpdateBuffer, trailerEntries: string): void {
  const objectNumber = update.allocateObjectNumbers(1);
  update.addEntry(objectNumber);
  const entries = new Map<number, XrefEntry>(update.entries).set(0, { type: 'free' });

  const offsetBytes = update.getOffset() < 2 ** 32 ? 4 : 5;
  const indexBytes = 3;
  const data = new Uint8Array(entries.size * (1 + offsetBytes + indexBytes));
  let dataLength = 0;
  function writeField(value: number, byteCount: number): void {
    for (
      let index = byteCount - 1, rest = value;
      rest > 0;
      index--, rest = Math.floor(rest / 256)
    ) {
      data[dataLength + index] = rest % 256;
    }
    dataLength += byteCount;
  }
  function writeRow(type: number, second: number, third: number): void {
    writeField(type, 1);
    writeField(second, offsetBytes);
    writeField(third, indexBytes);
  }

  const groups = groupEntries(entries);
  for (const entry of groups.flatMap((group) => group.entries)) {
    if (entry.type === 'free') writeRow(0, 0, MAX_GENERATION_NUMBER);
    else if (entry.type === 'uncompressed') writeRow(1, entry.offset, entry.generationNumber);
    else writeRow(2, entry.streamObjectNumber, entry.index);
  }
  const indexPairs = groups.map((group) => `${group.firstObjectNumber} ${group.entries.length}`);
  const layoutEntries = `/W[1 ${offsetBytes} ${indexBytes}]/Index[${indexPairs.join(' ')}]`;
  update.addStream(
    objectNumber,
    `/Type/XRef${layoutEntries}${trailerEntries}/Size ${update.getXrefSize()}`,
    data,
  );
}
