import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Dialog } from '@/components/modals/Dialog';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { formatFileSize } from '@/utils/formatFileSize';
import { formatCount } from '@/utils/formatText';

import type { DraftDeletion } from '../hooks/useDraftDeletion';

export function DeleteDraftDialog({ deletion }: { deletion: DraftDeletion }): ReactElement {
  const { draftName = null, exportRecords = [], deleteExports = false } = deletion.request ?? {};
  const exportByteCount = exportRecords.reduce((sum, { size }) => sum + size, 0);
  return (
    <>
      <Dialog
        isVisible={deletion.request !== null}
        title={draftName === null ? 'Delete the damaged document?' : `Delete “${draftName}”?`}
        message="Its outline and Capitula’s copy of the PDF will be deleted. Your original file stays as it is."
        confirm={{ label: 'Delete', isDestructive: true, onPress: deletion.confirmDeletion }}
        onClose={deletion.cancelDeletion}
      >
        {exportRecords.length > 0 && (
          <ChoiceRow
            role="checkbox"
            label="Also delete its exports"
            description={`${formatCount(exportRecords.length, 'file')} · ${formatFileSize(exportByteCount)}`}
            isChecked={deleteExports}
            onPress={deletion.toggleDeleteExports}
          />
        )}
      </Dialog>
      <ErrorDialog error={deletion.error} onClose={deletion.clearError} />
    </>
  );
}
