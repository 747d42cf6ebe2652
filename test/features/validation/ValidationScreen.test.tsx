import { screen } from '@testing-library/react-native';

import { pressControl, renderEditor } from '@/test/support/renderApp';

async function openValidation(lines) {
  await renderEditor({ lines });
  await pressControl(/^Validate/);
}

describe('Validation', () => {
  it('says that a valid outline has no issues', async () => {
    await openValidation(['A @1']);

    expect(screen.getByText('No issues found')).toBeOnTheScreen();
  });

  it('groups the issues by kind, with the errors first', async () => {
    await openValidation(['A @9', 'A @5', '@6', '@7']);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual([
      'Validation',
      'Missing title',
      'Backward page order',
      'Repeated title',
    ]);
  });

  it('selects and reveals the item of a tapped issue', async () => {
    await renderEditor({ lines: ['A @1', '  Hidden @99'] });
    await pressControl('Collapse A');
    await pressControl('Pages');
    await pressControl('Validate, 1 issue');

    await pressControl('Hidden. Page 99 is outside 1–40');

    expect(await screen.findByLabelText(/^Hidden, level 2/)).toBeSelected();
  });

  it('repeats a tapped issue in the item’s panel', async () => {
    await openValidation(['A @9', 'B @5']);

    await pressControl('B. Page 5 comes after page 9');

    await screen.findByLabelText('Title');
    expect(screen.getByText('Page 5 comes after page 9')).toBeOnTheScreen();
  });

  it('repairs the hierarchy with one tap', async () => {
    await openValidation(['A @1', '    B @2']);

    await pressControl('Repair hierarchy');

    expect(screen.getByText('No issues found')).toBeOnTheScreen();
  });

  it('undoes a fix from its toast', async () => {
    await openValidation(['B @5', 'A @1']);
    await pressControl('Sort by page');

    await pressControl(/^Undo: /);

    expect(await screen.findByText('Page 1 comes after page 5')).toBeOnTheScreen();
  });
});
