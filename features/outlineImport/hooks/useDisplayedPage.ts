import { useEffect, useState } from 'react';

import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { readPageLines, type PageLines } from '@/services/proposals/readPageLines';

/** A page whose text cannot be read is displayed in a frame with the proportions of A4. */
const UNREADABLE_PAGE: PageLines = { aspectRatio: Math.SQRT1_2, lines: [] };

export interface DisplayedPage {
  pageNumber: number;
  setPageNumber: (pageNumber: number) => void;
  /** Null until a page has been read. While another is read, the value of the previous one. */
  aspectRatio: number | null;
  /** Empty until the page has been read. */
  lines: readonly string[];
}

/** The page of a `PagePane`, which starts at `initialPage` or else at the viewer's page. */
export function useDisplayedPage(initialPage?: number): DisplayedPage {
  const { storage } = useServices();
  const { editor } = useStores();
  const draft = useOpenDraft();
  const [pageNumber, setPageNumber] = useState(() =>
    Math.min(Math.max(initialPage ?? editor.getState().currentPage, 1), draft.pageCount),
  );
  const [result, setResult] = useState<PageLines & { pageNumber: number }>();

  useEffect(() => {
    let isCurrent = true;
    void readPageLines(storage, draft, pageNumber)
      .catch(() => UNREADABLE_PAGE)
      .then((pageLines) => {
        if (isCurrent) setResult({ ...pageLines, pageNumber });
      });
    return () => {
      isCurrent = false;
    };
  }, [storage, draft, pageNumber]);

  return {
    pageNumber,
    setPageNumber,
    aspectRatio: result?.aspectRatio ?? null,
    lines: result?.pageNumber === pageNumber ? result.lines : [],
  };
}
