import { MAX_OUTLINE_LEVEL } from '../limits';
import { getLevelsFromNumbering } from '../numbering/getLevelsFromNumbering';
import { resolveNumberings } from '../numbering/resolveNumberings';
import { getSubtreeIds, hasChildren } from './outlineQueries';
import { relinkOutline } from './relinkOutline';
import type { Outline } from './types';

/**
 * Nests the items, with their descendants, by their numbering. A numbered item goes beside the
 * previous one of its series, or else under the one that contains it, even if those are not in
 * `itemIds`. An unnumbered item stays under its parent. No other item changes its level or parent.
 */
export function setLevelsFromNumbering(outline: Outline, itemIds: ReadonlySet<string>): Outline {
  const subtreeIds = getSubtreeIds(outline, itemIds);
  const titles = outline.map(({ title }) => title);
  const numberings = resolveNumberings(titles);
  const depths = getLevelsFromNumbering(titles, new Set(), numberings);
  const minLevels = listMinLevels(outline, subtreeIds);

  /** The new level of the latest numbered item at each depth of the numbering. */
  const levelByDepth: number[] = [];
  const newLevelByOldLevel = [0];
  let previousLevel = 0;
  const nodes = outline.map((node, index) => {
    const depth = depths[index] ?? 1;
    const isNumbered = numberings[index] !== null;
    let { level } = node;
    if (subtreeIds.has(node.id)) {
      const levelUnderParent = (newLevelByOldLevel[node.level - 1] ?? 0) + 1;
      const containerLevel = levelByDepth[depth - 1];
      const nestedLevel = containerLevel === undefined ? levelUnderParent : containerLevel + 1;
      if (isNumbered) level = levelByDepth[depth] ?? nestedLevel;
      else if (hasChildren(outline, index)) level = levelUnderParent;
      else level = Math.max(levelUnderParent, nestedLevel);
      level = Math.max(level, minLevels[index] ?? 1);
      level = Math.min(level, previousLevel + 1, MAX_OUTLINE_LEVEL);
    }
    if (isNumbered) {
      levelByDepth.length = depth;
      levelByDepth.push(level);
    }
    newLevelByOldLevel[node.level] = level;
    previousLevel = level;
    return level === node.level ? node : { ...node, level, hasLevelJump: undefined };
  });
  return relinkOutline(nodes);
}

/** Returns the level of the next item outside `subtreeIds`, which a shallower item would adopt. */
function listMinLevels(outline: Outline, subtreeIds: ReadonlySet<string>): number[] {
  let minLevel = 1;
  const reversedLevels = outline.toReversed().map(({ id, level }) => {
    if (!subtreeIds.has(id)) minLevel = level;
    return minLevel;
  });
  return reversedLevels.reverse();
}
