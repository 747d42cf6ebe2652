import type { OutlineEntry } from './types';

/** Gives each entry without a page the page of its first descendant that has one. */
export function inheritDescendantPages<Entry extends OutlineEntry>(
  entries: readonly Entry[],
): Entry[] {
  const inheritedPages = new Map<Entry, number>();
  const ancestorsWithoutPage: Entry[] = [];
  for (const entry of entries) {
    while ((ancestorsWithoutPage.at(-1)?.level ?? -Infinity) >= entry.level) {
      ancestorsWithoutPage.pop();
    }
    if (entry.pageNumber === null) {
      ancestorsWithoutPage.push(entry);
    } else {
      for (const ancestor of ancestorsWithoutPage.splice(0)) {
        inheritedPages.set(ancestor, entry.pageNumber);
      }
    }
  }
  return entries.map((entry) => {
    const pageNumber = inheritedPages.get(entry);
    return pageNumber === undefined ? entry : { ...entry, pageNumber, destinationTop: undefined };
  });
}
