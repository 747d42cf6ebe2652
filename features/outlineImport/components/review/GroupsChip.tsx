import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { Sheet } from '@/components/modals/Sheet';
import { SPACING } from '@/constants/theme';
import type { GroupSummary } from '@/core/proposal/summarizeGroups';
import { useLayout } from '@/hooks/useLayout';
import { formatCount } from '@/utils/formatText';

import { getGroupNames } from '../../describeGroup';
import { GroupRow } from './GroupRow';

interface GroupsChipProps {
  summaries: readonly GroupSummary[];
  checkedCount: number;
  /** Called after the sheet has closed. */
  onPickHeading: () => void;
}

/** Counts the heading groups in use, and opens the sheet that lists them. */
export function GroupsChip({
  summaries,
  checkedCount,
  onPickHeading,
}: GroupsChipProps): ReactElement | null {
  const { isShort } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const isPickRequestedRef = useRef(false);
  if (summaries.length === 0) return null;
  const names = getGroupNames(summaries.map((summary) => summary.description));
  const activeCount = summaries.filter((summary) => summary.checkedCount > 0).length;

  function handlePickHeading(): void {
    isPickRequestedRef.current = true;
    setIsOpen(false);
  }

  function handleClosed(): void {
    if (isPickRequestedRef.current) onPickHeading();
    isPickRequestedRef.current = false;
  }

  return (
    <>
      <Chip
        label={`${activeCount} of ${formatCount(summaries.length, 'group')}`}
        icon="tune"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="What should be bookmarked?"
        footer={
          <View style={[styles.footer, isShort && styles.shortFooter]}>
            <Button
              label="Point out a missing heading"
              icon="touch-app"
              variant="plain"
              size={isShort ? 'small' : 'medium'}
              onPress={handlePickHeading}
              style={styles.pickButton}
            />
            <Button
              label={`Done · ${formatCount(checkedCount, 'bookmark')}`}
              onPress={() => setIsOpen(false)}
              size={isShort ? 'medium' : 'large'}
            />
          </View>
        }
        onClose={() => setIsOpen(false)}
        onClosed={handleClosed}
      >
        <View>
          {summaries.map((summary, index) => (
            <GroupRow key={summary.groupId} name={names[index] ?? ''} summary={summary} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  shortFooter: { flexDirection: 'row', justifyContent: 'space-between' },
  pickButton: { alignSelf: 'flex-start', flexShrink: 1, gap: 14, paddingLeft: 2 },
});
