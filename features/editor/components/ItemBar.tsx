import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

import { BottomBar } from './BottomBar';

interface ItemBarProps {
  caption: string;
  title: string;
  /** Makes the caption and the title an edit button. */
  onEdit?: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** Names one item under the pages, with the buttons that apply to it. */
export function ItemBar({ caption, title, onEdit, children }: ItemBarProps): ReactElement {
  const texts = (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {caption}
      </AppText>
      <View style={styles.titleRow}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {onEdit && <Icon name="edit" color="primary" size={16} />}
      </View>
    </>
  );
  return (
    <BottomBar style={styles.bar}>
      {onEdit ? (
        <SpringPressable
          isRow
          aria-label="Edit selected bookmark"
          aria-valuetext={`${title}, ${caption}`}
          onPress={onEdit}
          style={styles.texts}
        >
          {texts}
        </SpringPressable>
      ) : (
        <View accessible style={styles.texts}>
          {texts}
        </View>
      )}
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 58, paddingHorizontal: SPACING.md },
  texts: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: 2,
    marginRight: SPACING.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
