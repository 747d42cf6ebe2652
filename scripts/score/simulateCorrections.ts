import { groupBy } from '@/core/collections';
import type { UserAction } from '@/dev/cli/detectCommand';

import { matchItems, type Score, type ScoredItem, scoreOutline } from './scoreOutline';

const EXAMPLE_COUNT = 2;
const LEVEL_LIMITS = [1, 2, 3];
const NUMBERING = /^\D{0,14}\d+([.-]\d+)*/;

/**
 * Returns the score after a user who knows `expected` has made at most `maxCount` corrections. For
 * each one, the user tries a few missing items, unexpected items and level limits, and keeps the best.
 */
export async function simulateCorrections(
  detect: (actions: readonly UserAction[]) => Promise<ScoredItem[]>,
  expected: readonly ScoredItem[],
  maxCount: number,
): Promise<Score> {
  const firstOutline = await detect([]);
  let best = {
    actions: [] as UserAction[],
    outline: firstOutline,
    score: scoreOutline(firstOutline, expected),
  };
  for (let count = 0; count < maxCount && best.actions.length === count; count += 1) {
    const previousActions = best.actions;
    for (const action of listActions(best.outline, expected)) {
      const actions = [...previousActions, action];
      const outline = await detect(actions);
      const score = scoreOutline(outline, expected);
      if (score.f1 > best.score.f1) best = { actions, outline, score };
    }
  }
  return best.score;
}

function listActions(actual: readonly ScoredItem[], expected: readonly ScoredItem[]): UserAction[] {
  const matches = matchItems(actual, expected);
  const foundItems = new Set(matches.values());
  const missingItems = expected.filter((item) => !foundItems.has(item));
  const unexpectedItems = actual.filter((item) => !matches.has(item));
  return [
    ...selectExamples(missingItems).map((item) => ({ ...item, kind: 'include' as const })),
    ...selectExamples(unexpectedItems).map((item) => ({ ...item, kind: 'exclude' as const })),
    ...LEVEL_LIMITS.map((level) => ({ kind: 'maxLevel' as const, level })),
  ];
}

/** Groups `items` by level and numbering, and returns the middle item of the largest groups. */
function selectExamples(items: readonly ScoredItem[]): ScoredItem[] {
  const getKey = ({ level, title }: ScoredItem): string =>
    `${level} ${NUMBERING.exec(title)?.[0].replace(/\d+/g, '0') ?? ''}`;
  return [
    ...groupBy(
      items.filter((item) => item.pageNumber !== null),
      getKey,
    ).values(),
  ]
    .sort((first, second) => second.length - first.length)
    .slice(0, EXAMPLE_COUNT)
    .flatMap((group) => group[Math.floor(group.length / 2)] ?? []);
}
