import { isOnlyNumbering } from '../../numbering/parseNumbering';
import type { TextLine } from '../../pdf/text/types';
import { isUpperCase } from '../../text';
import { isInCapitals, mayStartWithNumbering, startsNumberedTitle } from '../titleText';
import type { BodyStyle } from './bodyStyle';
import type { FontTable } from './FontTable';
import type { Cell } from './splitIntoCells';
import type { Font } from './types';

/** A paragraph, or a heading with its wrapped lines. */
export interface LineGroup {
  lines: TextLine[];
  firstLine: TextLine;
  lastLine: TextLine;
  /** The font of most of the first line. */
  font: Font;
}

/** A paragraph's lines may be this much further apart than usual, as around inline formulas. */
export const LINE_SPACING_TOLERANCE = 1.15;
/** A line of running text is at least this wide, unlike a table cell or a label. */
export const MIN_PROSE_WIDTH_EMS = 14;
/** The lines of a heading that is larger than the body may be spaced this widely. */
const MAX_HEADING_SPACING_EMS = { afterShortLine: 1.65, afterFullLine: 2.1 };
const MIN_FULL_LINE_WIDTH_EMS = 24;
/** A line that is this much shorter than the next one was not wrapped. */
const MAX_WORD_WIDTH_EMS = 7;

const COUNTER_AND_CAPITAL = /^(?:\d\d?|[A-Z]|[IVX]+)\. [A-Z][a-z]/;

/** Groups consecutive `lines` that have one font, the usual spacing and no short line in between. */
export function groupLines(
  lines: readonly TextLine[],
  body: BodyStyle,
  fonts: FontTable,
): LineGroup[] {
  const groups: LineGroup[] = [];
  let group: LineGroup | undefined;
  for (const line of lines) {
    if (
      group &&
      isNextLine(group, line, body) &&
      hasSameFont(group, line, body, fonts) &&
      isWrapped(group, line, body)
    ) {
      group.lines.push(line);
      group.lastLine = line;
    } else {
      group = { lines: [line], firstLine: line, lastLine: line, font: fonts.getFont(line) };
      groups.push(group);
    }
  }
  return groups;
}

export function overlapsHorizontally(first: Cell, second: Cell): boolean {
  return first.left < second.right && second.left < first.right;
}

function isNextLine({ lastLine, font }: LineGroup, line: TextLine, body: BodyStyle): boolean {
  const distance = line.baseline - lastLine.baseline;
  if (distance <= 0 || !overlapsHorizontally(lastLine, line)) return false;
  if (distance <= body.lineSpacing * LINE_SPACING_TOLERANCE) return true;
  const isFullLine = lastLine.right - lastLine.left >= MIN_FULL_LINE_WIDTH_EMS * lastLine.fontSize;
  const maxSpacingEms = MAX_HEADING_SPACING_EMS[isFullLine ? 'afterFullLine' : 'afterShortLine'];
  return font.isLarger && distance <= maxSpacingEms * Math.max(lastLine.fontSize, line.fontSize);
}

/** OCR fonts say nothing. A large title may go on in another typeface, such as that of code. */
function hasSameFont(
  { lastLine, font }: LineGroup,
  line: TextLine,
  body: BodyStyle,
  fonts: FontTable,
): boolean {
  const hasSameSize = line.fontSize === lastLine.fontSize && line.isBold === lastLine.isBold;
  const hasSameFace =
    line.fontName === lastLine.fontName && (line.color === lastLine.color || font.isCode);
  if (body.isOcr || (hasSameSize && (hasSameFace || font.isLarge))) return true;
  return (
    fonts.getFont(line) === font ||
    (font.isLarge && fonts.getLeadingFont(line) === fonts.getLeadingFont(lastLine))
  );
}

/** Whether the text of `group` goes on in `line`, unlike a heading's in the text or title below it. */
function isWrapped({ lastLine, lines, font }: LineGroup, line: TextLine, body: BodyStyle): boolean {
  if (font.isLarge && !body.isOcr) return !startsNumberedTitle(line.text);
  if (font.isCode && !font.isEmphasized) return true;

  const { left, right, fontSize, text } = line;
  // Without fonts, only the change of case shows where a heading in capitals ends.
  if (body.isOcr && lines.length === 1 && isUpperCase(lastLine.text) && !isInCapitals(text)) {
    return false;
  }
  const lastWidth = lastLine.right - lastLine.left;
  if (right - left - lastWidth > MAX_WORD_WIDTH_EMS * fontSize) return false;
  // An indent after a full stop starts a paragraph.
  if (
    left - lastLine.left > fontSize &&
    !font.isEmphasized &&
    /[.。]/.test(lastLine.text.slice(-1))
  ) {
    return false;
  }
  if (lastWidth < MIN_PROSE_WIDTH_EMS * fontSize) {
    const isAligned =
      Math.abs(lastLine.left - left) < fontSize ||
      Math.abs(lastLine.left + lastLine.right - left - right) <
        fontSize * body.tolerances.alignmentEms;
    if (!isAligned || (lines.length === 1 && isOnlyNumbering(lastLine.text))) return false;
  } else if (!font.isEmphasized && !(body.isOcr && lines.length === 1)) {
    return true;
  }
  return !(
    COUNTER_AND_CAPITAL.test(text) ||
    (mayStartWithNumbering(text) && startsNumberedTitle(text))
  );
}
