import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/theme';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import { formatCount } from '@/utils/formatText';

const MAX_DISPLAYED_LINE_COUNT = 30;

/** The lines of a list that did not become entries. */
export function SkippedLines({ lines }: { lines: readonly string[] }): ReactElement | null {
  if (lines.length === 0) return null;

  const hiddenCount = lines.length - MAX_DISPLAYED_LINE_COUNT;
  return (
    <Card style={styles.card}>
      <AppText variant="labelStrong">Lines that were left out</AppText>
      {lines.slice(0, MAX_DISPLAYED_LINE_COUNT).map((line, index) => (
        <AppText key={index} variant="label" color="textSecondary" numberOfLines={1}>
          {normalizeTitle(line)}
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="labelStrong" color="textSecondary">
          and {formatCount(hiddenCount, 'more line')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACING.md, padding: SPACING.md, gap: SPACING.xs },
});
