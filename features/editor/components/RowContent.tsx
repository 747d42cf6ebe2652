import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { BookmarkTitle } from '@/components/display/BookmarkTitle';
import { Icon, ICON_BY_TONE } from '@/components/display/Icon';
import { getPageNumber } from '@/core/outline/bookmark';
import { findMatchRanges } from '@/core/outline/searchTitles';
import type { IssueSeverity, OutlineNode } from '@/core/outline/types';
import { describeLink } from '@/utils/describeBookmark';
import { formatNumber } from '@/utils/formatText';

import { TITLE_LINE_HEIGHT } from '../rowMetrics';

export interface RowContentProps {
  node: OutlineNode;
  /** The search text to highlight, or "". */
  filterText: string;
  isContext: boolean;
  isEmphasized: boolean;
  isHighlighted: boolean;
  /** The count of checked descendants that have no row of their own. */
  hiddenCheckedCount: number;
  issueSeverity?: IssueSeverity;
}

/** A row's title on up to two lines, then its issue and its page. A link has the second line. */
export function RowContent({
  node,
  filterText,
  isContext,
  isEmphasized,
  isHighlighted,
  hiddenCheckedCount,
  issueSeverity,
}: RowContentProps): ReactElement {
  const link = node.target.kind === 'link' ? node.target : null;
  const secondaryColor = isHighlighted ? 'text' : 'textSecondary';
  return (
    <>
      <View style={styles.texts}>
        <BookmarkTitle
          bookmark={node}
          highlights={findMatchRanges(node.title, filterText)}
          variant={isEmphasized ? 'bodyBold' : 'body'}
          color={isContext || node.title === '' ? secondaryColor : 'text'}
          numberOfLines={link ? 1 : 2}
          style={styles.title}
        />
        {link && (
          <AppText variant="caption" color={secondaryColor} numberOfLines={1}>
            {describeLink(link)}
          </AppText>
        )}
      </View>
      {hiddenCheckedCount > 0 && (
        <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
          +{formatNumber(hiddenCheckedCount)} nested
        </AppText>
      )}
      {issueSeverity && <Icon name={ICON_BY_TONE[issueSeverity]} color={issueSeverity} size={18} />}
      {link ? (
        <Icon name="link" color={secondaryColor} size={18} />
      ) : (
        <AppText variant="labelStrong" color={secondaryColor} align="right" style={styles.page}>
          {getPageNumber(node) ?? 'No page'}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  title: { lineHeight: TITLE_LINE_HEIGHT },
  page: { minWidth: 26, fontVariant: ['tabular-nums'] },
});
