import type { ValidationIssue } from '@/core/outline/types';
import { useEditorStore } from '@/hooks/useEditorStore';

/** Returns the issues without the missing title of a new item whose field has not been left. */
export function useDisplayedIssues(): readonly ValidationIssue[] {
  const issues = useEditorStore((state) => state.issues);
  const pendingTitleId = useEditorStore((state) => state.pendingTitleId);
  if (pendingTitleId === null) return issues;
  return issues.filter(({ itemId, kind }) => itemId !== pendingTitleId || kind !== 'missingTitle');
}
