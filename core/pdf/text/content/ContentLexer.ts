import { IS_SEPARATOR } from './byteClasses';
import { readHexString, readLiteralString } from './readString';

/**
 * A number, the bytes of a string, a name with its leading slash, "[" or "]". Nothing is nested:
 * the elements of an array or a dictionary follow one another in the operand list.
 */
export type Operand = number | number[] | string;

/** Returned in place of an operator when the operand list continues in the next call. */
export const NO_OPERATOR = '';

/** Bounds the time of one call. A string may have 32,767 bytes (ISO 32000-1, C.2). */
const MAX_SCAN_BYTES = 65_536;

// Byte values are literals in this directory: without a JIT, each named constant costs a lookup.

/** Splits a content stream or a CMap into operators and their operands. It never throws. */
export class ContentLexer {
  readonly bytes: Uint8Array;
  offset = 0;
  /** The operands of the operator that `readOperator` returned last. */
  operands: Operand[] = [];

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Returns the next operator, `NO_OPERATOR`, or null at the end of the input. */
  readOperator(): string | null {
    const { bytes } = this;
    const operands: Operand[] = [];
    this.operands = operands;
    const endOffset = this.offset + MAX_SCAN_BYTES;
    while (this.offset < endOffset) {
      const byte = bytes[this.offset];
      if (byte === undefined) return null;
      if (byte <= 0x20) {
        this.offset++;
      } else if (byte <= 0x39 && (byte >= 0x30 || byte === 0x2d || byte === 0x2e)) {
        operands.push(this.readNumber());
      } else if (IS_SEPARATOR[byte] === 0 && byte !== 0x2b /* + */) {
        return this.readWord();
      } else {
        this.readDelimitedToken(byte);
      }
    }
    return NO_OPERATOR;
  }

  private readDelimitedToken(delimiter: number): void {
    const { bytes, operands } = this;
    const startOffset = ++this.offset;
    const endOffset = startOffset + MAX_SCAN_BYTES;
    if (delimiter === 0x3c /* < */ && bytes[startOffset] === 0x3c) {
      this.offset++;
    } else if (delimiter === 0x28 /* ( */ || delimiter === 0x3c /* < */) {
      const readString = delimiter === 0x28 ? readLiteralString : readHexString;
      const stringBytes: number[] = [];
      this.offset = readString(bytes, startOffset, endOffset, stringBytes);
      operands.push(stringBytes);
    } else if (delimiter === 0x2f /* / */) {
      operands.push(`/${this.readWord()}`);
    } else if (delimiter === 0x5b /* [ */) {
      operands.push('[');
    } else if (delimiter === 0x5d /* ] */) {
      operands.push(']');
    } else if (delimiter === 0x25 /* % */) {
      this.skipComment(endOffset);
    }
  }

  private readNumber(): number {
    const { bytes } = this;
    let { offset } = this;
    const endOffset = offset + MAX_SCAN_BYTES;
    const isNegative = bytes[offset] === 0x2d;
    if (isNegative) offset++;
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
    this.offset = offset;
    const magnitude = divisor > 1 ? digits / divisor : digits;
    return isNegative ? -magnitude : magnitude;
  }

  private readWord(): string {
    const { bytes } = this;
    let { offset } = this;
    const endOffset = offset + MAX_SCAN_BYTES;
    let word = '';
    for (; offset < endOffset; offset++) {
      const byte = bytes[offset] ?? 0;
      if (IS_SEPARATOR[byte] === 1) break;
      word += String.fromCharCode(byte);
    }
    this.offset = offset;
    return word;
  }

  private skipComment(endOffset: number): void {
    for (; this.offset < endOffset; this.offset++) {
      const byte = this.bytes[this.offset];
      if (byte === undefined || byte === 0x0a || byte === 0x0d) return;
    }
  }
}
