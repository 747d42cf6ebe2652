import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PageViewerProps } from '@/services/types';

import type { PageTextSource } from './pageTextSource';
import { PlaceholderPage } from './PlaceholderPage';

const PAGE_GAP = 8;

/** Every page gets an A4-shaped frame, so its offset is known without reading the others. */
const PAGE_HEIGHT_RATIO = Math.SQRT2;

/** Only these pages, relative to the current one, are mounted. */
const MOUNTED_PAGE_OFFSETS = [-1, 0, 1, 2];

interface PlaceholderViewerProps extends PageViewerProps {
  textSource: PageTextSource;
}

export function PlaceholderViewer({
  ref,
  path,
  width,
  height,
  textSource,
  onLoadComplete,
  onPageChanged,
  onError,
}: PlaceholderViewerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageCount, setPageCount] = useState(0);
  const [currentPage, setCurrentPage] = useState(1);

  const pageWidth = width - 2 * PAGE_GAP;
  const pageHeight = Math.round(pageWidth * PAGE_HEIGHT_RATIO);
  const pageStride = pageHeight + PAGE_GAP;

  const handleLoad = useEffectEvent((loadedPageCount: number) => {
    setPageCount(loadedPageCount);
    onLoadComplete(loadedPageCount);
  });
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    textSource.readPageCount(path).then(
      (loadedPageCount) => {
        if (isMounted) handleLoad(loadedPageCount);
      },
      (error: unknown) => {
        if (isMounted) handleError(error);
      },
    );
    return () => {
      isMounted = false;
    };
  }, [path, textSource]);

  function scrollToPage(pageNumber: number): void {
    scrollViewRef.current?.scrollTo({ y: (pageNumber - 1) * pageStride, animated: false });
  }

  function reportPage(pageNumber: number): void {
    setCurrentPage(pageNumber);
    onPageChanged(pageNumber);
  }

  function handleScroll(scrollOffset: number): void {
    const midpointOffset = scrollOffset + Math.min(height, pageStride) / 2;
    const pageNumber = Math.floor(midpointOffset / pageStride) + 1;
    if (pageNumber !== currentPage && isInDocument(pageNumber)) reportPage(pageNumber);
  }

  function isInDocument(pageNumber: number): boolean {
    return pageNumber >= 1 && pageNumber <= pageCount;
  }

  useImperativeHandle(ref, () => ({
    setPage(pageNumber) {
      scrollToPage(pageNumber);
      reportPage(pageNumber);
    },
  }));

  const mountedPages = MOUNTED_PAGE_OFFSETS.map((offset) => currentPage + offset).filter(
    isInDocument,
  );
  // The last page must be able to reach the top, or it could never become the current page.
  const lastPageExtent = Math.max(pageStride + PAGE_GAP, height);

  return (
    <View style={{ width, height }}>
      {pageCount > 0 && pageWidth > 0 && (
        <ScrollView
          // A new width moves every page, so the old view's scroll events must not be used.
          key={pageWidth}
          ref={scrollViewRef}
          testID="page-viewer"
          contentContainerStyle={{ height: (pageCount - 1) * pageStride + lastPageExtent }}
          scrollEventThrottle={16}
          onContentSizeChange={() => scrollToPage(currentPage)}
          onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
        >
          {mountedPages.map((pageNumber) => (
            <View
              key={pageNumber}
              style={[styles.pageFrame, { top: (pageNumber - 1) * pageStride + PAGE_GAP }]}
            >
              <PlaceholderPage
                textSource={textSource}
                path={path}
                pageNumber={pageNumber}
                width={pageWidth}
                height={pageHeight}
              />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pageFrame: { position: 'absolute', left: PAGE_GAP },
});
