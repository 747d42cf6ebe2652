import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { ModalOverlay, type ModalVisibilityProps } from './ModalOverlay';

interface SheetProps extends ModalVisibilityProps {
  title: string;
  /** A small control beside the title. */
  headerAccessory?: ReactNode;
  /** The main button, which stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Its children mount each time that it opens. */
export function Sheet({
  title,
  headerAccessory,
  footer,
  children,
  ...visibility
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isKeyboardOpen } = useLayout();
  const paddingBottom = SPACING.lg + (isKeyboardOpen ? 0 : insets.bottom);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The line shows that the content continues under the footer.
  const borderColor = contentHeight > viewportHeight + 1 ? colors.border : 'transparent';
  return (
    <ModalOverlay alignment="flex-end" {...visibility}>
      <Card style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {headerAccessory}
          <IconButton icon="close" label="Close" onPress={visibility.onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { paddingBottom, borderColor }]}>{footer}</View>
        ) : null}
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, borderTopWidth: 1 },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
