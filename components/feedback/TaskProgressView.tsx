import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { TaskProgress, TaskStage } from '@/core/Task';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/formatText';

import { AppText } from '../display/AppText';

const LABEL_BY_STAGE: Record<TaskStage, string> = {
  copying: 'Copying the file',
  repairing: 'Repairing the file',
  readingPages: 'Checking the pages',
  readingOutline: 'Reading the bookmarks',
  writingOutline: 'Writing the bookmarks',
  verifying: 'Checking the PDF',
  readingText: 'Reading the pages',
  findingHeadings: 'Finding the chapters',
};

/** The current stage by name, with a bar if the stage can be measured. */
export function TaskProgressView({ progress }: { progress: TaskProgress | null }): ReactElement {
  const { colors } = useTheme();
  const counts = progress?.counts;
  const percent =
    counts && Math.min(100, Math.round((100 * counts.completed) / (counts.total || 1)));
  const label = describeProgress(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} />
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={[styles.track, counts && { backgroundColor: colors.primaryTint }]}>
        <View style={{ width: `${percent ?? 0}%`, backgroundColor: colors.primary }} />
      </View>
    </View>
  );
}

function describeProgress(progress: TaskProgress | null): string {
  if (progress === null) return 'Starting…';
  const { stage, counts } = progress;
  if (stage === 'readingText' && counts) {
    return `Reading page ${formatNumber(counts.completed)} of ${formatNumber(counts.total)}`;
  }
  return `${LABEL_BY_STAGE[stage]}…`;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});
