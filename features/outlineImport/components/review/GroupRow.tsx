import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark, getCheckState } from '@/components/controls/CheckMark';
import { IconButton } from '@/components/controls/IconButton';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import type { GroupSummary } from '@/core/proposal/summarizeGroups';
import { formatCount, formatNumber } from '@/utils/formatText';

import { useReviewActions } from '../../hooks/useReviewActions';

const MOVES = [
  { direction: 'up', icon: 'format-indent-decrease' },
  { direction: 'down', icon: 'format-indent-increase' },
] as const;

/** A group's checkbox. A group in use also shows its level, with the buttons that change it. */
export function GroupRow({ name, summary }: { name: string; summary: GroupSummary }): ReactElement {
  const { addCorrection } = useReviewActions();
  const { groupId, entryCount, checkedCount, sampleTitles } = summary;
  const { minLevel, maxLevel, canMove } = summary;
  const samples = sampleTitles.join(' · ');
  const checkState = getCheckState(checkedCount, entryCount);
  const isMovable = canMove.up || canMove.down;
  const levels = minLevel === maxLevel ? `Level ${minLevel}` : `Levels ${minLevel}–${maxLevel}`;

  return (
    <View style={styles.row}>
      <SpringPressable
        isRow
        role="checkbox"
        aria-label={`${name}, ${formatCount(entryCount, 'heading')}`}
        aria-checked={checkState}
        accessibilityHint={`${levels}. ${samples}`}
        onPress={() =>
          addCorrection({ kind: 'checkGroup', groupId, isChecked: checkState !== true })
        }
        style={styles.checkbox}
      >
        <CheckMark isChecked={checkState} />
        <View style={styles.fill}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="label" color="textSecondary" numberOfLines={isMovable ? 2 : 1}>
            {isMovable && (
              <AppText variant="labelStrong" color="primary">
                {levels} ·{' '}
              </AppText>
            )}
            {samples}
          </AppText>
        </View>
      </SpringPressable>
      {isMovable &&
        MOVES.map(({ direction, icon }) => (
          <IconButton
            key={direction}
            icon={icon}
            iconSize={20}
            color="primary"
            label={`Move ${name} ${direction} a level`}
            disabled={!canMove[direction]}
            onPress={() => addCorrection({ kind: 'moveGroup', groupId, direction })}
          />
        ))}
      <AppText
        aria-hidden
        variant="labelStrong"
        color="textSecondary"
        align="right"
        style={styles.count}
      >
        {formatNumber(entryCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingVertical: 6,
  },
  fill: { flex: 1 },
  count: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
