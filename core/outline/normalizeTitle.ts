import { MAX_TITLE_LENGTH } from '../limits';
import { truncateCodePoints } from '../text';

const CONTROL_CHARACTER_RUNS = /[\p{Cc}\u2028\u2029]+/gu;

/** Returns `title` as one trimmed line of at most `MAX_TITLE_LENGTH` code points. */
export function normalizeTitle(title: string): string {
  const singleLine = title.replace(CONTROL_CHARACTER_RUNS, ' ').trim();
  return truncateCodePoints(singleLine, MAX_TITLE_LENGTH).trimEnd().toWellFormed();
}
