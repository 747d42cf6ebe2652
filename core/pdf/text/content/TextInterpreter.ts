import type { TextFont } from '../fonts/types';
import type { RunCollector } from '../layout/RunCollector';
import type { TextFormat } from '../layout/types';
import { IDENTITY_MATRIX, type Matrix, multiplyMatrices, toMatrix } from '../matrix';
import { type Operand, toNumber } from '../syntax/ContentLexer';
import { getActualText } from './actualText';
import type { GraphicsState } from './graphicsState';

/** About 5 degrees: a skewed scan is level enough, and a diagonal watermark is not. */
const MAX_BASELINE_SLOPE = 0.09;
const MAX_FONT_SIZE = 10_000;
/** Bounds the memory of a stream that repeats q without Q, or BDC without EMC. */
const MAX_NESTING_DEPTH = 10_000;

/** Executes the operators that position and show text (ISO 32000-1, 9.3 and 9.4). */
export class TextInterpreter {
  private state: GraphicsState;
  private readonly collector: RunCollector;
  private readonly savedStates: GraphicsState[] = [];
  private textMatrix = IDENTITY_MATRIX;
  // The start of the line, and the position of the next glyph, in the space of `textMatrix`.
  private lineX = 0;
  private lineY = 0;
  private x = 0;
  private y = 0;
  /**
   * Derived from the state and `textMatrix`. Undefined after a change; null if text is left out.
   */
  private format: TextFormat | null | undefined;
  /** From the space of `textMatrix` to the page. It is valid while `format` is. */
  private pageMatrix = IDENTITY_MATRIX;
  /** The /MCID that applies in each open marked-content sequence, outermost first. */
  private readonly markedContentIds: (number | undefined)[] = [];

  constructor(state: GraphicsState, collector: RunCollector) {
    this.state = state;
    this.collector = collector;
  }

  /** Returns false, and does nothing, if `operator` neither shows text nor moves its position. */
  showOrMoveText(operator: string, operands: Operand[]): boolean {
    switch (operator) {
      case 'TJ':
      case 'Tj':
        this.showText(operands);
        break;
      case 'Td':
        this.moveLine(toNumber(operands[0]), toNumber(operands[1]));
        break;
      case 'Tm':
        this.setTextMatrix(toMatrix(operands));
        break;
      case 'TD':
        this.state.leading = -toNumber(operands[1]);
        this.moveLine(toNumber(operands[0]), -this.state.leading);
        break;
      case 'T*':
        this.moveLine(0, -this.state.leading);
        break;
      case "'":
        this.moveLine(0, -this.state.leading);
        this.showText(operands);
        break;
      case '"':
        this.editState().wordSpacing = toNumber(operands[0]);
        this.editState().characterSpacing = toNumber(operands[1]);
        return this.showOrMoveText("'", operands.slice(2));
      default:
        return false;
    }
    return true;
  }

  /** Returns the current state for the caller to modify. */
  editState(): GraphicsState {
    this.format = undefined;
    return this.state;
  }

  saveState(): void {
    if (this.savedStates.length < MAX_NESTING_DEPTH) this.savedStates.push({ ...this.state });
  }

  restoreState(): void {
    this.state = this.savedStates.pop() ?? this.state;
    this.format = undefined;
  }

  beginText(): void {
    this.setTextMatrix(IDENTITY_MATRIX);
  }

  /**
   * An /MCID in a form indexes the form's structure elements and not the page's, so it is ignored.
   */
  beginMarkedContent(operands: Operand[], isInForm: boolean): void {
    const { markedContentIds } = this;
    if (markedContentIds.length >= MAX_NESTING_DEPTH) return;
    const keyIndex = isInForm ? -1 : operands.indexOf('/MCID');
    markedContentIds.push(
      keyIndex < 0 ? markedContentIds.at(-1) : toNumber(operands[keyIndex + 1]),
    );
    this.collector.actualText ??= getActualText(operands);
    this.format = undefined;
  }

  endMarkedContent(): void {
    this.markedContentIds.pop();
    this.collector.actualText = null;
    this.format = undefined;
  }

  private setTextMatrix(textMatrix: Matrix): void {
    this.textMatrix = textMatrix;
    this.x = this.y = this.lineX = this.lineY = 0;
    this.format = undefined;
  }

  private moveLine(offsetX: number, offsetY: number): void {
    this.x = this.lineX += offsetX;
    this.y = this.lineY += offsetY;
  }

  private showText(elements: Operand[]): void {
    const { state, textMatrix } = this;
    const { font } = state;
    if (font === null) return;
    if (this.format === undefined) {
      this.pageMatrix =
        textMatrix === IDENTITY_MATRIX ? state.matrix : multiplyMatrices(textMatrix, state.matrix);
      this.format = createFormat(state, font, this.pageMatrix, this.markedContentIds.at(-1));
    }
    if (this.format === null) {
      this.collector.turnedText.addText(elements, font, this.pageMatrix);
      return;
    }

    const { a, b, c, d, e, f } = this.pageMatrix;
    const { x } = this;
    const y = this.y + state.rise;
    const startX = x * a + y * c + e;
    const baseline = x * b + y * d + f;
    const endX = this.collector.addText(elements, font.glyphs, this.format, startX, baseline);
    if (font.isVertical) this.y += (endX - startX) / c;
    else this.x += (endX - startX) / a;
  }
}

/** Returns null for text that is not level, or has no size. */
function createFormat(
  state: GraphicsState,
  { style, emSize, isVertical }: TextFont,
  { a, b, c, d }: Matrix,
  markedContentId: number | undefined,
): TextFormat | null {
  // The axis of writing is x, or y for a vertical font.
  const scale = isVertical ? c : a * state.horizontalScale;
  const slope = isVertical ? d / c : b / a;
  const emWidth = scale * state.fontSize;
  const fontSize = Math.round(Math.abs((isVertical ? b : d) * state.fontSize * emSize) * 100) / 100;
  const runsRight = isVertical ? emWidth < 0 : emWidth > 0;
  const isLevel = runsRight && (slope === 0 || Math.abs(slope) <= MAX_BASELINE_SLOPE);
  if (!(isLevel && fontSize > 0 && fontSize <= MAX_FONT_SIZE)) return null;

  const { renderMode, characterSpacing, wordSpacing } = state;
  return {
    style,
    fontSize,
    isBold: style.isBold || renderMode === 2 || renderMode === 6,
    color: state.fillColor,
    isInvisible: renderMode === 3 || state.fillAlpha === 0,
    markedContentId,
    emWidth,
    characterSpacing: scale * characterSpacing,
    wordSpacing: scale * wordSpacing,
  };
}
