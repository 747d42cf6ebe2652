import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { PageFrame } from '@/components/pages/PageFrame';
import { SPACING } from '@/constants/theme';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';

const THUMBNAIL_WIDTH = 44;
/** The strip follows the viewer only after a fast scroll has ended. */
const FOLLOW_DELAY_MS = 150;
/** The number of pages before the current one when the strip appears. */
const LEADING_PAGE_COUNT = 2;

/** A hidden strip renders no page. It keeps its height, so that the viewer's size is constant. */
export function ThumbnailStrip({ isVisible }: { isVisible: boolean }): ReactElement {
  return <View style={styles.strip}>{isVisible && <ThumbnailList />}</View>;
}

function ThumbnailList(): ReactElement {
  const { pageCount } = useOpenDraft();
  const currentPage = useEditorStore((state) => state.currentPage);
  const listRef = useRef<FlashListRef<number>>(null);
  const [initialIndex] = useState(Math.max(0, currentPage - 1 - LEADING_PAGE_COUNT));
  const isLoadedRef = useRef(false);
  const pageNumbers = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index + 1),
    [pageCount],
  );

  useEffect(() => {
    if (!isLoadedRef.current) return;
    const timer = setTimeout(() => centerPage(listRef.current, currentPage), FOLLOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currentPage]);

  function handleLoad(): void {
    isLoadedRef.current = true;
  }

  return (
    <FlashList
      ref={listRef}
      horizontal
      data={pageNumbers}
      renderItem={({ item }) => <StripThumbnail pageNumber={item} />}
      keyExtractor={String}
      initialScrollIndex={initialIndex}
      onLoad={handleLoad}
      drawDistance={THUMBNAIL_WIDTH}
      showsHorizontalScrollIndicator={false}
    />
  );
}

function centerPage(list: FlashListRef<number> | null, pageNumber: number): void {
  void list?.scrollToIndex({ index: pageNumber - 1, viewPosition: 0.5, animated: false });
}

function StripThumbnail({ pageNumber }: { pageNumber: number }): ReactElement {
  const { jumpToPage } = useEditorActions();
  const isCurrent = useEditorStore((state) => state.currentPage === pageNumber);
  return (
    <SpringPressable
      aria-label={`Show page ${pageNumber}`}
      aria-selected={isCurrent}
      onPress={() => jumpToPage(pageNumber)}
      style={styles.cell}
    >
      <PageFrame
        pageNumber={pageNumber}
        width={THUMBNAIL_WIDTH}
        isHighlighted={isCurrent}
        priority="low"
      />
      <AppText
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {pageNumber}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: 88 },
  cell: {
    width: THUMBNAIL_WIDTH + SPACING.sm,
    height: 88,
    paddingTop: SPACING.sm,
    alignItems: 'center',
    gap: 1,
  },
});
