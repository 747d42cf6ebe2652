import { screen } from '@testing-library/react-native';

import { pressControl, pressControls, renderEditor } from '../../support/renderApp';
import { buildBookPdf, readSavedOutline, reviewList } from './reviewSupport';

async function reviewFoundList() {
  const headings = { 5: 'Open Seas', 8: 'Deep Lakes', 12: 'Polar Ice' };
  const app = await renderEditor({ pdfBytes: await buildBookPdf(14, headings) });
  await reviewList(['Open Seas ... 1', 'Deep Lakes ... 4', 'Polar Ice ... 8']);
  return app;
}

describe('a list whose titles were found', () => {
  it('moves only the corrected row', async () => {
    const app = await reviewFoundList();

    await pressControls(['Next page', 'Add 3 bookmarks']);

    expect(readSavedOutline(app)).toEqual(['Open Seas @6', 'Deep Lakes @8', 'Polar Ice @12']);
  });

  it('moves the later rows on request', async () => {
    const app = await reviewFoundList();

    await pressControls(['Next page', 'Move 2 later rows too', 'Add 3 bookmarks']);

    expect(readSavedOutline(app)).toEqual(['Open Seas @6', 'Deep Lakes @9', 'Polar Ice @13']);
  });

  it('takes its numbers as PDF pages on request', async () => {
    const app = await reviewFoundList();

    await pressControls(['Review menu', 'These are PDF page numbers']);
    await screen.findByLabelText(/^Open Seas, level 1, page 1,/);
    await pressControl('Add 3 bookmarks');

    expect(readSavedOutline(app)).toEqual(['Open Seas @1', 'Deep Lakes @4', 'Polar Ice @8']);
  });
});
