import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from '../display/Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color = 'textSecondary',
  iconSize,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <SpringPressable aria-label={label} {...pressableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={iconSize} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
