import { useMemo } from 'react';

import { applyAnchors } from '@/core/pageMapping/applyAnchors';
import { useOpenDraft } from '@/hooks/useEditorStore';

import { listReviewRows, type ReviewRow } from '../listReviewRows';
import { useReviewStore } from './useReviewStore';

export function useReviewRows(): readonly ReviewRow[] {
  const { pageCount } = useOpenDraft();
  const guesses = useReviewStore((state) => state.guesses);
  const anchors = useReviewStore((state) => state.anchors);
  const uncheckedIndexes = useReviewStore((state) => state.uncheckedIndexes);
  const maxLevel = useReviewStore((state) => state.maxLevel);
  // Detection finds each heading separately, so one correction says nothing about the others.
  const canOverrideTitles = useReviewStore((state) => state.source.kind === 'list');

  const entries = useMemo(
    () => applyAnchors(guesses, anchors, { canOverrideTitles }),
    [guesses, anchors, canOverrideTitles],
  );
  return useMemo(
    () => listReviewRows(entries, pageCount, { uncheckedIndexes, maxLevel }),
    [entries, pageCount, uncheckedIndexes, maxLevel],
  );
}
