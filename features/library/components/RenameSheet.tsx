import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { TextField } from '@/components/fields/TextField';
import { Dialog } from '@/components/modals/Dialog';
import { Sheet } from '@/components/modals/Sheet';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import { useLibraryStore } from '@/hooks/useStores';
import type { Draft } from '@/services/drafts/draftSchema';

import { validateDraftName } from '../validateDraftName';

const SAVE_ERROR_MESSAGE = 'The name wasn’t saved. Free up some storage, then try again.';

interface RenameSheetProps {
  /** Null hides the sheet. */
  draft: Draft | null;
  onClose: () => void;
}

export function RenameSheet({ draft, onClose }: RenameSheetProps): ReactElement {
  const renameDraft = useLibraryStore((state) => state.renameDraft);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [status, setStatus] = useState<'editing' | 'saveFailed' | 'confirmingDiscard'>('editing');
  const text = typedText ?? draft?.name ?? '';
  const name = normalizeTitle(text);
  const nameError = validateDraftName(name);
  const errorMessage = status === 'saveFailed' ? SAVE_ERROR_MESSAGE : nameError;
  const hasNewName = name !== '' && name !== draft?.name;

  function closeSheet(): void {
    setTypedText(null);
    setStatus('editing');
    onClose();
  }

  function handleChangeText(newText: string): void {
    setTypedText(newText);
    setStatus('editing');
  }

  function handleSave(): void {
    if (draft === null || nameError !== null) return;
    try {
      if (hasNewName) renameDraft(draft.id, name);
      closeSheet();
    } catch {
      setStatus('saveFailed');
    }
  }

  return (
    <>
      <Sheet
        isVisible={draft !== null && status !== 'confirmingDiscard'}
        title="Rename document"
        onClose={hasNewName ? () => setStatus('confirmingDiscard') : closeSheet}
      >
        <TextField
          label="Document name"
          value={text}
          hasError={errorMessage !== null}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSave}
          submitBehavior="submit"
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
        />
        {errorMessage !== null && (
          <AppText role="alert" aria-live="polite" variant="label" color="error">
            {errorMessage}
          </AppText>
        )}
        <Button label="Save" disabled={nameError !== null} onPress={handleSave} />
      </Sheet>
      <Dialog
        isVisible={status === 'confirmingDiscard'}
        title="Discard the new name?"
        closeLabel="Keep editing"
        confirm={{ label: 'Discard', isDestructive: true, onPress: closeSheet }}
        onClose={() => setStatus('editing')}
      />
    </>
  );
}
