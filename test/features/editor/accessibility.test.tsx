import { fireEvent, screen } from '@testing-library/react-native';

import { getOutlineRows, pressControl, renderEditor } from '@/test/support/renderApp';

const LINES = ['A @5', '  A1 @6', '  A2 @2', '  A3 @9'];

describe('an outline row', () => {
  it('announces its title, level, page and issue', async () => {
    await renderEditor({ lines: LINES });

    expect(
      screen.getByRole('button', {
        name: 'A2, level 2, page 2, warning: Page 2 comes after page 6',
      }),
    ).toBeOnTheScreen();
  });

  it('announces that it is collapsed', async () => {
    await renderEditor({ lines: LINES });

    await pressControl('Collapse A');

    expect(screen.getByLabelText(/^A,/)).toBeCollapsed();
  });

  it.each([
    ['Move up', ['A @5', '  A2 @2', '  A1 @6', '  A3 @9']],
    ['Move down', ['A @5', '  A1 @6', '  A3 @9', '  A2 @2']],
    ['Indent', ['A @5', '  A1 @6', '    A2 @2', '  A3 @9']],
    ['Outdent', ['A @5', '  A1 @6', 'A2 @2', '  A3 @9']],
    ['Delete', ['A @5', '  A1 @6', '  A3 @9']],
  ])('offers %s as an accessibility action', async (label, expectedRows) => {
    await renderEditor({ lines: LINES });
    const row = screen.getByLabelText(/^A2,/);
    const { name } = row.props.accessibilityActions.find((action) => action.label === label);

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });

    expect(getOutlineRows()).toEqual(expectedRows);
  });
});
