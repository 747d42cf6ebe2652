import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentViewer } from '@/components/pages/DocumentViewer';
import { PageBar } from '@/components/pages/PageBar';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { useViewerPdfPath } from '@/hooks/useViewerPdfPath';

import { AddAtPageButton } from './AddAtPageButton';
import { ItemDetailPanel } from './ItemDetailPanel';
import { MissingPageBar } from './MissingPageBar';
import { QuickTitlePanel } from './QuickTitlePanel';
import { SelectionBar } from './SelectionBar';
import { ShiftHereButton } from './ShiftHereButton';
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

  return (
    <>
      <View style={[styles.viewer, isShort && styles.row]}>
        <DocumentViewer
          path={path}
          currentPage={currentPage}
          pageJump={pageJump}
          isCovered={!isActive}
          onPageScrolled={setCurrentPage}
          onLoadComplete={clearLoadingMarker}
        />
        {detailMode === 'closed' && (
          <PageBar pageNumber={currentPage} pageCount={pageCount} onJump={jumpToPage}>
            {showsBars && (
              <>
                {!isShort && <ThumbnailStrip isVisible={isActive} />}
                <ShiftHereButton />
                {isSplit && <AddAtPageButton />}
              </>
            )}
          </PageBar>
        )}
      </View>
      {showsBars && <MissingPageBar />}
      {showsBars && !isSplit && <SelectionBar />}
      {detailMode === 'newItem' && <QuickTitlePanel />}
      {detailMode === 'existingItem' && <ItemDetailPanel isPinned={false} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
