import { useRef } from 'react';

import type { ParsedEntry, ParsedOutline } from '@/core/outlineText/types';
import { guessPages, type PageEvidence } from '@/core/pageMapping/guessPages';
import { Task, type TaskOptions } from '@/core/Task';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useStores';
import { type TaskController, useTask } from '@/hooks/useTask';
import { locateListEntries } from '@/services/drafts/draftDetection';
import { withDraftText } from '@/services/drafts/draftText';

import { useReviewStore } from './useReviewStore';

interface ListReview {
  task: TaskController;
  /** Looks for the list's pages in the PDF, then opens the Review screen. */
  reviewList: (text: string, list: ParsedOutline) => Promise<void>;
  /** Stops reading the PDF's text, which takes a while in a long book, and opens Review. */
  skipSearch: () => void;
}

export function useListReview(): ListReview {
  const navigation = useAppNavigation();
  const { storage } = useServices();
  const draft = useOpenDraft();
  const task = useTask();
  const showToast = useShowToast();
  const startReview = useReviewStore((state) => state.startReview);
  const isSkippedRef = useRef(false);

  async function readEvidence(entries: ParsedEntry[], options: TaskOptions): Promise<PageEvidence> {
    const pageLabels = await withDraftText(storage, draft, new Task(), (documentText) =>
      Promise.resolve(documentText.readPageLabels()),
    );
    const locations = await locateListEntries(storage, draft, entries, options).catch(
      (error: unknown) => {
        if (isSkippedRef.current) return [];
        throw error;
      },
    );
    return { pageLabels, locations };
  }

  function openReview(text: string, list: ParsedOutline, evidence: PageEvidence): void {
    startReview({
      source: { kind: 'list', draftId: draft.id, text, skippedLines: list.skippedLines },
      guesses: guessPages(list.entries, evidence),
      uncheckedIndexes: new Set(),
    });
    navigation.navigate('Review');
  }

  async function reviewList(text: string, list: ParsedOutline): Promise<void> {
    if (list.hasPhysicalPages) {
      openReview(text, list, { hasPhysicalPages: true });
      return;
    }
    isSkippedRef.current = false;
    const outcome = await task.runTask((options) => readEvidence(list.entries, options));
    if (outcome.status === 'cancelled' || !navigation.isFocused()) return;
    if (outcome.status === 'failed') {
      showToast({
        message: 'Couldn’t search this PDF. Check the pages yourself.',
        isWarning: true,
      });
    }
    openReview(text, list, outcome.status === 'done' ? outcome.value : {});
  }

  function skipSearch(): void {
    isSkippedRef.current = true;
    task.cancelTask();
  }

  return { task, reviewList, skipSearch };
}
