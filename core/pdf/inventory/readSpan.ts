// A span is the part of the file from one object in use to the next. Nearly every span holds only
// that object, and recognizing this needs no parsing.

import type { BufferedSource } from '../BufferedSource';
import { matchObjectHeader, STREAM_KEYWORD_PATTERN } from '../objects/objectSyntax';
import type { ByteRange } from '../objects/parseObject';
import { MAX_OBJECT_BYTES, type PdfReader } from '../PdfReader';
import type { Definition } from './Definition';
import type { DefinitionBatch } from './DefinitionBatch';
import type { ObjectLocations } from './locateObjects';

/** Up to this length, reading a stream's data is faster than skipping it. */
const MAX_SHORT_SPAN_BYTES = 768;
const MAX_BATCH_BYTES = 4096;
/** Enough for the dictionary of a content stream or an image. */
const HEAD_BYTES = 224;
/** Enough for that of a form, with its resources. */
const LONG_HEAD_BYTES = 768;
const LENGTH_OBJECT_BYTES = 48;
/** `endstream` and `endobj` with their line breaks, which leaves no room for another object. */
const MAX_STREAM_TAIL_BYTES = 24;

const LENGTH_PATTERN = /\/Length\s+(\d+)(\s+\d+\s+R)?/;
const LENGTH_OBJECT_PATTERN = /obj\s*(\d+)\s/;

interface Span {
  definition: Definition;
  /** The text after the header. Undefined if the span may also hold other objects. */
  soleObjectText: string | undefined;
}

/**
 * Reads the spans from `offsets[firstIndex]` on, as long as each is short and holds only the object
 * that the xref lists. Returns undefined if the first one does not.
 */
export function readShortSpans(
  source: BufferedSource,
  { offsets, objectNumbersByOffset }: ObjectLocations,
  firstIndex: number,
): DefinitionBatch | undefined {
  const endIndex = findBatchEnd(offsets, firstIndex);
  if (endIndex === firstIndex) return undefined;
  const textOffset = offsets[firstIndex] ?? 0;
  const text = source.readText(textOffset, (offsets[endIndex] ?? 0) - textOffset);

  const definitions: Definition[] = [];
  for (let index = firstIndex; index < endIndex; index++) {
    const start = offsets[index] ?? 0;
    const end = offsets[index + 1] ?? 0;
    const spanText = text.slice(start - textOffset, end - textOffset);
    const objectNumber = objectNumbersByOffset.get(start) ?? 0;
    const headerLength = measureHeader(spanText, objectNumber);
    if (headerLength === undefined || mayContainHeader(spanText, headerLength)) break;
    definitions.push({ objectNumber, isCurrent: true, start: start + headerLength, end });
  }
  const textEnd = definitions.at(-1)?.end;
  if (textEnd === undefined) return undefined;
  return { definitions, text: text.slice(0, textEnd - textOffset), textOffset };
}

function findBatchEnd(offsets: Float64Array, firstIndex: number): number {
  const maxOffset = (offsets[firstIndex] ?? 0) + MAX_BATCH_BYTES;
  for (let index = firstIndex; ; index++) {
    const end = offsets[index + 1] ?? Infinity;
    if (end > maxOffset || end - (offsets[index] ?? 0) > MAX_SHORT_SPAN_BYTES) return index;
  }
}

/** Returns undefined unless the header of `objectNumber` is at `span.start`. */
export function readSpan(
  reader: PdfReader,
  objectNumber: number,
  span: ByteRange,
): Span | undefined {
  const { source } = reader;
  const spanLength = span.end - span.start;
  const head = source.readText(span.start, Math.min(spanLength, HEAD_BYTES));
  const headerLength = measureHeader(head, objectNumber);
  if (headerLength === undefined) return undefined;

  const definition = {
    objectNumber,
    isCurrent: true,
    start: span.start + headerLength,
    end: span.end,
  };
  let text = head.slice(headerLength);
  if (spanLength > HEAD_BYTES) {
    const dictText = findSoleStreamDict(reader, text, spanLength - headerLength);
    if (dictText !== undefined) return { definition, soleObjectText: dictText };
    const tail = source.readText(span.end - MAX_STREAM_TAIL_BYTES, MAX_STREAM_TAIL_BYTES);
    if (tail.includes('endstream') || spanLength > MAX_OBJECT_BYTES) {
      const longHead = source.readText(definition.start, LONG_HEAD_BYTES);
      return {
        definition,
        soleObjectText: findSoleStreamDict(reader, longHead, spanLength - headerLength),
      };
    }
    text += source.readText(span.start + HEAD_BYTES, spanLength - HEAD_BYTES);
  }
  return { definition, soleObjectText: mayContainHeader(text, 0) ? undefined : text };
}

/** Returns undefined unless `text` starts with the header of `objectNumber`. */
function measureHeader(text: string, objectNumber: number): number | undefined {
  const usualHeader = `${objectNumber} 0 obj`;
  if (text.startsWith(usualHeader)) return usualHeader.length;
  const header = matchObjectHeader(text, 0);
  return header?.objectNumber === objectNumber ? header.bodyOffset : undefined;
}

/** Returns the dictionary at the start of `head` if its stream takes up all of `bodyLength`. */
function findSoleStreamDict(
  reader: PdfReader,
  head: string,
  bodyLength: number,
): string | undefined {
  const keyword = STREAM_KEYWORD_PATTERN.exec(head);
  const lengthEntry = keyword && LENGTH_PATTERN.exec(head);
  if (keyword === null || lengthEntry === null) return undefined;

  const number = Number(lengthEntry[1]);
  const dataLength = lengthEntry[2] === undefined ? number : readLengthObject(reader, number);
  const tailLength = bodyLength - (keyword.index + keyword[0].length + dataLength);
  const fillsBody = tailLength >= 0 && tailLength <= MAX_STREAM_TAIL_BYTES;
  const dictText = head.slice(0, keyword.index);
  // After a short object, the stream can be that of a replaced or freed object.
  return fillsBody && !mayContainHeader(dictText, 0) ? dictText : undefined;
}

/** Returns NaN unless the object is an uncompressed integer. */
function readLengthObject({ source, xref }: PdfReader, objectNumber: number): number {
  const entry = xref.getEntry(objectNumber);
  if (entry?.type !== 'uncompressed') return NaN;
  const text = source.readText(entry.offset, LENGTH_OBJECT_BYTES);
  return Number(LENGTH_OBJECT_PATTERN.exec(text)?.[1]);
}

/** Tells whether `obj` occurs from `startIndex` on, other than in one `endobj`. */
function mayContainHeader(text: string, startIndex: number): boolean {
  const index = text.indexOf('obj', startIndex);
  return index !== -1 && (!text.endsWith('end', index) || text.includes('obj', index + 1));
}
