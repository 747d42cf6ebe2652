/** Whether more than half of `items` satisfy `predicate`. */
export function isMajority<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): boolean {
  return items.filter(predicate).length * 2 > items.length;
}
