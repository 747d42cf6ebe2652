import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { MAX_OUTLINE_LEVEL } from '@/core/limits';
import { getMaxLevel } from '@/core/outline/outlineQueries';
import type { ReviewRow } from '@/core/proposal/types';
import { scrollRowIntoView } from '@/utils/scrollRowIntoView';

import { ReviewListRow } from './ReviewListRow';
import { SkippedLines } from './SkippedLines';

const INDENT_WIDTH = 16;
/** A deep outline gets narrower indents, which leaves its titles room beside the two pages. */
const MAX_TOTAL_INDENT_WIDTH = 64;

interface ReviewListProps {
  rows: readonly ReviewRow[];
  skippedLines: readonly string[];
  selectedOrder: number;
  onSelect: (order: number) => void;
}

export function ReviewList({
  rows,
  skippedLines,
  selectedOrder,
  onSelect,
}: ReviewListProps): ReactElement {
  const listRef = useRef<FlashListRef<ReviewRow>>(null);
  const levelCount = Math.min(getMaxLevel(rows), MAX_OUTLINE_LEVEL);
  const indentWidth = Math.min(INDENT_WIDTH, Math.floor(MAX_TOTAL_INDENT_WIDTH / levelCount));

  const scrollEntryIntoView = useEffectEvent((order: number) => {
    scrollRowIntoView(
      listRef.current,
      rows.findIndex(({ entry }) => entry.order === order),
    );
  });
  useEffect(() => scrollEntryIntoView(selectedOrder), [selectedOrder, rows.length]);

  return (
    <FlashList
      ref={listRef}
      testID="review-list"
      data={rows}
      renderItem={({ item }) => (
        <ReviewListRow
          row={item}
          isSelected={item.entry.order === selectedOrder}
          indentWidth={indentWidth}
          onSelect={onSelect}
        />
      )}
      keyExtractor={({ entry }) => String(entry.order)}
      ListFooterComponent={<SkippedLines lines={skippedLines} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
