import { screen } from '@testing-library/react-native';

import { getOutlineRows, pressControl, renderEditor, tapControl } from '@/test/support/renderApp';

const SECOND_TAP = { delayMs: 200 };

async function editLastItem() {
  await renderEditor({ lines: ['A @1', 'B @1', 'C @5'] });
  await pressControl('Edit C');
}

describe('a double tap', () => {
  it('on Add adds one bookmark', async () => {
    await renderEditor();

    await tapControl('Add item');
    await tapControl('Add item', SECOND_TAP);

    expect(getOutlineRows()).toEqual(['Untitled @1']);
  });

  it('on a fix does not run the fix that moves under the finger', async () => {
    await renderEditor({ lines: ['@1', 'A @2', 'A @2'] });
    await pressControl(/^Validate/);

    await tapControl('Remove untitled bookmarks');
    await tapControl('Remove exact repeats', SECOND_TAP);

    expect(screen.getByText('Repeated title')).toBeOnTheScreen();
  });

  it.each([
    ['Next page', ['A @1', 'B @1', 'C @7']],
    ['Move up', ['C @5', 'A @1', 'B @1']],
  ])('on %s acts twice', async (label, expectedRows) => {
    await editLastItem();

    await tapControl(label);
    await tapControl(label, SECOND_TAP);

    expect(getOutlineRows()).toEqual(expectedRows);
  });
});

it('a fast tap on a control elsewhere is a separate press', async () => {
  await editLastItem();

  await tapControl('Next page');
  await tapControl('Delete', { ...SECOND_TAP, pageY: 48 });

  expect(getOutlineRows()).toEqual(['A @1', 'B @1']);
});
