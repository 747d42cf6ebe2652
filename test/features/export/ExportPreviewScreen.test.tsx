import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { exportDraft } from '@/services/exports/exportDraft';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressControl, renderApp, typeText, waitForViewer } from '@/test/support/renderApp';
import { seedDraft } from '@/test/support/seedDraft';

const PREVIEW_PDF = /^Preview .+\.pdf$/;
const PREVIEW_CSV = /^Preview .+\.csv$/;

async function openHistory(lines = ['A @1'], options = {}) {
  const services = createFakeServices();
  const { id: draftId } = await seedDraft(services, { lines });
  const records = await exportDraft(services, {
    draftId,
    fileName: 'Book',
    ...options,
  });
  await renderApp({ services });
  await pressControl('Export History');
  return { ...services, ...records };
}

function getTableRows() {
  return screen.getAllByLabelText(/, level \d, page/).map((row) => row.props['aria-label']);
}

describe('the PDF preview', () => {
  it('displays the exported file', async () => {
    const app = await openHistory();

    await pressControl(PREVIEW_PDF);

    await waitForViewer(app);
    expect(app.pageRenderer.getDisplayedPath()).toBe(app.pdfRecord.path);
  });

  it('follows the scrolled page', async () => {
    const app = await openHistory();
    await pressControl(PREVIEW_PDF);
    await waitForViewer(app);

    app.pageRenderer.scrollToPage(7);

    expect(screen.getByLabelText('Go to page')).toHaveDisplayValue('7');
  });

  it('jumps to a typed page', async () => {
    const { pageRenderer } = await openHistory();
    await pressControl(PREVIEW_PDF);

    await typeText('Go to page', '12');
    fireEvent(screen.getByLabelText('Go to page'), 'submitEditing');

    expect(pageRenderer.getDisplayedPage()).toBe(12);
  });

  it('shares the file', async () => {
    const { fileSharer, pdfRecord } = await openHistory();
    await pressControl(PREVIEW_PDF);

    await pressControl('Share');

    expect(fileSharer.shareFile.mock.lastCall[0].path).toBe(pdfRecord.path);
  });

  it('reports a missing file', async () => {
    const { storage, pdfRecord } = await openHistory();
    storage.deletePath(pdfRecord.path);

    await pressControl(PREVIEW_PDF);

    expect(screen.getByText('This file is no longer here')).toBeOnTheScreen();
  });
});

describe('the bookmarks of the PDF preview', () => {
  async function openBookmarks(lines, options) {
    const app = await openHistory(lines, options);
    await pressControl(PREVIEW_PDF);
    await waitForViewer(app);
    await pressControl('Bookmarks');
    return app;
  }

  it('are those of the exported file, not of the draft', async () => {
    await openBookmarks(['A @1', '  B @7'], { addsPageNumbers: true });

    expect(await screen.findByLabelText('B (p. 7), level 2, page 7')).toBeOnTheScreen();
  });

  it('jump to their page', async () => {
    const { pageRenderer } = await openBookmarks(['A @1', 'B @7']);

    await pressControl('B, level 1, page 7');

    await waitFor(() => expect(pageRenderer.getDisplayedPage()).toBe(7));
  });

  it('are replaced by a message if the file has none', async () => {
    await openBookmarks([]);

    expect(await screen.findByText('This PDF has no bookmarks.')).toBeOnTheScreen();
  });

  it('are replaced by a message if the file is damaged', async () => {
    const { storage, pdfRecord } = await openHistory();
    storage.writeFile(pdfRecord.path, new Uint8Array(pdfRecord.size));
    await pressControl(PREVIEW_PDF);

    await pressControl('Bookmarks');

    expect(await screen.findByText(/The bookmarks can’t be read/)).toBeOnTheScreen();
  });
});

describe('the CSV preview', () => {
  it('has a row for each item', async () => {
    await openHistory(['Tides, "spring" @2', '  潮汐 @3']);

    await pressControl(PREVIEW_CSV);

    expect(getTableRows()).toEqual([
      'Tides, "spring", level 1, page 2',
      '潮汐, level 2, page 3, in Tides, "spring"',
    ]);
  });

  it('removes the prefix that protects spreadsheets from formulas', async () => {
    await openHistory(['=SUM(A1) @2', "  'Tis @3"]);

    await pressControl(PREVIEW_CSV);

    expect(getTableRows()).toEqual([
      '=SUM(A1), level 1, page 2',
      "'Tis, level 2, page 3, in =SUM(A1)",
    ]);
  });

  it('mounts only the rows near the viewport', async () => {
    await openHistory(Array.from({ length: 2000 }, (_, index) => `Item ${index} @1`));

    await pressControl(PREVIEW_CSV);

    expect(getTableRows().length).toBeLessThan(100);
  });

  it('says when the outline was empty', async () => {
    await openHistory([]);

    await pressControl(PREVIEW_CSV);

    expect(screen.getByText('No rows. The outline was empty.')).toBeOnTheScreen();
  });

  it('reports an unreadable file', async () => {
    const { storage, csvRecord } = await openHistory();
    storage.writeFile(csvRecord.path, new Uint8Array(csvRecord.size).fill(0xff));

    await pressControl(PREVIEW_CSV);

    expect(screen.getByText('This file can’t be read')).toBeOnTheScreen();
  });
});
