import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { parseOutlineText } from '@/core/outlineText/parseOutlineText';
import type { ParsedOutline } from '@/core/outlineText/types';
import { isProposalOfList } from '@/core/proposal/listProposal';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/hooks/useStores';
import type { RouteProps } from '@/types/navigation';

import { ListEditor } from '../components/list/ListEditor';
import { ListHeader } from '../components/list/ListHeader';
import { PagePane } from '../components/page/PagePane';
import { ProgressState } from '../components/ProgressState';
import { SaveFailureBanner } from '../components/SaveFailureBanner';
import { UnfinishedReviewPrompt } from '../components/UnfinishedReviewPrompt';
import { useDisplayedPage } from '../hooks/useDisplayedPage';
import { useListInput } from '../hooks/useListInput';
import { useListReview } from '../hooks/useListReview';

/** In a lower window, the page and the text need the header's space while the keyboard is open. */
const MIN_WINDOW_HEIGHT_FOR_TYPING_HEADER = 750;

const LOAD_FAILURE = {
  summary: 'Couldn’t read your list',
  advice: 'Its text is still on this device.',
};

export function PasteListScreen({ navigation }: RouteProps<'PasteList'>): ReactElement {
  const { height } = useWindowDimensions();
  const { isKeyboardOpen } = useLayout();
  const { listText, review } = useStores();
  const hasLoadFailed = useStore(listText, (state) => state.hasLoadFailed);
  const [error, setError] = useState<UserFacingError | null>(null);
  /** The list that would replace a review with corrections. */
  const [unconfirmedList, setUnconfirmedList] = useState<ParsedOutline | null>(null);
  const showError = (cause: unknown): void =>
    setError(toUserFacingError(cause, 'Couldn’t read the list'));
  const page = useDisplayedPage();
  const input = useListInput(showError);
  const { task, reviewList, skipSearch } = useListReview();

  function resumeReview(): void {
    setUnconfirmedList(null);
    navigation.navigate('Review');
  }

  function startReview(list: ParsedOutline): void {
    setUnconfirmedList(null);
    const { text, fileName } = input.incoming;
    reviewList(list, text === listText.getState().value ? fileName : undefined).catch(showError);
  }

  function continueWithList(list: ParsedOutline): void {
    const savedReview = review.getState().value;
    if (savedReview === null || savedReview.corrections.length === 0) startReview(list);
    else if (isProposalOfList(savedReview.proposal, list)) resumeReview();
    else setUnconfirmedList(list);
  }

  function handleContinue(): void {
    Keyboard.dismiss();
    try {
      continueWithList(parseOutlineText(listText.getState().value));
    } catch (cause) {
      showError(cause);
    }
  }

  function renderContent(): ReactElement {
    if (hasLoadFailed) {
      return <ErrorState error={LOAD_FAILURE} onRetry={() => listText.getState().loadValue()} />;
    }
    if (unconfirmedList) {
      return (
        <UnfinishedReviewPrompt
          onResume={resumeReview}
          onReplace={() => startReview(unconfirmedList)}
        />
      );
    }
    if (task.isProgressVisible) {
      return (
        <ProgressState
          title="Finding the pages"
          message="Capitula is looking for each title in the PDF. Skip this to set the pages yourself."
          task={task}
          onCancel={task.cancelTask}
        >
          <Button label="Skip" onPress={skipSearch} />
        </ProgressState>
      );
    }
    const pageTextButton = page.lines.length > 0 && (
      <Button
        label="Use this page’s text"
        icon="playlist-add"
        variant="plain"
        size="small"
        onPress={() => input.appendLines(page.lines)}
      />
    );
    return (
      <PagePane page={page} action={pageTextButton}>
        <ListEditor onContinue={handleContinue} />
      </PagePane>
    );
  }

  const hasHeader = !isKeyboardOpen || height >= MIN_WINDOW_HEIGHT_FOR_TYPING_HEADER;
  const header = hasHeader && (
    <ListHeader
      isBusy={input.isReading || task.isRunning || hasLoadFailed || unconfirmedList !== null}
      onPaste={input.pasteText}
      onChooseFile={input.chooseFile}
    />
  );

  return (
    <Screen maxWidth="100%" header={header}>
      <SaveFailureBanner storeName="listText" message="This text isn’t saved." />
      {renderContent()}
      <MenuSheet
        isVisible={input.isChoosing}
        title="The list already has text"
        actions={input.choices}
        onClose={input.closeChoice}
      />
      <ErrorDialog error={error} onClose={() => setError(null)} />
    </Screen>
  );
}
