import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { PagePreview } from '@/components/pages/PagePreview';
import { SPACING } from '@/constants/theme';
import { truncateCodePoints } from '@/core/text';
import { useLayout } from '@/hooks/useLayout';
import { formatTitle } from '@/utils/formatText';

import { describeRow, isWarning } from '../describeRow';
import type { ReviewRow } from '../listReviewRows';
import { AnchorControls } from './AnchorControls';

const MAX_QUOTED_TITLE_LENGTH = 26;
const MIN_WINDOW_WIDTH_FOR_LARGE_PREVIEW = 370;
const PREVIEW_WIDTHS = { small: 60, large: 106, tablet: 292 };

interface AnchorCardProps {
  row: ReviewRow;
  hasFollowers: boolean;
}

/** Shows where the selected entry starts, and lets the user correct it. */
export function AnchorCard({ row, hasFollowers }: AnchorCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const hasTabletPreview = isSplit && !isShort && !isKeyboardOpen;
  const isNarrow = isSplit || isShort || width < MIN_WINDOW_WIDTH_FOR_LARGE_PREVIEW;
  const phonePreviewWidth = isNarrow ? PREVIEW_WIDTHS.small : PREVIEW_WIDTHS.large;
  const controls = <AnchorControls key={row.entryIndex} row={row} />;

  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !hasTabletPreview && styles.contentRow]}
      >
        <PagePreview
          pageNumber={row.entry.pageNumber}
          width={hasTabletPreview ? PREVIEW_WIDTHS.tablet : phonePreviewWidth}
          enlargedFooter={controls}
        />
        <View style={[styles.fields, !hasTabletPreview && styles.fill]}>
          <AppText role="heading" variant="bodyBold" numberOfLines={3}>
            Where does “{shortenTitle(row.entry.title)}” start?
          </AppText>
          {!(isShort && isKeyboardOpen) && (
            <AppText
              variant="label"
              color={isWarning(row.flag) ? 'warning' : 'textSecondary'}
              style={styles.note}
            >
              {describeRow(row, hasFollowers)}
            </AppText>
          )}
          {controls}
        </View>
      </ScrollView>
    </Card>
  );
}

function shortenTitle(title: string): string {
  const start = truncateCodePoints(title, MAX_QUOTED_TITLE_LENGTH);
  return start === title ? formatTitle(title) : `${start.trimEnd()}…`;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { padding: SPACING.md, gap: SPACING.md },
  contentRow: { flexDirection: 'row' },
  fill: { flex: 1 },
  fields: { gap: SPACING.xs },
  // Two lines are reserved, so that the list does not move when another entry is selected.
  note: { flexGrow: 1, minHeight: 36 },
});
