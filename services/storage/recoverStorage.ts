import { recoverAppState } from '@/services/appState';
import { listDraftIds, recoverDraft } from '@/services/drafts/draftRepository';
import { listPairIds, recoverExportPair } from '@/services/exports/exportRepository';
import type { FileStorage } from '@/services/types';

/**
 * Finishes or discards whatever the previous process left incomplete. Call it once at launch,
 * before any import or export starts. A failure in one directory does not stop the others.
 */
export function recoverStorage(storage: FileStorage): void {
  const steps = [
    () => recoverAppState(storage),
    ...listPairIds(storage).map((pairId) => () => recoverExportPair(storage, pairId)),
    ...listDraftIds(storage).map((draftId) => () => recoverDraft(storage, draftId)),
  ];
  for (const runStep of steps) {
    try {
      runStep();
    } catch (error) {
      console.warn('A storage recovery step failed and will run again at the next launch', error);
    }
  }
}
