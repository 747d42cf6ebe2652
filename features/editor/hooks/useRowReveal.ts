import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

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

  // A covered list cannot scroll, although FlashList would record the offset, so a request waits.
  const canScroll = useIsFocused() && listHeight > 0;
  const handledRevealRef = useRef<typeof rowReveal>(null);
  useEffect(() => {
    if (!canScroll || rowReveal === null || rowReveal === handledRevealRef.current) return;
    handledRevealRef.current = rowReveal;
    revealRow(rowReveal.itemId);
  }, [canScroll, rowReveal]);

  useEffect(() => {
    if (canScroll && editedId !== null) revealRow(editedId);
  }, [canScroll, editedId, listHeight]);
}
