import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/modals/Dialog';
import { useEditorStore } from '@/hooks/useEditorStore';
import { useStores } from '@/hooks/useStores';
import type { FileRecovery } from '@/services/storage/restoreFile';
import type { ProposalStores } from '@/stores/proposalStores';

const MESSAGES: Record<keyof ProposalStores, Record<FileRecovery, string>> = {
  listText: {
    earlierSave: 'Your list went back to an earlier save. Its latest changes may be missing.',
    lost: 'Your list couldn’t be recovered. Please type or paste it again.',
  },
  review: {
    earlierSave: 'Your review went back to an earlier save. Its latest changes may be missing.',
    lost: 'Your unfinished review couldn’t be recovered. Please start it again.',
  },
  previousListText: {
    earlierSave: 'Your previous list can be restored only from an earlier save.',
    lost: 'Your previous list can no longer be restored.',
  },
};

/** Reports the open draft's damaged list text and review, which a power loss often damages together. */
export function ProposalRecoveryNotice(): ReactElement {
  const { listText, review, previousListText } = useStores();
  const hasOpenDraft = useEditorStore((state) => state.draft !== null);
  const messages = [
    useRecoveryMessage('listText'),
    useRecoveryMessage('review'),
    useRecoveryMessage('previousListText'),
  ].filter((message) => message !== null);

  function handleClose(): void {
    for (const store of [listText, review, previousListText]) store.getState().dismissRecovery();
  }

  return (
    <Dialog
      isVisible={hasOpenDraft && messages.length > 0}
      title="Some saved work was damaged"
      message={messages.join('\n\n')}
      closeLabel="OK"
      closesOnScrimPress={false}
      onClose={handleClose}
    />
  );
}

function useRecoveryMessage(storeName: keyof ProposalStores): string | null {
  const recovery = useStore(useStores()[storeName], (state) => state.recovery);
  return recovery && MESSAGES[storeName][recovery];
}
