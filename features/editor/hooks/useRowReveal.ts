import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

import type { VisibleRow } from '@/core/outline/visibleRows';
import { useEditorStore } from '@/hooks/useEditorStore';

/** Scrolls the selected row into view on request, and when the detail panel shrinks the list. */
export function useRowReveal(
  listRef: RefObject<FlashListRef<VisibleRow> | null>,
  rows: readonly VisibleRow[],
  listHeight: number,
): void {
  const rowReveal = useEditorStore((state) => state.rowReveal);
  const editedId = useEditorStore((state) =>
    state.detailMode === 'closed' ? null : state.selectedId,
  );

  const scrollRowIntoView = useEffectEvent((itemId: string) => {
    const list = listRef.current;
    const index = rows.findIndex((row) => row.node.id === itemId);
    if (index === -1 || list?.getLayout(index) === undefined) return;
    // The first and the last visible row may be cut off.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex) {
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });

  useEffect(() => {
    if (rowReveal !== null) scrollRowIntoView(rowReveal.itemId);
  }, [rowReveal]);

  useEffect(() => {
    if (editedId !== null && listHeight > 0) scrollRowIntoView(editedId);
  }, [editedId, listHeight]);
}
