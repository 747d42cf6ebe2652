import type { TextRun } from './types';

/** Kerning and italic corrections stay below this gap. The thinnest space, TeX's, is 0.167 em. */
export const MIN_WORD_GAP_EM = 0.12;

/** A quad or more separates a number, a title, a page number or a column from the next. */
export const MIN_SPAN_GAP_EM = 0.95;

/** CJK text has no word spaces, but has 0.25 em beside Latin text and is justified by spacing. */
const MIN_CJK_WORD_GAP_EM = 0.45;

/** Wider gaps between single letters are word spaces, as in a monospace font or a table. */
const MAX_LETTER_SPACING_EM = 0.5;
const MIN_LETTER_SPACED_GAP_COUNT = 3;

/** Ideographs, kana and full-width forms. Hangul is written with spaces. */
const CJK_PATTERN = /[\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\uff00-\uff9f]/;
/** Full-width punctuation is half blank, and typesetters add or remove that half. */
const CJK_PUNCTUATION_PATTERN = /[\u3001-\u301f\u30fb\uff01-\uff0f\uff1a-\uff1f]/;
const LETTER_PATTERN = /^\p{L}$/u;

/** Returns the gap between the letters of a letter-spaced line in em, or 0 for any other line. */
export function measureLetterSpacing(runs: TextRun[]): number {
  const letterGaps: number[] = [];
  let previousRun: TextRun | undefined;
  for (const run of runs) {
    if (previousRun?.text.length === 1 && run.text.length === 1 && !run.hasLeadingSpace) {
      const gapEm = (run.left - previousRun.right) / run.fontSize;
      const isLetterGap =
        gapEm >= MIN_WORD_GAP_EM &&
        gapEm <= MAX_LETTER_SPACING_EM &&
        run.style === previousRun.style &&
        LETTER_PATTERN.test(previousRun.text) &&
        LETTER_PATTERN.test(run.text);
      if (isLetterGap) letterGaps.push(gapEm);
    }
    previousRun = run;
  }
  if (letterGaps.length < MIN_LETTER_SPACED_GAP_COUNT) return 0;
  letterGaps.sort((first, second) => first - second);
  return letterGaps[Math.floor(letterGaps.length / 2)] ?? 0;
}

/** Tells whether a space belongs between two runs that are `gapEm` apart. */
export function isWordGap(
  leftRun: TextRun,
  rightRun: TextRun,
  gapEm: number,
  letterSpacingEm: number,
): boolean {
  if (rightRun.hasLeadingSpace || gapEm >= MIN_SPAN_GAP_EM) return true;
  if (gapEm < MIN_WORD_GAP_EM) return false;

  // Kerning can join two letters of a letter-spaced word into one run.
  const isLetterSpaced = leftRun.text.length <= 2 && rightRun.text.length <= 2;
  if (isLetterSpaced && gapEm < letterSpacingEm + MIN_WORD_GAP_EM) return false;

  const adjacentCharacters = leftRun.text.slice(-1) + rightRun.text.charAt(0);
  if (!CJK_PATTERN.test(adjacentCharacters)) return true;
  return gapEm >= MIN_CJK_WORD_GAP_EM && !CJK_PUNCTUATION_PATTERN.test(adjacentCharacters);
}
