import { findReviewFlags } from '../pageMapping/findReviewFlags';
import { isLinkRow } from './getCheckedEntries';
import { mapProposalPages } from './mapProposalPages';
import { getLevelsFromRanks } from './ranks';
import { type CorrectedEntries, getActiveGroupIds, reduceCorrections } from './reduceCorrections';
import type { Correction, GroupedEntries, ReviewRow } from './types';

export interface CorrectedProposal extends CorrectedEntries {
  /** One per entry. */
  levels: readonly number[];
  /** The entries within the level limit. */
  rows: readonly ReviewRow[];
}

/** Returns what Review displays after `corrections`, for a document of `pageCount` pages. */
export function applyCorrections(
  proposal: GroupedEntries,
  corrections: readonly Correction[],
  pageCount: number,
): CorrectedProposal {
  const corrected = reduceCorrections(proposal, corrections);
  const { entries, checkedOrders } = corrected;
  const maxLevel = corrected.maxLevel ?? Infinity;
  const levels = getLevelsFromRanks(entries, getActiveGroupIds(corrected));
  const pages = mapProposalPages(corrected, levels);
  const rows = entries.map((entry, index): ReviewRow => ({
    entry,
    level: levels[index] ?? 1,
    page: pages[index] ?? entry.guess,
    isChecked: checkedOrders.has(entry.order),
    flag: undefined,
  }));
  const flags = findReviewFlags(pages, pageCount, (_, index) => {
    const row = rows[index];
    return row !== undefined && row.isChecked && row.level <= maxLevel && !isLinkRow(row);
  });
  rows.forEach((row, index) => {
    row.flag = flags.get(index);
  });
  return { ...corrected, levels, rows: rows.filter((row) => row.level <= maxLevel) };
}
