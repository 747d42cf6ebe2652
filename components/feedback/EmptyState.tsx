import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING, type StatusTone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

/** In a lower window the tile would push the action out of view. */
const MIN_WINDOW_HEIGHT_FOR_TILE = 600;

interface EmptyStateProps {
  icon: IconName;
  tone?: StatusTone | 'primary';
  title: string;
  message: string;
  /** The action. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state, and scrolls if it does not fit. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {height >= MIN_WINDOW_HEIGHT_FOR_TILE && (
        <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} color={tone} size={40} />
        </View>
      )}
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  tile: {
    width: 80,
    height: 80,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 340, lineHeight: 24, marginBottom: SPACING.md },
});
