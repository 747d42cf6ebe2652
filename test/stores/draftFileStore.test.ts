import { readPastedText } from '@/services/drafts/pastedText';
import { createStores } from '@/stores/createStores';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { seedDraft } from '@/test/support/seedDraft';

/** Types a list in one draft on a full disk, then opens another draft and frees the disk. */
async function leaveUnsavedText() {
  const services = { storage: createFakeStorage(), createId: createSequentialId };
  const [draft, otherDraft] = [await seedDraft(services), await seedDraft(services)];
  const stores = createStores(services);
  stores.editorActions.openDraft(draft.id);
  services.storage.injectFault('diskFull');
  stores.listText.getState().setValue('Seas 1');
  stores.listText.getState().flushChanges();
  stores.listText.getState().cancelScheduledSave();
  stores.editorActions.openDraft(otherDraft.id);
  services.storage.clearFault();
  return { ...services, ...stores, draft };
}

describe('an unsaved value', () => {
  it('does not appear in another draft', async () => {
    const { listText } = await leaveUnsavedText();

    expect(listText.getState().value).toBe('');
  });

  it('is there again when its draft is reopened', async () => {
    const { listText, editorActions, draft } = await leaveUnsavedText();

    editorActions.openDraft(draft.id);

    expect(listText.getState().value).toBe('Seas 1');
  });

  it('is saved to its own draft by a retry', async () => {
    const { listText, storage, draft } = await leaveUnsavedText();

    listText.getState().flushChanges();

    expect(readPastedText(storage, draft.id).value).toBe('Seas 1');
  });

  it('does not recreate a deleted draft', async () => {
    const { listText, library, storage, draft } = await leaveUnsavedText();
    library.getState().deleteDraft(draft.id, { deleteExports: true });

    listText.getState().flushChanges();

    expect(storage.listFiles(`drafts/${draft.id}`)).toEqual([]);
  });
});
