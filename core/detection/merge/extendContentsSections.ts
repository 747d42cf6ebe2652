import { groupBy } from '../../collections';
import { isBookMatterTitle, isContentsHeading } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import { compareProminence } from '../headings/compareProminence';
import { hasLongSections } from '../headings/rateStyle';
import type { RatedHeading, StyleGroup } from '../headings/types';
import { type BodyStyle, isLargerThanBody } from '../pages/findBodyStyle';
import { findUnlistedHeadings } from './findUnlistedHeadings';
import { insertHeadings } from './insertHeadings';
import type { Section, UnlistedHeading } from './types';

/**
 * Adds the likely headings that the contents omit. The author chose the depth of the contents, so
 * deeper headings are only offered, unless the listed sections are too long to navigate by.
 */
export async function extendContentsSections(
  sections: readonly Section[],
  ratedHeadings: readonly RatedHeading[],
  body: BodyStyle,
  pageCount: number,
  task: Task,
): Promise<Section[]> {
  const unlistedHeadings = (await findUnlistedHeadings(sections, ratedHeadings, task)).filter(
    ({ confidence }) => confidence === 'likely',
  );
  const firstPageNumber = sections.find(({ entry }) => entry.pageNumber)?.entry.pageNumber ?? 0;
  const contentsHeading = unlistedHeadings.find(({ heading }) =>
    isContentsHeading(heading.title),
  )?.heading;
  const isBrief =
    hasLongSections(sections.length, pageCount) || sections.every(({ entry }) => entry.level === 1);
  const neededGroups = findNeededGroups(unlistedHeadings, sections.length, pageCount, body);

  function isPreselected({ heading, group, isNumbered, styleLevel }: UnlistedHeading): boolean {
    if (isContentsHeading(heading.title)) return heading === contentsHeading;
    if (heading.pageNumber < firstPageNumber) return isBookMatterTitle(heading.title);
    const hasListedStyle =
      styleLevel !== undefined && (isNumbered || isLargerThanBody(group.style, body));
    return hasListedStyle || (isNumbered && isBrief) || neededGroups.has(group);
  }
  return insertHeadings(sections, unlistedHeadings, isPreselected, body, task);
}

/** Returns as many of the most prominent styles as it takes to make the sections short enough. */
function findNeededGroups(
  unlistedHeadings: readonly UnlistedHeading[],
  listedCount: number,
  pageCount: number,
  body: BodyStyle,
): Set<StyleGroup> {
  const largeHeadings = unlistedHeadings.filter(({ group }) => isLargerThanBody(group.style, body));
  const headingsByGroup = [...groupBy(largeHeadings, ({ group }) => group)].sort(
    ([first], [second]) => compareProminence(second.style, first.style, body),
  );
  const neededGroups = new Set<StyleGroup>();
  let sectionCount = listedCount;
  for (const [group, members] of headingsByGroup) {
    if (!hasLongSections(sectionCount, pageCount)) break;
    neededGroups.add(group);
    sectionCount += members.length;
  }
  return neededGroups;
}
