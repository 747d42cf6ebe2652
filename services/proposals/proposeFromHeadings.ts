import { detectHeadings } from '@/core/detection/detectHeadings';
import { findSimilarHeadings } from '@/core/detection/findSimilarHeadings';
import type { DetectedGroup, DetectedHeadings } from '@/core/detection/groupTypes';
import type { DocumentScan } from '@/core/detection/scan/types';
import { scanDocument } from '@/core/detection/scanDocument';
import type { GroupedEntries, OutlineProposal } from '@/core/proposal/types';
import { Task, type TaskOptions } from '@/core/Task';

import type { Draft } from '../drafts/draftSchema';
import { withDraftText } from '../drafts/draftText';
import type { FileStorage } from '../types';

/** Reads every page of the draft's PDF. */
export function scanDraft(
  storage: FileStorage,
  draft: Draft,
  options: TaskOptions,
): Promise<DocumentScan> {
  const task = new Task(options);
  return withDraftText(storage, draft, task, (text) => scanDocument(text, task));
}

/** Proposes the document's headings. Resolves to null if it has no text. */
export async function proposeFromHeadings(
  scan: DocumentScan,
  options: TaskOptions,
): Promise<OutlineProposal | null> {
  if (!scan.hasText) return null;
  const detected = await detectHeadings(scan, new Task(options));
  return { source: { kind: 'detection' }, skippedLines: [], ...toGroupedEntries(detected) };
}

/** Finds the group of the line most similar to `example`. Resolves to null if no line is similar. */
export async function findSimilarEntries(
  scan: DocumentScan,
  example: { pageNumber: number; title: string },
  options: TaskOptions,
): Promise<GroupedEntries | null> {
  const similar = await findSimilarHeadings(scan, example, new Task(options));
  return similar && toGroupedEntries(similar);
}

/** Sorts the groups by the rank of their first heading, so that parents come before children. */
function toGroupedEntries({ groups, headings }: DetectedHeadings): GroupedEntries {
  const getRank = ({ id }: DetectedGroup): number =>
    headings.find(({ groupId }) => groupId === id)?.rank ?? 0;
  return {
    groups: [...groups].sort((first, second) => getRank(first) - getRank(second)),
    entries: headings.map((heading) => ({
      order: heading.order,
      groupId: heading.groupId,
      rank: heading.rank,
      title: heading.title,
      guess: {
        pageNumber: heading.pageNumber,
        destinationTop: heading.destinationTop,
        printedPage: heading.printedPage,
        basis: heading.isTitleOnPage ? 'title' : 'estimate',
      },
    })),
  };
}
