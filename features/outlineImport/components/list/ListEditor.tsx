import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useShowToast, useStores } from '@/hooks/useStores';
import { replaceListText } from '@/stores/proposalStores';

import { indentLines, outdentLines, type TextSelection } from '../../indentLines';
import { ListTextArea, MAX_EDITABLE_LENGTH } from './ListTextArea';

/** The list's text field with its toolbar. */
export function ListEditor({ onContinue }: { onContinue: () => void }): ReactElement {
  const stores = useStores();
  const showToast = useShowToast();
  const { isKeyboardOpen } = useLayout();
  const text = useStore(stores.listText, (state) => state.value);
  const setText = useStore(stores.listText, (state) => state.setValue);
  const previousText = useStore(stores.previousListText, (state) => state.value);
  const selectionRef = useRef<TextSelection | null>(null);
  // The field controls its own selection, except from an indent to the next event.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const isEmpty = text === '';
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;

  function changeIndent(editLines: typeof indentLines): void {
    const { value } = stores.listText.getState();
    const edited = editLines(
      value,
      selectionRef.current ?? { start: value.length, end: value.length },
    );
    selectionRef.current = edited.selection;
    setForcedSelection(edited.selection);
    setText(edited.text);
  }

  function clearText(): void {
    const { value } = stores.listText.getState();
    selectionRef.current = null;
    setForcedSelection(undefined);
    replaceListText(stores, '');
    showToast({
      message: 'Cleared the list',
      action: { label: 'Undo', onPress: () => setText(value) },
    });
  }

  return (
    <View style={styles.container}>
      {isEmpty && previousText !== '' && !isKeyboardOpen && (
        <Banner
          tone="primary"
          message="Need your last list again?"
          action={{ label: 'Restore', onPress: () => setText(previousText) }}
        />
      )}
      <ListTextArea
        text={text}
        selection={forcedSelection}
        onChangeText={(typedText) => {
          setForcedSelection(undefined);
          setText(typedText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      <View style={styles.toolbar}>
        <IconButton
          icon="format-indent-decrease"
          label="Outdent line"
          color="text"
          disabled={!isEditable}
          isRepeatable
          onPress={() => changeIndent(outdentLines)}
        />
        <IconButton
          icon="format-indent-increase"
          label="Indent line"
          color="text"
          disabled={!isEditable}
          isRepeatable
          onPress={() => changeIndent(indentLines)}
        />
        <View style={styles.spacer} />
        {!isEmpty && <IconButton icon="delete-outline" label="Clear text" onPress={clearText} />}
        <Button
          label="Continue"
          size="medium"
          disabled={isEmpty}
          onPress={onContinue}
          style={styles.continueButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 6, paddingHorizontal: SPACING.md, paddingBottom: 6 },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
  continueButton: { marginLeft: SPACING.md, paddingHorizontal: SPACING.lg },
});
