import { parseDigits, parseRomanNumeral } from './numerals';
import { isSectionOf, type Numbering, parseNumbering } from './parseNumbering';

/** Without punctuation, a counter may be a title's first word: "12 Angry Men", "A Long Road". */
const BARE_STYLES = new Set(['1', 'A', 'I']);

/** Returns each title's numbering, or null, using its neighbours where one title is ambiguous. */
export function resolveNumberings(titles: readonly string[]): (Numbering | null)[] {
  const numberings = resolveRomanLetters(removeRepeatedChapters(titles.map(parseNumbering)));
  const sequenceMembers = findSequenceMembers(numberings.filter((item) => item !== null));
  return numberings.map((numbering) =>
    numbering && BARE_STYLES.has(numbering.style) && !sequenceMembers.has(numbering)
      ? null
      : numbering,
  );
}

/** "Chapter 1 Review" refers to the current chapter and does not start one. */
function removeRepeatedChapters(numberings: (Numbering | null)[]): (Numbering | null)[] {
  let chapterCounter: string | null = null;
  return numberings.map((numbering) => {
    if (numbering?.kind === 'part') chapterCounter = null;
    if (numbering?.kind !== 'chapter') return numbering;
    if (numbering.counter === chapterCounter) return null;
    chapterCounter = numbering.counter;
    return numbering;
  });
}

/** "I." is a letter after "H.", and a roman numeral otherwise. */
function resolveRomanLetters(numberings: (Numbering | null)[]): (Numbering | null)[] {
  const lastCounters = new Map<string, string>();
  return numberings.map((numbering) => {
    if (numbering?.kind !== 'other' || numbering.counter.length > 1) return numbering;
    const letterStyle = numbering.style.replace(/\bI\b/, 'A').replace(/\bi\b/, 'a');
    const previousLetter = String.fromCharCode(numbering.counter.charCodeAt(0) - 1);
    const style = lastCounters.get(letterStyle) === previousLetter ? letterStyle : numbering.style;
    lastCounters.set(style, numbering.counter);
    return { ...numbering, style };
  });
}

/** Finds the bare counters that have a predecessor, a successor or sections such as "A.1". */
function findSequenceMembers(numberings: readonly Numbering[]): Set<Numbering> {
  const members = new Set<Numbering>();
  const latestByValue = new Map<string, Numbering>();
  numberings.forEach((numbering, index) => {
    if (numbering.kind === 'decimal') latestByValue.set(`1:${numbering.counter}`, numbering);
    if (!BARE_STYLES.has(numbering.style)) return;

    const value = getCounterValue(numbering);
    const predecessor = latestByValue.get(`${numbering.style}:${value - 1}`);
    if (predecessor) members.add(predecessor).add(numbering);
    latestByValue.set(`${numbering.style}:${value}`, numbering);

    const hasSections = isSectionOf(numberings[index + 1], numbering);
    if (hasSections || numbering.counter === '1') members.add(numbering);
  });
  return members;
}

function getCounterValue({ style, counter }: Numbering): number {
  if (style === 'A') return counter.charCodeAt(0);
  return parseDigits(counter) ?? parseRomanNumeral(counter) ?? 0;
}
