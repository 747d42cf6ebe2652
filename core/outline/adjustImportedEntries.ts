import { MAX_OUTLINE_LEVEL } from '../limits';
import { inheritDescendantPages } from './inheritDescendantPages';
import { normalizeTitle } from './normalizeTitle';
import { hasChildren } from './outlineQueries';
import type { OutlineEntry } from './types';

/**
 * Fits a PDF's own outline to the app's rules without dropping an entry. `adjustedCount` counts
 * the entries whose page, level or title changed; trimming alone does not count.
 */
export function adjustImportedEntries(rawEntries: readonly OutlineEntry[]): {
  entries: OutlineEntry[];
  adjustedCount: number;
} {
  let adjustedCount = 0;
  const entries = inheritDescendantPages(rawEntries).map((entry, index): OutlineEntry => {
    const level = Math.min(entry.level, MAX_OUTLINE_LEVEL);
    const title = normalizeTitle(entry.title);
    const hadNoPage = rawEntries[index]?.target.kind === 'none';
    if (hadNoPage || level !== entry.level || title !== entry.title.trim()) adjustedCount += 1;
    const keepsChildren = level < MAX_OUTLINE_LEVEL && hasChildren(rawEntries, index);
    return { ...entry, level, title, collapsed: entry.collapsed === true && keepsChildren };
  });
  return { entries, adjustedCount };
}
