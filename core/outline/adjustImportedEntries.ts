import { MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '../limits';
import { truncateCodePoints } from '../text';
import { inheritDescendantPages } from './inheritDescendantPages';
import { normalizeTitle } from './normalizeTitle';
import { hasChildren } from './outlineQueries';
import type { OutlineEntry } from './types';

export type AdjustmentReason =
  /** It had no page in this document, and took that of its first descendant. */
  | 'inheritedPage'
  /** Neither it nor a descendant has a page in this document. */
  | 'noPage'
  /** It was deeper than `MAX_OUTLINE_LEVEL`. */
  | 'levelLimited'
  /** Its title was longer than `MAX_TITLE_LENGTH`. */
  | 'titleTruncated'
  /** Its title had line breaks or control characters. */
  | 'titleNormalized';

export interface AdjustedEntry {
  /** The 0-based index in the depth-first outline. */
  index: number;
  /** After the adjustment. Can be empty. */
  title: string;
  /** At least one. */
  reasons: AdjustmentReason[];
}

/** Fits a PDF's own outline to the app's rules without dropping an entry. */
export function adjustImportedEntries(rawEntries: readonly OutlineEntry[]): {
  entries: OutlineEntry[];
  adjustedEntries: AdjustedEntry[];
} {
  const adjustedEntries: AdjustedEntry[] = [];
  const entries = inheritDescendantPages(rawEntries).map((inheritedEntry, index) => {
    const level = Math.min(inheritedEntry.level, MAX_OUTLINE_LEVEL);
    const title = normalizeTitle(inheritedEntry.title);
    const keepsChildren = level < MAX_OUTLINE_LEVEL && hasChildren(rawEntries, index);
    const collapsed = inheritedEntry.collapsed === true && keepsChildren;
    const entry: OutlineEntry = { ...inheritedEntry, level, title, collapsed };

    const reasons = listReasons(rawEntries[index] ?? entry, entry);
    if (reasons.length > 0) adjustedEntries.push({ index, title, reasons });
    return entry;
  });
  return { entries, adjustedEntries };
}

/** Trimming a title is not a reason, because no reader shows the difference. */
function listReasons(rawEntry: OutlineEntry, entry: OutlineEntry): AdjustmentReason[] {
  const reasons: AdjustmentReason[] = [];
  if (rawEntry.target.kind === 'none') {
    reasons.push(entry.target.kind === 'none' ? 'noPage' : 'inheritedPage');
  }
  if (entry.level !== rawEntry.level) reasons.push('levelLimited');
  const rawTitle = rawEntry.title.trim();
  if (entry.title !== rawTitle) {
    const isTooLong = truncateCodePoints(rawTitle, MAX_TITLE_LENGTH) !== rawTitle;
    reasons.push(isTooLong ? 'titleTruncated' : 'titleNormalized');
  }
  return reasons;
}
