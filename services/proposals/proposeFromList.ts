import { locateParsedEntries } from '@/core/detection/locateParsedEntries';
import type { ParsedOutline } from '@/core/outlineText/types';
import { guessPages, type PageEvidence } from '@/core/pageMapping/guessPages';
import type { OutlineProposal } from '@/core/proposal/types';
import { Task, type TaskOptions } from '@/core/Task';

import type { Draft } from '../drafts/draftSchema';
import { withDraftText } from '../drafts/draftText';
import type { FileStorage } from '../types';

/** Proposes the entries of `list`, on the pages that the PDF's text and page labels indicate. */
export async function proposeFromList(
  storage: FileStorage,
  draft: Draft,
  list: ParsedOutline,
  options: TaskOptions,
): Promise<OutlineProposal> {
  const task = new Task(options);
  const evidence: PageEvidence = list.hasPhysicalPages
    ? { hasPhysicalPages: true }
    : await withDraftText(storage, draft, task, async (text) => ({
        pageLabels: text.readPageLabels(),
        locations: await locateParsedEntries(text, list.entries, task),
      }));
  return {
    source: { kind: 'list' },
    skippedLines: list.skippedLines,
    groups: [{ id: 'source', description: { kind: 'source' }, isSelected: true }],
    entries: guessPages(list.entries, evidence).map(({ level, title, ...guess }, order) => ({
      order,
      groupId: 'source',
      rank: level,
      title,
      guess,
    })),
  };
}
