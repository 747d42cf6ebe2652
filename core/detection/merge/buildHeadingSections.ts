import { normalizeTitle } from '../../outline/normalizeTitle';
import type { Task } from '../../Task';
import { mapInSlices } from '../collections';
import { createHeadingRelation } from '../headings/createHeadingRelation';
import type { RatedHeading } from '../headings/types';
import { assignLevels } from '../nesting';
import type { BodyStyle } from '../pages/findBodyStyle';
import type { Section } from './types';

/** Builds the tree of a document without contents from its likely headings. */
export async function buildHeadingSections(
  ratedHeadings: readonly RatedHeading[],
  body: BodyStyle,
  task: Task,
): Promise<Section[]> {
  const likelyHeadings = ratedHeadings.filter((rated) => rated.confidence === 'likely');
  const levels = await assignLevels(
    likelyHeadings,
    createHeadingRelation(likelyHeadings, body),
    task,
  );
  return mapInSlices(likelyHeadings, task, (rated, index) =>
    createHeadingSection(rated, levels[index] ?? 1, true),
  );
}

export function createHeadingSection(
  { heading, confidence }: RatedHeading,
  level: number,
  isPreselected: boolean,
): Section {
  const { title, pageNumber, destinationTop, baseline } = heading;
  const entry = {
    level,
    title: normalizeTitle(title),
    pageNumber,
    destinationTop,
    printedPage: null,
    needsReview: confidence !== 'likely',
    isPreselected,
  };
  return { entry, baseline, heading };
}
