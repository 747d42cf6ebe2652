import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { Icon, ICON_BY_TONE } from '@/components/display/Icon';
import { StatusBadge } from '@/components/display/StatusBadge';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import type { IssueKind } from '@/core/outline/types';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/utils/formatText';

import type { ValidationRow } from '../listValidationRows';

interface ValidationListRowProps {
  row: ValidationRow;
  onOpenItem: (itemId: string) => void;
  onFix: (kind: IssueKind) => void;
}

/** One row of a group. The first and the last row draw the corners of the group's container. */
export function ValidationListRow({
  row,
  onOpenItem,
  onFix,
}: ValidationListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.card, borderColor: colors.border },
        row.type === 'group' && styles.first,
        row.isLastInGroup && styles.last,
      ]}
    >
      {row.type === 'group' && (
        <View style={styles.content}>
          <Icon name={ICON_BY_TONE[row.severity]} color={row.severity} />
          <AppText role="heading" variant="bodyBold" style={styles.texts}>
            {row.title}
          </AppText>
          <StatusBadge tone={row.severity} label={formatCount(row.issueCount, row.severity)} />
        </View>
      )}
      {row.type === 'fix' && (
        <Button
          label={row.label}
          icon="auto-fix-high"
          variant="plain"
          size="small"
          onPress={() => onFix(row.kind)}
        />
      )}
      {row.type === 'issue' && (
        <SpringPressable
          isRow
          aria-label={`${row.title}. ${row.description}`}
          accessibilityHint="Opens the bookmark in the editor"
          onPress={() => onOpenItem(row.itemId)}
          style={styles.content}
        >
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {row.title}
            </AppText>
            <AppText variant="label" color="textSecondary" numberOfLines={2}>
              {row.description}
            </AppText>
          </View>
          <Icon name="chevron-right" color="textSecondary" />
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderLeftWidth: BORDER_WIDTH, borderRightWidth: BORDER_WIDTH, borderTopWidth: 1 },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 13 },
  texts: { flex: 1, gap: 2 },
});
