/** Typing errors and a second volume cause a few steps back; an alphabetical list has many. */
const MAX_BACKWARD_STEP_COUNT = 2;
const MAX_BACKWARD_STEP_FRACTION = 0.25;

/** Whether a list with these `pageNumbers` is meant to be in page order. */
export function isOrderedByPage(pageNumbers: readonly number[]): boolean {
  const backwardSteps = pageNumbers.filter(
    (page, index) => page < (pageNumbers[index - 1] ?? page),
  );
  return (
    backwardSteps.length <=
    Math.max(MAX_BACKWARD_STEP_COUNT, MAX_BACKWARD_STEP_FRACTION * pageNumbers.length)
  );
}

/** Binary search: returns the length of the prefix of `items` for which `isInPrefix` holds. */
export function findPartitionPoint<Item>(
  items: readonly Item[],
  isInPrefix: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isInPrefix(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface SubsequenceNode<Item> {
  item: Item;
  previous: SubsequenceNode<Item> | undefined;
}

/**
 * Returns a longest subsequence of `items` in which every item `canPrecede` the next. Where there
 * are several, it takes the later items.
 */
export function findLongestOrderedSubsequence<Item>(
  items: readonly Item[],
  canPrecede: (first: Item, second: Item) => boolean,
): Item[] {
  // `tails[n]` ends the subsequence of n + 1 items that is easiest to extend.
  const tails: SubsequenceNode<Item>[] = [];
  for (const item of items) {
    const lastTail = tails.at(-1);
    const index =
      lastTail && canPrecede(lastTail.item, item)
        ? tails.length
        : findPartitionPoint(tails, (tail) => canPrecede(tail.item, item));
    tails[index] = { item, previous: tails[index - 1] };
  }

  const subsequence: Item[] = [];
  for (let node = tails.at(-1); node; node = node.previous) subsequence.push(node.item);
  return subsequence.reverse();
}
