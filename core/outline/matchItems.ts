import { groupBy } from '../collections';
import type { Outline, OutlineEntry, OutlineNode } from './types';

/** Returns null for an item that cannot match by this key. */
type KeyFunction = (entry: OutlineEntry) => string | null;

/** Returns a key that is equal only for the same `value` on the same page. */
export function createPageKey({ target }: OutlineEntry, value: string | number): string {
  return `${target.kind === 'page' ? target.pageNumber : ''} ${value}`;
}

export function getPageAndTitleKey(entry: OutlineEntry): string {
  return createPageKey(entry, entry.title);
}

/**
 * Maps `entries` to items of `outline`, one to one. Each key function, in turn, pairs
 * the items that are still unmatched and have equal keys, in list order.
 */
export function matchItems(
  entries: readonly OutlineEntry[],
  outline: Outline,
  keyFunctions: readonly KeyFunction[],
): Map<OutlineEntry, OutlineNode> {
  const matches = new Map<OutlineEntry, OutlineNode>();
  let unmatchedEntries = entries;
  const unmatchedNodes = new Set(outline.toReversed());
  for (const getKey of keyFunctions) {
    if (unmatchedEntries.length === 0 || unmatchedNodes.size === 0) break;
    const candidatesByKey = groupBy([...unmatchedNodes], getKey);
    candidatesByKey.delete(null);
    unmatchedEntries.forEach((entry) => {
      const match = candidatesByKey.get(getKey(entry))?.pop();
      if (match === undefined) return;
      matches.set(entry, match);
      unmatchedNodes.delete(match);
    });
    unmatchedEntries = unmatchedEntries.filter((entry) => !matches.has(entry));
  }
  return matches;
}
