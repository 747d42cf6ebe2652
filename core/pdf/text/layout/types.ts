import type { FontStyle } from '../fonts/types';

/** How an operation shows its glyphs. Lengths are in points on the page. */
export interface TextFormat {
  style: FontStyle;
  fontSize: number;
  /** The font is bold, or the glyphs are filled and stroked. */
  isBold: boolean;
  color: number;
  /** The glyphs are in render mode 3, or fully transparent. */
  isInvisible: boolean;
  /** The /MCID that links the glyphs to a structure element (ISO 32000-1, 14.7.4). */
  markedContentId: number | undefined;
  emWidth: number;
  characterSpacing: number;
  wordSpacing: number;
}

/** Adjacent glyphs in one font, size and colour, in visual order. Coordinates as in `TextSpan`. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  /** The format is bold, or the glyphs are overprinted. */
  isBold: boolean;
  /** A space glyph was shown just before the run. */
  hasLeadingSpace: boolean;
  /** A word gap precedes the run, however near the previous run is. */
  startsWord: boolean;
  /** That of the first glyph. */
  format: TextFormat;
}
