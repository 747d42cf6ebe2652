import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark, getCheckState } from '@/components/controls/CheckMark';
import { IconButton } from '@/components/controls/IconButton';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import type { CorrectedProposal } from '@/core/proposal/applyCorrections';
import { canMoveGroup, type GroupSummary } from '@/core/proposal/summarizeGroups';
import { formatCount, formatNumber } from '@/utils/formatText';

import { describeGroup } from '../../describeGroup';
import { useReviewActions } from '../../hooks/useReviewActions';

const MOVES = [
  { direction: 'up', icon: 'format-indent-decrease' },
  { direction: 'down', icon: 'format-indent-increase' },
] as const;

interface GroupRowProps {
  corrected: CorrectedProposal;
  summary: GroupSummary;
}

/** A group's checkbox. A group in use also shows its level, with the buttons that change it. */
export function GroupRow({ corrected, summary }: GroupRowProps): ReactElement {
  const { addCorrection } = useReviewActions();
  const { groupId, description, entryCount, checkedCount, sampleTitles, level } = summary;
  const name = describeGroup(description);
  const samples = sampleTitles.join(' · ');
  const checkState = getCheckState(checkedCount, entryCount);
  const possibleMoves = MOVES.filter(
    ({ direction }) => checkedCount > 0 && canMoveGroup(corrected, groupId, direction),
  );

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
      {possibleMoves.length > 0 && (
        <View style={styles.levelRow}>
          <AppText variant="labelStrong" color="textSecondary" style={styles.level}>
            Level {level}
          </AppText>
          {MOVES.map((move) => (
            <IconButton
              key={move.direction}
              icon={move.icon}
              iconSize={20}
              color="primary"
              label={`Move ${name} ${move.direction} a level`}
              disabled={!possibleMoves.includes(move)}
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
