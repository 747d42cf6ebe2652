import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BRAND, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { SpringPressable } from '../controls/SpringPressable';
import { AppText } from '../display/AppText';
import { Icon, ICON_BY_TONE } from '../display/Icon';

const TOAST_DURATION_MS = 3000;
const BOTTOM_CONTROLS_HEIGHT = 84;
/** The distance from the safe area's top to the header's buttons. */
const HEADER_OFFSETS = { short: 14, tall: 22 };

export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const stores = useStores();
  const { toast, hideToast } = useStore(stores.toast);
  const showsPages = useStore(
    stores.viewer,
    ({ request }) => request !== null && request.visibility !== 'covered',
  );

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (toast === null) return null;
  const { action } = toast;
  // At the bottom, a toast would cover a page's text or its controls, so it covers the header's title.
  const position = showsPages
    ? { top: insets.top + HEADER_OFFSETS[isShort ? 'short' : 'tall'] }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_CONTROLS_HEIGHT };
  return (
    <View testID="toast" style={[styles.host, position]}>
      <View style={[styles.pill, { backgroundColor: colors.pill }, !action && styles.inert]}>
        <Icon
          name={ICON_BY_TONE[toast.isWarning ? 'warning' : 'success']}
          color="onBrand"
          size={18}
        />
        <AppText variant="labelStrong" color="onBrand" numberOfLines={4} style={styles.message}>
          {toast.message}
        </AppText>
        {action && (
          <SpringPressable
            aria-label={`${action.label}: ${toast.message}`}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="bodyBold" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </SpringPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    flexShrink: 1,
    maxWidth: 440,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, marginVertical: SPACING.sm },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { color: BRAND.pillAction },
});
