import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { toStoredItems } from '@/core/outline/buildOutline';
import type { OutlineEntry } from '@/core/outline/types';
import { getValidationState, validateOutline } from '@/core/outline/validateOutline';
import type { Services } from '@/services/types';

import { saveDraftWithItems } from './draftRepository';
import type { Draft } from './draftSchema';

/** Saves `entries` as the outline of a draft that is not open, and returns the updated draft. */
export function saveDraftEntries(
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
  draft: Draft,
  entries: readonly OutlineEntry[],
): Draft {
  const outline = buildItemsFromEntries(entries, draft.id, createId);
  const validationState =
    outline.length === 0
      ? 'unchecked'
      : getValidationState(validateOutline(outline, draft.pageCount));
  const updatedDraft: Draft = { ...draft, validationState, itemCount: outline.length };
  saveDraftWithItems(storage, updatedDraft, toStoredItems(outline));
  return updatedDraft;
}
