import { createStores } from '@/stores/createStores';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { seedDraft } from '@/test/support/seedDraft';

/** Opens a new draft in new stores, and then switches to fake timers. */
export async function openEditorStore(lines) {
  jest.useRealTimers();
  const services = { storage: createFakeStorage(), createId: createSequentialId };
  const draft = await seedDraft(services, { lines });
  const otherDraft = await seedDraft(services, { name: 'Other' });
  jest.useFakeTimers();
  const stores = createStores(services);
  const actions = stores.editorActions;
  actions.openDraft(draft.id);
  return {
    storage: services.storage,
    draft,
    otherDraft,
    stores,
    actions,
    getState: stores.editor.getState,
    getFirstTitle: () => stores.editor.getState().outline[0].title,
    setFirstTitle: (title) => actions.setItemTitle(stores.editor.getState().outline[0].id, title),
  };
}
