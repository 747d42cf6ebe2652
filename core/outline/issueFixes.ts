import { appendToGroup } from '../collections';
import { getPageNumber, getPagePosition } from './bookmark';
import { isSameStyle } from './bookmarkStyle';
import { inheritDescendantPages } from './inheritDescendantPages';
import { getAncestorIds, hasChildren } from './outlineQueries';
import { relinkOutline } from './relinkOutline';
import { sortByPage } from './sortByPage';
import type { IssueKind, Outline, OutlineNode } from './types';
import { validateOutline } from './validateOutline';

const FIX_BY_KIND: Record<IssueKind, (outline: Outline) => Outline> = {
  missingTitle: removeUntitledItems,
  pageOutOfRange: inheritDescendantPages,
  brokenHierarchy: repairHierarchy,
  duplicateTitle: removeExactDuplicates,
  backwardOrder: sortByPage,
};

/** Returns `outline` with the unambiguous issues of `kind` fixed, or null if there are none. */
export function fixIssues(outline: Outline, kind: IssueKind, pageCount: number): Outline | null {
  function countIssuesOfKind(candidate: Outline): number {
    return validateOutline(candidate, pageCount).filter((issue) => issue.kind === kind).length;
  }
  const fixedOutline = FIX_BY_KIND[kind](outline);
  const remainingCount = countIssuesOfKind(fixedOutline);
  // If sorting leaves a backward page, the cause is a wrong page or parent, not the order.
  if (kind === 'backwardOrder' && remainingCount > 0) return null;
  return remainingCount < countIssuesOfKind(outline) ? fixedOutline : null;
}

/** Accepts the displayed parent of each item whose own parent was missing. */
function repairHierarchy(outline: Outline): Outline {
  return outline.map((node) => (node.hasLevelJump ? { ...node, hasLevelJump: undefined } : node));
}

/** Removes each untitled item that has no titled descendant. */
function removeUntitledItems(outline: Outline): Outline {
  const titledIds = new Set(outline.filter(({ title }) => title.trim() !== '').map(({ id }) => id));
  const ancestorIds = getAncestorIds(outline, titledIds);
  return relinkOutline(outline.filter(({ id }) => titledIds.has(id) || ancestorIds.has(id)));
}

/** Removes each childless item that repeats the title, target and style of an earlier sibling. */
function removeExactDuplicates(outline: Outline): Outline {
  const keptNodesByKey = new Map<string, OutlineNode[]>();
  const keptNodes = outline.filter((node, index) => {
    // Two items without a page may be headings on different pages.
    if (node.target.kind === 'none') return true;
    const key = JSON.stringify([node.parentId, node.title, listTargetValues(node)]);
    const isRepeat = keptNodesByKey.get(key)?.some(({ style }) => isSameStyle(style, node.style));
    if (!isRepeat) appendToGroup(keptNodesByKey, key, node);
    return !isRepeat || hasChildren(outline, index);
  });
  return relinkOutline(keptNodes);
}

function listTargetValues(node: OutlineNode): unknown[] {
  const { target } = node;
  if (target.kind === 'link') return [target.linkKind, target.address, target.originalEntries];
  const position = getPagePosition(node);
  return [getPageNumber(node), position?.top, position?.originalEntries];
}
