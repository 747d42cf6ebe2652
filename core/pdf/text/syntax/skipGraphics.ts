import { buildByteSet, IS_WHITESPACE, WHITESPACE_CHARACTERS } from './byteClasses';

/** Bounds the time of one call. */
const MAX_PATH_SCAN_BYTES = 262_144;

const IS_NUMBER_OR_WHITESPACE = buildByteSet(`0123456789.-${WHITESPACE_CHARACTERS}`);

/** The one-letter operators that build, style or paint a path (ISO 32000-1, Table 51). */
const IS_PATH_OPERATOR = buildByteSet('mlcvyhSsfFBbnWwJjMiGK');

/** Starts a string or a comment, or occurs in q, Q, Do, ID, EMC or a text operator. */
const IS_TEXT_RELEVANT = buildByteSet('(%qQoIET');

/** After the real end of an inline image, this many bytes are text. In image data, few are. */
const TEXT_PROBE_BYTES = 10;

/** Returns the offset after the path operations at `startOffset`, without parsing their numbers. */
export function findPathEnd(bytes: Uint8Array, startOffset: number): number {
  const endOffset = Math.min(startOffset + MAX_PATH_SCAN_BYTES, bytes.length);
  let pathEnd = startOffset;
  for (let offset = startOffset; offset < endOffset; offset++) {
    const byte = bytes[offset] ?? 0;
    if (IS_NUMBER_OR_WHITESPACE[byte] === 1) continue;
    if (byte === 0x72 && bytes[offset + 1] === 0x65 /* re */) offset++;
    else if (IS_PATH_OPERATOR[byte] === 0) break;
    if (IS_WHITESPACE[bytes[offset + 1] ?? 0] === 0) break;
    pathEnd = ++offset;
  }
  return pathEnd;
}

/**
 * Maps and charts wrap each shape in q and Q. Given the offset after a q, returns the offset after
 * its Q, or null if anything before the Q could affect text.
 */
export function findShapeEnd(bytes: Uint8Array, startOffset: number): number | null {
  const endOffset = Math.min(startOffset + MAX_PATH_SCAN_BYTES, bytes.length);
  let offset = startOffset;
  while (offset < endOffset && IS_TEXT_RELEVANT[bytes[offset] ?? 0] === 0) offset++;
  const isRestoreOperator =
    bytes[offset] === 0x51 /* Q */ &&
    IS_WHITESPACE[bytes[offset - 1] ?? 0] === 1 &&
    IS_WHITESPACE[bytes[offset + 1] ?? 0] === 1;
  return isRestoreOperator ? offset + 1 : null;
}

/**
 * Returns the offset after the first "EI" that ends an inline image and starts in
 * `startOffset..endOffset`, or null. The data has no length and can contain "EI" itself.
 */
export function findInlineImageEnd(
  bytes: Uint8Array,
  startOffset: number,
  endOffset: number,
): number | null {
  const data = bytes.subarray(0, endOffset);
  let offset = data.indexOf(0x45 /* E */, startOffset);
  while (offset >= 0) {
    if (bytes[offset + 1] === 0x49 /* I */ && isInlineImageEnd(bytes, offset)) return offset + 2;
    offset = data.indexOf(0x45, offset + 1);
  }
  return null;
}

function isInlineImageEnd(bytes: Uint8Array, offset: number): boolean {
  if (IS_WHITESPACE[bytes[offset + 2] ?? 0] === 0) return false;
  const followingBytes = bytes.subarray(offset + 2, offset + 2 + TEXT_PROBE_BYTES);
  // Some producers put no whitespace before "EI". They all restore the graphics state after it.
  const isDelimited =
    IS_WHITESPACE[bytes[offset - 1] ?? 0] === 1 ||
    bytes[offset - 1] === 0x3e /* > */ ||
    /^\s+Q(\s|$)/.test(String.fromCharCode(...followingBytes));
  return isDelimited && followingBytes.every(isTextByte);
}

function isTextByte(byte: number): boolean {
  return (byte >= 0x20 && byte < 0x7f) || byte === 0x09 || byte === 0x0a || byte === 0x0d;
}
