/** The start of a line, up to its first letter. */
const TITLE_LINE_START = /^[^\p{L}\n\r]*\p{L}/gmu;

/**
 * Returns the number of lines of `text` that have a letter, quickly enough for every keystroke. This
 * is the entry count of a typed list; `parseOutlineText` also joins and skips lines.
 */
export function countTitleLines(text: string): number {
  return text.match(TITLE_LINE_START)?.length ?? 0;
}
