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
  /** Glyphs are filled and stroked, which simulates bold. */
  isStroked: boolean;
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
    isStroked: false,
  };
}
