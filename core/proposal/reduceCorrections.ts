import type { Anchor } from '../pageMapping/types';
import { getLevelsFromRanks, getMovedRanks } from './ranks';
import type { Correction, GroupedEntries, LevelDirection, ProposalEntry } from './types';

/** A proposal's groups and entries with the user's choices, before pages and levels are derived. */
export interface CorrectedEntries extends GroupedEntries {
  entries: ProposalEntry[];
  checkedOrders: Set<number>;
  anchorByOrder: Map<number, Anchor>;
  maxLevel: number | null;
  hasPhysicalPages: boolean;
}

export function reduceCorrections(
  { groups, entries }: GroupedEntries,
  corrections: readonly Correction[],
): CorrectedEntries {
  const state: CorrectedEntries = {
    groups,
    entries: [...entries],
    checkedOrders: new Set(),
    anchorByOrder: new Map(),
    maxLevel: null,
    hasPhysicalPages: false,
  };
  for (const group of groups) if (group.isSelected) checkGroup(state, group.id, true);
  for (const correction of corrections) applyCorrection(state, correction);
  return state;
}

/** Returns the IDs of the groups that have a checked entry. */
export function getActiveGroupIds({ entries, checkedOrders }: CorrectedEntries): Set<string> {
  const groupIds = new Set<string>();
  for (const entry of entries) if (checkedOrders.has(entry.order)) groupIds.add(entry.groupId);
  return groupIds;
}

function applyCorrection(state: CorrectedEntries, correction: Correction): void {
  switch (correction.kind) {
    case 'checkEntries':
      for (const order of correction.orders) checkEntry(state, order, correction.isChecked);
      break;
    case 'checkGroup':
      checkGroup(state, correction.groupId, correction.isChecked);
      break;
    case 'include':
      includeEntries(state, correction);
      break;
    case 'moveGroup':
      moveGroup(state, correction.groupId, correction.direction);
      break;
    case 'maxLevel':
      state.maxLevel = correction.level;
      break;
    case 'setTitle':
      setTitle(state, correction.order, correction.title);
      break;
    case 'setAnchor':
      if (correction.anchor === null) state.anchorByOrder.delete(correction.order);
      else state.anchorByOrder.set(correction.order, correction.anchor);
      break;
    case 'physicalPages':
      state.hasPhysicalPages = correction.isEnabled;
      break;
  }
}

function checkEntry(state: CorrectedEntries, order: number, isChecked: boolean): void {
  if (isChecked) state.checkedOrders.add(order);
  else state.checkedOrders.delete(order);
}

function checkGroup(state: CorrectedEntries, groupId: string, isChecked: boolean): void {
  for (const entry of state.entries) {
    if (entry.groupId === groupId) checkEntry(state, entry.order, isChecked);
  }
  if (isChecked) revealGroup(state, groupId);
}

/** An added entry replaces an unchecked one with its `order`. A checked one stays in its group. */
function includeEntries(state: CorrectedEntries, added: GroupedEntries): void {
  const entryByOrder = new Map(state.entries.map((entry) => [entry.order, entry]));
  for (const entry of added.entries) {
    const isInSameGroup = entryByOrder.get(entry.order)?.groupId === entry.groupId;
    if (!isInSameGroup && !state.checkedOrders.has(entry.order)) {
      entryByOrder.set(entry.order, entry);
    }
  }
  state.entries = [...entryByOrder.values()].sort((first, second) => first.order - second.order);
  for (const group of added.groups) {
    if (!state.groups.some(({ id }) => id === group.id)) state.groups = [...state.groups, group];
    checkGroup(state, group.id, true);
  }
}

function moveGroup(state: CorrectedEntries, groupId: string, direction: LevelDirection): void {
  const ranks = getMovedRanks(state.entries, getActiveGroupIds(state), groupId, direction);
  state.entries = state.entries.map((entry, index) => {
    const rank = ranks[index] ?? entry.rank;
    return rank === entry.rank ? entry : { ...entry, rank };
  });
  revealGroup(state, groupId);
}

function setTitle({ entries }: CorrectedEntries, order: number, title: string): void {
  const index = entries.findIndex((entry) => entry.order === order);
  const entry = entries[index];
  if (entry) entries[index] = { ...entry, title };
}

/** Raises a level limit that hides every entry of the group. */
function revealGroup(state: CorrectedEntries, groupId: string): void {
  if (state.maxLevel === null) return;
  const topLevel = getLevelsFromRanks(state.entries, getActiveGroupIds(state))
    .filter((_, index) => state.entries[index]?.groupId === groupId)
    .reduce((minLevel, level) => Math.min(minLevel, level), Infinity);
  if (Number.isFinite(topLevel)) state.maxLevel = Math.max(state.maxLevel, topLevel);
}
