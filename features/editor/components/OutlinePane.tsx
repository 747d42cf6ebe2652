import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';

import { getRowHeight } from '../rowMetrics';
import { EmptyOutline } from './EmptyOutline';
import { ItemDetailPanel } from './ItemDetailPanel';
import { MultiSelectBar } from './MultiSelectBar';
import { OutlineBar } from './OutlineBar';
import { OutlineList } from './OutlineList';
import { OutlineToolbar } from './OutlineToolbar';
import { UnfinishedReviewBanner } from './UnfinishedReviewBanner';

export function OutlinePane({ isActive }: { isActive: boolean }): ReactElement {
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isEmpty = useEditorStore((state) => state.outline.length === 0);
  const isDetailOpen = useEditorStore((state) => state.detailMode !== 'closed');
  const isMultiSelect = useEditorStore((state) => state.checkedIds !== null);
  // A tablet has room to keep the selected item's fields on screen.
  const isDetailPinned = isSplit && !isShort && !isMultiSelect;
  const hidesBar = isDetailOpen && !isDetailPinned && (isKeyboardOpen || isShort);
  // The panel scrolls rather than cover its own row, unless the keyboard leaves no room for both.
  const minHeight = isKeyboardOpen ? 0 : getRowHeight(fontScale);

  return (
    <>
      {!hidesBar && <OutlineBar />}
      <UnfinishedReviewBanner />
      <View style={[styles.list, { minHeight }]}>
        {isEmpty ? <EmptyOutline /> : <OutlineList />}
      </View>
      {isActive && (isDetailOpen || isDetailPinned) && (
        <ItemDetailPanel isPinned={isDetailPinned} />
      )}
      {isMultiSelect && <MultiSelectBar />}
      {!isKeyboardOpen && <OutlineToolbar />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
