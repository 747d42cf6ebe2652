import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  header?: ReactNode;
  /** The screen's primary button, kept within thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** The width of the centred content. */
  maxWidth?: number | '100%';
  /** Continues the screen's bottom toolbar under the home indicator. */
  hasBottomBar?: boolean;
  children: ReactNode;
}

/** Lays a screen out inside the safe area and above the keyboard. */
export function Screen({
  header,
  footer,
  maxWidth = MAX_CONTENT_WIDTH,
  hasBottomBar,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isKeyboardOpen, isShort } = useLayout();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, insetStyle]}>
        {header}
        <View style={[styles.fill, styles.column, { maxWidth }]}>
          <View style={styles.fill}>{children}</View>
          {footer ? (
            <View style={[styles.footer, isShort && styles.shortFooter]}>{footer}</View>
          ) : null}
        </View>
      </View>
      <View
        style={{
          height: isKeyboardOpen ? 0 : insets.bottom,
          backgroundColor: hasBottomBar ? colors.card : colors.background,
        }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
  shortFooter: { paddingBottom: SPACING.sm },
});
