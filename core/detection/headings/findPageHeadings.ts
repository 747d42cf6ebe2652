import type { PageText, TextLine } from '../../pdf/text/types';
import { isUpperCase } from '../../text';
import { joinWrappedText } from '../../titles/joinWrappedText';
import { toKeyedTitle } from '../../titles/titleMatching';
import { type BodyStyle, isLargerThanBody } from '../pages/findBodyStyle';
import { separateNumbering } from '../titleText';
import { buildTextBlocks, type TextBlock } from './buildTextBlocks';
import { findRunInHeading } from './findRunInHeading';
import { isHeadingShaped } from './isHeadingShaped';
import type { Heading } from './types';

/** A line of running text is at least this wide, unlike a table cell or a label. */
const MIN_PROSE_WIDTH_EMS = 12;
/** Includes references, notes and listings. */
const MIN_PROSE_SIZE_RATIO = 0.78;
/** Leaves room for subheadings between a heading and its text. */
const MAX_TEXT_DISTANCE_EMS = 7;
/** A second column starts beyond this fraction of the page width. */
const MIN_SECOND_COLUMN_FRACTION = 0.45;
const MIN_COLUMN_LINE_COUNT = 3;

/** Returns the blocks of `page` that are shaped like headings, in reading order. */
export function findPageHeadings(page: PageText, body: BodyStyle): Heading[] {
  const proseLines = page.lines.filter((line) => isProse(line, body));
  const blocks = buildTextBlocks(page.lines, body);
  // The content stream orders the columns of a page, but may draw a single column in any order.
  const secondColumnLines = proseLines.filter(
    (line) => line.left > MIN_SECOND_COLUMN_FRACTION * page.width,
  );
  if (secondColumnLines.length < MIN_COLUMN_LINE_COUNT) blocks.sort(compareBlockPositions);

  return blocks
    .flatMap((block, blockIndex) => {
      const runInHeading = isLargerThanBody(block.font, body) ? null : findRunInHeading(block);
      if (!runInHeading && !isHeadingShaped(block, page.lines, body)) return [];
      return createHeading(runInHeading ?? block, blockIndex, page, proseLines);
    })
    .filter((heading) => heading.key !== '');
}

function compareBlockPositions(
  { firstLine: first }: TextBlock,
  { firstLine: second }: TextBlock,
): number {
  return Math.round(first.baseline) - Math.round(second.baseline) || first.left - second.left;
}

function isProse(line: TextLine, body: BodyStyle): boolean {
  return (
    line.right - line.left >= MIN_PROSE_WIDTH_EMS * body.fontSize &&
    line.fontSize >= MIN_PROSE_SIZE_RATIO * body.fontSize &&
    !isLargerThanBody(line, body)
  );
}

function createHeading(
  { lines, firstLine, lastLine, font }: TextBlock,
  blockIndex: number,
  page: PageText,
  proseLines: readonly TextLine[],
): Heading {
  const title = separateNumbering(lines.map((line) => line.text).reduce(joinWrappedText));
  const { fontName, fontSize, isBold, isItalic, isMonospace } = font;
  const textBelow = proseLines.filter(({ baseline, left, right }) => {
    const maxDistance = MAX_TEXT_DISTANCE_EMS * fontSize;
    const isClose = baseline > lastLine.baseline && baseline <= lastLine.baseline + maxDistance;
    return isClose && right > lastLine.left && left < lastLine.right + maxDistance;
  });
  const textLeft = Math.min(...textBelow.map((line) => line.left));
  const textRight = Math.max(...textBelow.map((line) => line.right));
  const textIndent = textBelow.length > 0 ? (textLeft - firstLine.left) / fontSize : null;
  const isCenteredBetween = (left: number, right: number): boolean =>
    Math.abs(lastLine.left - left - (right - lastLine.right)) < fontSize;
  const isCentered =
    (textIndent === null || lastLine.left > textLeft + fontSize) &&
    (isCenteredBetween(0, page.width) || isCenteredBetween(textLeft, textRight));

  return {
    ...toKeyedTitle(title),
    pageNumber: page.pageNumber,
    baseline: firstLine.baseline,
    destinationTop: firstLine.destinationTop,
    style: {
      fontName,
      fontSize,
      isBold,
      isItalic,
      isMonospace,
      isUpperCase: isUpperCase(title),
      isCentered,
    },
    left: firstLine.left,
    lastBaseline: lastLine.baseline,
    blockIndex,
    textIndent,
    // One line above it may be the running header.
    startsPage: proseLines.filter((line) => line.baseline < firstLine.baseline).length <= 1,
  };
}
