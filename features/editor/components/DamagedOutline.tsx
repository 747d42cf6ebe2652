import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TaskProgressView } from '@/components/feedback/TaskProgressView';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { useEditorActions } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { OPEN_FAILED_SUMMARY } from '@/services/drafts/draftErrors';
import { restartFromSourcePdf } from '@/services/drafts/rebuildDraft';

/** The last resort for a draft that has no intact save of its outline. */
export function DamagedOutline({ draftId }: { draftId: string }): ReactElement {
  const services = useServices();
  const { openDraft } = useEditorActions();
  const task = useTask();
  const [error, setError] = useState<UserFacingError | null>(null);

  async function restartDraft(): Promise<void> {
    const outcome = await task.runTask((options) =>
      restartFromSourcePdf(services, draftId, options),
    );
    if (outcome.status === 'done') openDraft(draftId);
    if (outcome.status === 'failed') {
      setError(toUserFacingError(outcome.error, OPEN_FAILED_SUMMARY));
    }
  }

  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title="The outline is damaged"
      message="No earlier save of it is intact. You can start again from the PDF as you imported it. Your exports are not affected."
    >
      {task.isProgressVisible ? (
        <TaskProgressView progress={task.progress} />
      ) : (
        <Button label="Start again from the PDF" onPress={() => void restartDraft()} />
      )}
      <ErrorDialog error={error} onClose={() => setError(null)} />
    </EmptyState>
  );
}
