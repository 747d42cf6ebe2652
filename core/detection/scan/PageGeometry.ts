import { isOnlyNumbering } from '../../numbering/parseNumbering';
import type { PageText, TextLine } from '../../pdf/text/types';
import type { BodyStyle } from './bodyStyle';
import {
  LINE_SPACING_TOLERANCE,
  type LineGroup,
  MIN_PROSE_WIDTH_EMS,
  overlapsHorizontally,
} from './groupLines';
import { splitIntoCells } from './splitIntoCells';

/** A double-spaced manuscript adds no space above its headings, so this distance always counts. */
const DOUBLE_SPACING_EMS = 1.8;
/** The lines on each side of a line that show the edges of its column. */
const NEARBY_LINE_COUNT = 6;
/** Positions as fractions of the page's width. */
const MIN_LEFT_FRACTIONS = { indented: 0.2, secondColumn: 0.45 };
/** As a fraction of the page's widest line. */
const MIN_FULL_LINE_FRACTION = 0.85;

/** Answers questions about a line's neighbours, which the content stream may draw in any order. */
export class PageGeometry {
  /** A greater distance between two baselines is a space. */
  readonly maxLineDistance: number;
  private readonly pageWidth: number;
  private readonly body: BodyStyle;
  private readonly minProseWidth: number;
  private readonly maxLineWidth: number;
  private readonly sortedLines: TextLine[];

  constructor({ lines, width }: PageText, body: BodyStyle) {
    const { fontSize } = body.font;
    this.maxLineDistance = Math.min(
      body.lineSpacing * LINE_SPACING_TOLERANCE,
      DOUBLE_SPACING_EMS * fontSize,
    );
    this.pageWidth = width;
    this.body = body;
    this.minProseWidth = MIN_PROSE_WIDTH_EMS * fontSize;
    this.maxLineWidth = Math.max(...lines.map((line) => line.right - line.left));
    this.sortedLines = [...lines].sort((first, second) => first.baseline - second.baseline);
  }

  hasSpaceAbove(line: TextLine): boolean {
    const top = line.baseline - this.maxLineDistance;
    const bottom = line.baseline - this.body.font.fontSize / 2;
    return !this.getNearbyLines(line).some(
      (other) =>
        other.baseline > top && other.baseline < bottom && overlapsHorizontally(line, other),
    );
  }

  /** Whether `line` has several cells, or shares its baseline with a word of the same column. */
  isInRow(line: TextLine): boolean {
    if (line.spans.length > 1 && this.hasCells(line)) return true;
    const nearbyLines = this.getNearbyLines(line);
    const top = line.baseline - line.fontSize / 2;
    const bottom = line.baseline + line.fontSize / 2;
    const isInOtherColumn = (other: TextLine): boolean =>
      nearbyLines.some(
        (prose) =>
          prose.right - prose.left >= this.minProseWidth &&
          overlapsHorizontally(prose, other) !== overlapsHorizontally(prose, line),
      );
    return nearbyLines.some(
      (other) =>
        other.baseline > top &&
        other.baseline < bottom &&
        other !== line &&
        other.text.length > 2 &&
        !isInOtherColumn(other),
    );
  }

  /** Whether `line` is indented from its column's text, and in the middle of it or of the page. */
  isCentered(line: TextLine): boolean {
    const { font, tolerances } = this.body;
    let left = Infinity;
    let right = -Infinity;
    for (const other of this.getNearbyLines(line)) {
      if (
        other.right - other.left < this.minProseWidth ||
        other === line ||
        !overlapsHorizontally(line, other)
      ) {
        continue;
      }
      if (other.left < left) left = other.left;
      if (other.right > right) right = other.right;
    }
    if (Math.abs(line.left - left) < font.fontSize) return false;
    const middle = (line.left + line.right) / 2;
    const tolerance = tolerances.alignmentEms * font.fontSize;
    return (
      Math.abs(middle - this.pageWidth / 2) < tolerance ||
      Math.abs(middle - (left + right) / 2) < tolerance
    );
  }

  isIndented(line: TextLine): boolean {
    return line.left > MIN_LEFT_FRACTIONS.indented * this.pageWidth;
  }

  isFullLine(line: TextLine): boolean {
    return line.right - line.left > MIN_FULL_LINE_FRACTION * this.maxLineWidth;
  }

  /** Whether `group` is a paragraph that starts near the middle of the page, or beyond it. */
  isSecondColumn({ firstLine: { left, right }, lines }: LineGroup): boolean {
    return (
      left > MIN_LEFT_FRACTIONS.secondColumn * this.pageWidth &&
      lines.length > 2 &&
      right - left >= this.minProseWidth / 2
    );
  }

  /** The gap after a section number does not count. */
  private hasCells(line: TextLine): boolean {
    const [firstCell, ...otherCells] = splitIntoCells(line, this.body.tolerances.cellGapEms);
    return (
      otherCells.length > 1 || (otherCells.length === 1 && !isOnlyNumbering(firstCell?.text ?? ''))
    );
  }

  private getNearbyLines(line: TextLine): TextLine[] {
    const index = this.sortedLines.indexOf(line);
    return this.sortedLines.slice(
      Math.max(index - NEARBY_LINE_COUNT, 0),
      index + NEARBY_LINE_COUNT + 1,
    );
  }
}
