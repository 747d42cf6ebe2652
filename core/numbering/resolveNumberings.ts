import { getLetterValue, type Numbering, parseNumbering } from './parseNumbering';
import { isSectionOf } from './relations';

/** Without punctuation, a counter may be a title's first word: "12 Angry Men", "A Long Road". */
const BARE_STYLES = new Set(['1', 'A', 'I']);

/** Returns each title's numbering, or null, using its neighbours where one title is ambiguous. */
export function resolveNumberings(titles: readonly string[]): (Numbering | null)[] {
  const parsedNumberings = titles.map(parseNumbering);
  const numberings = resolveLetters(removeRepeatedChapters(restoreDigitOne(parsedNumberings)));
  const sequenceMembers = findSequenceMembers(numberings.filter((item) => item !== null));
  return numberings.map((numbering) =>
    numbering && BARE_STYLES.has(numbering.style) && !sequenceMembers.has(numbering)
      ? null
      : numbering,
  );
}

/**
 * A roman numeral of one letter becomes that letter if the preceding letter was the last counter in
 * its style. Example: "I." after "H." is the ninth letter.
 */
export function resolveLetters(numberings: readonly (Numbering | null)[]): (Numbering | null)[] {
  const lastValueByStyle = new Map<string, number>();
  return numberings.map((numbering) => {
    const value = numbering?.counters.length === 1 ? getLetterValue(numbering.counter) : 0;
    if (!numbering || value === 0) return numbering;
    const { isNamed, style } = numbering;
    const letterStyle = isNamed ? style : style.replace('I', 'A').replace('i', 'a');
    const isLetter =
      numbering.counters[0] === value || lastValueByStyle.get(letterStyle) === value - 1;
    if (!isLetter) return numbering;
    lastValueByStyle.set(letterStyle, value);
    return { ...numbering, style: letterStyle, counters: [value] };
  });
}

/** A first "I" whose next counter is 2 is a misread digit. Example: "I. Tides" above "2. Waves". */
function restoreDigitOne(numberings: (Numbering | null)[]): (Numbering | null)[] {
  const [first, second] = numberings.filter((numbering) => numbering?.counters.length === 1);
  if (first?.counter !== 'I' || second?.counter !== '2') return numberings;
  if (first.style.replace('I', '1') !== second.style) return numberings;
  return numberings.map((numbering) =>
    numbering === first ? { ...second, text: first.text, counter: '1', counters: [1] } : numbering,
  );
}

/** A title that repeats the current chapter's number is unnumbered. Example: "Chapter 1 Review". */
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

/** Finds the bare counters that have a predecessor, a successor or sections such as "A.1". */
function findSequenceMembers(numberings: readonly Numbering[]): Set<Numbering> {
  const members = new Set<Numbering>();
  const latestByValue = new Map<string, Numbering>();
  numberings.forEach((numbering, index) => {
    const value = numbering.counters[0] ?? 0;
    if (numbering.kind === 'decimal') latestByValue.set(`1:${numbering.counter}`, numbering);
    if (!BARE_STYLES.has(numbering.style)) return;

    const predecessor = latestByValue.get(`${numbering.style}:${value - 1}`);
    if (predecessor) members.add(predecessor).add(numbering);
    latestByValue.set(`${numbering.style}:${value}`, numbering);

    const hasSections = isSectionOf(numberings[index + 1], numbering);
    if (hasSections || numbering.counter === '1') members.add(numbering);
  });
  return members;
}
