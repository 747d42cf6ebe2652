import { mapInSlices } from '../collections';
import { getPageOrdinal, type PageOrdinal } from '../outlineText/printedPage';
import type { Task } from '../Task';
import { toKeyedTitle } from '../titles/titleMatching';
import { addPredictedMatches } from './location/addPredictedMatches';
import { createPagePredictor } from './location/createPagePredictor';
import { findNumberedPages, parsePageLabels } from './location/findNumberedPages';
import { matchDistinctTitles } from './location/matchDistinctTitles';
import { searchGaps } from './location/searchGaps';
import { TitleFinder } from './location/TitleFinder';
import type { KeyedBlock, SearchEntry } from './location/types';
import { isOrderedByPage } from './pageOrder';
import type { EntryLocation, ListedEntry, SearchableBlock, SearchableDocument } from './types';

/** From this many entries on, a list that fits the text has some titles on their predicted pages. */
const MIN_CONFIRMABLE_ENTRY_COUNT = 3;

/**
 * Returns each entry's physical page. Links, printed page numbers, page labels and the offsets of
 * nearby entries predict it, and the page that shows the title wins, so the offset may change.
 */
export async function locateEntries<Block extends SearchableBlock>(
  listedEntries: readonly ListedEntry[],
  document: SearchableDocument<Block>,
  task: Task,
  { hasPhysicalPages = false }: { hasPhysicalPages?: boolean } = {},
): Promise<EntryLocation<Block>[]> {
  const entries = await createSearchEntries(listedEntries, document, hasPhysicalPages, task);
  const orderedEntries = orderByPage(entries);
  const finder = new TitleFinder(document);

  const matches = await matchDistinctTitles(orderedEntries, finder, task);
  await addPredictedMatches(orderedEntries, matches, finder, task);
  const predictPages = createPagePredictor(orderedEntries, matches);
  const gapMatches = await searchGaps(orderedEntries, matches, { finder, predictPages }, task);

  function toLocation(block: KeyedBlock, basis: 'title' | 'estimate'): EntryLocation<Block> {
    const { pageNumber, blockIndex } = block;
    return { pageNumber, basis, block: document.pages[pageNumber - 1]?.blocks[blockIndex] ?? null };
  }

  /**
   * A single heading elsewhere overrules a listed page only if the text confirms other entries. It
   * never overrules a physical page whose neighbours are unmoved, because its author chose that page.
   */
  function canLeaveListedPage(entry: SearchEntry): boolean {
    if (hasPhysicalPages) return predictPages(entry).some((page) => page !== entry.labelledPage);
    return matches.size > 0 || entries.length < MIN_CONFIRMABLE_ENTRY_COUNT;
  }

  return mapInSlices(entries, task, (entry): EntryLocation<Block> => {
    const block = matches.get(entry);
    if (block) return toLocation(block, 'title');
    const gapMatch = gapMatches.get(entry);
    if (gapMatch && (entry.ordinal === null || canLeaveListedPage(entry))) {
      return toLocation(gapMatch.block, gapMatch.isCertain ? 'title' : 'estimate');
    }

    const [pageNumber, otherPage] = predictPages(entry);
    if (pageNumber === undefined) {
      return { pageNumber: getUnmappedPage(entry.ordinal), basis: 'none', block: null };
    }
    // A label is doubted if other evidence differs, or if the text has other titles but not this one.
    const isDoubted = otherPage !== undefined || gapMatch !== undefined || matches.size > 0;
    const basis = pageNumber === entry.labelledPage && !isDoubted ? 'label' : 'estimate';
    return { pageNumber, basis, block: null };
  });
}

/** For locating by page labels alone, when the text is unreadable or the user skips the search. */
export function createDocumentWithoutText(
  pageCount: number,
  pageLabels: readonly string[] | null,
): SearchableDocument {
  const pages = Array.from({ length: pageCount }, () => ({ printedOrdinal: null, blocks: [] }));
  return { pages, pageLabels };
}

async function createSearchEntries(
  listedEntries: readonly ListedEntry[],
  { pages, pageLabels }: SearchableDocument,
  hasPhysicalPages: boolean,
  task: Task,
): Promise<SearchEntry[]> {
  const ordinals = listedEntries.map((entry) => getPageOrdinal(entry.printedPage));
  const isPhysical = ({ sequence }: PageOrdinal): boolean =>
    hasPhysicalPages && sequence === 'arabic';
  const printedOrdinals = ordinals
    .filter((ordinal) => ordinal !== null)
    .filter((ordinal) => !isPhysical(ordinal));
  const marginNumbering = pages.map((page) => page.printedOrdinal);
  const marginPages = findNumberedPages(printedOrdinals, marginNumbering);
  const labelledPages = findNumberedPages(printedOrdinals, parsePageLabels(pageLabels));
  for (const ordinal of ordinals) {
    if (ordinal && isPhysical(ordinal)) labelledPages.set(ordinal, ordinal.value);
  }

  return mapInSlices(listedEntries, task, ({ title, linkedPageNumber }, index) => {
    const ordinal = ordinals[index] ?? null;
    return {
      title: toKeyedTitle(title),
      ordinal,
      linkedPage: linkedPageNumber ?? undefined,
      marginPage: ordinal ? marginPages.get(ordinal) : undefined,
      labelledPage: ordinal ? labelledPages.get(ordinal) : undefined,
    };
  });
}

/** Sorts a list that is in another order, such as an alphabetical index, so that neighbours agree. */
function orderByPage(entries: readonly SearchEntry[]): readonly SearchEntry[] {
  const values = entries.flatMap(({ ordinal }) =>
    ordinal?.sequence === 'arabic' ? ordinal.value : [],
  );
  if (isOrderedByPage(values)) return entries;
  return [...entries].sort(
    (first, second) => (first.ordinal?.value ?? 0) - (second.ordinal?.value ?? 0),
  );
}

/** Without evidence, "12" and "xii" are page 12. A sequence such as "A-1" could start anywhere. */
function getUnmappedPage(ordinal: PageOrdinal | null): number | null {
  return ordinal === null || ordinal.sequence.startsWith('prefix') ? null : ordinal.value;
}
