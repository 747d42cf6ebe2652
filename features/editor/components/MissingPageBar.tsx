import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import type { Outline, OutlineNode } from '@/core/outline/types';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { formatNumber, formatTitle } from '@/utils/formatText';

import { ItemBar } from './ItemBar';

/** Offers each item that has no page in turn, so that the user can page through the book once. */
export function MissingPageBar(): ReactElement | null {
  const { setItemToCurrentPage, selectItem } = useEditorActions();
  const outline = useEditorStore((state) => state.outline);
  const selectedId = useEditorStore((state) => state.selectedId);
  const pendingNodes = listNodesWithoutPage(outline, selectedId);
  const [node, nextNode] = pendingNodes;
  if (node === undefined) return null;

  const title = formatTitle(node.title);
  return (
    <ItemBar caption={`No page · ${formatNumber(pendingNodes.length)} left`} title={title}>
      {nextNode && (
        <Button
          isRepeatable
          label="Skip"
          variant="plain"
          size="medium"
          onPress={() => selectItem(nextNode.id)}
        />
      )}
      <Button
        label="Starts here"
        aria-label={`${title} starts here`}
        variant="outlined"
        size="medium"
        onPress={() => setItemToCurrentPage(node.id)}
      />
    </ItemBar>
  );
}

/** Starts at the selected item and wraps around. */
function listNodesWithoutPage(outline: Outline, selectedId: string | null): OutlineNode[] {
  const startIndex = Math.max(
    0,
    outline.findIndex(({ id }) => id === selectedId),
  );
  return outline
    .slice(startIndex)
    .concat(outline.slice(0, startIndex))
    .filter(({ target }) => target.kind === 'none');
}
