import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/controls/CheckMark';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { MAX_OUTLINE_LEVEL } from '@/core/limits';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import { useTheme } from '@/hooks/useTheme';
import { formatPageReference, formatTitle } from '@/utils/formatText';

import { useReviewStore } from '../hooks/useReviewStore';
import type { ReviewRow } from '../listReviewRows';

interface ReviewListRowProps extends ReviewRow {
  indentWidth: number;
}

export const ReviewListRow = memo(function ReviewListRow({
  entry,
  entryIndex,
  isChecked,
  flag,
  indentWidth,
}: ReviewListRowProps): ReactElement {
  const { colors } = useTheme();
  const isSelected = useReviewStore((state) => state.selectedIndex === entryIndex);
  const selectEntry = useReviewStore((state) => state.selectEntry);
  const toggleEntry = useReviewStore((state) => state.toggleEntry);

  const title = formatTitle(normalizeTitle(entry.title));
  const textColor = isChecked ? 'text' : 'textSecondary';
  const paddingLeft = SPACING.xs + (Math.min(entry.level, MAX_OUTLINE_LEVEL) - 1) * indentWidth;
  const labelParts = [
    title,
    `level ${entry.level}`,
    formatPageReference(entry.pageNumber),
    entry.printedPage !== null && `listed as ${entry.printedPage}`,
    entry.basis === 'anchor' && 'set by you',
    flag && 'needs a look',
  ];

  return (
    <View
      style={[styles.row, { paddingLeft }, isSelected && { backgroundColor: colors.primaryTint }]}
    >
      {isSelected && <View style={[styles.marker, { backgroundColor: colors.primary }]} />}
      <SpringPressable
        role="checkbox"
        aria-label={`Include ${title}`}
        aria-checked={isChecked}
        onPress={() => toggleEntry(entryIndex)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isChecked} />
      </SpringPressable>
      <SpringPressable
        isRow
        testID="review-row"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => selectEntry(entryIndex)}
        style={styles.main}
      >
        <AppText
          variant={entry.level === 1 ? 'bodyBold' : 'body'}
          color={textColor}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {flag && <Icon name="help-outline" color="warning" size={18} />}
        {!flag && entry.basis === 'anchor' && <Icon name="push-pin" color="primary" size={16} />}
        {entry.printedPage !== null && (
          <AppText
            variant="caption"
            color={isSelected ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.printedPage}
          >
            {entry.printedPage} →
          </AppText>
        )}
        <AppText
          variant="labelStrong"
          color={textColor}
          align="right"
          maxFontSizeMultiplier={1.4}
          style={styles.page}
        >
          {entry.pageNumber ?? 'No page'}
        </AppText>
      </SpringPressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 48 },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  checkbox: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1 },
  printedPage: { flexShrink: 0 },
  page: { flexShrink: 0, minWidth: 26, fontVariant: ['tabular-nums'] },
});
