import { parseNumberWord } from './numberWords';
import { parseCjkNumeral, parseDigits, parseRomanNumeral } from './numerals';
import { type DivisionKind, getDivisionKind, toTermKey } from './vocabulary';

export interface Numbering {
  /** The start of the title that holds the numbering, such as "Chapter 2" or "1.2.". */
  text: string;
  /** Siblings share a style, such as "CHAPTER", "1.1", "1.", "(a)" or "I.". */
  style: string;
  kind: DivisionKind | 'decimal';
  /** The numbering has a word or a sign, as "Chapter 2" and "§ 2" have and "2." has not. */
  isNamed: boolean;
  /** The first counter as written: "IV" for "Part IV", and "B" for "B.1". */
  counter: string;
  /** The value of each counter: [4] for "Part IV", [2, 1] for "B.1", and [3] for "3.0". */
  counters: number[];
}

const CJK_NUMBER = '[〇零一二三四五六七八九十百千两]{1,8}';
const END = String.raw`(?=[\s:：.、,)–—-]|$)`;
/** Scripts without letter case, such as Chinese, need no space, and a wide number may lose it. */
const END_OF_NUMBER = String.raw`(?=[\s:：、)\p{Lo}]|\p{Lu}\p{L}{2}|$)`;

const DECIMAL = new RegExp(
  String.raw`^(?:(\p{L}{2,12}\.?|§)\s?)??(\p{Nd}{1,3}|[A-Z]|[IVX]{2,5})((?:[.．]\p{Nd}{1,3}){1,9}|(?:-\d{1,2}){1,3}(?=\.|\s\p{Lo}))[.．]?${END_OF_NUMBER}`,
  'u',
);
const CJK_DIVISION = new RegExp(
  String.raw`^(?:[第제]\s?(${CJK_NUMBER}|\p{Nd}{1,4}|[IVXⅠ-Ⅻ]{1,4})(?:-\d)?\s?|(\p{Nd}{1,3}))(部分|[单單]元|分[编編]|\p{Lo})`,
  'u',
);
const CJK_PART = /^([上中下])([篇编編卷巻部])(?=[\s:：]|$)/;
const CJK_APPENDIX = new RegExp(
  String.raw`^(附录|附錄|付録)\s?(${CJK_NUMBER}|[A-ZＡ-Ｚ]|\p{Nd}{1,2})`,
  'u',
);
const FIRST_TWO_WORDS = new RegExp(
  String.raw`^(§|[\p{L}\p{M}\p{Nd}]{1,14}(?=[.\s]|-\d))[.-]?\s?\(?([\p{L}\p{M}\p{N}]{1,14}(?:(?<=[tT][yY])-\p{L}{3,7})?)\)?${END}[.:：]?`,
  'u',
);
const COUNTER = new RegExp(
  String.raw`^([(（#]?)(\p{Nd}{1,4}|[IVXL]{2,8}|[ivxl]{2,8}|[A-Za-zⅠ-Ⅻ]|${CJK_NUMBER})` +
    String.raw`(?:([)）、]|[.．](?!\p{Nd}|\p{L}\.))|:?(?=\s|$))`,
  'u',
);
/** Quick tests that spare most titles the slower patterns. */
const SECOND_WORD_COUNTER = /^[^ ]*(?:[\d第제]| (?:[^a-zA-Z]|[IVXLC]*[A-Z]\b|[A-Za-z-]+[.:]?$))/;
const LATIN_WORD_START = /^[A-Z][a-z]+(?: [A-Za-z][a-z]|[,:;]|$)/;
const CIRCLED_NUMBER = /^[①-⑳]/;
/** A letter after the digits marks an inserted division, such as "Article 21A". */
const DIGIT_COUNTER = /^(\p{Nd}{1,6})[a-zA-Z]?$/u;
/** "C" and "D" alone are letters, and a word such as "mix" is no numeral. */
const ROMAN_COUNTER = /^(?:[ivxl]+|[IVXL]|[IVXLCDM]{2,})$/;
const LOWER_CASE_LETTERS = /^[a-z]+$/;
const LATIN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ALPHABETS = [LATIN_ALPHABET, 'АБВГДЕЖЗИКЛМНОПРСТ', 'ΑΒΓΔΕΖΗΘΙΚΛΜ', 'אבגדהוזחטי', '上中下'];

/**
 * Returns the numbering that `title` starts with, or null. One title cannot show whether "A" in
 * "A Long Road" is numbering; `resolveNumberings` decides that from the whole list.
 */
export function parseNumbering(title: string): Numbering | null {
  return parseWithVocabulary(title, getDivisionKind);
}

/**
 * Like `parseNumbering`, but accepts any word before a counter, such as "Hymn 12" or "Figure 2.1".
 * This also matches "May 12", so the caller must check that the titles form a series.
 */
export function parsePossibleNumbering(title: string): Numbering | null {
  const numbering = parseNumbering(title);
  return (
    numbering ??
    (SECOND_WORD_COUNTER.test(title) ? parseWithVocabulary(title, () => 'other') : null)
  );
}

/** Whether `text` is a number without a title, such as "Chapter 3" or "2.1". */
export function isOnlyNumbering(text: string): boolean {
  return parseNumbering(text)?.text === text;
}

/** Returns the 1-based index of `letter` in the Latin alphabet, or 0 for any other text. */
export function getLetterValue(letter: string): number {
  return letter.length === 1 ? LATIN_ALPHABET.indexOf(letter.toUpperCase()) + 1 : 0;
}

type GetKind = (word: string) => DivisionKind | undefined;

function parseWithVocabulary(title: string, getKind: GetKind): Numbering | null {
  if (LATIN_WORD_START.test(title)) return parseNamedDivision(title, getKind);
  return (
    parseDecimalNumbering(title, getKind) ??
    parseCjkDivision(title, getKind) ??
    parseNamedDivision(title, getKind) ??
    parseBareCounter(title)
  );
}

/** "1.2.3", "A.1", "Section 1.2", and "1-2" as Japanese books have it. */
function parseDecimalNumbering(title: string, getKind: GetKind): Numbering | null {
  const match = DECIMAL.exec(title);
  if (!match) return null;
  const [text, word, counter = '', tail = ''] = match;
  if (word !== undefined && !getKind(word)) return null;
  const counters = [counter, ...tail.slice(1).split(/[.．-]/)].map(
    (part) => parseCounter(part) ?? 0,
  );
  const isChapterNumber = counters.length === 2 && counters[1] === 0;
  if (isChapterNumber) counters.pop();
  const pattern = isChapterNumber ? '1.0' : counters.map(() => '1').join('.');
  // "Section 1.2" is a sibling of "1.3", but "Figure 1.2" is not.
  if (word !== undefined && !getDivisionKind(word)) {
    return { text, style: toTermKey(word), kind: 'other', isNamed: true, counter, counters };
  }
  return { text, style: pattern, kind: 'decimal', isNamed: false, counter, counters };
}

/** "第一章", "제2장", "上篇" and "附录A". */
function parseCjkDivision(title: string, getKind: GetKind): Numbering | null {
  const division = CJK_DIVISION.exec(title);
  if (division) {
    return createDivision(division[0], getKind, division[3], division[1] ?? division[2]);
  }
  const part = CJK_PART.exec(title);
  if (part) return createDivision(part[0], getKind, part[2], part[1]);
  const appendix = CJK_APPENDIX.exec(title);
  return appendix && createDivision(appendix[0], getKind, appendix[1], appendix[2]);
}

/** "Chapter 2", "Part IV", "Book One", "Première partie" and "2. Kapitel". */
function parseNamedDivision(title: string, getKind: GetKind): Numbering | null {
  const match = FIRST_TWO_WORDS.exec(title);
  if (!match) return null;
  const [text, firstWord = '', secondWord = ''] = match;
  if (getKind(firstWord)) return createDivision(text, getKind, firstWord, secondWord);

  // "2. Teil: Praxis" names a division, but "2. Unit Testing" does not.
  const isComplete = text.length === title.length || /[.:：]$/.test(text);
  const isOrdinal = isComplete && text.startsWith(`${firstWord}.`);
  if (!isOrdinal && parseNumberWord(firstWord) === null) return null;
  const division = createDivision(text, getKind, secondWord, firstWord);
  return isOrdinal && division?.kind === 'appendix' ? null : division;
}

function createDivision(text: string, getKind: GetKind, word = '', counter = ''): Numbering | null {
  const kind = getKind(word);
  const value = kind && parseCounter(counter);
  if (kind === undefined || typeof value !== 'number') return null;
  return { text, style: toTermKey(word), kind, isNamed: true, counter, counters: [value] };
}

/** "1", "1.", "(a)", "IV.", "一、" and "①". */
function parseBareCounter(title: string): Numbering | null {
  if (CIRCLED_NUMBER.test(title)) return createBareCounter(title.charAt(0), '①', title.charAt(0));
  const match = COUNTER.exec(title);
  if (!match) return null;
  const [text, opening = '', counter = '', closing = ''] = match;
  if (closing === '' && (/[(（]/.test(opening) || LOWER_CASE_LETTERS.test(counter))) return null;
  const style = `${opening}${getFirstCounter(counter)}${closing}`.normalize('NFKC');
  return createBareCounter(text, style, counter);
}

function createBareCounter(text: string, style: string, counter: string): Numbering {
  const counters = [parseCounter(counter) ?? getLetterValue(counter)];
  return { text, style, kind: 'other', isNamed: false, counter, counters };
}

/** Returns the first counter of the sequence that `counter` belongs to. */
function getFirstCounter(counter: string): string {
  if (parseDigits(counter) !== null) return '1';
  if (parseCjkNumeral(counter) !== null) return '一';
  const firstCounter = ROMAN_COUNTER.test(counter.normalize('NFKC')) ? 'I' : 'A';
  return LOWER_CASE_LETTERS.test(counter) ? firstCounter.toLowerCase() : firstCounter;
}

/** "I", "V", "X" and "L" count as roman numerals here; `resolveLetters` corrects that. */
function parseCounter(text: string): number | null {
  const counter = text.normalize('NFKC');
  const digits = DIGIT_COUNTER.exec(counter)?.[1];
  if (digits !== undefined) return parseDigits(digits);
  if (ROMAN_COUNTER.test(counter)) return parseRomanNumeral(counter);
  const alphabet = counter.length === 1 && ALPHABETS.find((letters) => letters.includes(counter));
  if (alphabet) return alphabet.indexOf(counter) + 1;
  return parseCjkNumeral(counter) ?? parseNumberWord(counter);
}
