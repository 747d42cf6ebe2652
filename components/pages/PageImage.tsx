import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useViewerPdfPath } from '@/hooks/useViewerPdfPath';
import type { ThumbnailPriority } from '@/stores/ThumbnailQueue';

import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

const FAILURE_MESSAGE = 'This page can’t be shown';
const MIN_WIDTH_FOR_FAILURE_MESSAGE = 96;

interface PageImageProps {
  /** 1-based, and within the document. */
  pageNumber: number;
  width: number;
  height: number;
  priority?: ThumbnailPriority;
}

/** One page of the open draft. It is blank until the thumbnail queue has rendered it. */
export function PageImage(props: PageImageProps): ReactElement {
  const path = useViewerPdfPath();
  // On iOS the renders of one view can finish out of order, so each page gets its own view.
  return <QueuedPage key={`${path}:${props.pageNumber}`} path={path} {...props} />;
}

function QueuedPage({
  path,
  pageNumber,
  width,
  height,
  priority = 'high',
}: PageImageProps & { path: string }): ReactElement {
  const { colors } = useTheme();
  const { PageThumbnail } = useServices().pageRenderer;
  const { thumbnailQueue } = useStores();
  const id = useId();
  const [status, setStatus] = useState<'waiting' | 'rendering' | 'rendered' | 'failed'>('waiting');
  const hasJob = useIsFocused() || status !== 'waiting';

  useEffect(() => {
    if (!hasJob) return;
    thumbnailQueue.addJob({ id, priority, startRender: () => setStatus('rendering') });
    return () => thumbnailQueue.cancelJob(id);
  }, [hasJob, thumbnailQueue, id, priority]);

  function finishRender(result: 'rendered' | 'failed'): void {
    // If a render for a new size fails, the view keeps its previous image.
    if (status !== 'rendered') setStatus(result);
    thumbnailQueue.finishJob(id);
  }

  return (
    <View style={{ width, height }}>
      {status !== 'waiting' && (
        <PageThumbnail
          path={path}
          pageNumber={pageNumber}
          width={width}
          height={height}
          onLoadComplete={() => finishRender('rendered')}
          onError={() => finishRender('failed')}
        />
      )}
      {/* A recycled iOS view shows its previous page until the new render finishes. */}
      {status === 'rendering' && <View testID={`page-cover-${pageNumber}`} style={styles.cover} />}
      {status === 'failed' && (
        <View
          aria-label={FAILURE_MESSAGE}
          style={[styles.cover, { backgroundColor: colors.background }]}
        >
          <Icon name="broken-image" color="textSecondary" />
          {width >= MIN_WIDTH_FOR_FAILURE_MESSAGE && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {FAILURE_MESSAGE}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    backgroundColor: BRAND.paper,
  },
});
