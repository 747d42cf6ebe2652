import { type Numbering, parseNumbering } from '../numbering/parseNumbering';
import { foldForSearch } from '../text';

const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/gu;

/** A shorter key is too likely to start an unrelated title. */
const MIN_PREFIX_LENGTH = 8;
/** Allows about one misrecognized or reworded character in ten. */
const MIN_BIGRAM_SIMILARITY = 0.75;

/** A title with the forms by which it is compared. */
export interface KeyedTitle {
  title: string;
  numbering: Numbering | null;
  /** The title's letters and digits, without case and accents. */
  key: string;
  /** `key` without the numbering, unless the title has nothing else. */
  wordsKey: string;
}

function toTextKey(text: string): string {
  return foldForSearch(text).replace(NON_ALPHANUMERIC, '');
}

export function toKeyedTitle(title: string): KeyedTitle {
  const numbering = parseNumbering(title);
  const key = toTextKey(title);
  const wordsKey = numbering ? key.slice(toTextKey(numbering.text).length) : key;
  return { title, numbering, key, wordsKey: wordsKey || key };
}

/** Returns the first identical candidate, or else the first with the same words or similar ones. */
export function findBestMatch<Candidate extends KeyedTitle>(
  title: KeyedTitle,
  candidates: readonly Candidate[],
): Candidate | undefined {
  return (
    candidates.find((candidate) => candidate.key === title.key) ??
    candidates.find((candidate) => hasSameWords(title, candidate)) ??
    candidates.find((candidate) => isSimilarTitle(title, candidate))
  );
}

function hasSameWords(first: KeyedTitle, second: KeyedTitle): boolean {
  return (
    first.wordsKey === second.wordsKey ||
    first.wordsKey === second.key ||
    first.key === second.wordsKey
  );
}

function isSimilarTitle(first: KeyedTitle, second: KeyedTitle): boolean {
  if (first.numbering?.kind === 'decimal' && second.numbering?.kind === 'decimal') {
    return toTextKey(first.numbering.text) === toTextKey(second.numbering.text);
  }
  return (
    isAbbreviation(first, second) ||
    isAbbreviation(second, first) ||
    getBigramSimilarity(first.wordsKey, second.wordsKey) >= MIN_BIGRAM_SIMILARITY
  );
}

/** A contents entry may omit a subtitle, and a heading may be only "Chapter 4". */
function isAbbreviation(short: KeyedTitle, long: KeyedTitle): boolean {
  if (short.numbering?.text === short.title) {
    return short.numbering.kind !== 'other' && toTextKey(long.numbering?.text ?? '') === short.key;
  }
  return short.wordsKey.length >= MIN_PREFIX_LENGTH && long.wordsKey.startsWith(short.wordsKey);
}

/** Returns the Dice coefficient of the two sets of character pairs, from 0 to 1. */
function getBigramSimilarity(first: string, second: string): number {
  const [short, long] = first.length < second.length ? [first, second] : [second, first];
  let sharedCount = 0;
  for (let index = 0; index < short.length - 1; index += 1) {
    if (long.includes(short.slice(index, index + 2))) sharedCount += 1;
  }
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (short.length + long.length - 2);
}
