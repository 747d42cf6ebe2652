import { getPageNumber } from '@/core/outline/bookmark';
import type { IssueSeverity, OutlineNode } from '@/core/outline/types';
import type { EditorActions } from '@/stores/createStores';
import { formatPageReference, formatTitle } from '@/utils/formatText';

/** Each name is that of the editor action that it runs on the row's item. */
export const ROW_ACTIONS = [
  { name: 'moveSelectedUp', label: 'Move up' },
  { name: 'moveSelectedDown', label: 'Move down' },
  { name: 'indentTargets', label: 'Indent' },
  { name: 'outdentTargets', label: 'Outdent' },
  { name: 'requestDelete', label: 'Delete' },
] as const;

export function runRowAction(actions: EditorActions, itemId: string, actionName: string): void {
  const action = ROW_ACTIONS.find(({ name }) => name === actionName);
  if (action === undefined) return;
  actions.selectItem(itemId);
  actions[action.name]();
}

/** Returns the screen reader's text, such as "Tides, level 2, page 9". */
export function describeRow(
  node: OutlineNode,
  issueSeverity: IssueSeverity | undefined,
  issueMessage = '',
): string {
  const parts = [
    formatTitle(node.title),
    `level ${node.level}`,
    formatPageReference(getPageNumber(node)),
  ];
  if (issueSeverity !== undefined) parts.push(`${issueSeverity}: ${issueMessage}`);
  return parts.join(', ');
}
