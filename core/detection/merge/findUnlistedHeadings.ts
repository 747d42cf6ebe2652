import { findMode, forEachInSlices, groupBy } from '../../collections';
import { isContentsHeading } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import type { RatedHeading } from '../headings/types';
import type { Section, UnlistedHeading } from './types';

/** A style is a level of the sections if they include this fraction of its headings. */
const MIN_LISTED_FRACTION = 0.5;
const MIN_LISTED_COUNT = 2;

/** Returns the plausible headings that `sections` lack, in reading order. */
export async function findUnlistedHeadings(
  sections: readonly Section[],
  ratedHeadings: readonly RatedHeading[],
  task: Task,
): Promise<UnlistedHeading[]> {
  const levelsByHeading = new Map(sections.map(({ heading, entry }) => [heading, entry.level]));
  const unlistedHeadings = new Map<RatedHeading, UnlistedHeading>();
  for (const members of groupBy(ratedHeadings, (rated) => rated.group).values()) {
    for (const peers of groupBy(members, getDepthKey).values()) {
      const levels = peers
        .map(({ heading }) => levelsByHeading.get(heading))
        .filter((level) => level !== undefined);
      const minCount = Math.max(MIN_LISTED_COUNT, MIN_LISTED_FRACTION * peers.length);
      const styleLevel = levels.length >= minCount ? findMode(levels, (level) => level) : undefined;
      await forEachInSlices(peers, task, (rated) => {
        if (rated.confidence !== 'unlikely' && !levelsByHeading.has(rated.heading)) {
          const isTopLevel = isContentsHeading(rated.heading.title);
          unlistedHeadings.set(rated, { ...rated, styleLevel: isTopLevel ? 1 : styleLevel });
        }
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
