import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import { SPACING } from '@/constants/theme';
import { MAX_TITLE_LENGTH } from '@/core/limits';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import type { OutlineNode } from '@/core/outline/types';
import { truncateCodePoints } from '@/core/text';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useShowToast } from '@/hooks/useStores';

/** Give it the item's ID as its key, so that a new item mounts a new, focused field. */
export function TitleField({ node }: { node: OutlineNode }): ReactElement {
  const { setItemTitle, endTitleEdit, closeItemDetail } = useEditorActions();
  const isNewItem = useEditorStore((state) => state.detailMode === 'newItem');
  const showToast = useShowToast();
  // The stored title is trimmed, so the field keeps the typed text with its trailing space.
  const [typedText, setTypedText] = useState(node.title);
  const displayedText = normalizeTitle(typedText) === node.title ? typedText : node.title;

  function handleChangeText(multilineText: string): void {
    // The field wraps, but a title is one line. A line break alone is the Return key.
    if (multilineText.includes('\n') && multilineText.replace('\n', '') === displayedText) {
      closeItemDetail();
      return;
    }
    const text = multilineText.replace(/[\r\n]+/g, ' ');
    const allowedText = truncateCodePoints(text, MAX_TITLE_LENGTH);
    setTypedText(allowedText);
    setItemTitle(node.id, allowedText);
    if (allowedText !== text) {
      const message = `A title can have at most ${MAX_TITLE_LENGTH} characters`;
      showToast({ message, isWarning: true });
    }
  }

  return (
    <TextField
      label="Title"
      placeholder="Title"
      value={displayedText}
      multiline
      submitBehavior="blurAndSubmit"
      autoFocus={isNewItem}
      returnKeyType="done"
      onChangeText={handleChangeText}
      onSubmitEditing={closeItemDetail}
      onBlur={endTitleEdit}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    maxHeight: 108,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
