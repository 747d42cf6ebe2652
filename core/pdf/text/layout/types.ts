import type { FontStyle } from '../fonts/types';

/** Adjacent glyphs in one font and size, in visual order. Coordinates are those of `TextSpan`. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  style: FontStyle;
  /** The font is bold, or the glyphs are stroked or overprinted. */
  isBold: boolean;
  /** A space glyph was shown just before the run. */
  hasLeadingSpace: boolean;
}
