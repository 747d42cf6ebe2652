import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getPageNumber } from '@/core/outline/bookmark';
import { findNode } from '@/core/outline/outlineQueries';
import { applyCorrections } from '@/core/proposal/applyCorrections';
import { getCheckedEntries } from '@/core/proposal/getCheckedEntries';
import type { GroupedEntries } from '@/core/proposal/types';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { findSimilarEntries, scanDraft } from '@/services/proposals/proposeFromHeadings';
import type { RouteProps } from '@/types/navigation';

import { ProgressState, SIMILAR_SEARCH_TEXTS } from '../components/ProgressState';
import { ReadFailure } from '../components/ReadFailure';
import { useTaskOnMount } from '../hooks/useTaskOnMount';

const NO_ENTRIES: GroupedEntries = { groups: [], entries: [] };

const TITLE_NOT_FOUND = {
  title: 'This title isn’t on its page',
  message:
    'Capitula needs a bookmark whose title is printed on its page as text. Check the title and the page.',
};
const NOTHING_NEW = {
  title: 'No more like this',
  message: 'Every heading like this one is already in the outline.',
};

/** Merges the headings that resemble one item's into the outline, and returns to the Editor. */
export function FindSimilarScreen({ route, navigation }: RouteProps<'FindSimilar'>): ReactElement {
  const { itemId } = route.params;
  const { storage } = useServices();
  const draft = useOpenDraft();
  const { mergeEntries } = useEditorActions();
  const item = useEditorStore((state) => findNode(state.outline, itemId));
  const [addedCount, setAddedCount] = useState(0);
  const goBack = (): void => navigation.goBack();

  function mergeSimilar(similar: GroupedEntries | null): void {
    if (similar === null) return;
    const { rows } = applyCorrections(
      NO_ENTRIES,
      [{ kind: 'include', ...similar }],
      draft.pageCount,
    );
    const count = mergeEntries(getCheckedEntries(rows), itemId);
    setAddedCount(count);
    if (count > 0) goBack();
  }

  const state = useTaskOnMount(async (options) => {
    const pageNumber = item ? getPageNumber(item) : null;
    if (item === undefined || pageNumber === null) return null;
    const scan = await scanDraft(storage, draft, options);
    return findSimilarEntries(scan, { pageNumber, title: item.title }, options);
  }, mergeSimilar);

  return (
    <Screen
      header={<ScreenHeader title="Find more like this" subtitle={item?.title} onBack={goBack} />}
    >
      {state.status === 'running' && (
        <ProgressState {...SIMILAR_SEARCH_TEXTS} task={state.task} onCancel={goBack} />
      )}
      {state.status === 'failed' && <ReadFailure error={state.error} />}
      {state.status === 'done' && addedCount === 0 && (
        <EmptyState icon="search-off" {...(state.value ? NOTHING_NEW : TITLE_NOT_FOUND)}>
          <Button label="Back to the outline" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
