import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { Icon } from '@/components/display/Icon';
import { PageImage } from '@/components/pages/PageImage';
import { BRAND, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { usePageGestures } from '../../hooks/usePageGestures';
import { getRenderScale, PAGE_MARGIN, type Size } from '../../pageZoom';

interface ZoomablePageProps {
  pageNumber: number;
  /** Width divided by height. Null while it is being read. */
  aspectRatio: number | null;
}

/** Fills its parent with one page of the open draft, which can be zoomed, dragged and rotated. */
export function ZoomablePage({ pageNumber, aspectRatio }: ZoomablePageProps): ReactElement {
  const { colors } = useTheme();
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const [degrees, setDegrees] = useState(0);

  return (
    <View
      testID="page-viewport"
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      style={[styles.viewport, { backgroundColor: colors.pageBackdrop }]}
    >
      {aspectRatio !== null && viewportSize.width > 2 * PAGE_MARGIN && (
        <MovablePage
          key={degrees}
          pageNumber={pageNumber}
          aspectRatio={aspectRatio}
          degrees={degrees}
          viewportSize={viewportSize}
        />
      )}
      <SpringPressable
        aria-label="Rotate page"
        isRepeatable
        onPress={() => setDegrees((degrees + 90) % 360)}
        style={styles.rotateButton}
      >
        <View style={styles.rotateBadge}>
          <Icon name="rotate-right" color="onBrand" size={18} />
        </View>
      </SpringPressable>
    </View>
  );
}

interface MovablePageProps {
  pageNumber: number;
  aspectRatio: number;
  degrees: number;
  viewportSize: Size;
}

function MovablePage({
  pageNumber,
  aspectRatio,
  degrees,
  viewportSize,
}: MovablePageProps): ReactElement {
  const [settledZoom, setSettledZoom] = useState(1);

  const isSideways = degrees % 180 === 90;
  const width = viewportSize.width - 2 * PAGE_MARGIN;
  const height = isSideways ? width * aspectRatio : width / aspectRatio;
  const pageSize = { width, height };
  const { gesture, pageStyle } = usePageGestures(pageSize, viewportSize, setSettledZoom);
  // The renderer draws at its layout size, so a sharper page is laid out larger and scaled down.
  const renderScale = getRenderScale(pageSize, settledZoom, PixelRatio.get());
  const renderSize = {
    width: Math.floor((isSideways ? height : width) * renderScale),
    height: Math.floor((isSideways ? width : height) * renderScale),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Page ${pageNumber}`}
        collapsable={false}
        style={styles.viewport}
      >
        <Animated.View style={[styles.page, pageSize, pageStyle]}>
          <View
            style={{
              ...renderSize,
              transform: [{ scale: 1 / renderScale }, { rotate: `${degrees}deg` }],
            }}
          >
            <PageImage pageNumber={pageNumber} {...renderSize} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND.paper,
    pointerEvents: 'none',
  },
  rotateButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, padding: 7 },
  rotateBadge: { padding: 6, borderRadius: RADIUS.button, backgroundColor: BRAND.scrim },
});
