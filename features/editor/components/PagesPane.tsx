import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentViewer } from '@/components/pages/DocumentViewer';
import { PageIndicator } from '@/components/pages/PageIndicator';
import { SPACING } from '@/constants/theme';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { useViewerPdfPath } from '@/hooks/useViewerPdfPath';

import { AddAtPageButton } from './AddAtPageButton';
import { BottomBar } from './BottomBar';
import { ItemDetailPanel } from './ItemDetailPanel';
import { MissingPageBar } from './MissingPageBar';
import { QuickTitlePanel } from './QuickTitlePanel';
import { SelectionBar } from './SelectionBar';
import { StartsHereButton } from './StartsHereButton';
import { ThumbnailStrip } from './ThumbnailStrip';

export function PagesPane({ isActive }: { isActive: boolean }): ReactElement {
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const { pageCount } = useOpenDraft();
  const path = useViewerPdfPath();
  const { setCurrentPage, jumpToPage, clearLoadingMarker } = useEditorActions();
  const pageJump = useEditorStore((state) => state.pageJump);
  const currentPage = useEditorStore((state) => state.currentPage);
  // In the split layout, the detail panel is under the outline.
  const detailMode = useEditorStore((state) =>
    isActive && !isSplit ? state.detailMode : 'closed',
  );
  const showsBars = detailMode === 'closed' && !isKeyboardOpen;
  const hasRoomForStrip = isSplit || !isShort;

  return (
    <>
      <View style={styles.viewer}>
        <DocumentViewer
          path={path}
          pageJump={pageJump}
          onPageScrolled={setCurrentPage}
          onLoadComplete={clearLoadingMarker}
        />
        {detailMode !== 'newItem' && (
          <PageIndicator pageNumber={currentPage} pageCount={pageCount} onJump={jumpToPage} />
        )}
      </View>
      {showsBars && hasRoomForStrip && (
        <BottomBar>
          <ThumbnailStrip />
          <StartsHereButton />
          {isSplit && <AddAtPageButton style={styles.addButton} />}
        </BottomBar>
      )}
      {showsBars && <MissingPageBar />}
      {showsBars && !isSplit && <SelectionBar showsStartsHere={!hasRoomForStrip} />}
      {detailMode === 'newItem' && <QuickTitlePanel />}
      {detailMode === 'existingItem' && <ItemDetailPanel isPinned={false} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  addButton: { marginHorizontal: SPACING.md },
});
