import { isBookMatterTitle, isContentsHeading } from '../../outlineText/vocabulary';
import type { Task } from '../../Task';
import { filterInSlices, forEachInSlices, groupBy } from '../collections';
import { type BodyStyle, isDisplaySize, isLargerThanBody } from '../pages/findBodyStyle';
import { isNamedDivision } from '../sectionNumbers';
import { hasLetter } from '../titleText';
import { compareProminence } from './compareProminence';
import { findNumberedHeadings } from './findNumberedHeadings';
import { groupHeadingsByStyle } from './groupHeadingsByStyle';
import { isNumberedSection, rateStyle, type RatingContext } from './rateStyle';
import type { Confidence, Heading, HeadingStyle, RatedHeading, StyleGroup } from './types';

/** A cover, a half title, a title page and an imprint. */
const MAX_TITLE_PAGE_COUNT = 4;
const MAX_TITLE_PAGE_FRACTION = 0.1;
/** A style with fewer headings does not count as a level of the outline. */
const MIN_LEVEL_HEADING_COUNT = 3;
/** A title is a label, such as "Note", from this many occurrences in one style. */
const MIN_LABEL_COUNT = 5;
const MIN_RECURRING_FRACTION = 0.05;

/** Judges each heading by the other blocks in its style. The result is in reading order. */
export async function rateHeadings(
  headings: readonly Heading[],
  body: BodyStyle,
  pageCount: number,
  task: Task,
): Promise<RatedHeading[]> {
  const numberedHeadings = await findNumberedHeadings(headings, task);
  const titles = await filterInSlices(headings, task, (heading) =>
    isTitle(heading, numberedHeadings),
  );
  const ratings = new Map<Heading, RatedHeading>();
  const levels: { style: HeadingStyle; headingCount: number }[] = [];

  for (const group of await groupHeadingsByStyle(titles, body, task)) {
    const higherLevels = levels.filter(
      ({ style, headingCount }) =>
        headingCount >= MIN_LEVEL_HEADING_COUNT && compareProminence(style, group.style, body) > 0,
    );
    const context = {
      body,
      pageCount,
      numberedHeadings,
      higherLevelCount: higherLevels.length,
      higherHeadingCount: higherLevels.reduce((sum, level) => sum + level.headingCount, 0),
    };
    const rateMember = createMemberRater(group, context);
    let headingCount = 0;
    await forEachInSlices(group.headings, task, (heading) => {
      const rating = rateMember(heading);
      ratings.set(heading, rating);
      if (rating.confidence === 'likely') headingCount += 1;
    });
    const lastLevel = levels.at(-1);
    if (lastLevel && compareProminence(lastLevel.style, group.style, body) === 0)
      lastLevel.headingCount += headingCount;
    else if (headingCount > 0) levels.push({ style: group.style, headingCount });
  }
  return titles.map((heading) => ratings.get(heading)).filter((rating) => rating !== undefined);
}

/** Excludes the letters that divide an index, drop capitals and stray numbers. */
function isTitle(heading: Heading, numberedHeadings: ReadonlySet<Heading>): boolean {
  if (heading.key.length > 1 && hasLetter(heading.key)) return true;
  return numberedHeadings.has(heading) && heading.numbering?.style !== 'A';
}

function createMemberRater(
  group: StyleGroup,
  context: RatingContext,
): (heading: Heading) => RatedHeading {
  const { body, pageCount } = context;
  const titlePageCount = Math.min(
    MAX_TITLE_PAGE_COUNT,
    Math.round(MAX_TITLE_PAGE_FRACTION * pageCount),
  );
  const innerHeadings = group.headings.filter((heading) => heading.pageNumber > titlePageCount);
  const styleConfidence = rateStyle({ style: group.style, headings: innerHeadings }, context);
  const headingsByTitle = groupBy(group.headings, (heading) => heading.key);
  const isLarge = isLargerThanBody(group.style, body);

  function getConfidence(heading: Heading, isLabel: boolean): Confidence {
    if (isHeadingByWording(heading, context)) return 'likely';
    if (isNumberedSection(heading, context)) return styleConfidence;
    if (isLabel && !isLarge) return 'unlikely';
    const needsText = !isLarge || heading.pageNumber <= titlePageCount;
    return needsText && heading.textIndent === null && styleConfidence === 'likely'
      ? 'possible'
      : styleConfidence;
  }

  return (heading) => {
    const titleCount = headingsByTitle.get(heading.key)?.length ?? 0;
    const isLabel = titleCount >= MIN_LABEL_COUNT;
    return {
      heading,
      group,
      confidence: getConfidence(heading, isLabel),
      isNumbered: isNumberedSection(heading, context),
      isRecurring: isLabel && titleCount >= MIN_RECURRING_FRACTION * group.headings.length,
    };
  };
}

/** "Preface", "Appendix A" and "4.2 Results" are headings even in a style of their own. */
function isHeadingByWording(heading: Heading, { body, numberedHeadings }: RatingContext): boolean {
  const { title, numbering, style } = heading;
  if (numbering?.kind === 'decimal') {
    const isEmphasized = isLargerThanBody(style, body) || (style.isBold && !body.isBold);
    return isEmphasized && numberedHeadings.has(heading) && hasLetter(title);
  }
  if (!isDisplaySize(style, body) || !heading.startsPage) return false;
  if (numbering && isNamedDivision(numbering)) return heading.pageNumber > MAX_TITLE_PAGE_COUNT;
  return isBookMatterTitle(title) || isContentsHeading(title);
}
