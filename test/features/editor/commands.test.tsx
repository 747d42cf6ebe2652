import { screen } from '@testing-library/react-native';

import {
  getOutlineRows,
  pressControl,
  pressControls,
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
    await screen.findByText('“A” and the 2 bookmarks under it will be deleted.');

    await pressControl('Delete bookmarks');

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

describe('a selected row under a collapsed parent', () => {
  it.each(['Add child', 'Outdent', 'Move down', 'Delete'])('disables %s', async (command) => {
    await selectRow('A1');

    await pressControl('Collapse A');

    expect(screen.getByLabelText(command)).toBeDisabled();
  });
});

describe('adding on a tablet', () => {
  it.each([
    ['the page pane', ['Add item in page order']],
    ['the toolbar after the selection is cleared', ['Clear selection', 'Add item']],
  ])('follows the page order from %s', async (_, labels) => {
    const { pageRenderer } = await renderEditor({ lines: ['Z @40'], window: TABLET_WINDOW });
    await pressControl(/^Z,/);
    pageRenderer.scrollToPage(10);

    await pressControls(labels);

    expect(getOutlineRows()).toEqual(['Untitled @10', 'Z @40']);
  });
});

it('a child gets its parent’s page while the viewer is hidden', async () => {
  await renderEditor({ lines: ['A @14'] });

  await pressControls(['Edit A', 'Add child']);

  expect(getOutlineRows()).toEqual(['A @14', '  Untitled @14']);
});

it('leaving the Editor hides the Undo toast', async () => {
  await selectRow('B');

  await pressControls(['Delete', 'Back']);

  expect(screen.queryByLabelText(/^Undo: /)).toBeNull();
});
