import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentViewer } from '@/components/pages/DocumentViewer';
import { PageIndicator } from '@/components/pages/PageIndicator';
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
  const { isSplit } = useLayout();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [currentPage, setCurrentPage] = useState(1);
  const [pageJump, setPageJump] = useState({ pageNumber: 1 });

  function handleJump(pageNumber: number): void {
    setCurrentPage(pageNumber);
    setPageJump({ pageNumber });
  }

  return (
    <View style={[styles.fill, isSplit && styles.split]}>
      <View style={styles.fill}>
        <DocumentViewer
          path={path}
          pageJump={pageJump}
          onPageScrolled={setCurrentPage}
          onLoadComplete={setPageCount}
        />
        {pageCount !== null && (
          <PageIndicator pageNumber={currentPage} pageCount={pageCount} onJump={handleJump} />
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
  split: { flexDirection: 'row-reverse' },
});
