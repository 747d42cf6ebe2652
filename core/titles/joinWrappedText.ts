/** Only the end of a line is searched, which keeps the time independent of the line's length. */
const LINE_END_LENGTH = 30;

const HYPHENATED_END = /\p{L}[-\u00ad‐]$/u;
const LOWER_CASE_START = /^\p{Ll}/u;
/** Hyphenation never leaves one letter ("X-"), and never divides a compound ("out-of-"). */
const COMPOUND_START = /(?:(?:^|\s)(?:\p{L}|self|well|half|cross)|[-‐]\p{L}+)[-‐]$/iu;
const CONJUNCTION_START = /^(?:and|or|und|oder|och|og) /;
/** Chinese, Japanese and Thai have no spaces between words. */
const UNSPACED_CHARACTERS = /^[\u0e00-\u0e7f\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]{2}$/;

/** Joins two lines of one title, and undoes the hyphenation between them. */
export function joinWrappedText(first: string, second: string): string {
  if (first === '' || second === '') return first + second;
  const lineEnd = first.slice(-LINE_END_LENGTH);
  if (!HYPHENATED_END.test(lineEnd)) {
    const isUnspaced = UNSPACED_CHARACTERS.test(first.slice(-1) + second.charAt(0));
    return isUnspaced ? first + second : `${first} ${second}`;
  }
  // A hyphen before a conjunction keeps its space. Example: "Pre- and post-war".
  if (CONJUNCTION_START.test(second)) return `${first} ${second}`;
  const isDividedWord = LOWER_CASE_START.test(second) && !COMPOUND_START.test(lineEnd);
  return isDividedWord ? first.slice(0, -1) + second : first + second;
}
