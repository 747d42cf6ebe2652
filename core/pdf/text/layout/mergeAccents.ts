import { COMBINING_MARKS } from '../unicode/accents';
import type { TextRun } from './types';

/** The centre of a letter is at most this far from its edge. */
const MAX_HALF_LETTER_EM = 0.7;

/**
 * TeX shows "é" as an accent and an "e" at the same position. Each accent is a run of its own,
 * and is merged into the letter that it overlaps: the next one shown, or else the previous one.
 */
export function mergeAccents(runs: TextRun[]): TextRun[] {
  return runs.filter((run, index) => {
    const mark = run.text.length === 1 ? COMBINING_MARKS.get(run.text) : undefined;
    if (mark === undefined) return true;

    const center = (run.left + run.right) / 2;
    const nextRun = runs[index + 1];
    if (nextRun && /^\p{L}/u.test(nextRun.text) && isBaseRun(nextRun, run, center - nextRun.left)) {
      nextRun.text = nextRun.text.replace(/^./u, (letter) => composeLetter(letter, mark));
      nextRun.hasLeadingSpace = run.hasLeadingSpace;
      return false;
    }
    const previousRun = runs[index - 1];
    if (
      previousRun &&
      /\p{L}$/u.test(previousRun.text) &&
      isBaseRun(previousRun, run, previousRun.right - center)
    ) {
      previousRun.text = previousRun.text.replace(/.$/u, (letter) => composeLetter(letter, mark));
      return false;
    }
    return true;
  });
}

/** `inset` is the distance from the nearer edge of `run` inwards to the accent's centre. */
function isBaseRun(run: TextRun, accentRun: TextRun, inset: number): boolean {
  return (
    inset > 0 &&
    inset < MAX_HALF_LETTER_EM * run.fontSize &&
    Math.abs(run.baseline - accentRun.baseline) < run.fontSize / 2
  );
}

function composeLetter(letter: string, mark: string): string {
  return (letter.replace('ı', 'i').replace('ȷ', 'j') + mark).normalize('NFC');
}
