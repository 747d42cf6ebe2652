import type { Task } from '../Task';
import { mapInSlices } from '../collections';

/** How a section relates to an earlier one: inside it, beside it, or at some higher level. */
export type Relation = 'child' | 'sibling' | 'outside';

export type GetRelation<Item> = (earlier: Item, item: Item) => Relation;

/** Converts a comparison, which is positive if the earlier section ranks higher. */
export function toRelation(rankOrder: number): Relation {
  if (rankOrder === 0) return 'sibling';
  return rankOrder > 0 ? 'child' : 'outside';
}

/** Returns the 1-based level of each of `items`, which are in reading order. */
export function assignLevels<Item>(
  items: readonly Item[],
  getRelation: GetRelation<Item>,
  task: Task,
): Promise<number[]> {
  const path: Item[] = [];
  return mapInSlices(items, task, (item) => {
    closeSections(path, item, getRelation);
    return path.push(item);
  });
}

/** Shortens `path`, the previous item and its ancestors, to the ancestors of `item`. */
export function closeSections<Item>(
  path: Item[],
  item: Item,
  getRelation: GetRelation<Item>,
): void {
  for (let earlier = path.at(-1); earlier !== undefined; earlier = path.at(-1)) {
    const relation = getRelation(earlier, item);
    if (relation === 'child') return;
    path.pop();
    if (relation === 'sibling') return;
  }
}
