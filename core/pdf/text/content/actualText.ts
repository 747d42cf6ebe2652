import { PDFHexString, toHexString } from 'pdf-lib';

import { decodeTextString } from '../../objects/textString';
import { normalizeGlyphText } from '../fonts/glyph';
import type { Operand } from '../syntax/ContentLexer';
import { getStringBytes } from '../syntax/StringReader';

/** Enough for a ligature, a syllable or a word. A longer text can span lines. */
const MAX_ACTUAL_TEXT_BYTES = 64;

/**
 * Returns the /ActualText among the operands of `BDC` (ISO 32000-1, 14.9.4). It is the only source
 * of the text of ligatures and of reordered Indic syllables in many PDFs.
 */
export function getActualText(operands: Operand[]): string | null {
  const keyIndex = operands.indexOf('/ActualText');
  const value = keyIndex < 0 ? undefined : operands[keyIndex + 1];
  if (typeof value !== 'object' || value.end - value.start > MAX_ACTUAL_TEXT_BYTES) return null;
  const hexString = PDFHexString.of(getStringBytes(value).map(toHexString).join(''));
  const text = normalizeGlyphText(decodeTextString(hexString));
  // Hyphens and leaders are marked as empty or as a tab, but a reader sees them.
  return text !== undefined && /[\p{L}\p{N}]/u.test(text) && !text.includes(' ') ? text : null;
}
