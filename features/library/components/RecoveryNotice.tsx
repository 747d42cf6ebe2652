import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { useLibraryStore } from '@/hooks/useStores';
import type { Draft } from '@/services/drafts/draftSchema';
import { formatCount } from '@/utils/formatText';

import { ProposalRecoveryNotice } from './ProposalRecoveryNotice';

/** Reports each recovered draft. It is above the navigator, because a launch can open the Editor. */
export function RecoveryNotice(): ReactElement {
  const draft = useLibraryStore((state) =>
    state.drafts.find(({ recoveryNotice }) => recoveryNotice !== undefined),
  );
  const dismissRecoveryNotice = useLibraryStore((state) => state.dismissRecoveryNotice);
  return (
    <>
      <Dialog
        isVisible={draft !== undefined}
        title={draft ? formatNoticeTitle(draft) : ''}
        message={draft && describeRecovery(draft)}
        closeLabel="OK"
        closesOnScrimPress={false}
        onClose={() => draft && dismissRecoveryNotice(draft.id)}
      />
      <ProposalRecoveryNotice />
    </>
  );
}

function formatNoticeTitle({ recoveryNotice, name }: Draft): string {
  return recoveryNotice === 'rebuiltSummary' ? 'The document was rebuilt' : `“${name}” was damaged`;
}

function describeRecovery({ recoveryNotice, name, itemCount }: Draft): string {
  const bookmarks = formatCount(itemCount, 'bookmark');
  if (recoveryNotice === 'earlierOutline') {
    return `Capitula went back to an earlier save, with ${bookmarks}. Your most recent changes may be missing.`;
  }
  const details =
    recoveryNotice === 'earlierSummary'
      ? 'Its name, reading position and export options went back to an earlier save.'
      : `It’s in your Library as “${name}”, with the default export options.`;
  return itemCount > 0 ? `${details} It still has its ${bookmarks}.` : details;
}
