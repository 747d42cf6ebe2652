import type { PDFObject } from 'pdf-lib';

import { MAX_DECODED_STREAM_BYTES } from '../../limits';
import type { BufferedSource } from '../BufferedSource';
import { parseObject } from './parseObject';

const MAX_HEADER_BYTES = 40;

const LEADING_HEADER_PATTERN = /^[\s\0]*(\d+)[\s\0]+\d+[\s\0]*obj/;
const LEADING_ENDSTREAM_PATTERN = /^[\s\0]*endstream/;
export const STREAM_KEYWORD_PATTERN = />>\s*stream/;
export const STREAM_END_PATTERN = /end(?:stream|obj)/g;
const ATTACHED_PDF_END_PATTERN = /endstream(?<=%%EOF[\s\0]*endstream)/g;

/** The keywords that can end an object's value. A match can also be text inside a string. */
export const OBJECT_END_PATTERN = new RegExp(
  [
    /endobj/,
    // The match includes the line break, so it ends where the stream's data starts.
    /(stream)(?<=(?:>>|[\r\n])\s*stream)(?:[ \t]*(?:\r\n|\r|\n))?/,
    // What follows a trailer, or an object that lacks `endobj`.
    /obj(?<=\d[\s\0]*obj)|xref(?<=(?:start|\s)xref)|trailer\s*<</,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

interface ObjectHeader {
  objectNumber: number;
  /** The offset after the `obj` keyword. */
  bodyOffset: number;
}

/** Reads the `12 0 obj` at `offset`. */
export function readObjectHeader(source: BufferedSource, offset: number): ObjectHeader | undefined {
  return matchObjectHeader(source.readText(offset, MAX_HEADER_BYTES), offset);
}

/** `text` is the file's content from `offset` on. */
export function matchObjectHeader(text: string, offset: number): ObjectHeader | undefined {
  const match = LEADING_HEADER_PATTERN.exec(text);
  if (match === null || match[0].length > MAX_HEADER_BYTES) return undefined;
  return { objectNumber: Number(match[1]), bodyOffset: offset + match[0].length };
}

/** Reads the indirect object at `offset` without consulting the xref. */
export function readObjectAt(source: BufferedSource, offset: number): PDFObject | undefined {
  const header = readObjectHeader(source, offset);
  return header && parseObject(source, header.bodyOffset)?.value;
}

export function isStreamEnd(source: BufferedSource, offset: number): boolean {
  return LEADING_ENDSTREAM_PATTERN.test(source.readText(offset, MAX_HEADER_BYTES));
}

/** For a stream without a usable /Length. An uncompressed attached PDF has keywords of its own. */
export function getStreamEndPattern(source: BufferedSource, dataOffset: number): RegExp {
  return source.readText(dataOffset, 5) === '%PDF-' ? ATTACHED_PDF_END_PATTERN : STREAM_END_PATTERN;
}

/** Returns the offset after a stream's data. `length` is trusted only if `endstream` follows. */
export function findStreamEnd(source: BufferedSource, dataOffset: number, length = 0): number {
  if (length >= 0 && isStreamEnd(source, dataOffset + length)) return dataOffset + length;
  const pattern = getStreamEndPattern(source, dataOffset);
  const searchEnd = dataOffset + MAX_DECODED_STREAM_BYTES;
  return source.findPattern(pattern, dataOffset, searchEnd)?.start ?? source.size;
}
