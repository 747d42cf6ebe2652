import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { toStoredItems } from '@/core/outline/buildOutline';
import { getValidationState, validateOutline } from '@/core/outline/validateOutline';
import { readDraft, saveDraftWithItems } from '@/services/drafts/draftRepository';
import { importPdf } from '@/services/drafts/importPdf';

import { buildPdf } from '../fixtures/pdfFixtures';
import { buildEntries } from './outlineLines';

/** Imports `pdfBytes` or a blank PDF into a fake storage, and saves `lines` as its outline. */
export async function seedDraft(
  { storage, createId },
  { name = 'Book', pageCount = 40, lines = [], pdfBytes = undefined } = {},
) {
  const bytes = pdfBytes ?? (await buildPdf({ pageCount }));
  const file = storage.createExternalFile(`${name}.pdf`, bytes);
  const { draft } = await importPdf({ storage, createId }, file, {});
  const outline = buildItemsFromEntries(buildEntries(lines), draft.id, createId);
  const validationState = getValidationState(validateOutline(outline, draft.pageCount));
  saveDraftWithItems(storage, { ...draft, validationState }, toStoredItems(outline));
  return readDraft(storage, draft.id);
}
