import { applyAnchors } from '../pageMapping/applyAnchors';
import { applyPhysicalPages } from '../pageMapping/applyPhysicalPages';
import { countMovableEntries } from '../pageMapping/countMovableEntries';
import { findReviewFlags } from '../pageMapping/findReviewFlags';
import type { Anchor, Anchors, MappedEntry } from '../pageMapping/types';
import { isLinkRow } from './getCheckedEntries';
import { getLevelsFromRanks } from './ranks';
import { type CorrectedEntries, getActiveGroupIds, reduceCorrections } from './reduceCorrections';
import { type GroupSummary, summarizeGroups } from './summarizeGroups';
import type { Correction, GroupedEntries, ReviewRow } from './types';

export interface CorrectedProposal extends CorrectedEntries {
  /** One per entry, with its level and its page before the anchors. */
  guesses: readonly MappedEntry[];
  /** The entries within the level limit. */
  rows: readonly ReviewRow[];
  groupSummaries: readonly GroupSummary[];
}

/** Returns what Review displays after `corrections`, for a document of `pageCount` pages. */
export function applyCorrections(
  proposal: GroupedEntries,
  corrections: readonly Correction[],
  pageCount: number,
): CorrectedProposal {
  const corrected = reduceCorrections(proposal, corrections);
  const maxLevel = corrected.maxLevel ?? Infinity;
  const activeGroupIds = getActiveGroupIds(corrected);
  const levels = getLevelsFromRanks(corrected.entries, activeGroupIds);
  const guesses = getGuesses(corrected, levels);
  const pages = applyAnchors(guesses, getAnchorsByIndex(corrected));

  const rows = corrected.entries.map((entry, index): ReviewRow => ({
    entry,
    level: levels[index] ?? 1,
    page: pages[index] ?? entry.guess,
    isChecked: corrected.checkedOrders.has(entry.order),
    isGroupActive: activeGroupIds.has(entry.groupId),
    flag: undefined,
  }));
  const flags = findReviewFlags(pages, pageCount, (_, index) => {
    const row = rows[index];
    return row !== undefined && row.isChecked && row.level <= maxLevel && !isLinkRow(row);
  });
  rows.forEach((row, index) => {
    row.flag = flags.get(index);
  });

  return {
    ...corrected,
    guesses,
    rows: rows.filter((row) => row.level <= maxLevel),
    groupSummaries: summarizeGroups(corrected, activeGroupIds, levels),
  };
}

/** Applies `countMovableEntries` to the entry with `order`. */
export function countMovableRows(
  corrected: CorrectedProposal,
  order: number,
): ReturnType<typeof countMovableEntries> {
  const index = corrected.entries.findIndex((entry) => entry.order === order);
  return countMovableEntries(corrected.guesses, getAnchorsByIndex(corrected), index);
}

function getGuesses(
  { entries, hasPhysicalPages }: CorrectedEntries,
  levels: readonly number[],
): MappedEntry[] {
  // Without a JIT, listing the members is several times faster than spreading `guess`.
  const guesses = entries.map(({ title, guess }, index) => ({
    level: levels[index] ?? 1,
    title,
    printedPage: guess.printedPage,
    pageNumber: guess.pageNumber,
    destinationTop: guess.destinationTop,
    basis: guess.basis,
  }));
  return hasPhysicalPages ? applyPhysicalPages(guesses) : guesses;
}

function getAnchorsByIndex({ entries, anchorByOrder }: CorrectedEntries): Anchors {
  const anchors = new Map<number, Anchor>();
  entries.forEach(({ order }, index) => {
    const anchor = anchorByOrder.get(order);
    if (anchor) anchors.set(index, anchor);
  });
  return anchors;
}
