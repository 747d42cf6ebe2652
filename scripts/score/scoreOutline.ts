import { diffChars } from 'diff';

import { getFraction, groupBy } from '@/core/collections';

export interface ScoredItem {
  level: number;
  title: string;
  pageNumber: number | null;
}

export interface Score {
  f1: number;
  /** The fraction of matched items whose nearest matched ancestor is the same in both outlines. */
  nesting: number;
}

const MIN_TITLE_SIMILARITY = 0.85;
/** The scorer shares no title logic with detection, so that a change there cannot raise a score. */
const LEADING_NUMBERING = /^([\p{L}\p{N}]+\s+)?(\p{Nd}+|[ivxlc]+|[a-z])([.-]\p{Nd}+)*[.:)]?\s+/u;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/gu;

export function scoreOutline(
  actual: readonly ScoredItem[],
  expected: readonly ScoredItem[],
): Score {
  const matches = matchItems(actual, expected);
  const actualParents = findMatchedParents(actual, new Set(matches.keys()));
  const expectedParents = findMatchedParents(expected, new Set(matches.values()));
  return {
    f1: matches.size === 0 ? 0 : (2 * matches.size) / (actual.length + expected.length),
    nesting: getFraction([...matches], ([item, expectedItem]) => {
      const parent = actualParents.get(item);
      return (parent && matches.get(parent)) === expectedParents.get(expectedItem);
    }),
  };
}

/** Pairs items of equal page and similar title, one to one, the most similar first. */
export function matchItems(
  actual: readonly ScoredItem[],
  expected: readonly ScoredItem[],
): Map<ScoredItem, ScoredItem> {
  const expectedByPage = groupBy(expected, (item) => item.pageNumber);
  const pairs = actual
    .flatMap((item) =>
      (expectedByPage.get(item.pageNumber) ?? []).map((expectedItem) => ({
        item,
        expectedItem,
        similarity: getTitleSimilarity(item.title, expectedItem.title),
      })),
    )
    .filter(({ similarity }) => similarity >= MIN_TITLE_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);

  const matches = new Map<ScoredItem, ScoredItem>();
  const unmatchedItems = new Set(expected);
  for (const { item, expectedItem } of pairs) {
    if (!matches.has(item) && unmatchedItems.delete(expectedItem)) matches.set(item, expectedItem);
  }
  return matches;
}

/** Returns the fraction of characters in common, ignoring case, punctuation and numbering. */
function getTitleSimilarity(first: string, second: string): number {
  const similarities = listTitleKeys(first).flatMap((firstKey) =>
    listTitleKeys(second).map((secondKey) => {
      const commonLength = diffChars(firstKey, secondKey)
        .filter(({ added, removed }) => !added && !removed)
        .reduce((length, { value }) => length + value.length, 0);
      return (2 * commonLength) / (firstKey.length + secondKey.length);
    }),
  );
  return Math.max(0, ...similarities);
}

function listTitleKeys(title: string): string[] {
  const text = title.normalize('NFKC').toLowerCase().trim();
  return [...new Set([text, text.replace(LEADING_NUMBERING, '')])]
    .map((key) => key.replace(NON_ALPHANUMERIC, ''))
    .filter((key) => key !== '');
}

function findMatchedParents(
  outline: readonly ScoredItem[],
  matchedItems: ReadonlySet<ScoredItem>,
): Map<ScoredItem, ScoredItem | undefined> {
  const parents = new Map<ScoredItem, ScoredItem | undefined>();
  const path: ScoredItem[] = [];
  for (const item of outline) {
    while ((path.at(-1)?.level ?? 0) >= item.level) path.pop();
    parents.set(
      item,
      path.findLast((ancestor) => matchedItems.has(ancestor)),
    );
    path.push(item);
  }
  return parents;
}
