import type { ReactElement } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { toUserFacingError } from '@/core/errors';

export function ReadFailure({ error }: { error: unknown }): ReactElement {
  return (
    <ErrorState
      error={toUserFacingError(
        error,
        'Couldn’t read this PDF’s text',
        'Go back to paste a list or add the bookmarks yourself.',
      )}
    />
  );
}
