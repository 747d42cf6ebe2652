import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { FileTile } from '@/components/display/FileTile';
import { SPACING } from '@/constants/theme';
import type { ExportRecord } from '@/services/exports/exportRepository';

interface FileSummaryProps {
  kind: ExportRecord['kind'];
  name: string;
  nameLineCount?: number;
  description: string;
}

export function FileSummary({
  kind,
  name,
  nameLineCount = 1,
  description,
}: FileSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <FileTile kind={kind} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={nameLineCount} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 72,
    paddingLeft: 14,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: SPACING.xs },
});
