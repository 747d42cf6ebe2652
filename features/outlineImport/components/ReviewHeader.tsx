import type { ReactElement } from 'react';

import { HeaderButton } from '@/components/controls/HeaderButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ReviewState } from '@/stores/reviewStore';
import { formatCount } from '@/utils/formatText';

import { useReviewStore } from '../hooks/useReviewStore';
import type { ReviewRow } from '../listReviewRows';

export function ReviewHeader({ rows }: { rows: readonly ReviewRow[] }): ReactElement {
  const navigation = useAppNavigation();
  const source = useReviewStore((state) => state.source);
  const selectedIndex = useReviewStore((state) => state.selectedIndex);
  const selectEntry = useReviewStore((state) => state.selectEntry);
  const flaggedRows = rows.filter((row) => row.flag !== undefined);
  const nextFlaggedRow =
    flaggedRows.find((row) => row.entryIndex > selectedIndex) ?? flaggedRows[0];

  return (
    <ScreenHeader
      title={`Review ${formatCount(rows.length, 'item')}`}
      subtitle={describeSource(source)}
      onBack={() => navigation.goBack()}
      actions={
        nextFlaggedRow && (
          <HeaderButton
            icon="help-outline"
            label="Next item to check"
            accessibilityHint={`${formatCount(flaggedRows.length, 'item')} to check`}
            badge={{ count: flaggedRows.length, tone: 'warning' }}
            onPress={() => selectEntry(nextFlaggedRow.entryIndex)}
          />
        )
      }
    />
  );
}

function describeSource(source: ReviewState['source']): string {
  if (source.kind === 'detection') return 'Found in the PDF';
  const skippedCount = source.skippedLines.length;
  return skippedCount === 0
    ? 'From pasted text'
    : `Pasted · ${formatCount(skippedCount, 'line')} left out`;
}
