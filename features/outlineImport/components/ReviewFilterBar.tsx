import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/controls/CheckMark';
import { Chip } from '@/components/controls/Chip';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

import { useReviewStore } from '../hooks/useReviewStore';

const LEVEL_LIMITS = [1, 2, 3];

interface ReviewFilterBarProps {
  levelCount: number;
  areAllChecked: boolean;
}

export function ReviewFilterBar({ levelCount, areAllChecked }: ReviewFilterBarProps): ReactElement {
  const maxLevel = useReviewStore((state) => state.maxLevel);
  const setMaxLevel = useReviewStore((state) => state.setMaxLevel);
  const setAllChecked = useReviewStore((state) => state.setAllChecked);

  return (
    <View style={styles.bar}>
      <SpringPressable
        role="checkbox"
        aria-label="Include all items"
        aria-checked={areAllChecked}
        onPress={() => setAllChecked(!areAllChecked)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={areAllChecked} />
        {levelCount === 1 && (
          <AppText variant="label" color="textSecondary">
            All items
          </AppText>
        )}
      </SpringPressable>
      {levelCount > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.levels}
        >
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
            Levels
          </AppText>
          {LEVEL_LIMITS.filter((limit) => limit < levelCount).map((limit) => (
            <Chip
              key={limit}
              label={limit === 1 ? '1' : `1–${limit}`}
              aria-label={limit === 1 ? 'Level 1 only' : `Levels 1 to ${limit}`}
              isSelected={maxLevel === limit}
              onPress={() => setMaxLevel(limit)}
            />
          ))}
          <Chip
            label="All"
            aria-label="All levels"
            isSelected={maxLevel === null}
            onPress={() => setMaxLevel(null)}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingLeft: SPACING.xs, paddingVertical: SPACING.xs },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 11,
  },
  levels: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: SPACING.md,
  },
});
