import { useRef } from 'react';

import type { ParsedOutline } from '@/core/outlineText/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast, useStores } from '@/hooks/useStores';
import { type TaskController, useTask } from '@/hooks/useTask';
import { useWaitForModals } from '@/hooks/useWaitForModals';
import { proposeFromList, proposeWithoutSearch } from '@/services/proposals/proposeFromList';

import { useReviewActions } from './useReviewActions';

interface ListReview {
  task: TaskController;
  /** Looks for the list's pages in the PDF, then opens Review. */
  reviewList: (list: ParsedOutline, fileName: string | undefined) => Promise<void>;
  /** Stops reading the PDF's text, which takes a while in a long book, and opens Review. */
  skipSearch: () => void;
}

export function useListReview(): ListReview {
  const navigation = useAppNavigation();
  const { storage } = useServices();
  const { editor } = useStores();
  const draft = useOpenDraft();
  const task = useTask();
  const showToast = useShowToast();
  const { startReview } = useReviewActions();
  const waitForModals = useWaitForModals();
  const isSkippedRef = useRef(false);

  async function reviewList(list: ParsedOutline, fileName: string | undefined): Promise<void> {
    const source = { list, fileName, outline: editor.getState().outline };
    const outcome = await task.runTask((options) => {
      isSkippedRef.current = false;
      return proposeFromList(storage, draft, source, options);
    });
    if (outcome.status === 'cancelled' && !isSkippedRef.current) return;
    const proposal =
      outcome.status === 'done'
        ? outcome.value
        : await proposeWithoutSearch(storage, draft, source);
    await waitForModals();
    if (!navigation.isFocused()) return;
    if (outcome.status === 'failed') {
      showToast({
        message: 'Couldn’t search this PDF. Check the pages yourself.',
        isWarning: true,
      });
    }
    startReview(proposal);
    navigation.navigate('Review');
  }

  function skipSearch(): void {
    isSkippedRef.current = true;
    task.cancelTask();
  }

  return { task, reviewList, skipSearch };
}
