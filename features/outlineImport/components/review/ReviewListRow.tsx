import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { CheckMark } from '@/components/controls/CheckMark';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { BookmarkTitle } from '@/components/display/BookmarkTitle';
import { Icon, type IconName } from '@/components/display/Icon';
import { MIN_TARGET_SIZE, SPACING, type ColorName } from '@/constants/theme';
import { MAX_OUTLINE_LEVEL } from '@/core/limits';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import type { PageBasis } from '@/core/pageMapping/types';
import { isLinkRow } from '@/core/proposal/getCheckedEntries';
import type { ReviewRow } from '@/core/proposal/types';
import { useTheme } from '@/hooks/useTheme';
import { formatPageReference, formatTitle } from '@/utils/formatText';

import { describeSourcePage } from '../../describeRow';
import { useReviewActions } from '../../hooks/useReviewActions';

interface RowMark {
  icon: IconName;
  color: ColorName;
  label: string;
}

const FLAG_MARK: RowMark = { icon: 'help-outline', color: 'warning', label: 'needs a look' };
const MARK_BY_BASIS: Partial<Record<PageBasis, RowMark>> = {
  anchor: { icon: 'push-pin', color: 'primary', label: 'set by you' },
  movedPage: { icon: 'swap-vert', color: 'primary', label: 'moved' },
};

interface ReviewListRowProps {
  row: ReviewRow;
  isSelected: boolean;
  indentWidth: number;
  onSelect: (order: number) => void;
}

export const ReviewListRow = memo(function ReviewListRow({
  row,
  isSelected,
  indentWidth,
  onSelect,
}: ReviewListRowProps): ReactElement {
  const { colors } = useTheme();
  const { addCorrection } = useReviewActions();
  const { entry, level, page, isChecked } = row;

  const title = formatTitle(normalizeTitle(entry.title));
  // The secondary colour has too little contrast on the selected row's tint.
  const textColor = isChecked || isSelected ? 'text' : 'textSecondary';
  const paddingLeft = SPACING.xs + (Math.min(level, MAX_OUTLINE_LEVEL) - 1) * indentWidth;
  const isLink = isLinkRow(row);
  const hasOtherSourcePage = page.printedPage !== null && page.printedPage !== page.pageNumber;
  const mark = row.flag ? FLAG_MARK : MARK_BY_BASIS[page.basis];
  const labelParts = [
    title,
    `level ${level}`,
    isLink ? 'link' : formatPageReference(page.pageNumber),
    hasOtherSourcePage && describeSourcePage(row)?.toLowerCase(),
    mark?.label,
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
        onPress={() =>
          addCorrection({ kind: 'checkEntries', orders: [entry.order], isChecked: !isChecked })
        }
        style={styles.checkbox}
      >
        <CheckMark isChecked={isChecked} />
      </SpringPressable>
      <SpringPressable
        isRow
        testID="review-row"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onSelect(entry.order)}
        style={styles.main}
      >
        <BookmarkTitle
          bookmark={{ title, style: entry.original?.style }}
          variant={level === 1 ? 'bodyBold' : 'body'}
          color={textColor}
          numberOfLines={2}
          style={styles.title}
        />
        {mark && <Icon name={mark.icon} color={mark.color} size={18} />}
        {hasOtherSourcePage && (
          <AppText
            variant="caption"
            color={isSelected ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.printedPage}
          >
            {page.printedPage} →
          </AppText>
        )}
        <AppText
          variant="labelStrong"
          color={textColor}
          align="right"
          maxFontSizeMultiplier={1.4}
          style={styles.page}
        >
          {page.pageNumber ?? (isLink ? 'Link' : 'No page')}
        </AppText>
      </SpringPressable>
    </View>
  );
}, hasSameContent);

/** Every correction creates new row objects, but changes few of them. */
function hasSameContent(previous: ReviewListRowProps, next: ReviewListRowProps): boolean {
  return shallow(flattenProps(previous), flattenProps(next));
}

function flattenProps({ row: { page, ...row }, ...otherProps }: ReviewListRowProps): object {
  return { ...page, ...row, ...otherProps };
}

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
