import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';

import { ButtonColumn } from './ButtonColumn';

interface UnfinishedReviewPromptProps {
  onResume: () => void;
  onReplace: () => void;
}

/** Asks before a new proposal replaces a saved review that has corrections. */
export function UnfinishedReviewPrompt({
  onResume,
  onReplace,
}: UnfinishedReviewPromptProps): ReactElement {
  return (
    <EmptyState
      icon="pending-actions"
      title="Resume your review?"
      message="A new review replaces the unfinished one, with the pages and ticks that you set there."
    >
      <ButtonColumn>
        <Button label="Resume the review" onPress={onResume} />
        <Button label="Start a new review" variant="outlined" onPress={onReplace} />
      </ButtonColumn>
    </EmptyState>
  );
}
