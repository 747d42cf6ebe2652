import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { useLibraryStore } from '@/hooks/useStores';
import type { Draft } from '@/services/drafts/draftSchema';
import { formatCount } from '@/utils/formatText';

/** Reports each recovered draft. It is above the navigator, because a launch can open the Editor. */
export function RecoveryNotice(): ReactElement {
  const draft = useLibraryStore((state) =>
    state.drafts.find(({ recoveryNotice }) => recoveryNotice !== undefined),
  );
  const dismissRecoveryNotice = useLibraryStore((state) => state.dismissRecoveryNotice);
  return (
    <Dialog
      isVisible={draft !== undefined}
      title={draft ? `“${draft.name}” was damaged` : ''}
      message={draft && describeRecovery(draft)}
      closeLabel="OK"
      closesOnScrimPress={false}
      onClose={() => draft && dismissRecoveryNotice(draft.id)}
    />
  );
}

function describeRecovery({ recoveryNotice, itemCount }: Draft): string {
  const bookmarks = formatCount(itemCount, 'bookmark');
  if (recoveryNotice === 'earlierOutline') {
    return `Capitula went back to an earlier save, with ${bookmarks}. Your most recent changes may be missing.`;
  }
  const details =
    recoveryNotice === 'earlierSummary'
      ? 'Its name, reading position and export options went back to an earlier save.'
      : 'Capitula rebuilt it from its copy of the PDF. Check its name and export options.';
  return itemCount > 0 ? `${details} It still has its ${bookmarks}.` : details;
}
