import type {
  IssueKind,
  IssueSeverity,
  Outline,
  OutlineNode,
  ValidationIssue,
  ValidationState,
} from './types';

const SEVERITY_BY_KIND: Record<IssueKind, IssueSeverity> = {
  missingTitle: 'error',
  pageOutOfRange: 'error',
  brokenHierarchy: 'error',
  duplicateTitle: 'warning',
  backwardOrder: 'warning',
};

export function isPageInRange(pageNumber: number, pageCount: number): boolean {
  return Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
}

/** Returns null unless the item points at a page that the document has. */
export function getValidPageNumber({ target }: OutlineNode, pageCount: number): number | null {
  return target.kind === 'page' && isPageInRange(target.pageNumber, pageCount)
    ? target.pageNumber
    : null;
}

/** Returns the issues in outline order. An item's errors precede its warnings. */
export function validateOutline(outline: Outline, pageCount: number): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  function reportIssue(node: OutlineNode, kind: IssueKind, message: string): void {
    issues.push({ kind, severity: SEVERITY_BY_KIND[kind], itemId: node.id, message });
  }

  const siblingTitlesByLevel: Set<string>[] = [];
  let previousPageNumber = -Infinity;
  for (const node of outline) {
    const { level, target } = node;
    const pageNumber = getValidPageNumber(node, pageCount);
    const titleKey = node.title.trim().toLowerCase();
    if (node.position === 0) siblingTitlesByLevel[level] = new Set();
    const siblingTitles = siblingTitlesByLevel[level];

    if (titleKey === '') reportIssue(node, 'missingTitle', 'Needs a title');
    if (target.kind === 'none') {
      reportIssue(node, 'pageOutOfRange', 'Has no page yet');
    } else if (target.kind === 'page' && pageNumber === null) {
      reportIssue(node, 'pageOutOfRange', `Page ${target.pageNumber} is outside 1–${pageCount}`);
    }
    if (node.hasLevelJump) reportIssue(node, 'brokenHierarchy', 'Its parent bookmark is missing');
    if (titleKey !== '' && siblingTitles?.has(titleKey)) {
      reportIssue(node, 'duplicateTitle', 'Appears more than once');
    }
    if (pageNumber !== null && pageNumber < previousPageNumber) {
      const message = `Page ${pageNumber} comes after page ${previousPageNumber}`;
      reportIssue(node, 'backwardOrder', message);
    }

    siblingTitles?.add(titleKey);
    previousPageNumber = pageNumber ?? previousPageNumber;
  }
  return issues;
}

/** Maps each item ID to its most severe issue. */
export function mapFirstIssueByItem(
  issues: readonly ValidationIssue[],
): Map<string, ValidationIssue> {
  const issueByItemId = new Map<string, ValidationIssue>();
  for (const issue of issues) {
    if (!issueByItemId.has(issue.itemId)) issueByItemId.set(issue.itemId, issue);
  }
  return issueByItemId;
}

export function countIssues(issues: readonly ValidationIssue[], severity: IssueSeverity): number {
  return issues.filter((issue) => issue.severity === severity).length;
}

export function getValidationState(issues: readonly ValidationIssue[]): ValidationState {
  if (issues.some((issue) => issue.severity === 'error')) return 'errors';
  return issues.length > 0 ? 'warnings' : 'ok';
}
