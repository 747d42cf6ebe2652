// The thresholds of the rule table, and the conditions that are too long for it or that rules share.

import { MIN_GROUP_SIZE } from './createGroup';
import type { GroupFeatures } from './features';

export const SOME = 0.25;
export const HALF = 0.5;
export const MOST = 0.7;
export const NEARLY_ALL = 0.9;

export const LIMITS = {
  /** A group that spans less of the document is local to one section, table or figure. */
  localSpread: 0.2,
  /** Sections are short below the first page count, and long above the second. */
  shortSectionPageCount: 3,
  longSectionPageCount: 6,
  /** The usual length, at most, of a table row, a statute's article and a paper. */
  rowLineCount: 5,
  articleLineCount: 25,
  paperPageCount: 10,
  headingsPerPage: 2.3,
  /** Smaller text is that of footnotes and tables. */
  smallPrintSizeRatio: 0.87,
  /** From this size on, text counts as being of the body's size. */
  bodySizeRatio: 0.9,
  /** From these sizes on, text is a section's title and a main title. */
  sectionSizeRatio: 1.18,
  mainTitleSizeRatio: 1.35,
};

export function hasShortSections(group: GroupFeatures): boolean {
  return group.pagesPerSection < LIMITS.shortSectionPageCount;
}

export function standsOut(group: GroupFeatures): boolean {
  return group.isEmphasized || group.isUpperCase || group.isCentered;
}

/** Whether text follows the members. A main title may also head a picture, a table or a score. */
export function introducesText(group: GroupFeatures): boolean {
  const isProminent =
    group.sizeRatio > LIMITS.mainTitleSizeRatio || (group.isLarge && group.isBold);
  const isMainTitle = isProminent && !(group.hasSelectedParent && hasShortSections(group));
  return group.textBelowFraction >= HALF || group.startsPages || isMainTitle;
}

/** Whether the contents list only chapters or long sections, and `group` is a clear level below them. */
export function extendsBriefContents(group: GroupFeatures): boolean {
  const relativeLength = group.pagesPerSection / LIMITS.longSectionPageCount;
  // Numbered divisions that start pages are chapters, so a list without them is not complete.
  if (group.isNamed && group.hasSectionNumbers && group.startsPages && group.completeness >= MOST) {
    return true;
  }
  const areBrief = group.contents === 'chapters' || relativeLength > 1;
  // In a scan, sizes are unreliable and capitals are often headers, so very long sections decide.
  const isClear =
    group.hasSectionNumbers ||
    (group.isOcr
      ? relativeLength > 2 && !group.isUpperCase
      : group.sizeRatio > LIMITS.sectionSizeRatio);
  return areBrief && isClear && group.spread >= LIMITS.localSpread && group.distinctFraction > HALF;
}

/** Whether a series in the body's font divides the text, unlike a list. */
export function isPlainDivision(group: GroupFeatures): boolean {
  if (hasShortSections(group)) return false;
  if (group.isUpperCase || group.isCentered) return group.hasTitles || !group.hasSelectedParent;
  return (
    group.completeness >= NEARLY_ALL &&
    group.restartFraction === 0 &&
    group.spread > HALF &&
    group.memberCount > MIN_GROUP_SIZE
  );
}
