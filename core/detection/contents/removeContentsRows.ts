import { filterInSlices, forEachInSlices, getFraction, groupBy } from '../../collections';
import { isContentsHeading } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import type { Heading } from '../headings/types';
import type { HeadingIndex } from './HeadingIndex';
import { hasTarget } from './rowTargets';
import type { ContentsEntry } from './types';

/** On a contents page, at least this fraction of the emphasized lines return as headings. */
const MIN_REPEATED_FRACTION = 0.4;
const MIN_ROW_COUNT = 4;

/** Removes the emphasized rows of the contents from `headings`, because they only name headings. */
export async function removeContentsRows(
  headings: readonly Heading[],
  contentsLists: readonly ContentsEntry[][],
  headingIndex: HeadingIndex,
  task: Task,
): Promise<Heading[]> {
  const entriesByPage = groupBy(
    contentsLists.flat().filter((entry) => hasTarget(entry) || entry.numbering !== null),
    (entry) => entry.pageNumber,
  );
  const unpagedRows = await findUnpagedRows(headings, headingIndex, task);
  return filterInSlices(headings, task, (heading) => {
    const entries = entriesByPage.get(heading.pageNumber) ?? [];
    const isRow =
      entries.some((entry) => entry.baseline <= heading.lastBaseline + 1) &&
      entries.some((entry) => entry.baseline >= heading.baseline - 1);
    return (!isRow && !unpagedRows.has(heading)) || isContentsHeading(heading.title);
  });
}

/** Contents without page numbers or links: titles under a contents heading that occur again later. */
async function findUnpagedRows(
  headings: readonly Heading[],
  headingIndex: HeadingIndex,
  task: Task,
): Promise<Set<Heading>> {
  const isRepeatedLater = (heading: Heading): boolean =>
    (headingIndex.findByTitle(heading).at(-1)?.pageNumber ?? 0) > heading.pageNumber;
  const rows = new Set<Heading>();
  await forEachInSlices(headings, task, (heading) => {
    if (rows.has(heading) || !isContentsHeading(heading.title)) return;
    for (let { pageNumber } = heading; ; pageNumber += 1) {
      const pageHeadings = headingIndex.findByPage(pageNumber);
      const pageRows = pageHeadings.slice(pageHeadings.indexOf(heading) + 1);
      if (
        pageRows.length < MIN_ROW_COUNT ||
        getFraction(pageRows, isRepeatedLater) < MIN_REPEATED_FRACTION
      ) {
        return;
      }
      for (const row of pageRows) rows.add(row);
    }
  });
  return rows;
}
