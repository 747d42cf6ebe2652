import { screen } from '@testing-library/react-native';

import { getPastedTextPath, getReviewPath } from '@/services/drafts/draftPaths';
import { savePastedText } from '@/services/drafts/pastedText';
import { saveReview } from '@/services/proposals/savedReview';
import { buildProposal, RULE_BOOK_ROWS } from '@/test/support/proposalLines';
import {
  getOutlineRows,
  pressControl,
  pressControls,
  relaunchApp,
  renderEditor,
} from '@/test/support/renderApp';

const TITLE = 'Some saved work was damaged';
const PROPOSAL = buildProposal(RULE_BOOK_ROWS, ['Part']);

function saveTextsAndEmptyLast({ storage, draft }, texts) {
  for (const text of texts) savePastedText(storage, draft.id, text);
  storage.writeText(getPastedTextPath(draft.id), '');
}

/** Saves one review for each of `titles`, which it gives to the first row. */
function saveReviewsAndEmptyLast({ storage, draft }, titles) {
  for (const title of titles) {
    const corrections = [{ kind: 'setTitle', order: PROPOSAL.entries[0].order, title }];
    saveReview(storage, draft.id, { proposal: PROPOSAL, corrections });
  }
  storage.writeText(getReviewPath(draft.id), '');
}

describe('a list whose last save was emptied', () => {
  async function relaunchWithEmptyText() {
    const app = await renderEditor();
    saveTextsAndEmptyLast(app, ['Seas 1', 'Seas 1\nIce 9']);
    await relaunchApp(app);
    return app;
  }

  it('has the save before it, and says so', async () => {
    await relaunchWithEmptyText();

    expect(await screen.findByText(/^Your list went back to an earlier save/)).toBeOnTheScreen();
    await pressControls(['OK', 'Paste or import a list']);
    expect(await screen.findByLabelText('Contents list')).toHaveDisplayValue('Seas 1');
  });

  it('says so again if the app ends before the notice is dismissed', async () => {
    await relaunchApp(await relaunchWithEmptyText());

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('says so again if a full disk prevents the repair', async () => {
    const app = await relaunchWithEmptyText();
    app.storage.injectFault('diskFull');
    await pressControl('OK');

    await relaunchApp(app);

    expect(await screen.findByText(/^Your list went back to an earlier save/)).toBeOnTheScreen();
  });

  it('does not repeat a dismissed notice', async () => {
    const app = await relaunchWithEmptyText();
    await pressControl('OK');

    await relaunchApp(app);

    await screen.findByLabelText('Paste or import a list');
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it('keeps the damaged file', async () => {
    const { storage, draft } = await relaunchWithEmptyText();

    await pressControl('OK');

    expect(storage.listFiles()).toContain(`${getPastedTextPath(draft.id)}.corrupt-1`);
  });
});

describe('a review whose last save was emptied', () => {
  it('resumes from the save before it, and says so', async () => {
    const app = await renderEditor();
    saveReviewsAndEmptyLast(app, ['Earlier', 'Later']);

    await relaunchApp(app);

    expect(await screen.findByText(/^Your review went back to an earlier save/)).toBeOnTheScreen();
    await pressControls(['OK', 'Resume']);
    expect(await screen.findByLabelText('Include Earlier')).toBeOnTheScreen();
  });
});

describe('a list and a review without an intact save', () => {
  async function relaunchWithoutSaves() {
    const app = await renderEditor({ lines: ['Cover @1'] });
    saveTextsAndEmptyLast(app, ['Seas 1']);
    saveReviewsAndEmptyLast(app, ['Only']);
    await relaunchApp(app);
  }

  it('are reported in one notice', async () => {
    await relaunchWithoutSaves();

    expect(
      await screen.findByText(/list couldn’t be recovered.*review couldn’t be recovered/s),
    ).toBeOnTheScreen();
  });

  it('leave the outline as it was, with nothing to resume', async () => {
    await relaunchWithoutSaves();

    await pressControl('OK');

    expect(getOutlineRows()).toEqual(['Cover @1']);
    expect(screen.queryByLabelText('Resume')).toBeNull();
  });
});
