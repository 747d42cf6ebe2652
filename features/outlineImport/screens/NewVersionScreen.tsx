import type { ReactElement } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { toUserFacingError } from '@/core/errors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { proposeFromPreviousVersion } from '@/services/proposals/proposeFromPreviousVersion';
import type { RouteProps } from '@/types/navigation';

import { ProgressState } from '../components/ProgressState';
import { useReviewActions } from '../hooks/useReviewActions';
import { useTaskOnMount } from '../hooks/useTaskOnMount';

/** Is pushed together with the new draft's Editor, and so waits until that has opened the draft. */
export function NewVersionScreen({ route, navigation }: RouteProps<'NewVersion'>): ReactElement {
  const { draftId, previousDraftId } = route.params;
  const name = useEditorStore(({ draft }) => (draft?.id === draftId ? draft.name : undefined));
  const openError = useEditorStore((state) => state.openError);

  return (
    <Screen
      header={
        <ScreenHeader title="New version" subtitle={name} onBack={() => navigation.goBack()} />
      }
    >
      {name === undefined ? (
        openError && <ErrorState error={openError} />
      ) : (
        <PageMatching previousDraftId={previousDraftId} />
      )}
    </Screen>
  );
}

function PageMatching({ previousDraftId }: { previousDraftId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { storage } = useServices();
  const draft = useOpenDraft();
  const { startReview } = useReviewActions();
  const state = useTaskOnMount(
    (options) => proposeFromPreviousVersion(storage, draft, previousDraftId, options),
    (proposal) => {
      startReview(proposal);
      navigation.replace('Review');
    },
  );

  if (state.status === 'done') return null;
  if (state.status === 'failed') {
    const error = toUserFacingError(
      state.error,
      'Couldn’t compare the two versions',
      'The new PDF is in your Library. You can copy the old outline as text, and paste it there.',
    );
    return <ErrorState error={error} />;
  }
  return (
    <ProgressState
      title="Matching the pages"
      message="Capitula is looking for each bookmarked page in the new PDF."
      task={state.task}
      onCancel={() => navigation.goBack()}
    />
  );
}
