import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { OutlineProposal } from '@/core/proposal/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { proposeFromHeadings, scanDraft } from '@/services/proposals/proposeFromHeadings';
import type { RouteProps } from '@/types/navigation';

import { ButtonColumn } from '../components/ButtonColumn';
import { ProgressState } from '../components/ProgressState';
import { ReadFailure } from '../components/ReadFailure';
import { UnfinishedReviewPrompt } from '../components/UnfinishedReviewPrompt';
import { useReviewActions } from '../hooks/useReviewActions';
import { useTaskOnMount } from '../hooks/useTaskOnMount';

export function DetectScreen({ navigation }: RouteProps<'Detect'>): ReactElement {
  const { name } = useOpenDraft();
  const { review } = useStores();
  const [isAsking, setIsAsking] = useState(() =>
    Boolean(review.getState().value?.corrections.length),
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Find chapters" subtitle={name} onBack={() => navigation.goBack()} />
      }
    >
      {isAsking ? (
        <UnfinishedReviewPrompt
          onResume={() => navigation.replace('Review')}
          onReplace={() => setIsAsking(false)}
        />
      ) : (
        <Detection />
      )}
    </Screen>
  );
}

/** Runs detection, and opens Review if it selects a group. Otherwise offers the other ways. */
function Detection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { storage } = useServices();
  const draft = useOpenDraft();
  const { startReview } = useReviewActions();

  function openProposal(proposal: OutlineProposal, routeName: 'Review' | 'PickHeading'): void {
    startReview(proposal);
    navigation.replace(routeName);
  }

  const state = useTaskOnMount(
    async (options) => proposeFromHeadings(await scanDraft(storage, draft, options), options),
    (proposal) => {
      if (proposal && hasSelectedGroup(proposal)) openProposal(proposal, 'Review');
    },
  );

  if (state.status === 'failed') return <ReadFailure error={state.error} />;
  if (state.status === 'running') {
    return (
      <ProgressState
        title="Finding chapters"
        message="Capitula is reading the contents page and the headings, on this device."
        task={state.task}
        onCancel={() => navigation.goBack()}
      />
    );
  }

  const proposal = state.value;
  const listButton = (
    <Button
      label="Type or paste a list"
      icon="edit-note"
      variant={proposal ? 'outlined' : 'primary'}
      onPress={() => navigation.replace('PasteList')}
    />
  );
  if (proposal === null) {
    return (
      <EmptyState
        icon="document-scanner"
        title="This PDF has no text"
        message="Its pages are pictures, as in a scan. You can type its contents with the page in view, or paste them."
      >
        {listButton}
      </EmptyState>
    );
  }
  if (hasSelectedGroup(proposal)) return null;
  return (
    <EmptyState
      icon="search-off"
      title="No chapters found"
      message="Nothing here is clearly a chapter heading. Point out one, and Capitula finds the others like it."
    >
      <ButtonColumn>
        <Button
          label="Point out a heading"
          icon="touch-app"
          onPress={() => openProposal(proposal, 'PickHeading')}
        />
        {listButton}
        {proposal.entries.length > 0 && (
          <Button
            label="See possible headings"
            variant="plain"
            size="medium"
            onPress={() => openProposal(proposal, 'Review')}
          />
        )}
      </ButtonColumn>
    </EmptyState>
  );
}

function hasSelectedGroup({ groups }: OutlineProposal): boolean {
  return groups.some((group) => group.isSelected);
}
