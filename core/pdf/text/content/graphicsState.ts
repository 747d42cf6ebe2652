import type { TextFont } from '../fonts/types';
import type { Matrix } from '../matrix';

/** The part of the graphics state that affects text (ISO 32000-1, 8.4 and 9.3). */
export interface GraphicsState {
  /** From the current user space to the displayed page. */
  matrix: Matrix;
  font: TextFont | null;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  rise: number;
  /** ISO 32000-1, Table 106. */
  renderMode: number;
  /** See `TextSpan.color`. */
  fillColor: number;
  /** The colour at full tint if the fill colour space is a Separation, and otherwise null. */
  spotColor: number | null;
  fillAlpha: number;
}

export function createGraphicsState(matrix: Matrix): GraphicsState {
  return {
    matrix,
    font: null,
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
    rise: 0,
    renderMode: 0,
    fillColor: 0,
    spotColor: null,
    fillAlpha: 1,
  };
}
