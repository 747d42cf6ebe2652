import type { Task } from '../../Task';
import { createRange, mapInSlices } from '../../collections';
import type { TitleFinder } from './TitleFinder';
import type { EntryReference, IndexedDocument, Location } from './types';

/** A part's title page is at most this many pages before its first chapter. */
const MAX_PART_PAGE_DISTANCE = 4;
const MAX_SEARCHED_PAGE_COUNT = 4;

/**
 * Looks for the heading of each unconfirmed entry between its confirmed neighbours. This locates
 * entries without a page number, and those whose number is out of date.
 */
export function locateBetweenNeighbours(
  entries: readonly EntryReference[],
  locations: readonly (Location | null)[],
  finder: TitleFinder,
  { text, headingIndex }: IndexedDocument,
  task: Task,
): Promise<(Location | null)[]> {
  const nextConfirmedPages = findNextConfirmedPages(locations, text.pageCount);
  let firstPage = 1;
  return mapInSlices(entries, task, (entry, index) => {
    const location = locations[index] ?? null;
    let match = location?.match;
    if (!match) {
      const lastPage = nextConfirmedPages[index] ?? text.pageCount;
      const expectedPage = location?.pageNumber ?? firstPage;
      const titlePages = headingIndex
        .findByTitle(entry)
        .map((heading) => heading.pageNumber)
        .filter((page) => page >= firstPage && page <= lastPage)
        .sort((first, second) => Math.abs(first - expectedPage) - Math.abs(second - expectedPage))
        .slice(0, MAX_SEARCHED_PAGE_COUNT);
      const partPages =
        entry.numbering && !location
          ? createRange(Math.max(firstPage, lastPage - MAX_PART_PAGE_DISTANCE), lastPage)
          : [];
      match = finder.claimHeading(entry, [...titlePages, ...partPages]);
    }
    if (!match) return location;
    firstPage = match.pageNumber;
    return { pageNumber: match.pageNumber, match };
  });
}

function findNextConfirmedPages(
  locations: readonly (Location | null)[],
  pageCount: number,
): number[] {
  let nextPage = pageCount;
  return locations
    .toReversed()
    .map((location) => {
      nextPage = location?.match?.pageNumber ?? nextPage;
      return nextPage;
    })
    .reverse();
}
