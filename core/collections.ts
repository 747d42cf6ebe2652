import type { Task } from './Task';

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** Returns the key with the greatest total weight; of equal keys, the first to reach it. */
export function findMode<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getWeight: (item: Item) => number = () => 1,
): Key | undefined {
  const weights = new Map<Key, number>();
  let mode: Key | undefined;
  let modeWeight = 0;
  for (const item of items) {
    const key = getKey(item);
    const weight = (weights.get(key) ?? 0) + getWeight(item);
    weights.set(key, weight);
    if (weight > modeWeight) {
      mode = key;
      modeWeight = weight;
    }
  }
  return mode;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for no items. */
export function getFraction<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

export function isMajority<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): boolean {
  return getFraction(items, predicate) > 0.5;
}

/** Returns the value at `fraction` of the sorted `values`, such as the median for 0.5. */
export function getQuantile(values: readonly number[], fraction: number): number | undefined {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)];
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** `Array.prototype.forEach` for a list that grows with the document. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  task: Task,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    index += 1;
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
}

/** `Array.prototype.map` for a list that grows with the document. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  task: Task,
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, task, (item, index) => results.push(convert(item, index)));
  return results;
}
