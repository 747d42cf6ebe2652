import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';

import type { DeletionTarget } from '../hooks/useExportHistory';

interface DeleteExportDialogProps {
  /** Null hides the dialog. */
  target: DeletionTarget | null;
  onConfirm: (target: DeletionTarget) => void;
  onClose: () => void;
}

export function DeleteExportDialog({
  target,
  onConfirm,
  onClose,
}: DeleteExportDialogProps): ReactElement {
  const subject =
    target?.type === 'file' ? `The file “${target.record.fileName}”` : 'Its PDF and CSV files';

  function handleConfirm(): void {
    onClose();
    if (target !== null) onConfirm(target);
  }

  return (
    <Dialog
      isVisible={target !== null}
      title="Delete this export?"
      message={`${subject} will be deleted. Copies that you shared or saved aren’t affected.`}
      confirm={{ label: 'Delete', isDestructive: true, onPress: handleConfirm }}
      onClose={onClose}
    />
  );
}
