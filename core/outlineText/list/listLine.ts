import { measureIndent } from '../getLevelsFromIndentation';
import { checkEntryCount } from '../outlineTextLimits';
import { getPageOrdinal } from '../printedPage';
import { splitTitleAndPage, type TitleAndPage } from '../splitTitleAndPage';
import type { PrintedPage, SourceLine } from '../types';
import { hasMarkdown, isDecoration, removeInlineMarkdown, removeLineMarker } from './markdown';

export interface ListLine extends TitleAndPage {
  lineNumber: number;
  /** The title and page as written, without indentation and Markdown. */
  text: string;
  indent: number;
  hasTabIndent: boolean;
  /** The line is a spreadsheet's row whose last cell is empty. */
  endsWithTab: boolean;
  /** The number of "#" characters of a Markdown heading, or 0. */
  headingLevel: number;
  /** A bullet or "#" shows that an entry starts on this line. */
  hasMarker: boolean;
  followsBlankLine: boolean;
  /** One of several sections that were printed as a paragraph below their chapter. */
  isRunIn: boolean;
}

/** Direction marks, soft hyphens and zero-width spaces, which come along with copied text. */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const CONTROL_CHARACTERS = /[^\P{Cc}\t]/gu;
/** Three or more of these before a page are a leader: "Seas *** 1". One ends a title: "A* 9". */
const TYPED_LEADER = /(?<![~=*。])[~=*。]{3,}(?=\s?(?:\p{Nd}{1,6}|[ivx]{1,7})$)/u;
const LONG_LEADER = String.raw`(?:\.{4}|\. \. \.|……|····)`;
const SPACE_BETWEEN_ENTRIES = new RegExp(
  String.raw` (?<=${LONG_LEADER} ?(?:\d{1,5}|[ivxl]{1,7}) )(?= {0,80}[\p{L}\d].{0,200}?${LONG_LEADER})`,
  'u',
);
const LINE_END_LENGTH = 20;
/** Larger than any page that `parsePrintedPage` returns. */
const SEQUENCE_LENGTH = 1_000_000;

export function readListLines(sourceLines: readonly SourceLine[]): ListLine[] {
  const isMarkdown = sourceLines.some((line) => hasMarkdown(line.text));
  const lines: ListLine[] = [];
  let pageCount = 0;
  for (const { lineNumber, text: sourceText } of sourceLines.flatMap(splitMergedLines)) {
    const visibleText = sourceText
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(CONTROL_CHARACTERS, ' ');
    const { content, headingLevel, hasMarker } = removeLineMarker(visibleText.trim());
    if (isDecoration(content)) continue;

    const text = isMarkdown ? removeInlineMarkdown(content) : content;
    const { title, printedPage, hasLeader } = splitTitleAndPage(text.replace(TYPED_LEADER, '...'));
    if (title === '' && printedPage === null) continue;
    // Each page belongs to one entry, so a list that is too long is refused before it is all read.
    if (printedPage !== null) pageCount += 1;
    checkEntryCount(pageCount);
    lines.push({
      lineNumber,
      text,
      title,
      printedPage,
      hasLeader,
      indent: measureIndent(visibleText),
      hasTabIndent: visibleText.startsWith('\t'),
      endsWithTab: visibleText.endsWith('\t'),
      headingLevel,
      hasMarker,
      followsBlankLine: (lines.at(-1)?.lineNumber ?? -1) < lineNumber - 1,
      isRunIn: false,
    });
  }
  return lines;
}

/** Splits a line with several leaders after each page, as in "Roots ..... 3 Stems ..... 9". */
function splitMergedLines({ lineNumber, text }: SourceLine): SourceLine[] {
  return text
    .split(SPACE_BETWEEN_ENTRIES)
    .map((part, index) => ({ lineNumber, text: index === 0 ? part : part.trimStart() }));
}

export function isPageLine(line: ListLine | undefined): boolean {
  return line?.title === '';
}

export function hasPage(line: ListLine | undefined): boolean {
  return line !== undefined && line.printedPage !== null;
}

/** Returns a sort key that puts roman pages first and prefixed pages last, or null for no page. */
export function getPageOrder(printedPage: PrintedPage): number | null {
  if (typeof printedPage === 'number') return printedPage;
  const ordinal = getPageOrdinal(printedPage);
  if (ordinal === null) return null;
  return ordinal.sequence === 'roman' ? ordinal.value - SEQUENCE_LENGTH : SEQUENCE_LENGTH;
}

/** Searches only the end of the line, which keeps the time independent of its length. */
export function matchLineEnd(line: ListLine, pattern: RegExp): RegExpExecArray | null {
  return pattern.exec(line.text.slice(-LINE_END_LENGTH));
}

/** Splits `line` again, with `page` in place of `pageText`. Returns `line` if that gives no page. */
export function replacePage(line: ListLine, pageText: string, page: number): ListLine {
  const start = line.text.lastIndexOf(pageText);
  const split = splitTitleAndPage(
    `${line.text.slice(0, start)}${page}${line.text.slice(start + pageText.length)}`,
  );
  return split.printedPage === page ? { ...line, ...split } : line;
}

/** Returns for each of `printedPages` the first integer page after it. */
export function findNextPages(printedPages: readonly PrintedPage[]): (number | undefined)[] {
  let nextPage: number | undefined;
  return printedPages
    .toReversed()
    .map((printedPage) => {
      const page = nextPage;
      if (typeof printedPage === 'number') nextPage = printedPage;
      return page;
    })
    .reverse();
}
