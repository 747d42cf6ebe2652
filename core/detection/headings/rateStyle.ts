import { getFraction, isMajority } from '../../collections';
import {
  type BodyStyle,
  isBolderThanBody,
  isDisplaySize,
  isLargerThanBody,
} from '../pages/findBodyStyle';
import { isSectionNumber } from '../sectionNumbers';
import type { Confidence, Heading, HeadingStyle, StyleGroup } from './types';

/** A style that was accepted as a level of the outline. */
export interface Level {
  style: HeadingStyle;
  headingCount: number;
}

export interface RatingContext {
  body: BodyStyle;
  pageCount: number;
  numberedHeadings: ReadonlySet<Heading>;
  /** The levels that are more prominent than the style being judged. */
  higherLevels: readonly Level[];
}

/** Above this average, sections are long enough to need a level below them. */
const MAX_PAGES_PER_SECTION = 5;
/** The other headings may be followed by a table, a figure or a page break. */
const MIN_TEXT_FRACTION = 0.4;
const MIN_PAGE_START_FRACTION = 0.8;
/** Text may hang a little below a heading. It hangs further below a defined term. */
const MAX_TEXT_INDENT_EMS = 2.2;
const MIN_TEXT_INDENT_EMS = -1;
/** Below this many levels, small bold lines are more often labels than headings. */
const MAX_LEVELS_ABOVE_BOLD = 1;
const MAX_LEVELS_ABOVE_HEADING_FONT = 2;

const SENTENCE_END = /[.,;:。]$/;

/** Judges whether the blocks in one style are headings. */
export function rateStyle(group: StyleGroup, context: RatingContext): Confidence {
  const { style, headings } = group;
  const { body, pageCount, higherLevels } = context;
  const isDisplay = isDisplaySize(style, body);
  const isCode = style.isMonospace && !body.isMonospace && !isDisplay;
  const isOnOnePage = headings[0]?.pageNumber === headings.at(-1)?.pageNumber && pageCount > 2;
  if (isCode || isOnOnePage) return 'unlikely';
  if (higherLevels.length > 0 && isMajority(headings, isSentence)) {
    return isBolderThanBody(style, body) ? 'possible' : 'unlikely';
  }

  const introducesText =
    getFraction(headings, ({ textIndent }) => textIndent !== null) >= MIN_TEXT_FRACTION;
  if (isNumberedStyle(headings, context) && (introducesText || isDisplay)) {
    const hasOneFont = body.isRecognized || body.isMonospace;
    return !isPlain(style, body) || hasOneFont || needsAnotherLevel(context)
      ? 'likely'
      : 'possible';
  }
  if (!introducesText && !(isLargerThanBody(style, body) && opensPages(headings))) {
    return 'unlikely';
  }
  if (isPlain(style, body) && !style.isUpperCase) return 'unlikely';
  if (higherLevels.length === 0) return 'likely';

  return isDisplay ? 'likely' : rateSubheadingStyle(group, context);
}

/** Near the body size, headings look like defined terms, table heads and formulas. */
function rateSubheadingStyle({ style, headings }: StyleGroup, context: RatingContext): Confidence {
  const { body, higherLevels } = context;
  const indents = headings.map(({ textIndent }) => textIndent).filter((indent) => indent !== null);
  const isAligned = isMajority(
    indents,
    (indent) => indent >= MIN_TEXT_INDENT_EMS && indent <= MAX_TEXT_INDENT_EMS,
  );
  const isBold = isBolderThanBody(style, body);
  if (isLargerThanBody(style, body) && (isBold || isAligned)) return 'likely';
  if (!isAligned && !style.isCentered) return 'unlikely';

  const hasHeadingFont =
    style.fontName !== body.fontName &&
    higherLevels.some((level) => level.style.fontName === style.fontName);
  const isLikely =
    (hasHeadingFont && higherLevels.length <= MAX_LEVELS_ABOVE_HEADING_FONT) ||
    (isBold && higherLevels.length <= MAX_LEVELS_ABOVE_BOLD) ||
    ((isBold || style.isUpperCase) && needsAnotherLevel(context));
  if (isLikely) return 'likely';
  // Another font alone marks formulas, quotations and words in another script.
  return isBold || style.isUpperCase || hasHeadingFont ? 'possible' : 'unlikely';
}

export function hasLongSections(sectionCount: number, pageCount: number): boolean {
  return pageCount > MAX_PAGES_PER_SECTION * sectionCount;
}

export function isNumberedStyle(headings: readonly Heading[], context: RatingContext): boolean {
  return isMajority(headings, (heading) => isNumberedSection(heading, context));
}

/** A bare "2." in small type numbers a section only in a document without other headings. */
export function isNumberedSection(heading: Heading, context: RatingContext): boolean {
  if (!heading.numbering || !context.numberedHeadings.has(heading)) return false;
  return (
    isSectionNumber(heading.numbering) ||
    isLargerThanBody(heading.style, context.body) ||
    context.higherLevels.length === 0
  );
}

/** Whether nearly each of `headings` starts a page of its own. */
export function opensPages(headings: readonly Heading[]): boolean {
  const openingFraction = getFraction(
    headings,
    ({ startsPage, pageNumber }, index) =>
      startsPage && pageNumber !== headings[index - 1]?.pageNumber,
  );
  return openingFraction >= MIN_PAGE_START_FRACTION;
}

/** Older books end a title such as "§ 4. Limits." with a full stop too. */
function isSentence({ title, numbering }: Heading): boolean {
  return SENTENCE_END.test(title) && !(numbering && isSectionNumber(numbering));
}

function isPlain(style: HeadingStyle, body: BodyStyle): boolean {
  return (
    style.fontName === body.fontName &&
    style.isBold === body.isBold &&
    !isLargerThanBody(style, body)
  );
}

function needsAnotherLevel({ higherLevels, pageCount }: RatingContext): boolean {
  return hasLongSections(
    higherLevels.reduce((sum, level) => sum + level.headingCount, 0),
    pageCount,
  );
}
