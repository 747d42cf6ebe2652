import { scanDocument } from '@/core/detection/scanDocument';
import { createDocumentWithoutText } from '@/core/pageMapping/locateEntries';
import { mapListPages } from '@/core/pageMapping/mapListPages';
import { buildListProposal, type ListSource } from '@/core/proposal/listProposal';
import type { OutlineProposal } from '@/core/proposal/types';
import { Task, type TaskOptions } from '@/core/Task';

import type { Draft } from '../drafts/draftSchema';
import { withDraftText } from '../drafts/draftText';
import type { FileStorage } from '../types';

/** Proposes a list's entries, on the pages that the PDF's text and page labels indicate. */
export async function proposeFromList(
  storage: FileStorage,
  draft: Draft,
  source: ListSource,
  options: TaskOptions,
): Promise<OutlineProposal> {
  const task = new Task(options);
  const document = await withDraftText(storage, draft, task, (text) => scanDocument(text, task));
  return buildListProposal(source, await mapListPages(source.list, document, task));
}

/** Uses only the PDF's page labels, and the printed numbers if those cannot be read. */
export async function proposeWithoutSearch(
  storage: FileStorage,
  draft: Draft,
  source: ListSource,
): Promise<OutlineProposal> {
  const pageLabels = await withDraftText(storage, draft, new Task(), (text) =>
    Promise.resolve(text.readPageLabels()),
  ).catch(() => null);
  const document = createDocumentWithoutText(draft.pageCount, pageLabels);
  return buildListProposal(source, await mapListPages(source.list, document, new Task()));
}
