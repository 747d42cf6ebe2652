import type { Task } from '../../Task';
import { forEachInSlices, mapInSlices } from '../../collections';
import { createHeadingRelation } from '../headings/createHeadingRelation';
import type { RatedHeading } from '../headings/types';
import { assignLevels } from '../nesting';
import type { BodyStyle } from '../pages/findBodyStyle';
import { createHeadingSection } from './createHeadingSection';
import { findUnlistedHeadings } from './findUnlistedHeadings';
import { insertHeadings } from './insertHeadings';
import type { Section } from './types';

/** Builds the tree of a document without contents. Its likely headings are preselected. */
export async function buildHeadingSections(
  ratedHeadings: readonly RatedHeading[],
  body: BodyStyle,
  task: Task,
): Promise<Section[]> {
  const likelyHeadings = ratedHeadings.filter((rated) => rated.confidence === 'likely');
  const mainHeadings = await removeInterruptions(likelyHeadings, task);
  const levels = await assignLevels(mainHeadings, createHeadingRelation(mainHeadings, body), task);
  const sections = await mapInSlices(mainHeadings, task, (rated, index) =>
    createHeadingSection(rated, levels[index] ?? 1, true),
  );
  const unlistedHeadings = await findUnlistedHeadings(sections, ratedHeadings, task);
  return insertHeadings(
    sections,
    unlistedHeadings,
    ({ confidence }) => confidence === 'likely',
    body,
    task,
  );
}

/** An unnumbered heading between "4.2" and "4.3" cannot end chapter 4, however large it is. */
async function removeInterruptions(
  headings: readonly RatedHeading[],
  task: Task,
): Promise<RatedHeading[]> {
  const mainHeadings: RatedHeading[] = [];
  let lastNumberedIndex = -1;
  await forEachInSlices(headings, task, (rated) => {
    const { numbering } = rated.heading;
    if (rated.isNumbered) {
      const lastCounter = mainHeadings[lastNumberedIndex]?.heading.numbering?.counter;
      if (numbering?.kind === 'decimal' && numbering.counter === lastCounter) {
        mainHeadings.length = lastNumberedIndex + 1;
      }
      lastNumberedIndex = mainHeadings.length;
    }
    mainHeadings.push(rated);
  });
  return mainHeadings;
}
