import { buildByteSet } from './byteClasses';

/** The bytes of a string are `bytes[start]` to `bytes[end - 1]`. */
export interface StringOperand {
  bytes: Uint8Array;
  start: number;
  end: number;
}

/** Bounds the time of one call. A string may have 32,767 bytes (ISO 32000-1, C.2). */
export const MAX_SCAN_BYTES = 32_768;

const IS_PARENTHESIS_OR_BACKSLASH = buildByteSet('()\\');

/** Any other byte is -256, so a pair that includes it has a negative value. */
const HEX_DIGIT_VALUES = Array.from({ length: 256 }, (_, byte) => {
  const value = parseInt(String.fromCharCode(byte), 16);
  return Number.isNaN(value) ? -256 : value;
});

const ESCAPED_BYTES = new Map(
  Object.entries({ n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' }).map(([letter, character]) => [
    letter.charCodeAt(0),
    character.charCodeAt(0),
  ]),
);

export function getStringBytes({ bytes, start, end }: StringOperand): number[] {
  const stringBytes: number[] = [];
  for (let index = start; index < end; index++) stringBytes.push(bytes[index] ?? 0);
  return stringBytes;
}

/**
 * Reads the strings of ISO 32000-1, 7.3.4, without an array for each. A literal string without
 * escapes is a range of the input, and any other is decoded into a buffer that many strings share.
 */
export class StringReader {
  private readonly bytes: Uint8Array;
  private buffer = new Uint8Array(0);
  private bufferEnd = 0;
  /** A string that starts in `buffer` at or before this index fits. */
  private maxBufferStart = -1;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Appends the string whose content starts at `start`, and returns the offset after it. */
  readLiteralString(start: number, operands: unknown[]): number {
    const { bytes } = this;
    const endOffset = start + MAX_SCAN_BYTES;
    let offset = start;
    while (IS_PARENTHESIS_OR_BACKSLASH[bytes[offset] ?? 0x29] === 0 && offset < endOffset) offset++;
    if (bytes[offset] === 0x29 /* ) */) {
      operands.push({ bytes, start, end: offset });
      return offset + 1;
    }

    if (this.bufferEnd > this.maxBufferStart) this.replaceBuffer();
    const { buffer, bufferEnd } = this;
    let end = bufferEnd;
    let depth = 1;
    for (offset = start; offset < endOffset;) {
      let byte = bytes[offset++];
      if (byte === undefined || (byte === 0x29 /* ) */ && --depth === 0)) break;
      if (byte === 0x28 /* ( */) depth++;
      if (byte === 0x5c /* \ */) {
        const escapeEnd = findEscapeEnd(bytes, offset);
        byte = decodeEscape(bytes, offset, escapeEnd);
        offset = escapeEnd;
      }
      if (byte !== undefined) buffer[end++] = byte;
    }
    operands.push({ bytes: buffer, start: bufferEnd, end });
    this.bufferEnd = end;
    return offset;
  }

  /** Appends the string whose digits start at `startOffset`, and returns the offset after it. */
  readHexString(startOffset: number, operands: unknown[]): number {
    if (this.bufferEnd > this.maxBufferStart) this.replaceBuffer();
    const { bytes, buffer, bufferEnd: start } = this;
    const endOffset = startOffset + MAX_SCAN_BYTES;
    let offset = startOffset;
    let end = start;
    for (; offset < endOffset; offset += 2) {
      const byte =
        (HEX_DIGIT_VALUES[bytes[offset] ?? 0] ?? 0) * 16 +
        (HEX_DIGIT_VALUES[bytes[offset + 1] ?? 0] ?? 0);
      if (byte < 0) break;
      buffer[end++] = byte;
    }
    // Unless the string has whitespace or an odd number of digits, only its ">" is left.
    let highDigit = -1;
    while (offset < endOffset) {
      const byte = bytes[offset++] ?? 0x3e;
      if (byte === 0x3e /* > */) break;
      const digit = HEX_DIGIT_VALUES[byte] ?? -1;
      if (highDigit < 0) {
        highDigit = digit;
      } else if (digit >= 0) {
        buffer[end++] = highDigit * 16 + digit;
        highDigit = -1;
      }
    }
    if (highDigit >= 0) buffer[end++] = highDigit * 16;
    operands.push({ bytes: buffer, start, end });
    this.bufferEnd = end;
    return offset;
  }

  /** Earlier strings keep the old buffer. */
  private replaceBuffer(): void {
    const maxStringBytes = Math.min(this.bytes.length, MAX_SCAN_BYTES);
    this.buffer = new Uint8Array(2 * maxStringBytes);
    this.bufferEnd = 0;
    this.maxBufferStart = maxStringBytes;
  }
}

/**
 * `offset` is after the backslash. An escape has up to three octal digits, a line end or one byte.
 */
function findEscapeEnd(bytes: Uint8Array, offset: number): number {
  let end = offset;
  while (end < offset + 3 && ((bytes[end] ?? 0) & 0xf8) === 0x30 /* 0 to 7 */) end++;
  if (end > offset) return end;
  return bytes[offset] === 0x0d && bytes[offset + 1] === 0x0a ? offset + 2 : offset + 1;
}

/** Returns undefined for a line end, which only continues the string on the next line. */
function decodeEscape(bytes: Uint8Array, start: number, end: number): number | undefined {
  const byte = bytes[start];
  if (byte === undefined || byte === 0x0a || byte === 0x0d) return undefined;
  if (byte < 0x30 || byte > 0x37) return ESCAPED_BYTES.get(byte) ?? byte;
  let value = 0;
  for (let offset = start; offset < end; offset++) value = value * 8 + (bytes[offset] ?? 0) - 0x30;
  return value & 0xff;
}
