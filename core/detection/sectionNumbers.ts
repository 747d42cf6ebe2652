import { parseDigits, parseRomanNumeral } from '../numbering/numerals';
import { type Numbering, parseNumbering } from '../numbering/parseNumbering';
import { type Relation, toRelation } from './nesting';

const SUBORDINATE_NUMBER = /[.．](\p{Nd}+)/gu;
const ROMAN_COUNTER = /^[ivxl]+$/i;
const LETTER_COUNTER = /^[a-z]$/i;
const COUNTER_STYLE = /^\(?[1AaIi一①][.)、]?$/;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Returns [2, 1] for "2.1" and for "B.1", [4] for "Part IV", and [] for a number in words. */
export function getCounters({ text, kind, counter }: Numbering): number[] {
  const firstCounter = parseCounter(counter);
  if (firstCounter === null) return [];
  if (kind !== 'decimal') return [firstCounter];
  const subordinates = text.match(SUBORDINATE_NUMBER) ?? [];
  return [firstCounter, ...subordinates.map((part) => parseDigits(part.slice(1)) ?? 0)];
}

function parseCounter(counter: string): number | null {
  if (ROMAN_COUNTER.test(counter)) return parseRomanNumeral(counter);
  if (LETTER_COUNTER.test(counter)) return ALPHABET.indexOf(counter.toLowerCase()) + 1;
  return parseDigits(counter);
}

/** Whether `numbering` has a word or sign, as "Chapter 2" and "§ 2" have and "2." has not. */
export function isNamedDivision({ kind, style }: Numbering): boolean {
  return kind !== 'decimal' && !COUNTER_STYLE.test(style);
}

/** Whether `numbering` can only number a section, unlike the "2." of a list item. */
export function isSectionNumber(numbering: Numbering): boolean {
  return numbering.kind === 'decimal' || isNamedDivision(numbering);
}

/** Whether `text` starts a numbered title, and so cannot be the second line of another title. */
export function startsNumberedTitle(text: string): boolean {
  const numbering = parseNumbering(text);
  return numbering !== null && numbering.text !== text && isSectionNumber(numbering);
}

/** Returns null if the two numbers do not decide the relation. */
export function getRelationByNumbering(
  earlier: Numbering | null,
  numbering: Numbering | null,
): Relation | null {
  if (!earlier || !numbering) return null;
  if (numbering.kind === 'decimal') {
    if (earlier.kind !== 'decimal') {
      return earlier.kind === 'part' || earlier.counter === numbering.counter ? 'child' : null;
    }
    const depthOrder = getCounters(numbering).length - getCounters(earlier).length;
    // Some documents number their chapters "1.0", "2.0" and so on.
    return toRelation(depthOrder || Number(endsInZero(earlier)) - Number(endsInZero(numbering)));
  }
  if (earlier.style === numbering.style) return isNamedDivision(earlier) ? 'sibling' : null;
  if (numbering.kind === 'appendix') return earlier.kind === 'decimal' ? 'outside' : null;
  if (numbering.kind === 'chapter' && earlier.kind === 'decimal') return 'outside';
  if (numbering.kind === 'part') {
    return earlier.kind === 'chapter' || earlier.kind === 'decimal' ? 'outside' : null;
  }
  return earlier.kind === 'part' ? 'child' : null;
}

function endsInZero(numbering: Numbering): boolean {
  const counters = getCounters(numbering);
  return counters.length === 2 && counters[1] === 0;
}
