import { setTargetPage } from './bookmark';
import type { OutlineEntry } from './types';

/** Gives each entry without a target the page of its first descendant that has one. */
export function inheritDescendantPages<Entry extends OutlineEntry>(
  entries: readonly Entry[],
): Entry[] {
  const inheritedPages = new Map<Entry, number>();
  const ancestorsWithoutPage: Entry[] = [];
  for (const entry of entries) {
    while ((ancestorsWithoutPage.at(-1)?.level ?? -Infinity) >= entry.level) {
      ancestorsWithoutPage.pop();
    }
    if (entry.target.kind === 'none') {
      ancestorsWithoutPage.push(entry);
    } else if (entry.target.kind === 'page') {
      for (const ancestor of ancestorsWithoutPage.splice(0)) {
        inheritedPages.set(ancestor, entry.target.pageNumber);
      }
    }
  }
  return entries.map((entry) => {
    const pageNumber = inheritedPages.get(entry);
    return pageNumber === undefined ? entry : setTargetPage(entry, pageNumber);
  });
}
