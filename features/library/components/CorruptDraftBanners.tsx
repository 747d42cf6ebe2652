import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Dialog } from '@/components/modals/Dialog';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { toUserFacingError } from '@/core/errors';
import { useServices } from '@/hooks/useServices';
import { useLibraryStore } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { readOrRebuildDraft } from '@/services/drafts/rebuildDraft';

const FAILURE_SUMMARY = 'The document wasn’t recovered';

interface CorruptDraftBannersProps {
  onRemove: (draftId: string) => void;
}

/** Offers to recover each draft that could not be listed, and to remove it if that fails. */
export function CorruptDraftBanners({ onRemove }: CorruptDraftBannersProps): ReactElement {
  const { storage } = useServices();
  const corruptDraftIds = useLibraryStore((state) => state.corruptDraftIds);
  const upsertDraft = useLibraryStore((state) => state.upsertDraft);
  const task = useTask();
  const [failure, setFailure] = useState<{ draftId: string; advice: string } | null>(null);

  async function recoverDraft(draftId: string): Promise<void> {
    const outcome = await task.runTask((options) => readOrRebuildDraft(storage, draftId, options));
    if (outcome.status === 'done') upsertDraft(outcome.value);
    if (outcome.status === 'failed') {
      setFailure({ draftId, advice: toUserFacingError(outcome.error, FAILURE_SUMMARY).advice });
    }
  }

  function handleRemove(): void {
    if (failure !== null) onRemove(failure.draftId);
    setFailure(null);
  }

  return (
    <>
      {corruptDraftIds.map((draftId) => (
        <Banner
          key={draftId}
          tone="warning"
          message="A document couldn’t be read. Its files are kept."
          action={{ label: 'Recover', onPress: () => void recoverDraft(draftId) }}
        />
      ))}
      <ProgressDialog title="Recovering the document" task={task} />
      <Dialog
        isVisible={failure !== null}
        title={FAILURE_SUMMARY}
        message={failure?.advice}
        closeLabel="Keep"
        confirm={{ label: 'Remove', isDestructive: true, onPress: handleRemove }}
        onClose={() => setFailure(null)}
      />
    </>
  );
}
