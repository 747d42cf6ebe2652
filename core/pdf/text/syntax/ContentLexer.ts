// The tokens of ISO 32000-1, 7.3. Byte values are literals because, without a JIT, each use of a
// named constant costs a lookup.
import { decodeLatin1 } from '../../bytes';
import { IS_SEPARATOR } from './byteClasses';
import { MAX_SCAN_BYTES, type StringOperand, StringReader } from './StringReader';

/**
 * A number, a string, a name with its leading slash, "[" or "]". Nothing is nested: the elements of
 * an array or a dictionary follow one another in the operand list.
 */
export type Operand = number | StringOperand | string;

/** Returned in place of an operator when the operand list continues in the next call. */
export const NO_OPERATOR = '';

/** The bytes of a word this long fit into one number. */
const MAX_CACHED_WORD_LENGTH = 6;
const MAX_CACHED_WORD_COUNT = 1000;

/** Operators and names repeat, and looking one up is faster than building its string. */
const wordsByKey = new Map<number, string>();

/** Splits a content stream or a CMap into operators and their operands. It never throws. */
export class ContentLexer {
  private readonly bytes: Uint8Array;
  private readonly stringReader: StringReader;
  offset = 0;
  /** The operands of the operator that `readOperator` returned last. */
  operands: Operand[] = [];

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.stringReader = new StringReader(bytes);
  }

  /** Returns the next operator, `NO_OPERATOR`, or null at the end of the input. */
  readOperator(): string | null {
    const { bytes } = this;
    const operands: Operand[] = [];
    this.operands = operands;
    let { offset } = this;
    const endOffset = offset + MAX_SCAN_BYTES;
    const tokenLimit = endOffset + MAX_SCAN_BYTES;
    while (offset < endOffset) {
      let byte = bytes[offset];
      if (byte === undefined) return null;
      if (byte <= 0x20) {
        offset++;
      } else if (byte <= 0x39 && byte >= 0x2d && byte !== 0x2f /* a digit, "-" or "." */) {
        // Numbers are half of all tokens, so they are read here and not in a function.
        const isNegative = byte === 0x2d;
        if (isNegative) byte = bytes[++offset] ?? 0;
        let digits = 0;
        // 0 until the decimal point is read.
        let divisor = 0;
        for (; offset < tokenLimit; byte = bytes[++offset] ?? 0) {
          if (byte >= 0x30 && byte <= 0x39) {
            digits = digits * 10 + byte - 0x30;
            divisor *= 10;
          } else if (byte === 0x2e && divisor === 0) {
            divisor = 1;
          } else {
            break;
          }
        }
        if (isNegative) digits = 0 - digits;
        operands.push(divisor > 1 ? digits / divisor : digits);
        if (byte === 0x20) offset++;
      } else if (byte === 0x28 /* ( */) {
        offset = this.stringReader.readLiteralString(offset + 1, operands);
      } else if (byte === 0x3c /* < */) {
        const isDictionary = bytes[offset + 1] === 0x3c;
        offset = isDictionary ? offset + 2 : this.stringReader.readHexString(offset + 1, operands);
      } else if (byte === 0x2f /* / */ || (IS_SEPARATOR[byte] === 0 && byte !== 0x2b) /* + */) {
        const startOffset = offset;
        const isName = byte === 0x2f;
        let key = 0;
        do {
          key = key * 256 + byte;
          byte = bytes[++offset] ?? 0;
        } while (byte > 0x20 && IS_SEPARATOR[byte] === 0 && offset < tokenLimit);
        const word = wordsByKey.get(key) ?? decodeWord(bytes.subarray(startOffset, offset), key);
        if (isName) {
          operands.push(word);
          continue;
        }
        this.offset = offset;
        return word;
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

function decodeWord(bytes: Uint8Array, key: number): string {
  const word = decodeLatin1(bytes);
  if (wordsByKey.size >= MAX_CACHED_WORD_COUNT) wordsByKey.clear();
  if (bytes.length <= MAX_CACHED_WORD_LENGTH) wordsByKey.set(key, word);
  return word;
}

/** An operand of the wrong type counts as 0. */
export function toNumber(operand: Operand | undefined): number {
  return typeof operand === 'number' ? operand : 0;
}

/** Returns the offset of the end of the line. */
function skipComment(bytes: Uint8Array, startOffset: number): number {
  const endOffset = Math.min(startOffset + MAX_SCAN_BYTES, bytes.length);
  let offset = startOffset;
  while (offset < endOffset && bytes[offset] !== 0x0a && bytes[offset] !== 0x0d) offset++;
  return offset;
}
