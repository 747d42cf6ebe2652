import { parseNumbering } from '../numbering/parseNumbering';
import { getDivisionKind, isBookMatterTitle, isContentsHeading } from '../numbering/vocabulary';
import { PAGE_PATTERNS, parsePrintedPage } from './printedPage';
import type { PrintedPage } from './types';

export interface TitleAndPage {
  /** Empty if the line holds only a page. */
  title: string;
  printedPage: PrintedPage;
  /** Leaders, a tab or a wide gap follow the title. If not, the page may be the title's last word. */
  hasLeader: boolean;
}

export const LEADER_CHARACTERS = '.．․‥…⋯·•∙⋅‧・･_＿−–—―─－-';

const SEPARATORS = new Set(`${LEADER_CHARACTERS} \t,，:：;/／|`);
const WHITESPACE = /\s/;
const WHITESPACE_TO_COLLAPSE = /\s{2,}|[^\S ]/g;
const LEADER = new RegExp(`[\\t‥…⋯]|\\s\\s|[${LEADER_CHARACTERS}]\\s?[${LEADER_CHARACTERS}]`);
/** The dots of "Inc. 12" and "So... ...... 12" end the title; those of "End. . . . 12" do not. */
const TITLE_PUNCTUATION = /^(?:\.(?=\s(?!\.(?:\s|$)))|(?:\.{3}|…)(?=\s+[^\s]{2})|\.$)/;
const LEADER_PAGE_AND_DOT = /\.\s?\.\s?\d{1,5}\s?\.$/;
const ELLIPSIS = /^(?:\.{3}|…{1,2})$/;

/** Only the end of a line is searched, which keeps the time linear in the line's length. */
const MAX_PAGE_REFERENCE_LENGTH = 28;
const MAX_APPENDIX_NUMBER = 9;

const { label, rangeDash, wordBefore, wordAfter, openingBracket, closingBracket } = PAGE_PATTERNS;
const UNAMBIGUOUS_LABEL = String.raw`(?:[A-Z]{1,2}[-–‑−])?\p{Nd}{1,6}|[ivxl]{1,9}`;

const PAGE_AFTER_LEADER = createLineEndPattern(
  `(?:${wordBefore})?(?:${label})(?:\\s?${rangeDash}\\s?(?:${label}))?`,
);
/** Leaves "Henry II", "MP3", "Home Page" and the "10" of "Windows 10 - 41" in the title. */
const PAGE_AFTER_SPACE = createLineEndPattern(
  String.raw`(?:pp?\.\s?|(?<=[,:(\[/|–—-]\s?)${wordBefore}|第(?=\p{Nd}+[页頁]))?` +
    `(?:${UNAMBIGUOUS_LABEL})(?:${rangeDash}(?:${UNAMBIGUOUS_LABEL}))?`,
);

function createLineEndPattern(page: string): RegExp {
  const reference = `${page}(?:${wordAfter})?`;
  return new RegExp(
    `(?:${openingBracket}${reference}${closingBracket}|(?<![\\p{Nd}\\p{Lu}\\p{Ll}])${reference})$`,
    'u',
  );
}

/** Splits one line of a contents list, such as "1.2 Tides ..... 18", and removes its leaders. */
export function splitTitleAndPage(line: string): TitleAndPage {
  const text = removeDotAfterPage(line.trim());
  const withLeader = splitAtPage(text, PAGE_AFTER_LEADER);
  if (withLeader?.hasLeader) return withLeader;

  const withSpace = splitAtPage(text, PAGE_AFTER_SPACE);
  if (withSpace && !isDivisionNumber(withSpace, text)) return withSpace;
  if (withLeader && !withSpace && isFrontOrBackMatter(withLeader.title)) return withLeader;

  const { title, separator } = splitAtSeparator(text);
  const hasLeader = LEADER.test(separator) && !ELLIPSIS.test(separator);
  return { title: hasLeader ? title : collapseWhitespace(text), printedPage: null, hasLeader };
}

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE_TO_COLLAPSE, ' ');
}

/** After a leader, a dot that follows the page number is removed. Example: "Tides ..... 18.". */
function removeDotAfterPage(text: string): string {
  const hasDot = LEADER_PAGE_AND_DOT.test(text.slice(-MAX_PAGE_REFERENCE_LENGTH));
  return hasDot ? text.slice(0, -1).trimEnd() : text;
}

function splitAtPage(text: string, pattern: RegExp): TitleAndPage | null {
  const pageText = pattern.exec(text.slice(-MAX_PAGE_REFERENCE_LENGTH))?.[0] ?? '';
  const printedPage = parsePrintedPage(pageText);
  if (printedPage === null) return null;

  const { title, separator } = splitAtSeparator(text.slice(0, -pageText.length));
  const hasLeader = LEADER.test(separator);
  const isSeparate = hasLeader || title === '' || isWordBoundary(title, separator, pageText);
  return isSeparate ? { title, printedPage, hasLeader } : null;
}

function splitAtSeparator(text: string): { title: string; separator: string } {
  let titleEnd = text.length;
  while (titleEnd > 0 && isSeparator(text.charAt(titleEnd - 1))) titleEnd -= 1;
  if (titleEnd > 0) titleEnd += TITLE_PUNCTUATION.exec(text.slice(titleEnd))?.[0].length ?? 0;
  return { title: collapseWhitespace(text.slice(0, titleEnd)), separator: text.slice(titleEnd) };
}

function isSeparator(character: string): boolean {
  return SEPARATORS.has(character) || WHITESPACE.test(character);
}

/**
 * Without a space, a page must follow a closing mark, a script without letter case, or a slash after a
 * word: "Why?12", "潮汐12", "Tides/12". So "3.2", "Catch-22", "23:1" and "f(x)" have no page.
 */
function isWordBoundary(title: string, separator: string, pageText: string): boolean {
  if (WHITESPACE.test(separator)) return true;
  if (!/\p{Nd}/u.test(pageText)) return false;
  const lastCharacter = title.slice(-1);
  if (/[\p{Lo}\p{Lm}\p{Pe}\p{Pf}?!？！。]/u.test(lastCharacter)) return true;
  return /[/／,;|]/.test(separator) && !/\p{Nd}/u.test(lastCharacter);
}

/** A number that completes a label is no page ("Chapter 2"), unless it is too high ("Appendix 251"). */
function isDivisionNumber({ title, printedPage }: TitleAndPage, text: string): boolean {
  if (title === '' || title.includes(' ')) return false;
  const numbering = parseNumbering(collapseWhitespace(text));
  if (numbering?.text.length !== text.length) return false;
  return numbering.kind !== 'appendix' || Number(printedPage) <= MAX_APPENDIX_NUMBER;
}

/** An upper-case numeral after a known title is a page: "Vorwort VII", unlike "Henry VII". */
function isFrontOrBackMatter(title: string): boolean {
  const isKnownTitle = isBookMatterTitle(title) || isContentsHeading(title);
  return isKnownTitle && getDivisionKind(title) === undefined;
}
