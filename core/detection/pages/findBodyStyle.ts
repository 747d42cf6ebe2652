import type { PageText, TextLine } from '../../pdf/text/types';
import { findMode, getFraction } from '../../collections';

/** The style of a document's running text, against which headings stand out. */
export interface BodyStyle {
  fontName: string;
  fontSize: number;
  isBold: boolean;
  isMonospace: boolean;
  /** The distance between the baselines of a paragraph, in ems. */
  lineSpacing: number;
  /** The text comes from text recognition, so its sizes and positions are estimates. */
  isRecognized: boolean;
}

/** Code can outweigh the prose of a manual, so only a typescript has a monospaced body. */
const MIN_MONOSPACE_BODY_FRACTION = 0.9;
/** Separates 10.5 pt from 11 pt, and absorbs rounding and font expansion. */
const TYPESET_SIZE_TOLERANCE = 0.035;
/** Text recognition estimates each line's size from the height of its letters. */
const RECOGNIZED_SIZE_TOLERANCE = 0.085;
const MIN_SIZE_CHANGE_FRACTION = 0.02;
const DISPLAY_SIZE_RATIO = 1.15;
const FULL_LINE_LENGTH = 70;
/** Keeps one page of small print from outweighing the others. */
const MAX_SAMPLED_LINES_PER_PAGE = 100;
const DEFAULT_FONT_SIZE = 10;
const DEFAULT_LINE_SPACING_EMS = 1.2;
/** Up to double spacing. */
const MAX_LINE_SPACING_EMS = 2.5;

export function findBodyStyle(pages: readonly PageText[]): BodyStyle {
  const allLines = pages.flatMap((page) => page.lines.slice(0, MAX_SAMPLED_LINES_PER_PAGE));
  const isMonospace =
    getFraction(allLines, (line) => line.isMonospace) >= MIN_MONOSPACE_BODY_FRACTION;
  const lines = allLines.filter((line) => line.isMonospace === isMonospace);

  const fontSize =
    findMode(lines, (line) => roundToTenth(line.fontSize), getProseWeight) || DEFAULT_FONT_SIZE;
  const bodyLines = lines.filter((line) => roundToTenth(line.fontSize) === fontSize);
  return {
    fontName: findMode(bodyLines, (line) => line.fontName, getProseWeight) ?? '',
    fontSize,
    isBold: findMode(bodyLines, (line) => line.isBold, getProseWeight) ?? false,
    isMonospace,
    lineSpacing: findLineSpacing(bodyLines, fontSize),
    isRecognized: isRecognizedText(allLines),
  };
}

/** Returns 1 if `first` is the larger font size, -1 if it is the smaller, and 0 if they are equal. */
export function compareSizes(first: number, second: number, body: BodyStyle): number {
  const tolerance = body.isRecognized ? RECOGNIZED_SIZE_TOLERANCE : TYPESET_SIZE_TOLERANCE;
  const isEqual = Math.abs(first - second) <= tolerance * Math.min(first, second);
  return isEqual ? 0 : Math.sign(first - second);
}

export function isLargerThanBody(font: { fontSize: number }, body: BodyStyle): boolean {
  return compareSizes(font.fontSize, body.fontSize, body) > 0;
}

export function isBolderThanBody(font: { isBold: boolean }, body: BodyStyle): boolean {
  return font.isBold && !body.isBold;
}

/** Whether size alone sets text in `font` apart from the body. */
export function isDisplaySize(font: { fontSize: number }, body: BodyStyle): boolean {
  return font.fontSize >= DISPLAY_SIZE_RATIO * body.fontSize && isLargerThanBody(font, body);
}

/** Squaring lets the full lines of paragraphs outweigh the many short lines of tables. */
function getProseWeight(line: TextLine): number {
  const spanLength = line.spans.reduce((length, span) => Math.max(length, span.text.length), 0);
  return Math.min(spanLength, FULL_LINE_LENGTH) ** 2;
}

function findLineSpacing(bodyLines: readonly TextLine[], fontSize: number): number {
  const spacings = bodyLines
    .map((line, index) => ({
      line,
      ems: roundToTenth(((bodyLines[index + 1]?.baseline ?? 0) - line.baseline) / fontSize),
    }))
    .filter(({ ems }) => ems >= 1 && ems <= MAX_LINE_SPACING_EMS);
  const mode = findMode(
    spacings,
    ({ ems }) => ems,
    ({ line }) => getProseWeight(line),
  );
  return mode ?? DEFAULT_LINE_SPACING_EMS;
}

/** The text layer of a scan has one font, in sizes that change within a paragraph. */
function isRecognizedText(lines: readonly TextLine[]): boolean {
  const sizeChangeFraction = getFraction(lines, (line, index) => {
    const next = lines[index + 1] ?? line;
    const isSameParagraph = Math.min(line.text.length, next.text.length) >= FULL_LINE_LENGTH / 2;
    return isSameParagraph && line.fontSize !== next.fontSize;
  });
  const hasOneFont = lines.every((line) => line.fontName === lines[0]?.fontName);
  return hasOneFont && sizeChangeFraction >= MIN_SIZE_CHANGE_FRACTION;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
