import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const ICON_SIZE = 16;

interface ChipProps extends Omit<SpringPressableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip one choice of a group. Without it, the chip is a button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  ...pressableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.primaryTint;
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      {...pressableProps}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} color={color} size={ICON_SIZE} />}
        <AppText
          variant="labelStrong"
          color={color}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={ICON_SIZE} />}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  label: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 34,
    maxWidth: 260,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sheet,
    justifyContent: 'center',
  },
});
