import type { Task } from '../../Task';
import { forEachInSlices } from '../../collections';
import { createHeadingRelation } from '../headings/createHeadingRelation';
import type { Heading, RatedHeading } from '../headings/types';
import { closeSections } from '../nesting';
import type { BodyStyle } from '../pages/findBodyStyle';
import { createHeadingSection } from './createHeadingSection';
import type { Section, UnlistedHeading } from './types';

/** Inserts `unlistedHeadings` among `sections` in reading order. Every section keeps its parent. */
export async function insertHeadings(
  sections: readonly Section[],
  unlistedHeadings: readonly UnlistedHeading[],
  isPreselected: (heading: UnlistedHeading) => boolean,
  body: BodyStyle,
  task: Task,
): Promise<Section[]> {
  const getRelation = createHeadingRelation(unlistedHeadings, body);
  const mergedSections: Section[] = [];
  const levels = new Map<RatedHeading | undefined, number>();
  let path: RatedHeading[] = [];
  let nextIndex = 0;
  let openSectionLevel = 0;

  await forEachInSlices(unlistedHeadings, task, (unlisted) => {
    const { heading, styleLevel } = unlisted;
    let next = sections[nextIndex];
    while (next && !isBefore(heading, next)) {
      mergedSections.push(next);
      openSectionLevel = next.entry.level;
      path = [];
      nextIndex += 1;
      next = sections[nextIndex];
    }
    const previous = sections[nextIndex - 1];
    if (previous && isSamePosition(heading, previous)) return;

    closeSections(path, unlisted, getRelation);
    const parentLevel = levels.get(path.at(-1)) ?? openSectionLevel;
    const minLevel = next?.entry.level ?? 1;
    const level = Math.max(minLevel, Math.min(styleLevel ?? Infinity, parentLevel + 1));
    // A heading that takes the level of its style closes all that was open at or below that level.
    openSectionLevel = Math.min(openSectionLevel, level - 1);
    path = [...path.filter((open) => (levels.get(open) ?? 0) < level), unlisted];
    levels.set(unlisted, level);
    mergedSections.push(createHeadingSection(unlisted, level, isPreselected(unlisted)));
  });
  return mergedSections.concat(sections.slice(nextIndex));
}

function isBefore(heading: Heading, section: Section): boolean {
  const pageOrder = heading.pageNumber - (section.entry.pageNumber ?? 0);
  if (pageOrder !== 0) return pageOrder < 0;
  if (section.heading) return heading.blockIndex < section.heading.blockIndex;
  return heading.baseline < (section.baseline ?? 0);
}

function isSamePosition(heading: Heading, section: Section): boolean {
  return (
    !section.heading &&
    heading.pageNumber === section.entry.pageNumber &&
    heading.baseline === section.baseline
  );
}
