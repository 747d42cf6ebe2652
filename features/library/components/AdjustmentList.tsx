import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import { MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '@/core/limits';
import type { AdjustedEntry, AdjustmentReason } from '@/core/outline/adjustImportedEntries';
import { formatNumber, formatTitle } from '@/utils/formatText';

const INITIAL_TITLE_COUNT = 5;
/** The list is not virtualized, and an outline can have thousands of adjusted items. */
const TITLE_COUNT_STEP = 100;

const DESCRIPTION_BY_REASON: Record<AdjustmentReason, string> = {
  noPage: 'Has no page in this PDF. Give it one, or delete it:',
  inheritedPage: 'Had no page, so it now opens at the first bookmark under it:',
  levelLimited: `Moved up to level ${MAX_OUTLINE_LEVEL}, the deepest allowed:`,
  titleTruncated: `Title shortened to ${MAX_TITLE_LENGTH} characters:`,
  titleNormalized: 'Line breaks or hidden characters taken out of the title:',
};

/** Lists the adjusted bookmarks under each of their reasons. */
export function AdjustmentList({ entries }: { entries: readonly AdjustedEntry[] }): ReactElement {
  return (
    <>
      {Object.entries(DESCRIPTION_BY_REASON).map(([reason, description]) => (
        <AdjustmentGroup
          key={reason}
          description={description}
          entries={entries.filter((entry) => entry.reasons.some((other) => other === reason))}
        />
      ))}
    </>
  );
}

interface AdjustmentGroupProps {
  description: string;
  entries: readonly AdjustedEntry[];
}

function AdjustmentGroup({ description, entries }: AdjustmentGroupProps): ReactElement | null {
  const [titleCount, setTitleCount] = useState(INITIAL_TITLE_COUNT);
  if (entries.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="labelStrong" color="textSecondary">
        {description}
      </AppText>
      {entries.slice(0, titleCount).map(({ index, title }) => (
        <AppText key={index} numberOfLines={2}>
          {formatTitle(title)}
        </AppText>
      ))}
      {entries.length > titleCount && (
        <Button
          label={`Show more (${formatNumber(entries.length - titleCount)})`}
          variant="plain"
          size="small"
          onPress={() => setTitleCount(titleCount + TITLE_COUNT_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, marginTop: SPACING.sm },
});
