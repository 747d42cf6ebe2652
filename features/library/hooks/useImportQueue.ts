import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { ExternalFile } from '@/services/types';
import type { RootStackParamList } from '@/types/navigation';

import { describeFailure, describeInterruption } from '../importMessages';
import type { FileImport } from './useFileImport';
import type { ImportControls } from './useImportControls';

/** Leaving one of these routes cancels its task or discards its input. */
const ROUTES_WITH_UNSAVED_WORK: (keyof RootStackParamList)[] = [
  'PasteList',
  'Detect',
  'Review',
  'Export',
];

/** Imports picked files and files from other apps one at a time, and opens each in the Editor. */
export function useImportQueue({ importFile, messagePrompt }: FileImport): ImportControls {
  const navigation = useNavigation();
  const { filePicker, incomingFiles } = useServices();
  const { modalQueue } = useStores();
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

  function openEditor(draftId: string): void {
    navigation.dispatch(StackActions.popTo('Library'));
    navigation.dispatch(StackActions.push('Editor', { draftId }));
  }

  function hasWorkInProgress(): boolean {
    const routes = navigation.getState()?.routes ?? [];
    return (
      modalQueue.getState().modalIds.length > 0 ||
      ROUTES_WITH_UNSAVED_WORK.some((name) => routes.some((route) => route.name === name))
    );
  }

  function startImport(): void {
    enqueueJob(async () => {
      const file = await filePicker.pickPdf();
      const draft = file && (await importFile(file));
      if (draft !== null) openEditor(draft.id);
    });
  }

  const handleIncomingFile = useEffectEvent((file: ExternalFile) => {
    const isInterruption = hasWorkInProgress();
    enqueueJob(async () => {
      const draft = await importFile(file);
      if (draft === null) return;
      const shouldOpen =
        !isInterruption || (await messagePrompt.requestAnswer(describeInterruption(draft.name)));
      if (shouldOpen) openEditor(draft.id);
    });
  });
  const handleIncomingError = useEffectEvent((error: unknown) => {
    enqueueJob(() => showFailure(error));
  });
  useEffect(
    () => incomingFiles.subscribe(handleIncomingFile, handleIncomingError),
    [incomingFiles],
  );

  return { isImporting: jobCount > 0, startImport };
}
