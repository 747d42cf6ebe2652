import { isOnlyNumbering, parsePossibleNumbering } from '../../numbering/parseNumbering';
import type { PageText, TextLine } from '../../pdf/text/types';
import { isUpperCase } from '../../text';
import { joinWrappedText } from '../../titles/joinWrappedText';
import {
  endsLikeClause,
  hasDotLeader,
  mayStartWithNumbering,
  separateNumbering,
  startsNumberedTitle,
} from '../titleText';
import type { BodyStyle } from './bodyStyle';
import type { FontTable } from './FontTable';
import { groupLines, type LineGroup, overlapsHorizontally } from './groupLines';
import { PageGeometry } from './PageGeometry';
import { findBodySpanIndex, readRunIn } from './runInTitles';
import { splitIntoCells } from './splitIntoCells';
import type { TextBlock } from './types';

/** The range of `order` on one page. A page with more lines is a map or a chart, and is skipped. */
export const ORDERS_PER_PAGE = 2000;
/** Allows the long chapter titles of a novel on a narrow page. */
const MAX_HEADING_LINE_COUNT = 7;
/** Headings in small capitals may be this much smaller than the body. */
const MIN_HEADING_SIZE_RATIO = 0.65;

/** Returns the blocks of `page` in reading order. */
export function readPageBlocks(page: PageText, body: BodyStyle, fonts: FontTable): TextBlock[] {
  if (page.lines.length > ORDERS_PER_PAGE) return [];
  fonts.startPage(page);
  const geometry = new PageGeometry(page, body);
  const groups = groupLines(page.lines, body, fonts);

  const blocks = groups.map((group, index) => {
    const distance = group.firstLine.baseline - (groups[index - 1]?.lastLine.baseline ?? Infinity);
    const block = createParagraph(
      group,
      page.pageNumber,
      Math.abs(distance) > geometry.maxLineDistance,
    );
    if (group.font.sizeRatio < MIN_HEADING_SIZE_RATIO) return block;
    if (isStandalone(group, block.isSetApart, geometry, fonts)) {
      return Object.assign(block, readStandalone(group, groups[index - 1], geometry, fonts));
    }
    const runIn = group.font.isCode ? null : readRunIn(group, fonts);
    return runIn ? Object.assign(block, runIn, { shape: 'runIn' }) : block;
  });
  // The content stream orders the columns of a page, but may draw a single column in any order.
  if (!groups.some((group) => geometry.isSecondColumn(group))) blocks.sort(comparePositions);
  blocks.forEach((block, index) => {
    block.order = page.pageNumber * ORDERS_PER_PAGE + index;
  });
  return blocks;
}

function createParagraph(
  { firstLine, lastLine, lines, font }: LineGroup,
  pageNumber: number,
  hasSpaceAbove: boolean,
): TextBlock {
  return {
    pageNumber,
    order: 0,
    shape: 'paragraph',
    text: firstLine.text,
    numbering: null,
    font,
    left: firstLine.left,
    baseline: firstLine.baseline,
    lastBaseline: lastLine.baseline,
    destinationTop: firstLine.destinationTop,
    lineCount: lines.length,
    lineOffset: 0,
    startsPage: false,
    isHeading: false,
    isCentered: false,
    isSetApart: hasSpaceAbove,
    isInRow: false,
    headingLevel: firstLine.headingLevel,
  };
}

/** Emphasis sets a few lines apart. Plain text must be in capitals, or short and spaced or centred. */
function isStandalone(
  { lines, firstLine, lastLine, font }: LineGroup,
  hasSpaceAbove: boolean,
  geometry: PageGeometry,
  fonts: FontTable,
): boolean {
  if (lines.length > MAX_HEADING_LINE_COUNT) return false;
  const isLarge = font.isLarge && fonts.getFont(lastLine).isLarge;
  const mayBeEmphasized = font.isEmphasized || (font.isCode && firstLine.spans.length > 1);
  if (isLarge || (mayBeEmphasized && lines.every((line) => isEmphasizedLine(line, fonts)))) {
    return !hasDotLeader(lastLine.text);
  }
  if (font.isCode) return false;
  if (isUpperCase(firstLine.text)) {
    return isUpperCase(lastLine.text) && !hasDotLeader(lastLine.text);
  }

  if (lines.length > 2 || geometry.isFullLine(lastLine)) return false;
  if (lines.length === 2 && !mayStartWithNumbering(firstLine.text)) return false;
  if (firstLine.spans.length > 1 && fonts.getLeadingFont(firstLine).isBold) return false;
  const isDivision =
    lines.length === 1 &&
    mayStartWithNumbering(firstLine.text) &&
    startsNumberedTitle(firstLine.text);
  // Any two of these mark a title.
  const signs = [hasSpaceAbove, isDivision, !endsLikeClause(lastLine.text)];
  return (
    signs.filter(Boolean).length >= 2 ||
    (geometry.isIndented(firstLine) && geometry.isCentered(firstLine))
  );
}

/** A line with a word of body text in it is a sentence with an emphasized phrase. */
function isEmphasizedLine(line: TextLine, fonts: FontTable): boolean {
  if (!line.spans.some((span) => fonts.getFont(span).isEmphasized)) return false;
  return line.spans.length === 1 || findBodySpanIndex(line, fonts) === -1;
}

function readStandalone(
  { lines, firstLine, lastLine }: LineGroup,
  previous: LineGroup | undefined,
  geometry: PageGeometry,
  fonts: FontTable,
): Partial<TextBlock> {
  const font = fonts.getLeadingFont(firstLine);
  const isInRow = geometry.isInRow(firstLine);
  const isCentered = geometry.isCentered(lastLine);
  const lineTexts = lines.map((line) => (font.isLarge ? getTitleText(line) : line.text));
  const text = separateNumbering(lineTexts.reduce(joinWrappedText));
  // The quick test misses a number in words, which only a prominent heading has: "Book One".
  const isProminent =
    font.isLarger || (!isInRow && !font.isCode && (isCentered || font.isBold || isUpperCase(text)));
  return {
    shape: 'standalone',
    isHeading: !isInRow || font.isLarger || mayStartWithNumbering(text),
    text,
    numbering: isProminent || mayStartWithNumbering(text) ? parsePossibleNumbering(text) : null,
    font,
    isCentered,
    isSetApart:
      geometry.hasSpaceAbove(firstLine) ||
      ((font.isBold || isUpperCase(text)) && isComplete(previous)),
    isInRow,
  };
}

/** Leaves out much smaller text that only shares the title's baseline. Example: a slide's number. */
function getTitleText(line: TextLine): string {
  const titleSpans = line.spans.filter(
    (span) => span.fontSize > MIN_HEADING_SIZE_RATIO * line.fontSize,
  );
  if (titleSpans.length === line.spans.length) return line.text;
  return splitIntoCells(line)
    .filter(
      (cell, index) =>
        (index === 0 && isOnlyNumbering(cell.text)) ||
        titleSpans.some((span) => overlapsHorizontally(span, cell)),
    )
    .map((cell) => cell.text)
    .join(' ');
}

/** Whether `group` ends with a full stop or is a title or a byline, so that no line can continue it. */
function isComplete(group: LineGroup | undefined): boolean {
  return (
    !group ||
    group.font.isEmphasized ||
    group.lines.length === 1 ||
    group.lastLine.text.endsWith('.')
  );
}

function comparePositions(first: TextBlock, second: TextBlock): number {
  return Math.round(first.baseline - second.baseline) || first.left - second.left;
}
