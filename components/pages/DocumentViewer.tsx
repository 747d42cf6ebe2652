import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useViewerPosition } from '@/hooks/useViewerPosition';

import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { ErrorState } from '../feedback/ErrorState';

const VIEWER_ERROR = {
  summary: 'These pages can’t be shown',
  advice: 'The file itself is unchanged, and everything else still works.',
};

interface DocumentViewerProps {
  /** A storage path that stays constant while the viewer is mounted. */
  path: string;
  /** Each new object makes the viewer jump. The first one is the initial page. */
  pageJump: { pageNumber: number };
  /** Reports only the user's own scrolling, never a load or a jump. */
  onPageScrolled: (pageNumber: number) => void;
  onLoadComplete: (pageCount: number) => void;
}

/** The scrollable pages of a PDF, with an error boundary. Mount at most one per screen. */
export function DocumentViewer({
  path,
  pageJump,
  onPageScrolled,
  onLoadComplete,
}: DocumentViewerProps): ReactElement {
  const { colors } = useTheme();
  const { PageViewer } = useServices().pageRenderer;
  const [hasFailed, setHasFailed] = useState(false);
  const { viewerRef, restorePosition, handlePageChanged } = useViewerPosition(
    pageJump,
    onPageScrolled,
  );

  function handleLoadComplete(pageCount: number): void {
    restorePosition();
    onLoadComplete(pageCount);
  }

  function renderError(retry: () => void): ReactElement {
    return (
      <View style={[styles.fill, { backgroundColor: colors.background }]}>
        <ErrorState error={VIEWER_ERROR} onRetry={retry} />
      </View>
    );
  }

  if (hasFailed) return renderError(() => setHasFailed(false));
  return (
    <View style={[styles.fill, { backgroundColor: colors.pageBackdrop }]}>
      <ErrorBoundary renderFallback={renderError}>
        <PageViewer
          ref={viewerRef}
          path={path}
          onLoadComplete={handleLoadComplete}
          onPageChanged={handlePageChanged}
          onError={() => setHasFailed(true)}
        />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
