import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Sheet } from '@/components/modals/Sheet';
import { formatCount } from '@/utils/formatText';

import type { FileImport } from '../hooks/useFileImport';

interface OriginalOutlineSheetProps {
  prompt: FileImport['outlinePrompt'];
}

export function OriginalOutlineSheet({ prompt }: OriginalOutlineSheetProps): ReactElement {
  const { content, submitAnswer, handleClosed } = prompt;
  return (
    <Sheet
      isVisible={content !== null}
      title={`This PDF already has ${formatCount(content?.itemCount ?? 0, 'bookmark')}`}
      // Dismissing the sheet keeps the bookmarks, because that choice loses nothing.
      onClose={() => submitAnswer(true)}
      onClosed={handleClosed}
    >
      <AppText color="textSecondary" style={styles.message}>
        Edit the outline that came with “{content?.draftName}”, or make a new one. Your original
        file stays as it is.
      </AppText>
      <Button label="Start from existing outline" onPress={() => submitAnswer(true)} />
      <Button label="Start empty" variant="outlined" onPress={() => submitAnswer(false)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { lineHeight: 22 },
});
