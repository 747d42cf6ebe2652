import { MAX_TITLE_LENGTH } from '../limits';
import { truncateCodePoints } from '../text';

const CONTROL_CHARACTER_RUNS = /[\p{Cc}\u2028\u2029]+/gu;

/** Returns `title` as one trimmed line of at most `MAX_TITLE_LENGTH` code points. */
export function normalizeTitle(title: string): string {
  return trimTitle(sanitizeTitleText(title));
}

/** Replaces the characters that no title may have: control characters and lone surrogates. */
export function sanitizeTitleText(text: string): string {
  return text.replace(CONTROL_CHARACTER_RUNS, ' ').toWellFormed();
}

export function trimTitle(title: string): string {
  return truncateCodePoints(title.trimStart(), MAX_TITLE_LENGTH).trimEnd();
}
