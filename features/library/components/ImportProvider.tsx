import type { ReactElement, ReactNode } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { ProgressDialog } from '@/components/modals/ProgressDialog';

import { useFileImport } from '../hooks/useFileImport';
import { ImportControlsContext } from '../hooks/useImportControls';
import { useImportQueue } from '../hooks/useImportQueue';
import { AdjustmentList } from './AdjustmentList';
import { OriginalOutlineSheet } from './OriginalOutlineSheet';

/**
 * Runs the import flow. It wraps the navigator, because another app can send a file while any
 * screen is open, and iOS presents no modal that belongs to a covered screen.
 */
export function ImportProvider({ children }: { children: ReactNode }): ReactElement {
  const fileImport = useFileImport();
  const controls = useImportQueue(fileImport);
  const { content: message, submitAnswer, handleClosed } = fileImport.messagePrompt;
  const confirmLabel = message?.confirmLabel;

  return (
    <ImportControlsContext value={controls}>
      {children}
      <ProgressDialog title="Importing the PDF" task={fileImport.task} />
      <OriginalOutlineSheet prompt={fileImport.outlinePrompt} />
      <Dialog
        isVisible={message !== null}
        title={message?.title ?? ''}
        message={message?.body}
        closeLabel={message?.closeLabel}
        confirm={
          confirmLabel === undefined
            ? undefined
            : { label: confirmLabel, onPress: () => submitAnswer(true) }
        }
        closesOnScrimPress={false}
        onClose={() => submitAnswer(false)}
        onClosed={handleClosed}
      >
        {message?.adjustedEntries && <AdjustmentList entries={message.adjustedEntries} />}
      </Dialog>
    </ImportControlsContext>
  );
}
