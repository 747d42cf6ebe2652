import { getDraftFilePath } from '@/services/drafts/draftPaths';
import { readDraft, readItems } from '@/services/drafts/draftRepository';

import { openEditorStore } from './openEditorStore';

async function openWithFailedSave() {
  const editor = await openEditorStore(['A']);
  editor.storage.injectFault('diskFull');
  editor.setFirstTitle('Unsaved');
  jest.advanceTimersByTime(500);
  return editor;
}

describe('autosave', () => {
  it('does not save before 500 ms', async () => {
    const { storage, draft, setFirstTitle } = await openEditorStore(['A']);
    setFirstTitle('B');

    jest.advanceTimersByTime(499);

    expect(readItems(storage, draft.id)[0].title).toBe('A');
  });

  it('saves 500 ms after the first change, although later changes follow', async () => {
    const { storage, draft, setFirstTitle } = await openEditorStore(['A']);
    setFirstTitle('B');
    jest.advanceTimersByTime(400);
    setFirstTitle('C');

    jest.advanceTimersByTime(100);

    expect(readItems(storage, draft.id)[0].title).toBe('C');
  });

  it('updates the Library summary', async () => {
    const { stores, actions } = await openEditorStore(['A']);
    actions.addItem();

    actions.flushChanges();

    expect(stores.library.getState().drafts[0]).toMatchObject({
      itemCount: 2,
      validationState: 'errors',
    });
  });

  it('saves the viewed page without changing the edit time', async () => {
    const { storage, draft, actions } = await openEditorStore(['A']);
    actions.setCurrentPage(17);

    jest.advanceTimersByTime(500);

    expect(readDraft(storage, draft.id)).toEqual({ ...draft, lastViewedPage: 17 });
  });
});

describe('a failed autosave', () => {
  it('stays visible through later edits', async () => {
    const { setFirstTitle, getState } = await openWithFailedSave();

    setFirstTitle('Later');

    expect(getState().saveStatus).toBe('failed');
  });

  it('is retried', async () => {
    const { storage, draft } = await openWithFailedSave();
    storage.clearFault();

    jest.runOnlyPendingTimers();

    expect(readItems(storage, draft.id)[0].title).toBe('Unsaved');
  });

  it('keeps its edits when the draft is opened again', async () => {
    const { actions, draft, getFirstTitle } = await openWithFailedSave();

    actions.openDraft(draft.id);

    expect(getFirstTitle()).toBe('Unsaved');
  });

  it('prevents another draft from replacing its edits', async () => {
    const { actions, draft, otherDraft, getState } = await openWithFailedSave();

    actions.openDraft(otherDraft.id);

    expect(getState().draft.id).toBe(draft.id);
    expect(getState().openError.summary).toBe('Changes to “Book” aren’t saved yet');
  });

  it('does not revert a rename when it is retried', async () => {
    const { storage, stores, draft } = await openWithFailedSave();
    storage.clearFault();
    stores.library.getState().renameDraft(draft.id, 'Renamed');

    jest.runOnlyPendingTimers();

    expect(readDraft(storage, draft.id).name).toBe('Renamed');
  });

  it('is not reported as saved after a read error during another draft’s deletion', async () => {
    const { storage, stores, draft, otherDraft, getState } = await openWithFailedSave();
    storage.failNextRead(getDraftFilePath(draft.id));
    stores.library.getState().deleteDraft(otherDraft.id, { deleteExports: true });

    jest.runOnlyPendingTimers();

    expect(getState().saveStatus).toBe('failed');
  });

  it('does not recreate a deleted draft when it is retried', async () => {
    const { storage, stores, draft } = await openWithFailedSave();
    storage.clearFault();
    stores.library.getState().deleteDraft(draft.id, { deleteExports: true });

    jest.runOnlyPendingTimers();

    expect(storage.listFiles(`drafts/${draft.id}`)).toEqual([]);
  });
});
