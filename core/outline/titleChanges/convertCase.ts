import { isMajority } from '../../collections';
import { parseRomanNumeral } from '../../numbering/numerals';
import { isUpperCase } from '../../text';
import type { TitleParts } from './splitNumberings';

export type LetterCase = 'title' | 'sentence' | 'upper';

/** What conversion needs to know of one word, which includes the punctuation around it. */
interface WordAnalysis {
  /** The word at the start of a phrase, at its end, and in between. */
  first: string;
  last: string;
  middle: string;
  hasLetters: boolean;
  /** "PDF", "iPhone" and "McCoy". */
  hasInnerCapital: boolean;
  endsPhrase: boolean;
}

/** English title case leaves these in lower case, except at the start and the end of a phrase. */
const MINOR_WORDS = new Set(
  'a an and as at but by for from in into nor of on or per the to via vs with'.split(' '),
);
/** "Don't" is one run, and "O'Brien" and "sea-floor" are two each. */
const LETTER_RUN = /([\p{L}\p{M}\p{N}]+)(['’]\p{L}{1,2}(?!\p{L}))?/gu;
/** Up to 89, so that "MIX" and "DIV" are words. */
const ROMAN_NUMERAL = /^(?!LI$)(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})$/;
/** Has a digit, like "MP3", and is not "2ND" or "1990S". */
const CODE = /^(?!\d+(?:ST|ND|RD|TH|S)$).*\d/;
const ACRONYM_WITHOUT_VOWELS = /^(?!MRS$)[B-DF-HJ-NP-TV-XZ]{3,}$/;
const LATIN_LETTER = /^[a-z]$/i;
const ONE_LETTER_WORD = /^[aeouy]$/i;
const INNER_CAPITAL = /\p{L}\p{Lu}/u;
/** A shorter word before a full stop is an abbreviation, such as "Fig.". */
const PHRASE_END = /(?:[:?!–—]|^-|[^.]{4}\.)$/;
/** "(a)", "iv." and "12a". */
const LOWER_CASE_COUNTER = /^\(?(?:[\d.]*[a-z]|[ivxl]+)[.:)]?$/;
const UNCASED_LETTER = /\p{Lo}/u;
const MAX_ACRONYM_LENGTH = 5;

/** `isAmongCapitals` says that most titles on this one's level are in capitals. */
type CaseConverter = (parts: TitleParts, isAmongCapitals: boolean) => string;

/** Returns a converter that keeps counters and acronyms. It analyses each distinct word once. */
export function createCaseConverter(letterCase: LetterCase): CaseConverter {
  if (letterCase === 'upper') return convertToUpperCase;

  const analysisByWord = new Map<string, WordAnalysis>();
  function convertWords(text: string, isAmongCapitals: boolean): string {
    const words = text.split(' ');
    const keepsInnerCapitals = !isInCapitals(text, words, isAmongCapitals);
    let startsPhrase = true;
    const convertedWords = words.map((word, index) => {
      const analysis = analysisByWord.get(word) ?? analyseWord(word, letterCase === 'title');
      analysisByWord.set(word, analysis);
      const isFirst = startsPhrase;
      startsPhrase = analysis.endsPhrase || (startsPhrase && !analysis.hasLetters);
      if (keepsInnerCapitals && analysis.hasInnerCapital) return word;
      if (isFirst) return analysis.first;
      return analysis.endsPhrase || index === words.length - 1 ? analysis.last : analysis.middle;
    });
    return convertedWords.join(' ');
  }

  return ({ numbering, words }, isAmongCapitals) => {
    if (!hasCasedLetters(numbering)) return numbering + convertWords(words, isAmongCapitals);
    return (
      restoreCounters(convertWords(numbering, true), numbering) +
      convertWords(words, isAmongCapitals)
    );
  };
}

function convertToUpperCase({ numbering, words }: TitleParts): string {
  const numberingWords = numbering
    .split(' ')
    .map((word) => (LOWER_CASE_COUNTER.test(word) ? word : word.toUpperCase()));
  return numberingWords.join(' ') + words.toUpperCase();
}

/** In a numbering, "A" is no article and "XC" is no word. */
function restoreCounters(convertedNumbering: string, numbering: string): string {
  const convertedWords = convertedNumbering.split(' ');
  const words = numbering.split(' ').map((word, index) => {
    const letters = word.replace(/[().:,]/g, '');
    return letters.length <= 1 || parseRomanNumeral(letters) ? word : convertedWords[index];
  });
  return words.join(' ');
}

/**
 * Whether the capitals are a style and not acronyms. They are in "THE BEGINNING (continued)", and
 * in "NOTES" among other titles in capitals. They are not in "HTTP API" alone, or in "SQL语句".
 */
function isInCapitals(text: string, words: readonly string[], isAmongCapitals: boolean): boolean {
  if (isUpperCase(text)) {
    if (UNCASED_LETTER.test(text)) return false;
    if (isAmongCapitals || words.length > 2) return true;
  }
  const hasLongWord = words.some((word) => word.length > MAX_ACRONYM_LENGTH && isUpperCase(word));
  return hasLongWord && isMajority(words, isUpperCase);
}

function analyseWord(word: string, isTitleCase: boolean): WordAnalysis {
  const hasLetters = hasCasedLetters(word);
  function convertRuns(capitalizesFirstRun: boolean): string {
    let runCount = 0;
    return word.replace(LETTER_RUN, (_, run: string, suffix: string | undefined) => {
      runCount += 1;
      const isCapitalized =
        (runCount === 1 && capitalizesFirstRun) ||
        (isTitleCase && !MINOR_WORDS.has(run.toLowerCase()));
      const convertedRun = keepsCase(run, word) ? run : convertRun(run, isCapitalized);
      return convertedRun + (suffix ?? '').toLowerCase();
    });
  }
  const first = hasLetters ? convertRuns(true) : word;
  const middle = hasLetters ? convertRuns(false) : word;
  return {
    first,
    middle,
    last: isTitleCase ? first : middle,
    hasLetters,
    hasInnerCapital: hasLetters && INNER_CAPITAL.test(word),
    endsPhrase: PHRASE_END.test(word),
  };
}

/** A single letter is kept unless it is a word by itself. Examples: "Vitamin C", "A.2", "U.S.". */
function keepsCase(run: string, word: string): boolean {
  if (LATIN_LETTER.test(run)) return !ONE_LETTER_WORD.test(word);
  return ROMAN_NUMERAL.test(run) || CODE.test(run) || ACRONYM_WITHOUT_VOWELS.test(run);
}

function convertRun(run: string, isCapitalized: boolean): string {
  // The default mapping of the Turkish "İ" adds a combining dot.
  const lowerCase = run.replaceAll('İ', 'i').toLowerCase();
  return isCapitalized ? run.charAt(0).toUpperCase() + lowerCase.slice(1) : lowerCase;
}

function hasCasedLetters(text: string): boolean {
  return text.toLowerCase() !== text.toUpperCase();
}
