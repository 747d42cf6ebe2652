import { MAX_OUTLINE_LEVEL } from '../limits';
import { copyBookmark } from './bookmark';
import { normalizeTitle } from './normalizeTitle';
import { relinkOutline } from './relinkOutline';
import type { OutlineEntry, OutlineNode } from './types';

/**
 * Gives each entry an ID and a parent: the nearest preceding entry with a lower level. An entry
 * that is more than one level below that parent gets `hasLevelJump`.
 */
export function buildItemsFromEntries(
  entries: readonly OutlineEntry[],
  draftId: string,
  createId: () => string,
): OutlineNode[] {
  return relinkOutline(buildUnlinkedItems(entries, draftId, createId));
}

/** The same without `parentId` and `position`, for a command that sets them when it inserts. */
export function buildUnlinkedItems(
  entries: readonly OutlineEntry[],
  draftId: string,
  createId: () => string,
): OutlineNode[] {
  const ancestorLevels: number[] = [];
  return entries.map((entry): OutlineNode => {
    while ((ancestorLevels.at(-1) ?? -Infinity) >= entry.level) ancestorLevels.pop();
    const hasLevelJump = entry.level > (ancestorLevels.at(-1) ?? 0) + 1;
    ancestorLevels.push(entry.level);
    return {
      id: createId(),
      draftId,
      parentId: null,
      position: 0,
      level: Math.min(ancestorLevels.length, MAX_OUTLINE_LEVEL),
      collapsed: entry.collapsed ?? false,
      hasLevelJump: hasLevelJump ? true : undefined,
      ...copyBookmark(entry),
      title: normalizeTitle(entry.title),
    };
  });
}
