import { useEffect, useState } from 'react';

import { toUserFacingError, UserFacingError } from '@/core/errors';
import type { ExportOptions } from '@/core/outline/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useStores';
import { useTask, type TaskController } from '@/hooks/useTask';
import { useWaitForModals } from '@/hooks/useWaitForModals';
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
  /** Cancels a running export, and goes back when its dialog has closed. */
  leaveScreen: () => Promise<void>;
}

export function useDraftExport(): DraftExport {
  const navigation = useAppNavigation();
  const services = useServices();
  const { id: draftId } = useOpenDraft();
  const { flushChanges } = useEditorActions();
  const showToast = useShowToast();
  const task = useTask();
  const [error, setError] = useState<UserFacingError | null>(null);
  const [hasExported, setHasExported] = useState(false);
  const waitForModals = useWaitForModals();
  const isBusy = task.isRunning || hasExported;

  // A swipe back could remove the screen while its progress dialog is being presented.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isBusy }), [navigation, isBusy]);

  async function showHistory(itemCount: number): Promise<void> {
    setHasExported(true);
    await waitForModals();
    navigation.replace('ExportHistory', { draftId });
    showToast({ message: `Exported ${formatCount(itemCount, 'bookmark')}` });
  }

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
      await showHistory(outcome.value.pdfRecord.itemCount);
    }
  }

  async function leaveScreen(): Promise<void> {
    task.cancelTask();
    await waitForModals();
    navigation.goBack();
  }

  return { task, isBusy, error, clearError: () => setError(null), runExport, leaveScreen };
}
