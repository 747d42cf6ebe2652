import type { TextFont } from '../fonts/types';
import { type Matrix, multiplyMatrices, toMatrix } from '../matrix';
import { type Operand, toNumber } from '../syntax/ContentLexer';
import { applyTint, toColor } from './colors';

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

/** Executes an operator that sets one parameter from its operands alone, and ignores any other. */
export function setStateParameter(
  state: GraphicsState,
  operator: string,
  operands: Operand[],
): void {
  const value = toNumber(operands[0]);
  switch (operator) {
    case 'g':
    case 'rg':
    case 'k':
      state.fillColor = toColor(operands);
      state.spotColor = null;
      break;
    case 'cm':
      state.matrix = multiplyMatrices(toMatrix(operands), state.matrix);
      break;
    case 'Tc':
      state.characterSpacing = value;
      break;
    case 'Tw':
      state.wordSpacing = value;
      break;
    case 'scn':
    case 'sc':
      state.fillColor =
        state.spotColor === null ? toColor(operands) : applyTint(state.spotColor, value);
      break;
    case 'TL':
      state.leading = value;
      break;
    case 'Tr':
      state.renderMode = value;
      break;
    case 'Tz':
      state.horizontalScale = value / 100;
      break;
    case 'Ts':
      state.rise = value;
      break;
  }
}
