import { createGlyph, type Glyph } from '../fonts/glyph';
import type { GlyphTable } from '../fonts/GlyphTable';
import type { Operand } from '../syntax/ContentLexer';
import { continuesRun } from './continuesRun';
import { isGlyphOverprint, isOverprint } from './removeOverprints';
import { TurnedTextCounter } from './TurnedTextCounter';
import type { TextFormat, TextRun } from './types';
import { MIN_SPAN_GAP_EM, MIN_WORD_GAP_EM } from './wordGaps';

// These limits bound the memory and the assembly time of a page. A dense page has 5,000 runs.
const MAX_RUN_COUNT = 20_000;
const MAX_STRING_BYTE_COUNT = 200_000;

const MAX_PLAIN_WORD_GAP_EM = 0.6;
const MIN_PLAIN_WORD_LENGTH = 3;

/** Joins the glyphs of one page into runs, in the order in which they are shown. */
export class RunCollector {
  readonly runs: TextRun[] = [];
  readonly turnedText = new TurnedTextCounter();
  /** What the next glyphs stand for, while marked content with /ActualText is open. */
  actualText: string | null = null;
  /** The last run, while the next glyph can extend it. */
  private openRun: TextRun | null = null;
  private followsSpace = false;
  private byteCount = 0;

  isFull(): boolean {
    return this.runs.length >= MAX_RUN_COUNT || this.byteCount >= MAX_STRING_BYTE_COUNT;
  }

  /**
   * Adds the operands of TJ or Tj: strings, and adjustments in thousandths of an em. They start at
   * `startX` on `baseline`. Returns the x at which they end.
   */
  addText(
    elements: Operand[],
    glyphs: GlyphTable,
    format: TextFormat,
    startX: number,
    baseline: number,
  ): number {
    if (!this.canContinueRun(format, baseline)) this.openRun = null;
    const { emWidth, characterSpacing } = format;
    const { oneByteGlyphs, twoByteGlyphs } = glyphs;
    const adjustmentUnit = emWidth / 1000;
    // An OCR layer uses character spacing to stretch a word over its image.
    const stretch = format.isInvisible ? Math.abs(characterSpacing) : 0;
    const minWordGap = MIN_WORD_GAP_EM * format.fontSize + stretch;
    const minKerning = -minWordGap;
    const canExtendWords =
      this.actualText === null && characterSpacing > minKerning && characterSpacing < minWordGap;
    // The run whose word the next plain glyph continues. Four glyphs in five need no other test.
    let wordRun: TextRun | null = null;
    let previousGlyph: Glyph | undefined;
    let x = startX;
    for (
      let position = 0, element = elements[0];
      element !== undefined;
      element = elements[++position]
    ) {
      if (typeof element === 'number') {
        x -= element * adjustmentUnit;
        const gap = wordRun === null ? 0 : x - wordRun.right;
        if (gap >= minWordGap || gap <= minKerning) wordRun = null;
      }
      if (typeof element !== 'object') continue;

      const { bytes, start, end } = element;
      this.byteCount += end - start;
      for (let index = start; index < end;) {
        const byte = bytes[index] ?? 0;
        const glyph =
          oneByteGlyphs[byte] ??
          twoByteGlyphs[byte]?.[bytes[index + 1] ?? 0] ??
          glyphs.getGlyph(bytes, index);
        index += glyph.codeLength;
        if (index > end) break;
        const right = x + glyph.width * emWidth;
        if (wordRun !== null && glyph.isPlain) {
          wordRun.text += glyph.text;
          wordRun.right = right;
          x = right + characterSpacing;
          previousGlyph = glyph;
          continue;
        }
        if (glyph.kind === 'space' && this.actualText === null) {
          this.followsSpace = true;
          wordRun = null;
        } else {
          const isWordInitial =
            canExtendWords &&
            previousGlyph?.isCjk === false &&
            !glyph.isCjk &&
            (index < end || glyph.text === '.');
          this.addGlyph(glyph, format, x, right, baseline, isWordInitial);
          wordRun = canExtendWords && glyph.isPlain ? this.openRun : null;
        }
        x =
          right +
          (glyph.takesWordSpacing ? characterSpacing + format.wordSpacing : characterSpacing);
        previousGlyph = glyph;
      }
    }
    return x;
  }

  /** Each operation of an OCR layer is a run, and so is each copy of an overprinted word. */
  private canContinueRun(format: TextFormat, baseline: number): boolean {
    const { openRun, runs } = this;
    if (openRun === null || format.isInvisible || !continuesRun(openRun, format, baseline)) {
      return false;
    }
    const previousRun = runs.at(-2);
    return previousRun === undefined || !isOverprint(openRun, previousRun);
  }

  /**
   * `isWordInitial`: the glyph is inside a TJ array, and is no single letter of a letter-spaced
   * word.
   */
  private addGlyph(
    shownGlyph: Glyph,
    format: TextFormat,
    left: number,
    right: number,
    baseline: number,
    isWordInitial: boolean,
  ): void {
    const glyph =
      this.actualText === null ? shownGlyph : this.applyActualText(shownGlyph, this.actualText);
    const { text, kind } = glyph;
    const { fontSize } = format;
    const { openRun, followsSpace: hasLeadingSpace } = this;
    this.followsSpace = false;
    if (kind === 'regular' && openRun !== null) {
      const gapEm = (left - openRun.right) / fontSize;
      const isWordGap = gapEm >= MIN_WORD_GAP_EM;
      // A single letter stays a run, so that `joinSpacedCapitals` can measure the gap after it.
      const isSingleLetter = openRun.text.length === 1 && openRun.text >= 'A';
      const extendsRun = hasLeadingSpace
        ? isWordGap && gapEm < MIN_SPAN_GAP_EM && !isSingleLetter
        : gapEm > -MIN_WORD_GAP_EM &&
          (!isWordGap || (isWordInitial && isPlainWordGap(openRun, gapEm)));
      if (extendsRun) {
        openRun.text += isWordGap ? ' ' + text : text;
        openRun.right = right;
        return;
      }
      if (isGlyphOverprint(glyph, right, openRun)) {
        openRun.isBold = true;
        return;
      }
    }
    if (kind === 'mark' && !hasLeadingSpace && this.attachMark(glyph, left)) return;

    const run = {
      text,
      left,
      right,
      baseline,
      fontSize,
      isBold: format.isBold,
      hasLeadingSpace,
      startsWord: false,
      format,
    };
    if (this.runs.length < MAX_RUN_COUNT) this.runs.push(run);
    // No glyph extends the run of an accent, which `mergeAccents` joins to its letter.
    this.openRun = kind === 'accent' ? null : run;
  }

  /** Gives `actualText` to the first glyph and no text to the later ones. The widths stay. */
  private applyActualText({ width, codeLength }: Glyph, actualText: string): Glyph {
    this.actualText = '';
    return createGlyph(actualText, width, 0, codeLength);
  }

  /** A mark belongs to the last run, although it is moved back, up or down onto its letter. */
  private attachMark(mark: Glyph, x: number): boolean {
    const run = this.runs.at(-1);
    if (run === undefined || Math.abs(x - run.right) > run.fontSize) return false;
    run.text += mark.text;
    return true;
  }
}

/**
 * TeX shows no space glyphs. Joining its words here spares line assembly a run for each word, which
 * is safe if the run is too long for a letter-spaced word and the gap too narrow for a symbol that
 * is shown later.
 */
function isPlainWordGap(run: TextRun, gapEm: number): boolean {
  return gapEm < MAX_PLAIN_WORD_GAP_EM && run.text.length >= MIN_PLAIN_WORD_LENGTH;
}
