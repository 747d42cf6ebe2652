import { screen } from '@testing-library/react-native';

import {
  getOutlineRows,
  pressControl,
  relaunchApp,
  renderEditor,
  typeText,
  waitForViewer,
} from '@/test/support/renderApp';

import { exportFromEditor } from './exportFromEditor';

test('9. After a force quit, the draft reopens with its edits and its last page', async () => {
  const services = await renderEditor({ lines: ['A @1'] });
  services.pageRenderer.scrollToPage(17);
  await pressControl('Edit A');
  await typeText('Title', 'Edited');
  await screen.findByText('40 pages · Saved');

  const relaunched = await relaunchApp(services);

  await waitForViewer(relaunched);
  expect(getOutlineRows()).toEqual(['Edited @1']);
  expect(relaunched.pageRenderer.getDisplayedPage()).toBe(17);
});

test('10. A renamed draft is deleted with its exports', async () => {
  const { storage } = await renderEditor({ lines: ['A @1'] });
  await exportFromEditor(storage);
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Options for Book');
  await pressControl('Rename');
  await typeText('Document name', 'Atlas');
  await pressControl('Save');

  await pressControl('Options for Atlas');
  await pressControl('Delete');
  await screen.findByText('Delete “Atlas”?');
  await pressControl('Delete');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(storage.listFiles()).toEqual(['appState.json']);
});
