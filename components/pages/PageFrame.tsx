import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND, RADIUS } from '@/constants/theme';
import { isPageInRange } from '@/core/outline/validateOutline';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useTheme } from '@/hooks/useTheme';
import type { ThumbnailPriority } from '@/stores/ThumbnailQueue';

import { AppText } from '../display/AppText';
import { PageImage } from './PageImage';

/** Width divided by height, between A4 and US Letter. */
const PAGE_ASPECT_RATIO = 0.74;
const FRAME_BORDER_WIDTH = 2;

interface PageFrameProps {
  pageNumber: number | null;
  width: number;
  height?: number;
  isHighlighted?: boolean;
  priority?: ThumbnailPriority;
}

/** One page of the open draft in a frame, or "No page" if the document has no such page. */
export function PageFrame({
  pageNumber,
  width,
  height = Math.round(width / PAGE_ASPECT_RATIO),
  isHighlighted = false,
  priority,
}: PageFrameProps): ReactElement {
  const { colors } = useTheme();
  const { pageCount } = useOpenDraft();
  const hasPage = pageNumber !== null && isPageInRange(pageNumber, pageCount);
  return (
    <View
      style={[
        styles.frame,
        {
          width,
          height,
          borderColor: isHighlighted ? colors.primary : colors.border,
          backgroundColor: hasPage ? BRAND.paper : colors.background,
        },
      ]}
    >
      {hasPage && (
        <PageImage
          pageNumber={pageNumber}
          priority={priority}
          width={width - 2 * FRAME_BORDER_WIDTH}
          height={height - 2 * FRAME_BORDER_WIDTH}
        />
      )}
      {!hasPage && (
        <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          No page
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: FRAME_BORDER_WIDTH,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
