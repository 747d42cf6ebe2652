import type { FlashListRef } from '@shopify/flash-list';

/** Centres the row at `index`, unless it is already fully visible or the list has no such row. */
export function scrollRowIntoView<Row>(list: FlashListRef<Row> | null, index: number): void {
  if (index < 0 || list?.getLayout(index) === undefined) return;
  // The first and the last visible row may be cut off.
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index <= startIndex || index >= endIndex) {
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }
}
