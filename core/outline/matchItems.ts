import { appendToGroup } from '../collections';
import { getPageNumber } from './bookmark';
import type { Outline, OutlineEntry, OutlineNode } from './types';

/** Returns null for an item that cannot match by this key. */
type KeyFunction = (entry: OutlineEntry) => string | null;

export function getPageAndTitleKey(entry: OutlineEntry): string {
  return [getPageNumber(entry), entry.title].join('\n');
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
  const unmatchedNodes = new Set(outline.toReversed());
  for (const getKey of keyFunctions) {
    if (matches.size === entries.length || unmatchedNodes.size === 0) break;
    const candidatesByKey = new Map<string | null, OutlineNode[]>();
    for (const node of unmatchedNodes) appendToGroup(candidatesByKey, getKey(node), node);
    candidatesByKey.delete(null);

    for (const entry of entries) {
      const match = matches.has(entry) ? undefined : candidatesByKey.get(getKey(entry))?.pop();
      if (match === undefined) continue;
      matches.set(entry, match);
      unmatchedNodes.delete(match);
    }
  }
  return matches;
}
