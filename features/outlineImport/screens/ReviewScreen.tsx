import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/theme';
import { MAX_OUTLINE_LEVEL } from '@/core/limits';
import { getMaxLevel } from '@/core/outline/outlineQueries';
import { useLayout } from '@/hooks/useLayout';

import { AddBookmarksButton } from '../components/AddBookmarksButton';
import { AnchorCard } from '../components/AnchorCard';
import { DiscardGuard } from '../components/DiscardGuard';
import { ReviewFilterBar } from '../components/ReviewFilterBar';
import { ReviewHeader } from '../components/ReviewHeader';
import { ReviewList } from '../components/ReviewList';
import { useReviewRows } from '../hooks/useReviewRows';
import { useReviewStore } from '../hooks/useReviewStore';

export function ReviewScreen(): ReactElement {
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const { rows, hasFollowers } = useReviewRows();
  const guesses = useReviewStore((state) => state.guesses);
  const selectedIndex = useReviewStore((state) => state.selectedIndex);
  const hasChanges = useReviewStore((state) => state.hasChanges);

  const isWide = isSplit || isShort;
  const levelCount = Math.min(getMaxLevel(guesses), MAX_OUTLINE_LEVEL);
  const selectedRow = rows.find((row) => row.entryIndex === selectedIndex);
  const hasRoomForButton = !isKeyboardOpen || (isSplit && !isShort);
  const addButton = hasRoomForButton && <AddBookmarksButton rows={rows} />;

  return (
    <Screen
      header={!(isShort && isKeyboardOpen) && <ReviewHeader rows={rows} />}
      footer={!isWide && addButton}
    >
      <View style={[styles.fill, isWide && styles.columns]}>
        <View
          style={
            isWide ? styles.sidePanel : [styles.topPanel, !isKeyboardOpen && styles.halfHeight]
          }
        >
          {selectedRow && <AnchorCard row={selectedRow} hasFollowers={hasFollowers} />}
          {isWide && addButton}
        </View>
        <View style={styles.listPanel}>
          <ReviewFilterBar
            levelCount={levelCount}
            areAllChecked={rows.every((row) => row.isChecked)}
          />
          <ReviewList rows={rows} levelCount={levelCount} />
        </View>
      </View>
      <DiscardGuard
        hasChanges={hasChanges}
        message="The pages and ticks that you set here will be lost."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row-reverse' },
  listPanel: { flex: 1, overflow: 'hidden' },
  topPanel: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  halfHeight: { maxHeight: '50%' },
  sidePanel: {
    width: 320,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
