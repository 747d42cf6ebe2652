import { forEachInSlices, groupBy, isMajority } from '../../collections';
import type { Task } from '../../Task';
import { findLongestOrderedSubsequence } from '../pageOrder';
import { type Gap, listGaps } from './listGaps';
import type { FindOccurrences, TitleFinder } from './TitleFinder';
import type { KeyedBlock, Matches, SearchEntry } from './types';

/** A title with more occurrences, such as "Example", would fit any order. */
const MAX_OCCURRENCE_COUNT = 4;

interface Candidate {
  entry: SearchEntry;
  block: KeyedBlock;
}

/**
 * Matches the entries whose title occurs once in the list: on a page that the document names for
 * it, or else in list order. These matches are reliable enough to predict the other entries' pages.
 */
export async function matchDistinctTitles(
  entries: readonly SearchEntry[],
  finder: TitleFinder,
  task: Task,
): Promise<Matches> {
  const entriesByKey = groupBy(entries, (entry) => entry.title.key);
  const distinctEntries = entries.filter(({ title }) => entriesByKey.get(title.key)?.length === 1);

  // Words that repeat in the list need their number too. Example: "1.9 Notes" and "2.4 Notes".
  const entriesByWords = groupBy(entries, (entry) => entry.title.wordsKey);
  const isDistinctMatch = ({ entry: { title }, block }: Candidate): boolean =>
    block.key === title.key || entriesByWords.get(title.wordsKey)?.length === 1;

  const matches: Matches = new Map();
  await forEachInSlices(distinctEntries, task, (entry) => {
    const pages = new Set([entry.linkedPage, entry.marginPage, entry.labelledPage]);
    const block = finder.findSameWords(
      entry.title,
      [...pages].filter((page) => page !== undefined),
    );
    if (block && isDistinctMatch({ entry, block })) matches.set(entry, block);
  });
  removeOffsetOutliers(distinctEntries, matches);

  // A linked entry is not searched elsewhere yet, because its page may have a similar heading.
  const alignedEntries = distinctEntries.filter((entry) => matches.has(entry) || !entry.linkedPage);
  for (const gap of listGaps(alignedEntries, matches, finder.allPages.lastPage)) {
    const alignment = await alignGap(gap, finder, task);
    for (const { entry, block } of alignment.filter(isDistinctMatch)) matches.set(entry, block);
  }
  removeOffsetOutliers(distinctEntries, matches);
  return matches;
}

/**
 * Finds the most entries of `gap` whose titles occur in list order. Each page counts once, so that a
 * page that names many titles, such as an agenda, loses against the headings themselves.
 */
async function alignGap(gap: Gap, finder: TitleFinder, task: Task): Promise<Candidate[]> {
  const findOccurrences = await indexGap(gap, finder, task);
  // In descending order, two occurrences of one title cannot both be in an ascending subsequence.
  const candidates = gap.entries.flatMap((entry) => {
    const blocks = findOccurrences(entry.title);
    if (blocks.length > MAX_OCCURRENCE_COUNT) return [];
    return blocks.map((block) => ({ entry, block })).reverse();
  });
  const alignment = findLongestOrderedSubsequence(
    candidates,
    (first, second) => first.block.pageNumber < second.block.pageNumber,
  );

  // A title that also occurs on another page between its neighbours is ambiguous, and is left out.
  return alignment.filter(({ entry, block }, index) => {
    const firstPage = alignment[index - 1]?.block.pageNumber ?? gap.firstPage;
    const lastPage = alignment[index + 1]?.block.pageNumber ?? gap.lastPage;
    return findOccurrences(entry.title).every(
      ({ pageNumber }) =>
        pageNumber === block.pageNumber || pageNumber < firstPage || pageNumber > lastPage,
    );
  });
}

/** If most of several titles are not among the headings, as in a typewritten text, adds the paragraphs. */
async function indexGap(gap: Gap, finder: TitleFinder, task: Task): Promise<FindOccurrences> {
  const findHeadings = await finder.indexPages(gap, 'heading', task);
  const hasHeading = ({ title }: SearchEntry): boolean => findHeadings(title).length > 0;
  if (gap.entries.length === 1 || isMajority(gap.entries, hasHeading)) return findHeadings;

  const findParagraphs = await finder.indexPages(gap, 'paragraph', task);
  return (title) => {
    const headings = findHeadings(title);
    return headings.length > 0 ? headings : findParagraphs(title);
  };
}

/**
 * Removes each match whose offset from its printed page is not within those of its neighbours in the
 * page sequence. Example: of the offsets 8, 8, 31, 10, 10, the third is a chance occurrence.
 */
function removeOffsetOutliers(entries: readonly SearchEntry[], matches: Matches): void {
  const offsets = entries.flatMap((entry) => {
    const block = matches.get(entry);
    if (!block || !entry.ordinal) return [];
    const { sequence, value } = entry.ordinal;
    return { entry, sequence, offset: block.pageNumber - value };
  });
  for (const sequence of groupBy(offsets, (item) => item.sequence).values()) {
    sequence.forEach(({ entry, offset }, index) => {
      const previous = sequence[index - 1] ?? sequence[index + 1];
      const next = sequence[index + 1] ?? previous;
      const isWithin = previous && next && (offset - previous.offset) * (next.offset - offset) >= 0;
      if (!isWithin) matches.delete(entry);
    });
  }
}
