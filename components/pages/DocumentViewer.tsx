import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsScreenSettled } from '@/hooks/useIsScreenSettled';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useViewFrame } from '@/hooks/useViewFrame';
import type { ViewerRequest } from '@/stores/viewerStore';

import { ErrorState } from '../feedback/ErrorState';

const VIEWER_ERROR = {
  summary: 'These pages can’t be shown',
  advice: 'The file itself is unchanged, and everything else still works.',
};

interface DocumentViewerProps extends Pick<ViewerRequest, 'path' | 'currentPage' | 'pageJump'> {
  /** Another view of the same screen hides this one. */
  isCovered?: boolean;
  /** Reports only the user's own scrolling, never a load, a jump or a resize. */
  onPageScrolled: (pageNumber: number) => void;
  onLoadComplete: (pageCount: number) => void;
}

/**
 * The space for a PDF's scrollable pages. `ViewerHost` draws them above the screen, so no view of the
 * screen can overlap them.
 */
export function DocumentViewer({
  path,
  currentPage,
  pageJump,
  isCovered = false,
  onPageScrolled,
  onLoadComplete,
}: DocumentViewerProps): ReactElement {
  const { colors } = useTheme();
  const { viewer } = useStores();
  const ownerId = useId();
  const { frame, viewRef, measureFrame } = useViewFrame();
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const uncoveredVisibility = useIsScreenSettled() ? 'visible' : 'moving';
  const visibility = isFocused && !isCovered ? uncoveredVisibility : 'covered';

  useLayoutEffect(() => {
    const { request, requestViewer } = viewer.getState();
    const hasOtherOwner = request !== null && request.ownerId !== ownerId;
    if (frame === null || hasFailed || (hasOtherOwner && !isFocused)) return;
    const onError = (): void => setHasFailed(true);
    requestViewer({
      ownerId,
      path,
      frame,
      visibility,
      currentPage,
      pageJump,
      onPageScrolled,
      onError,
    });
  });
  useLayoutEffect(() => () => viewer.getState().releaseViewer(ownerId), [viewer, ownerId]);

  const pageCount = useStore(viewer, (state) =>
    state.openRequest?.path === path ? state.pageCount : null,
  );
  const notifyLoaded = useEffectEvent(onLoadComplete);
  useEffect(() => {
    if (pageCount !== null) notifyLoaded(pageCount);
  }, [pageCount]);

  return (
    <View
      ref={viewRef}
      testID="viewer-frame"
      onLayout={measureFrame}
      style={[
        styles.frame,
        { backgroundColor: hasFailed ? colors.background : colors.pageBackdrop },
      ]}
    >
      {hasFailed && <ErrorState error={VIEWER_ERROR} onRetry={() => setHasFailed(false)} />}
      {!hasFailed && pageCount === null && (
        <ActivityIndicator aria-label="Opening the pages" color={colors.onBrand} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
