import { omitLineNumbers } from '@/core/pageText/omitLineNumbers';
import { openDocumentText } from '@/core/pdf/text/openDocumentText';
import type { DocumentText } from '@/core/pdf/text/types';
import type { Task } from '@/core/Task';

import { withStoredText } from '../pageText/withStoredText';
import type { FileStorage } from '../types';
import type { Draft } from './draftSchema';
import { openSourcePdf, withFileReader } from './sourcePdf';

/**
 * Calls `read` with the text of the draft's PDF, without line numbers, and closes the file when it
 * settles. A page is extracted when it is first requested, and comes from storage after that.
 */
export function withDraftText<T>(
  storage: FileStorage,
  draft: Draft,
  task: Task,
  read: (text: DocumentText) => Promise<T>,
): Promise<T> {
  return withFileReader(storage, draft.storedPdfPath, (source) => {
    async function openSourceText(): Promise<DocumentText> {
      const { reader, pageRefs } = await openSourcePdf(storage, draft, source, task);
      return omitLineNumbers(await openDocumentText(reader, pageRefs, task));
    }
    return withStoredText(storage, draft, openSourceText, read);
  });
}
