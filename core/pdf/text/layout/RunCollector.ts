import type { Glyph } from '../fonts/glyph';
import { MAX_OVERPRINT_OFFSET_EM } from './removeOverprints';
import type { TextRun } from './types';
import { MIN_SPAN_GAP_EM, MIN_WORD_GAP_EM } from './wordGaps';

/** How one operator shows its glyphs. Lengths are in points on the page. */
interface GlyphFormat extends Omit<TextRun, 'text' | 'left' | 'right' | 'hasLeadingSpace'> {
  emWidth: number;
  characterSpacing: number;
  wordSpacing: number;
}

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
  private format: GlyphFormat | null = null;
  private lastGlyph: Glyph | undefined;
  private glyphCount = 0;

  isFull(): boolean {
    return this.runs.length >= MAX_RUN_COUNT || this.glyphCount >= MAX_GLYPH_COUNT;
  }

  /** Adds the glyphs of a string that starts at `startX`, and returns the x where it ends. */
  addGlyphs(glyphs: Glyph[], startX: number, format: GlyphFormat): number {
    if (format !== this.format) this.setFormat(format);
    const { emWidth, characterSpacing, fontSize } = format;
    const minWordGap = MIN_WORD_GAP_EM * fontSize;
    const minKerning = -minWordGap;
    let { openRun, lastGlyph } = this;
    let x = startX;
    for (let index = 0, glyph = glyphs[0]; glyph !== undefined; glyph = glyphs[++index]) {
      const right = x + glyph.width * emWidth;
      if (glyph.kind === 'regular' && openRun !== null) {
        const gap = x - openRun.right;
        const followsSpace = lastGlyph?.kind === 'space';
        const isAdjacent = followsSpace
          ? gap >= minWordGap && gap < MIN_SPAN_GAP_EM * fontSize
          : gap > minKerning && gap < minWordGap;
        if (isAdjacent) {
          openRun.text += followsSpace ? ` ${glyph.text}` : glyph.text;
          openRun.right = right;
        } else if (glyph === lastGlyph && isOverprint(right, openRun)) {
          openRun.isBold = true;
        } else {
          openRun = this.startRun(glyph, x, right, format, lastGlyph);
        }
      } else if (glyph.kind !== 'space' && !this.attachMark(glyph, x, lastGlyph)) {
        openRun = this.startRun(glyph, x, right, format, lastGlyph);
      }
      x = right + characterSpacing;
      if (glyph.takesWordSpacing) x += format.wordSpacing;
      lastGlyph = glyph;
    }
    this.openRun = openRun;
    this.lastGlyph = lastGlyph;
    this.glyphCount += glyphs.length;
    return x;
  }

  private setFormat(format: GlyphFormat): void {
    const run = this.openRun;
    const continuesRun =
      run?.style === format.style &&
      run.fontSize === format.fontSize &&
      run.isInvisible === format.isInvisible &&
      run.color === format.color &&
      this.format?.isBold === format.isBold &&
      Math.abs(run.baseline - format.baseline) < MAX_BASELINE_DRIFT_EM * run.fontSize;
    if (!continuesRun) this.openRun = null;
    this.format = format;
  }

  /** Returns the new run, or null if no glyph may extend it. */
  private startRun(
    { text, kind }: Glyph,
    left: number,
    right: number,
    { baseline, fontSize, style, isBold, color, isInvisible, markedContentId }: GlyphFormat,
    lastGlyph: Glyph | undefined,
  ): TextRun | null {
    if (this.runs.length >= MAX_RUN_COUNT) return null;
    const hasLeadingSpace = lastGlyph?.kind === 'space';
    const run = {
      text,
      left,
      right,
      baseline,
      fontSize,
      style,
      isBold,
      color,
      isInvisible,
      markedContentId,
      hasLeadingSpace,
    };
    this.runs.push(run);
    return kind === 'accent' ? null : run;
  }

  /** A mark belongs to the last run, although it is moved back, up or down onto its letter. */
  private attachMark(glyph: Glyph, x: number, lastGlyph: Glyph | undefined): boolean {
    if (glyph.kind !== 'mark' || lastGlyph?.kind === 'space') return false;
    const run = this.runs.at(-1);
    if (run === undefined || Math.abs(x - run.right) > run.fontSize) return false;
    run.text += glyph.text;
    return true;
  }
}

function isOverprint(glyphRight: number, run: TextRun): boolean {
  return Math.abs(glyphRight - run.right) < MAX_OVERPRINT_OFFSET_EM * run.fontSize;
}
