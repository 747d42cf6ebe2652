import { getOrdinalKey, type PageOrdinal } from '../../outlineText/printedPage';
import type { Task } from '../../Task';
import { appendToGroup, forEachInSlices } from '../../collections';

/** Returns the physical pages that have `ordinal`, preferring those from `firstPageNumber` on. */
type FindPages = (ordinal: PageOrdinal, firstPageNumber: number) => number[];

/** Chapter openings and part pages have no printed number, but their neighbours have. */
const NEIGHBOUR_DISTANCES = [0, 1, -1, 2, -2, 3, -3];
/** Bounds the search where the numbering restarts in every chapter. */
const MAX_PAGE_COUNT = 6;

/** Indexes one numbering of the pages, such as their labels. `ordinals` has one element per page. */
export async function indexPageOrdinals(
  ordinals: readonly (PageOrdinal | null)[],
  task: Task,
): Promise<FindPages> {
  const pagesByOrdinal = new Map<string, number[]>();
  await forEachInSlices(ordinals, task, (ordinal, pageIndex) => {
    if (ordinal) {
      appendToGroup(pagesByOrdinal, getOrdinalKey(ordinal), pageIndex + 1);
    }
  });

  return ({ sequence, value }, firstPageNumber) => {
    const pages = NEIGHBOUR_DISTANCES.flatMap((distance) => {
      const neighbourKey = getOrdinalKey({ sequence, value: value + distance });
      const neighbourPages = pagesByOrdinal.get(neighbourKey) ?? [];
      return neighbourPages.map((page) => page - distance);
    });
    const laterPages = pages.filter((page) => page >= firstPageNumber);
    return [...new Set(laterPages.length > 0 ? laterPages : pages)].slice(0, MAX_PAGE_COUNT);
  };
}
