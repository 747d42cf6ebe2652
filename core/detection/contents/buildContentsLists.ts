import { appendToGroup, forEachInSlices, getFraction, isMajority } from '../../collections';
import { createTermMatcher, isContentsHeading, isIndexHeading } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import { toKeyedTitle } from '../../titles/titleMatching';
import { isCaption, isReadable, separateNumbering } from '../titleText';
import { joinWrappedRows } from './joinWrappedRows';
import { getBackwardFraction, hasTarget, isBackwardStep, MIN_ENTRY_COUNT } from './rowTargets';
import type { ContentsList, ContentsPage, ContentsRow } from './types';

const isFigureListHeading = createTermMatcher(`
  figures, tables, illustrations, plates, maps, listings, list of figures, list of tables,
  list of illustrations, list of listings, list of examples, table of figures`);

/** A new list must step back from most of this many rows, so one year in a footer starts none. */
const RECENT_ROW_COUNT = 5;
/** Up to this fraction of steps back, a list counts as ordered by page or by title. */
const MAX_UNORDERED_FRACTION = 0.08;
/** Fewer titles may be in alphabetical order by chance. */
const MIN_SORTED_COUNT = 8;
const MIN_DISTINCT_FRACTION = 0.7;

/**
 * Joins the entries of consecutive pages, and starts a new list wherever their pages start again.
 * Returns the lists that could be contents, the likeliest first.
 */
export async function buildContentsLists(
  pages: readonly ContentsPage[],
  task: Task,
): Promise<ContentsList[]> {
  const lists: ContentsList[] = [];
  const rowsBySequence = new Map<string | undefined, ContentsRow[]>();
  const pagedTitleKeys = new Set<string>();

  // A backward step starts a list only after a heading or on a new page. Elsewhere it is a misprint.
  function startsNewList(previous: ContentsRow, row: ContentsRow): boolean {
    if (row.pageNumber > previous.pageNumber + 1) return true;
    if (!hasTarget(row)) return headsFigureList(row);
    const isSetApart = !hasTarget(previous) || previous.pageNumber !== row.pageNumber;
    if (!isSetApart || row.ordinal === null) return false;
    const recentRows = rowsBySequence.get(row.ordinal.sequence)?.slice(-RECENT_ROW_COUNT) ?? [];
    return isMajority(recentRows, (recentRow) => isBackwardStep(recentRow, row));
  }

  await forEachInSlices(pages, task, (page) => {
    let isUnderHeading = page.hasContentsHeading;
    for (const row of joinWrappedRows(page.rows)) {
      const entry = { ...row, ...toKeyedTitle(separateNumbering(row.title)) };
      if (isUnderHeading && !hasTarget(row) && isIndexHeading(row.title)) continue;
      // A row without a page that repeats a title is dropped. Example: a chapter continued overleaf.
      const isRepetition = isContentsHeading(row.title) || pagedTitleKeys.has(entry.key);
      if (row.printedPage === null && isRepetition) continue;
      if (row.printedPage !== null) pagedTitleKeys.add(entry.key);

      const previous = lists.at(-1)?.entries.at(-1);
      if (!previous || startsNewList(previous, row)) {
        lists.push({ hasContentsHeading: isUnderHeading, entries: [] });
        rowsBySequence.clear();
      }
      lists.at(-1)?.entries.push(entry);
      if (hasTarget(row)) {
        isUnderHeading = false;
        appendToGroup(rowsBySequence, row.ordinal?.sequence, row);
      }
    }
  });
  return lists
    .filter(({ entries }) => !entries.slice(0, 1).some(headsFigureList))
    .map(trimList)
    .filter(isPossibleContents)
    .sort(
      (first, second) =>
        Number(second.hasContentsHeading) - Number(first.hasContentsHeading) ||
        second.entries.length - first.entries.length,
    );
}

/** With a page or leader dots, "List of figures" is an entry of the contents. */
function headsFigureList(row: ContentsRow): boolean {
  return !hasTarget(row) && !row.hasDots && isFigureListHeading(row.title);
}

/** Removes captions, and the text around the entries. The row before the first page may be a part. */
function trimList(list: ContentsList): ContentsList {
  const rows = list.entries.filter(({ key, title }) => key !== '' && !isCaption(title));
  const firstIndex = Math.max(rows.findIndex(hasTarget) - 1, 0);
  return { ...list, entries: rows.slice(firstIndex, rows.findLastIndex(hasTarget) + 1) };
}

/** Without a heading, a list that is alphabetical, out of page order or repetitive is an index or a table. */
function isPossibleContents({ entries: rows, hasContentsHeading }: ContentsList): boolean {
  const entries = rows.filter(hasTarget);
  if (entries.length < MIN_ENTRY_COUNT || !isMajority(entries, ({ title }) => isReadable(title))) {
    return false;
  }
  const backwardFraction = getBackwardFraction(entries);
  const unsortedFraction = getFraction(
    entries,
    ({ wordsKey }, index) => wordsKey.charAt(0) < (entries[index - 1]?.wordsKey.charAt(0) ?? ''),
  );
  if (backwardFraction > unsortedFraction) return false;
  const isSorted = entries.length >= MIN_SORTED_COUNT && unsortedFraction <= MAX_UNORDERED_FRACTION;
  const isRepetitive =
    new Set(entries.map(({ key }) => key)).size < MIN_DISTINCT_FRACTION * entries.length;
  return (
    hasContentsHeading || !(isSorted || isRepetitive || backwardFraction > MAX_UNORDERED_FRACTION)
  );
}
