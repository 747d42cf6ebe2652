import { buildUnlinkedItems } from '@/core/outline/buildItemsFromEntries';
import { appendItems, relinkWithinItemLimit } from '@/core/outline/editItems';
import { mergeItems } from '@/core/outline/mergeItems';
import { replaceItems } from '@/core/outline/replaceItems';
import type { Outline, OutlineEntry } from '@/core/outline/types';
import { formatCount } from '@/utils/formatText';

import type { CommandContext } from './editActions';

type Entries = readonly OutlineEntry[];

/**
 * Commands that put a list of entries into the outline, each as one undo step with a toast. They
 * throw a `UserFacingError` if the outline would exceed the item limit.
 */
export interface EntryActions {
  appendEntries: (entries: Entries) => void;
  /** An entry that matches a replaced item keeps that item's target and style. */
  replaceWithEntries: (entries: Entries) => void;
  /** Inserts the entries that the outline lacks, as `mergeItems` does, and returns their count. */
  mergeEntries: (entries: Entries, exampleId?: string) => number;
  /** Replaces the outline with the PDF's own entries, and keeps nothing of it. */
  restoreEntries: (entries: Entries) => void;
}

export function createEntryActions({ store, applyEdit, createId }: CommandContext): EntryActions {
  function buildNodes(entries: Entries): Outline {
    const { draft } = store.getState();
    if (draft === null) throw new Error('Adding entries requires a prior openDraft call');
    return buildUnlinkedItems(entries, draft.id, createId);
  }

  /** Selects the first new item, and closes whatever would hide it. */
  function applyOutline(newOutline: Outline, toastMessage: string): void {
    const { outline } = store.getState();
    const selectedId = newOutline.find((node, index) => node.id !== outline[index]?.id)?.id;
    if (applyEdit(() => newOutline, { selectedId, toastMessage })) {
      store.setState({ pane: 'outline', searchQuery: null });
    }
  }

  return {
    appendEntries: (entries) =>
      applyOutline(
        appendItems(store.getState().outline, buildNodes(entries)),
        `Added ${formatCount(entries.length, 'bookmark')}`,
      ),

    replaceWithEntries: (entries) =>
      applyOutline(
        replaceItems(store.getState().outline, buildNodes(entries)),
        `Replaced the outline with ${formatCount(entries.length, 'bookmark')}`,
      ),

    mergeEntries: (entries, exampleId) => {
      const { outline } = store.getState();
      const mergedOutline = mergeItems(outline, buildNodes(entries), exampleId ?? null);
      const addedCount = mergedOutline.length - outline.length;
      applyOutline(mergedOutline, `Added ${formatCount(addedCount, 'bookmark')}`);
      return addedCount;
    },

    restoreEntries: (entries) =>
      applyOutline(
        relinkWithinItemLimit(buildNodes(entries)),
        `Restored ${formatCount(entries.length, 'bookmark')}`,
      ),
  };
}
