import { getPageOrdinal } from '../../outlineText/printedPage';
import type { Task } from '../../Task';
import { mapInSlices } from '../../collections';
import { findOffsetsByTitle } from './findOffsetsByTitle';
import { indexPageOrdinals } from './indexPageOrdinals';
import { locateBetweenNeighbours } from './locateBetweenNeighbours';
import { TitleFinder } from './TitleFinder';
import type { EntryReference, IndexedDocument, Location } from './types';

/** Only the best predictions are worth reading a page again. */
const MAX_REREAD_PAGE_COUNT = 2;

/**
 * Returns each entry's physical page, or null where the document gives no evidence. Each source of
 * evidence predicts a page, and the page that shows the title wins, so the offset may change.
 */
export async function locateEntries(
  entries: readonly EntryReference[],
  document: IndexedDocument,
  task: Task,
): Promise<(Location | null)[]> {
  if (entries.length === 0) return [];
  const { text, margins, headingIndex } = document;
  const labelOrdinals = await mapInSlices(text.readPageLabels() ?? [], task, getPageOrdinal);
  const findLabelledPages = await indexPageOrdinals(labelOrdinals, task);
  const findPrintedPages = await indexPageOrdinals(
    margins.map((page) => page.printedOrdinal),
    task,
  );
  const titleOffsets = await findOffsetsByTitle(entries, headingIndex, task);
  const confirmedOffsets = new Map<string, number>();
  let lastConfirmedPage = 1;

  function predictPages({ ordinal, linkedPageNumber }: EntryReference, index: number): number[] {
    const pages = linkedPageNumber === null ? [] : [linkedPageNumber];
    if (ordinal) {
      const applyOffset = (offset?: number): number[] =>
        offset === undefined ? [] : [ordinal.value + offset];
      pages.push(
        ...applyOffset(titleOffsets[index]),
        ...findPrintedPages(ordinal, lastConfirmedPage),
        ...applyOffset(confirmedOffsets.get(ordinal.sequence)),
        ...findLabelledPages(ordinal, lastConfirmedPage),
      );
    }
    return [...new Set(pages)].filter((page) => page >= 1 && page <= text.pageCount);
  }

  const finder = new TitleFinder(document);
  const locations: (Location | null)[] = [];
  for (const [index, entry] of entries.entries()) {
    if (task.isYieldDue()) await task.yieldToEventLoop();
    const pages = predictPages(entry, index);
    const match =
      finder.claimHeading(entry, pages) ??
      (await finder.findLine(entry, pages.slice(0, MAX_REREAD_PAGE_COUNT)));
    const pageNumber = match?.pageNumber ?? pages[0];
    locations.push(pageNumber === undefined ? null : { pageNumber, match });
    if (match && entry.ordinal) {
      lastConfirmedPage = match.pageNumber;
      confirmedOffsets.set(entry.ordinal.sequence, match.pageNumber - entry.ordinal.value);
    }
  }
  return locateBetweenNeighbours(entries, locations, finder, document, task);
}
