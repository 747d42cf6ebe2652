import type { PageTarget } from '@/core/outline/bookmark';
import { getSubtreeIds } from '@/core/outline/outlineQueries';
import type { OutlineNode } from '@/core/outline/types';
import { getTargetIds, type SelectionState } from '@/stores/editor/selectors';

type NodeWithPage = OutlineNode & { target: PageTarget };

interface ShiftScope {
  label: string;
  nodes: NodeWithPage[];
}

/** Returns the non-empty groups of items that can be shifted, with the most likely one first. */
export function listShiftScopes(state: SelectionState): ShiftScope[] {
  const { outline } = state;
  const isMultiSelect = state.checkedIds !== null;
  // The sheet names the selected item, so its row need not be displayed.
  const targetIds = isMultiSelect
    ? getSubtreeIds(outline, getTargetIds(state))
    : new Set([state.selectedId]);
  const firstIndex = outline.findIndex(({ id }) => targetIds.has(id));
  const targets = outline.filter(({ id }) => targetIds.has(id));
  const following = firstIndex === -1 ? [] : outline.slice(firstIndex);
  const scopes = isMultiSelect
    ? [{ label: 'The selected bookmarks', nodes: targets }]
    : [
        { label: 'This bookmark and all after it', nodes: following },
        { label: 'Only this bookmark', nodes: targets },
        { label: 'The whole outline', nodes: outline },
      ];
  return scopes
    .map(({ label, nodes }) => ({ label, nodes: nodes.filter(hasPage) }))
    .filter(({ nodes }) => nodes.length > 0);
}

function hasPage(node: OutlineNode): node is NodeWithPage {
  return node.target.kind === 'page';
}
