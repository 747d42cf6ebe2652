/** Accents, and the optional vowels of Hebrew and Arabic. In other scripts a mark changes the word. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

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
  return text.normalize('NFKD').replace(OPTIONAL_MARKS, '').toUpperCase();
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}
