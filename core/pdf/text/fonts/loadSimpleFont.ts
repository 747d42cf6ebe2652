import type { PDFDict } from 'pdf-lib';

import type { Task } from '@/core/Task';

import type { PdfReader } from '../../PdfReader';
import { readStreamOrEmpty } from '../readStreamOrEmpty';
import { getFontName, getFontStyle } from './fontStyle';
import { createGlyph, type Glyph, normalizeGlyphText } from './glyph';
import { GlyphTable } from './GlyphTable';
import { getMappedText, parseCMap } from './parseCMap';
import { readSimpleEncoding } from './readSimpleEncoding';
import { getStandardWidth } from './standardWidths';
import type { TextFont } from './types';

/** The mean glyph width of a text font is near this, and surely within the range. */
const TYPICAL_WIDTH_EM = 0.5;
const MIN_MEAN_WIDTH_EM = 0.2;
const MAX_MEAN_WIDTH_EM = 1.3;

const DINGBAT_PATTERN = /^[\u2460-\u27bf]$/;

/** Loads a Type 1, TrueType or Type 3 font, in which each byte is a glyph. */
export async function loadSimpleFont(
  reader: PdfReader,
  font: PDFDict,
  fallbackName: string,
  task: Task,
): Promise<TextFont> {
  const fontName = getFontName(reader, font) ?? fallbackName;
  const toUnicodeData = await readStreamOrEmpty(reader, reader.getValue(font, 'ToUnicode'), task);
  const toUnicode = await parseCMap(toUnicodeData, task);
  const encoding = await readSimpleEncoding(reader, font, fontName, task);

  const isType3 = reader.getName(font, 'Subtype') === 'Type3';
  const widthScale = (isType3 ? reader.getNumbers(font, 'FontMatrix')?.[0] : undefined) ?? 0.001;
  const firstCode = reader.getNumber(font, 'FirstChar') ?? 0;
  const widths = (reader.getArray(font, 'Widths') ?? [])
    .slice(0, 256)
    .map((width) => (reader.resolveNumber(width) ?? 0) * widthScale);
  const descriptor = reader.getDict(font, 'FontDescriptor');
  const missingWidth = (reader.getNumber(descriptor, 'MissingWidth') ?? 0) * widthScale;
  const style = getFontStyle(reader, descriptor, fontName, widths);

  function loadGlyph(code: number): Glyph {
    const mappedText = normalizeGlyphText(getMappedText(toUnicode, code));
    // Ghostscript takes the name "a66" of TeX's bitmap "B" for a name in Zapf Dingbats.
    const isMapped = mappedText !== undefined && !(isType3 && DINGBAT_PATTERN.test(mappedText));
    const text = isMapped ? mappedText : (normalizeGlyphText(encoding[code]) ?? mappedText);
    const width = widths.length > 0 ? widths[code - firstCode] : getStandardWidth(style, text);
    return createGlyph(text, width ?? missingWidth, code, 1);
  }

  return {
    style,
    emSize: isType3 ? estimateEmSize(widths) : 1,
    isVertical: false,
    glyphs: new GlyphTable((bytes, index) => loadGlyph(bytes[index] ?? 0)),
  };
}

/** A Type 3 font has no em. Bitmap fonts are often drawn in pixels, at a font size such as 0.12. */
function estimateEmSize(widths: number[]): number {
  const usedWidths = widths.filter((width) => width > 0);
  if (usedWidths.length === 0) return 1;
  const meanWidth = usedWidths.reduce((sum, width) => sum + width) / usedWidths.length;
  const isNormalized = meanWidth >= MIN_MEAN_WIDTH_EM && meanWidth <= MAX_MEAN_WIDTH_EM;
  return isNormalized ? 1 : meanWidth / TYPICAL_WIDTH_EM;
}
