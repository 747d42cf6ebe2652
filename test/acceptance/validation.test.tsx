import { screen } from '@testing-library/react-native';

import { pressControl, renderEditor, typeText } from '@/test/support/renderApp';

test('5. A page out of range is an error that blocks the export', async () => {
  await renderEditor({ pageCount: 40, lines: ['A @1'] });
  await pressControl('Edit A');

  await typeText('Page number', '41');

  await pressControl('Validate, 1 issue');
  expect(screen.getByText('Page 41 is outside 1–40')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Export');
  expect(screen.getByLabelText('Export PDF and CSV')).toBeDisabled();
});

test('6. Backward order is a warning, and the export runs after a confirmation', async () => {
  const { storage } = await renderEditor({ lines: ['A @10', 'B @5'] });

  await pressControl('Validate, 1 issue');

  expect(screen.getByText('Backward page order')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Export');
  await pressControl('Export PDF and CSV');
  expect(storage.listFiles('exports')).toEqual([]);
  await pressControl('Export anyway');
  expect(await screen.findByLabelText(/^Share .*\.pdf$/)).toBeOnTheScreen();
});
