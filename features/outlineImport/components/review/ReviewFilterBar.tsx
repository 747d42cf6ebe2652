import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CheckMark, getCheckState } from '@/components/controls/CheckMark';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { getMaxLevel } from '@/core/outline/outlineQueries';
import type { CorrectedProposal } from '@/core/proposal/applyCorrections';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useReviewActions } from '../../hooks/useReviewActions';
import { GroupsChip } from './GroupsChip';
import { LevelsChip } from './LevelsChip';

interface ReviewFilterBarProps {
  corrected: CorrectedProposal;
  /** The selected row's page, where the search for a missing heading starts. */
  pageNumber: number | undefined;
}

export function ReviewFilterBar({ corrected, pageNumber }: ReviewFilterBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { addCorrection } = useReviewActions();
  const { rows } = corrected;
  const checkedCount = rows.filter((row) => row.isChecked).length;
  const checkState = getCheckState(checkedCount, rows.length);

  function handleCheckAll(): void {
    const orders = rows.map(({ entry }) => entry.order);
    addCorrection({ kind: 'checkEntries', orders, isChecked: checkState !== true });
  }

  return (
    <View style={styles.bar}>
      <SpringPressable
        role="checkbox"
        aria-label="Include all"
        aria-checked={checkState}
        onPress={handleCheckAll}
        style={styles.checkbox}
      >
        <CheckMark isChecked={checkState} />
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
          All
        </AppText>
      </SpringPressable>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <GroupsChip
          summaries={corrected.groupSummaries}
          checkedCount={checkedCount}
          onPickHeading={() => navigation.navigate('PickHeading', { pageNumber })}
        />
        <LevelsChip levelCount={getMaxLevel(corrected.guesses)} maxLevel={corrected.maxLevel} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingLeft: SPACING.xs, paddingVertical: SPACING.xs },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 11,
    paddingRight: SPACING.xs,
  },
  chips: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: SPACING.md,
  },
});
