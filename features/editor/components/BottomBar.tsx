import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** A row of controls at the bottom of a pane. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return <View {...viewProps} style={[styles.bar, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
});
