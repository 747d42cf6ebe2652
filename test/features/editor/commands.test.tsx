import { screen } from '@testing-library/react-native';

import {
  getOutlineRows,
  pressControl,
  renderEditor,
  TABLET_WINDOW,
} from '@/test/support/renderApp';

const LINES = ['A @1', '  A1 @2', '  A2 @3', 'B @10'];

async function selectRow(title) {
  await renderEditor({ lines: LINES, window: TABLET_WINDOW });
  await pressControl(new RegExp(`^${title}, level`));
}

describe('the toolbar', () => {
  it.each([
    ['Add item', 'A', ['A @1', '  A1 @2', '  A2 @3', 'Untitled @1', 'B @10']],
    ['Add child', 'B', [...LINES, '  Untitled @10']],
    ['Indent', 'A2', ['A @1', '  A1 @2', '    A2 @3', 'B @10']],
    ['Outdent', 'A2', ['A @1', '  A1 @2', 'A2 @3', 'B @10']],
    ['Move up', 'B', ['B @10', 'A @1', '  A1 @2', '  A2 @3']],
    ['Move down', 'A1', ['A @1', '  A2 @3', '  A1 @2', 'B @10']],
    ['Delete', 'A1', ['A @1', '  A2 @3', 'B @10']],
  ])('applies %s to the selected item %s', async (command, title, expectedRows) => {
    await selectRow(title);

    await pressControl(command);

    expect(getOutlineRows()).toEqual(expectedRows);
  });

  it.each([
    ['Indent', 'A1'],
    ['Outdent', 'A'],
    ['Move up', 'A1'],
    ['Move down', 'B'],
  ])('disables %s for %s', async (command, title) => {
    await selectRow(title);

    expect(screen.getByLabelText(command)).toBeDisabled();
  });

  it('keeps an item with children if its deletion is cancelled', async () => {
    await selectRow('A');
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(getOutlineRows()).toEqual(LINES);
  });

  it('deletes an item with its children after a confirmation', async () => {
    await selectRow('A');
    await pressControl('Delete');
    await screen.findByText('“A” and the 2 items under it will be deleted.');

    await pressControl('Delete items');

    expect(getOutlineRows()).toEqual(['B @10']);
  });

  it('redoes an undone command', async () => {
    await selectRow('B');
    await pressControl('Delete');
    await pressControl('Undo');

    await pressControl('Redo');

    expect(getOutlineRows()).toEqual(LINES.slice(0, 3));
  });

  it('expands a collapsed item that receives the indented item', async () => {
    await selectRow('B');
    await pressControl('Collapse A');

    await pressControl('Indent');

    expect(getOutlineRows()).toContain('  B @10');
  });
});
