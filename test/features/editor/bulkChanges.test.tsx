import { screen } from '@testing-library/react-native';

import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { buildEntries } from '@/test/support/outlineLines';
import {
  getOutlineRows,
  pressControl,
  pressControls,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

const LINES = ['A @3', '  A1 @4', '  A2 @5', 'C @20', 'B @10'];
const MULTI_SELECT = ['Outline menu', 'Select bookmarks'];

describe.each([
  {
    name: 'indenting a multi-selection',
    labels: [...MULTI_SELECT, /^C,/, /^B,/, 'Indent'],
    expectedRows: ['A @3', '  A1 @4', '  A2 @5', '  C @20', '  B @10'],
  },
  {
    name: 'outdenting a multi-selection',
    labels: [...MULTI_SELECT, /^A1,/, /^A2,/, 'Outdent'],
    expectedRows: ['A @3', 'A1 @4', 'A2 @5', 'C @20', 'B @10'],
  },
  {
    name: 'shifting a multi-selection',
    labels: [...MULTI_SELECT, /^A,/, 'Shift pages', 'One page earlier', 'Shift 3 bookmarks by -1'],
    expectedRows: ['A @2', '  A1 @3', '  A2 @4', 'C @20', 'B @10'],
  },
  {
    name: 'deleting a multi-selection',
    labels: [...MULTI_SELECT, /^A,/, /^B,/, 'Delete', 'Delete bookmarks'],
    expectedRows: ['C @20'],
  },
  {
    name: 'shifting the whole outline',
    labels: [
      'Edit B',
      'Outline menu',
      'Shift pages',
      'The whole outline',
      'One page later',
      'Shift 5 bookmarks by +1',
    ],
    expectedRows: ['A @4', '  A1 @5', '  A2 @6', 'C @21', 'B @11'],
  },
  {
    name: 'sorting by page',
    labels: ['Outline menu', 'Sort by page'],
    expectedRows: ['A @3', '  A1 @4', '  A2 @5', 'B @10', 'C @20'],
  },
  {
    name: 'collapsing all',
    labels: ['Outline menu', 'Collapse all'],
    expectedRows: ['A @3', 'C @20', 'B @10'],
  },
  {
    name: 'restoring the original outline',
    labels: ['Outline menu', 'Restore the PDF’s original outline'],
    expectedRows: ['Original @7'],
  },
])('$name', ({ labels, expectedRows }) => {
  beforeEach(async () => {
    const pdfBytes = await buildPdf({ pageCount: 40, outline: buildEntries(['Original @7']) });
    await renderEditor({ lines: LINES, pdfBytes });
    await pressControls(labels);
    await screen.findByLabelText(/^Undo: /);
  });

  it('changes the rows', () => {
    expect(getOutlineRows()).toEqual(expectedRows);
  });

  it('is reverted by the Undo of its toast', async () => {
    await pressControl(/^Undo: /);

    expect(getOutlineRows()).toEqual(LINES);
  });
});

describe('Shift pages', () => {
  it('corrects an item and all after it in three taps', async () => {
    const { pageRenderer } = await renderEditor({ lines: LINES });

    await pressControl(/^A2,/);
    pageRenderer.scrollToPage(7);
    await pressControls(['Shift here', 'Shift 3 bookmarks by +2']);

    await pressControl('Outline');
    expect(getOutlineRows()).toEqual(['A @3', '  A1 @4', '  A2 @7', 'C @22', 'B @12']);
  });

  it('offers no choice of scope if there is only one', async () => {
    await renderEditor({ lines: LINES });

    await pressControls(['Outline menu', 'Shift pages']);

    await screen.findByLabelText('Pages to shift by');
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('keeps and flags a page that a typed offset moves out of the document', async () => {
    await renderEditor({ lines: ['A @3'] });
    await pressControls(['Outline menu', 'Shift pages']);
    await typeText('Pages to shift by', '-5');

    await pressControl('Shift 1 bookmark by -5');

    expect(
      screen.getByLabelText('A, level 1, page -2, error: Page -2 is outside 1–40'),
    ).toBeOnTheScreen();
  });
});

describe('the outline menu', () => {
  it('expands all', async () => {
    await renderEditor({ lines: LINES });

    await pressControls(['Collapse A', 'Outline menu', 'Expand all']);

    expect(getOutlineRows()).toEqual(LINES);
  });

  it('says why sorting leaves a page out of order', async () => {
    await renderEditor({ lines: ['A @1', '  A1 @30', 'B @10'] });

    await pressControls(['Outline menu', 'Sort by page']);

    expect(screen.getByText(/^Sorting can’t fix 1 page out of order/)).toBeOnTheScreen();
  });

  it('copies the outline as tab-separated text', async () => {
    const { clipboard } = await renderEditor({ lines: LINES });

    await pressControls(['Outline menu', 'Copy outline as text']);

    expect(await clipboard.readText()).toContain('2\tA1\t4');
  });
});
