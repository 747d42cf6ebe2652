import {
  type Numbering,
  parseNumbering,
  parsePossibleNumbering,
} from '../numbering/parseNumbering';
import { foldForSearch } from '../text';

const NON_ASCII = /[^ -~]/;
/** Every character but letters, digits and the dot between two digits, as in "1.11" and "1.1.1". */
const IGNORED_CHARACTERS = /[^\p{L}\p{N}.]+|\.(?!\p{N})|(?<!\p{N})\./gu;
/** The same for upper-case ASCII text, on which Unicode classes are several times as slow. */
const IGNORED_ASCII_CHARACTERS = /[^A-Z\d.]+|\.(?!\d)|(?<!\d)\./g;
const SUBTITLE_PUNCTUATION = /[:：;,，.。?!(（[–—]| - /g;
const SPACE_BEFORE_CAPITAL = / (?!\p{Ll})/gu;

/** A shorter key often starts an unrelated title: "Color" and "Color Space Checking". */
const MIN_UNPUNCTUATED_PREFIX_LENGTH = 8;
/** A key of this length identifies its title, wherever it was cut off. */
const MIN_TRUNCATED_LENGTH = 24;
/** Allows about one misrecognized or reworded character in seven. */
const MIN_SIMILARITY = 0.75;
/** With equal numbers, half of the words suffice: "2.1 Tidcs" matches "2.1 Tides". */
const MIN_NUMBERED_SIMILARITY = 0.5;

/** A similarity, which is at most 1, ranks below the first three and above `labelOnly`. */
const MATCH_SCORES = { identical: 4, sameWords: 3, abbreviated: 2, labelOnly: 0.25, none: 0 };

/** A title with the forms by which it is compared. */
export interface KeyedTitle {
  title: string;
  numbering: Numbering | null;
  /** See `toTitleKey`. */
  key: string;
  /** `key` without the numbering. For a label alone, its word and value: "ACT4" for "Act IV". */
  wordsKey: string;
}

/** Returns the letters and numbers of `text`, without case and accents: "1.2TIDES". */
export function toTitleKey(text: string): string {
  const foldedText = NON_ASCII.test(text) ? foldForSearch(text) : text.toUpperCase();
  const isAscii = !NON_ASCII.test(foldedText);
  return foldedText.replace(isAscii ? IGNORED_ASCII_CHARACTERS : IGNORED_CHARACTERS, '');
}

export function toKeyedTitle(title: string): KeyedTitle {
  const numbering = parseNumbering(title);
  const key = toTitleKey(title);
  if (numbering === null) return { title, numbering, key, wordsKey: key };
  const wordsKey = key.slice(toTitleKey(numbering.text).length);
  if (wordsKey !== '') return { title, numbering, key, wordsKey };
  const labelKey = numbering.isNamed ? numbering.style + numbering.counters.join('.') : key;
  return { title, numbering, key, wordsKey: labelKey };
}

/** Returns the candidate that is most like `title`, if any matches. The first one wins a tie. */
export function findBestMatch<Candidate extends KeyedTitle>(
  title: KeyedTitle,
  candidates: readonly Candidate[],
): Candidate | undefined {
  let bestCandidate: Candidate | undefined;
  let bestScore = MATCH_SCORES.none;
  for (const candidate of candidates) {
    const score = scoreMatch(title, candidate);
    if (score === MATCH_SCORES.identical) return candidate;
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
  }
  return bestCandidate;
}

/** Whether two titles are equal apart from their numbering: "3 Dunes" and "Chapter 3: DUNES". */
export function hasSameWords(first: KeyedTitle, second: KeyedTitle): boolean {
  // In "A Long Road" and "2 A Long Road", only the first "A" is taken for numbering.
  return (
    first.wordsKey === second.wordsKey ||
    first.wordsKey === second.key ||
    first.key === second.wordsKey
  );
}

/** Whether both titles are numbered, with different numbers: "2.4 Notes" and "1.9 Notes". */
export function isRenumbered(first: KeyedTitle, second: KeyedTitle): boolean {
  return (
    first.key !== second.key &&
    first.numbering !== null &&
    first.numbering.style === second.numbering?.style &&
    !hasSameNumber(first, second)
  );
}

/** Whether the title is numbering without words, such as "Chapter 4" or "2.1". */
export function isOnlyLabel({ title, numbering }: KeyedTitle): boolean {
  return numbering?.text === title;
}

function scoreMatch(first: KeyedTitle, second: KeyedTitle): number {
  if (first.key === '' || second.key === '') return MATCH_SCORES.none;
  if (first.key === second.key) return MATCH_SCORES.identical;
  if (hasSameWords(first, second)) return MATCH_SCORES.sameWords;
  if (isOnlyLabel(first) || isOnlyLabel(second)) {
    const isMatch = isLabelOf(first, second) || isLabelOf(second, first);
    return isMatch ? MATCH_SCORES.labelOnly : MATCH_SCORES.none;
  }
  if (isRenumbered(first, second)) return MATCH_SCORES.none;
  if (isAbbreviation(first, second) || isAbbreviation(second, first)) {
    return MATCH_SCORES.abbreviated;
  }
  const minSimilarity = hasSameNumber(first, second) ? MIN_NUMBERED_SIMILARITY : MIN_SIMILARITY;
  return getSimilarity(first.wordsKey, second.wordsKey, minSimilarity);
}

/**
 * Equal counters are the same number if they have one style, or if only one has a word. "Chapter 4"
 * is "Chapter IV" and "4.", but not "Part 4"; "4." is not "(d)".
 */
function hasSameNumber(
  { numbering: first }: KeyedTitle,
  { numbering: second }: KeyedTitle,
): boolean {
  if (first === null || second === null) return false;
  const areComparable = first.style === second.style || first.isNamed !== second.isNamed;
  return areComparable && first.counters.join() === second.counters.join();
}

/**
 * "Chapter 4" stands for "4 Harbours". A bare "4" does not, because it may be a table cell, nor does a
 * single letter, which may be a drop capital.
 */
function isLabelOf(label: KeyedTitle, title: KeyedTitle): boolean {
  const isBare = label.numbering?.style === '1' || label.title.length === 1;
  return isOnlyLabel(label) && !isBare && hasSameNumber(label, title);
}

function isAbbreviation(short: KeyedTitle, long: KeyedTitle): boolean {
  return omitsSubtitle(short, long) || omitsLabel(short, long);
}

/** Whether `long` is any word, a counter and then `short`: "Dunes" and "Walk II: Dunes". */
function omitsLabel(short: KeyedTitle, long: KeyedTitle): boolean {
  if (!long.key.endsWith(short.wordsKey)) return false;
  const labelKey = toTitleKey(parsePossibleNumbering(long.title)?.text ?? '');
  // The numbering of `short` may be its first word: "A Long Road" and "Walk II: A Long Road".
  return labelKey + short.wordsKey === long.key || labelKey + short.key === long.key;
}

/** Whether `long` is `short` and then a subtitle: "Dunes" and "Dunes: a field guide". */
function omitsSubtitle(short: KeyedTitle, long: KeyedTitle): boolean {
  const prefix = short.wordsKey;
  if (!long.wordsKey.startsWith(prefix)) return false;
  if (prefix.length >= MIN_TRUNCATED_LENGTH) return true;

  const words = long.title.slice(long.numbering?.text.length ?? 0);
  const endsAt = (separator: RegExp): boolean =>
    [...words.matchAll(separator)].some(
      ({ index }) => toTitleKey(words.slice(0, index)) === prefix,
    );
  return (
    endsAt(SUBTITLE_PUNCTUATION) ||
    (prefix.length >= MIN_UNPUNCTUATED_PREFIX_LENGTH && endsAt(SPACE_BEFORE_CAPITAL))
  );
}

/**
 * Returns the Dice coefficient of the keys' character pairs, or 0 if it is below `minimum`. The first
 * and the last character each count as a pair.
 */
function getSimilarity(first: string, second: string, minimum: number): number {
  if (first.length > second.length) return getSimilarity(second, first, minimum);
  const meanPairCount = (first.length + second.length) / 2 + 1;
  if (first.length + 1 < minimum * meanPairCount) return 0;

  let sharedCount = Number(first[0] === second[0]) + Number(first.at(-1) === second.at(-1));
  for (let index = 0; index < first.length - 1; index += 1) {
    if (second.includes(first.slice(index, index + 2))) sharedCount += 1;
  }
  const similarity = sharedCount / meanPairCount;
  return similarity >= minimum ? similarity : 0;
}
