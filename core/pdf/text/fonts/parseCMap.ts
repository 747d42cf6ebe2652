import type { Task } from '@/core/Task';

import { ContentLexer, NO_OPERATOR } from '../syntax/ContentLexer';
import { getStringBytes } from '../syntax/StringReader';
import { RangeMap } from './RangeMap';

/** The mappings of an /Encoding or /ToUnicode CMap (ISO 32000-1, 9.7.5 and 9.10.3). */
export interface CMap {
  /** The byte count of a code, indexed by its first byte. 2 outside the codespace ranges. */
  codeLengths: Uint8Array;
  /** The value is the text of the range's first code. */
  texts: RangeMap<string>;
  /** The value is the CID of the range's first code. */
  cids: RangeMap<number>;
}

/** An operand of the lexer, with a string as its bytes. */
type Operand = number | number[] | string;

/** A font has no more glyphs than this, although it can have 2^32 codes. */
export const MAX_GLYPH_COUNT = 65_536;

/** A CMap lists all glyphs in about 1 MB. The rest is ignored. */
const MAX_CMAP_BYTES = 2_000_000;
const MAX_CODE_BYTES = 4;

/** Reads the valid entries of a CMap and skips the others. */
export async function parseCMap(bytes: Uint8Array, task: Task): Promise<CMap> {
  const cmap: CMap = {
    codeLengths: new Uint8Array(256).fill(2),
    texts: new RangeMap(),
    cids: new RangeMap(),
  };
  const lexer = new ContentLexer(bytes.subarray(0, MAX_CMAP_BYTES));
  let operands: Operand[] = [];
  for (let operator = lexer.readOperator(); operator !== null; operator = lexer.readOperator()) {
    if (task.isYieldDue()) await task.yieldToEventLoop();
    for (const operand of lexer.operands) {
      operands.push(typeof operand === 'object' ? getStringBytes(operand) : operand);
    }
    if (operator === NO_OPERATOR) continue;

    const readEntry = ENTRY_READERS.get(operator);
    for (let index = 0, entryCount = 1; readEntry && index < operands.length; entryCount++) {
      index = readEntry(cmap, operands, index);
      if (entryCount % 1000 === 0 && task.isYieldDue()) await task.yieldToEventLoop();
    }
    operands = [];
  }
  return cmap;
}

export function getMappedText(cmap: CMap, code: number): string | undefined {
  const range = cmap.texts.findRange(code);
  if (range === undefined || code === range.firstCode) return range?.value;
  const { value, firstCode } = range;
  const lastCodeUnit = value.charCodeAt(value.length - 1) + code - firstCode;
  return value.slice(0, -1) + String.fromCharCode(lastCodeUnit);
}

export function getMappedCid(cmap: CMap, code: number): number | undefined {
  const range = cmap.cids.findRange(code);
  return range && range.value + code - range.firstCode;
}

/** Adds the entry at `index` to `cmap` and returns the index of the next entry. */
type EntryReader = (cmap: CMap, operands: Operand[], index: number) => number;

const readCodespaceRange: EntryReader = (cmap, operands, index) => {
  const first = operands[index];
  const last = operands[index + 1];
  if (!isCode(first) || !isCode(last)) return index + 1;
  cmap.codeLengths.fill(first.length, first[0], (last[0] ?? 0) + 1);
  return index + 2;
};

const readCharacter: EntryReader = (cmap, operands, index) => {
  const code = operands[index];
  if (!isCode(code)) return index + 1;
  addMapping(cmap, toInteger(code), toInteger(code), operands[index + 1]);
  return index + 2;
};

const readRange: EntryReader = (cmap, operands, index) => {
  const first = operands[index];
  const last = operands[index + 1];
  if (!isCode(first) || !isCode(last)) return index + 1;
  if (operands[index + 2] !== '[') {
    addMapping(cmap, toInteger(first), toInteger(last), operands[index + 2]);
    return index + 3;
  }
  let valueIndex = index + 3;
  const firstCode = toInteger(first);
  for (let code = firstCode; Array.isArray(operands[valueIndex]); code++, valueIndex++) {
    if (code - firstCode >= MAX_GLYPH_COUNT) return operands.length;
    addMapping(cmap, code, code, operands[valueIndex]);
  }
  return valueIndex + 1;
};

const ENTRY_READERS = new Map([
  ['endcodespacerange', readCodespaceRange],
  ['endbfchar', readCharacter],
  ['endcidchar', readCharacter],
  ['endbfrange', readRange],
  ['endcidrange', readRange],
]);

function addMapping(cmap: CMap, firstCode: number, lastCode: number, value?: Operand): void {
  if (typeof value === 'number') cmap.cids.addRange(firstCode, lastCode, value);
  else if (Array.isArray(value)) cmap.texts.addRange(firstCode, lastCode, decodeUtf16(value));
}

function isCode(operand: Operand | undefined): operand is number[] {
  return Array.isArray(operand) && operand.length >= 1 && operand.length <= MAX_CODE_BYTES;
}

export function toInteger(bytes: number[]): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Some producers omit the leading zero byte, as in `<41>`. */
export function decodeUtf16(bytes: ArrayLike<number>): string {
  let text = '';
  for (let index = -(bytes.length % 2); index < bytes.length; index += 2) {
    text += String.fromCharCode((bytes[index] ?? 0) * 256 + (bytes[index + 1] ?? 0));
  }
  return text;
}
