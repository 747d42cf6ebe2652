import { useState } from 'react';

import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { createItemLimitError } from '@/core/outline/editItems';
import { useEditorActions, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useTask, type TaskController } from '@/hooks/useTask';
import { readOriginalOutline } from '@/services/drafts/sourcePdf';
import { formatCount } from '@/utils/formatText';

interface OutlineRestoration {
  task: TaskController;
  error: UserFacingError | null;
  clearError: () => void;
  /** Replaces the outline with the PDF's own, as one undo step. */
  restoreOutline: () => Promise<void>;
}

export function useRestoreOriginalOutline(): OutlineRestoration {
  const { storage, createId } = useServices();
  const draft = useOpenDraft();
  const { applyEdit } = useEditorActions();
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
      const nodes = buildItemsFromEntries(outcome.value.entries, draft.id, createId);
      applyEdit(() => nodes, { toastMessage: `Restored ${formatCount(nodes.length, 'item')}` });
    }
  }

  return { task, error, clearError: () => setError(null), restoreOutline };
}
