import { screen, waitFor, within } from '@testing-library/react-native';

import { LARGE_FILE_BYTES, MAX_OUTLINE_ITEM_COUNT } from '@/core/limits';
import { pauseCopy } from '@/test/support/pauseCopy';
import { getOutlineRows, pressControl, relaunchApp, renderApp } from '@/test/support/renderApp';

import { createPdfFile, findEditor } from './librarySupport';

// A PDF past the real limit takes several seconds to build.
jest.mock('@/core/limits', () => ({
  ...jest.requireActual('@/core/limits'),
  MAX_OUTLINE_ITEM_COUNT: 20,
}));

async function queuePickedPdf({ lines = [], size = undefined } = {}) {
  const { storage, filePicker } = await renderApp();
  const file = await createPdfFile(storage, { lines });
  filePicker.queueFile({ ...file, size: size ?? file.size });
  return { storage, file };
}

function waitForImportToEnd() {
  return waitFor(() => expect(screen.getByLabelText('Import PDF')).toBeEnabled());
}

describe('the picker', () => {
  it('disables Import while it is open', async () => {
    const { filePicker } = await renderApp();
    filePicker.pickPdf.mockReturnValue(new Promise(() => {}));

    await pressControl('Import PDF');

    expect(screen.getByLabelText('Import PDF')).toBeDisabled();
  });

  it('can be cancelled without a message', async () => {
    await renderApp();

    await pressControl('Import PDF');

    await waitForImportToEnd();
    expect(screen.queryByTestId('modal')).toBeNull();
  });

  it('reports its own failure', async () => {
    const { filePicker } = await renderApp();
    filePicker.pickPdf.mockRejectedValue(new Error('The provider is offline'));

    await pressControl('Import PDF');

    expect(await screen.findByText('Import failed')).toBeOnTheScreen();
  });
});

describe('a file over 500 MB', () => {
  it('is imported after a confirmation', async () => {
    await queuePickedPdf({ size: LARGE_FILE_BYTES + 1 });
    await pressControl('Import PDF');

    await pressControl('Import');

    expect(await findEditor('Atlas')).toBeOnTheScreen();
  });

  it('is released without a copy if the user declines', async () => {
    const { storage, file } = await queuePickedPdf({ size: LARGE_FILE_BYTES + 1 });
    await pressControl('Import PDF');

    await pressControl('Cancel');

    await waitForImportToEnd();
    expect(file.release).toHaveBeenCalledTimes(1);
    expect(storage.listFiles()).toEqual([]);
  });
});

describe('the copy', () => {
  it('shows its progress and leaves no file after Cancel', async () => {
    const { storage } = await queuePickedPdf();
    const resumeCopy = pauseCopy(storage, 'copyExternalFile');
    await pressControl('Import PDF');
    await screen.findByText('Copying the file…');

    await pressControl('Cancel');
    await resumeCopy();

    await waitForImportToEnd();
    expect(storage.listFiles()).toEqual([]);
  });

  it('reports a full disk', async () => {
    const { storage } = await queuePickedPdf();
    storage.injectFault('diskFull');

    await pressControl('Import PDF');

    expect(await screen.findByText('Import failed: not enough storage')).toBeOnTheScreen();
  });
});

describe('a PDF with an outline', () => {
  const lines = ['Tides @2', '  Neap @3'];

  it.each([
    ['Start from existing outline', lines],
    ['Start empty', []],
    ['Close', lines],
  ])('after "%s", opens with the rows %j', async (label, expectedRows) => {
    await queuePickedPdf({ lines });
    await pressControl('Import PDF');

    await pressControl(label);

    await findEditor('Atlas');
    expect(getOutlineRows()).toEqual(expectedRows);
  });

  it('keeps the bookmarks if the app ends at the question', async () => {
    const { storage } = await queuePickedPdf({ lines });
    await pressControl('Import PDF');
    await screen.findByText('This PDF already has 2 bookmarks');

    await relaunchApp({ storage });

    await pressControl(/^Atlas, 9 pages/);
    expect(getOutlineRows()).toEqual(lines);
  });

  it('says so if the empty outline cannot be saved', async () => {
    const { storage } = await queuePickedPdf({ lines });
    await pressControl('Import PDF');
    await screen.findByText('This PDF already has 2 bookmarks');
    storage.injectFault('diskFull');

    await pressControl('Start empty');

    expect(await screen.findByText('The existing bookmarks were kept')).toBeOnTheScreen();
  });

  it('names the item limit and starts empty if the outline exceeds it', async () => {
    await queuePickedPdf({ lines: Array(MAX_OUTLINE_ITEM_COUNT + 1).fill('Item @1') });
    await pressControl('Import PDF');
    await screen.findByText(/up to 20 bookmarks/);

    await pressControl('Start empty');

    expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
  });
});

describe('the adjustments message', () => {
  async function importOutline(lines) {
    await queuePickedPdf({ lines });
    await pressControl('Import PDF');
    await pressControl('Start from existing outline');
    await screen.findByText(/ adjusted$/);
  }

  it('lists the adjusted bookmarks under their reasons, and no other reason', async () => {
    await importOutline(['Heading @none', '  Two\tparts @3', 'Index @9']);

    const texts = within(screen.getByTestId('modal')).getAllByText(/\w/);

    expect(texts.map((text) => text.props.children)).toEqual([
      '2 bookmarks adjusted',
      'Had no page, so it now opens at the first bookmark under it:',
      'Heading',
      'Line breaks or hidden characters taken out of the title:',
      'Two parts',
      'OK',
    ]);
  });

  it('lists the rest of a long group on request', async () => {
    await importOutline([...'ABCDEFG'].map((letter) => `Heading ${letter} @none`));

    await pressControl('Show more (2)');

    expect(screen.getByText('Heading G')).toBeOnTheScreen();
  });
});
