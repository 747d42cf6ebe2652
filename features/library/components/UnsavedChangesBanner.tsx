import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';

/** Reports a failed autosave after the user has left the Editor. */
export function UnsavedChangesBanner(): ReactElement | null {
  const { flushChanges } = useEditorActions();
  const draft = useEditorStore((state) => (state.saveStatus === 'failed' ? state.draft : null));
  if (draft === null) return null;
  return (
    <Banner
      tone="error"
      message={`Changes to “${draft.name}” aren’t saved yet. Free up some storage before you close Capitula.`}
      action={{ label: 'Retry', onPress: flushChanges }}
    />
  );
}
