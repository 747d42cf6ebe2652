import { useEffect, useEffectEvent, useState } from 'react';

import type { ExportOptions } from '@/core/outline/types';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useLibraryStore } from '@/hooks/useStores';
import { readAppState, updateAppState } from '@/services/appState';
import { DEFAULT_EXPORT_OPTIONS } from '@/services/exports/exportSettings';

interface ExportSettingsForm {
  fileName: string;
  setFileName: (fileName: string) => void;
  options: ExportOptions;
  changeOptions: (patch: Partial<ExportOptions>) => void;
}

/** The fields of the Export screen, which are remembered for the open draft. */
export function useExportSettings(): ExportSettingsForm {
  const { storage } = useServices();
  const { id: draftId, name } = useOpenDraft();
  const setExportSettings = useLibraryStore((state) => state.setExportSettings);
  const settings = useLibraryStore(
    (state) => state.drafts.find(({ id }) => id === draftId)?.exportSettings,
  );
  const { fileName: storedFileName, ...storedOptions } = settings ?? {};
  // The mode that the user chose last, for any draft, is the default for the others.
  const [defaultMode] = useState(() => readAppState(storage).destinationMode);

  const defaultFileName = `${name} outlined`;
  const [fileName, setFileName] = useState(storedFileName ?? defaultFileName);
  const saveFileName = useEffectEvent(() => {
    const typedName = fileName === defaultFileName || fileName.trim() === '' ? undefined : fileName;
    if (typedName !== storedFileName) setExportSettings(draftId, { fileName: typedName });
  });
  useEffect(() => () => saveFileName(), []);

  function changeOptions(patch: Partial<ExportOptions>): void {
    setExportSettings(draftId, patch);
    if (patch.destinationMode === undefined) return;
    try {
      updateAppState(storage, { destinationMode: patch.destinationMode });
    } catch {
      // The choice still applies to this export, which reports a storage failure itself.
    }
  }

  const options = { ...DEFAULT_EXPORT_OPTIONS, destinationMode: defaultMode, ...storedOptions };
  return { fileName, setFileName, options, changeOptions };
}
