import { locateParsedEntries } from '@/core/detection/locateParsedEntries';
import { guessPages } from '@/core/pageMapping/guessPages';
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
  const { entries, hasPhysicalPages } = source.list;
  const task = new Task(options);
  const evidence = hasPhysicalPages
    ? { hasPhysicalPages }
    : await withDraftText(storage, draft, task, async (text) => ({
        pageLabels: text.readPageLabels(),
        locations: await locateParsedEntries(text, entries, task),
      }));
  return buildListProposal(source, guessPages(entries, evidence));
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
  return buildListProposal(source, guessPages(source.list.entries, { pageLabels }));
}
