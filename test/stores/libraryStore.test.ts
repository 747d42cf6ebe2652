import { readDraft } from '@/services/drafts/draftRepository';

import { openEditorStore } from './editor/openEditorStore';

describe('setExportSettings', () => {
  it('stores each setting beside the earlier ones, without changing the edit time', async () => {
    const { storage, stores, draft } = await openEditorStore(['A']);
    const { setExportSettings } = stores.library.getState();

    setExportSettings(draft.id, { destinationMode: 'keepZoom' });
    setExportSettings(draft.id, { showsOutlineOnOpen: true });

    expect(readDraft(storage, draft.id)).toEqual({
      ...draft,
      exportSettings: { destinationMode: 'keepZoom', showsOutlineOnOpen: true },
    });
  });

  it('stores a setting that was set on a full disk with the next autosave', async () => {
    const { storage, stores, draft, actions, setFirstTitle } = await openEditorStore(['A']);
    storage.injectFault('diskFull');
    stores.library.getState().setExportSettings(draft.id, { addsPageNumbers: true });
    storage.clearFault();

    setFirstTitle('B');
    actions.flushChanges();

    expect(readDraft(storage, draft.id).exportSettings).toEqual({ addsPageNumbers: true });
  });
});
