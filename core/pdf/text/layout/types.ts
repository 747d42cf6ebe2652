import type { FontStyle } from '../fonts/types';

/** Adjacent glyphs in one font, size and colour, in visual order. Coordinates are those of `TextSpan`. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  style: FontStyle;
  /** The font is bold, or the glyphs are stroked or overprinted. */
  isBold: boolean;
  color: number;
  /** The glyphs are in render mode 3, or fully transparent. */
  isInvisible: boolean;
  /** The /MCID of the first glyph, which links it to a structure element (ISO 32000-1, 14.7.4). */
  markedContentId: number | undefined;
  /** A space glyph was shown just before the run. */
  hasLeadingSpace: boolean;
}
