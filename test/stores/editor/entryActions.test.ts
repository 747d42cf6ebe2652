import { buildEntries, formatTree } from '@/test/support/outlineLines';

import { openEditorStore } from './openEditorStore';

describe.each([
  ['appendEntries', [...'ACBC'], 'Added 2 bookmarks'],
  ['replaceWithEntries', [...'BC'], 'Replaced the outline with 2 bookmarks'],
  ['mergeEntries', [...'ABC'], 'Added 1 bookmark'],
])('%s', (actionName, expectedTitles, expectedMessage) => {
  let editor;

  beforeEach(async () => {
    editor = await openEditorStore(['A @1', 'C @9']);
    editor.actions[actionName](buildEntries(['B @5', 'C @9']));
  });

  it('changes the outline', () => {
    expect(formatTree(editor.getState().outline)).toEqual(expectedTitles);
  });

  it('reports the count', () => {
    expect(editor.stores.toast.getState().toast.message).toBe(expectedMessage);
  });

  it('is one undo step', () => {
    editor.actions.undo();

    expect(formatTree(editor.getState().outline)).toEqual(['A', 'C']);
  });
});
