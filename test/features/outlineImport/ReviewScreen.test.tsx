import { fireEvent, screen, within } from '@testing-library/react-native';

import { LIGHT_THEME } from '@/constants/theme';

import { buildTextPdf } from '../../fixtures/textPdf';
import {
  getOutlineRows,
  pressControl,
  pressControls,
  renderEditor,
  typeText,
} from '../../support/renderApp';
import { limitLevels, readSavedOutline, reviewList } from './reviewSupport';

const ROW_HEIGHT = 48;
const LINES = ['1 Seas ... 1', '1.1 Tides ... 2', '1.1.1 Neaps ... 3', '2 Lakes ... 9'];

function scrollToRow(index) {
  fireEvent.scroll(screen.getByTestId('review-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 400, height: 250 * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

/** Two roman entries, then 31 chapters of 7 sections. The scan omits two pages before chapter 17. */
function buildBookEntries() {
  const mainEntries = Array.from({ length: 248 }, (_, index) => {
    const chapter = Math.floor(index / 8) + 1;
    const printedPage = 3 * index + 1;
    return {
      line: index % 8 === 0 ? `${chapter} Chapter Title` : `  ${chapter}.${index % 8} Topic`,
      printedPage,
      pageNumber: printedPage + (chapter < 17 ? 14 : 12),
    };
  });
  return [
    { line: 'Foreword', printedPage: 'v', pageNumber: 7 },
    { line: 'Preface', printedPage: 'ix', pageNumber: 11 },
    ...mainEntries,
  ];
}

describe('page mapping', () => {
  it('asks for the first row’s page in a scan', async () => {
    await renderEditor({ pdfBytes: await buildTextPdf(Array(10).fill([])) });

    await reviewList(LINES);

    expect(
      screen.getByText('Set the page where it starts. Later rows move with it.'),
    ).toBeOnTheScreen();
  });

  it('maps 250 entries with roman front matter and an offset change by three anchors', async () => {
    const entries = buildBookEntries();
    const app = await renderEditor({ pageCount: 760 });
    await reviewList(entries.map(({ line, printedPage }) => `${line.trim()} ..... ${printedPage}`));

    await typeText('Page number', '15');
    await pressControl(/^Foreword, level/);
    await typeText('Page number', '7');
    scrollToRow(128);
    await pressControl(/^17 Chapter Title, level/);
    await pressControl('Previous page');
    await pressControl('Previous page');
    await pressControl('Add 250 bookmarks');

    expect(readSavedOutline(app)).toEqual(
      entries.map(({ line, pageNumber }) => `${line} @${pageNumber}`),
    );
  });

  it('previews the page of the anchor', async () => {
    await renderEditor();
    await reviewList(LINES);

    await typeText('Page number', '15');

    expect(await screen.findByTestId('page-thumbnail-15')).toBeOnTheScreen();
  });

  it('returns to the guessed pages when the anchor is reset', async () => {
    await renderEditor();
    await reviewList(LINES);
    await typeText('Page number', '15');

    await pressControl('Reset page');

    expect(screen.getByLabelText(/^2 Lakes, level 1, page 9,/)).toBeOnTheScreen();
  });

  it('removes the mark when the user accepts the guessed page', async () => {
    await renderEditor();
    await reviewList(LINES);

    await pressControl('This page is right');

    expect(screen.queryByLabelText(/needs a look/)).toBeNull();
  });

  it('goes to the next marked entry', async () => {
    await renderEditor();
    await reviewList([...LINES, 'Index ... 99']);
    await pressControl('This page is right');

    await pressControl('Next bookmark to check');

    expect(screen.getByText('Listed as page 99. The PDF has no such page.')).toBeOnTheScreen();
  });

  it('neither clamps a page nor drops an entry without one', async () => {
    const app = await renderEditor();
    await reviewList(['Part I', '1 Seas ... 99']);

    await pressControl('Add 2 bookmarks');

    expect(readSavedOutline(app)).toEqual(['Part I @none', '  1 Seas @99']);
  });

  it('leaves a row without a page after both typed digits are deleted', async () => {
    await renderEditor();
    await reviewList(['Part I', '1 Seas ... 9']);
    await pressControl(/^Part I, level/);

    for (const text of ['2', '25', '2', '']) await typeText('Page number', text);

    expect(screen.getByLabelText(/^Part I, level 1, no page/)).toBeOnTheScreen();
  });

  it('shows the listed page only where it differs', async () => {
    await renderEditor();
    await reviewList(LINES);
    expect(screen.queryByText('9 →')).toBeNull();

    await typeText('Page number', '15');

    expect(screen.getByText('9 →')).toBeOnTheScreen();
  });

  it('keeps an anchor when the user goes back and continues with the same list', async () => {
    await renderEditor();
    await reviewList(LINES);
    await typeText('Page number', '15');

    await pressControl('Back');
    await pressControl('Continue');

    expect(await screen.findByLabelText(/^2 Lakes, level 1, page 23,/)).toBeOnTheScreen();
  });
});

describe('the choice of entries', () => {
  it('promotes the children of an unchecked parent', async () => {
    const app = await renderEditor();
    await reviewList(LINES);

    await pressControl('Include 1 Seas');
    await pressControl('Add 3 bookmarks');

    expect(readSavedOutline(app)).toEqual(['1.1 Tides @2', '  1.1.1 Neaps @3', '2 Lakes @9']);
  });

  it('leaves out the levels below the filter', async () => {
    const app = await renderEditor();
    await reviewList(LINES);

    await limitLevels('Level 1');
    await pressControl('Add 2 bookmarks');

    expect(readSavedOutline(app)).toEqual(['1 Seas @1', '2 Lakes @9']);
  });

  it('changes only the visible rows with the box for all', async () => {
    const app = await renderEditor();
    await reviewList(LINES);
    await pressControls(['Include 1.1 Tides', 'Include 1.1.1 Neaps', 'Include 2 Lakes']);
    await limitLevels('Level 1');

    await pressControl('Include all');
    await limitLevels('All levels');
    await pressControl('Add 2 bookmarks');

    expect(readSavedOutline(app)).toEqual(['1 Seas @1', '2 Lakes @9']);
  });

  it('shows the box for all as partly checked', async () => {
    await renderEditor();
    await reviewList(LINES);

    await pressControl('Include 2 Lakes');

    expect(screen.getByLabelText('Include all')).toBePartiallyChecked();
  });

  it('adds a row under its edited title', async () => {
    const app = await renderEditor();
    await reviewList(['Sees ... 1']);

    await pressControl('Edit title');
    await typeText('Title', 'Seas');
    await pressControl('Add 1 bookmark');

    expect(readSavedOutline(app)).toEqual(['Seas @1']);
  });

  it('wraps a long title while it is edited', async () => {
    await renderEditor();
    await reviewList(LINES);

    await pressControl('Edit title');

    expect(screen.getByLabelText('Title')).toHaveProp('multiline', true);
  });

  it('ends a title’s edit at the Return key', async () => {
    await renderEditor();
    await reviewList(LINES);
    await pressControl('Edit title');

    await typeText('Title', '1 Se\nas');

    expect(screen.getByRole('heading', { name: '1 Seas' })).toBeOnTheScreen();
  });

  it('uses the main text colour on a selected row that is unticked', async () => {
    await renderEditor();
    await reviewList(LINES);

    await pressControl('Include 1 Seas');

    const row = within(screen.getByLabelText(/^1 Seas, level/));
    expect(row.getByText('1 Seas')).toHaveStyle({ color: LIGHT_THEME.colors.text });
  });

  it('cannot add an empty choice', async () => {
    await renderEditor();
    await reviewList(LINES);

    await pressControl('Include all');

    expect(screen.getByLabelText('Add 0 bookmarks')).toBeDisabled();
  });

  it('renders only the visible rows of 5,000 entries', async () => {
    await renderEditor();

    await reviewList(['level,title,page', ...Array(5000).fill('1,Tides,1')]);

    expect(screen.getAllByTestId('review-row').length).toBeLessThan(60);
  });
});

describe('an outline that has items', () => {
  async function applyList(modeLabel) {
    await renderEditor({ lines: ['Cover @1'] });
    await pressControl('Outline menu');
    await reviewList(['Seas ... 4', 'Lakes ... 9']);
    await pressControl('Add 2 bookmarks');
    await pressControl(modeLabel);
  }

  it('is extended', async () => {
    await applyList('Add to the end');

    expect(getOutlineRows()).toEqual(['Cover @1', 'Seas @4', 'Lakes @9']);
  });

  it('gains only the missing rows when they are merged by page', async () => {
    await renderEditor({ lines: ['Lakes @9', 'Index @30'] });
    await pressControl('Outline menu');
    await reviewList(['Seas ... 4', 'Lakes ... 9', 'Ice ... 12']);

    await pressControls(['Add 3 bookmarks', 'Merge by page']);

    expect(getOutlineRows()).toEqual(['Seas @4', 'Lakes @9', 'Ice @12', 'Index @30']);
  });

  it('is replaced', async () => {
    await applyList('Replace the outline');

    expect(getOutlineRows()).toEqual(['Seas @4', 'Lakes @9']);
  });

  it('is restored by the Undo of the toast', async () => {
    await applyList('Replace the outline');

    await pressControl('Undo: Replaced the outline with 2 bookmarks');

    expect(getOutlineRows()).toEqual(['Cover @1']);
  });
});
