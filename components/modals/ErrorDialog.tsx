import type { ReactElement } from 'react';

import type { UserFacingError } from '@/core/errors';

import { Dialog } from './Dialog';

interface ErrorDialogProps {
  /** Null hides the dialog. */
  error: UserFacingError | null;
  onClose: () => void;
}

export function ErrorDialog({ error, onClose }: ErrorDialogProps): ReactElement {
  return (
    <Dialog
      isVisible={error !== null}
      title={error?.summary ?? ''}
      message={error?.advice}
      closeLabel="OK"
      onClose={onClose}
    />
  );
}
