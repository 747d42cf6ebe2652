import { screen } from '@testing-library/react-native';

import { readSavedReview } from '@/services/proposals/savedReview';

import { emitAppState } from '../../fakes/fakeAppState';
import { buildProposal, RULE_BOOK_ROWS } from '../../support/proposalLines';
import {
  pressControl,
  pressControls,
  relaunchApp,
  renderEditor,
  typeText,
} from '../../support/renderApp';
import {
  buildBookPdf,
  readSavedOutline,
  relaunchIntoReview,
  resumeProposal,
  reviewList,
} from './reviewSupport';

const HEADINGS = { 3: '1 Open Seas', 6: '2 Deep Lakes', 10: '3 Polar Ice' };
const PROPOSAL = buildProposal(RULE_BOOK_ROWS, ['Part']);

async function leaveCorrectedDetection() {
  await renderEditor({ pdfBytes: await buildBookPdf(12, HEADINGS) });
  await pressControls(['Find chapters for me', 'Include 2 Deep Lakes', 'Back']);
}

describe('a relaunch', () => {
  it('keeps the anchors and ticks of a list', async () => {
    const app = await renderEditor();
    await reviewList(['Seas ... 1', 'Lakes ... 9', 'Ice ... 12']);
    await typeText('Page number', '15');
    await pressControl('Include Lakes');

    await relaunchIntoReview(app);
    await pressControl('Add 2 bookmarks');

    expect(readSavedOutline(app)).toEqual(['Seas @15', 'Ice @26']);
  });

  it('keeps the titles and ticks of a detection', async () => {
    const app = await renderEditor({ pdfBytes: await buildBookPdf(12, HEADINGS) });
    await pressControls(['Find chapters for me', 'Include 2 Deep Lakes', 'Edit title']);
    await typeText('Title', 'Oceans');

    await relaunchIntoReview(app);
    await pressControl('Add 2 bookmarks');

    expect(readSavedOutline(app)).toEqual(['Oceans @3', '3 Polar Ice @10']);
  });

  it.each([
    ['added', ['Add 2 bookmarks']],
    ['discarded', ['Review menu', 'Discard this review', 'Discard']],
  ])('does not offer a review that was %s', async (_, labels) => {
    const app = await resumeProposal(PROPOSAL);
    await pressControls(labels);
    await screen.findByLabelText('Export');

    await relaunchApp(app);

    expect(screen.queryByLabelText('Resume')).toBeNull();
  });
});

describe('after Back', () => {
  it('the Editor resumes the review', async () => {
    await leaveCorrectedDetection();

    await pressControl('Resume');

    expect(await screen.findByLabelText('Include 2 Deep Lakes')).not.toBeChecked();
  });

  it('a new detection replaces the review only after a question', async () => {
    await leaveCorrectedDetection();

    await pressControls(['Find chapters for me', 'Start a new review']);

    expect(await screen.findByLabelText('Include 2 Deep Lakes')).toBeChecked();
  });

  it('a list offers to resume the review that it would replace', async () => {
    await leaveCorrectedDetection();
    await pressControl('Paste or import a list');
    await typeText('Contents list', 'Seas 1');

    await pressControls(['Continue', 'Resume the review']);

    expect(await screen.findByLabelText('Include 2 Deep Lakes')).not.toBeChecked();
  });
});

describe('leaving the foreground', () => {
  it('saves the review at once', async () => {
    const { storage, draft } = await resumeProposal(PROPOSAL);
    await pressControl('Include Rule 1');

    emitAppState('inactive');

    expect(readSavedReview(storage, draft.id).value.corrections).toHaveLength(1);
  });
});

describe('a full disk', () => {
  it('is reported, and the review is saved by a retry', async () => {
    const { storage, draft } = await resumeProposal(PROPOSAL);
    storage.injectFault('diskFull');
    await pressControl('Include Rule 1');
    expect(await screen.findByText(/^This review isn’t saved/)).toBeOnTheScreen();
    storage.clearFault();

    await pressControl('Retry');

    expect(readSavedReview(storage, draft.id).value.corrections).toHaveLength(1);
  });
});
