import { getPageOrdinal, type PageOrdinal } from '../../outlineText/printedPage';
import type { PageText, TextLine } from '../../pdf/text/types';
import { normalizeMinusSigns } from '../titleText';

/** A line at the top or bottom of a page, which may be a running header or a page number. */
export interface MarginLine {
  text: string;
  baseline: number;
  fontSize: number;
  isAtTop: boolean;
  /** The words of the line that could be its page's number. */
  ordinals: PageOrdinal[];
}

/** A small text block on large paper leaves its footer this far from the edge. */
const MARGIN_HEIGHT_FRACTION = 0.22;
/** A footer may give the title, version, copyright and date a row each. */
const MAX_LINES_PER_MARGIN = 5;

const WORD_SEPARATORS = /[\s|/()[\]•·]+/;
const SURROUNDING_DASHES = /^[-–—第]+|[-–—页頁.]+$/g;
const PAGE_WORD =
  /^(?:(?:[\p{L}\p{Nd}]{1,8}[-–‑])?\p{Nd}{1,6}|[A-Z]\p{Nd}{1,3}|[ivxlc]+|[IVXLC]+)$/u;

/** Returns the lines of each margin from the edge of the page inwards. */
export function readMarginLines({ lines, height }: PageText): MarginLine[] {
  const marginHeight = MARGIN_HEIGHT_FRACTION * height;
  const topLines = lines
    .filter((line) => line.baseline <= marginHeight)
    .sort((first, second) => first.baseline - second.baseline);
  const bottomLines = lines
    .filter((line) => line.baseline >= height - marginHeight)
    .sort((first, second) => second.baseline - first.baseline);

  return [topLines, bottomLines]
    .flatMap((marginLines) => marginLines.slice(0, MAX_LINES_PER_MARGIN))
    .map((line) => ({
      text: line.text,
      baseline: line.baseline,
      fontSize: line.fontSize,
      isAtTop: line.baseline <= marginHeight,
      ordinals: findOrdinals(line),
    }));
}

function findOrdinals(line: TextLine): PageOrdinal[] {
  return normalizeMinusSigns(line.text)
    .split(WORD_SEPARATORS)
    .map((word) => word.replace(SURROUNDING_DASHES, ''))
    .filter((word) => PAGE_WORD.test(word))
    .map(getPageOrdinal)
    .filter((ordinal) => ordinal !== null);
}
