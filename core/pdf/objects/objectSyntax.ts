import { PDFDict, type PDFObject } from 'pdf-lib';

import { MAX_DECODED_STREAM_BYTES } from '../../limits';
import type { BufferedSource, SourceMatch } from '../BufferedSource';
import { LazyStream } from './LazyStream';
import { parseObject } from './parseObject';

/** Without its stream data. The /Kids array of 100,000 pages takes about 1 MB. */
const MAX_OBJECT_BYTES = 32_000_000;
const MAX_HEADER_BYTES = 40;

/** A keyword inside a string looks like the object's end, so a few later matches are tried. */
const MAX_PARSE_ATTEMPT_COUNT = 16;
const MAX_RETRY_BYTES = 65_536;

const LEADING_HEADER_PATTERN = /^[\s\0]*(\d+)[\s\0]+(\d+)[\s\0]*obj/;
const HEADER_LINE_PATTERN = /[\r\n]\d+\s+\d+\s*obj$/;
const LEADING_ENDSTREAM_PATTERN = /^[\s\0]*endstream/;
export const STREAM_END_PATTERN = /end(?:stream|obj)/g;

const OBJECT_END_PATTERN = new RegExp(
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

export interface ByteRange {
  start: number;
  end: number;
}

interface ObjectHeader {
  objectNumber: number;
  generationNumber: number;
  /** The offset after the `obj` keyword. */
  bodyOffset: number;
}

/** The range ends before the keyword that follows the value. */
export interface ObjectBody extends ByteRange {
  value: PDFObject;
}

/** Reads the `12 0 obj` at `offset`. */
export function readObjectHeader(source: BufferedSource, offset: number): ObjectHeader | undefined {
  const match = LEADING_HEADER_PATTERN.exec(source.readText(offset, MAX_HEADER_BYTES));
  if (match === null) return undefined;
  return {
    objectNumber: Number(match[1]),
    generationNumber: Number(match[2]),
    bodyOffset: offset + match[0].length,
  };
}

/** Returns the first keyword that can end the object whose body starts at `start`. */
export function findObjectEnd(source: BufferedSource, start: number): SourceMatch | undefined {
  return source.findPattern(OBJECT_END_PATTERN, start, start + MAX_OBJECT_BYTES);
}

/** `PDFObjectParser` does not expose its position, so its input is cut at the closing keyword. */
export function readObjectBody(source: BufferedSource, start: number): ObjectBody | undefined {
  let keyword = findObjectEnd(source, start);
  const retryEnd = (keyword?.end ?? start) + MAX_RETRY_BYTES;
  for (let attempt = 0; keyword !== undefined && attempt < MAX_PARSE_ATTEMPT_COUNT; attempt++) {
    const value = parseObject(source.readBytes(start, keyword.start - start));
    if (value !== undefined) {
      const isStream = value instanceof PDFDict && keyword.groups[1] !== undefined;
      return {
        value: isStream ? new LazyStream(value, keyword.end) : value,
        start,
        end: keyword.start,
      };
    }
    if (isNextObjectHeader(source, keyword)) break;
    keyword = source.findPattern(OBJECT_END_PATTERN, keyword.end, retryEnd);
  }
  return undefined;
}

/** A string that has lost its closing delimiter must not swallow the following objects. */
function isNextObjectHeader(source: BufferedSource, keyword: SourceMatch): boolean {
  const start = Math.max(0, keyword.end - MAX_HEADER_BYTES);
  return HEADER_LINE_PATTERN.test(source.readText(start, keyword.end - start));
}

/** Reads the indirect object at `offset` without consulting the xref. */
export function readObjectAt(source: BufferedSource, offset: number): PDFObject | undefined {
  const header = readObjectHeader(source, offset);
  return header && readObjectBody(source, header.bodyOffset)?.value;
}

export function isStreamEnd(source: BufferedSource, offset: number): boolean {
  return LEADING_ENDSTREAM_PATTERN.test(source.readText(offset, MAX_HEADER_BYTES));
}

/** Returns the offset after a stream's data. `length` is trusted only if `endstream` follows. */
export function findStreamEnd(source: BufferedSource, dataOffset: number, length = 0): number {
  if (length >= 0 && isStreamEnd(source, dataOffset + length)) return dataOffset + length;
  const searchEnd = dataOffset + MAX_DECODED_STREAM_BYTES;
  return source.findPattern(STREAM_END_PATTERN, dataOffset, searchEnd)?.start ?? source.size;
}
