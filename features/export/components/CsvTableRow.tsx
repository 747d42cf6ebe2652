import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CsvTableRowProps {
  cells: readonly string[];
  isHeader?: boolean;
}

export function CsvTableRow({ cells, isHeader = false }: CsvTableRowProps): ReactElement {
  const { colors } = useTheme();
  const [level = '', title = '', page = '', path = ''] = cells;
  const variant = isHeader ? 'labelStrong' : 'label';
  const pageText = page === '' ? 'no page' : `page ${page}`;
  const location = path === '' ? '' : `, in ${path}`;
  return (
    <View
      accessible
      aria-label={isHeader ? undefined : `${title}, level ${level}, ${pageText}${location}`}
      style={[
        styles.row,
        { borderColor: colors.border },
        isHeader && { backgroundColor: colors.backgroundSecondary },
      ]}
    >
      <AppText variant={variant} style={styles.level}>
        {level}
      </AppText>
      <AppText variant="labelStrong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant={variant} align="right" style={styles.page}>
        {page}
      </AppText>
      <AppText variant={variant} color={isHeader ? 'text' : 'textSecondary'} style={styles.path}>
        {path}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderBottomWidth: 1 },
  level: { flex: 4 },
  title: { flex: 17 },
  page: { flex: 5, marginRight: SPACING.sm, fontVariant: ['tabular-nums'] },
  path: { flex: 24 },
});
