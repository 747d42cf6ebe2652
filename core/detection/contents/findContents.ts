import { groupBy, isMajority, mapInSlices } from '../../collections';
import { isContentsHeading } from '../../numbering/vocabulary';
import { isPageInRange } from '../../outline/validateOutline';
import { locateEntries } from '../../pageMapping/locateEntries';
import type { Task } from '../../Task';
import { isOnlyLabel, toTitleKey } from '../../titles/titleMatching';
import type { BodyStyle } from '../scan/bodyStyle';
import type { DocumentScan, ListedHeading, ScannedPage, TextBlock } from '../scan/types';
import { isInCapitals } from '../titleText';
import { buildContentsLists } from './buildContentsLists';
import { getEntryLevels } from './getEntryLevels';
import { hasTarget, MIN_ENTRY_COUNT } from './rowTargets';
import type { ContentsEntry, ContentsList, ContentsPage, LocatedEntry } from './types';

type Pages = Pick<DocumentScan, 'pages' | 'pageLabels'>;

/** Enough for brief contents, detailed contents and two lists of figures. */
const MAX_LOCATED_LIST_COUNT = 4;
/** The rows of a list of figures, an index or a table point to headings less often than this. */
const MIN_CONFIRMED_FRACTION = 0.3;
/** A list without a heading that spans less of the document belongs to one chapter. */
const MIN_PAGE_SPAN_FRACTION = 0.4;
/** An entry that continues past a heading of this length also names the authors. */
const MIN_FULL_TITLE_LENGTH = 20;

/** Returns the entries of the most complete contents, and removes the rows of all contents from `document`. */
export async function findContents(
  contentsPages: readonly ContentsPage[],
  document: Pages,
  body: BodyStyle,
  task: Task,
): Promise<ListedHeading[]> {
  const rowPages = contentsPages.map((page) => removeRunningRows(page, document));
  const lists = await buildContentsLists(rowPages, task);

  let bestItems: LocatedEntry[] = [];
  for (const list of lists.slice(0, MAX_LOCATED_LIST_COUNT)) {
    const pages = removeRows(document.pages, list.entries);
    const locations = await locateEntries(list.entries, { ...document, pages }, task);
    const items = list.entries.flatMap((entry, index) =>
      locations[index] ? { ...locations[index], entry } : [],
    );
    if (!isContents(list, items, pages.length)) continue;
    Object.assign(document.pages, pages);
    if (bestItems.length === 0 || countHeadings(items) > countHeadings(bestItems)) {
      bestItems = items;
    }
  }

  const items = removeTrailingPages(bestItems).filter((item) => isSection(item, body));
  const levels = await getEntryLevels(items, body, task);
  return mapInSlices(items, task, (item, index) => {
    // A part without a page starts with its first chapter.
    const pageNumber =
      item.pageNumber ?? (hasTarget(item.entry) ? null : items[index + 1]?.pageNumber);
    return {
      level: levels[index] ?? 1,
      title: chooseTitle(item, body),
      printedPage: item.entry.printedPage,
      pageNumber:
        pageNumber && isPageInRange(pageNumber, document.pages.length) ? pageNumber : null,
      block: findLabelAbove(item, document) ?? item.block,
    };
  });
}

/** Finds the label of an entry that matched only its plain title. Example: "Chapter 3" above "Tides". */
function findLabelAbove({ entry, block }: LocatedEntry, { pages }: Pages): TextBlock | undefined {
  if (!block || !entry.numbering) return undefined;
  const blocks = pages[block.pageNumber - 1]?.blocks ?? [];
  const label = blocks[blocks.indexOf(block) - 1];
  return label && toTitleKey(label.text) === toTitleKey(entry.numbering.text) ? label : undefined;
}

function removeRunningRows(page: ContentsPage, { pages }: Pages): ContentsPage {
  const runningBlocks = pages[page.pageNumber - 1]?.runningBlocks ?? [];
  const isRunning = (baseline: number): boolean =>
    runningBlocks.some(
      (block) => baseline > block.baseline - 1 && baseline < block.lastBaseline + 1,
    );
  return { ...page, rows: page.rows.filter((row) => row.hasDots || !isRunning(row.baseline)) };
}

/** A list with a heading and leaders needs no confirmation, because the headings may be pictures. */
function isContents(
  list: ContentsList,
  items: readonly LocatedEntry[],
  pageCount: number,
): boolean {
  if (
    list.hasContentsHeading &&
    isMajority(list.entries, (entry) => entry.hasLeader && hasTarget(entry))
  ) {
    return true;
  }
  const targets = items.filter(({ entry }) => hasTarget(entry));
  const pageNumbers = targets.flatMap(({ block }) => block?.pageNumber ?? []);
  const pageSpan = (pageNumbers.at(-1) ?? 0) - (pageNumbers[0] ?? 0) + 1;
  return (
    countHeadings(targets) >= Math.max(MIN_ENTRY_COUNT, MIN_CONFIRMED_FRACTION * targets.length) &&
    (list.hasContentsHeading || pageSpan >= MIN_PAGE_SPAN_FRACTION * pageCount)
  );
}

function countHeadings(items: readonly LocatedEntry[]): number {
  return items.filter(({ block }) => block?.isHeading).length;
}

/** Returns `pages` without the blocks from the first to the last of `entries` on each page. */
function removeRows(
  pages: readonly ScannedPage[],
  entries: readonly ContentsEntry[],
): ScannedPage[] {
  const rows = entries.filter((entry) => hasTarget(entry) || entry.numbering !== null);
  const rowsByPage = groupBy(rows, (entry) => entry.pageNumber);
  return pages.map((page, index) => {
    const baselines = rowsByPage.get(index + 1)?.map((entry) => entry.baseline);
    if (!baselines) return page;
    const top = Math.min(...baselines) - 1;
    const bottom = Math.max(...baselines) + 1;
    const blocks = page.blocks.filter(
      (block) =>
        block.lastBaseline < top || block.baseline > bottom || isContentsHeading(block.text),
    );
    return { ...page, blocks };
  });
}

/** A last page without leader dots or a confirmed heading is a table that follows the contents. */
function removeTrailingPages(items: readonly LocatedEntry[]): LocatedEntry[] {
  const lastItem = items.findLast(
    ({ entry, block }) => entry.hasDots || (hasTarget(entry) && block?.isHeading),
  );
  return items.filter(({ entry }) => entry.pageNumber <= (lastItem?.entry.pageNumber ?? Infinity));
}

/**
 * A row without a page is kept only if it is a part or a later heading, unlike an author or the column
 * title "Page". In a scan, a row whose title is not on its page was misread, and is dropped.
 */
function isSection({ entry, block, basis }: LocatedEntry, body: BodyStyle): boolean {
  if (hasTarget(entry)) return body.isOcr ? block !== null : basis !== 'none' || entry.hasLeader;
  if (!block?.isHeading) return entry.numbering?.kind === 'part' && !body.isOcr;
  const standsOut = block.font.isLarger || block.font.isBold || block.isCentered;
  const isLater = block.pageNumber > entry.pageNumber + Number(!block.font.isLarge);
  return entry.numbering !== null || (standsOut && isLater);
}

/** The heading's text is used if it has lower-case letters, is read better or is the whole title. */
function chooseTitle({ entry, block }: LocatedEntry, body: BodyStyle): string {
  if (!block?.isHeading) return entry.title;
  if (block.numbering?.text === block.text) {
    return isOnlyLabel(entry) ? block.text : entry.title;
  }
  const headingKey = toTitleKey(block.text);
  if (headingKey === entry.key) return isInCapitals(entry.title) ? block.text : entry.title;
  const isFollowedByAuthors =
    entry.key.startsWith(headingKey) && headingKey.length > MIN_FULL_TITLE_LENGTH;
  return body.isOcr || headingKey.startsWith(entry.key) || isFollowedByAuthors
    ? block.text
    : entry.title;
}
