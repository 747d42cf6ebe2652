import { findMode } from '@/core/collections';

import { UNDECODABLE_CHARACTER } from '../fonts/glyph';
import type { HeadingLevelLookup } from '../HeadingTags';
import type { TextLine, TextSpan } from '../types';
import { hasRightToLeftText, isRightToLeftLine, toLogicalOrder } from './rightToLeft';
import type { TextRun } from './types';
import { isWordGap, measureLetterSpacing, MIN_SPAN_GAP_EM } from './wordGaps';

/** OCR layers and scaled text vary the size slightly within a span. */
const MAX_SIZE_DIFFERENCE_RATIO = 0.02;

/** No legible line is longer. Later stages match patterns whose time grows faster than linearly. */
const MAX_LINE_LENGTH = 1000;

const UNDECODABLE_WORD_PATTERN = /[\p{L}\p{N}]\ufffd|\ufffd[\p{L}\p{N}]|\ufffd{3}/u;

/** Joins the runs of one line, given from left to right. Returns null if it is unreadable. */
export function buildLine(
  runs: TextRun[],
  getHeadingLevel: HeadingLevelLookup | null,
): TextLine | null {
  const joinedRuns = joinRuns(runs);
  if (joinedRuns.some(hasUndecodableWord)) return null;
  const spanRuns = removeUndecodableSymbols(joinedRuns);
  const mainRun = findMainRun(spanRuns);
  if (mainRun === undefined) return null;

  let text = '';
  let { left, right } = mainRun;
  for (const run of spanRuns) {
    text += run.hasLeadingSpace && text !== '' ? ` ${run.text}` : run.text;
    left = Math.min(left, run.left);
    right = Math.max(right, run.right);
  }
  if (text.length > MAX_LINE_LENGTH) return null;

  const spans = spanRuns.map(toSpan);
  const { fontSize, isBold, baseline, markedContentId } = mainRun;
  const { fontName, isItalic, isMonospace } = mainRun.style;
  const line: TextLine = {
    text,
    left,
    right,
    fontSize,
    fontName,
    isBold,
    isItalic,
    isMonospace,
    color: findMainColor(spans, mainRun.color),
    baseline,
    spans,
  };
  const headingLevel =
    markedContentId === undefined ? undefined : getHeadingLevel?.(markedContentId);
  if (headingLevel !== undefined) line.headingLevel = headingLevel;
  return hasRightToLeftText(text) ? reorderLine(line) : line;
}

/** Returns one run per span. `hasLeadingSpace` then also stands for a word gap. */
function joinRuns(runs: TextRun[]): TextRun[] {
  const letterSpacingEm = measureLetterSpacing(runs);
  const spanRuns: TextRun[] = [];
  let spanRun: TextRun | undefined;
  let previousRun: TextRun | undefined;
  for (const run of runs) {
    const gapEm = spanRun ? (run.left - spanRun.right) / spanRun.fontSize : 0;
    const hasLeadingSpace =
      previousRun !== undefined && isWordGap(previousRun, run, gapEm, letterSpacingEm);
    if (spanRun?.color === run.color && gapEm < MIN_SPAN_GAP_EM && hasSameFormat(spanRun, run)) {
      spanRun.text += hasLeadingSpace ? ` ${run.text}` : run.text;
      if (run.right > spanRun.right) spanRun.right = run.right;
    } else {
      spanRun = { ...run, hasLeadingSpace };
      spanRuns.push(spanRun);
    }
    previousRun = run;
  }
  return spanRuns;
}

function hasSameFormat(run: TextRun, otherRun: TextRun): boolean {
  return (
    run.style.fontName === otherRun.style.fontName &&
    run.isBold === otherRun.isBold &&
    Math.abs(run.fontSize - otherRun.fontSize) <= MAX_SIZE_DIFFERENCE_RATIO * run.fontSize
  );
}

/** Without the word or one of its letters, the line would be a garbled title. */
function hasUndecodableWord({ text }: TextRun): boolean {
  return text.includes(UNDECODABLE_CHARACTER) && UNDECODABLE_WORD_PATTERN.test(text);
}

/** Replaces an unknown bullet, icon or mathematical sign with a word gap. */
function removeUndecodableSymbols(runs: TextRun[]): TextRun[] {
  return runs.filter((run, index) => {
    if (run.text.includes(UNDECODABLE_CHARACTER)) {
      run.text = run.text.replace(/[ \ufffd]+/g, ' ');
      run.hasLeadingSpace = true;
      const nextRun = runs[index + 1];
      if (nextRun !== undefined) nextRun.hasLeadingSpace = true;
    }
    run.text = run.text.trim();
    return run.text !== '';
  });
}

/** Returns the first run in the font and size of the most characters. */
function findMainRun(runs: TextRun[]): TextRun | undefined {
  if (runs.length <= 1) return runs[0];
  const formats: { run: TextRun; characterCount: number }[] = [];
  for (const run of runs) {
    const format = formats.find((candidate) => hasSameFormat(candidate.run, run));
    if (format === undefined) formats.push({ run, characterCount: run.text.length });
    else format.characterCount += run.text.length;
  }
  return formats.reduce((mainFormat, format) =>
    format.characterCount > mainFormat.characterCount ? format : mainFormat,
  ).run;
}

function findMainColor(spans: TextSpan[], likelyColor: number): number {
  if (spans.every((span) => span.color === likelyColor)) return likelyColor;
  return (
    findMode(
      spans,
      (span) => span.color,
      (span) => span.text.length,
    ) ?? likelyColor
  );
}

function toSpan({ text, left, right, fontSize, style, isBold, color }: TextRun): TextSpan {
  const { fontName, isItalic, isMonospace } = style;
  return { text, left, right, fontSize, fontName, isBold, isItalic, isMonospace, color };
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
