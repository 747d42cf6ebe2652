// Each function reads from `startOffset`, just after the opening delimiter, appends the string's
// bytes to `output` and returns the offset after the string (ISO 32000-1, 7.3.4).

const HEX_DIGIT_VALUES = Int8Array.from({ length: 256 }, (_, byte) =>
  '0123456789abcdef'.indexOf(String.fromCharCode(byte).toLowerCase()),
);

const ESCAPED_BYTES = new Map(
  Object.entries({ n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' }).map(([letter, character]) => [
    letter.charCodeAt(0),
    character.charCodeAt(0),
  ]),
);

export function readHexString(
  bytes: Uint8Array,
  startOffset: number,
  endOffset: number,
  output: number[],
): number {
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
      output.push(highDigit * 16 + digit);
      highDigit = -1;
    }
  }
  if (highDigit >= 0) output.push(highDigit * 16);
  return offset;
}

export function readLiteralString(
  bytes: Uint8Array,
  startOffset: number,
  endOffset: number,
  output: number[],
): number {
  let offset = startOffset;
  let depth = 1;
  while (offset < endOffset) {
    const byte = bytes[offset++];
    if (byte === undefined) break;
    if (byte === 0x5c /* \ */) {
      offset = readEscape(bytes, offset, output);
      continue;
    }
    if (byte === 0x28 /* ( */) depth++;
    if (byte === 0x29 /* ) */ && --depth === 0) break;
    output.push(byte);
  }
  return offset;
}

function readEscape(bytes: Uint8Array, startOffset: number, output: number[]): number {
  let offset = startOffset;
  let octalValue = 0;
  for (; offset < startOffset + 3; offset++) {
    const digit = (bytes[offset] ?? 0) - 0x30;
    if (digit < 0 || digit > 7) break;
    octalValue = octalValue * 8 + digit;
  }
  if (offset > startOffset) {
    output.push(octalValue & 0xff);
    return offset;
  }

  const byte = bytes[offset++];
  // A backslash at the end of a line continues the string on the next line.
  if (byte === 0x0d) return bytes[offset] === 0x0a ? offset + 1 : offset;
  if (byte !== undefined && byte !== 0x0a) output.push(ESCAPED_BYTES.get(byte) ?? byte);
  return offset;
}
