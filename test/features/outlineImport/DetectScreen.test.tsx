import { screen, waitFor } from '@testing-library/react-native';

import { listExports } from '@/services/exports/exportRepository';

import { buildTextPdf } from '../../fixtures/textPdf';
import { readOutlineWithPdfJs } from '../../support/readWithPdfJs';
import { pressControl, renderApp, renderEditor } from '../../support/renderApp';
import { buildBookPdf, pauseTasks, readSavedOutline } from './reviewSupport';

const HEADINGS = { 3: '1 Open Seas', 6: '2 Deep Lakes', 10: '3 Polar Ice' };

describe('DetectScreen', () => {
  it('takes a book from import to an exported outline in five taps', async () => {
    const { storage, filePicker } = await renderApp();
    filePicker.queueFile(storage.createExternalFile('Water.pdf', await buildBookPdf(12, HEADINGS)));

    await pressControl('Import PDF');
    await pressControl('Find chapters for me');
    await pressControl('Add 3 bookmarks');
    await pressControl('Export');
    await pressControl('Export PDF and CSV');
    await screen.findByLabelText(/^Share .*\.pdf$/);

    const { path } = listExports(storage).records.find((record) => record.kind === 'pdf');
    expect(readOutlineWithPdfJs(storage.readFile(path))).toMatchObject([
      { level: 1, title: '1 Open Seas', pageNumber: 3 },
      { level: 1, title: '2 Deep Lakes', pageNumber: 6 },
      { level: 1, title: '3 Polar Ice', pageNumber: 10 },
    ]);
  });

  it('moves only the detected heading that the user corrects', async () => {
    const app = await renderEditor({ pdfBytes: await buildBookPdf(12, HEADINGS) });
    await pressControl('Find chapters for me');

    await pressControl('Previous page');
    expect(screen.getByText('Only this row moves.')).toBeOnTheScreen();
    await pressControl('Add 3 bookmarks');

    expect(readSavedOutline(app)).toEqual(['1 Open Seas @2', '2 Deep Lakes @6', '3 Polar Ice @10']);
  });

  it('offers to paste a list for a scan without text', async () => {
    await renderEditor({ pdfBytes: await buildTextPdf([[], [], []]) });
    await pressControl('Find chapters for me');
    expect(await screen.findByText('This PDF has no text')).toBeOnTheScreen();

    await pressControl('Type or paste a list');

    expect(await screen.findByLabelText('Contents list')).toBeOnTheScreen();
  });

  it('explains a scan whose only text is a watermark as a scan', async () => {
    const pages = Array(8).fill([{ text: 'Scanned with a trial version', y: 760 }]);
    await renderEditor({ pdfBytes: await buildTextPdf(pages) });

    await pressControl('Find chapters for me');

    expect(await screen.findByText('This PDF has no text')).toBeOnTheScreen();
  });

  it('ticks nothing if the text has no headings', async () => {
    await renderEditor({ pdfBytes: await buildBookPdf(6, {}) });

    await pressControl('Find chapters for me');

    expect(await screen.findByText('No chapters found')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Add \d+ bookmark/)).toBeNull();
  });

  it('shows progress by page, and closes the PDF on Cancel', async () => {
    const app = await renderEditor({ pdfBytes: await buildBookPdf(12, HEADINGS) });
    const resumeTasks = pauseTasks();
    await pressControl('Find chapters for me');
    expect(await screen.findByText(/^Reading page \d+ of 12$/)).toBeOnTheScreen();

    await pressControl('Cancel');
    await resumeTasks();

    await waitFor(() => expect(app.storage.getOpenHandleCount()).toBe(0));
    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
    expect(readSavedOutline(app)).toEqual([]);
  });
});
