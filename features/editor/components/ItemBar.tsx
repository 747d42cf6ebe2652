import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';

import { BottomBar } from './BottomBar';

interface ItemBarProps {
  caption: string;
  title: string;
  /** The buttons. */
  children: ReactNode;
}

/** Names one item under the pages, with the buttons that apply to it. */
export function ItemBar({ caption, title, children }: ItemBarProps): ReactElement {
  return (
    <BottomBar style={styles.bar}>
      <View accessible style={styles.texts}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {caption}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </View>
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 58, paddingHorizontal: SPACING.md },
  texts: { flex: 1, gap: 2, marginRight: SPACING.xs },
});
