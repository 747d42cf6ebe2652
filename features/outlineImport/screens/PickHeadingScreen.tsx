import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import type { DocumentScan } from '@/core/detection/scan/types';
import { toUserFacingError, UserFacingError } from '@/core/errors';
import { findEntry } from '@/core/proposal/findEntry';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { findSimilarEntries, scanDraft } from '@/services/proposals/proposeFromHeadings';
import type { RouteProps } from '@/types/navigation';
import { formatCount } from '@/utils/formatText';

import { PageLineList } from '../components/page/PageLineList';
import { PagePane } from '../components/page/PagePane';
import { ProgressState, SIMILAR_SEARCH_TEXTS } from '../components/ProgressState';
import { ReadFailure } from '../components/ReadFailure';
import { useDisplayedPage } from '../hooks/useDisplayedPage';
import { useReviewActions } from '../hooks/useReviewActions';
import { useTaskOnMount } from '../hooks/useTaskOnMount';

/** Lets the user choose a line of a page, and adds the headings like it to the saved review. */
export function PickHeadingScreen({ route, navigation }: RouteProps<'PickHeading'>): ReactElement {
  const { storage } = useServices();
  const draft = useOpenDraft();
  const state = useTaskOnMount((options) => scanDraft(storage, draft, options));
  const goBack = (): void => navigation.goBack();

  return (
    <Screen
      maxWidth="100%"
      header={
        <ScreenHeader
          title="Point out a heading"
          subtitle="Go to its page, then tap it in the list"
          onBack={goBack}
        />
      }
    >
      {state.status === 'running' && (
        <ProgressState
          title="Reading the pages"
          message="Capitula is collecting the lines that you can choose from."
          task={state.task}
          onCancel={goBack}
        />
      )}
      {state.status === 'failed' && <ReadFailure error={state.error} />}
      {state.status === 'done' && (
        <HeadingPicker scan={state.value} initialPage={route.params?.pageNumber} />
      )}
    </Screen>
  );
}

interface HeadingPickerProps {
  scan: DocumentScan;
  initialPage: number | undefined;
}

function HeadingPicker({ scan, initialPage }: HeadingPickerProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { addCorrection } = useReviewActions();
  const page = useDisplayedPage(initialPage);
  const task = useTask();
  const [error, setError] = useState<UserFacingError | null>(null);
  const { pageNumber } = page;
  const { blocks = [], runningBlocks = [] } = scan.pages[pageNumber - 1] ?? {};

  async function includeSimilar(title: string): Promise<void> {
    const outcome = await task.runTask((options) =>
      findSimilarEntries(scan, { pageNumber, title }, options),
    );
    if (outcome.status === 'cancelled' || !navigation.isFocused()) return;
    if (outcome.status === 'failed') {
      setError(toUserFacingError(outcome.error, 'Couldn’t search for more headings'));
    } else if (outcome.value === null) {
      setError(new UserFacingError('This line can’t be a heading', 'Choose another line.'));
    } else {
      const { entries } = outcome.value;
      addCorrection({ kind: 'include', ...outcome.value });
      showToast({ message: `Found ${formatCount(entries.length, 'heading')} like this` });
      navigation.popTo('Review', { selectedOrder: findEntry(entries, pageNumber, title)?.order });
    }
  }

  if (task.isProgressVisible) {
    return <ProgressState {...SIMILAR_SEARCH_TEXTS} task={task} onCancel={task.cancelTask} />;
  }
  return (
    <PagePane page={page}>
      <PageLineList
        key={pageNumber}
        blocks={[...blocks, ...runningBlocks]}
        onChoose={(title) => void includeSimilar(title)}
      />
      <ErrorDialog error={error} onClose={() => setError(null)} />
    </PagePane>
  );
}
