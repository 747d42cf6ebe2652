import type { PageTarget } from '@/core/outline/bookmark';
import type { OutlineNode } from '@/core/outline/types';
import type { EditorState } from '@/stores/editor/editorState';
import { getTargetIds } from '@/stores/editor/selectors';

type NodeWithPage = OutlineNode & { target: PageTarget };

interface ShiftScope {
  label: string;
  nodes: NodeWithPage[];
}

/** Returns the non-empty groups of items that can be shifted, with the most likely one first. */
export function listShiftScopes(
  state: Pick<EditorState, 'outline' | 'selectedId' | 'checkedIds'>,
): ShiftScope[] {
  const { outline } = state;
  const isMultiSelect = state.checkedIds !== null;
  const targetIds = getTargetIds(state);
  const firstIndex = outline.findIndex(({ id }) => targetIds.has(id));
  const targets = outline.filter(({ id }) => targetIds.has(id));
  const following = firstIndex === -1 ? [] : outline.slice(firstIndex);
  const scopes = isMultiSelect
    ? [{ label: 'The selected items', nodes: targets }]
    : [
        { label: 'This item and all after it', nodes: following },
        { label: 'Only this item', nodes: targets },
        { label: 'The whole outline', nodes: outline },
      ];
  return scopes
    .map(({ label, nodes }) => ({ label, nodes: nodes.filter(hasPage) }))
    .filter(({ nodes }) => nodes.length > 0);
}

function hasPage(node: OutlineNode): node is NodeWithPage {
  return node.target.kind === 'page';
}
