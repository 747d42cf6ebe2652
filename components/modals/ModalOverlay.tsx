import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND, SPACING } from '@/constants/theme';
import { IsModalShownContext } from '@/hooks/useModalAutoFocus';
import { useModalPresentation } from '@/hooks/useModalPresentation';

import { useDoubleTapGuard } from '../controls/useDoubleTapGuard';

export interface ModalVisibilityProps {
  isVisible: boolean;
  /** The user pressed the scrim, a close button or Android's Back. */
  onClose: () => void;
  /** The modal has left the screen. A share sheet or a picker must not open before this. */
  onClosed?: () => void;
}

interface ModalOverlayProps extends ModalVisibilityProps {
  alignment: 'center' | 'flex-end';
  closesOnScrimPress?: boolean;
  children: ReactNode;
}

/** The scrim under every sheet and dialog. Modals are queued, so they cannot be nested. */
export function ModalOverlay({
  isVisible,
  onClose,
  onClosed,
  alignment,
  closesOnScrimPress = true,
  children,
}: ModalOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { attemptCount, isShown, ...presentation } = useModalPresentation(isVisible, onClosed);
  const scrimHandlers = useDoubleTapGuard(onClose);
  // The last content stays during the fade-out, when its owner has already cleared its state.
  const [content, setContent] = useState<ReactNode>(null);
  if (isVisible && content !== children) setContent(children);

  return (
    <Modal
      key={attemptCount}
      {...presentation}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.container,
            {
              justifyContent: alignment,
              paddingTop: insets.top + SPACING.sm,
              paddingLeft: insets.left,
              paddingRight: insets.right,
              paddingBottom: alignment === 'center' ? insets.bottom + SPACING.sm : 0,
              // A second tap during the fade-out must not repeat an action.
              pointerEvents: isVisible ? 'auto' : 'none',
            },
          ]}
        >
          {closesOnScrimPress && (
            <Pressable accessible={false} {...scrimHandlers} style={StyleSheet.absoluteFill} />
          )}
          <IsModalShownContext value={isShown}>{content}</IsModalShownContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: BRAND.scrim },
  container: { flex: 1, alignItems: 'center' },
});
