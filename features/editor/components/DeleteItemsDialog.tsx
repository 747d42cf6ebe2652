import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { countWithDescendants, getNodeAt, getSubtreeRanges } from '@/core/outline/outlineQueries';
import type { Outline } from '@/core/outline/types';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { formatCount, formatTitle } from '@/utils/formatText';

export function DeleteItemsDialog(): ReactElement {
  const { confirmDelete, setPrompt } = useEditorActions();
  const itemIds = useEditorStore(({ prompt }) =>
    prompt?.kind === 'confirmDelete' ? prompt.itemIds : null,
  );
  const message = useEditorStore(({ outline }) =>
    itemIds ? describeDeletion(outline, itemIds) : '',
  );
  return (
    <Dialog
      isVisible={itemIds !== null}
      title="Delete these bookmarks?"
      message={message}
      confirm={{
        label: 'Delete bookmarks',
        isDestructive: true,
        onPress: () => confirmDelete(itemIds ?? new Set()),
      }}
      onClose={() => setPrompt(null)}
    />
  );
}

function describeDeletion(outline: Outline, itemIds: ReadonlySet<string>): string {
  const deletedCount = countWithDescendants(outline, itemIds);
  const [firstRange, secondRange] = getSubtreeRanges(outline, itemIds);
  if (firstRange === undefined || secondRange !== undefined) {
    return `The ${formatCount(deletedCount, 'selected bookmark')} will be deleted.`;
  }
  const title = formatTitle(getNodeAt(outline, firstRange.start).title);
  return `“${title}” and the ${formatCount(deletedCount - 1, 'bookmark')} under it will be deleted.`;
}
