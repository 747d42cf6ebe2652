import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentViewer } from '@/components/pages/DocumentViewer';
import { PageBar } from '@/components/pages/PageBar';
import { useLayout } from '@/hooks/useLayout';

import { BookmarkPanel } from './BookmarkPanel';

interface PdfPreviewProps {
  path: string;
  showsBookmarks: boolean;
  onHideBookmarks: () => void;
}

export function PdfPreview({
  path,
  showsBookmarks,
  onHideBookmarks,
}: PdfPreviewProps): ReactElement {
  const { isSplit, isShort } = useLayout();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [currentPage, setCurrentPage] = useState(1);
  const [pageJump, setPageJump] = useState({});

  function handleJump(pageNumber: number): void {
    setCurrentPage(pageNumber);
    setPageJump({});
  }

  return (
    <View style={[styles.fill, isSplit && styles.split]}>
      <View style={[styles.fill, isShort && styles.row]}>
        <DocumentViewer
          path={path}
          currentPage={currentPage}
          pageJump={pageJump}
          onPageScrolled={setCurrentPage}
          onLoadComplete={setPageCount}
        />
        {pageCount !== null && (
          <PageBar pageNumber={currentPage} pageCount={pageCount} onJump={handleJump} />
        )}
      </View>
      {showsBookmarks && (
        <BookmarkPanel path={path} onJump={handleJump} onClose={onHideBookmarks} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  split: { flexDirection: 'row-reverse' },
});
