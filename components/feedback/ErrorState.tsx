import type { ReactElement } from 'react';

import type { UserFacingError } from '@/core/errors';

import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: Pick<UserFacingError, 'summary' | 'advice'>;
  onRetry?: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="error-outline" tone="error" title={error.summary} message={error.advice}>
      {onRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
    </EmptyState>
  );
}
