import { fireEvent, screen } from '@testing-library/react-native';

import {
  getOutlineRows,
  pressControl,
  pressControls,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

const LINES = ['A @1', '  A1 @2', '  A2 @3', 'B @5', '  B1 @6', '  B2 @7', 'C @9'];
const START_SELECTION = ['Outline menu', 'Select bookmarks'];

async function startSelection(lines = LINES) {
  await renderEditor({ lines });
  await pressControls(START_SELECTION);
}

async function searchTitles(query) {
  await pressControl('Search outline');
  await typeText('Search titles', query);
}

function getCheckedTitles() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((row) => row.props.accessibilityLabel.split(',')[0])
    .sort();
}

describe('checking rows', () => {
  it('unchecks a chapter when one of its sections is unchecked', async () => {
    await startSelection();

    await pressControls([/^A,/, /^A2,/]);

    expect(getCheckedTitles()).toEqual(['A1']);
  });

  it('checks a range with a long press, and nothing past its end', async () => {
    await startSelection();
    await pressControl(/^A2,/);

    fireEvent(screen.getByLabelText(/^B1,/), 'longPress');

    expect(getCheckedTitles()).toEqual(['A2', 'B1']);
  });

  it('checks only the matches with Select all during a search', async () => {
    await renderEditor({ lines: LINES });
    await searchTitles('2');

    await pressControls([...START_SELECTION, 'Select all']);

    expect(getCheckedTitles()).toEqual(['A2', 'B2']);
  });

  it('counts the hidden sections on their chapter’s row', async () => {
    await startSelection();

    await pressControls(['Collapse A', /^A,/]);

    expect(screen.getByText('+2 nested')).toBeOnTheScreen();
  });
});

describe('a command on checked rows', () => {
  it('gives three items a new parent in seven taps', async () => {
    await renderEditor({ lines: ['A @1', 'B @5', 'C @9', 'D @12'] });

    await pressControls([...START_SELECTION, /^B,/, /^C,/, /^D,/, 'Group under a new heading']);
    await typeText('Title', 'Part Two');
    await pressControl('Done');

    expect(getOutlineRows()).toEqual(['A @1', 'Part Two @5', '  B @5', '  C @9', '  D @12']);
  });

  it('moves them together', async () => {
    await startSelection(['A @1', 'B @1', 'C @1']);

    await pressControls([/^B,/, /^C,/, 'Move up']);

    expect(getOutlineRows()).toEqual(['B @1', 'C @1', 'A @1']);
  });

  it('takes their levels from their numbering', async () => {
    await startSelection(['1 Tides @1', '1.1 Neap @2', '2 Waves @5']);

    await pressControls(['Select all', 'Outline menu', 'Take levels from numbering']);

    expect(getOutlineRows()).toEqual(['1 Tides @1', '  1.1 Neap @2', '2 Waves @5']);
  });

  it('reports only the rows that it moved', async () => {
    await startSelection();

    await pressControls([/^A2,/, /^B,/, 'Outdent']);

    expect(screen.getByText('Outdented 1 bookmark')).toBeOnTheScreen();
  });

  it('skips a checked row that a search hides', async () => {
    await startSelection(['A @1', 'B @5']);
    await pressControl('Select all');
    await searchTitles('B');

    await pressControls(['Delete', 'Close search']);

    expect(getOutlineRows()).toEqual(['A @1']);
  });
});
