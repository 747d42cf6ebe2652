import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** `left` by default, so that a right-to-left title also starts at its row's indent. */
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
