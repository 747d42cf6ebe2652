import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** An outlined container without padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card, overflow: 'hidden' },
});
