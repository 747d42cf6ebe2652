// A page's text as JSON tuples, a quarter of the size of its objects. Lengths are whole hundredths
// of a point. Tuples are read by index because destructuring runs an iterator, which is several
// times slower without a JIT.
import { appendToGroup } from '../collections';
import { createLine } from '../pdf/text/createLine';
import type { PageText, TextLine, TextSpan } from '../pdf/text/types';

type SpanStyle = Omit<TextSpan, 'text' | 'left' | 'right'>;

type PackedSpan = [text: string, left: number, right: number, styleIndex: number];

type PackedLine = [
  ...span: PackedSpan,
  baseline: number,
  destinationTop: number | null,
  /** 0 if the line is not tagged as a heading. */
  headingLevel: number,
  /** Absent if the line is its own only span. */
  spans?: PackedSpan[],
];

export interface PackedPage extends Omit<PageText, 'lines'> {
  styles: SpanStyle[];
  lines: PackedLine[];
}

const UNITS_PER_POINT = 100;
/** Bounds the search for an equal style. A further style is stored for each of its spans. */
const MAX_SHARED_STYLE_COUNT = 100;

export function packPage(page: PageText): PackedPage {
  const styles: SpanStyle[] = [];
  const styleIndexesBySize = new Map<number, number[]>();

  function getStyleIndex(span: TextSpan): number {
    const { fontSize, fontName, isBold, isItalic, isMonospace, color } = span;
    const knownIndex = styleIndexesBySize.get(fontSize)?.find((index) => {
      const style = styles[index];
      return (
        style?.fontName === fontName &&
        style.color === color &&
        style.isBold === isBold &&
        style.isItalic === isItalic &&
        style.isMonospace === isMonospace
      );
    });
    if (knownIndex !== undefined) return knownIndex;
    if (styles.length < MAX_SHARED_STYLE_COUNT) {
      appendToGroup(styleIndexesBySize, fontSize, styles.length);
    }
    return styles.push({ fontSize, fontName, isBold, isItalic, isMonospace, color }) - 1;
  }

  function packSpan(span: TextSpan): PackedSpan {
    return [span.text, toUnits(span.left), toUnits(span.right), getStyleIndex(span)];
  }

  function packLine(line: TextLine): PackedLine {
    const packedLine: PackedLine = [
      line.text,
      toUnits(line.left),
      toUnits(line.right),
      getStyleIndex(line),
      toUnits(line.baseline),
      line.destinationTop === undefined ? null : toUnits(line.destinationTop),
      line.headingLevel ?? 0,
    ];
    if (line.spans.length > 1) packedLine[7] = line.spans.map(packSpan);
    return packedLine;
  }

  return { ...page, styles, lines: page.lines.map(packLine) };
}

export function unpackPage({
  pageNumber,
  width,
  height,
  isOcr,
  styles,
  lines,
}: PackedPage): PageText {
  function unpackSpan(packedSpan: PackedSpan | PackedLine): TextSpan {
    const style = styles[packedSpan[3]];
    if (style === undefined) throw new RangeError(`styleIndex ${packedSpan[3]} is not in styles`);
    return {
      text: packedSpan[0],
      left: packedSpan[1] / UNITS_PER_POINT,
      right: packedSpan[2] / UNITS_PER_POINT,
      fontSize: style.fontSize,
      fontName: style.fontName,
      isBold: style.isBold,
      isItalic: style.isItalic,
      isMonospace: style.isMonospace,
      color: style.color,
    };
  }

  function unpackLine(packedLine: PackedLine): TextLine {
    const span = unpackSpan(packedLine);
    const line = createLine(
      span,
      packedLine[4] / UNITS_PER_POINT,
      packedLine[7]?.map(unpackSpan) ?? [span],
    );
    if (packedLine[5] !== null) line.destinationTop = packedLine[5] / UNITS_PER_POINT;
    if (packedLine[6] !== 0) line.headingLevel = packedLine[6];
    return line;
  }

  return { pageNumber, width, height, isOcr, lines: lines.map(unpackLine) };
}

function toUnits(points: number): number {
  return Math.round(points * UNITS_PER_POINT);
}
