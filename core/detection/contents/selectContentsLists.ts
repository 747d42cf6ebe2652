import { filterInSlices, getFraction, isMajority, mapInSlices } from '../../collections';
import type { Task } from '../../Task';
import { findBestMatch } from '../../titles/titleMatching';
import { findOffsetsByTitle } from './findOffsetsByTitle';
import type { HeadingIndex } from './HeadingIndex';
import { hasWord, isCaption } from '../titleText';
import { getBackwardFraction, hasTarget } from './rowTargets';
import type { ContentsEntry, ContentsList } from './types';

/** The rows of a list of figures, an index or a table rarely point to headings. */
const MIN_CONFIRMED_FRACTION = 0.3;
const MIN_ENTRY_COUNT = 3;
const MIN_PAGED_FRACTION = 0.5;
/** Up to this fraction of steps back, a list counts as ordered by page or by title. */
const MAX_UNORDERED_FRACTION = 0.08;
/** Fewer titles may be in alphabetical order by chance. */
const MIN_SORTED_COUNT = 8;

/** Returns the entries of the lists that are contents, the most complete list first. */
export async function selectContentsLists(
  lists: readonly ContentsList[],
  headingIndex: HeadingIndex,
  task: Task,
): Promise<ContentsEntry[][]> {
  const selectedLists: { entries: ContentsEntry[]; score: number }[] = [];
  for (const list of lists) {
    const rows = await filterInSlices(
      list.entries,
      task,
      ({ key, title }) => key !== '' && !isCaption(title),
    );
    const entries = trimSurroundingText(rows);
    const targets = entries.filter(hasTarget);
    if (targets.length < MIN_ENTRY_COUNT || isIndex(targets, list)) continue;
    if (!isMajority(targets, ({ title }) => hasWord(title))) continue;

    const confirmedCount = await countConfirmedEntries(targets, headingIndex, task);
    const isConfirmed =
      confirmedCount >= Math.max(MIN_ENTRY_COUNT, MIN_CONFIRMED_FRACTION * targets.length);
    // The headings themselves may be pictures, or set like the body.
    const isLabelled =
      list.hasContentsHeading &&
      getFraction(entries, (entry) => entry.hasLeader && hasTarget(entry)) >= MIN_PAGED_FRACTION;
    if (isConfirmed || isLabelled) {
      selectedLists.push({ entries, score: isLabelled ? targets.length : confirmedCount });
    }
  }
  return selectedLists
    .sort((first, second) => second.score - first.score)
    .map((list) => list.entries);
}

/** Of the rows before the first page number, only the title of the first part can be an entry. */
function trimSurroundingText(rows: readonly ContentsEntry[]): ContentsEntry[] {
  const firstIndex = Math.max(rows.findIndex(hasTarget) - 1, 0);
  return rows.slice(firstIndex, rows.findLastIndex(hasTarget) + 1);
}

function isIndex(entries: readonly ContentsEntry[], list: ContentsList): boolean {
  const backwardFraction = getBackwardFraction(entries);
  const unsortedFraction = getFraction(
    entries,
    ({ wordsKey }, index) => wordsKey.charAt(0) < (entries[index - 1]?.wordsKey.charAt(0) ?? ''),
  );
  if (backwardFraction > unsortedFraction) return true;
  // The contents of a reference work are alphabetical too, but they say that they are contents.
  const isSorted = entries.length >= MIN_SORTED_COUNT && unsortedFraction <= MAX_UNORDERED_FRACTION;
  return !list.hasContentsHeading && (isSorted || backwardFraction > MAX_UNORDERED_FRACTION);
}

/** A table whose cells end in "x" points to one page, so each heading counts once. */
async function countConfirmedEntries(
  entries: readonly ContentsEntry[],
  headingIndex: HeadingIndex,
  task: Task,
): Promise<number> {
  const offsets = await findOffsetsByTitle(entries, headingIndex, task);
  const headings = await mapInSlices(entries, task, (entry, index) => {
    const offset = offsets[index] ?? null;
    const pageNumber =
      entry.linkedPageNumber ??
      (entry.ordinal && offset !== null ? entry.ordinal.value + offset : null);
    if (pageNumber === null || pageNumber === entry.pageNumber) return undefined;
    return findBestMatch(entry, headingIndex.findByPage(pageNumber));
  });
  return new Set(headings.filter(Boolean)).size;
}
