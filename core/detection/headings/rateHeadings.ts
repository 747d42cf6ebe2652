import type { Task } from '../../Task';
import { filterInSlices } from '../../collections';
import { type BodyStyle, isLargerThanBody } from '../pages/findBodyStyle';
import { hasLetter, hasWord } from '../titleText';
import { compareProminence } from './compareProminence';
import { findNumberedHeadings } from './findNumberedHeadings';
import { groupHeadingsByStyle } from './groupHeadingsByStyle';
import { rateGroupMembers } from './rateGroupMembers';
import type { Level } from './rateStyle';
import type { Heading, RatedHeading } from './types';

/** A style with fewer headings does not count as a level of the outline. */
const MIN_LEVEL_HEADING_COUNT = 3;

/** Judges the styles from the most prominent down. The result is in reading order. */
export async function rateHeadings(
  headings: readonly Heading[],
  body: BodyStyle,
  pageCount: number,
  task: Task,
): Promise<RatedHeading[]> {
  const numberedHeadings = await findNumberedHeadings(headings, task);
  const titles = await filterInSlices(headings, task, (heading) =>
    isTitle(heading, numberedHeadings.has(heading), body),
  );
  const ratings = new Map<Heading, RatedHeading>();
  const levels: Level[] = [];

  for (const group of await groupHeadingsByStyle(titles, body, task)) {
    const higherLevels = levels.filter(
      ({ style, headingCount }) =>
        headingCount >= MIN_LEVEL_HEADING_COUNT && compareProminence(style, group.style, body) > 0,
    );
    const context = { body, pageCount, numberedHeadings, higherLevels };
    const members = await rateGroupMembers(group, context, task);
    for (const rated of members) ratings.set(rated.heading, rated);

    const headingCount = members.filter((rated) => rated.confidence === 'likely').length;
    const lastLevel = levels.at(-1);
    if (lastLevel && compareProminence(lastLevel.style, group.style, body) === 0) {
      lastLevel.headingCount += headingCount;
    } else if (headingCount > 0) {
      levels.push({ style: group.style, headingCount });
    }
  }
  return titles.map((heading) => ratings.get(heading)).filter((rated) => rated !== undefined);
}

/** Excludes the letters that divide an index, drop capitals, formulas and stray numbers. */
function isTitle(heading: Heading, isNumbered: boolean, body: BodyStyle): boolean {
  const { title, numbering, style } = heading;
  if (hasWord(title)) return true;
  if (numbering?.text !== title) {
    return hasLetter(title) && (isNumbered || numbering?.kind === 'decimal');
  }
  if (!isNumbered || numbering.style === 'A') return false;
  if (numbering.kind === 'decimal') return isLargerThanBody(style, body);
  return heading.startsPage || style.isCentered || style.isBold;
}
