import type { FlashListRef } from '@shopify/flash-list';

/** Centres the row at `index`, unless it is already fully visible or the list has no such row. */
export function scrollRowIntoView<Row>(list: FlashListRef<Row> | null, index: number): void {
  const layout = index < 0 ? undefined : list?.getLayout(index);
  if (list === null || layout === undefined) return;
  const scrollOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const rowTop = layout.y - scrollOffset;
  if (rowTop >= 0 && rowTop + layout.height <= list.getWindowSize().height) return;

  const centeredOffset = layout.y - (list.getWindowSize().height - layout.height) / 2;
  const viewOffset = clampScrollOffset(list, centeredOffset) - centeredOffset;
  void list.scrollToIndex({ index, viewPosition: 0.5, viewOffset, animated: false });
}

/**
 * Limits `offset` to the range of a vertical list. FlashList records a requested offset outside
 * that range as its own, although the native view stops at the bound.
 */
export function clampScrollOffset<Row>(list: FlashListRef<Row>, offset: number): number {
  const maxOffset = list.getChildContainerDimensions().height - list.getWindowSize().height;
  return Math.max(0, Math.min(offset, maxOffset));
}
