import { parseDigits, parseRomanNumeral } from '../numbering/numerals';
import type { PrintedPage } from './types';

/** Regular expression sources, for the `u` flag. */
export const PAGE_PATTERNS = {
  label: String.raw`(?:\p{Lu}\p{L}{0,7}[-–‑−]|\p{Lu}{1,3}\.?)?\p{Nd}{1,6}|[ivxlc]{1,9}|[IVXLC]{1,9}|[Ⅰ-Ⅻⅰ-ⅻ]{1,3}`,
  rangeDash: '[-–—‑−~～〜]',
  wordBefore: String.raw`(?:(?:[Pp]p?|[Pp]g|[Pp][aá]gs?|[Ss]|str|blz|[Сс](?:тр)?)\.|pp?|pg|[Pp]ages?|PAGE|Seite|[Pp][aá]gina|第|ص)\s?`,
  wordAfter: String.raw`\s?(?:ff?\.|ff|[页頁쪽]|ページ)`,
  openingBracket: String.raw`[(\[（［【〔]\s?`,
  closingBracket: String.raw`\s?[)\]）］】〕]`,
};

const { label, rangeDash, wordBefore, wordAfter, openingBracket, closingBracket } = PAGE_PATTERNS;
const PAGE_REFERENCE = new RegExp(
  `^(?:${openingBracket})?(?:${wordBefore})?(${label})(?:\\s?${rangeDash}\\s?(?:${label}))?` +
    `(?:${wordAfter})?(?:${closingBracket})?$`,
  'u',
);
const PREFIXED_LABEL = /^(.*?)[-–‑−. ]?(\p{Nd}{1,6})$/u;
const FIRST_YEAR = 1000;

/** A page's position in one of a book's independent page sequences. */
export interface PageOrdinal {
  /** "arabic", "roman", or "prefix:A" for a label such as "A-1". */
  sequence: string;
  value: number;
}

/**
 * Parses `text` as one page reference, such as "12", "١٢", "xii", "A-1", "(12)" or "pp. 12–15".
 * A range gives its first page. Returns null for any other text.
 */
export function parsePrintedPage(text: string): PrintedPage {
  const firstLabel = PAGE_REFERENCE.exec(text.trim())?.[1];
  if (firstLabel === undefined) return null;
  return parseDigits(firstLabel) ?? (getPageOrdinal(firstLabel) === null ? null : firstLabel);
}

/** Also accepts a PDF's page label. Returns null for no page, and for a label without a number. */
export function getPageOrdinal(printedPage: PrintedPage): PageOrdinal | null {
  if (printedPage === null) return null;
  const arabicValue = typeof printedPage === 'number' ? printedPage : parseDigits(printedPage);
  if (arabicValue !== null) return { sequence: 'arabic', value: arabicValue };

  const pageLabel = String(printedPage);
  const romanValue = parseRomanNumeral(pageLabel);
  if (romanValue !== null) return { sequence: 'roman', value: romanValue };

  const [, prefix = '', digits = ''] = PREFIXED_LABEL.exec(pageLabel) ?? [];
  const value = parseDigits(digits);
  return value === null ? null : { sequence: `prefix:${prefix.toUpperCase()}`, value };
}

export function getOrdinalKey({ sequence, value }: PageOrdinal): string {
  return `${sequence} ${value}`;
}

/**
 * Numbers before titles are pages if over a third of their steps exceed 1, as in 4, 9, 10. Chapter
 * numbers count up or restart, and years start too high.
 */
export function isPageSequence(values: readonly number[]): boolean {
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0));
  const jumpCount = steps.filter((step) => step > 1).length;
  return (values[0] ?? 0) < FIRST_YEAR && jumpCount * 3 > steps.length;
}
