import { useState } from 'react';

import { toUserFacingError, UserFacingError } from '@/core/errors';
import type { DestinationMode } from '@/core/outline/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useStores';
import { useTask, type TaskController } from '@/hooks/useTask';
import { exportDraft } from '@/services/exports/exportDraft';
import { isDiskFull } from '@/services/storage/diskSpace';
import { formatCount } from '@/utils/formatText';

interface DraftExport {
  task: TaskController;
  error: UserFacingError | null;
  clearError: () => void;
  /** Exports the open draft, then replaces the screen with the draft's Export History. */
  runExport: (fileName: string, destinationMode: DestinationMode) => Promise<void>;
}

export function useDraftExport(): DraftExport {
  const navigation = useAppNavigation();
  const services = useServices();
  const { id: draftId } = useOpenDraft();
  const { flushChanges } = useEditorActions();
  const showToast = useShowToast();
  const task = useTask();
  const [error, setError] = useState<UserFacingError | null>(null);

  /** `exportDraft` reads from storage, so it would export a stale outline after a failed save. */
  async function saveChangesOrThrow(): Promise<void> {
    const result = flushChanges();
    if (result.isSaved) return;
    const isOutOfSpace = await isDiskFull(services.storage, result.error, 0);
    throw new UserFacingError(
      isOutOfSpace ? 'Export failed: not enough storage' : 'Export failed',
      'Your latest changes have to be saved first. Free up some space on this device, then try again.',
      { cause: result.error },
    );
  }

  async function runExport(fileName: string, destinationMode: DestinationMode): Promise<void> {
    const outcome = await task.runTask(async (options) => {
      await saveChangesOrThrow();
      return exportDraft(services, { draftId, fileName, destinationMode }, options);
    });
    if (outcome.status === 'failed') {
      setError(toUserFacingError(outcome.error, 'Export failed'));
    } else if (outcome.status === 'done') {
      const { itemCount } = outcome.value.pdfRecord;
      navigation.replace('ExportHistory', { draftId });
      showToast({ message: `Exported ${formatCount(itemCount, 'bookmark')}` });
    }
  }

  return { task, error, clearError: () => setError(null), runExport };
}
