import { getPageNumber, getPagePosition } from './bookmark';
import { deleteItems } from './editItems';
import { inheritDescendantPages } from './inheritDescendantPages';
import { hasChildren } from './outlineQueries';
import { sortByPage } from './sortByPage';
import type { IssueKind, Outline } from './types';
import { validateOutline } from './validateOutline';

const FIX_BY_KIND: Record<IssueKind, (outline: Outline) => Outline> = {
  missingTitle: removeUntitledLeaves,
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

function removeUntitledLeaves(outline: Outline): Outline {
  const leaves = outline.filter(
    (node, index) => node.title.trim() === '' && !hasChildren(outline, index),
  );
  return deleteItems(outline, new Set(leaves.map((node) => node.id)));
}

/** Removes each childless item that repeats both the title and the page of an earlier sibling. */
function removeExactDuplicates(outline: Outline): Outline {
  const seenKeys = new Set<string>();
  const duplicateIds = new Set<string>();
  outline.forEach((node, index) => {
    const pageNumber = getPageNumber(node);
    if (pageNumber === null) return;
    const key = [node.parentId, pageNumber, getPagePosition(node)?.top, node.title].join('\n');
    if (seenKeys.has(key) && !hasChildren(outline, index)) duplicateIds.add(node.id);
    seenKeys.add(key);
  });
  return deleteItems(outline, duplicateIds);
}
