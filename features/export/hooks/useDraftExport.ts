import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { toUserFacingError, UserFacingError } from '@/core/errors';
import type { ExportOptions } from '@/core/outline/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast, useStores } from '@/hooks/useStores';
import { useTask, type TaskController } from '@/hooks/useTask';
import { exportDraft } from '@/services/exports/exportDraft';
import { isDiskFull } from '@/services/storage/diskSpace';
import { formatCount } from '@/utils/formatText';

interface DraftExport {
  task: TaskController;
  /** From the start of an export until it fails, is cancelled or replaces the screen. */
  isBusy: boolean;
  error: UserFacingError | null;
  clearError: () => void;
  /** Exports the open draft, then replaces the screen with the draft's Export History. */
  runExport: (fileName: string, options: ExportOptions) => Promise<void>;
}

export function useDraftExport(): DraftExport {
  const navigation = useAppNavigation();
  const services = useServices();
  const { id: draftId } = useOpenDraft();
  const { flushChanges } = useEditorActions();
  const showToast = useShowToast();
  const task = useTask();
  const [error, setError] = useState<UserFacingError | null>(null);
  const [exportedCount, setExportedCount] = useState<number | null>(null);
  const hasModal = useStore(useStores().modalQueue, (state) => state.modalIds.length > 0);

  const showHistory = useEffectEvent((itemCount: number) => {
    navigation.replace('ExportHistory', { draftId });
    showToast({ message: `Exported ${formatCount(itemCount, 'bookmark')}` });
  });
  // Unmounting a dialog that iOS is still presenting can leave a layer that blocks every touch.
  useEffect(() => {
    if (exportedCount !== null && !hasModal) showHistory(exportedCount);
  }, [exportedCount, hasModal]);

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

  async function runExport(fileName: string, options: ExportOptions): Promise<void> {
    const outcome = await task.runTask(async (taskOptions) => {
      await saveChangesOrThrow();
      return exportDraft(services, { draftId, fileName, ...options }, taskOptions);
    });
    if (outcome.status === 'failed') {
      setError(toUserFacingError(outcome.error, 'Export failed'));
    } else if (outcome.status === 'done') {
      setExportedCount(outcome.value.pdfRecord.itemCount);
    }
  }

  const isBusy = task.isRunning || exportedCount !== null;
  return { task, isBusy, error, clearError: () => setError(null), runExport };
}
