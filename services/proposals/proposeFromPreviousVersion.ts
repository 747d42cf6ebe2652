import { mapInSlices } from '@/core/collections';
import { getPageNumber, type Target } from '@/core/outline/bookmark';
import { buildOutline } from '@/core/outline/buildOutline';
import { createSourceEntry, SOURCE_GROUP } from '@/core/proposal/sourceEntries';
import type { OutlineProposal } from '@/core/proposal/types';
import { Task, type TaskOptions } from '@/core/Task';

import { readItems } from '../drafts/draftRepository';
import type { Draft } from '../drafts/draftSchema';
import type { FileStorage } from '../types';

/** Proposes the outline of `previousDraftId` for `draft`, whose PDF is another version. */
export async function proposeFromPreviousVersion(
  storage: FileStorage,
  _draft: Draft,
  previousDraftId: string,
  options: TaskOptions,
): Promise<OutlineProposal> {
  const outline = buildOutline(readItems(storage, previousDraftId));
  return {
    source: { kind: 'previousVersion' },
    skippedLines: [],
    groups: [SOURCE_GROUP],
    entries: await mapInSlices(outline, new Task(options), (node, index) => {
      const pageNumber = getPageNumber(node);
      const guess = { pageNumber, printedPage: pageNumber, basis: 'estimate' } as const;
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
