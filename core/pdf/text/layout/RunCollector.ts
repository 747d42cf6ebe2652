import type { Glyph } from '../fonts/glyph';
import { MAX_OVERPRINT_OFFSET_EM } from './removeOverprints';
import { MIN_SPAN_GAP_EM, MIN_WORD_GAP_EM } from './wordGaps';
import type { TextRun } from './types';

export type RunFormat = Pick<TextRun, 'baseline' | 'fontSize' | 'style' | 'isBold'>;

// These limits bound the memory and the assembly time of a page. A dense page has 5,000 runs.
const MAX_RUN_COUNT = 20_000;
const MAX_GLYPH_COUNT = 200_000;

/** Absorbs rounding in coordinates, and is below any superscript or subscript offset. */
const MAX_BASELINE_DRIFT_EM = 0.05;

/** Joins the glyphs of one page into runs, in the order in which they are shown. */
export class RunCollector {
  readonly runs: TextRun[] = [];
  /** The last run, while the next glyph can extend it. */
  private openRun: TextRun | null = null;
  private format: RunFormat | null = null;
  private hasPendingSpace = false;
  private lastGlyph: Glyph | null = null;
  private lastGlyphLeft = 0;
  private glyphCount = 0;

  isFull(): boolean {
    return this.runs.length >= MAX_RUN_COUNT || this.glyphCount >= MAX_GLYPH_COUNT;
  }

  /** Sets the format of the glyphs that follow. */
  setFormat(format: RunFormat): void {
    const run = this.openRun;
    const continuesRun =
      run !== null &&
      run.style === format.style &&
      run.fontSize === format.fontSize &&
      this.format?.isBold === format.isBold &&
      Math.abs(run.baseline - format.baseline) < MAX_BASELINE_DRIFT_EM * run.fontSize;
    if (!continuesRun) this.openRun = null;
    this.format = format;
  }

  addGlyph(glyph: Glyph, left: number, right: number): void {
    const { kind } = glyph;
    if (kind === 'space') {
      this.hasPendingSpace = true;
      return;
    }
    this.glyphCount++;
    const run = this.openRun;
    if (run === null || kind !== 'regular') {
      if (kind !== 'mark' || !this.attachMark(glyph, left)) this.startRun(glyph, left, right);
      return;
    }

    const gapEm = (left - run.right) / run.fontSize;
    if (gapEm < -MIN_WORD_GAP_EM) {
      if (this.isOverprint(glyph, left, run)) run.isBold = true;
      else this.startRun(glyph, left, right);
    } else if (gapEm < (this.hasPendingSpace ? MIN_SPAN_GAP_EM : MIN_WORD_GAP_EM)) {
      run.text += this.hasPendingSpace ? ` ${glyph.text}` : glyph.text;
      run.right = right;
      this.hasPendingSpace = false;
      this.lastGlyph = glyph;
      this.lastGlyphLeft = left;
    } else {
      this.startRun(glyph, left, right);
    }
  }

  private startRun(glyph: Glyph, left: number, right: number): void {
    if (this.format === null) return;
    const { baseline, fontSize, style, isBold } = this.format;
    const { text } = glyph;
    const hasLeadingSpace = this.hasPendingSpace;
    const run = { text, left, right, baseline, fontSize, style, isBold, hasLeadingSpace };
    this.runs.push(run);
    this.openRun = glyph.kind === 'accent' ? null : run;
    this.hasPendingSpace = false;
    this.lastGlyph = glyph;
    this.lastGlyphLeft = left;
  }

  /** A mark belongs to the last run, although it is moved back, up or down onto its letter. */
  private attachMark(glyph: Glyph, left: number): boolean {
    const run = this.runs.at(-1);
    if (run === undefined || this.hasPendingSpace) return false;
    if (Math.abs(left - run.right) > run.fontSize) return false;
    run.text += glyph.text;
    return true;
  }

  private isOverprint(glyph: Glyph, left: number, run: TextRun): boolean {
    const maxOffset = MAX_OVERPRINT_OFFSET_EM * run.fontSize;
    return glyph === this.lastGlyph && Math.abs(left - this.lastGlyphLeft) < maxOffset;
  }
}
