import { screen } from '@testing-library/react-native';

import { pressControl, pressControls, renderEditor } from '../../support/renderApp';
import { buildBookPdf, readSavedOutline, reviewList } from './reviewSupport';

const UNCONFIRMED_NOTICE = /^These pages couldn’t be confirmed/;

async function reviewListOfBook(lines) {
  const headings = { 5: 'Open Seas', 8: 'Deep Lakes', 12: 'Polar Ice' };
  const app = await renderEditor({ pdfBytes: await buildBookPdf(14, headings) });
  await reviewList(lines);
  return app;
}

function reviewFoundList() {
  return reviewListOfBook(['Open Seas ... 1', 'Deep Lakes ... 4', 'Polar Ice ... 8']);
}

describe('a list whose titles were found', () => {
  it('has no notice about its pages', async () => {
    await reviewFoundList();

    expect(screen.queryByText(UNCONFIRMED_NOTICE)).toBeNull();
  });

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

  it('offers no move of the later rows after a PDF page number is accepted', async () => {
    await reviewListOfBook(['Open Seas ... 4', 'Deep Lakes ... 8', 'Polar Ice ... 12']);

    await pressControls(['Review menu', 'These are PDF page numbers', 'This page is right']);

    expect(screen.getByLabelText('Open Seas, level 1, page 4, set by you')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Move 2 later rows too')).toBeNull();
  });
});

describe('a list of PDF pages whose titles are not in the PDF', () => {
  const LINES = ['level,title,page', '1,Claim,2', '1,Defence,6', '1,Reply,11'];

  it('has one notice, and no flagged row', async () => {
    await reviewListOfBook(LINES);

    expect(screen.getByText(UNCONFIRMED_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Next bookmark to check')).toBeNull();
  });

  it('has the notice if the user says that the numbers are PDF pages', async () => {
    await reviewListOfBook(['Claim 2', 'Defence 6', 'Reply 11']);

    await pressControls(['Review menu', 'These are PDF page numbers']);

    expect(await screen.findByText(UNCONFIRMED_NOTICE)).toBeOnTheScreen();
  });

  it('lets the user dismiss the notice', async () => {
    await reviewListOfBook(LINES);

    await pressControl('OK');

    expect(screen.queryByText(UNCONFIRMED_NOTICE)).toBeNull();
  });
});
