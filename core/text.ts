const COMBINING_MARKS = /\p{M}/gu;

/** Cuts `text` to `maxLength` code points, so that no surrogate pair is split. */
export function truncateCodePoints(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 code units.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/** Returns `text` without letter case and accents, for comparison in a search. */
export function foldForSearch(text: string): string {
  // Upper case maps both Greek sigmas to one letter, and "ß" to "SS".
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toUpperCase();
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}
