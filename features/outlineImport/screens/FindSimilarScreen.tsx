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

const NO_TEXT = {
  title: 'This PDF has no text',
  message: 'Its pages are pictures, as in a scan, so Capitula can’t search them for headings.',
};
const TITLE_NOT_FOUND = {
  title: 'This title isn’t on its page',
  message:
    'Capitula needs a bookmark whose title is printed on its page as text. Check the title and the page.',
};
const NOTHING_NEW = {
  title: 'No more like this',
  message: 'Every heading like this one is already in the outline.',
};

interface SearchResult {
  similar: GroupedEntries | null;
  /** Displayed if the search adds nothing. */
  explanation: { title: string; message: string };
}

/** Merges the headings that resemble one item's into the outline, and returns to the Editor. */
export function FindSimilarScreen({ route, navigation }: RouteProps<'FindSimilar'>): ReactElement {
  const { itemId } = route.params;
  const { storage } = useServices();
  const draft = useOpenDraft();
  const { mergeEntries } = useEditorActions();
  const item = useEditorStore((state) => findNode(state.outline, itemId));
  const [addedCount, setAddedCount] = useState(0);
  const goBack = (): void => navigation.goBack();

  function mergeSimilar({ similar }: SearchResult): void {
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

  const state = useTaskOnMount(async (options): Promise<SearchResult> => {
    const pageNumber = item ? getPageNumber(item) : null;
    if (item === undefined || pageNumber === null) {
      return { similar: null, explanation: TITLE_NOT_FOUND };
    }
    const scan = await scanDraft(storage, draft, options);
    if (!scan.hasText) return { similar: null, explanation: NO_TEXT };
    const similar = await findSimilarEntries(scan, { pageNumber, title: item.title }, options);
    return { similar, explanation: similar ? NOTHING_NEW : TITLE_NOT_FOUND };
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
        <EmptyState icon="search-off" {...state.value.explanation}>
          <Button label="Back to the outline" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
