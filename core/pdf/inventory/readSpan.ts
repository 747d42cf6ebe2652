// A span is the part of the file from one object in use to the next. Nearly every span holds only
// that object, and recognizing this needs no parsing.

import { matchObjectHeader, type ObjectHeader } from '../objects/objectSyntax';
import type { ByteRange } from '../objects/parseObject';
import { MAX_OBJECT_BYTES, type PdfReader } from '../PdfReader';

const HEAD_BYTES = 256;
/** `endstream` and `endobj` with their line breaks, which leaves no room for another object. */
const MAX_STREAM_TAIL_BYTES = 24;

const STREAM_KEYWORD_PATTERN = />>\s*stream/;
const LENGTH_PATTERN = /\/Length\s+(\d+)(\s+\d+\s+R)?/;

interface Span {
  header: ObjectHeader;
  /** The text after the header. Undefined if the span may also hold other objects. */
  soleObjectText: string | undefined;
}

/** Returns undefined if no object header is at `span.start`. */
export function readSpan(reader: PdfReader, span: ByteRange): Span | undefined {
  const { source } = reader;
  const spanLength = span.end - span.start;
  const head = source.readText(span.start, Math.min(spanLength, HEAD_BYTES));
  const header = matchObjectHeader(head, span.start);
  if (header === undefined) return undefined;

  let text = head.slice(header.bodyOffset - span.start);
  if (spanLength > HEAD_BYTES) {
    const dictText = findSoleStreamDict(reader, text, span.end - header.bodyOffset);
    if (dictText !== undefined) return { header, soleObjectText: dictText };
    const tail = source.readText(span.end - MAX_STREAM_TAIL_BYTES, MAX_STREAM_TAIL_BYTES);
    if (tail.includes('endstream') || spanLength > MAX_OBJECT_BYTES) {
      return { header, soleObjectText: undefined };
    }
    text += source.readText(span.start + HEAD_BYTES, spanLength - HEAD_BYTES);
  }
  return { header, soleObjectText: mayContainHeader(text) ? undefined : text };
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
  const dataLength = lengthEntry[2] === undefined ? number : Number(reader.readObjectText(number));
  const tailLength = bodyLength - (keyword.index + keyword[0].length + dataLength);
  const fillsBody = tailLength >= 0 && tailLength <= MAX_STREAM_TAIL_BYTES;
  return fillsBody ? head.slice(0, keyword.index) : undefined;
}

/** Tells whether `obj` occurs other than in one `endobj`. */
function mayContainHeader(text: string): boolean {
  const index = text.indexOf('obj');
  return index !== -1 && (!text.endsWith('end', index) || text.includes('obj', index + 1));
}
