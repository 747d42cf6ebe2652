import { appendCorrection } from '@/core/proposal/appendCorrection';
import type { Correction, OutlineProposal } from '@/core/proposal/types';
import { useStores } from '@/hooks/useStores';
import { replaceListText } from '@/stores/proposalStores';

interface ReviewActions {
  /** Replaces the open draft's saved review. */
  startReview: (proposal: OutlineProposal) => void;
  addCorrection: (correction: Correction) => void;
  /** Call it after the reviewed entries were put into the outline. */
  finishReview: () => void;
  discardReview: () => void;
}

export function useReviewActions(): ReviewActions {
  const stores = useStores();
  const { setValue, flushChanges } = stores.review.getState();

  function addCorrection(correction: Correction): void {
    const review = stores.review.getState().value;
    if (review === null) return;
    setValue({ ...review, corrections: appendCorrection(review.corrections, correction) });
  }

  function discardReview(): void {
    setValue(null);
    flushChanges();
  }

  function finishReview(): void {
    // The review and its text stay on disk until the items that they became are there.
    if (!stores.editorActions.flushChanges().isSaved) return;
    if (stores.review.getState().value?.proposal.source.kind === 'list') {
      replaceListText(stores, '');
    }
    discardReview();
  }

  return {
    startReview: (proposal) => setValue({ proposal, corrections: [] }),
    addCorrection,
    finishReview,
    discardReview,
  };
}
