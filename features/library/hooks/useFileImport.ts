import { LARGE_FILE_BYTES } from '@/core/limits';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useTask, type TaskController } from '@/hooks/useTask';
import type { Draft } from '@/services/drafts/draftSchema';
import { importPendingFile } from '@/services/drafts/importPendingFile';
import { saveDraftEntries } from '@/services/drafts/saveDraftEntries';
import type { OriginalOutline } from '@/services/drafts/sourcePdf';
import type { PendingFile } from '@/services/types';

import {
  describeAdjustments,
  describeIdenticalDraft,
  describeLargeFile,
  ITEM_LIMIT_MESSAGE,
  OUTLINE_NOT_CLEARED_MESSAGE,
  type ImportMessage,
} from '../importMessages';
import { usePrompt, type Prompt } from './usePrompt';

/** A new version takes the outline of an earlier draft, so its import asks only about the size. */
export type ImportPurpose = 'newDocument' | 'newVersion';

export interface FileImport {
  task: TaskController;
  messagePrompt: Prompt<ImportMessage>;
  /** Accepting it starts from the existing outline. */
  outlinePrompt: Prompt<{ draftName: string; itemCount: number }>;
  /** Resolves to the draft to open, or to null if the user cancels. Always releases `file`. */
  importFile: (file: PendingFile, purpose: ImportPurpose) => Promise<Draft | null>;
}

/** The steps that turn one file into a draft, with the questions between them. */
export function useFileImport(): FileImport {
  const services = useServices();
  const { library } = useStores();
  const task = useTask();
  const messagePrompt: FileImport['messagePrompt'] = usePrompt();
  const outlinePrompt: FileImport['outlinePrompt'] = usePrompt();

  async function confirmFileSize({ name, size }: PendingFile): Promise<boolean> {
    if (size === null || size <= LARGE_FILE_BYTES) return true;
    return messagePrompt.requestAnswer(describeLargeFile(name, size));
  }

  async function clearOutline(draft: Draft): Promise<void> {
    try {
      library.getState().upsertDraft(saveDraftEntries(services, draft, []));
    } catch {
      await messagePrompt.requestAnswer(OUTLINE_NOT_CLEARED_MESSAGE);
    }
  }

  /** The import has already saved the outline, so a restart during the question keeps it. */
  async function offerOriginalOutline(draft: Draft, outline: OriginalOutline): Promise<void> {
    const { entries, adjustedEntries } = outline;
    const offer = { draftName: draft.name, itemCount: entries.length };
    if (!(await outlinePrompt.requestAnswer(offer))) {
      await clearOutline(draft);
    } else if (adjustedEntries.length > 0) {
      await messagePrompt.requestAnswer(describeAdjustments(adjustedEntries));
    }
  }

  async function importFile(file: PendingFile, purpose: ImportPurpose): Promise<Draft | null> {
    if (!(await confirmFileSize(file))) {
      file.release();
      return null;
    }
    const { drafts, upsertDraft, deleteDraft } = library.getState();
    const outcome = await task.runTask((options) =>
      importPendingFile(services, file, purpose === 'newDocument' ? drafts : [], options),
    );
    if (outcome.status === 'cancelled') return null;
    if (outcome.status === 'failed') throw outcome.error;

    const { draft, originalOutline, identicalDraft } = outcome.value;
    if (
      identicalDraft &&
      (await messagePrompt.requestAnswer(describeIdenticalDraft(identicalDraft)))
    ) {
      deleteDraft(draft.id, { deleteExports: false });
      return identicalDraft;
    }
    upsertDraft(draft);
    if (purpose === 'newVersion') return draft;
    if (originalOutline.exceedsItemLimit) await messagePrompt.requestAnswer(ITEM_LIMIT_MESSAGE);
    if (originalOutline.entries.length > 0) await offerOriginalOutline(draft, originalOutline);
    return draft;
  }

  return { task, messagePrompt, outlinePrompt, importFile };
}
