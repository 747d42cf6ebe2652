import type { TextRun } from './types';
import { MIN_WORD_GAP_EM } from './wordGaps';

const MIN_SPACED_CAPITAL_COUNT = 5;
/** A row of a truth table or of a score sheet has fewer different letters. */
const MIN_DISTINCT_CAPITAL_COUNT = 4;
const MIN_WORD_GAP_RATIO = 1.5;
const MAX_SPACED_CAPITAL_GAP_EM = 0.9;

/**
 * Returns the one run of a title that was typed with a space after each capital, as "O P I N I O
 * N", or null for any other line. Letters in alphabetical order are the bar of an index, and stay
 * apart.
 */
export function joinSpacedCapitals(lineRuns: TextRun[]): TextRun | null {
  const firstRun = lineRuns[0];
  if (firstRun?.text.length !== 1 || lineRuns.length < MIN_SPACED_CAPITAL_COUNT) return null;
  const letters = lineRuns.map((run) => run.text);
  const isTitle =
    lineRuns[1]?.hasLeadingSpace === true &&
    letters.every((letter) => /^\p{Lu}[.:]?$/u.test(letter)) &&
    new Set(letters).size >= MIN_DISTINCT_CAPITAL_COUNT &&
    letters.join('') !== [...letters].sort().join('');
  if (!isTitle) return null;

  const gaps = lineRuns.map((run, index) => run.left - (lineRuns[index - 1]?.right ?? run.left));
  const letterGap = [...gaps].sort((first, second) => first - second)[gaps.length >> 1] ?? 0;
  if (letterGap > MAX_SPACED_CAPITAL_GAP_EM * firstRun.fontSize) return null;
  const minWordGap = Math.max(
    MIN_WORD_GAP_RATIO * letterGap,
    letterGap + MIN_WORD_GAP_EM * firstRun.fontSize,
  );
  const text = gaps
    .map((gap, index) => (gap >= minWordGap ? ' ' : '') + (letters[index] ?? ''))
    .join('');
  return { ...firstRun, text, right: Math.max(...lineRuns.map((run) => run.right)) };
}
