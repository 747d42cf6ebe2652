import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BRAND, RADIUS, SPACING } from '@/constants/theme';

import { BottomBar } from './BottomBar';

interface InlinePanelProps {
  /** Draws the panel like a sheet. It is never modal: the list or page above it stays usable. */
  isFloating: boolean;
  children: ReactNode;
}

export function InlinePanel({ isFloating, children }: InlinePanelProps): ReactElement {
  return (
    <BottomBar style={[styles.panel, isFloating && styles.floating]}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, flexDirection: 'column', alignItems: 'stretch' },
  floating: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: BRAND.floatingShadow,
  },
  content: { padding: SPACING.md, gap: SPACING.sm },
});
