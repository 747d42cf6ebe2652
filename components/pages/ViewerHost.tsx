import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useViewerPosition } from '@/hooks/useViewerPosition';
import type { ViewerRequest } from '@/stores/viewerStore';

import { ErrorBoundary } from '../feedback/ErrorBoundary';

/** The keyboard changes the frame at each step of its animation, and each resize starts a render. */
const RESIZE_DELAY_MS = 100;

/** Touches at the left edge reach the screen below, where iOS starts its swipe back. */
const HIT_SLOP = Platform.OS === 'ios' ? { left: -20 } : undefined;

/**
 * The app's one native viewer, drawn over the `DocumentViewer` that requests it. It is outside the
 * navigator, because Android detaches a covered or removed screen, which would close the document.
 */
export function ViewerHost(): ReactElement | null {
  const { request, openRequest, closeFailedViewer } = useStore(useStores().viewer);
  if (openRequest === null) return null;
  return (
    <ErrorBoundary key={openRequest.path} renderFallback={() => null} onError={closeFailedViewer}>
      <OpenViewer request={openRequest} hasOwner={openRequest === request} />
    </ErrorBoundary>
  );
}

interface OpenViewerProps {
  request: ViewerRequest;
  /** False while the viewer waits to close. */
  hasOwner: boolean;
}

function OpenViewer({ request, hasOwner }: OpenViewerProps): ReactElement {
  const { PageViewer, maxViewerRenderMs } = useServices().pageRenderer;
  const { markBusy, setPageCount, closeFailedViewer } = useStore(useStores().viewer);
  const { path, frame, currentPage, pageJump } = request;
  const width = useDebouncedValue(frame.width, RESIZE_DELAY_MS);
  const height = useDebouncedValue(frame.height, RESIZE_DELAY_MS);
  const { viewerRef, restorePosition, handlePageChanged, handleTouch } = useViewerPosition({
    currentPage,
    pageJump,
    width,
    height,
    onPageScrolled: hasOwner ? request.onPageScrolled : undefined,
  });

  // The viewer reports no render. Each mount, jump, resize, load, scroll and zoom starts one.
  const markRendering = (): void => markBusy(maxViewerRenderMs);
  useEffect(
    () => markBusy(maxViewerRenderMs),
    [markBusy, maxViewerRenderMs, pageJump, width, height],
  );

  const isVisible = hasOwner && request.visibility === 'visible';
  return (
    <View
      // If React Native flattened this view in one of its states, that would detach the viewer.
      collapsable={false}
      aria-hidden={!isVisible}
      hitSlop={HIT_SLOP}
      onTouchStart={handleTouch}
      onTouchMove={markRendering}
      onTouchEnd={markRendering}
      style={[styles.host, frame, !isVisible && styles.hidden]}
    >
      <PageViewer
        ref={viewerRef}
        path={path}
        width={width}
        height={height}
        onLoadComplete={(pageCount) => {
          markRendering();
          restorePosition();
          setPageCount(pageCount);
        }}
        onPageChanged={(pageNumber) => {
          markRendering();
          handlePageChanged(pageNumber);
        }}
        onError={closeFailedViewer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
