import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { SPACING, type ColorName } from '@/constants/theme';
import { getMaxLevel } from '@/core/outline/outlineQueries';
import { useEditorStore } from '@/hooks/useEditorStore';
import { formatCount } from '@/utils/formatText';

export function OutlineSummary({ warningCount }: { warningCount: number }): ReactElement {
  const outline = useEditorStore((state) => state.outline);
  return (
    <Card style={styles.card}>
      <Statistic count={outline.length} noun="item" />
      <Statistic count={getMaxLevel(outline)} noun="level" />
      <Statistic
        count={warningCount}
        noun="warning"
        color={warningCount > 0 ? 'warning' : 'text'}
      />
    </Card>
  );
}

interface StatisticProps {
  count: number;
  noun: string;
  color?: ColorName;
}

function Statistic({ count, noun, color }: StatisticProps): ReactElement {
  const label = formatCount(count, noun);
  const [value, unit] = label.split(' ');
  return (
    <View accessible aria-label={label} style={styles.statistic}>
      <AppText variant="display" color={color} maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.lg },
  statistic: { flex: 1, alignItems: 'center', gap: 2 },
});
