import { getFraction } from '../collections';
import { type BodyStyle, isDisplaySize, isLargerThanBody } from '../pages/findBodyStyle';
import { isSectionNumber } from '../sectionNumbers';
import type { Confidence, Heading, StyleGroup } from './types';

/** What a style is judged against, including the results for the more prominent styles. */
export interface RatingContext {
  body: BodyStyle;
  pageCount: number;
  numberedHeadings: ReadonlySet<Heading>;
  higherLevelCount: number;
  higherHeadingCount: number;
}

const MIN_NUMBERED_FRACTION = 0.5;
/** Other headings are followed by a table, a figure or a listing. */
const MIN_TEXT_FRACTION = 0.4;
const MIN_PAGE_START_FRACTION = 0.8;
/** The description of a defined term hangs by at least this much. */
const MIN_DEFINITION_INDENT_EMS = 2.2;
/** Above this average, sections are long enough to need a level below them. */
export const MAX_PAGES_PER_SECTION = 5;
const SENTENCE_END = /[.,;:。]$/;

/** Judges whether the blocks in one style are headings. */
export function rateStyle(group: StyleGroup, context: RatingContext): Confidence {
  const { style, headings } = group;
  const { body, pageCount, higherLevelCount, higherHeadingCount } = context;
  const isLarge = isLargerThanBody(style, body);
  const isBold = style.isBold && !body.isBold;
  const isCode = style.isMonospace && !body.isMonospace;
  const isPlain = !isLarge && !isBold && style.fontName === body.fontName;
  const isCoarse = pageCount > MAX_PAGES_PER_SECTION * higherHeadingCount;
  const pageSpread = new Set(headings.map((heading) => heading.pageNumber)).size;
  if (pageSpread < Math.min(2, pageCount - 1) || (isCode && !isDisplaySize(style, body)))
    return 'unlikely';

  const introducesText =
    getFraction(headings, ({ textIndent }) => textIndent !== null) >= MIN_TEXT_FRACTION;
  if (
    getFraction(headings, (heading) => isNumberedSection(heading, context)) >= MIN_NUMBERED_FRACTION
  ) {
    if (!isPlain && (introducesText || isDisplaySize(style, body))) return 'likely';
    if (introducesText)
      return isCoarse || body.isRecognized || body.isMonospace ? 'likely' : 'possible';
  }

  const opensPages =
    isDisplaySize(style, body) &&
    getFraction(headings, ({ startsPage }) => startsPage) >= MIN_PAGE_START_FRACTION &&
    pageSpread >= MIN_PAGE_START_FRACTION * headings.length;
  if (!introducesText && !opensPages) return 'unlikely';
  if (isPlain && !style.isUpperCase) return 'unlikely';
  if (getFraction(headings, ({ title }) => SENTENCE_END.test(title)) > 0.5 && higherLevelCount > 0)
    return 'possible';
  if (isLarge) return 'likely';

  if (
    getFraction(headings, ({ textIndent }) => (textIndent ?? 0) >= MIN_DEFINITION_INDENT_EMS) >
      0.6 &&
    higherLevelCount > 0
  )
    return 'unlikely';
  if (isBold) return higherLevelCount < 2 || isCoarse ? 'likely' : 'possible';
  if (higherLevelCount === 0 || (isCoarse && style.isUpperCase)) return 'likely';
  return 'possible';
}

/** A bare "2." in small type numbers a section only in a document without other headings. */
export function isNumberedSection(heading: Heading, context: RatingContext): boolean {
  if (!heading.numbering || !context.numberedHeadings.has(heading)) return false;
  return (
    isSectionNumber(heading.numbering) ||
    isLargerThanBody(heading.style, context.body) ||
    context.higherLevelCount === 0
  );
}
