import type { TextLine, TextSpan } from '../../pdf/text/types';
import {
  type BodyStyle,
  compareSizes,
  isBolderThanBody,
  isLargerThanBody,
} from '../pages/findBodyStyle';
import { startsNumberedTitle } from '../sectionNumbers';

/** Consecutive lines in one size and weight: a paragraph, or a heading with its wrapped lines. */
export interface TextBlock {
  lines: TextLine[];
  firstLine: TextLine;
  lastLine: TextLine;
  /** The span that represents the block's font. */
  font: TextSpan;
}

/** Headings are often spaced more widely than paragraphs. */
const MAX_HEADING_LINE_SPACING_EMS = 1.6;
/** A paragraph's lines may be this much further apart than usual, as around inline formulas. */
export const LINE_SPACING_TOLERANCE = 1.15;
/** In simulated small capitals, the initials are up to this much larger than the other letters. */
const MAX_INITIAL_SIZE_RATIO = 1.45;
/** The width of a narrow column. */
const MIN_FULL_LINE_WIDTH_EMS = 18;

const ALPHANUMERIC = /[\p{L}\p{N}]/u;

export function buildTextBlocks(lines: readonly TextLine[], body: BodyStyle): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const line of lines) {
    const block = blocks.at(-1);
    if (block && continuesBlock(block, line, body)) {
      block.lines.push(line);
      block.lastLine = line;
    } else {
      blocks.push({ lines: [line], firstLine: line, lastLine: line, font: getLeadingFont(line) });
    }
  }
  return blocks;
}

export function overlapsHorizontally(first: TextSpan, second: TextSpan): boolean {
  return first.left < second.right && second.left < first.right;
}

/** Headings of one level start in the same font, whatever code or other script follows. */
function getLeadingFont(line: TextLine): TextSpan {
  if (line.spans.length === 1) return line;
  const leadingSpan = line.spans.find((span) => {
    const sizeRatio = Math.max(span.fontSize / line.fontSize, line.fontSize / span.fontSize);
    return !span.isMonospace && sizeRatio <= MAX_INITIAL_SIZE_RATIO && ALPHANUMERIC.test(span.text);
  });
  return leadingSpan ?? line;
}

function continuesBlock({ lastLine, font }: TextBlock, line: TextLine, body: BodyStyle): boolean {
  const isLarge = isLargerThanBody(font, body);
  const isEmphasized = isLarge || isBolderThanBody(lastLine, body);
  const maxSpacing = Math.max(
    body.lineSpacing * LINE_SPACING_TOLERANCE,
    isLarge ? MAX_HEADING_LINE_SPACING_EMS : 0,
  );
  const spacing = (line.baseline - lastLine.baseline) / font.fontSize;
  if (spacing <= 0 || spacing > maxSpacing || !overlapsHorizontally(lastLine, line)) return false;

  const hasSameFont = (first: TextSpan, second: TextSpan): boolean =>
    first.isBold === second.isBold &&
    compareSizes(first.fontSize, second.fontSize, body) === 0 &&
    (isEmphasized || first.fontName === second.fontName);
  const startsAlike = isLarge && hasSameFont(font, getLeadingFont(line));
  if (!hasSameFont(lastLine, line) && !startsAlike) return false;
  if (!isEmphasized) return true;
  return !startsNumberedTitle(line.text) && (isLarge || isWrappedLine(lastLine, line));
}

/** Tells a heading's second line from an indented bold term directly below the heading. */
function isWrappedLine(previous: TextLine, line: TextLine): boolean {
  const { left, right, fontSize } = previous;
  const isAligned =
    Math.abs(left - line.left) < fontSize ||
    Math.abs(left + right - line.left - line.right) < fontSize;
  return isAligned || right - left >= MIN_FULL_LINE_WIDTH_EMS * fontSize;
}
