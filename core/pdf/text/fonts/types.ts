import type { TextSpan } from '../types';
import type { GlyphTable } from './GlyphTable';

export type FontStyle = Pick<TextSpan, 'fontName' | 'isBold' | 'isItalic' | 'isMonospace'>;

export interface TextFont {
  style: FontStyle;
  /** The height of the glyphs at font size 1. Only a Type 3 font has a value other than 1. */
  emSize: number;
  /** It writes columns from top to bottom. Its glyph widths are then negative advances in y. */
  isVertical: boolean;
  glyphs: GlyphTable;
}
