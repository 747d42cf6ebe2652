import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useViewerPdfPath } from '@/hooks/useViewerPdfPath';
import { repairViewerCopy } from '@/services/drafts/viewerCopy';

/** Renders `children` once the open draft's viewer copy, if it has one, is checked and repaired. */
export function ViewerCopyCheck({ children }: { children: ReactElement }): ReactElement {
  const { storage, keepScreenAwake } = useServices();
  const draft = useOpenDraft();
  const hasViewerCopy = useViewerPdfPath() !== draft.storedPdfPath;
  const [isChecking, setIsChecking] = useState(hasViewerCopy);

  const checkViewerCopy = useEffectEvent(() => {
    keepScreenAwake(() => repairViewerCopy(storage, draft))
      // The outline stays usable, and the viewer reports that it cannot load the file.
      .catch((error: unknown) => console.warn(`Cannot repair viewer.pdf of ${draft.id}`, error))
      .finally(() => setIsChecking(false));
  });
  useEffect(() => {
    if (hasViewerCopy) checkViewerCopy();
  }, [hasViewerCopy]);

  return isChecking ? (
    <ActivityIndicator aria-label="Opening" style={styles.indicator} />
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
