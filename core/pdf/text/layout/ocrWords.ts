// OCR programs position each word by itself, and estimate its size from the height of its letters.
import { getFraction } from '@/core/collections';

import { CJK_PATTERN } from '../unicode/cjk';
import type { TextRun } from './types';

/** A layer with shorter runs positions each letter, and one with more spaces shows all of them. */
const MIN_MEAN_WORD_LENGTH = 2;
const MAX_SPACED_RUN_FRACTION = 0.1;

/**
 * Sets `startsWord` on each run of an OCR layer that shows whole words and no spaces. Gaps cannot
 * tell its words apart, because its font is often wider than the scanned one. Example: "DATA" ends
 * where "REDUCTION" starts.
 */
export function markOcrWords(runs: TextRun[]): void {
  const hasSpace = (run: TextRun): boolean => run.hasLeadingSpace || run.text.includes(' ');
  const omitsSpaces =
    countCharacters(runs) >= MIN_MEAN_WORD_LENGTH * runs.length &&
    getFraction(runs, hasSpace) <= MAX_SPACED_RUN_FRACTION;
  if (!omitsSpaces) return;
  for (const run of runs) run.startsWord = !CJK_PATTERN.test(run.text);
}

/** Gives all runs of one OCR line the size of its median character, so that they form one span. */
export function equalizeOcrSizes(lineRuns: TextRun[]): void {
  const sortedRuns = [...lineRuns].sort((first, second) => first.fontSize - second.fontSize);
  let remainingCount = countCharacters(lineRuns) / 2;
  const medianSize = sortedRuns.find((run) => (remainingCount -= run.text.length) < 0)?.fontSize;
  for (const run of lineRuns) run.fontSize = medianSize ?? run.fontSize;
}

export function countCharacters(runs: TextRun[]): number {
  return runs.reduce((count, run) => count + run.text.length, 0);
}
