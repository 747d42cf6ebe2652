import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { BookmarkTitle } from '@/components/display/BookmarkTitle';
import { Icon } from '@/components/display/Icon';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { OutlineEntry } from '@/core/outline/types';
import { useTheme } from '@/hooks/useTheme';
import { describeLink, describeTarget } from '@/utils/describeBookmark';

interface BookmarkRowProps {
  entry: OutlineEntry;
  isSelected: boolean;
  onJump: (pageNumber: number) => void;
}

/** A link is listed but cannot be pressed, because the app never runs its action. */
export function BookmarkRow({ entry, isSelected, onJump }: BookmarkRowProps): ReactElement {
  const { colors } = useTheme();
  const { title, level, target } = entry;
  const label = `${title}, level ${level}, ${describeTarget(entry)}`;
  const rowStyle = [styles.row, { paddingLeft: SPACING.lg * level }];
  const texts = (
    <View style={styles.texts}>
      <BookmarkTitle bookmark={entry} numberOfLines={3} />
      {target.kind === 'link' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {describeLink(target)}
        </AppText>
      )}
    </View>
  );

  if (target.kind !== 'page') {
    return (
      <View accessible aria-label={label} style={rowStyle}>
        {texts}
        <Icon name="link" color="textSecondary" size={18} />
      </View>
    );
  }
  return (
    <SpringPressable
      isRow
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onJump(target.pageNumber)}
      style={[rowStyle, isSelected && { backgroundColor: colors.primaryTint }]}
    >
      {texts}
      <AppText
        variant="labelStrong"
        color={isSelected ? 'text' : 'textSecondary'}
        style={styles.page}
      >
        {target.pageNumber}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  texts: { flex: 1 },
  page: { fontVariant: ['tabular-nums'] },
});
