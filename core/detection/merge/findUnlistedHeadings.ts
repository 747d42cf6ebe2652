import { isBookMatterTitle, isContentsHeading } from '../../outlineText/vocabulary';
import type { Task } from '../../Task';
import { findMode, forEachInSlices, groupBy } from '../collections';
import { compareProminence } from '../headings/compareProminence';
import { MAX_PAGES_PER_SECTION } from '../headings/rateStyle';
import type { RatedHeading } from '../headings/types';
import { type BodyStyle, isLargerThanBody } from '../pages/findBodyStyle';
import type { Section } from './types';

/** A heading that is not among the sections. */
export interface UnlistedHeading extends RatedHeading {
  /** The level of the sections in the same style, if most headings in that style are sections. */
  styleLevel?: number;
  isPreselected: boolean;
}

/** The contents cover a style if they list this fraction of its headings. */
const MIN_LISTED_FRACTION = 0.5;

/**
 * Returns the plausible headings that `sections` lack, in reading order. The author chose the depth
 * of the contents, so deeper headings are preselected only if the sections are long.
 */
export async function findUnlistedHeadings(
  sections: readonly Section[],
  ratedHeadings: readonly RatedHeading[],
  body: BodyStyle,
  pageCount: number,
  task: Task,
): Promise<UnlistedHeading[]> {
  const levelsByHeading = new Map(sections.map(({ heading, entry }) => [heading, entry.level]));
  const headingsByGroup = [...groupBy(ratedHeadings, (rated) => rated.group)].sort(
    ([first], [second]) => compareProminence(second.style, first.style, body),
  );
  const firstPageNumber = sections.find(({ entry }) => entry.pageNumber)?.entry.pageNumber ?? 0;
  const lastPageNumber = sections.findLast(({ entry }) => entry.pageNumber)?.entry.pageNumber ?? 0;

  const unlistedHeadings = new Map<RatedHeading, UnlistedHeading>();
  let preselectedCount = sections.length;
  for (const [group, members] of headingsByGroup) {
    for (const peers of groupBy(members, getDepthKey).values()) {
      const levels = peers
        .map(({ heading }) => levelsByHeading.get(heading))
        .filter((level) => level !== undefined);
      const isCovered = levels.length >= Math.max(2, MIN_LISTED_FRACTION * peers.length);
      const styleLevel = isCovered ? findMode(levels, (level) => level) : undefined;
      const isCoarse = pageCount > MAX_PAGES_PER_SECTION * preselectedCount;

      await forEachInSlices(peers, task, (rated) => {
        const { heading, confidence, isNumbered } = rated;
        if (levelsByHeading.has(heading) || confidence === 'unlikely') return;
        const isFrontMatter = heading.pageNumber < firstPageNumber;
        const isOmitted = isFrontMatter
          ? isContentsHeading(heading.title) || isBookMatterTitle(heading.title)
          : isCovered && (isNumbered || (styleLevel === 1 && heading.pageNumber > lastPageNumber));
        const isNeeded =
          !isFrontMatter && isCoarse && (isNumbered || isLargerThanBody(group.style, body));
        const isPreselected = confidence === 'likely' && (isOmitted || isNeeded);
        if (isPreselected) preselectedCount += 1;
        unlistedHeadings.set(rated, { ...rated, styleLevel, isPreselected });
      });
    }
  }
  return ratedHeadings
    .map((rated) => unlistedHeadings.get(rated))
    .filter((unlisted) => unlisted !== undefined);
}

/** "2.1" and "2.1.3" are different levels even in one style. */
function getDepthKey({ heading, isNumbered }: RatedHeading): string | null {
  return isNumbered && heading.numbering?.kind === 'decimal' ? heading.numbering.style : null;
}
