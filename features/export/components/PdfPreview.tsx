import { useState, type ReactElement } from 'react';

import { DocumentViewer } from '@/components/pages/DocumentViewer';
import { PageIndicator } from '@/components/pages/PageIndicator';

export function PdfPreview({ path }: { path: string }): ReactElement {
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [currentPage, setCurrentPage] = useState(1);
  const [pageJump, setPageJump] = useState({ pageNumber: 1 });

  function handleJump(pageNumber: number): void {
    setCurrentPage(pageNumber);
    setPageJump({ pageNumber });
  }

  return (
    <>
      <DocumentViewer
        path={path}
        pageJump={pageJump}
        onPageScrolled={setCurrentPage}
        onLoadComplete={setPageCount}
      />
      {pageCount !== null && (
        <PageIndicator pageNumber={currentPage} pageCount={pageCount} onJump={handleJump} />
      )}
    </>
  );
}
