import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useStores';
import type { ExportRecord } from '@/services/exports/exportRepository';

import type { ShareAnchor } from '../measureShareAnchor';

const MIME_TYPE_BY_KIND = { pdf: 'application/pdf', csv: 'text/csv' } as const;
const MESSAGE_BY_SAVE_RESULT = {
  saved: 'Saved to your device',
  savedToDownloads: 'Saved to Downloads',
};

interface ExportSharing {
  shareExport: (record: ExportRecord, anchor: ShareAnchor) => void;
  saveExportToDevice: (record: ExportRecord) => void;
}

export function useExportSharing(onError: (error: UserFacingError) => void): ExportSharing {
  const { fileSharer, keepScreenAwake } = useServices();
  const showToast = useShowToast();

  // The share sheet reports completion and cancellation alike, so success is not announced.
  function shareExport({ path, kind }: ExportRecord, anchor: ShareAnchor): void {
    fileSharer
      .shareFile({ path, mimeType: MIME_TYPE_BY_KIND[kind], anchor })
      .catch((error: unknown) => {
        const advice = 'The file is still in Export History. Try again, or use “Save to device”.';
        onError(toUserFacingError(error, 'Sharing isn’t available', advice));
      });
  }

  function saveExportToDevice({ path }: ExportRecord): void {
    keepScreenAwake(() => fileSharer.saveFileToDevice(path)).then(
      (result) => {
        if (result !== 'cancelled') showToast({ message: MESSAGE_BY_SAVE_RESULT[result] });
      },
      (error: unknown) => onError(toUserFacingError(error, 'The file wasn’t saved')),
    );
  }

  return { shareExport, saveExportToDevice };
}
