import { createRange, forEachInSlices, groupBy } from '../../collections';
import type { Task } from '../../Task';
import { findPartitionPoint } from '../pageOrder';
import type { PredictPages } from './createPagePredictor';
import { listGaps } from './listGaps';
import type { TitleFinder } from './TitleFinder';
import type { KeyedBlock, Matches, PageRange, SearchEntry } from './types';

interface GapMatch {
  block: KeyedBlock;
  /** The block is a heading with the title's words, and no other heading competes with it. */
  isCertain: boolean;
}

/** Bounds the search for an inexact title, which no index can serve, to about one chapter. */
const MAX_INEXACT_SEARCH_PAGE_COUNT = 40;

/**
 * Searches for each unmatched entry between its matched neighbours. This locates repeated titles
 * without a page, and an entry whose page is misprinted.
 */
export async function searchGaps(
  entries: readonly SearchEntry[],
  matches: Matches,
  { finder, predictPages }: { finder: TitleFinder; predictPages: PredictPages },
  task: Task,
): Promise<Map<SearchEntry, GapMatch>> {
  const gapMatches = new Map<SearchEntry, GapMatch>();
  for (const gap of listGaps(entries, matches, finder.allPages.lastPage)) {
    const findHeadings = await finder.indexPages(gap, 'heading', task);
    const entriesByKey = groupBy(gap.entries, (entry) => entry.title.key);
    let { previousBlock } = gap;

    await forEachInSlices(gap.entries, task, (entry) => {
      const headings = findHeadings(entry.title);
      const heading =
        headings[findPartitionPoint(headings, (block) => !isAfter(block, previousBlock))];
      const isCertain =
        heading !== undefined && headings.length === entriesByKey.get(entry.title.key)?.length;
      // A predicted page that is in order is likelier than an uncertain match.
      if (!isCertain && predictPages(entry).some((page) => isInRange(page, gap))) return;

      const firstPage = previousBlock?.pageNumber ?? gap.firstPage;
      const block = heading ?? findInexactTitle(entry, { ...gap, firstPage }, finder);
      if (block === undefined) return;
      gapMatches.set(entry, { block, isCertain });
      finder.claimBlock(block);
      previousBlock = heading ?? previousBlock;
    });
  }

  // An entry without a page takes its title's only heading anywhere. Example: songs listed from A to Z.
  const unpagedEntries = entries.filter(
    (entry) => !matches.has(entry) && !gapMatches.has(entry) && !entry.ordinal && !entry.linkedPage,
  );
  if (unpagedEntries.length === 0) return gapMatches;
  const findHeadings = await finder.indexPages(finder.allPages, 'heading', task);
  for (const entry of unpagedEntries) {
    const [block, otherBlock] = findHeadings(entry.title);
    if (block && !otherBlock) gapMatches.set(entry, { block, isCertain: false });
  }
  return gapMatches;
}

/** Finds a paragraph with the title's words, or else a similar heading. */
function findInexactTitle(
  { title }: SearchEntry,
  { firstPage, lastPage }: PageRange,
  finder: TitleFinder,
): KeyedBlock | undefined {
  const pages = createRange(
    firstPage,
    Math.min(lastPage, firstPage + MAX_INEXACT_SEARCH_PAGE_COUNT),
  );
  return finder.findSameWords(title, pages) ?? finder.findSimilar(title, pages, 'heading');
}

function isInRange(pageNumber: number, { firstPage, lastPage }: PageRange): boolean {
  return pageNumber >= firstPage && pageNumber <= lastPage;
}

function isAfter(block: KeyedBlock, other: KeyedBlock | undefined): boolean {
  if (other === undefined) return true;
  return (block.pageNumber - other.pageNumber || block.blockIndex - other.blockIndex) > 0;
}
