import { screen, waitFor } from '@testing-library/react-native';

import { formatCsvChunks } from '@/core/outline/formatCsv';
import { readPastedText } from '@/services/drafts/pastedText';

import { buildEntries } from '../../support/outlineLines';
import {
  pressControl,
  pressControls,
  relaunchApp,
  renderEditor,
  typeText,
} from '../../support/renderApp';
import { buildBookPdf, pauseTasks, readSavedOutline, reviewList } from './reviewSupport';

async function openPasteScreen() {
  const app = await renderEditor();
  await pressControl('Paste or import a list');
  return app;
}

async function pasteText({ clipboard }, text) {
  await clipboard.writeText(text);
  await pressControl('Paste');
}

async function chooseFile({ storage, filePicker }, bytes, overrides = {}) {
  const file = { ...storage.createExternalFile('list.csv', bytes), ...overrides };
  filePicker.queueFile(file);
  await pressControl('Choose file');
  return file;
}

function getListText() {
  return screen.getByLabelText('Contents list').props.value;
}

describe('the list text', () => {
  it('accumulates pastes across a relaunch', async () => {
    const app = await openPasteScreen();
    await pasteText(app, 'Seas 1');
    await pasteText(app, 'Lakes 9\n');

    const relaunchedApp = await relaunchApp(app);
    await pressControl('Paste or import a list');
    await pasteText(relaunchedApp, 'Ice 20');

    expect(getListText()).toBe('Seas 1\nLakes 9\nIce 20');
  });

  it('explains an empty clipboard', async () => {
    await pasteText(await openPasteScreen(), '');

    expect(await screen.findByText('There is no text to paste')).toBeOnTheScreen();
  });

  it('is kept when it cannot be parsed', async () => {
    await openPasteScreen();
    await typeText('Contents list', 'Seas\nLakes\nIce\n1\n9');

    await pressControl('Continue');

    expect(await screen.findByText('Found 3 titles but 2 page numbers')).toBeOnTheScreen();
    expect(getListText()).toBe('Seas\nLakes\nIce\n1\n9');
  });

  it('can be saved again after the disk was full', async () => {
    const app = await openPasteScreen();
    app.storage.injectFault('diskFull');
    await pasteText(app, 'Seas 1');
    await screen.findByText(/^This text isn’t saved/);
    app.storage.clearFault();

    await pressControl('Retry');

    expect(readPastedText(app.storage, app.draft.id).value).toBe('Seas 1');
  });

  it('can be cleared, and brought back by Undo', async () => {
    await pasteText(await openPasteScreen(), 'Seas 1');

    await pressControl('Clear text');
    expect(getListText()).toBe('');
    await pressControl('Undo: Cleared the list');

    expect(getListText()).toBe('Seas 1');
  });

  it('is cleared once it is in the outline, and can be restored after a relaunch', async () => {
    const app = await renderEditor();
    await reviewList(['Seas 1']);
    await pressControl('Add 1 bookmark');
    await pressControl('Undo');
    await waitFor(() => expect(readSavedOutline(app)).toEqual([]));
    await relaunchApp(app);
    await pressControl('Paste or import a list');
    expect(getListText()).toBe('');

    await pressControl('Restore');

    expect(getListText()).toBe('Seas 1');
  });
});

describe('a picked file', () => {
  it('restores the outline of an exported CSV', async () => {
    const lines = ['Seas, Cold @3', '  =Tides @5'];
    const app = await openPasteScreen();

    await chooseFile(app, Buffer.from([...formatCsvChunks(buildEntries(lines))].join('')));
    await pressControl('Continue');
    await pressControl('Add 2 bookmarks');

    expect(readSavedOutline(app)).toEqual(lines);
  });

  it.each([
    ['Replace', ['Lakes @9', '  Ice @12']],
    ['Add', ['Seas @1', 'Lakes @9', '  Ice @12']],
  ])('offers "%s" if the list has text', async (label, expected) => {
    const app = await openPasteScreen();
    await pasteText(app, 'Seas 1');

    await chooseFile(app, Buffer.from('level,title,page,path\n1,Lakes,9,\n2,Ice,12,Lakes'));
    await pressControls([label, 'Continue', /^Add \d bookmarks/]);

    expect(readSavedOutline(app)).toEqual(expected);
  });

  it('is named in Review', async () => {
    await chooseFile(await openPasteScreen(), Buffer.from('Seas 1'));

    await pressControl('Continue');

    expect(await screen.findByText('From list.csv')).toBeOnTheScreen();
  });

  it('is refused and released if it is not UTF-8', async () => {
    const file = await chooseFile(await openPasteScreen(), Buffer.from('Marées 4', 'latin1'));

    expect(await screen.findByText('This file is not UTF-8 text')).toBeOnTheScreen();
    expect(file.release).toHaveBeenCalled();
  });

  it('is not read if it exceeds the size limit', async () => {
    const overrides = { size: 900_000_000, readBytes: jest.fn() };

    await chooseFile(await openPasteScreen(), Buffer.from('Seas 1'), overrides);

    expect(await screen.findByText('A list can be at most 5 MB')).toBeOnTheScreen();
    expect(overrides.readBytes).not.toHaveBeenCalled();
  });
});

describe('the search for the pages', () => {
  const HEADINGS = { 5: 'Open Seas', 8: 'Deep Lakes', 12: 'Polar Ice' };
  const LINES = ['Open Seas ... 1', 'Deep Lakes ... 4', 'Polar Ice ... 8'];

  async function stopSearchWith(label) {
    const app = await renderEditor({ pdfBytes: await buildBookPdf(14, HEADINGS) });
    await pressControl('Paste or import a list');
    await pasteText(app, LINES.join('\n'));
    const resumeTasks = pauseTasks();
    await pressControl('Continue');
    await pressControl(label);
    await resumeTasks();
  }

  it('finds the offset in the PDF’s text', async () => {
    const app = await renderEditor({ pdfBytes: await buildBookPdf(14, HEADINGS) });

    await reviewList(LINES);
    await pressControl('Add 3 bookmarks');

    expect(readSavedOutline(app)).toEqual(['Open Seas @5', 'Deep Lakes @8', 'Polar Ice @12']);
  });

  it('opens the review with the printed pages when it is skipped', async () => {
    await stopSearchWith('Skip');

    expect(await screen.findByLabelText(/^Open Seas, level 1, page 1,/)).toBeOnTheScreen();
  });

  it('stays on the text when it is cancelled', async () => {
    await stopSearchWith('Cancel');

    expect(
      await screen.findByRole('button', { name: 'Continue', disabled: false }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Review')).toBeNull();
  });
});
