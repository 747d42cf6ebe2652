import { useState } from 'react';

import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { createItemLimitError } from '@/core/outline/editItems';
import { useEditorActions, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useTask, type TaskController } from '@/hooks/useTask';
import { readOriginalOutline } from '@/services/drafts/sourcePdf';

interface OutlineRestoration {
  task: TaskController;
  error: UserFacingError | null;
  clearError: () => void;
  /** Replaces the outline with the PDF's own, as one undo step. */
  restoreOutline: () => Promise<void>;
}

export function useRestoreOriginalOutline(): OutlineRestoration {
  const { storage } = useServices();
  const draft = useOpenDraft();
  const { restoreEntries } = useEditorActions();
  const task = useTask();
  const [error, setError] = useState<UserFacingError | null>(null);

  async function restoreOutline(): Promise<void> {
    const outcome = await task.runTask((options) => readOriginalOutline(storage, draft, options));
    if (outcome.status === 'cancelled') return;
    if (outcome.status === 'failed') {
      setError(toUserFacingError(outcome.error, 'The original outline can’t be restored'));
    } else if (outcome.value.exceedsItemLimit) {
      setError(createItemLimitError());
    } else {
      restoreEntries(outcome.value.entries);
    }
  }

  return { task, error, clearError: () => setError(null), restoreOutline };
}
