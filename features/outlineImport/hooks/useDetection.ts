import { useEffect, useEffectEvent, useState } from 'react';

import type { DetectedEntry } from '@/core/detection/types';
import { toUserFacingError, type UserFacingError } from '@/core/errors';
import type { MappedEntry } from '@/core/pageMapping/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { type TaskController, useTask } from '@/hooks/useTask';
import { detectDraftOutline } from '@/services/drafts/draftDetection';

import { useReviewStore } from './useReviewStore';

export type DetectionFailure =
  { kind: 'noText' } | { kind: 'noEntries' } | { kind: 'error'; error: UserFacingError };

/** Detects the open draft's outline once, then replaces the screen with Review or sets `failure`. */
export function useDetection(): { task: TaskController; failure: DetectionFailure | null } {
  const navigation = useAppNavigation();
  const { storage } = useServices();
  const draft = useOpenDraft();
  const task = useTask();
  const startReview = useReviewStore((state) => state.startReview);
  const [failure, setFailure] = useState<DetectionFailure | null>(null);

  const runDetection = useEffectEvent(async (): Promise<DetectionFailure | null> => {
    const outcome = await task.runTask((options) => detectDraftOutline(storage, draft, options));
    if (outcome.status === 'cancelled' || !navigation.isFocused()) return null;
    if (outcome.status === 'failed') {
      return {
        kind: 'error',
        error: toUserFacingError(
          outcome.error,
          'Couldn’t read this PDF’s text',
          'You can still paste its contents list.',
        ),
      };
    }

    const { hasText, entries } = outcome.value;
    if (entries.length === 0) return { kind: hasText ? 'noEntries' : 'noText' };
    startReview({
      source: { kind: 'detection' },
      guesses: entries.map(toMappedEntry),
      uncheckedIndexes: new Set(
        entries.flatMap((entry, index) => (entry.isPreselected ? [] : index)),
      ),
    });
    navigation.replace('Review');
    return null;
  });

  useEffect(() => {
    void runDetection().then(setFailure);
  }, []);

  return { task, failure };
}

function toMappedEntry(entry: DetectedEntry): MappedEntry {
  return { ...entry, basis: entry.needsReview ? 'estimate' : 'title' };
}
