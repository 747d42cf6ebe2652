import type { PDFDict } from 'pdf-lib';

import type { PdfReader } from '../../PdfReader';
import type { FontStyle } from './types';

// Font descriptor flags (ISO 32000-1, Table 123).
const FIXED_PITCH_FLAG = 1 << 0;
const ITALIC_FLAG = 1 << 6;
const FORCE_BOLD_FLAG = 1 << 18;

const MIN_BOLD_WEIGHT = 600;

/** The ten digits and a few signs share one width in proportional fonts too. */
const MIN_MONOSPACE_GLYPH_COUNT = 16;

const BOLD_NAME_PATTERNS = [
  /bold|black|heavy|fett/i,
  /Demi(?![Ll]ight)/,
  // Abbreviations. URW's "Medi" is its bold, but a "Medium" is not.
  /(Medi|Bol|Bd|Blk|Hv|Smbd)(?![a-z])/,
  // Japanese fonts number their weights.
  /W[6-9](?!\d)/,
  // TeX: Computer Modern, its European and Cyrillic versions, and Libertine.
  /^(cm|cs|pl|vn)(b|bx|bxsl|bxti|ssbx|ssdc|mib|bsy)\d/i,
  /^(sf|ec|la|lh)(b[xil]|rb|s[xo]|xc|oc|ssdc)\d/i,
  /^Lin(Libertine|Biolinum)[OT]?[BZ]/,
];

const ITALIC_NAME_PATTERNS = [
  /italic|oblique|slant|kursiv/i,
  /(It|Ita|Ital|Obli)(?![a-z])/,
  /^(cm|cs|pl|vn|sf|ec|la|lh)(ti|sl|bxti|bxsl|b[il]|ssi|si|itt|sltt|mi|mib)\d/i,
];

const MONOSPACE_NAME_PATTERNS = [
  /mono(?!type)|courier|consol|(?<!american)typewriter|menlo|monaco|iosevka|letter.?gothic|mplus\dm/i,
  /Code(?![a-z])|NimbusMon/,
  /^((cm|cs|pl|vn|sf|ec|la|lh)(tt|itt|sltt|st|it|tcsc|tex)\d|t1?x.?tt)/i,
];

/** Returns the font's name without the tag of a font subset, as in "ABCDEF+Times". */
export function getFontName(reader: PdfReader, font: PDFDict | undefined): string | undefined {
  // A Type 3 font has no /BaseFont.
  const name =
    reader.getName(font, 'BaseFont') ??
    reader.getName(reader.getDict(font, 'FontDescriptor'), 'FontName');
  return name?.replace(/^\w{6}\+/, '');
}

/** Descriptors are often incomplete, so the name and the glyph `widths` in em also count. */
export function getFontStyle(
  reader: PdfReader,
  descriptor: PDFDict | undefined,
  fontName: string,
  widths: number[],
): FontStyle {
  const flags = reader.getNumber(descriptor, 'Flags') ?? 0;
  const weight = reader.getNumber(descriptor, 'FontWeight') ?? 0;
  const matchesName = (pattern: RegExp): boolean => pattern.test(fontName);
  return {
    fontName,
    isBold:
      weight >= MIN_BOLD_WEIGHT ||
      (flags & FORCE_BOLD_FLAG) !== 0 ||
      BOLD_NAME_PATTERNS.some(matchesName),
    isItalic: (flags & ITALIC_FLAG) !== 0 || ITALIC_NAME_PATTERNS.some(matchesName),
    isMonospace:
      MONOSPACE_NAME_PATTERNS.some(matchesName) ||
      hasMonospaceWidths(widths, (flags & FIXED_PITCH_FLAG) !== 0),
  };
}

/** CJK text fonts also have a fixed pitch, of half an em or a whole em. They do not count. */
function hasMonospaceWidths(widths: number[], hasFixedPitchFlag: boolean): boolean {
  const usedWidths = widths.filter((width) => width > 0);
  const pitch = usedWidths[0] ?? 0;
  return (
    pitch > 0.5 &&
    pitch < 0.75 &&
    (hasFixedPitchFlag || usedWidths.length >= MIN_MONOSPACE_GLYPH_COUNT) &&
    usedWidths.every((width) => width === pitch)
  );
}
