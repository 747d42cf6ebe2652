import type { BufferedSource } from '../BufferedSource';
import { LazyStream } from '../objects/LazyStream';
import { ObjectResolver } from '../objects/ObjectResolver';
import { readObjectAt } from '../objects/objectSyntax';
import { DamagedPdfError } from '../pdfErrors';
import type { XrefEntry, XrefSection, XrefSubsection } from './types';

const MAX_FIELD_BYTES = 8;

/** Reads the xref stream object at `offset` (ISO 32000-1, 7.5.8). */
export function readXrefStream(source: BufferedSource, offset: number): XrefSection {
  const resolver = new ObjectResolver(source);
  const stream = readObjectAt(source, offset);
  if (!(stream instanceof LazyStream) || resolver.getName(stream.dict, 'Type') !== 'XRef') {
    throw new DamagedPdfError(`No xref section at offset ${offset}`);
  }

  const widths = resolver.getNumbers(stream.dict, 'W') ?? [];
  const size = resolver.getNumber(stream.dict, 'Size') ?? 0;
  const indexPairs = resolver.getNumbers(stream.dict, 'Index') ?? [0, size];
  const isValid =
    widths.length === 3 &&
    widths[1] !== 0 &&
    widths.every((width) => width <= MAX_FIELD_BYTES) &&
    [...widths, ...indexPairs].every((number) => Number.isInteger(number) && number >= 0);
  if (!isValid) throw new DamagedPdfError(`Invalid /W or /Index at offset ${offset}`);

  // An export reads no entry of the source's xref, so the data is decoded on first use.
  let data: Uint8Array | undefined;
  const subsections: XrefSubsection[] = [];
  let rowCount = 0;
  for (let pairIndex = 0; pairIndex < indexPairs.length; pairIndex += 2) {
    const firstRowIndex = rowCount;
    const entryCount = indexPairs[pairIndex + 1] ?? 0;
    subsections.push({
      firstObjectNumber: indexPairs[pairIndex] ?? 0,
      entryCount,
      readEntry: (index) => {
        data ??= resolver.readStreamDataSync(stream);
        return readRow(data, firstRowIndex + index, widths);
      },
    });
    rowCount += entryCount;
  }
  return { kind: 'stream', trailer: stream.dict, subsections };
}

function readRow(data: Uint8Array, rowIndex: number, widths: readonly number[]): XrefEntry {
  const typeWidth = widths[0] ?? 0;
  const secondWidth = widths[1] ?? 0;
  const thirdWidth = widths[2] ?? 0;
  const rowBytes = typeWidth + secondWidth + thirdWidth;
  const offset = rowIndex * rowBytes;
  if (offset + rowBytes > data.length) {
    throw new DamagedPdfError(`The xref stream ends before row ${rowIndex}`);
  }

  const type = typeWidth === 0 ? 1 : readUnsigned(data, offset, typeWidth);
  const second = readUnsigned(data, offset + typeWidth, secondWidth);
  const third = readUnsigned(data, offset + typeWidth + secondWidth, thirdWidth);
  if (type === 2) return { type: 'compressed', streamObjectNumber: second, index: third };
  if (type !== 1 || second === 0) return { type: 'free' };
  return { type: 'uncompressed', offset: second, generationNumber: third };
}

function readUnsigned(data: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = offset; index < offset + byteCount; index++) {
    value = value * 256 + (data[index] ?? 0);
  }
  return value;
}
