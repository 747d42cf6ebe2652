import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { useEditorStore } from '@/hooks/useEditorStore';
import { formatCount } from '@/utils/formatText';

import { type ApplyMode, useApplyReview } from '../hooks/useApplyReview';
import type { ReviewRow } from '../listReviewRows';

/** Adds the checked rows. If the outline has items, it first asks whether to keep them. */
export function AddBookmarksButton({ rows }: { rows: readonly ReviewRow[] }): ReactElement {
  const applyReview = useApplyReview();
  const existingCount = useEditorStore((state) => state.outline.length);
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  const [error, setError] = useState<UserFacingError | null>(null);
  const checkedCount = rows.filter((row) => row.isChecked).length;

  function handleApply(mode: ApplyMode): void {
    try {
      applyReview(rows, mode);
    } catch (cause) {
      setError(toUserFacingError(cause, 'Couldn’t add the bookmarks'));
    }
  }

  return (
    <>
      <Button
        label={`Add ${formatCount(checkedCount, 'bookmark')}`}
        disabled={checkedCount === 0}
        onPress={() => (existingCount === 0 ? handleApply('append') : setIsChoosingMode(true))}
      />
      <MenuSheet
        isVisible={isChoosingMode}
        title={`The outline already has ${formatCount(existingCount, 'item')}`}
        actions={[
          {
            icon: 'playlist-add',
            label: 'Add to the end',
            description: 'Keeps the items that you have',
            onPress: () => handleApply('append'),
          },
          {
            icon: 'swap-horiz',
            label: 'Replace the outline',
            description: 'You can undo this',
            onPress: () => handleApply('replace'),
          },
        ]}
        onClose={() => setIsChoosingMode(false)}
      />
      <ErrorDialog error={error} onClose={() => setError(null)} />
    </>
  );
}
