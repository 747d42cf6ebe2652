import type { TextSpan } from '../types';
import type { Glyph } from './glyph';

export type FontStyle = Pick<TextSpan, 'fontName' | 'isBold' | 'isItalic' | 'isMonospace'>;

export interface TextFont {
  style: FontStyle;
  /** The height of the glyphs at font size 1. Only a Type 3 font has a value other than 1. */
  emSize: number;
  /** Splits the bytes of a shown string into character codes and returns their glyphs. */
  decodeGlyphs: (bytes: number[]) => Glyph[];
}
