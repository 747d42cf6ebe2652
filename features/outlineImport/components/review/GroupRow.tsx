import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark, getCheckState } from '@/components/controls/CheckMark';
import { IconButton } from '@/components/controls/IconButton';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import type { GroupSummary } from '@/core/proposal/summarizeGroups';
import { formatCount, formatNumber } from '@/utils/formatText';

import { describeGroup } from '../../describeGroup';
import { useReviewActions } from '../../hooks/useReviewActions';

const MOVES = [
  { direction: 'up', icon: 'format-indent-decrease' },
  { direction: 'down', icon: 'format-indent-increase' },
] as const;

/** A group's checkbox. A group in use also shows its level, with the buttons that change it. */
export function GroupRow({ summary }: { summary: GroupSummary }): ReactElement {
  const { addCorrection } = useReviewActions();
  const { groupId, description, entryCount, checkedCount, sampleTitles } = summary;
  const { minLevel, maxLevel, canMove } = summary;
  const name = describeGroup(description);
  const samples = sampleTitles.join(' · ');
  const checkState = getCheckState(checkedCount, entryCount);

  return (
    <View>
      <SpringPressable
        isRow
        role="checkbox"
        aria-label={`${name}, ${formatCount(entryCount, 'heading')}`}
        aria-checked={checkState}
        accessibilityHint={samples}
        onPress={() =>
          addCorrection({ kind: 'checkGroup', groupId, isChecked: checkState !== true })
        }
        style={styles.row}
      >
        <CheckMark isChecked={checkState} />
        <View style={styles.fill}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {samples}
          </AppText>
        </View>
        <AppText variant="labelStrong" color="textSecondary">
          {formatNumber(entryCount)}
        </AppText>
      </SpringPressable>
      {(canMove.up || canMove.down) && (
        <View style={styles.levelRow}>
          <AppText variant="labelStrong" color="textSecondary" style={styles.level}>
            {minLevel === maxLevel ? `Level ${minLevel}` : `Levels ${minLevel}–${maxLevel}`}
          </AppText>
          {MOVES.map((move) => (
            <IconButton
              key={move.direction}
              icon={move.icon}
              iconSize={20}
              color="primary"
              label={`Move ${name} ${move.direction} a level`}
              disabled={!canMove[move.direction]}
              isRepeatable
              onPress={() =>
                addCorrection({ kind: 'moveGroup', groupId, direction: move.direction })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56 },
  fill: { flex: 1 },
  levelRow: { flexDirection: 'row', alignItems: 'center', marginLeft: 34, marginTop: -SPACING.md },
  level: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
