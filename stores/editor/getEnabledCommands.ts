import { canAddChild } from '@/core/outline/editItems';
import { canIndent, canOutdent } from '@/core/outline/indentItems';
import { canMoveDown, canMoveUp } from '@/core/outline/moveItems';
import { findNode } from '@/core/outline/outlineQueries';

import type { EditorState } from './editorState';
import { getTargetIds } from './selectors';

type CommandName = 'addChild' | 'indent' | 'outdent' | 'moveUp' | 'moveDown' | 'delete';

export function getEnabledCommands(
  state: Pick<EditorState, 'outline' | 'selectedId' | 'checkedIds'>,
): Record<CommandName, boolean> {
  const { outline } = state;
  const selectedNode = findNode(outline, state.selectedId);
  const targetIds = getTargetIds(state);
  return {
    addChild: selectedNode !== undefined && canAddChild(selectedNode),
    indent: canIndent(outline, targetIds),
    outdent: canOutdent(outline, targetIds),
    moveUp: selectedNode !== undefined && canMoveUp(outline, selectedNode.id),
    moveDown: selectedNode !== undefined && canMoveDown(outline, selectedNode.id),
    delete: targetIds.size > 0,
  };
}
