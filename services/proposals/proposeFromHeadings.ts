import { detectOutline } from '@/core/detection/detectOutline';
import type { DetectedHeadings } from '@/core/detection/groupTypes';
import type { GroupedEntries, OutlineProposal } from '@/core/proposal/types';
import { Task, type TaskOptions } from '@/core/Task';
import { findBestMatch, toKeyedTitle } from '@/core/titles/titleMatching';

import type { Draft } from '../drafts/draftSchema';
import { withDraftText } from '../drafts/draftText';
import type { FileStorage } from '../types';

export interface HeadingExample {
  pageNumber: number;
  title: string;
}

/** Proposes the headings of the draft's PDF. Resolves to null if the PDF has no text. */
export async function proposeFromHeadings(
  storage: FileStorage,
  draft: Draft,
  options: TaskOptions,
): Promise<OutlineProposal | null> {
  const task = new Task(options);
  const { hasText, entries } = await withDraftText(storage, draft, task, (text) =>
    detectOutline(text, task),
  );
  if (!hasText) return null;
  const detected: DetectedHeadings = {
    groups: [
      { id: 'selected', description: { kind: 'contents' }, isSelected: true },
      { id: 'offered', description: { kind: 'pageTitles' }, isSelected: false },
    ],
    headings: entries.map((entry, order) => ({
      ...entry,
      order,
      groupId: entry.isPreselected ? 'selected' : 'offered',
      rank: entry.level,
      isTitleOnPage: !entry.needsReview,
    })),
  };
  return { source: { kind: 'detection' }, skippedLines: [], ...toGroupedEntries(detected) };
}

/** Finds the group of the line most similar to `example`. Resolves to null if no line is similar. */
export async function findSimilarEntries(
  storage: FileStorage,
  draft: Draft,
  example: HeadingExample,
  options: TaskOptions,
): Promise<GroupedEntries | null> {
  const proposal = await proposeFromHeadings(storage, draft, options);
  if (proposal === null) return null;
  const candidates = proposal.entries
    .filter(({ guess }) => guess.pageNumber === example.pageNumber)
    .map(({ title, groupId }) => ({ ...toKeyedTitle(title), groupId }));
  const match = findBestMatch(toKeyedTitle(example.title), candidates);
  if (match === undefined) return null;
  return {
    groups: proposal.groups.filter(({ id }) => id === match.groupId),
    entries: proposal.entries.filter(({ groupId }) => groupId === match.groupId),
  };
}

function toGroupedEntries({ groups, headings }: DetectedHeadings): GroupedEntries {
  return {
    groups,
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
