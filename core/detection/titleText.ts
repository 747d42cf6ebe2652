import { type Numbering, parsePossibleNumbering } from '../numbering/parseNumbering';
import {
  createTermMatcher,
  getDivisionKind,
  isBookMatterTitle,
  isContentsHeading,
  isIndexHeading,
} from '../numbering/vocabulary';

const LETTER = /\p{L}/u;
const DOT_LEADER = /[.·…] ?[.·…] ?[.·…] ?[.·…] ?[.·…]/;
/** Four capitals in a row, and no three lower-case letters in a row, which allows an OCR error. */
const CAPITALS = /^(?!.*\p{Ll}{3}).*\p{Lu}{4}/u;
const TITLE_START = /^[\p{Lu}\p{Lo}\d“"（]/u;
const NOT_TITLE_CASE = /[=:;]| \p{Ll}\p{L}{4}| \p{L} \p{L} /u;
const MAX_TITLE_WORD_COUNT = 5;
const SENTENCE_END = /[.,;。，；]$/;
/** Letters, digits, spaces and the punctuation of a title. */
const TITLE_CHARACTERS = /[\p{L}\p{M}\p{N}\s.()（）-]/gu;
/** Unlike the variables of a formula. One letter of a script without case can be a word. */
const WORD = /[\p{L}\p{M}]{3}|\p{Lo}/u;
/** A word of three or more letters, a long run of capitals, or a letter without case. */
const WHOLE_WORDS =
  /(?<![\p{L}\d])(?:\p{L}\p{Ll}{2,}|\p{Lu}{3,})(?![\p{L}\d(])|\p{Lu}{5,}|[\p{Lo}\p{M}]/gu;
const MIN_WHOLE_WORD_FRACTION = 0.6;
const FORMULA_SIGN = /[=@±∀-⋿⎛-⎭]|\(\w,\w/;
const POSSIBLE_NUMBERING =
  /^(?:[\d(（#第제§]|[^ a-z][^ ]{0,13}[ -](?:[^ a-zA-Z]|[IVXLC]*[A-Z]\b)|[IVX]*[A-Za-z](?:[.)]|$)|[IVX]+ |[A-Z]{3,8} [A-Z]{3}|.{1,3}、)/;
const SPACED_NUMBER = /^\d+(?: ?\. ?\d+)+(?= ?\.? \p{Lu})/u;
const UNSPACED_NUMBER = /^\d+\.[\d.]*(?=\p{Lu}\p{L}|[\p{Lo}「])/u;
const WORD_AND_NUMBER = /^(\p{L}{1,12})\.?\s?(?:[A-Z][-–.]?)?\p{Nd}|^(\p{L}{3,12}) [IVX]+\b/u;

const isCaptionWord = createTermMatcher(`
  figure, fig, table, tab, listing, example, equation, algorithm, plate, exhibit, chart, map,
  illustration, abbildung, abb, tabelle, beispiel, tableau, exemple, figura, tabla, cuadro, ejemplo,
  tabella, esempio, tabela, quadro, exemplo, figuur, tabel, figur, tabell, rysunek, rys, obrázek,
  tabulka, şekil, tablo, gambar, hình, bảng, рисунок, рис, таблица, таблиця, листинг, пример, σχήμα,
  πίνακας, איור, טבלה, شكل, الشكل, جدول, الجدول, 图, 圖, 図, 表, 例, 그림, 표,
  theorem, lemma, corollary, proposition, definition, claim, remark, box, satz, korollar, théorème,
  lemme, corollaire, teorema, lema, corolario, definición, definizione, теорема, лемма, определение,
  定理, 引理, 定义, 定義`);

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function hasDotLeader(text: string): boolean {
  return DOT_LEADER.test(text);
}

export function isInCapitals(text: string): boolean {
  return CAPITALS.test(text);
}

export function endsLikeClause(text: string): boolean {
  return SENTENCE_END.test(text.slice(-1));
}

/** A quick test that spares most lines the parsing of a numbering. It misses numbers in words. */
export function mayStartWithNumbering(text: string): boolean {
  return POSSIBLE_NUMBERING.test(text);
}

/** Whether `text` ends like a sentence or a clause. A title in capitals may end in a full stop. */
export function isSentence(text: string): boolean {
  return endsLikeClause(text) && !isInCapitals(text);
}

/** Like `isSentence`, but false for a title with a full stop, such as "Entire Agreement.". */
export function isFullSentence(text: string): boolean {
  return (
    isSentence(text) &&
    !(
      /^[A-Z].*\.$/.test(text) &&
      (isTitleCase(text) || text.split(' ').length <= MAX_TITLE_WORD_COUNT)
    )
  );
}

/** Whether `text` is mostly words, unlike a formula, a row of figures or misread text. */
export function isReadable(text: string): boolean {
  const otherCount = text.replace(TITLE_CHARACTERS, '').length;
  return WORD.test(text) && !FORMULA_SIGN.test(text) && otherCount < text.length / 5;
}

/** Whether most characters are in whole words, unlike the OCR text of a formula: "GF(2) mxf". */
export function hasWholeWords(text: string): boolean {
  const wordLength = text.length - text.replace(WHOLE_WORDS, '').length;
  return wordLength > MIN_WHOLE_WORD_FRACTION * text.replaceAll(' ', '').length;
}

/** Whether `text` starts like "Figure 3", "Таблица 2.1" or "Lemma 4". */
export function isCaption(text: string): boolean {
  const match = WORD_AND_NUMBER.exec(text);
  const word = match?.[1] ?? match?.[2];
  return word !== undefined && isCaptionWord(word);
}

/** Whether `text` starts with a capital, a digit or a quotation mark, or its script has no case. */
export function startsLikeTitle(text: string): boolean {
  return TITLE_START.test(text);
}

/** Whether each long word of `text` has a capital, and it has no sign of a formula or a definition. */
export function isTitleCase(text: string): boolean {
  return startsLikeTitle(text) && !NOT_TITLE_CASE.test(text);
}

/** Whether `text` is a title such as "Contents", "Preface" or "Index". */
export function isFrontOrBackMatter(text: string): boolean {
  return isBookMatterTitle(text) || isContentsHeading(text) || isIndexHeading(text);
}

/** Whether `numbering` can only be a section's, as "2.1" and "Chapter 2" can and "2." cannot. */
export function isSectionNumber({ kind, isNamed, style }: Numbering): boolean {
  return kind !== 'other' || (isNamed && getDivisionKind(style) !== undefined);
}

/** Whether `text` starts with a number such as "2.1" or "Chapter 2", and so starts a new title. */
export function startsNumberedTitle(text: string): boolean {
  const numbering = parsePossibleNumbering(text);
  if (!numbering?.isNamed) return numbering?.kind === 'decimal' && numbering.text !== text;
  return (
    isSectionNumber(numbering) ||
    /[.:—]/.test(text.slice(numbering.text.length - 1, numbering.text.length + 1))
  );
}

/** PostScript-based producers print the hyphen of a page such as "A-1" as a minus sign. */
export function normalizeMinusSigns(text: string): string {
  return text.replaceAll('−', '-');
}

/** Restores the spaces of a section number, as in "Chapter1", "2.1Tides" and, from OCR, "2. 1 Tides". */
export function separateNumbering(title: string): string {
  const word = /^\p{L}+(?=\d+$)/u.exec(title)?.[0];
  if (word && getDivisionKind(word)) return `${word} ${title.slice(word.length)}`;
  return /^\d/.test(title)
    ? title
        .replace(SPACED_NUMBER, (number) => number.replaceAll(' ', ''))
        .replace(UNSPACED_NUMBER, '$& ')
    : title;
}

/** Returns the text after the numbering, which is "" for a label such as "Chapter 3". */
export function getTitleWords({
  text,
  numbering,
}: {
  text: string;
  numbering: Numbering | null;
}): string {
  return numbering ? text.slice(numbering.text.length).trimStart() : text;
}
