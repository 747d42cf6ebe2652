import { mapInSlices } from '@/core/collections';
import { getPageNumber, getPagePosition, type Target } from '@/core/outline/bookmark';
import { buildOutline } from '@/core/outline/buildOutline';
import { matchVersionPages } from '@/core/pageMapping/matchVersionPages';
import { createSourceEntry, SOURCE_GROUP } from '@/core/proposal/sourceEntries';
import type { OutlineProposal } from '@/core/proposal/types';
import { Task, type TaskOptions } from '@/core/Task';

import { readDraft, readItems } from '../drafts/draftRepository';
import type { Draft } from '../drafts/draftSchema';
import { withDraftText } from '../drafts/draftText';
import type { FileStorage } from '../types';

/** Proposes the outline of `previousDraftId` for `draft`, whose PDF is another version. */
export async function proposeFromPreviousVersion(
  storage: FileStorage,
  draft: Draft,
  previousDraftId: string,
  options: TaskOptions,
): Promise<OutlineProposal> {
  const outline = buildOutline(readItems(storage, previousDraftId));
  const bookmarks = outline.map((node) => ({
    title: node.title,
    pageNumber: getPageNumber(node),
    destinationTop: getPagePosition(node)?.top,
  }));
  const task = new Task(options);
  const pages = await withDraftText(storage, readDraft(storage, previousDraftId), task, (oldText) =>
    withDraftText(storage, draft, task, (newText) =>
      matchVersionPages(bookmarks, oldText, newText, task),
    ),
  );
  return {
    source: { kind: 'previousVersion' },
    skippedLines: [],
    groups: [SOURCE_GROUP],
    entries: await mapInSlices(outline, task, (node, index) => {
      const page = pages[index];
      const guess = page && { ...page, printedPage: getPageNumber(node) };
      return createSourceEntry(index, node, guess, {
        ...node,
        target: getPortableTarget(node.target),
      });
    }),
  };
}

/** A position, and any other action than a web link, refer to objects of the previous PDF. */
function getPortableTarget(target: Target): Target {
  return target.kind === 'link' && target.linkKind === 'web'
    ? { kind: 'link', linkKind: 'web', address: target.address }
    : { kind: 'none' };
}
