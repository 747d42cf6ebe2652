import createIconSet from '@expo/vector-icons/createIconSet';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { FONT_FAMILY, type ColorName, type StatusTone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

/** `MaterialIcons` itself names its font "material", and would load it again at each launch. */
const EmbeddedIcons = createIconSet(
  MaterialIcons.glyphMap,
  FONT_FAMILY.icons,
  MaterialIcons.font.material,
);

/** Each tone has its own shape, so that no state is shown by colour alone. */
export const ICON_BY_TONE: Record<StatusTone, IconName> = {
  success: 'check-circle',
  warning: 'warning',
  error: 'error',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control that contains it has the accessibility label. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <EmbeddedIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
