import type { IssueSeverity, OutlineNode } from '@/core/outline/types';
import type { EditorActions } from '@/stores/createStores';
import { describeTarget } from '@/utils/describeBookmark';
import { formatCount, formatTitle } from '@/utils/formatText';

/** Each name is that of the editor action that it runs on the row's item. */
const MOVE_ACTIONS = [
  { name: 'moveTargetsUp', label: 'Move up' },
  { name: 'moveTargetsDown', label: 'Move down' },
] as const;
const SEARCH_RESULT_ACTIONS = [
  { name: 'indentTargets', label: 'Indent' },
  { name: 'outdentTargets', label: 'Outdent' },
  { name: 'requestDelete', label: 'Delete' },
] as const;
const ROW_ACTIONS = [...MOVE_ACTIONS, ...SEARCH_RESULT_ACTIONS];
const MULTI_SELECT_ACTIONS = [{ name: 'checkRangeTo', label: 'Select up to here' }];

export function listRowActions(
  isMultiSelect: boolean,
  isFiltered: boolean,
): readonly { name: string; label: string }[] {
  if (isMultiSelect) return MULTI_SELECT_ACTIONS;
  return isFiltered ? SEARCH_RESULT_ACTIONS : ROW_ACTIONS;
}

export function runRowAction(actions: EditorActions, itemId: string, actionName: string): void {
  if (actionName === 'checkRangeTo') actions.checkRangeTo(itemId);
  const action = ROW_ACTIONS.find(({ name }) => name === actionName);
  if (action === undefined) return;
  actions.selectItem(itemId);
  actions[action.name]();
}

interface RowDetails {
  node: OutlineNode;
  hiddenCheckedCount: number;
  issueSeverity?: IssueSeverity;
  issueMessage?: string;
}

/** Returns the screen reader's text, such as "Tides, level 2, page 9". */
export function describeRow({
  node,
  hiddenCheckedCount,
  issueSeverity,
  issueMessage = '',
}: RowDetails): string {
  const parts = [formatTitle(node.title), `level ${node.level}`, describeTarget(node)];
  if (node.style?.isBold) parts.push('bold');
  if (node.style?.isItalic) parts.push('italic');
  if (node.style?.color) parts.push('coloured');
  if (hiddenCheckedCount > 0) {
    parts.push(`with ${formatCount(hiddenCheckedCount, 'nested bookmark')}`);
  }
  if (issueSeverity !== undefined) parts.push(`${issueSeverity}: ${issueMessage}`);
  return parts.join(', ');
}
