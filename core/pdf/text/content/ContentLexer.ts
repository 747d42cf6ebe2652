import { IS_SEPARATOR } from './byteClasses';
import {
  MAX_SCAN_BYTES,
  type Operand,
  readHexString,
  readLiteralString,
  readNumber,
  readWord,
  skipComment,
} from './tokens';

/** Returned in place of an operator when the operand list continues in the next call. */
export const NO_OPERATOR = '';

/** Splits a content stream or a CMap into operators and their operands. It never throws. */
export class ContentLexer {
  private readonly bytes: Uint8Array;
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
    let { offset } = this;
    const endOffset = offset + MAX_SCAN_BYTES;
    while (offset < endOffset) {
      const byte = bytes[offset];
      if (byte === undefined) return null;
      if (byte <= 0x20) {
        offset++;
      } else if (byte <= 0x39 && (byte >= 0x30 || byte === 0x2d || byte === 0x2e)) {
        offset = readNumber(bytes, offset, operands);
      } else if (byte === 0x28 /* ( */) {
        offset = readLiteralString(bytes, offset + 1, operands);
      } else if (byte === 0x3c /* < */) {
        const isDictionary = bytes[offset + 1] === 0x3c;
        offset = isDictionary ? offset + 2 : readHexString(bytes, offset + 1, operands);
      } else if (IS_SEPARATOR[byte] === 0 && byte !== 0x2b /* + */) {
        const operator = readWord(bytes, offset);
        this.offset = offset + operator.length;
        return operator;
      } else if (byte === 0x2f /* / */) {
        const name = `/${readWord(bytes, offset + 1)}`;
        operands.push(name);
        offset += name.length;
      } else if (byte === 0x25 /* % */) {
        offset = skipComment(bytes, offset);
      } else {
        if (byte === 0x5b) operands.push('[');
        if (byte === 0x5d) operands.push(']');
        offset++;
      }
    }
    this.offset = offset;
    return NO_OPERATOR;
  }
}
