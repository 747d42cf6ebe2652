import { readDraft } from '@/services/drafts/draftRepository';

import { openEditorStore } from './editor/openEditorStore';

describe('setExportOptions', () => {
  it('stores each option beside the earlier ones, without changing the edit time', async () => {
    const { storage, stores, draft } = await openEditorStore(['A']);
    const { setExportOptions } = stores.library.getState();

    setExportOptions(draft.id, { destinationMode: 'keepZoom' });
    setExportOptions(draft.id, { showsBookmarksOnOpen: true });

    expect(readDraft(storage, draft.id)).toEqual({
      ...draft,
      exportOptions: { destinationMode: 'keepZoom', showsBookmarksOnOpen: true },
    });
  });

  it('stores an option that was set on a full disk with the next autosave', async () => {
    const { storage, stores, draft, actions, setFirstTitle } = await openEditorStore(['A']);
    storage.injectFault('diskFull');
    stores.library.getState().setExportOptions(draft.id, { addsPageNumbersToTitles: true });
    storage.clearFault();

    setFirstTitle('B');
    actions.flushChanges();

    expect(readDraft(storage, draft.id).exportOptions).toEqual({ addsPageNumbersToTitles: true });
  });
});
