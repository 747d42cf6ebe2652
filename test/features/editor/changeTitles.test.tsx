import { screen } from '@testing-library/react-native';

import {
  getOutlineRows,
  pressControl,
  pressControls,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

const OPEN_SHEET = ['Outline menu', 'Change titles'];
const LINES = ['Tides @1', '  Neap @2', 'Waves @9', '  Swell @10'];

function createLines(count, formatTitle) {
  return Array.from({ length: count }, (_, index) => `${formatTitle(index + 1)} @1`);
}

describe('Change titles', () => {
  it('corrects one error in 15 titles in five taps, counting its two fields', async () => {
    await renderEditor({ lines: createLines(15, (number) => `Modem Surveying ${number}`) });

    await pressControls(OPEN_SHEET);
    await typeText('Find', 'Modem');
    await typeText('Replace with', 'Modern');
    await pressControl('Change 15 titles');

    expect(getOutlineRows()).toEqual(createLines(15, (number) => `Modern Surveying ${number}`));
  });

  it('converts 69 titles from capitals in four taps', async () => {
    await renderEditor({ lines: createLines(69, (number) => `A.${number} RULES OF THE SEA`) });

    await pressControls([...OPEN_SHEET, 'Case', 'Change 69 titles']);

    expect(getOutlineRows()[1]).toBe('A.2 Rules of the Sea @1');
    expect(screen.getByText('Changed 69 titles')).toBeOnTheScreen();
  });

  it('previews a prefix while it is typed', async () => {
    await renderEditor({ lines: ['Claim @1', 'Reply @2'] });
    await pressControls([...OPEN_SHEET, 'Number', 'Prefix']);

    await typeText('First prefix', 'Exhibit 7:');

    expect(screen.getAllByTestId('new-title')[1]).toHaveTextContent('Exhibit 8: Reply');
  });

  it('warns before it cuts a title at the length limit', async () => {
    await renderEditor({ lines: ['x'.repeat(255)] });

    await pressControls([...OPEN_SHEET, 'Number']);

    expect(screen.getByText('1 title would be cut to 255 characters.')).toBeOnTheScreen();
  });

  it('changes nothing if it is closed', async () => {
    await renderEditor({ lines: LINES });

    await pressControls([...OPEN_SHEET, 'Number', 'Close']);

    expect(getOutlineRows()).toEqual(LINES);
  });

  it('is one undo step', async () => {
    await renderEditor({ lines: LINES });

    await pressControls([...OPEN_SHEET, 'Number', 'Change 4 titles', 'Undo']);

    expect(getOutlineRows()).toEqual(LINES);
  });

  it('shows a new style in the row', async () => {
    await renderEditor({ lines: ['Tides @1'] });

    await pressControls([...OPEN_SHEET, 'Style', 'Bold', 'Italic', 'Change 1 title']);

    expect(screen.getByText('Tides')).toHaveStyle({
      fontFamily: 'Inter-ExtraBoldItalic',
      fontStyle: 'italic',
    });
  });

  it('makes a styled title plain', async () => {
    await renderEditor({ lines: ['Tides @1'] });
    await pressControls([...OPEN_SHEET, 'Style', 'Bold', 'Red', 'Change 1 title']);
    await screen.findByLabelText('Tides, level 1, page 1, bold, coloured');

    await pressControls([...OPEN_SHEET, 'Plain', 'Change 1 title']);

    expect(screen.getByLabelText('Tides, level 1, page 1')).toBeOnTheScreen();
  });
});

describe('the scope of Change titles', () => {
  const APPLY_UPPER_CASE = ['Case', 'UPPER', /^Change \d+ title/];

  beforeEach(() => renderEditor({ lines: LINES }));

  it('can be one level', async () => {
    await pressControls([...OPEN_SHEET, /^Titles to change/, 'Level 2', ...APPLY_UPPER_CASE]);

    expect(getOutlineRows()).toEqual(['Tides @1', '  NEAP @2', 'Waves @9', '  SWELL @10']);
  });

  it('is the checked rows in multi-select mode', async () => {
    await pressControls(['Outline menu', 'Select bookmarks', /^Waves,/]);

    await pressControls([...OPEN_SHEET, ...APPLY_UPPER_CASE]);

    expect(getOutlineRows()).toEqual(['Tides @1', '  Neap @2', 'WAVES @9', '  SWELL @10']);
  });

  it('is the matches, without their ancestors, during a search', async () => {
    await pressControl('Search outline');
    await typeText('Search titles', 'neap');

    await pressControls([...OPEN_SHEET, ...APPLY_UPPER_CASE]);

    expect(getOutlineRows()).toEqual(['Tides @1', '  NEAP @2']);
  });
});
