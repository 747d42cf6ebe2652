import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';

import { EmptyOutline } from './EmptyOutline';
import { ItemDetailPanel } from './ItemDetailPanel';
import { OutlineBar } from './OutlineBar';
import { OutlineList } from './OutlineList';
import { OutlineToolbar } from './OutlineToolbar';

export function OutlinePane({ isActive }: { isActive: boolean }): ReactElement {
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const isEmpty = useEditorStore((state) => state.outline.length === 0);
  const isDetailOpen = useEditorStore((state) => state.detailMode !== 'closed');
  const isMultiSelect = useEditorStore((state) => state.checkedIds !== null);
  // A tablet has room to keep the selected item's fields on screen.
  const isDetailPinned = isSplit && !isShort && !isMultiSelect;
  const hidesBar = isDetailOpen && !isDetailPinned && (isKeyboardOpen || isShort);

  return (
    <>
      {!hidesBar && <OutlineBar />}
      <View style={styles.list}>{isEmpty ? <EmptyOutline /> : <OutlineList />}</View>
      {isActive && (isDetailOpen || isDetailPinned) && (
        <ItemDetailPanel isPinned={isDetailPinned} />
      )}
      {!isKeyboardOpen && <OutlineToolbar />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
