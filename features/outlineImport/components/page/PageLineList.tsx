import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/theme';
import type { SearchableBlock } from '@/core/pageMapping/types';

interface PageLineListProps {
  blocks: readonly SearchableBlock[];
  onChoose: (text: string) => void;
}

/** The lines of one page that the user can point out. */
export function PageLineList({ blocks, onChoose }: PageLineListProps): ReactElement {
  return (
    <Card style={styles.card}>
      <FlashList
        data={blocks}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { text, isHeading } }) => (
          <SpringPressable
            isRow
            aria-label={`Find more like ${text}`}
            onPress={() => onChoose(text)}
            style={styles.row}
          >
            <AppText
              variant={isHeading ? 'bodyBold' : 'body'}
              color={isHeading ? 'text' : 'textSecondary'}
              numberOfLines={isHeading ? 2 : 1}
              style={styles.text}
            >
              {text}
            </AppText>
            <Icon name="chevron-right" color="textSecondary" />
          </SpringPressable>
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
            This page has no lines to choose. Go to a page where a chapter starts.
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
  emptyMessage: { padding: SPACING.xl },
});
