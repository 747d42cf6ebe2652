import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, ICON_BY_TONE } from '@/components/display/Icon';

import { useDisplayedIssues } from '../hooks/useDisplayedIssues';

interface ItemIssuesProps {
  itemId: string;
  /** Displayed if the item has no issue. */
  fallback?: ReactNode;
}

export function ItemIssues({ itemId, fallback }: ItemIssuesProps): ReactElement {
  const issues = useDisplayedIssues().filter((issue) => issue.itemId === itemId);
  return (
    <>
      {issues.length === 0 && fallback}
      {issues.map(({ kind, severity, message }) => (
        <View key={kind} style={styles.row}>
          <Icon name={ICON_BY_TONE[severity]} color={severity} size={16} />
          <AppText aria-live="polite" variant="labelStrong" color={severity} style={styles.message}>
            {message}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
