import { useMemo } from 'react';

import { getViewerPdfPath } from '@/services/drafts/sourcePdf';

import { useOpenDraft } from './useEditorStore';
import { useServices } from './useServices';

/** Returns the storage path from which the open draft's pages are rendered. */
export function useViewerPdfPath(): string {
  const { storage } = useServices();
  const draft = useOpenDraft();
  return useMemo(() => getViewerPdfPath(storage, draft), [storage, draft]);
}
