import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { HeaderButton } from '@/components/controls/HeaderButton';
import { Banner } from '@/components/feedback/Banner';
import { TaskProgressView } from '@/components/feedback/TaskProgressView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Dialog } from '@/components/modals/Dialog';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { SPACING } from '@/constants/theme';
import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { parseOutlineText } from '@/core/outlineText/parseOutlineText';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import type { RouteProps } from '@/types/navigation';

import { DiscardGuard } from '../components/DiscardGuard';
import { ListTextArea } from '../components/ListTextArea';
import { useListReview } from '../hooks/useListReview';
import { usePastedText } from '../hooks/usePastedText';
import { useReviewStore } from '../hooks/useReviewStore';
import { appendText, readClipboardText, readPickedText } from '../listText';

export function PasteListScreen({ navigation }: RouteProps<'PasteList'>): ReactElement {
  const { clipboard, filePicker } = useServices();
  const { isShort, isKeyboardOpen } = useLayout();
  const draft = useOpenDraft();
  const { text, hasSaveFailed, changeText } = usePastedText();
  const { task, reviewList, skipSearch } = useListReview();
  const lastReviewedText = useReviewStore(({ source }) =>
    source.kind === 'list' && source.draftId === draft.id ? source.text : '',
  );
  const [error, setError] = useState<UserFacingError | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function showError(cause: unknown): void {
    setError(toUserFacingError(cause, 'Couldn’t read the list'));
  }

  function addText(pendingText: Promise<string>): void {
    setIsReading(true);
    void pendingText
      .then((addedText) => changeText(appendText(text, addedText)))
      .catch(showError)
      .finally(() => setIsReading(false));
  }

  async function continueToReview(): Promise<void> {
    Keyboard.dismiss();
    await reviewList(text, parseOutlineText(text));
  }

  const header = (
    <ScreenHeader
      title="Paste a list"
      subtitle={draft.name}
      onBack={() => navigation.goBack()}
      actions={
        text !== '' && (
          <HeaderButton
            icon="delete-outline"
            label="Clear text"
            onPress={() => setIsConfirmingClear(true)}
          />
        )
      }
    />
  );
  const continueButton = (
    <Button
      label="Continue"
      disabled={text === '' || task.isRunning}
      onPress={() => void continueToReview().catch(showError)}
    />
  );
  const sourceButtons = (
    <View style={isShort ? styles.buttonColumn : styles.buttonRow}>
      <Button
        label="Paste"
        accessibilityHint="Adds the copied text to the end of the list"
        icon="content-paste"
        variant="outlined"
        size="medium"
        disabled={isReading}
        onPress={() => addText(readClipboardText(clipboard))}
        style={!isShort && styles.fill}
      />
      <Button
        label="Choose file"
        accessibilityHint="Adds a text, Markdown or CSV file to the end of the list"
        icon="file-open"
        variant="outlined"
        size="medium"
        disabled={isReading}
        onPress={() => addText(readPickedText(filePicker))}
        style={!isShort && styles.fill}
      />
    </View>
  );
  // In landscape, the keyboard leaves room for only a few lines and one button.
  const isTypingInLandscape = isShort && isKeyboardOpen;

  return (
    <Screen header={!isTypingInLandscape && header} footer={!isShort && continueButton}>
      <View style={styles.content}>
        <View style={styles.textColumn}>
          {hasSaveFailed && (
            <Banner
              tone="error"
              message="This text isn’t saved. Free up some storage."
              action={{ label: 'Retry', onPress: () => changeText(text) }}
            />
          )}
          {text === '' && lastReviewedText !== '' && !isKeyboardOpen && (
            <Banner
              tone="primary"
              message="Need your last list again?"
              action={{ label: 'Restore', onPress: () => changeText(lastReviewedText) }}
            />
          )}
          <ListTextArea text={text} onChangeText={changeText} />
          {!isShort && sourceButtons}
        </View>
        {isShort && (
          <View style={styles.sideColumn}>
            {!isKeyboardOpen && sourceButtons}
            {continueButton}
          </View>
        )}
      </View>

      <Dialog
        isVisible={isConfirmingClear}
        title="Clear the text?"
        message="Everything that you pasted or typed here is removed."
        confirm={{
          label: 'Clear',
          isDestructive: true,
          onPress: () => {
            changeText('');
            setIsConfirmingClear(false);
          },
        }}
        onClose={() => setIsConfirmingClear(false)}
      />
      <Dialog
        isVisible={task.isProgressVisible}
        title="Finding the pages"
        confirm={{ label: 'Skip', onPress: skipSearch }}
        closesOnScrimPress={false}
        onClose={task.cancelTask}
      >
        <TaskProgressView progress={task.progress} />
      </Dialog>
      <ErrorDialog error={error} onClose={() => setError(null)} />
      <DiscardGuard hasChanges={hasSaveFailed} message="The text could not be saved." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  textColumn: { flex: 1, gap: SPACING.md },
  sideColumn: { width: 180, justifyContent: 'space-between', gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  buttonColumn: { gap: SPACING.sm },
});
