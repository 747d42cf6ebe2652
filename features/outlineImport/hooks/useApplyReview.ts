import { createPageTarget } from '@/core/outline/bookmark';
import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { appendItems } from '@/core/outline/editItems';
import { selectEntries } from '@/core/proposal/selectEntries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { savePastedText } from '@/services/drafts/pastedText';
import { formatCount } from '@/utils/formatText';

import type { ReviewRow } from '../listReviewRows';
import { useReviewStore } from './useReviewStore';

export type ApplyMode = 'append' | 'replace';

/**
 * Returns a function that puts the checked rows into the outline as one undo step and returns to
 * the Editor. It throws a `UserFacingError` if the outline would exceed the item limit.
 */
export function useApplyReview(): (rows: readonly ReviewRow[], mode: ApplyMode) => void {
  const navigation = useAppNavigation();
  const { storage, createId } = useServices();
  const draftId = useOpenDraft().id;
  const { applyEdit, flushChanges } = useEditorActions();
  const isList = useReviewStore((state) => state.source.kind === 'list');

  return function applyReview(rows, mode) {
    const entries = selectEntries(
      rows.map(({ entry }) => ({
        ...entry,
        target: createPageTarget(entry.pageNumber, entry.destinationTop),
      })),
      (_, index) => rows[index]?.isChecked === true,
    );
    const nodes = buildItemsFromEntries(entries, draftId, createId);
    const count = formatCount(nodes.length, 'bookmark');
    applyEdit((outline) => appendItems(mode === 'append' ? outline : [], nodes), {
      selectedId: nodes[0]?.id,
      toastMessage: mode === 'append' ? `Added ${count}` : `Replaced the outline with ${count}`,
    });
    // The text stays on disk until the items that it became are there.
    if (flushChanges().isSaved && isList) savePastedText(storage, draftId, '');
    navigation.popTo('Editor', { draftId });
  };
}
