import { screen } from '@testing-library/react-native';

import { buildEncryptedPdf, buildPdf } from '@/test/fixtures/pdfFixtures';
import { pressControl, renderApp } from '@/test/support/renderApp';

async function importFile(bytes) {
  const { storage, filePicker } = await renderApp();
  filePicker.queueFile(storage.createExternalFile('Atlas.pdf', bytes));
  await pressControl('Import PDF');
  return storage;
}

test('1. A readable PDF becomes a draft and opens in the Editor', async () => {
  await importFile(await buildPdf({ pageCount: 40 }));

  expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByLabelText(/^Atlas, 40 pages, 0 items/)).toBeOnTheScreen();
});

test('2. A locked PDF is rejected and the Library stays empty', async () => {
  const storage = await importFile(await buildEncryptedPdf());

  expect(await screen.findByText('This PDF is locked or unreadable')).toBeOnTheScreen();
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(storage.listFiles()).toEqual([]);
});
