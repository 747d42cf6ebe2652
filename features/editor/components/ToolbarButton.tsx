import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpringPressable, type SpringPressableProps } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { MIN_TARGET_SIZE, type ColorName } from '@/constants/theme';

interface ToolbarButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function ToolbarButton({
  icon,
  label,
  color = 'text',
  style,
  ...pressableProps
}: ToolbarButtonProps): ReactElement {
  return (
    <SpringPressable aria-label={label} {...pressableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={24} />
      <AppText
        variant="micro"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
