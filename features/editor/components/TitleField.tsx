import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WrappingField } from '@/components/fields/WrappingField';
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

  function handleChangeText(text: string): void {
    const allowedText = truncateCodePoints(text, MAX_TITLE_LENGTH);
    setTypedText(allowedText);
    setItemTitle(node.id, allowedText);
    if (allowedText !== text) {
      const message = `A title can have at most ${MAX_TITLE_LENGTH} characters`;
      showToast({ message, isWarning: true });
    }
  }

  return (
    <WrappingField
      label="Title"
      placeholder="Title"
      value={displayedText}
      autoFocus={isNewItem}
      onChangeText={handleChangeText}
      onSubmitEditing={closeItemDetail}
      onBlur={endTitleEdit}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0 },
});
