import { screen } from '@testing-library/react-native';

import {
  getOutlineRows,
  pressControl,
  renderEditor,
  TABLET_WINDOW,
} from '@/test/support/renderApp';

test('3. Add item targets the current page and focuses the title', async () => {
  const { pageRenderer } = await renderEditor({ window: TABLET_WINDOW });
  pageRenderer.scrollToPage(12);

  await pressControl('Add item');

  expect(getOutlineRows()).toEqual(['Untitled @12']);
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
});

test('4. An indented item moves with its new parent', async () => {
  await renderEditor({
    lines: ['A @1', '  A1 @2', '  A2 @3', 'B @4', 'C @5'],
    window: TABLET_WINDOW,
  });

  await pressControl(/^B,/);
  await pressControl('Indent');
  await pressControl(/^A,/);
  await pressControl('Move down');

  expect(getOutlineRows()).toEqual(['C @5', 'A @1', '  A1 @2', '  A2 @3', '  B @4']);
});

test('11. On a phone, tapping an item switches to Pages at its page', async () => {
  const { pageRenderer } = await renderEditor({ lines: ['A @1', 'B @23'] });

  await pressControl(/^B,/);

  expect(screen.getByRole('tab', { name: 'Pages' })).toBeSelected();
  expect(pageRenderer.getDisplayedPage()).toBe(23);
});
