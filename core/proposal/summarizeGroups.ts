import type { GroupDescription } from '../detection/groupTypes';
import type { CorrectedEntries } from './reduceCorrections';
import type { LevelDirection } from './types';

const SAMPLE_TITLE_COUNT = 3;

export interface GroupSummary {
  groupId: string;
  description: GroupDescription;
  entryCount: number;
  checkedCount: number;
  sampleTitles: string[];
  minLevel: number;
  maxLevel: number;
  /** Whether `getMovedRanks` would move any of its entries. */
  canMove: Record<LevelDirection, boolean>;
}

/** Returns a summary of each heading group that has entries. `levels` has one value per entry. */
export function summarizeGroups(
  { groups, entries, checkedOrders }: CorrectedEntries,
  activeGroupIds: ReadonlySet<string>,
  levels: readonly number[],
): GroupSummary[] {
  const summaryById = new Map<string, GroupSummary>();
  for (const { id, description } of groups) {
    if (description !== null) summaryById.set(id, createEmptySummary(id, description));
  }
  /** By level, the groups on the path to the previous entry of an active group. */
  const pathGroupIds: string[] = [];

  entries.forEach(({ groupId, order, title }, index) => {
    const summary = summaryById.get(groupId);
    if (summary === undefined) return;
    const level = levels[index] ?? 1;
    summary.entryCount += 1;
    if (checkedOrders.has(order)) summary.checkedCount += 1;
    if (summary.entryCount <= SAMPLE_TITLE_COUNT) summary.sampleTitles.push(title);
    if (level < summary.minLevel) summary.minLevel = level;
    if (level > summary.maxLevel) summary.maxLevel = level;
    if (!activeGroupIds.has(groupId)) return;

    const siblingGroupId = pathGroupIds[level - 1] ?? groupId;
    pathGroupIds.length = level - 1;
    if (!pathGroupIds.includes(groupId)) {
      summary.canMove.up ||= level > 1;
      summary.canMove.down ||= siblingGroupId !== groupId;
    }
    pathGroupIds.push(groupId);
  });
  return [...summaryById.values()].filter(({ entryCount }) => entryCount > 0);
}

function createEmptySummary(groupId: string, description: GroupDescription): GroupSummary {
  return {
    groupId,
    description,
    entryCount: 0,
    checkedCount: 0,
    sampleTitles: [],
    minLevel: Infinity,
    maxLevel: 0,
    canMove: { up: false, down: false },
  };
}
