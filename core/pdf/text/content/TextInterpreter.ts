import type { Glyph } from '../fonts/glyph';
import type { TextFont } from '../fonts/types';
import type { RunCollector } from '../layout/RunCollector';
import {
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
  toMatrix,
  translateMatrix,
} from '../matrix';
import { getActualText, replaceGlyphTexts } from './actualText';
import { applyTint, toColor } from './colors';
import type { Operand } from './tokens';
import type { GraphicsState } from './graphicsState';

/** About 5 degrees: a skewed scan is level enough, and a diagonal watermark is not. */
const MAX_BASELINE_SLOPE = 0.09;
const MAX_FONT_SIZE = 10_000;
/** Bounds the memory of a stream that repeats q without Q, or BDC without EMC. */
const MAX_NESTING_DEPTH = 10_000;

/** Executes the operators that position and show text (ISO 32000-1, 9.3 and 9.4). */
export class TextInterpreter {
  state: GraphicsState;
  private readonly collector: RunCollector;
  private readonly savedStates: GraphicsState[] = [];
  private lineMatrix = IDENTITY_MATRIX;
  /** The distance in text space from the start of the line to the next glyph. */
  private lineOffset = 0;
  /** What the glyphs stand for until the marked content ends. */
  private actualText: string | null = null;
  /** The /MCID that applies in each open marked-content sequence, outermost first. */
  private readonly markedContentIds: (number | undefined)[] = [];

  constructor(state: GraphicsState, collector: RunCollector) {
    this.state = state;
    this.collector = collector;
  }

  /** Ignores other operators. An operand of the wrong type counts as 0. */
  executeOperator(operator: string, operands: Operand[]): void {
    const { state } = this;
    switch (operator) {
      case 'TJ':
      case 'Tj':
        this.showText(operands);
        break;
      case 'Td':
        this.moveLine(toNumber(operands[0]), toNumber(operands[1]));
        break;
      case 'Tm':
        this.startLine(toMatrix(operands));
        break;
      case 'BT':
        this.startLine(IDENTITY_MATRIX);
        break;
      case 'q':
        if (this.savedStates.length < MAX_NESTING_DEPTH) this.savedStates.push({ ...state });
        break;
      case 'Q':
        this.state = this.savedStates.pop() ?? state;
        break;
      case 'cm':
        state.matrix = multiplyMatrices(toMatrix(operands), state.matrix);
        break;
      case 'Tc':
        state.characterSpacing = toNumber(operands[0]);
        break;
      case 'Tw':
        state.wordSpacing = toNumber(operands[0]);
        break;
      case 'TD':
        state.leading = -toNumber(operands[1]);
        this.moveLine(toNumber(operands[0]), -state.leading);
        break;
      case 'T*':
        this.moveLine(0, -state.leading);
        break;
      case 'BDC':
      case 'BMC':
        this.beginMarkedContent(operands);
        break;
      case 'EMC':
        this.actualText = null;
        this.markedContentIds.pop();
        break;
      case 'TL':
        state.leading = toNumber(operands[0]);
        break;
      case 'Tz':
        state.horizontalScale = toNumber(operands[0]) / 100;
        break;
      case 'Ts':
        state.rise = toNumber(operands[0]);
        break;
      case 'Tr':
        state.renderMode = toNumber(operands[0]);
        break;
      case 'g':
      case 'rg':
      case 'k':
        state.fillColor = toColor(operands);
        break;
      case 'sc':
      case 'scn':
        state.fillColor =
          state.spotColor === null
            ? toColor(operands)
            : applyTint(state.spotColor, toNumber(operands[0]));
        break;
      case "'":
        this.moveLine(0, -state.leading);
        this.showText(operands);
        break;
      case '"':
        state.wordSpacing = toNumber(operands[0]);
        state.characterSpacing = toNumber(operands[1]);
        this.executeOperator("'", operands.slice(2));
        break;
    }
  }

  setFont(font: TextFont | null, fontSize: Operand | undefined): void {
    this.state.font = font;
    this.state.fontSize = toNumber(fontSize);
  }

  private beginMarkedContent(operands: Operand[]): void {
    const { markedContentIds } = this;
    this.actualText ??= getActualText(operands);
    if (markedContentIds.length >= MAX_NESTING_DEPTH) return;
    const keyIndex = operands.indexOf('/MCID');
    markedContentIds.push(
      keyIndex < 0 ? markedContentIds.at(-1) : toNumber(operands[keyIndex + 1]),
    );
  }

  private startLine(lineMatrix: Matrix): void {
    this.lineMatrix = lineMatrix;
    this.lineOffset = 0;
  }

  private moveLine(x: number, y: number): void {
    this.startLine(translateMatrix(this.lineMatrix, x, y));
  }

  /** `elements` are strings, and adjustments in thousandths of the font size. */
  private showText(elements: Operand[]): void {
    const { collector, state } = this;
    const { font, horizontalScale } = state;
    if (font === null) return;
    const lineMatrix = multiplyMatrices(this.lineMatrix, state.matrix);
    const { a, b, d, e, f } = translateMatrix(lineMatrix, this.lineOffset, state.rise);
    const scale = a * horizontalScale;
    const emWidth = scale * state.fontSize;
    const fontSize = Math.round(Math.abs(d * state.fontSize * font.emSize) * 100) / 100;
    const isLevel = emWidth > 0 && Math.abs(b / a) <= MAX_BASELINE_SLOPE;
    if (!(isLevel && fontSize > 0 && fontSize <= MAX_FONT_SIZE)) return;

    const format = {
      baseline: f,
      fontSize,
      style: font.style,
      isBold: font.style.isBold || state.renderMode === 2 || state.renderMode === 6,
      color: state.fillColor,
      isInvisible: state.renderMode === 3 || state.fillAlpha === 0,
      markedContentId: this.markedContentIds.at(-1),
      emWidth,
      characterSpacing: scale * state.characterSpacing,
      wordSpacing: scale * state.wordSpacing,
    };
    let x = e;
    for (let index = 0; index < elements.length; index++) {
      const element = elements[index];
      if (typeof element === 'number') {
        x -= (element / 1000) * emWidth;
      } else if (typeof element === 'object') {
        x = collector.addGlyphs(this.decodeGlyphs(font, element), x, format);
      }
    }
    this.lineOffset += (x - e) / a;
  }

  private decodeGlyphs(font: TextFont, bytes: number[]): Glyph[] {
    const glyphs = font.decodeGlyphs(bytes);
    if (this.actualText === null || glyphs.length === 0) return glyphs;
    const text = this.actualText;
    this.actualText = '';
    return replaceGlyphTexts(glyphs, text);
  }
}

function toNumber(operand: Operand | undefined): number {
  return typeof operand === 'number' ? operand : 0;
}
