import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { PageStepper } from '@/components/fields/PageStepper';
import { PagePreview } from '@/components/pages/PagePreview';
import { SPACING } from '@/constants/theme';
import { getPageNumber } from '@/core/outline/bookmark';
import type { OutlineNode } from '@/core/outline/types';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';

const MIN_WINDOW_HEIGHT_FOR_LARGE_PREVIEW = 800;

interface PageFieldsProps {
  node: OutlineNode;
  /** In a wide panel, the title is beside the preview too, and the page controls share one row. */
  titleRow?: ReactNode;
}

/** An item's page controls, beside a live preview. */
export function PageFields({ node, titleRow }: PageFieldsProps): ReactElement {
  const { height } = useWindowDimensions();
  const { pageCount } = useOpenDraft();
  const { setItemPage, setItemToCurrentPage, endUndoGroup } = useEditorActions();
  const currentPage = useEditorStore((state) => state.currentPage);
  const isWide = titleRow !== undefined;

  const stepper = (
    <PageStepper
      key={node.id}
      value={getPageNumber(node)}
      pageCount={pageCount}
      onChange={(pageNumber) => setItemPage(node.id, pageNumber)}
      onClear={() => setItemPage(node.id, null)}
      onBlur={endUndoGroup}
    />
  );
  return (
    <View style={styles.previewRow}>
      <PagePreview
        pageNumber={getPageNumber(node)}
        width={!isWide && height >= MIN_WINDOW_HEIGHT_FOR_LARGE_PREVIEW ? 120 : 74}
        enlargedFooter={stepper}
      />
      <View style={[styles.fill, styles.column]}>
        {titleRow ?? (
          <AppText variant="labelStrong" color="textSecondary">
            Page (1–{pageCount})
          </AppText>
        )}
        <View style={isWide ? styles.row : styles.column}>
          <View style={isWide && styles.fill}>{stepper}</View>
          <Button
            label={`Use current page (${currentPage})`}
            icon={isWide ? undefined : 'my-location'}
            variant="outlined"
            size="small"
            onPress={() => setItemToCurrentPage(node.id)}
            style={isWide && styles.sideButton}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  previewRow: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sideButton: { maxWidth: '45%' },
});
