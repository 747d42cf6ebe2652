import { isOnlyNumbering, parseNumbering } from '../../numbering/parseNumbering';
import type { TextLine, TextSpan } from '../../pdf/text/types';
import { isUpperCase } from '../../text';
import {
  type BodyStyle,
  isBolderThanBody,
  isDisplaySize,
  isLargerThanBody,
} from '../pages/findBodyStyle';
import { hasDotLeader, hasLetter, isCaption, splitIntoCells } from '../titleText';
import { LINE_SPACING_TOLERANCE, overlapsHorizontally, type TextBlock } from './buildTextBlocks';

const MAX_LINE_COUNT = 4;
/** Bold sans-serif headings and capitals are often a little smaller than the body. */
const MIN_SIZE_RATIO = 0.84;
/** A double-spaced manuscript adds no space above its headings. */
const DOUBLE_SPACING_EMS = 1.9;

const BULLET_START = /^[•◦▪■●○‣▶►–—*\uf000-\uf8ff]\s/;
const FORMULA_SIGN = /[=±←-⋿⎛-⎭]/;
const CLAUSE_END = /[.,;。，；、]$/;

/** Whether `block` is short, emphasized and set apart from the other `lines` of its page. */
export function isHeadingShaped(
  block: TextBlock,
  lines: readonly TextLine[],
  body: BodyStyle,
): boolean {
  const { firstLine, lastLine, font } = block;
  const sizeRatio = font.fontSize / body.fontSize;
  if (block.lines.length > MAX_LINE_COUNT || sizeRatio < MIN_SIZE_RATIO) return false;

  const isEmphasized = block.lines.every((line) => isEmphasizedLine(line, body));
  if (!isEmphasized && !isPlainHeading(block)) return false;
  if (isCaption(firstLine.text) || hasDotLeader(lastLine.text)) return false;
  if (!font.isBold && FORMULA_SIGN.test(firstLine.text)) return false;
  if (isEmphasized && isDisplaySize(font, body)) return true;

  if (BULLET_START.test(firstLine.text) || isTableRow(firstLine)) return false;
  if (CLAUSE_END.test(lastLine.text) && !parseNumbering(firstLine.text)) return false;
  return hasSpaceAbove(firstLine, lines, body);
}

/** A line with body text in it is a sentence with an emphasized phrase. */
function isEmphasizedLine(line: TextLine, body: BodyStyle): boolean {
  if (isDisplaySize(line, body)) return true;
  return (
    line.spans.some((span) => isEmphasizedSpan(span, body)) &&
    line.spans.every(
      (span) => isEmphasizedSpan(span, body) || span.isMonospace || !hasLetter(span.text),
    )
  );
}

function isEmphasizedSpan(span: TextSpan, body: BodyStyle): boolean {
  return (
    isLargerThanBody(span, body) ||
    isBolderThanBody(span, body) ||
    (span.fontName !== body.fontName && !span.isMonospace)
  );
}

/** Typescripts and recognized scans mark a heading only by a number or by capitals. */
function isPlainHeading({ lines, firstLine, lastLine }: TextBlock): boolean {
  if (lines.length > 2 || CLAUSE_END.test(lastLine.text)) return false;
  return isUpperCase(firstLine.text) || parseNumbering(firstLine.text) !== null;
}

function isTableRow(line: TextLine): boolean {
  const [firstCell, ...otherCells] = splitIntoCells(line);
  const isNumbered = firstCell !== undefined && isOnlyNumbering(firstCell.text);
  return otherCells.length > (isNumbered ? 1 : 0);
}

function hasSpaceAbove(line: TextLine, lines: readonly TextLine[], body: BodyStyle): boolean {
  const minSpacing = Math.min(body.lineSpacing * LINE_SPACING_TOLERANCE, DOUBLE_SPACING_EMS);
  const minDistance = minSpacing * body.fontSize;
  return !lines.some((other) => {
    const distance = line.baseline - other.baseline;
    return distance > 1 && distance < minDistance && overlapsHorizontally(line, other);
  });
}
