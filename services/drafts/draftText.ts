import { omitLineNumbers } from '@/core/pageText/omitLineNumbers';
import { openDocumentText } from '@/core/pdf/text/openDocumentText';
import type { DocumentText } from '@/core/pdf/text/types';
import type { Task } from '@/core/Task';

import type { FileStorage } from '../types';
import type { Draft } from './draftSchema';
import { withSourcePdf } from './sourcePdf';

/** Calls `read` with the text of the draft's PDF, and closes the file when it settles. */
export function withDraftText<T>(
  storage: FileStorage,
  draft: Draft,
  task: Task,
  read: (text: DocumentText) => Promise<T>,
): Promise<T> {
  return withSourcePdf(storage, draft, task, async ({ reader, pageRefs }) =>
    read(omitLineNumbers(await openDocumentText(reader, pageRefs, task))),
  );
}
