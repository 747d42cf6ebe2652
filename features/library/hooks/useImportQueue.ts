import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useWaitForModals } from '@/hooks/useWaitForModals';
import type { Draft } from '@/services/drafts/draftSchema';
import { toPendingFile } from '@/services/toPendingFile';
import type { PendingFile } from '@/services/types';
import type { RootStackParamList } from '@/types/navigation';

import { describeFailure, describeInterruption } from '../importMessages';
import type { FileImport, ImportPurpose } from './useFileImport';
import type { ImportControls } from './useImportControls';

/** Leaving one of these routes cancels its task. The other routes save their input. */
const ROUTES_WITH_TASK: (keyof RootStackParamList)[] = [
  'Detect',
  'PickHeading',
  'FindSimilar',
  'NewVersion',
  'Export',
];

/** Imports picked files and files from other apps one at a time, and opens each in the Editor. */
export function useImportQueue({ importFile, messagePrompt }: FileImport): ImportControls {
  const navigation = useNavigation();
  const { filePicker, incomingFiles } = useServices();
  const { modalQueue } = useStores();
  const waitForModals = useWaitForModals();
  const [jobCount, setJobCount] = useState(0);
  const queueRef = useRef<Promise<unknown>>(Promise.resolve());

  function showFailure(error: unknown): Promise<boolean> {
    return messagePrompt.requestAnswer(describeFailure(error));
  }

  function enqueueJob(job: () => Promise<unknown>): void {
    setJobCount((count) => count + 1);
    queueRef.current = queueRef.current
      .then(job)
      .catch(showFailure)
      .then(() => setJobCount((count) => count - 1));
  }

  async function openEditor(draftId: string): Promise<void> {
    await waitForModals();
    navigation.dispatch(StackActions.popTo('Library'));
    navigation.dispatch(StackActions.push('Editor', { draftId }));
  }

  function hasWorkInProgress(): boolean {
    const routes = navigation.getState()?.routes ?? [];
    return (
      modalQueue.getState().modalIds.length > 0 ||
      ROUTES_WITH_TASK.some((name) => routes.some((route) => route.name === name))
    );
  }

  async function importPickedFile(purpose: ImportPurpose): Promise<Draft | null> {
    const file = await filePicker.pickPdf();
    return file && importFile(toPendingFile(file), purpose);
  }

  function startImport(): void {
    enqueueJob(async () => {
      const draft = await importPickedFile('newDocument');
      if (draft !== null) await openEditor(draft.id);
    });
  }

  function startNewVersionImport(previousDraftId: string): void {
    enqueueJob(async () => {
      const draft = await importPickedFile('newVersion');
      if (draft === null) return;
      await openEditor(draft.id);
      navigation.dispatch(StackActions.push('NewVersion', { draftId: draft.id, previousDraftId }));
    });
  }

  const handleIncomingFile = useEffectEvent((file: PendingFile) => {
    const isInterruption = hasWorkInProgress();
    enqueueJob(async () => {
      const draft = await importFile(file, 'newDocument');
      if (draft === null) return;
      const shouldOpen =
        !isInterruption || (await messagePrompt.requestAnswer(describeInterruption(draft.name)));
      if (shouldOpen) await openEditor(draft.id);
    });
  });
  const handleIncomingError = useEffectEvent((error: unknown) => {
    enqueueJob(() => showFailure(error));
  });
  useEffect(
    () => incomingFiles.subscribe(handleIncomingFile, handleIncomingError),
    [incomingFiles],
  );

  return { isImporting: jobCount > 0, startImport, startNewVersionImport };
}
