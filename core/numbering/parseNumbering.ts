import { parseDigits, parseRomanNumeral } from './numerals';
import { type DivisionKind, getDivisionKind, isNumberWord, toTermKey } from './vocabulary';

export interface Numbering {
  /** The start of the title that holds the numbering, such as "Chapter 2" or "1.2.". */
  text: string;
  /** Siblings share a style, such as "CHAPTER", "decimal:2", "1.", "(a)" or "I.". */
  style: string;
  kind: DivisionKind | 'decimal';
  /** The first number or letter, as written: "2" for both "Chapter 2" and "2.1". */
  counter: string;
}

const CJK_NUMBER = '[〇零一二三四五六七八九十百千两]{1,8}';
const END = String.raw`(?=[\s:：.、,–—-]|$)`;
/** Scripts without letter case, such as Chinese, need no space, and a wide number may lose it. */
const END_OF_NUMBER = String.raw`(?=[\s:：、)\p{Lo}]|\p{Lu}\p{Ll}{2}|$)`;

const DECIMAL = new RegExp(
  String.raw`^(?:(\p{L}{2,12}\.?|§)\s?)?(\p{Nd}{1,3}|[A-Z]|[IVX]{2,5})((?:[.．]\p{Nd}{1,3}){1,9}|(?:-\d{1,2}){1,3}(?=\.|\s\p{Lo}))[.．]?${END_OF_NUMBER}`,
  'u',
);
const CJK_DIVISION = new RegExp(
  String.raw`^(?:[第제]\s?(${CJK_NUMBER}|\p{Nd}{1,4}|[IVXⅠ-Ⅻ]{1,4})\s?|(\p{Nd}{1,3}))(部分|[单單]元|\p{Lo})`,
  'u',
);
const CJK_PART = /^[上中下][篇编編卷巻部](?=[\s:：]|$)/;
const CJK_APPENDIX = new RegExp(
  String.raw`^(附录|附錄|付録)\s?(${CJK_NUMBER}|[A-ZＡ-Ｚ]|\p{Nd}{1,2})`,
  'u',
);
const FIRST_TWO_WORDS = new RegExp(
  String.raw`^(§|[\p{L}\p{M}\p{Nd}]{1,14}(?=[.\s]))\.?\s?([\p{L}\p{M}\p{Nd}]{1,14})(?:-\p{L}{3,5})?${END}[.:：]?`,
  'u',
);
const COUNTER = new RegExp(
  String.raw`^([(（]?)(\p{Nd}{1,4}|[IVXL]{2,8}|[ivxl]{2,8}|[A-Za-z]|${CJK_NUMBER})` +
    String.raw`(?:([)）、]|[.．](?!\p{Nd}|\p{L}\.))|:?(?=\s|$))`,
  'u',
);
const CIRCLED_NUMBER = /^[①-⑳]/;
const SHORT_COUNTER = /^(?:\p{Nd}{1,4}[a-zA-Z]?|[\p{Lu}א-ת])$/u;
const UPPER_CASE_LETTERS = /^[A-Z]+$/;
const LOWER_CASE_LETTERS = /^[a-z]+$/;
const ROMAN_COUNTER = /^[ivxl]+$/i;

/**
 * Returns the numbering that `title` starts with, or null. One title cannot show whether "A" in
 * "A Long Road" is numbering; `resolveNumberings` decides that from the whole list.
 */
export function parseNumbering(title: string): Numbering | null {
  return (
    parseDecimalNumbering(title) ??
    parseCjkDivision(title) ??
    parseNamedDivision(title) ??
    parseCounter(title)
  );
}

/** Whether `text` is a number without a title, such as "Chapter 3" or "2.1". */
export function isOnlyNumbering(text: string): boolean {
  return parseNumbering(text)?.text === text;
}

/** Whether `section` is numbered within `chapter`, as "2.1" is within "2". */
export function isSectionOf(section: Numbering | null | undefined, chapter: Numbering): boolean {
  return section?.kind === 'decimal' && section.counter === chapter.counter;
}

/** "1.2.3", "A.1", "Section 1.2", and "1-2" as Japanese books have it. */
function parseDecimalNumbering(title: string): Numbering | null {
  const [text, word, counter = '', tail = ''] = DECIMAL.exec(title) ?? [];
  if (text === undefined || (word !== undefined && !getDivisionKind(word))) return null;
  return { text, style: `decimal:${tail.split(/[.．-]/).length}`, kind: 'decimal', counter };
}

/** "第一章", "제2장", "上篇" and "附录A". */
function parseCjkDivision(title: string): Numbering | null {
  const division = CJK_DIVISION.exec(title);
  if (division) return createDivision(division[0], division[3], division[1] ?? division[2]);
  const part = CJK_PART.exec(title)?.[0];
  if (part) return createDivision(part, part[1], part[0]);
  const appendix = CJK_APPENDIX.exec(title);
  return appendix && createDivision(appendix[0], appendix[1], appendix[2]);
}

/** "Chapter 2", "Part IV", "Book One", "Première partie" and "2. Kapitel". */
function parseNamedDivision(title: string): Numbering | null {
  const [text, firstWord = '', secondWord = ''] = FIRST_TWO_WORDS.exec(title) ?? [];
  if (text === undefined) return null;
  const division = createDivision(text, firstWord, secondWord);
  if (division) return isCounterWord(secondWord) ? division : null;

  // "2. Teil: Praxis" names a division, but "2. Unit Testing" does not.
  const isComplete = text.length === title.length || /[.:：]$/.test(text);
  const isOrdinal = isComplete && text.startsWith(`${firstWord}.`) && isCounterWord(firstWord);
  if (!isOrdinal && !isNumberWord(firstWord)) return null;
  const ordinalDivision = createDivision(text, secondWord, firstWord);
  return ordinalDivision?.kind === 'appendix' ? null : ordinalDivision;
}

function isCounterWord(word: string): boolean {
  const isRomanNumeral = ROMAN_COUNTER.test(word) || UPPER_CASE_LETTERS.test(word);
  return (
    SHORT_COUNTER.test(word) ||
    (isRomanNumeral && parseRomanNumeral(word) !== null) ||
    isNumberWord(word)
  );
}

function createDivision(text: string, word = '', counter = ''): Numbering | null {
  const kind = getDivisionKind(word);
  return kind === undefined ? null : { text, style: toTermKey(word), kind, counter };
}

/** "1", "1.", "(a)", "IV.", "一、" and "①". */
function parseCounter(title: string): Numbering | null {
  if (CIRCLED_NUMBER.test(title)) {
    return { text: title.charAt(0), style: '①', kind: 'other', counter: title.charAt(0) };
  }
  const [text, opening = '', counter = '', closing = ''] = COUNTER.exec(title) ?? [];
  if (text === undefined) return null;
  if (closing === '' && (opening !== '' || LOWER_CASE_LETTERS.test(counter))) return null;
  const style = `${opening}${getFirstCounter(counter)}${closing}`.normalize('NFKC');
  return { text, style, kind: 'other', counter };
}

/** Returns the first counter of the sequence that `counter` belongs to. */
function getFirstCounter(counter: string): string {
  if (parseDigits(counter) !== null) return '1';
  if (UPPER_CASE_LETTERS.test(counter)) return ROMAN_COUNTER.test(counter) ? 'I' : 'A';
  if (LOWER_CASE_LETTERS.test(counter)) return ROMAN_COUNTER.test(counter) ? 'i' : 'a';
  return '一';
}
