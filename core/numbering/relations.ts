import type { Numbering } from './parseNumbering';

/** How a section relates to an earlier one: inside it, beside it, or at some higher level. */
export type Relation = 'child' | 'sibling' | 'outside';

/** Returns how the title numbered `later` relates to `earlier`, or null if the numbers do not say. */
export function getRelationByNumbering(earlier: Numbering, later: Numbering): Relation | null {
  if (earlier.style === later.style) return 'sibling';
  if (isPart(later) || isAppendix(later)) return isPart(earlier) ? null : 'outside';
  if (isPart(earlier)) return 'child';
  if (earlier.kind !== 'decimal') return isSectionOf(later, earlier) ? 'child' : null;
  if (later.kind === 'decimal') {
    return later.counters.length > earlier.counters.length ? 'child' : 'outside';
  }
  // A higher chapter number ends a section, and a lower one starts a list. Example: "3" after "2.4".
  const isLaterChapter =
    later.style.startsWith('1') && (later.counters[0] ?? 0) > (earlier.counters[0] ?? 0);
  return later.kind === 'chapter' || isLaterChapter ? 'outside' : null;
}

/** Whether `section` is numbered within `chapter`, as "2.1" is within "2" and "Chapter II". */
export function isSectionOf(section: Numbering | null | undefined, chapter: Numbering): boolean {
  if (section?.kind !== 'decimal') return false;
  return chapter.isNamed
    ? section.counters[0] === chapter.counters[0]
    : section.counter === chapter.counter;
}

/** Whether the last counter is 1, as in "Chapter 1" and "2.1". */
export function isFirstNumber({ counters }: Numbering): boolean {
  return counters.at(-1) === 1;
}

/** Whether `later` is the next number after `earlier` under the same parent: "2.4" after "2.3". */
export function isNextNumber(earlier: Numbering, later: Numbering): boolean {
  const lastIndex = later.counters.length - 1;
  return (
    earlier.style === later.style &&
    later.counters.every(
      (value, index) => value - Number(index === lastIndex) === earlier.counters[index],
    )
  );
}

/** A bare "I" counts too, because LaTeX prints parts without a word or punctuation. */
export function isPart({ kind, style }: Numbering): boolean {
  return kind === 'part' || style === 'I';
}

/** A bare "A" counts too, because LaTeX prints appendices without a word or punctuation. */
export function isAppendix({ kind, style }: Numbering): boolean {
  return kind === 'appendix' || style === 'A';
}
