import { getPageNumber } from '@/core/outline/bookmark';
import { fixIssues } from '@/core/outline/issueFixes';
import type {
  IssueKind,
  IssueSeverity,
  Outline,
  OutlineNode,
  ValidationIssue,
} from '@/core/outline/types';
import { formatPageReference, formatTitle } from '@/utils/formatText';

export interface IssueFix {
  label: string;
  toastMessage: string;
  outline: Outline;
}

/** The groups as one flat list, so that thousands of issues can be virtualized. */
export type ValidationRow = { key: string; isLastInGroup: boolean } & (
  | { type: 'group'; title: string; severity: IssueSeverity; issueCount: number }
  | { type: 'fix'; fix: IssueFix }
  | { type: 'issue'; itemId: string; title: string; description: string }
);

/** In display order: errors first. */
const GROUPS: { kind: IssueKind; title: string; fix: Omit<IssueFix, 'outline'> }[] = [
  {
    kind: 'missingTitle',
    title: 'Missing title',
    fix: { label: 'Remove untitled items', toastMessage: 'Removed untitled items' },
  },
  {
    kind: 'pageOutOfRange',
    title: 'Page out of range',
    fix: { label: 'Start headings at their first section', toastMessage: 'Gave headings a page' },
  },
  {
    kind: 'brokenHierarchy',
    title: 'Broken hierarchy',
    fix: { label: 'Repair hierarchy', toastMessage: 'Repaired the hierarchy' },
  },
  {
    kind: 'backwardOrder',
    title: 'Backward page order',
    fix: { label: 'Sort by page', toastMessage: 'Sorted by page' },
  },
  {
    kind: 'duplicateTitle',
    title: 'Repeated title',
    fix: { label: 'Remove exact repeats', toastMessage: 'Removed exact repeats' },
  },
];

export function listValidationRows(
  outline: Outline,
  issues: readonly ValidationIssue[],
  pageCount: number,
): ValidationRow[] {
  const nodesById = new Map<string | null, OutlineNode>(outline.map((node) => [node.id, node]));
  const rows: ValidationRow[] = [];
  for (const { kind, title, fix } of GROUPS) {
    const groupIssues = issues.filter((issue) => issue.kind === kind);
    const severity = groupIssues[0]?.severity;
    if (severity === undefined) continue;

    const issueCount = groupIssues.length;
    rows.push({ type: 'group', key: kind, isLastInGroup: false, title, severity, issueCount });
    const fixedOutline = fixIssues(outline, kind, pageCount);
    if (fixedOutline !== null) {
      const key = `${kind}:fix`;
      rows.push({ type: 'fix', key, isLastInGroup: false, fix: { ...fix, outline: fixedOutline } });
    }
    groupIssues.forEach((issue, index) => {
      const node = nodesById.get(issue.itemId);
      if (node === undefined) return;
      rows.push({
        type: 'issue',
        key: `${kind}:${node.id}`,
        isLastInGroup: index === issueCount - 1,
        itemId: node.id,
        ...describeIssue(issue, node, nodesById.get(node.parentId)),
      });
    });
  }
  return rows;
}

function describeIssue(
  { kind, message }: ValidationIssue,
  node: OutlineNode,
  parent: OutlineNode | undefined,
): { title: string; description: string } {
  const location = parent ? `In ${formatTitle(parent.title)}` : 'At the top level';
  const titleWithPage = `${formatTitle(node.title)}, ${formatPageReference(getPageNumber(node))}`;
  switch (kind) {
    case 'missingTitle':
      return { title: titleWithPage, description: location };
    case 'duplicateTitle':
    case 'brokenHierarchy':
      return { title: titleWithPage, description: `${message} · ${location}` };
    default:
      return { title: formatTitle(node.title), description: message };
  }
}
