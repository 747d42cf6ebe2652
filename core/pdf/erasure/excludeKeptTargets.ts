import { forEachInSlices } from '../../collections';
import type { Bookmark } from '../../outline/bookmark';
import type { ExportOptions } from '../../outline/types';
import type { Task } from '../../Task';
import { createReferencePattern } from '../inventory/referencePattern';
import { getKeptEntries } from '../outline/formatBookmark';
import type { Erasure, ErasurePlan } from './planErasure';
import { listReachableNumbers } from './referenceGraph';

/** Returns `plan` without the objects that the exported targets of `bookmarks` still use. */
export async function excludeKeptTargets(
  plan: ErasurePlan,
  bookmarks: readonly Bookmark[],
  options: ExportOptions,
  task: Task,
): Promise<Erasure> {
  if (plan.targetObjects.length === 0) return plan;
  const pattern = createReferencePattern(1);
  const referencedNumbers = new Set<number>();
  await forEachInSlices(bookmarks, task, (bookmark) => {
    for (const match of getKeptEntries(bookmark, options)?.matchAll(pattern) ?? []) {
      referencedNumbers.add(Number(match[2]));
    }
  });
  const keptNumbers = listReachableNumbers(new Map(plan.targetObjects), referencedNumbers);
  const isErased = (objectNumber?: number | null): boolean => !keptNumbers.has(objectNumber ?? 0);

  const objectStreams = plan.objectStreams.map((stream) => ({
    ...stream,
    erasedIndexes: stream.erasedIndexes.filter((index) => isErased(stream.memberNumbers[index])),
  }));
  return {
    ranges: plan.ranges.filter((range) => isErased(range.targetNumber)),
    objectStreams: objectStreams.filter((stream) => stream.erasedIndexes.length > 0),
  };
}
