import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  getOutlineRows,
  pressControl,
  pressControls,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

const DESCRIPTION = 'Web link: https://example.org/';

describe('a link item', () => {
  beforeEach(() => renderEditor({ lines: ['B @9', 'Site @link', 'A @3'] }));

  it('announces where it leads', () => {
    expect(screen.getByLabelText(`Site, level 1, ${DESCRIPTION}`)).toBeOnTheScreen();
  });

  it('shows its address in its row and its panel, and does not open it', async () => {
    await pressControl(/^Site,/);

    expect(screen.getAllByText(DESCRIPTION)).toHaveLength(2);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('stays a link when it is renamed', async () => {
    await pressControl('Edit Site');

    await typeText('Title', 'Home');

    expect(getOutlineRows()[1]).toBe('Home @link');
  });

  it('is skipped by sorting', async () => {
    await pressControls(['Outline menu', 'Sort by page']);

    expect(getOutlineRows()).toEqual(['A @3', 'Site @link', 'B @9']);
  });

  it('is skipped by shifting', async () => {
    await pressControls([
      'Outline menu',
      'Shift pages',
      'One page later',
      'Shift 2 bookmarks by +1',
    ]);

    expect(getOutlineRows()).toEqual(['B @10', 'Site @link', 'A @4']);
  });

  it('can be given the current page instead', async () => {
    await pressControls(['Edit Site', 'Replace the link with page 1']);

    expect(getOutlineRows()[1]).toBe('Site @1');
  });
});
