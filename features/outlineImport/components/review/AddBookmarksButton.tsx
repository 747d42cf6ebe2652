import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { toUserFacingError, type UserFacingError } from '@/core/errors';
import type { OutlineEntry } from '@/core/outline/types';
import { getCheckedEntries } from '@/core/proposal/getCheckedEntries';
import type { ReviewRow } from '@/core/proposal/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useShowToast } from '@/hooks/useStores';
import { formatCount } from '@/utils/formatText';

import { useReviewActions } from '../../hooks/useReviewActions';

/** Adds the checked rows. If the outline has items, it first asks what becomes of them. */
export function AddBookmarksButton({ rows }: { rows: readonly ReviewRow[] }): ReactElement {
  const navigation = useAppNavigation();
  const draftId = useOpenDraft().id;
  const showToast = useShowToast();
  const { appendEntries, mergeEntries, replaceWithEntries } = useEditorActions();
  const { finishReview } = useReviewActions();
  const existingCount = useEditorStore((state) => state.outline.length);
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  const [error, setError] = useState<UserFacingError | null>(null);
  const checkedCount = rows.filter((row) => row.isChecked).length;

  function applyReview(addEntries: (entries: OutlineEntry[]) => void): void {
    try {
      addEntries(getCheckedEntries(rows));
    } catch (cause) {
      setError(toUserFacingError(cause, 'Couldn’t add the bookmarks'));
      return;
    }
    finishReview();
    navigation.popTo('Editor', { draftId });
  }

  function mergeByPosition(entries: OutlineEntry[]): void {
    if (mergeEntries(entries) === 0) showToast({ message: 'The outline already has all of these' });
  }

  return (
    <>
      <Button
        label={`Add ${formatCount(checkedCount, 'bookmark')}`}
        disabled={checkedCount === 0}
        onPress={() => (existingCount === 0 ? applyReview(appendEntries) : setIsChoosingMode(true))}
      />
      <MenuSheet
        isVisible={isChoosingMode}
        title={`The outline already has ${formatCount(existingCount, 'bookmark')}`}
        actions={[
          {
            icon: 'merge',
            label: 'Merge by page',
            description: 'Adds the missing ones where they belong',
            onPress: () => applyReview(mergeByPosition),
          },
          {
            icon: 'playlist-add',
            label: 'Add to the end',
            description: 'Keeps the bookmarks that you have',
            onPress: () => applyReview(appendEntries),
          },
          {
            icon: 'swap-horiz',
            label: 'Replace the outline',
            description: 'You can undo this',
            onPress: () => applyReview(replaceWithEntries),
          },
        ]}
        onClose={() => setIsChoosingMode(false)}
      />
      <ErrorDialog error={error} onClose={() => setError(null)} />
    </>
  );
}
