/**
 * Builds a detection's proposal from rows of `[groupId, rank, title]`, one per page. The groups in
 * `selectedGroupIds` start checked.
 */
export function buildProposal(rows, selectedGroupIds) {
  const groupIds = [...new Set(rows.map(([groupId]) => groupId))];
  return {
    source: { kind: 'detection' },
    skippedLines: [],
    groups: groupIds.map((id) => ({
      id,
      description: { kind: 'series', pattern: `${id} …` },
      isSelected: selectedGroupIds.includes(id),
    })),
    entries: rows.map(([groupId, rank, title], order) => ({
      order,
      groupId,
      rank,
      title,
      guess: { pageNumber: order + 1, printedPage: null, basis: 'title' },
    })),
  };
}

export const RULE_BOOK_ROWS = [
  ['Part', 10, 'Part I'],
  ['Rule', 30, 'Rule 1'],
  ['Part', 10, 'Part II'],
  ['Chapter', 20, 'Chapter 1'],
  ['Rule', 30, 'Rule 2'],
  ['Rule', 30, 'Rule 3'],
];
