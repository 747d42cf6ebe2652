import { screen } from '@testing-library/react-native';

import { getOutlineRows, pressControl, renderEditor, typeText } from '@/test/support/renderApp';

async function searchOutline(query) {
  await renderEditor({ lines: ['Food @1', '  Café @2', '  Tea @3', 'Sport @9'] });
  await pressControl('Collapse Food');
  await pressControl('Search outline');
  await typeText('Search titles', query);
}

describe('searching the outline', () => {
  it('lists the matches with their ancestors', async () => {
    await searchOutline('CAFE');

    expect(getOutlineRows()).toEqual(['Food @1', '  Café @2']);
  });

  it('says so if nothing matches', async () => {
    await searchOutline('zebra');

    expect(screen.getByText('No matching titles')).toBeOnTheScreen();
  });

  it('keeps a selected match visible after the search closes', async () => {
    await searchOutline('tea');
    await pressControl('Edit Tea');

    await pressControl('Close search');

    expect(getOutlineRows()).toEqual(['Food @1', '  Café @2', '  Tea @3', 'Sport @9']);
  });
});
