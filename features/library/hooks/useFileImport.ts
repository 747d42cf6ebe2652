import { LARGE_FILE_BYTES } from '@/core/limits';
import { useServices } from '@/hooks/useServices';
import { useLibraryStore } from '@/hooks/useStores';
import { useTask, type TaskController } from '@/hooks/useTask';
import type { Draft } from '@/services/drafts/draftSchema';
import { importPdf } from '@/services/drafts/importPdf';
import { saveDraftEntries } from '@/services/drafts/saveDraftEntries';
import type { OriginalOutline } from '@/services/drafts/sourcePdf';
import type { ExternalFile } from '@/services/types';

import {
  describeAdjustments,
  describeLargeFile,
  ITEM_LIMIT_MESSAGE,
  OUTLINE_NOT_CLEARED_MESSAGE,
  OUTLINE_NOT_SAVED_MESSAGE,
  type ImportMessage,
} from '../importMessages';
import { usePrompt, type Prompt } from './usePrompt';

export interface FileImport {
  task: TaskController;
  messagePrompt: Prompt<ImportMessage>;
  /** Accepting it starts from the existing outline. */
  outlinePrompt: Prompt<{ draftName: string; itemCount: number }>;
  /** Resolves to null if the user declines or cancels. Always releases `file`. */
  importFile: (file: ExternalFile) => Promise<Draft | null>;
}

/** The steps that turn one file into a draft, with the questions between them. */
export function useFileImport(): FileImport {
  const services = useServices();
  const upsertDraft = useLibraryStore((state) => state.upsertDraft);
  const task = useTask();
  const messagePrompt: FileImport['messagePrompt'] = usePrompt();
  const outlinePrompt: FileImport['outlinePrompt'] = usePrompt();

  async function confirmFileSize({ name, size }: ExternalFile): Promise<boolean> {
    if (size === null || size <= LARGE_FILE_BYTES) return true;
    return messagePrompt.requestAnswer(describeLargeFile(name, size));
  }

  async function clearOutline(draft: Draft): Promise<void> {
    try {
      upsertDraft(saveDraftEntries(services, draft, []));
    } catch {
      await messagePrompt.requestAnswer(OUTLINE_NOT_CLEARED_MESSAGE);
    }
  }

  async function offerOriginalOutline(draft: Draft, outline: OriginalOutline): Promise<void> {
    const { entries, adjustedCount } = outline;
    const offer = { draftName: draft.name, itemCount: entries.length };
    if (!(await outlinePrompt.requestAnswer(offer))) return clearOutline(draft);
    try {
      upsertDraft(saveDraftEntries(services, draft, entries));
    } catch {
      await messagePrompt.requestAnswer(OUTLINE_NOT_SAVED_MESSAGE);
      return;
    }
    if (adjustedCount > 0) await messagePrompt.requestAnswer(describeAdjustments(adjustedCount));
  }

  async function importFile(file: ExternalFile): Promise<Draft | null> {
    if (!(await confirmFileSize(file))) {
      file.release();
      return null;
    }
    const outcome = await task.runTask((options) => importPdf(services, file, options));
    if (outcome.status === 'cancelled') return null;
    if (outcome.status === 'failed') throw outcome.error;

    const { draft, originalOutline } = outcome.value;
    upsertDraft(draft);
    if (originalOutline.exceedsItemLimit) await messagePrompt.requestAnswer(ITEM_LIMIT_MESSAGE);
    if (originalOutline.entries.length > 0) await offerOriginalOutline(draft, originalOutline);
    return draft;
  }

  return { task, messagePrompt, outlinePrompt, importFile };
}
