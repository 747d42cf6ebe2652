import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { ModalOverlay, type ModalVisibilityProps } from './ModalOverlay';

interface DialogProps extends ModalVisibilityProps {
  title: string;
  message?: string;
  /** The label of the button that calls `onClose`. */
  closeLabel?: string;
  confirm?: { label: string; isDestructive?: boolean; onPress: () => void };
  closesOnScrimPress?: boolean;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  closeLabel = 'Cancel',
  confirm,
  children,
  ...overlayProps
}: DialogProps): ReactElement {
  return (
    <ModalOverlay alignment="center" {...overlayProps}>
      <Card style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" numberOfLines={4}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={closeLabel}
            variant="outlined"
            size="medium"
            onPress={overlayProps.onClose}
            style={styles.button}
          />
          {confirm && (
            <Button
              label={confirm.label}
              variant={confirm.isDestructive ? 'danger' : 'primary'}
              size="medium"
              onPress={confirm.onPress}
              style={styles.button}
            />
          )}
        </View>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 400,
    flexShrink: 1,
    padding: SPACING.xl,
    gap: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  content: { gap: SPACING.sm },
  message: { lineHeight: 22 },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, minHeight: 48 },
});
