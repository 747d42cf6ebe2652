import { openEditorStore } from './openEditorStore';

describe('undo and redo', () => {
  it('undoes the keystrokes of one field in one step', async () => {
    const { actions, setFirstTitle, getFirstTitle } = await openEditorStore(['A']);
    for (const title of ['T', 'Ti', 'Tid']) setFirstTitle(title);

    actions.undo();

    expect(getFirstTitle()).toBe('A');
  });

  it('starts a new step after the field loses focus', async () => {
    const { actions, setFirstTitle, getFirstTitle } = await openEditorStore(['A']);
    setFirstTitle('B');
    actions.endUndoGroup();
    setFirstTitle('C');

    actions.undo();

    expect(getFirstTitle()).toBe('B');
  });

  it('keeps the last 50 steps', async () => {
    const { actions, setFirstTitle, getFirstTitle } = await openEditorStore(['0']);
    for (let step = 1; step <= 60; step += 1) {
      setFirstTitle(String(step));
      actions.endUndoGroup();
    }

    for (let step = 1; step <= 60; step += 1) actions.undo();

    expect(getFirstTitle()).toBe('10');
  });

  it('discards the redo steps at a new edit', async () => {
    const { actions, setFirstTitle, getFirstTitle } = await openEditorStore(['A']);
    setFirstTitle('B');
    actions.undo();
    setFirstTitle('C');

    actions.redo();

    expect(getFirstTitle()).toBe('C');
  });

  it('adds no step for an edit that changes nothing', async () => {
    const { setFirstTitle, getState } = await openEditorStore(['A']);

    setFirstTitle('A ');

    expect(getState().undoStack).toEqual([]);
  });

  it('hides an Undo toast when a later edit makes it stale', async () => {
    const { stores, actions, setFirstTitle } = await openEditorStore(['B @2', 'A @1']);
    actions.sortByPage();

    setFirstTitle('C');

    expect(stores.toast.getState().toast).toBeNull();
  });

  it('hides an Undo toast when the draft is loaded again', async () => {
    const { stores, actions, draft } = await openEditorStore(['B @2', 'A @1']);
    actions.sortByPage();

    actions.openDraft(draft.id);

    expect(stores.toast.getState().toast).toBeNull();
  });

  it('closes a search that started after the undone step', async () => {
    const { actions, setFirstTitle, getState } = await openEditorStore(['A', 'Z']);
    setFirstTitle('B');
    actions.setSearchQuery('Z');

    actions.undo();

    expect(getState().searchQuery).toBeNull();
  });
});
