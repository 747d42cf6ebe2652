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

  it('highlights the matching text', async () => {
    await searchOutline('AFE');

    expect(screen.getByTestId('highlight')).toHaveTextContent('afé');
  });

  it('disables moving past a sibling that it hides', async () => {
    await searchOutline('tea');

    await pressControl('Edit Tea');

    expect(screen.getByLabelText('Move up')).toBeDisabled();
  });

  it('closes to show the siblings that an outdented match adopts', async () => {
    await searchOutline('cafe');
    await pressControl('Edit Café');

    await pressControl('Outdent');

    expect(getOutlineRows()).toEqual(['Food @1', 'Café @2', '  Tea @3', 'Sport @9']);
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
