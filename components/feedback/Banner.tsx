import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, type StatusTone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { SpringPressable } from '../controls/SpringPressable';
import { AppText } from '../display/AppText';
import { Icon, ICON_BY_TONE } from '../display/Icon';

interface BannerProps {
  /** `primary` is neutral information. */
  tone: StatusTone | 'primary';
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={tone === 'primary' ? 'info' : ICON_BY_TONE[tone]} color={tone} size={20} />
      <AppText aria-live="polite" variant="labelStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <SpringPressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="labelStrong" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
