import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BRAND,
  LIGHT_THEME,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type StatusTone,
} from '@/constants/theme';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const MAX_BADGE_COUNT = 99;

interface HeaderButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  label: string;
  showsLabel?: boolean;
  badge?: { count: number; tone: StatusTone };
}

export function HeaderButton({
  icon,
  label,
  showsLabel = false,
  badge,
  ...pressableProps
}: HeaderButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, showsLabel && styles.labelledButton]}
    >
      <Icon name={icon} color="onBrand" />
      {showsLabel && (
        <AppText variant="bodyBold" color="onBrand" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
      {badge && badge.count > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="micro"
            maxFontSizeMultiplier={1.2}
            // The badge is white in both themes.
            style={{ color: LIGHT_THEME.colors[badge.tone] }}
          >
            {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
          </AppText>
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: BRAND.translucentWhite,
  },
  // White text needs a darker ground than the gradient's pink end for a contrast of 4.5.
  labelledButton: { paddingHorizontal: 14, backgroundColor: BRAND.translucentBlack },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND.paper,
  },
});
