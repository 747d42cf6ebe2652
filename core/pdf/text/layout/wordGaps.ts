import { CJK_PATTERN, CJK_PUNCTUATION_PATTERN } from '../unicode/cjk';
import type { TextRun } from './types';

/** A gap this wide is a space, and a narrower one is kerning. TeX's thin space is 0.167 em. */
export const MIN_WORD_GAP_EM = 0.12;

/** A gap this wide starts a span. Example: the quad between a section number and its title. */
export const MIN_SPAN_GAP_EM = 0.95;

/** Beside a CJK character, only a gap this wide is a space. Example: "第1章" has gaps of 0.25 em. */
const MIN_CJK_WORD_GAP_EM = 0.45;

/** A space glyph between runs that are closer than this was cancelled, or shown elsewhere. */
const MIN_SPACE_WIDTH_EM = 0.03;

/** Wider gaps between single letters are word spaces, as in a monospace font or a table. */
const MAX_LETTER_SPACING_EM = 0.5;
/** Fewer single letters, as in "a b c", are more likely words. */
const MIN_LETTER_GAP_COUNT = 3;

/** Returns the gap between the letters of a letter-spaced line in em, or 0 for any other line. */
export function measureLetterSpacing(runs: TextRun[]): number {
  if (runs.length <= MIN_LETTER_GAP_COUNT) return 0;
  const singleLetterRuns = runs.filter(({ text }) => text.length === 1 && text >= 'A');
  if (singleLetterRuns.length < MIN_LETTER_GAP_COUNT) return 0;

  const letterGaps = runs.flatMap((run, index) => {
    const leftRun = runs[index - 1];
    if (leftRun?.format.style !== run.format.style || run.hasLeadingSpace) return [];
    const gapEm = (run.left - leftRun.right) / run.fontSize;
    const isBetweenLetters = /^\p{L}{2}$/u.test(getAdjacentCharacters(leftRun, run));
    return isBetweenLetters && gapEm > 0 && gapEm <= MAX_LETTER_SPACING_EM ? [gapEm] : [];
  });
  // In ordinary text, a gap follows about one letter in five.
  const letterCount = runs.flatMap(({ text }) => text.match(/\p{L}/gu) ?? []).length;
  if (letterGaps.length < Math.max(MIN_LETTER_GAP_COUNT, letterCount * 0.6)) return 0;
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
  if (rightRun.startsWord || gapEm >= MIN_SPAN_GAP_EM || gapEm <= -MIN_SPAN_GAP_EM) return true;
  if (rightRun.hasLeadingSpace) return Math.abs(gapEm) >= MIN_SPACE_WIDTH_EM;
  if (gapEm < letterSpacingEm + MIN_WORD_GAP_EM) return false;

  const adjacentCharacters = getAdjacentCharacters(leftRun, rightRun);
  if (!CJK_PATTERN.test(adjacentCharacters)) return true;
  return gapEm >= MIN_CJK_WORD_GAP_EM && !CJK_PUNCTUATION_PATTERN.test(adjacentCharacters);
}

function getAdjacentCharacters(leftRun: TextRun, rightRun: TextRun): string {
  return leftRun.text.slice(-1) + rightRun.text.charAt(0);
}
