import { PDFArray, type PDFDict } from 'pdf-lib';

import type { Task } from '@/core/Task';

import { decodeTextString } from '../../objects/textString';
import type { PdfReader } from '../../PdfReader';
import { readStreamOrEmpty } from '../readStreamOrEmpty';
import { getStringBytes } from '../syntax/StringReader';
import { getBaseEncoding } from './baseEncodings';
import { getCollectionText } from './characterCollections';
import {
  type CompositeEncoding,
  getEmbeddedEncoding,
  getPredefinedEncoding,
} from './compositeEncodings';
import { getFontName, getFontStyle } from './fontStyle';
import { createGlyph, type Glyph, normalizeGlyphText } from './glyph';
import { GlyphTable } from './GlyphTable';
import {
  type CMap,
  decodeUtf16,
  getMappedText,
  MAX_GLYPH_COUNT,
  parseCMap,
  toInteger,
} from './parseCMap';
import { RangeMap } from './RangeMap';
import type { TextFont } from './types';

/** In em (ISO 32000-1, 9.7.4.3). */
const DEFAULT_VERTICAL_ADVANCE = -1;

/** Loads a Type 0 font. Returns null if its encoding is unknown. */
export async function loadCompositeFont(
  reader: PdfReader,
  font: PDFDict,
  task: Task,
): Promise<TextFont | null> {
  const encoding = await readEncoding(reader, font, task);
  if (encoding === null) return null;
  const { getCodeLength, getCid, decodeCode } = encoding;
  const toUnicode = await readCMap(reader, font, 'ToUnicode', task);
  const cidFont = reader.resolveDict(reader.getList(font, 'DescendantFonts')[0]);
  const fontName = getFontName(reader, cidFont) ?? getFontName(reader, font) ?? '';
  const defaultWidth = (reader.getNumber(cidFont, 'DW') ?? 1000) / 1000;
  const widths = await readWidths(reader, cidFont, task);
  const systemInfo = reader.getDict(cidFont, 'CIDSystemInfo');
  const ordering = decodeTextString(reader.getValue(systemInfo, 'Ordering')) ?? '';

  const isVertical = isVerticalFont(reader, font);

  function getWidth(code: number): number {
    if (isVertical) return DEFAULT_VERTICAL_ADVANCE;
    const cid = getCid(code);
    if (cid !== undefined) return widths.findRange(cid)?.value ?? defaultWidth;
    // In a legacy character set, a one-byte character has half the width of the others.
    return code <= 0xff ? defaultWidth / 2 : defaultWidth;
  }

  function loadGlyph(bytes: Uint8Array, index: number): Glyph {
    const codeLength = getCodeLength(bytes[index] ?? 0, bytes[index + 1] ?? 0);
    const codeBytes = getStringBytes({ bytes, start: index, end: index + codeLength });
    const code = toInteger(codeBytes);
    const mappedText =
      getMappedText(toUnicode, code) ??
      decodeCode?.(Uint8Array.from(codeBytes)) ??
      getCollectionText(ordering, getCid(code) ?? 0);
    const text = normalizeGlyphText(mappedText) ?? getSymbolText(fontName, mappedText);
    return createGlyph(text, getWidth(code), code, codeLength);
  }

  const descriptor = reader.getDict(cidFont, 'FontDescriptor');
  const style = getFontStyle(reader, descriptor, fontName, widths.listValues());
  return { style, emSize: 1, isVertical, glyphs: new GlyphTable(loadGlyph) };
}

function isVerticalFont(reader: PdfReader, font: PDFDict): boolean {
  const writingMode = reader.getNumber(reader.getStream(font, 'Encoding')?.dict, 'WMode');
  return writingMode === 1 || reader.getName(font, 'Encoding')?.endsWith('-V') === true;
}

async function readEncoding(
  reader: PdfReader,
  font: PDFDict,
  task: Task,
): Promise<CompositeEncoding | null> {
  if (reader.getStream(font, 'Encoding') !== undefined) {
    return getEmbeddedEncoding(await readCMap(reader, font, 'Encoding', task));
  }
  // A vertical CMap has the codes of its horizontal one.
  const cmapName = reader.getName(font, 'Encoding')?.replace(/-V$/, '-H') ?? '';
  const encoding = getPredefinedEncoding(cmapName);
  // Some OCR programs use Unicode values as codes and name the identity CMap as /ToUnicode.
  const hasUnicodeCodes =
    cmapName === 'Identity-H' && reader.getName(font, 'ToUnicode') === cmapName;
  return encoding && hasUnicodeCodes ? { ...encoding, decodeCode: decodeUtf16 } : encoding;
}

async function readCMap(reader: PdfReader, font: PDFDict, key: string, task: Task): Promise<CMap> {
  return parseCMap(await readStreamOrEmpty(reader, reader.getValue(font, key), task), task);
}

/** Returns the widths in em by CID. An entry of /W is `first [w1 w2 ...]` or `first last w`. */
async function readWidths(
  reader: PdfReader,
  cidFont: PDFDict | undefined,
  task: Task,
): Promise<RangeMap<number>> {
  const widths = new RangeMap<number>();
  const elements = reader.getArray(cidFont, 'W') ?? [];
  for (let index = 0; index < elements.length;) {
    const firstCid = reader.resolveNumber(elements[index++]) ?? 0;
    const element = reader.resolve(elements[index++]);
    if (element instanceof PDFArray) {
      let cid = firstCid;
      for (const width of element.asArray().slice(0, MAX_GLYPH_COUNT)) {
        widths.addRange(cid, cid++, (reader.resolveNumber(width) ?? 0) / 1000);
      }
    } else {
      const width = reader.resolveNumber(elements[index++]) ?? 0;
      widths.addRange(firstCid, reader.resolveNumber(element) ?? firstCid, width / 1000);
    }
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return widths;
}

/** Windows maps the Symbol font, and with it Word's bullet, to U+F000 plus the Symbol code. */
function getSymbolText(fontName: string, mappedText: string | undefined): string | undefined {
  if (mappedText === undefined || !fontName.startsWith('Symbol')) return undefined;
  return normalizeGlyphText(getBaseEncoding('Symbol')[mappedText.charCodeAt(0) - 0xf000]);
}
