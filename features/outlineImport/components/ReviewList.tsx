import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { scrollRowIntoView } from '@/utils/scrollRowIntoView';

import { useReviewStore } from '../hooks/useReviewStore';
import type { ReviewRow } from '../listReviewRows';
import { ReviewListRow } from './ReviewListRow';
import { SkippedLines } from './SkippedLines';

const INDENT_WIDTH = 16;
/** A deep outline gets narrower indents, which leaves its titles room beside the two pages. */
const MAX_TOTAL_INDENT_WIDTH = 64;

interface ReviewListProps {
  rows: readonly ReviewRow[];
  levelCount: number;
}

export function ReviewList({ rows, levelCount }: ReviewListProps): ReactElement {
  const listRef = useRef<FlashListRef<ReviewRow>>(null);
  const selectedIndex = useReviewStore((state) => state.selectedIndex);
  const indentWidth = Math.min(INDENT_WIDTH, Math.floor(MAX_TOTAL_INDENT_WIDTH / levelCount));

  const scrollEntryIntoView = useEffectEvent((entryIndex: number) => {
    scrollRowIntoView(
      listRef.current,
      rows.findIndex((row) => row.entryIndex === entryIndex),
    );
  });
  useEffect(() => scrollEntryIntoView(selectedIndex), [selectedIndex, rows.length]);

  return (
    <FlashList
      ref={listRef}
      testID="review-list"
      data={rows}
      renderItem={({ item }) => <ReviewListRow {...item} indentWidth={indentWidth} />}
      keyExtractor={(row) => String(row.entryIndex)}
      ListFooterComponent={SkippedLines}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
