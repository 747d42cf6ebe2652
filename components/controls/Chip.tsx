import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../display/AppText';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface ChipProps extends Omit<SpringPressableProps, 'children' | 'style'> {
  label: string;
  /** Makes the chip one choice of a group. Without it, the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ label, isSelected, ...pressableProps }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.primaryTint;
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      {...pressableProps}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        <AppText
          variant="labelStrong"
          color={isSelected ? 'onPrimary' : 'primary'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    maxWidth: 260,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sheet,
    justifyContent: 'center',
  },
});
