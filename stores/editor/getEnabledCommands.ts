import { canAddChild } from '@/core/outline/editItems';
import { canIndent, canOutdent } from '@/core/outline/indentItems';
import { canMoveDown, canMoveUp } from '@/core/outline/moveItems';
import { getNodeAt, getSubtreeRanges } from '@/core/outline/outlineQueries';

import { getFilterText, getTargetIds, type SelectionState } from './selectors';

/** `any` stands for the commands that need only a target, such as Delete. */
type CommandName = 'addChild' | 'indent' | 'outdent' | 'moveUp' | 'moveDown' | 'any';

export function getEnabledCommands(state: SelectionState): Record<CommandName, boolean> {
  const { outline } = state;
  const ranges = getSubtreeRanges(outline, getTargetIds(state));
  // A search hides the sibling that a move would pass.
  const showsSiblings = getFilterText(state) === '';
  return {
    addChild: ranges[0] !== undefined && canAddChild(getNodeAt(outline, ranges[0].start)),
    indent: canIndent(outline, ranges),
    outdent: canOutdent(outline, ranges),
    moveUp: showsSiblings && canMoveUp(outline, ranges),
    moveDown: showsSiblings && canMoveDown(outline, ranges),
    any: ranges.length > 0,
  };
}
