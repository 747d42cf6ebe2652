import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import {
  BORDER_WIDTH,
  BRAND,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type ColorName,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

type ButtonVariant = 'primary' | 'outlined' | 'danger' | 'plain';

const CONTENT_COLOR_BY_VARIANT: Record<ButtonVariant, ColorName> = {
  primary: 'onBrand',
  outlined: 'primary',
  danger: 'onPrimary',
  plain: 'primary',
};
const TEXT_VARIANT_BY_SIZE = {
  large: 'heading',
  medium: 'bodyBold',
  small: 'labelStrong',
} as const;

interface ButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof TEXT_VARIANT_BY_SIZE;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = CONTENT_COLOR_BY_VARIANT[variant];
  const surfaceByVariant: Partial<Record<ButtonVariant, ViewStyle>> = {
    outlined: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: BORDER_WIDTH,
    },
    danger: { backgroundColor: colors.error },
  };
  return (
    <SpringPressable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, styles[size], surfaceByVariant[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={BRAND.buttonGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && <Icon name={icon} color={color} size={size === 'large' ? 22 : 18} />}
      <AppText
        variant={TEXT_VARIANT_BY_SIZE[size]}
        color={color}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  large: { minHeight: 54, paddingHorizontal: SPACING.xl, borderRadius: RADIUS.button },
  medium: { paddingHorizontal: SPACING.md },
  small: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
