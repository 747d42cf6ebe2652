import type { LevelDirection, ProposalEntry } from './types';

type RankedEntry = Pick<ProposalEntry, 'groupId' | 'rank'>;

/**
 * Returns each entry's level. Its parent is the nearest preceding entry with a lower rank, among
 * `activeGroupIds`. An entry of another group gets the level that it would have, but no children.
 */
export function getLevelsFromRanks(
  entries: readonly RankedEntry[],
  activeGroupIds: ReadonlySet<string>,
): number[] {
  const ancestorRanks: number[] = [];
  return entries.map(({ groupId, rank }) => {
    const ancestorCount = ancestorRanks.findLastIndex((ancestorRank) => ancestorRank < rank) + 1;
    if (activeGroupIds.has(groupId)) {
      ancestorRanks.length = ancestorCount;
      ancestorRanks.push(rank);
    }
    return ancestorCount + 1;
  });
}

/**
 * Returns ranks that move each entry of `groupId` by one level, with its descendants. Up makes it
 * a sibling of its parent. Down makes it a child of the preceding sibling from another group. An
 * entry without such a parent or sibling keeps its rank.
 */
export function getMovedRanks(
  entries: readonly RankedEntry[],
  activeGroupIds: ReadonlySet<string>,
  groupId: string,
  direction: LevelDirection,
): number[] {
  const levels = getLevelsFromRanks(entries, activeGroupIds);
  /** By level, the ranks on the path to the last entry outside the moved subtrees. */
  const pathRanks: number[] = [];
  let subtree: { level: number; rankOffset: number } | null = null;

  function getRootRank(rank: number, level: number): number {
    if (direction === 'up') return pathRanks[level - 2] ?? rank;
    const siblingRank = pathRanks[level - 1];
    if (siblingRank === undefined) return rank;
    return pathRanks[level] ?? siblingRank + 1;
  }

  return entries.map((entry, index) => {
    const level = levels[index] ?? 1;
    if (subtree !== null && level > subtree.level) return entry.rank + subtree.rankOffset;
    if (entry.groupId === groupId) {
      const rank = getRootRank(entry.rank, level);
      subtree = { level, rankOffset: rank - entry.rank };
      return rank;
    }
    if (activeGroupIds.has(entry.groupId)) {
      subtree = null;
      pathRanks.length = level - 1;
      pathRanks.push(entry.rank);
    }
    return entry.rank;
  });
}
