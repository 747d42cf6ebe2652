import { useEffect, useState } from 'react';

import type { TitleSuggestion } from '@/core/detection/suggestTitles';
import { isPageInRange } from '@/core/outline/validateOutline';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { suggestPageTitles } from '@/services/drafts/draftDetection';

const READ_DELAY_MS = 200;

/** Returns the headings on a page of the open draft; none while loading or for a null page. */
export function usePageHeadings(pageNumber: number | null): readonly TitleSuggestion[] {
  const { storage } = useServices();
  const draft = useOpenDraft();
  const settledPage = useDebouncedValue(pageNumber, READ_DELAY_MS);
  const [result, setResult] = useState<{ pageNumber: number; headings: TitleSuggestion[] }>();

  useEffect(() => {
    if (settledPage === null || !isPageInRange(settledPage, draft.pageCount)) return;
    const controller = new AbortController();
    suggestPageTitles(storage, draft, settledPage, { signal: controller.signal }).then(
      (headings) => {
        if (!controller.signal.aborted) setResult({ pageNumber: settledPage, headings });
      },
      () => {
        // A page whose text cannot be read has no suggestions, like a scanned page.
      },
    );
    return () => controller.abort();
  }, [storage, draft, settledPage]);

  return result?.pageNumber === pageNumber ? result.headings : [];
}
