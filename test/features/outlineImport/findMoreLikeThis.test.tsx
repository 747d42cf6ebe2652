import { screen } from '@testing-library/react-native';

import { buildTextPdf } from '../../fixtures/textPdf';
import { getOutlineRows, pressControl, pressControls, renderEditor } from '../../support/renderApp';
import {
  buildBodyText,
  buildIllustratedPdf,
  readSavedOutline,
  relaunchIntoReview,
} from './reviewSupport';

async function pointOutCaption() {
  const app = await renderEditor({ pdfBytes: await buildIllustratedPdf() });
  await pressControls(['Find chapters for me', /^1 of \d group/, 'Point out a missing heading']);
  await pressControls(['Show next page', 'Find more like Figure 1. A wave']);
  await screen.findByText('Review');
  return app;
}

async function findMoreLike(title, lines) {
  await renderEditor({ pdfBytes: await buildIllustratedPdf(), lines });
  await pressControls([`Edit ${title}`, 'Outline menu', 'Find more like this']);
}

describe('from Review', () => {
  it('merges the headings like the chosen line by position', async () => {
    const app = await pointOutCaption();

    await pressControl('Add 9 bookmarks');

    expect(readSavedOutline(app).slice(0, 5)).toEqual([
      '1 Open Seas @1',
      '  Figure 1. A wave @2',
      '  Figure 2. A reef @3',
      '2 Deep Lakes @4',
      '  Figure 3. A shore @5',
    ]);
  });

  it('selects the row of the chosen line', async () => {
    await pointOutCaption();

    expect(await screen.findByLabelText(/^Figure 1. A wave, level/)).toBeSelected();
  });

  it('keeps them across a relaunch', async () => {
    await relaunchIntoReview(await pointOutCaption());

    expect(await screen.findByLabelText('Add 9 bookmarks')).toBeOnTheScreen();
  });
});

describe('from the screen that found no chapters', () => {
  it('opens Review with the headings like the chosen line', async () => {
    const captions = ['Figure 1. A wave', 'Figure 2. A reef', 'Figure 3. A floe'];
    const pages = captions.map((text, index) => [
      ...buildBodyText(index),
      { text, y: 400 + 40 * index },
    ]);
    const app = await renderEditor({ pdfBytes: await buildTextPdf(pages) });

    await pressControls([
      'Find chapters for me',
      'Point out a heading',
      'Find more like Figure 1. A wave',
    ]);
    await pressControl('Add 3 bookmarks');

    expect(readSavedOutline(app)).toEqual(captions.map((text, index) => `${text} @${index + 1}`));
  });
});

describe('from a bookmark in the Editor', () => {
  const LINES = ['2 Deep Lakes @4', 'Index @9'];

  it('merges the others into the outline, without a duplicate', async () => {
    await findMoreLike('2 Deep Lakes', LINES);

    await screen.findByText('Added 2 bookmarks');
    expect(getOutlineRows()).toEqual([
      '1 Open Seas @1',
      '2 Deep Lakes @4',
      '3 Polar Ice @7',
      'Index @9',
    ]);
  });

  it('is one undo step', async () => {
    await findMoreLike('2 Deep Lakes', LINES);

    await pressControl('Undo: Added 2 bookmarks');

    expect(getOutlineRows()).toEqual(LINES);
  });

  it('says so if the outline has them all', async () => {
    await findMoreLike('2 Deep Lakes', ['1 Open Seas @1', '2 Deep Lakes @4', '3 Polar Ice @7']);

    expect(await screen.findByText('No more like this')).toBeOnTheScreen();
  });

  it('says so if the title is not on its page', async () => {
    await findMoreLike('Index', LINES);

    expect(await screen.findByText('This title isn’t on its page')).toBeOnTheScreen();
  });

  it('explains that a scan has no text to search', async () => {
    await renderEditor({ pdfBytes: await buildTextPdf([[], [], []]), lines: ['Seas @2'] });

    await pressControls(['Edit Seas', 'Outline menu', 'Find more like this']);

    expect(await screen.findByText('This PDF has no text')).toBeOnTheScreen();
  });
});
