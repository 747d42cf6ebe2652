import type { Task } from '../../Task';
import { forEachInSlices } from '../../collections';
import { getCounters, isNamedDivision } from '../sectionNumbers';
import type { Heading } from './types';

/**
 * Returns the headings whose numbers belong to a sequence: "2.3" after "2.2" or before "2.3.1", but
 * not the "2.5" of "2.5 million".
 */
export async function findNumberedHeadings(
  headings: readonly Heading[],
  task: Task,
): Promise<Set<Heading>> {
  const numberedHeadings = new Set<Heading>();
  const latestByNumber = new Map<string, Heading>();
  await forEachInSlices(headings, task, (heading) => {
    const { ownKeys, predecessorKeys } = getSequenceKeys(heading);
    for (const key of predecessorKeys) {
      const predecessor = latestByNumber.get(key);
      if (predecessor) numberedHeadings.add(predecessor).add(heading);
    }
    for (const key of ownKeys) latestByNumber.set(key, heading);
  });
  return numberedHeadings;
}

function getSequenceKeys({ numbering, style }: Heading): {
  ownKeys: string[];
  predecessorKeys: string[];
} {
  if (!numbering) return { ownKeys: [], predecessorKeys: [] };
  const counters = getCounters(numbering);
  const sectionKey = counters.join('.');
  const lastCounter = counters.at(-1) ?? 0;

  if (numbering.kind === 'decimal') {
    const parentKey = counters.slice(0, -1).join('.');
    // One sibling may have been missed.
    const siblingKeys = [1, 2].map((distance) => `${parentKey}.${lastCounter - distance}`);
    return {
      ownKeys: [sectionKey],
      predecessorKeys: lastCounter <= 1 ? [parentKey, ...siblingKeys] : siblingKeys,
    };
  }
  const seriesKey = `${numbering.style} ${style.fontName}`;
  // "Chapter Two" and "§ 12a" have no counter to compare, but their word is evidence enough.
  if (isNamedDivision(numbering)) {
    return { ownKeys: [sectionKey, seriesKey], predecessorKeys: [seriesKey] };
  }
  return {
    ownKeys: [sectionKey, `${seriesKey} ${lastCounter}`],
    predecessorKeys: [`${seriesKey} ${lastCounter - 1}`],
  };
}
