import { appendToGroup, forEachInSlices, isMajority } from '../../collections';
import { createTermMatcher, isContentsHeading, isIndexHeading } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import { toKeyedTitle } from '../../titles/titleMatching';
import { separateNumbering } from '../titleText';
import { joinWrappedRows } from './joinWrappedRows';
import { hasTarget, isBackwardStep } from './rowTargets';
import type { ContentsList, ContentsPage, ContentsRow } from './types';

const isFigureListHeading = createTermMatcher(`
  figures, tables, illustrations, plates, maps, listings, list of figures, list of tables,
  list of illustrations, list of listings, list of examples, table of figures`);

/** Outvotes a year or a version number that a footer adds to the rows. */
const RECENT_ROW_COUNT = 5;

/** Joins the entries of consecutive pages, and starts a new list wherever their pages start again. */
export async function buildContentsLists(
  pages: readonly ContentsPage[],
  task: Task,
): Promise<ContentsList[]> {
  const lists: ContentsList[] = [];
  const rowsBySequence = new Map<string | undefined, ContentsRow[]>();
  const pagedTitleKeys = new Set<string>();

  // A backward step inside a list is a misprint; a new list also has a heading or a new page.
  function startsNewList(previous: ContentsRow, row: ContentsRow): boolean {
    if (row.pageNumber > previous.pageNumber + 1) return true;
    if (!hasTarget(row)) return isFigureListHeading(row.title);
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
      // A page may start by repeating the title of the chapter that it continues.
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
  return lists;
}
