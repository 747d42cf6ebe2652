import { useLayoutEffect, type ReactElement } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { DamagedDraftError } from '@/services/drafts/draftErrors';
import type { RouteProps } from '@/types/navigation';

import { DamagedOutline } from '../components/DamagedOutline';
import { EditorLayout } from '../components/EditorLayout';
import { ViewerCopyCheck } from '../components/ViewerCopyCheck';

export function EditorScreen({ route, navigation }: RouteProps<'Editor'>): ReactElement | null {
  const { draftId } = route.params;
  const { openDraft, flushChanges } = useEditorActions();
  const isOpen = useEditorStore((state) => state.draft?.id === draftId);
  const openError = useEditorStore((state) => state.openError);

  useLayoutEffect(() => {
    openDraft(draftId);
    return () => {
      flushChanges();
    };
  }, [draftId, openDraft, flushChanges]);

  if (openError !== null) {
    return (
      <Screen header={<ScreenHeader title="Editor" onBack={() => navigation.goBack()} />}>
        {openError instanceof DamagedDraftError ? (
          <DamagedOutline draftId={draftId} />
        ) : (
          <ErrorState error={openError} onRetry={() => openDraft(draftId)} />
        )}
      </Screen>
    );
  }
  if (!isOpen) return null;
  return (
    <ViewerCopyCheck key={draftId}>
      <EditorLayout />
    </ViewerCopyCheck>
  );
}
