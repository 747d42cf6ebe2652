import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { PagePreview } from '@/components/pages/PagePreview';
import { SPACING } from '@/constants/theme';
import { countMovableRows, type CorrectedProposal } from '@/core/proposal/applyCorrections';
import type { ReviewRow } from '@/core/proposal/types';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLayout } from '@/hooks/useLayout';

import { describeRow, isWarning } from '../../describeRow';
import { getRowAction } from '../../getRowAction';
import { useReviewActions } from '../../hooks/useReviewActions';
import { AnchorControls } from './AnchorControls';
import { RowTitle } from './RowTitle';

const PREVIEW_WIDTHS = { small: 60, large: 106, tablet: 292 };

interface RowCardProps {
  corrected: CorrectedProposal;
  row: ReviewRow;
}

/** Shows where the selected row starts, and lets the user correct it. */
export function RowCard({ corrected, row }: RowCardProps): ReactElement {
  const isNarrowWindow = useIsNarrow();
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const { addCorrection } = useReviewActions();
  const hasTabletPreview = isSplit && !isShort && !isKeyboardOpen;
  const isNarrow = isSplit || isShort || isNarrowWindow;
  const phonePreviewWidth = isNarrow ? PREVIEW_WIDTHS.small : PREVIEW_WIDTHS.large;

  const { order } = row.entry;
  const { followingCount, foundCount } = countMovableRows(corrected, order);
  const movesFoundRows = corrected.anchorByOrder.get(order)?.movesFoundRows ?? false;
  const action = getRowAction(corrected, row, foundCount);
  const controls = <AnchorControls row={row} movesFoundRows={movesFoundRows} />;

  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !hasTabletPreview && styles.contentRow]}
      >
        <View style={styles.preview}>
          <PagePreview
            pageNumber={row.page.pageNumber}
            width={hasTabletPreview ? PREVIEW_WIDTHS.tablet : phonePreviewWidth}
            enlargedFooter={controls}
          />
        </View>
        <View key={order} style={[styles.fields, !hasTabletPreview && styles.fill]}>
          <RowTitle entry={row.entry} />
          {controls}
          {!(isShort && isKeyboardOpen) && (
            <AppText
              variant="label"
              color={isWarning(row.flag) ? 'warning' : 'textSecondary'}
              style={styles.note}
            >
              {describeRow(row, followingCount > 0)}
            </AppText>
          )}
          {action && (
            <Button
              label={action.label}
              icon={action.icon}
              variant="plain"
              size={isNarrow ? 'small' : 'medium'}
              onPress={() => addCorrection(action.correction)}
              style={styles.action}
            />
          )}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { padding: SPACING.xs, paddingTop: 6, paddingLeft: SPACING.md, columnGap: SPACING.md },
  contentRow: { flexDirection: 'row' },
  preview: { paddingTop: 6, paddingBottom: SPACING.sm },
  fill: { flex: 1 },
  fields: { gap: 2 },
  // Two lines are reserved, so that the list does not move when another row is selected.
  note: { minHeight: 40, paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginTop: -10 },
});
