import { fixIssues } from '@/core/outline/issueFixes';
import type {
  IssueKind,
  IssueSeverity,
  Outline,
  OutlineNode,
  ValidationIssue,
} from '@/core/outline/types';
import { describeTarget } from '@/utils/describeBookmark';
import { formatTitle } from '@/utils/formatText';

/** The groups as one flat list, so that thousands of issues can be virtualized. */
export type ValidationRow = { key: string; isLastInGroup: boolean } & (
  | { type: 'group'; title: string; severity: IssueSeverity; issueCount: number }
  | { type: 'fix'; kind: IssueKind; label: string }
  | { type: 'issue'; itemId: string; title: string; description: string }
);

/** In display order: errors first. */
const GROUPS: { kind: IssueKind; title: string; fixLabel: string }[] = [
  { kind: 'missingTitle', title: 'Missing title', fixLabel: 'Remove untitled bookmarks' },
  {
    kind: 'pageOutOfRange',
    title: 'Page out of range',
    fixLabel: 'Start headings at their first section',
  },
  { kind: 'brokenHierarchy', title: 'Broken hierarchy', fixLabel: 'Repair hierarchy' },
  { kind: 'backwardOrder', title: 'Backward page order', fixLabel: 'Sort by page' },
  { kind: 'duplicateTitle', title: 'Repeated title', fixLabel: 'Remove exact repeats' },
];

export function listValidationRows(
  outline: Outline,
  issues: readonly ValidationIssue[],
  pageCount: number,
): ValidationRow[] {
  const nodesById = new Map<string | null, OutlineNode>(outline.map((node) => [node.id, node]));
  const rows: ValidationRow[] = [];
  for (const { kind, title, fixLabel } of GROUPS) {
    const groupIssues = issues.filter((issue) => issue.kind === kind);
    const severity = groupIssues[0]?.severity;
    if (severity === undefined) continue;

    const issueCount = groupIssues.length;
    rows.push({ type: 'group', key: kind, isLastInGroup: false, title, severity, issueCount });
    if (fixIssues(outline, kind, pageCount) !== null) {
      rows.push({ type: 'fix', key: `${kind}:fix`, isLastInGroup: false, kind, label: fixLabel });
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
  const titleWithPage = `${formatTitle(node.title)}, ${describeTarget(node)}`;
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
