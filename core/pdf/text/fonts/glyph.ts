import { COMBINING_MARKS } from '../unicode/accents';
import { CJK_PATTERN } from '../unicode/cjk';
import { hasRightToLeftText, reverseText } from '../unicode/rightToLeft';

/** Stands for a glyph without a known text until line assembly removes it. */
export const UNDECODABLE_CHARACTER = '\ufffd';

export interface Glyph {
  /** In visual order, like the glyphs of a line. */
  text: string;
  /** In text space, where 1 is the font size. */
  width: number;
  /** An `accent` has its own width and position. A `mark` combines with the previous glyph. */
  kind: 'regular' | 'space' | 'accent' | 'mark';
  /** Word spacing applies to the one-byte code 32, whatever it shows (ISO 32000-1, 9.3.3). */
  takesWordSpacing: boolean;
  /** A regular glyph that takes no word spacing, as nearly all letters are. */
  isPlain: boolean;
  /** It belongs to a script without word spaces. */
  isCjk: boolean;
  /** The byte count of its character code. */
  codeLength: number;
}

/** A glyph stands for a word at most. */
const MAX_GLYPH_TEXT_LENGTH = 32;

const PRINTABLE_ASCII_PATTERN = /^[!-~]+$/;
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Control characters, private use, lone surrogates and the "specials" block. */
const UNDECODABLE_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Co}\p{Cs}\ufff0-\uffff]/u;
/** Ligatures, Arabic and vertical forms, and the radicals that share a glyph with an ideograph. */
const PRESENTATION_FORM_PATTERN =
  /[\u2e80-\u2fd5\ufb00-\ufdff\ufe10-\ufe19\ufe30-\ufe48\ufe70-\ufefc]/g;
/** Adobe maps small capitals and old-style digits to U+F700 plus their Latin-1 code. */
const ADOBE_VARIANT_PATTERN = /[\uf730-\uf739\uf761-\uf77a\uf7e0-\uf7ff]/g;

/** Returns `rawText` as a reader would type it, or undefined if it is not readable text. */
export function normalizeGlyphText(rawText: string | undefined): string | undefined {
  if (rawText === undefined || rawText.length > MAX_GLYPH_TEXT_LENGTH) return undefined;
  if (PRINTABLE_ASCII_PATTERN.test(rawText)) return rawText;
  const text = rawText
    .replace(INVISIBLE_PATTERN, '')
    .replace(ADOBE_VARIANT_PATTERN, (variant) => String.fromCharCode(variant.charCodeAt(0) & 0xff))
    .replace(PRESENTATION_FORM_PATTERN, (form) => form.normalize('NFKC'))
    .replaceAll('\u00ad', '-');
  return UNDECODABLE_PATTERN.test(text) ? undefined : text.replace(/\s+/g, ' ');
}

/** `text` is a result of `normalizeGlyphText`. */
export function createGlyph(
  text: string | undefined,
  width: number,
  code: number,
  codeLength: number,
): Glyph {
  const takesWordSpacing = code === 0x20 && codeLength === 1;
  const logicalText = text ?? UNDECODABLE_CHARACTER;
  const kind = getGlyphKind(logicalText, width);
  return {
    text: hasRightToLeftText(logicalText) ? reverseText(logicalText) : logicalText,
    width,
    kind,
    takesWordSpacing,
    isPlain: kind === 'regular' && !takesWordSpacing,
    isCjk: CJK_PATTERN.test(logicalText),
    codeLength,
  };
}

function getGlyphKind(text: string, width: number): Glyph['kind'] {
  if (text === ' ') return 'space';
  if (COMBINING_MARKS.has(text)) return 'accent';
  return width === 0 && /^\p{M}*$/u.test(text) ? 'mark' : 'regular';
}
