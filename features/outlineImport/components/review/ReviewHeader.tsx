import type { ReactElement } from 'react';

import { HeaderButton } from '@/components/controls/HeaderButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { CorrectedProposal } from '@/core/proposal/applyCorrections';
import type { OutlineProposal } from '@/core/proposal/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/utils/formatText';

import { describeSource } from '../../describeSource';
import { ReviewMenu } from './ReviewMenu';

interface ReviewHeaderProps {
  proposal: OutlineProposal;
  corrected: CorrectedProposal;
  selectedOrder: number;
  onSelect: (order: number) => void;
}

export function ReviewHeader({
  proposal,
  corrected,
  selectedOrder,
  onSelect,
}: ReviewHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const flaggedRows = corrected.rows.filter((row) => row.flag !== undefined);
  const nextFlaggedRow =
    flaggedRows.find(({ entry }) => entry.order > selectedOrder) ?? flaggedRows[0];

  return (
    <ScreenHeader
      title="Review"
      subtitle={describeSource(proposal)}
      onBack={() => navigation.goBack()}
      actions={
        <>
          {nextFlaggedRow && (
            <HeaderButton
              icon="help-outline"
              label="Next bookmark to check"
              accessibilityHint={`${formatCount(flaggedRows.length, 'bookmark')} to check`}
              badge={{ count: flaggedRows.length, tone: 'warning' }}
              isRepeatable
              onPress={() => onSelect(nextFlaggedRow.entry.order)}
            />
          )}
          <ReviewMenu source={proposal.source} corrected={corrected} />
        </>
      }
    />
  );
}
