// The tokens of ISO 32000-1, 7.3. Byte values are literals because, without a JIT, each use of a
// named constant costs a lookup.
import { IS_SEPARATOR } from './byteClasses';

/**
 * A number, the bytes of a string, a name with its leading slash, "[" or "]". Nothing is nested:
 * the elements of an array or a dictionary follow one another in the operand list.
 */
export type Operand = number | number[] | string;

/** Bounds the time of one call. A string may have 32,767 bytes (ISO 32000-1, C.2). */
export const MAX_SCAN_BYTES = 32_768;

const CHARACTERS = Array.from({ length: 256 }, (_, byte) => String.fromCharCode(byte));

const HEX_DIGIT_VALUES = CHARACTERS.map((character) =>
  '0123456789abcdef'.indexOf(character.toLowerCase()),
);

const ESCAPED_BYTES = new Map(
  Object.entries({ n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' }).map(([letter, character]) => [
    letter.charCodeAt(0),
    character.charCodeAt(0),
  ]),
);

/** Returns the operator or name that starts at `startOffset`, with one character per byte. */
export function readWord(bytes: Uint8Array, startOffset: number): string {
  const endOffset = startOffset + MAX_SCAN_BYTES;
  let word = '';
  for (let offset = startOffset; offset < endOffset; offset++) {
    const byte = bytes[offset];
    if (byte === undefined || IS_SEPARATOR[byte] === 1) break;
    word += CHARACTERS[byte] ?? '';
  }
  return word;
}

/** Appends the number at `startOffset` to `operands`, and returns the offset after it. */
export function readNumber(bytes: Uint8Array, startOffset: number, operands: Operand[]): number {
  const endOffset = startOffset + MAX_SCAN_BYTES;
  const isNegative = bytes[startOffset] === 0x2d;
  let offset = isNegative ? startOffset + 1 : startOffset;
  let digits = 0;
  // 0 until the decimal point is read.
  let divisor = 0;
  for (; offset < endOffset; offset++) {
    const byte = bytes[offset] ?? 0;
    if (byte >= 0x30 && byte <= 0x39) {
      digits = digits * 10 + byte - 0x30;
      divisor *= 10;
    } else if (byte === 0x2e /* . */ && divisor === 0) {
      divisor = 1;
    } else {
      break;
    }
  }
  if (isNegative) digits = 0 - digits;
  operands.push(divisor > 1 ? digits / divisor : digits);
  return offset;
}

/** Appends the string whose digits start at `startOffset`, and returns the offset after it. */
export function readHexString(bytes: Uint8Array, startOffset: number, operands: Operand[]): number {
  const endOffset = startOffset + MAX_SCAN_BYTES;
  const stringBytes: number[] = [];
  let offset = startOffset;
  let highDigit = -1;
  while (offset < endOffset) {
    const byte = bytes[offset++];
    if (byte === undefined || byte === 0x3e /* > */) break;
    const digit = HEX_DIGIT_VALUES[byte] ?? -1;
    if (digit < 0) continue;
    if (highDigit < 0) {
      highDigit = digit;
    } else {
      stringBytes.push(highDigit * 16 + digit);
      highDigit = -1;
    }
  }
  if (highDigit >= 0) stringBytes.push(highDigit * 16);
  operands.push(stringBytes);
  return offset;
}

/** Appends the string whose content starts at `startOffset`, and returns the offset after it. */
export function readLiteralString(
  bytes: Uint8Array,
  startOffset: number,
  operands: Operand[],
): number {
  const endOffset = startOffset + MAX_SCAN_BYTES;
  const stringBytes: number[] = [];
  let offset = startOffset;
  let depth = 1;
  while (offset < endOffset) {
    const byte = bytes[offset++];
    if (byte === undefined) break;
    if (byte === 0x28 /* ( */) depth++;
    if (byte === 0x29 /* ) */ && --depth === 0) break;
    if (byte === 0x5c /* \ */) offset = readEscape(bytes, offset, stringBytes);
    else stringBytes.push(byte);
  }
  operands.push(stringBytes);
  return offset;
}

/** Returns the offset of the end of the line. */
export function skipComment(bytes: Uint8Array, startOffset: number): number {
  const endOffset = Math.min(startOffset + MAX_SCAN_BYTES, bytes.length);
  let offset = startOffset;
  while (offset < endOffset && bytes[offset] !== 0x0a && bytes[offset] !== 0x0d) offset++;
  return offset;
}

function readEscape(bytes: Uint8Array, startOffset: number, stringBytes: number[]): number {
  let offset = startOffset;
  let octalValue = 0;
  for (; offset < startOffset + 3; offset++) {
    const digit = (bytes[offset] ?? 0) - 0x30;
    if (digit < 0 || digit > 7) break;
    octalValue = octalValue * 8 + digit;
  }
  if (offset > startOffset) {
    stringBytes.push(octalValue & 0xff);
    return offset;
  }

  const byte = bytes[offset++];
  // A backslash at the end of a line continues the string on the next line.
  if (byte === 0x0d) return bytes[offset] === 0x0a ? offset + 1 : offset;
  if (byte !== undefined && byte !== 0x0a) stringBytes.push(ESCAPED_BYTES.get(byte) ?? byte);
  return offset;
}
