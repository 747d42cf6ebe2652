import { useMemo } from 'react';

import { applyAnchors } from '@/core/pageMapping/applyAnchors';
import { useOpenDraft } from '@/hooks/useEditorStore';

import { listReviewRows, type ReviewRow } from '../listReviewRows';
import { useReviewStore } from './useReviewStore';

interface ReviewRows {
  rows: readonly ReviewRow[];
  /** Changing the selected entry's page would also move later entries. */
  hasFollowers: boolean;
}

export function useReviewRows(): ReviewRows {
  const { pageCount } = useOpenDraft();
  const guesses = useReviewStore((state) => state.guesses);
  const anchors = useReviewStore((state) => state.anchors);
  const uncheckedIndexes = useReviewStore((state) => state.uncheckedIndexes);
  const maxLevel = useReviewStore((state) => state.maxLevel);
  const selectedIndex = useReviewStore((state) => state.selectedIndex);
  // Detection finds each heading separately, so one correction says nothing about the others.
  const canOverrideTitles = useReviewStore((state) => state.source.kind === 'list');

  const entries = useMemo(
    () => applyAnchors(guesses, anchors, { canOverrideTitles }),
    [guesses, anchors, canOverrideTitles],
  );
  const rows = useMemo(
    () => listReviewRows(entries, pageCount, { uncheckedIndexes, maxLevel }),
    [entries, pageCount, uncheckedIndexes, maxLevel],
  );
  const hasFollowers = useMemo(() => {
    const trialPage = (entries[selectedIndex]?.pageNumber ?? 0) + pageCount;
    const trialAnchors = new Map(anchors).set(selectedIndex, trialPage);
    return applyAnchors(guesses, trialAnchors, { canOverrideTitles }).some(
      (entry, index) => index > selectedIndex && entry.pageNumber !== entries[index]?.pageNumber,
    );
  }, [guesses, anchors, canOverrideTitles, entries, selectedIndex, pageCount]);

  return { rows, hasFollowers };
}
