import type { Task } from '../../Task';
import { findMode, mapInSlices } from '../../collections';
import type { HeadingIndex } from './HeadingIndex';
import type { ContentsEntry } from './types';

/** A title with more occurrences, such as "Exercises", would support any offset. */
const MAX_OCCURRENCE_COUNT = 4;
/** The number of entries on each side that vote on an entry's offset. */
const NEIGHBOUR_COUNT = 5;

/**
 * Returns each entry's offset from printed to physical page, if the headings of two nearby entries
 * agree on one. This needs no page numbers in the margins.
 */
export async function findOffsetsByTitle(
  entries: readonly ContentsEntry[],
  headingIndex: HeadingIndex,
  task: Task,
): Promise<(number | undefined)[]> {
  const votes = await mapInSlices(entries, task, (entry) => ({
    sequence: entry.ordinal?.sequence,
    offsets: findPossibleOffsets(entry, headingIndex),
  }));

  return mapInSlices(votes, task, (vote, index) => {
    const agreedOffsets = votes
      .slice(Math.max(index - NEIGHBOUR_COUNT, 0), index + NEIGHBOUR_COUNT + 1)
      .flatMap(({ sequence, offsets }) => (sequence === vote.sequence ? offsets : []))
      .filter((offset, position, offsets) => offsets.indexOf(offset) < position);
    const ownOffsets = agreedOffsets.filter((offset) => vote.offsets.includes(offset));
    return findMode(ownOffsets.length > 0 ? ownOffsets : agreedOffsets, (offset) => offset);
  });
}

function findPossibleOffsets(entry: ContentsEntry, headingIndex: HeadingIndex): number[] {
  const { ordinal } = entry;
  const headings = headingIndex.findByTitle(entry);
  if (!ordinal || headings.length > MAX_OCCURRENCE_COUNT) return [];
  return [...new Set(headings.map((heading) => heading.pageNumber - ordinal.value))];
}
