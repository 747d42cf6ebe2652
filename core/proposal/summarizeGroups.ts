import type { GroupDescription } from '../detection/groupTypes';
import type { CorrectedProposal } from './applyCorrections';
import { getMovedRanks } from './ranks';
import { getActiveGroupIds } from './reduceCorrections';
import type { LevelDirection } from './types';

const SAMPLE_TITLE_COUNT = 3;

export interface GroupSummary {
  groupId: string;
  description: GroupDescription;
  entryCount: number;
  checkedCount: number;
  sampleTitles: string[];
  /** The level of its shallowest entry. */
  level: number;
}

/** Returns a summary of each heading group that has entries, in the proposal's order. */
export function summarizeGroups(corrected: CorrectedProposal): GroupSummary[] {
  const summaryById = new Map<string, GroupSummary>();
  for (const { id: groupId, description } of corrected.groups) {
    if (description === null) continue;
    summaryById.set(groupId, {
      groupId,
      description,
      entryCount: 0,
      checkedCount: 0,
      sampleTitles: [],
      level: Infinity,
    });
  }
  corrected.entries.forEach(({ groupId, order, title }, index) => {
    const summary = summaryById.get(groupId);
    if (summary === undefined) return;
    summary.entryCount += 1;
    if (corrected.checkedOrders.has(order)) summary.checkedCount += 1;
    if (summary.entryCount <= SAMPLE_TITLE_COUNT) summary.sampleTitles.push(title);
    summary.level = Math.min(summary.level, corrected.levels[index] ?? 1);
  });
  return [...summaryById.values()].filter(({ entryCount }) => entryCount > 0);
}

/** Returns whether a `moveGroup` correction would change the level of any entry. */
export function canMoveGroup(
  corrected: CorrectedProposal,
  groupId: string,
  direction: LevelDirection,
): boolean {
  const { entries } = corrected;
  return getMovedRanks(entries, getActiveGroupIds(corrected), groupId, direction).some(
    (rank, index) => rank !== entries[index]?.rank,
  );
}
