import { groupBy } from '../../collections';
import { parseNumbering } from '../../numbering/parseNumbering';
import { joinWrappedText } from '../../titles/joinWrappedText';
import { splitTitleAndPage } from '../splitTitleAndPage';
import { getPageOrder, hasPage, isPageLine, type ListLine } from './listLine';
import { readGroupedPages } from './resolvePageNumbers';

/** Punctuation after a page, where another section may follow. */
const SEPARATOR = /[•·∙▪■◆♦|;—–/,.-](?<=\d\)?\s{0,3}.)(?:\s+|$|(?=\p{Lu}))/u;
const NUMBER_AFTER_WORD = /\s\(?\d/;
/** Only these may follow a roman page. Counterexample: the comma of "Solving for x, y and z". */
const SEPARATOR_AFTER_ROMAN_PAGE = /[•·∙▪■◆♦|;](?<= [ivxl]{1,7}\s{0,3}.)/;
const ARABIC_PAGE = String.raw`(?:\d{1,5}|\d{1,2},\d{3})`;
const ROMAN_PAGE = '[ivxl]{1,7}';
const PAGE_AT_LINE_END = /(?:\d| [ivxl]{1,7})\)?\.?$/;
/** These rarely occur inside a title, unlike the dash of "Apollo 11 – The Landing 45". */
const UNAMBIGUOUS_SEPARATOR = /[•·∙▪■◆♦|;]/;
const MIN_AMBIGUOUS_SECTION_COUNT = 3;
/** A separator that gives pages out of order in more of its lines is part of the titles. */
const MIN_ORDERED_FRACTION = 0.75;
const MAX_PARAGRAPH_LINE_COUNT = 30;
const LINE_END_LENGTH = 10;

/** Consecutive lines that may hold several sections. */
interface Paragraph {
  lines: ListLine[];
  separator: string;
  sections: ListLine[];
  /** Every section has a page, and none is before the page above it. */
  isOrdered: boolean;
  followsChapter: boolean;
}

/** Gives each section its own line in a paragraph such as "Tides 2 • The Pilot 7 • Loading 12". */
export function splitRunInSections(lines: readonly ListLine[]): readonly ListLine[] {
  const sectionsByLine = new Map<ListLine, ListLine[]>();
  for (const [separator, paragraphs] of groupBy(findParagraphs(lines), (item) => item.separator)) {
    if (!isSectionSeparator(separator, paragraphs)) continue;
    for (const paragraph of paragraphs.filter(({ isOrdered }) => isOrdered)) {
      paragraph.lines.forEach((line, index) =>
        sectionsByLine.set(line, index === 0 ? paragraph.sections : []),
      );
    }
  }
  return sectionsByLine.size === 0
    ? lines
    : lines.flatMap((line) => sectionsByLine.get(line) ?? line);
}

/** An ambiguous separator needs three sections in one paragraph, or a paragraph below two chapters. */
function isSectionSeparator(separator: string, paragraphs: readonly Paragraph[]): boolean {
  const orderedParagraphs = paragraphs.filter(({ isOrdered }) => isOrdered);
  if (orderedParagraphs.length < MIN_ORDERED_FRACTION * paragraphs.length) return false;
  return (
    UNAMBIGUOUS_SEPARATOR.test(separator) ||
    orderedParagraphs.some(({ sections }) => sections.length >= MIN_AMBIGUOUS_SECTION_COUNT) ||
    orderedParagraphs.filter(({ followsChapter }) => followsChapter).length > 1
  );
}

function findParagraphs(lines: readonly ListLine[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let previousOrder = -Infinity;
  let nextIndex = 0;
  lines.forEach((line, index) => {
    const separator = index < nextIndex ? undefined : findSeparator(line);
    if (separator !== undefined) {
      const paragraphLines = takeParagraphLines(lines, index, separator);
      const sections = splitSections(line, paragraphLines, separator);
      const isOrdered = hasOrderedPages(sections, previousOrder);
      const followsChapter = parseNumbering(lines[index - 1]?.title ?? '') !== null;
      if (sections.length > 1) {
        paragraphs.push({ lines: paragraphLines, separator, sections, isOrdered, followsChapter });
      }
      if (isOrdered) nextIndex = index + paragraphLines.length;
    }
    previousOrder = getPageOrder(line.printedPage) ?? previousOrder;
  });
  return paragraphs;
}

/** Returns the separator after the line's first page. The dot of "Chapter 1. Tides" is not one. */
function findSeparator({ text, title }: ListLine): string | undefined {
  const canHaveInnerPage =
    NUMBER_AFTER_WORD.test(title) || UNAMBIGUOUS_SEPARATOR.test(text.slice(-1));
  if (!canHaveInnerPage) return SEPARATOR_AFTER_ROMAN_PAGE.exec(text)?.[0];
  return SEPARATOR.exec(text.slice(parseNumbering(text)?.text.length))?.[0].trim();
}

/** A paragraph continues after a line that ends inside a title or at a separator, up to a chapter. */
function takeParagraphLines(
  lines: readonly ListLine[],
  index: number,
  separator: string,
): ListLine[] {
  const candidates = lines.slice(index, index + MAX_PARAGRAPH_LINE_COUNT);
  const lastIndex = candidates.findIndex((line, position) => {
    const lineEnd = line.text.slice(-LINE_END_LENGTH);
    const nextLine = candidates[position + 1];
    if (!nextLine || (parseNumbering(nextLine.title) && !nextLine.text.includes(separator))) {
      return true;
    }
    const isBulletNext = nextLine.hasMarker && !candidates[0]?.hasMarker;
    return (
      PAGE_AT_LINE_END.test(lineEnd) && !(isBulletNext && UNAMBIGUOUS_SEPARATOR.test(separator))
    );
  });
  return candidates.slice(0, Math.max(lastIndex, 0) + 1);
}

function splitSections(
  firstLine: ListLine,
  lines: readonly ListLine[],
  separator: string,
): ListLine[] {
  const text = lines.map((line) =>
    line !== firstLine && line.hasMarker ? `${separator} ${line.text}` : line.text,
  );
  const page = UNAMBIGUOUS_SEPARATOR.test(separator)
    ? `(?:${ARABIC_PAGE}|${ROMAN_PAGE})`
    : ARABIC_PAGE;
  const sections = text
    .reduce(joinWrappedText)
    .replace(/\.$/, '')
    .split(
      new RegExp(
        String.raw`[${separator}](?<=[^\s${separator}][\s(]{1,4}${page}\)?\s{0,3}.)(?!\d)`,
      ),
    )
    .map((part) => ({ ...firstLine, ...splitTitleAndPage(part), text: part.trim() }));
  // A paragraph may start with its chapter, which alone is numbered: "1 The Harbour 1 • Tides 2".
  const startsWithChapter =
    sections.every(({ title }, index) => (parseNumbering(title) !== null) === (index === 0)) &&
    /\d/.test(sections[0]?.title ?? '');
  return readGroupedPages(sections).map((section, index) => ({
    ...section,
    isRunIn: index > 0 || !startsWithChapter,
  }));
}

function hasOrderedPages(sections: readonly ListLine[], previousOrder: number): boolean {
  const orders = sections.map((section) => getPageOrder(section.printedPage) ?? NaN);
  return (
    sections.every((section) => hasPage(section) && !isPageLine(section)) &&
    orders.every((order, index) => order >= (orders[index - 1] ?? previousOrder))
  );
}
