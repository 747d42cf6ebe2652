import { findMode } from '@/core/collections';

import { createLine } from '../createLine';
import { UNDECODABLE_CHARACTER } from '../fonts/glyph';
import type { HeadingLevelLookup } from '../HeadingTags';
import type { TextLine, TextSpan } from '../types';
import { hasRightToLeftText, isRightToLeftLine, toLogicalOrder } from '../unicode/rightToLeft';
import { joinSpacedCapitals } from './joinSpacedCapitals';
import type { TextRun } from './types';
import { isWordGap, measureLetterSpacing, MIN_SPAN_GAP_EM, MIN_WORD_GAP_EM } from './wordGaps';

/** Sizes that differ by at most this ratio are one size. Example: 9.96 and 10.02 points in Word. */
const MAX_SIZE_DIFFERENCE_RATIO = 0.02;

/** No legible line is longer. Later stages match patterns whose time grows faster than linearly. */
const MAX_LINE_LENGTH = 1000;

const UNDECODABLE_WORD_PATTERN = /[\p{L}\p{N}]\ufffd|\ufffd[\p{L}\p{N}]|\ufffd{3}/u;

/** Joins the runs of one line, given from left to right. Returns null if it is unreadable. */
export function buildLine(
  runs: TextRun[],
  getHeadingLevel: HeadingLevelLookup | null,
): TextLine | null {
  const spanRuns = keepReadableRuns(runs.length === 1 ? runs : joinRuns(runs));
  const mainRun = findMainRun(spanRuns);
  if (mainRun === undefined) return null;

  const line = createLine(toSpan(mainRun), mainRun.baseline, spanRuns.map(toSpan));
  if (spanRuns.length > 1) summarizeRuns(line, spanRuns);
  if (line.text.length > MAX_LINE_LENGTH) return null;
  const { markedContentId } = mainRun.format;
  if (markedContentId !== undefined) line.headingLevel = getHeadingLevel?.(markedContentId);
  return hasRightToLeftText(line.text) ? reorderLine(line) : line;
}

/** Sets the text, the extent and the colour of `line` from all of its runs. */
function summarizeRuns(line: TextLine, runs: TextRun[]): void {
  let text = '';
  let hasOneColor = true;
  for (let index = 0, run = runs[0]; run !== undefined; run = runs[++index]) {
    text += run.hasLeadingSpace && index > 0 ? ' ' + run.text : run.text;
    if (run.left < line.left) line.left = run.left;
    if (run.right > line.right) line.right = run.right;
    if (run.format.color !== line.color) hasOneColor = false;
  }
  line.text = text;
  if (hasOneColor) return;
  line.color =
    findMode(
      line.spans,
      (span) => span.color,
      (span) => span.text.length,
    ) ?? line.color;
}

/**
 * Returns one run per span. `hasLeadingSpace` then also stands for a word gap. Modifies the runs.
 */
function joinRuns(runs: TextRun[]): TextRun[] {
  const spacedTitle = joinSpacedCapitals(runs);
  if (spacedTitle !== null) return [spacedTitle];

  const letterSpacingEm = measureLetterSpacing(runs);
  const spanRuns: TextRun[] = [];
  let spanRun: TextRun | undefined;
  for (let index = 0, run = runs[0]; run !== undefined; run = runs[++index]) {
    if (spanRun !== undefined) {
      const gapEm = (run.left - spanRun.right) / spanRun.fontSize;
      if (run.hasLeadingSpace && gapEm < MIN_WORD_GAP_EM) run.text = restoreSaraAm(run.text);
      run.hasLeadingSpace = isWordGap(spanRun, run, gapEm, letterSpacingEm);
      if (
        gapEm < MIN_SPAN_GAP_EM &&
        hasSameFont(spanRun, run) &&
        spanRun.format.color === run.format.color
      ) {
        spanRun.text += run.hasLeadingSpace ? ' ' + run.text : run.text;
        if (run.right > spanRun.right) spanRun.right = run.right;
        continue;
      }
    }
    spanRun = run;
    spanRuns.push(run);
  }
  return spanRuns;
}

/**
 * Thai fonts show the vowel sara am as a ring and a sara aa, and Word maps the ring to a space. So
 * `text`, which follows a space without width, starts with sara am if it seems to start with sara
 * aa.
 */
function restoreSaraAm(text: string): string {
  return text.replace(/^([\u0e48-\u0e4b]?)\u0e32/, '$1\u0e33');
}

function hasSameFont(run: TextRun, otherRun: TextRun): boolean {
  return (
    run.format.style.fontName === otherRun.format.style.fontName &&
    run.isBold === otherRun.isBold &&
    Math.abs(run.fontSize - otherRun.fontSize) <= MAX_SIZE_DIFFERENCE_RATIO * run.fontSize
  );
}

/**
 * Replaces an unknown bullet, icon or mathematical sign with a word gap. Returns [] if a word or
 * one of its letters is unknown, because the line would then be a garbled title.
 */
function keepReadableRuns(runs: TextRun[]): TextRun[] {
  const readableRuns: TextRun[] = [];
  for (let index = 0, run = runs[0]; run !== undefined; run = runs[++index]) {
    if (run.text.includes(UNDECODABLE_CHARACTER)) {
      if (UNDECODABLE_WORD_PATTERN.test(run.text)) return [];
      run.text = run.text.replace(/[ \ufffd]+/g, ' ');
      run.hasLeadingSpace = true;
      const nextRun = runs[index + 1];
      if (nextRun !== undefined) nextRun.hasLeadingSpace = true;
    }
    run.text = run.text.trim();
    if (run.text !== '') readableRuns.push(run);
  }
  return readableRuns;
}

/** Returns the first run in the font and size of the most characters. */
function findMainRun(runs: TextRun[]): TextRun | undefined {
  if (runs.length <= 1) return runs[0];
  const formats: { run: TextRun; characterCount: number }[] = [];
  for (const run of runs) {
    const format = formats.find((candidate) => hasSameFont(candidate.run, run));
    if (format === undefined) formats.push({ run, characterCount: run.text.length });
    else format.characterCount += run.text.length;
  }
  return formats.reduce((mainFormat, format) =>
    format.characterCount > mainFormat.characterCount ? format : mainFormat,
  ).run;
}

function toSpan({ text, left, right, fontSize, isBold, format }: TextRun): TextSpan {
  const { fontName, isItalic, isMonospace } = format.style;
  return {
    text,
    left,
    right,
    fontSize,
    fontName,
    isBold,
    isItalic,
    isMonospace,
    color: format.color,
  };
}

function reorderLine(line: TextLine): TextLine {
  const isRightToLeft = isRightToLeftLine(line.text);
  const spans = line.spans.map((span) => ({
    ...span,
    text: toLogicalOrder(span.text, isRightToLeft),
  }));
  return {
    ...line,
    text: toLogicalOrder(line.text, isRightToLeft),
    spans: isRightToLeft ? spans.reverse() : spans,
  };
}
