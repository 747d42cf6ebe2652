import { getAncestorIds } from '../outlineQueries';
import type { Outline } from '../types';

const LAST_NUMBER = /\d{1,9}(?=\D*$)/;

/**
 * Returns `count` prefixes like `firstPrefix`, whose last number counts up and keeps its zero
 * padding. Example: "Tab 09 –" and then "Tab 10 –". A prefix without a number repeats.
 */
export function createSequentialNumbers(firstPrefix: string, count: number): string[] {
  const match = LAST_NUMBER.exec(firstPrefix);
  if (match === null) return new Array<string>(count).fill(firstPrefix);
  const [digits] = match;
  const firstValue = Number(digits);
  const label = firstPrefix.slice(0, match.index);
  const separator = firstPrefix.slice(match.index + digits.length);
  return Array.from(
    { length: count },
    (_, index) => label + String(firstValue + index).padStart(digits.length, '0') + separator,
  );
}

/**
 * Returns "1", "1.1" and so on for the items in `itemIds`, in outline order. Their ancestors are
 * counted too, so a section keeps its chapter's number if only the sections are numbered.
 */
export function createNestedNumbers(outline: Outline, itemIds: ReadonlySet<string>): string[] {
  const ancestorIds = getAncestorIds(outline, itemIds);
  const counters: number[] = [];
  const numbers: string[] = [];
  for (const { id, level } of outline) {
    if (!itemIds.has(id) && !ancestorIds.has(id)) continue;
    counters.length = level;
    counters[level - 1] = (counters[level - 1] ?? 0) + 1;
    if (itemIds.has(id)) numbers.push(counters.join('.'));
  }
  return numbers;
}
