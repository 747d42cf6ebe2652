import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

import type { VisibleRow } from '@/core/outline/visibleRows';
import { useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { scrollRowIntoView } from '@/utils/scrollRowIntoView';

/** Scrolls the selected row into view on request, and when the detail panel shrinks the list. */
export function useRowReveal(
  listRef: RefObject<FlashListRef<VisibleRow> | null>,
  rows: readonly VisibleRow[],
  listHeight: number,
): void {
  const rowReveal = useEditorStore((state) => state.rowReveal);
  const { isSplit } = useLayout();
  const editedId = useEditorStore((state) =>
    isSplit || state.detailMode !== 'closed' ? state.selectedId : null,
  );

  const revealRow = useEffectEvent((itemId: string) => {
    const index = rows.findIndex((row) => row.node.id === itemId);
    scrollRowIntoView(listRef.current, index);
  });

  useEffect(() => {
    if (rowReveal !== null) revealRow(rowReveal.itemId);
  }, [rowReveal]);

  useEffect(() => {
    if (editedId !== null && listHeight > 0) revealRow(editedId);
  }, [editedId, listHeight]);
}
