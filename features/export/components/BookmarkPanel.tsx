import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { BookmarkList } from './BookmarkList';

interface BookmarkPanelProps extends ComponentProps<typeof BookmarkList> {
  onClose: () => void;
}

/** It is not a modal, so that the user sees each page while going through the bookmarks. */
export function BookmarkPanel({ onClose, ...listProps }: BookmarkPanelProps): ReactElement {
  const { colors } = useTheme();
  const { isSplit } = useLayout();
  return (
    <View style={[isSplit ? styles.beside : styles.below, { backgroundColor: colors.card }]}>
      <View style={[styles.header, { borderColor: colors.border }]}>
        <AppText role="heading" variant="bodyBold" numberOfLines={1} style={styles.title}>
          Bookmarks in this file
        </AppText>
        <IconButton icon="close" label="Hide the bookmarks" onPress={onClose} />
      </View>
      <BookmarkList {...listProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { width: 360 },
  below: { height: '45%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
});
