import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { BookmarkTitle } from '@/components/display/BookmarkTitle';
import { Icon } from '@/components/display/Icon';
import { Card } from '@/components/layout/Card';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { MAX_TITLE_LENGTH } from '@/core/limits';
import type { TextRange } from '@/core/outline/searchTitles';
import type { TitleChange, TitleEdit } from '@/core/outline/titleChanges/changeTitles';
import { useTheme } from '@/hooks/useTheme';
import { formatCount, formatNumber } from '@/utils/formatText';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 25;

interface TitlePreviewProps {
  change: TitleChange;
  edits: readonly TitleEdit[];
}

/** The first titles that would change, before and after. */
export function TitlePreview({ change, edits }: TitlePreviewProps): ReactElement {
  const { colors } = useTheme();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const truncatedCount = edits.filter(({ isTruncated }) => isTruncated).length;
  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      {edits.length === 0 && (
        <AppText variant="label" color="textSecondary" align="center" style={styles.hint}>
          {describeNoEdits(change)}
        </AppText>
      )}
      {truncatedCount > 0 && (
        <AppText variant="labelStrong" color="warning" style={styles.row}>
          {formatCount(truncatedCount, 'title')} would be cut to {MAX_TITLE_LENGTH} characters.
        </AppText>
      )}
      {edits.slice(0, rowCount).map((edit) => (
        <View key={edit.node.id} accessible style={styles.row}>
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {edit.node.title}
          </AppText>
          <BookmarkTitle
            testID="new-title"
            bookmark={edit}
            highlights={findNewWords(edit)}
            numberOfLines={2}
          />
        </View>
      ))}
      {edits.length > rowCount && (
        <SpringPressable
          isRow
          accessibilityHint="Previews more titles"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          style={styles.moreButton}
        >
          <AppText variant="label" color="textSecondary">
            and {formatNumber(edits.length - rowCount)} more
          </AppText>
          <Icon name="expand-more" color="textSecondary" size={16} />
        </SpringPressable>
      )}
    </Card>
  );
}

function describeNoEdits(change: TitleChange): string {
  if (change.kind === 'replace' && change.searchText === '') return 'Type the text to find.';
  if (change.kind === 'style' && Object.keys(change.patch).length === 0) return 'Choose a style.';
  return 'None of these titles would change.';
}

function findNewWords({ node, title }: TitleEdit): TextRange[] {
  const oldWords = new Set(node.title.match(/\S+/g));
  const ranges: TextRange[] = [];
  for (const { 0: word, index } of title.matchAll(/\S+/g)) {
    if (oldWords.has(word)) continue;
    const start = ranges.at(-1)?.end === index - 1 ? ranges.pop()?.start : undefined;
    ranges.push({ start: start ?? index, end: index + word.length });
  }
  return ranges;
}

const styles = StyleSheet.create({
  // The height of a full preview, so that the fields above do not move while the user types.
  card: { minHeight: 184, paddingHorizontal: SPACING.md },
  hint: { marginTop: SPACING.xl },
  row: { paddingTop: 10 },
  moreButton: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TARGET_SIZE },
});
