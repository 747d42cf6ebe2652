import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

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
  const insets = useSafeAreaInsets();
  const { isKeyboardOpen } = useLayout();
  const paddingBottom = SPACING.lg + (isKeyboardOpen ? 0 : insets.bottom);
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
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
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
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
