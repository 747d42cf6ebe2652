import type { OutlineEntry } from '../../outline/types';

/** The outline root or an item. */
export interface OutlineLinks {
  objectNumber: number;
  firstChild: LinkedEntry | undefined;
  lastChild: LinkedEntry | undefined;
  /** The descendants that are visible while this node is open. */
  visibleCount: number;
}

export interface LinkedEntry extends OutlineLinks {
  entry: OutlineEntry;
  parent: OutlineLinks;
  previous: LinkedEntry | undefined;
  next: LinkedEntry | undefined;
}

/** Turns depth-first `entries` into a linked tree. The items are numbered after the root. */
export function linkEntries(
  entries: readonly OutlineEntry[],
  rootObjectNumber: number,
): { root: OutlineLinks; items: LinkedEntry[] } {
  const root: OutlineLinks = {
    objectNumber: rootObjectNumber,
    firstChild: undefined,
    lastChild: undefined,
    visibleCount: 0,
  };
  const ancestors: LinkedEntry[] = [];
  const items = entries.map((entry, index) => {
    while (ancestors.length >= entry.level) ancestors.pop();
    const parent = ancestors.at(-1) ?? root;
    const item: LinkedEntry = {
      objectNumber: rootObjectNumber + 1 + index,
      firstChild: undefined,
      lastChild: undefined,
      visibleCount: 0,
      entry,
      parent,
      previous: parent.lastChild,
      next: undefined,
    };
    if (parent.lastChild !== undefined) parent.lastChild.next = item;
    parent.firstChild ??= item;
    parent.lastChild = item;
    ancestors.push(item);
    return item;
  });

  for (const item of items.toReversed()) {
    item.parent.visibleCount += 1 + (item.entry.collapsed ? 0 : item.visibleCount);
  }
  return { root, items };
}
