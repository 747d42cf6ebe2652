import { findMode, getFraction, getQuantile, groupBy, isMajority } from '../../collections';
import type { PageText, TextLine } from '../../pdf/text/types';

export type FontFace = Pick<
  TextLine,
  'fontName' | 'fontSize' | 'isBold' | 'isItalic' | 'isMonospace' | 'color'
>;

/** How far two measurements may differ and still count as equal. */
interface Tolerances {
  /** As a fraction of the font size. */
  fontSize: number;
  alignmentEms: number;
  indentEms: number;
  /** A narrower gap in a heading is a word space. */
  cellGapEms: number;
  /** For one line's position on different pages. */
  baselinePoints: number;
}

/** Separates 10.5 pt from 11 pt, and absorbs rounding and font expansion. */
const TYPESET_TOLERANCES = {
  fontSize: 0.035,
  alignmentEms: 1,
  indentEms: 0.4,
  cellGapEms: 1.5,
  baselinePoints: 3,
};
/** OCR estimates each line's size from its letters, and a scanned page is shifted and skewed. */
const OCR_TOLERANCES = {
  fontSize: 0.17,
  alignmentEms: 2.5,
  indentEms: 0.8,
  cellGapEms: 3.75,
  baselinePoints: 20,
};

/** The style of a document's running text, against which headings stand out. */
export interface BodyStyle {
  font: FontFace;
  /** Every typeface of the running text. Producers may embed one typeface under several names. */
  fontNames: ReadonlySet<string>;
  /** The distance between the baselines of a paragraph, in points. */
  lineSpacing: number;
  isOcr: boolean;
  tolerances: Tolerances;
}

/** The body is monospaced only if nearly all lines are, because code can outweigh a manual's prose. */
const MIN_MONOSPACE_FRACTION = 0.9;
/** A typeface whose full lines are this fraction of all lines is a body font too. */
const MIN_PROSE_FONT_FRACTION = 0.04;
const FULL_LINE_LENGTH = 70;
/** As a fraction of the usual length of the document's full lines. */
const MIN_LONG_LINE_FRACTION = 2 / 3;
/** Keeps one page of small print from outweighing the others. */
const MAX_SAMPLED_LINES_PER_PAGE = 100;
const DEFAULT_FONT = {
  fontName: '',
  fontSize: 10,
  isBold: false,
  isItalic: false,
  isMonospace: false,
  color: 0,
};
const DEFAULT_LINE_SPACING_EMS = 1.2;
const MAX_LINE_SPACING_EMS = 3.5;

export function findBodyStyle(pages: readonly PageText[]): BodyStyle {
  const isOcr = isMajority(
    pages.filter((page) => page.lines.length > 0),
    (page) => page.isOcr,
  );
  const allLines = pages.flatMap((page) => page.lines.slice(0, MAX_SAMPLED_LINES_PER_PAGE));
  const isTypescript = getFraction(allLines, (line) => line.isMonospace) >= MIN_MONOSPACE_FRACTION;
  const lines = isOcr || isTypescript ? allLines : allLines.filter((line) => !line.isMonospace);

  const sizeKey = findMode(lines, getSizeKey, getProseWeight);
  const sizedLines = lines.filter((line) => getSizeKey(line) === sizeKey);
  const fontName = findMode(sizedLines, (line) => line.fontName, getProseWeight);
  const color = findMode(sizedLines, (line) => line.color) ?? DEFAULT_FONT.color;
  const font = {
    ...(sizedLines.find((line) => line.fontName === fontName) ?? DEFAULT_FONT),
    color,
  };
  return {
    font,
    fontNames: new Set([font.fontName, ...findProseFontNames(sizedLines, font)]),
    lineSpacing: findLineSpacing(isOcr ? findLongLines(lines) : sizedLines, font.fontSize),
    isOcr,
    tolerances: isOcr ? OCR_TOLERANCES : TYPESET_TOLERANCES,
  };
}

function findProseFontNames(lines: readonly TextLine[], bodyFont: FontFace): string[] {
  const fullLines = lines.filter((line) => line.text.length >= FULL_LINE_LENGTH);
  const plainLines = fullLines.filter(
    (line) => line.isBold === bodyFont.isBold && line.isItalic === bodyFont.isItalic,
  );
  return [...groupBy(plainLines, (line) => line.fontName)]
    .filter(([, fontLines]) => fontLines.length >= MIN_PROSE_FONT_FRACTION * lines.length)
    .map(([fontName]) => fontName);
}

/** OCR sizes vary, so only the length tells running text from the labels of figures and tables. */
function findLongLines(lines: readonly TextLine[]): TextLine[] {
  const fullLength = findMode(lines, (line) => line.text.length, getProseWeight) ?? 0;
  return lines.filter((line) => line.text.length > MIN_LONG_LINE_FRACTION * fullLength);
}

function getSizeKey(line: TextLine): number {
  return Math.round(line.fontSize * 2);
}

/** Squaring lets the full lines of paragraphs outweigh the many short lines of tables. */
function getProseWeight({ text }: TextLine): number {
  return Math.min(text.length, FULL_LINE_LENGTH) ** 2;
}

/** Returns a low quantile of the distances, so that short paragraphs do not raise it. */
function findLineSpacing(lines: readonly TextLine[], fontSize: number): number {
  const distances = lines
    .map((line, index) => (lines[index + 1]?.baseline ?? 0) - line.baseline)
    .filter((distance) => distance >= fontSize && distance <= MAX_LINE_SPACING_EMS * fontSize);
  return getQuantile(distances, 0.25) ?? DEFAULT_LINE_SPACING_EMS * fontSize;
}
