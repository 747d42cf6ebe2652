import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { NumberField } from '@/components/fields/NumberField';
import { RADIUS, SPACING } from '@/constants/theme';
import { isPageInRange } from '@/core/outline/validateOutline';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLayout } from '@/hooks/useLayout';

import type { DisplayedPage } from '../../hooks/useDisplayedPage';
import { ZoomablePage } from './ZoomablePage';

interface PagePaneProps {
  page: DisplayedPage;
  /** A button at the end of the page controls. */
  action?: ReactNode;
  children: ReactNode;
}

/** Displays a page with its controls: above `children` on a phone, and beside them if wide. */
export function PagePane({ page, action, children }: PagePaneProps): ReactElement {
  const { isSplit, isShort } = useLayout();
  const isNarrowWindow = useIsNarrow();
  const { pageCount } = useOpenDraft();
  const { pageNumber, setPageNumber, aspectRatio } = page;
  const isWide = isSplit || isShort;

  return (
    <View style={[styles.fill, isWide && styles.columns]}>
      <View style={[styles.fill, isWide && styles.pageColumn]}>
        <View style={[styles.fill, isWide && styles.roundedFrame]}>
          <ZoomablePage pageNumber={pageNumber} aspectRatio={aspectRatio} />
        </View>
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label="Show previous page"
            color="text"
            iconSize={28}
            disabled={pageNumber === 1}
            isRepeatable
            onPress={() => setPageNumber(pageNumber - 1)}
          />
          {!isNarrowWindow && (
            <AppText variant="bodyBold" maxFontSizeMultiplier={1.3} style={styles.pageLabel}>
              Page
            </AppText>
          )}
          <NumberField
            label="Shown page"
            value={pageNumber}
            min={1}
            max={pageCount}
            onChange={(typedPage) => {
              if (isPageInRange(typedPage, pageCount)) setPageNumber(typedPage);
            }}
          />
          <IconButton
            icon="chevron-right"
            label="Show next page"
            color="text"
            iconSize={28}
            disabled={pageNumber === pageCount}
            isRepeatable
            onPress={() => setPageNumber(pageNumber + 1)}
          />
          <View style={styles.action}>{action}</View>
        </View>
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  pageColumn: { paddingLeft: 10 },
  roundedFrame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  controls: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  pageLabel: { marginRight: 6 },
  action: { flex: 1, alignItems: 'flex-end' },
});
