import { createContext, use } from 'react';

export interface ImportControls {
  /** The picker is open, or a file is being imported. */
  isImporting: boolean;
  /** Opens the system picker, then imports the picked file. */
  startImport: () => void;
  /** Like `startImport`, and then carries over the outline of the draft `previousDraftId`. */
  startNewVersionImport: (previousDraftId: string) => void;
}

export const ImportControlsContext = createContext<ImportControls | null>(null);

export function useImportControls(): ImportControls {
  const controls = use(ImportControlsContext);
  if (controls === null) throw new Error('useImportControls requires an ImportProvider');
  return controls;
}
