import { fireEvent, screen, within } from '@testing-library/react-native';

import { LIGHT_THEME } from '@/constants/theme';
import { buildTextPdf } from '@/test/fixtures/textPdf';
import {
  getOutlineRows,
  pressControl,
  pressControls,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

async function editItem(line) {
  const services = await renderEditor({ lines: [line] });
  await pressControl('Edit A');
  return services;
}

describe('the title field', () => {
  it('is not focused for an existing item', async () => {
    await editItem('A @5');

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', false);
  });

  it('keeps a trailing space while the stored title is trimmed', async () => {
    await editItem('A @5');

    await typeText('Title', 'Ocean ');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(/^Ocean $/, { normalizer: String });
    expect(getOutlineRows()).toEqual(['Ocean @5']);
  });

  it('follows an undo', async () => {
    await editItem('A @5');
    await typeText('Title', 'O');
    await typeText('Title', 'Ocean');

    await pressControl('Undo');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('A');
  });

  it('joins pasted lines', async () => {
    await editItem('A @5');

    await typeText('Title', 'Ocean\nTides');

    expect(screen.getByLabelText('Title').props.value).toBe('Ocean Tides');
  });

  it('names the limit when it cuts a title', async () => {
    await editItem('A @5');

    await typeText('Title', 'x'.repeat(300));

    expect(screen.getByText('A title can have at most 255 characters')).toBeOnTheScreen();
  });
});

describe('the page controls', () => {
  it.each([
    ['Previous page', 'A @1'],
    ['Next page', 'A @40'],
  ])('disable %s for %s', async (label, line) => {
    await editItem(line);

    expect(screen.getByLabelText(label)).toBeDisabled();
  });

  it('keep the page if its digits are deleted one by one', async () => {
    await editItem('A @25');

    await typeText('Page number', '2');
    await typeText('Page number', '');

    expect(getOutlineRows()).toEqual(['A @25']);
  });

  it('return to no page if the typed digits are deleted', async () => {
    await editItem('A @none');

    await typeText('Page number', '2');
    await typeText('Page number', '');

    expect(getOutlineRows()).toEqual(['A @none']);
  });

  it('use the current page', async () => {
    const { pageRenderer } = await editItem('A @5');
    pageRenderer.scrollToPage(21);

    await pressControl('Use current page (21)');

    expect(getOutlineRows()).toEqual(['A @21']);
  });

  it('do not move an existing item', async () => {
    await renderEditor({ lines: ['A @3', 'B @9'] });
    await pressControl('Edit A');

    await typeText('Page number', '20');

    expect(getOutlineRows()).toEqual(['A @20', 'B @9']);
  });

  it('update the thumbnail', async () => {
    await editItem('A @5');

    await pressControl('Next page');

    expect(await screen.findByTestId('page-thumbnail-6')).toBeOnTheScreen();
  });

  it('enlarge the thumbnail on a tap', async () => {
    await editItem('A @5');

    await pressControl('Enlarge page');

    const thumbnail = await within(screen.getByTestId('modal')).findByTestId('page-thumbnail-5');
    expect(thumbnail.props.style.width).toBeGreaterThan(340);
  });
});

describe('quick entry in Pages', () => {
  it('adds one item after another without leaving Pages', async () => {
    const { pageRenderer } = await renderEditor();
    await pressControl('Pages');

    for (const [title, pageNumber] of [
      ['One', 3],
      ['Three', 20],
      ['Two', 9],
    ]) {
      pageRenderer.scrollToPage(pageNumber);
      await pressControl('Add item');
      await typeText('Title', title);
      fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    }

    await pressControl('Outline');
    expect(getOutlineRows()).toEqual(['One @3', 'Two @9', 'Three @20']);
  });

  it('keeps the page order if the pages are typed on the contents page', async () => {
    await renderEditor();
    await pressControl('Pages');

    for (const [title, pageNumber] of [
      ['One', '3'],
      ['Two', '9'],
    ]) {
      await pressControl('Add item');
      await typeText('Title', title);
      await typeText('Page number', pageNumber);
      await pressControl('Done');
    }

    await pressControl('Outline');
    expect(getOutlineRows()).toEqual(['One @3', 'Two @9']);
  });

  it('moves a new item whose page is set after its title', async () => {
    await renderEditor({ lines: ['One @3'] });
    await pressControls(['Pages', 'Add item', 'Done', 'Edit selected bookmark']);

    await typeText('Page number', '9');

    await pressControl('Outline');
    expect(getOutlineRows()).toEqual(['One @3', 'Untitled @9']);
  });

  it('shows and changes the selected item’s level', async () => {
    await renderEditor({ lines: ['A @3', 'B @9'] });

    await pressControls([/^B,/, 'Indent']);

    expect(screen.getByText('Level 2 · page 9')).toBeOnTheScreen();
  });

  it('gives the items without a page their pages in turn', async () => {
    const { pageRenderer } = await renderEditor({ lines: ['A @none', 'B @5', 'C @none'] });
    await pressControl('Pages');

    pageRenderer.scrollToPage(2);
    await pressControl('A starts here');
    pageRenderer.scrollToPage(8);
    await pressControl('C starts here');

    await pressControl('Outline');
    expect(getOutlineRows()).toEqual(['A @2', 'B @5', 'C @8']);
  });

  it('offers "Starts here" for only one item at a time', async () => {
    const { pageRenderer } = await renderEditor({ lines: ['A @5', 'B @none'] });
    await pressControl(/^A,/);

    pageRenderer.scrollToPage(8);

    expect(screen.getAllByText('Starts here')).toHaveLength(1);
  });
});

describe('a new item', () => {
  it('has the main text colour on its selected row', async () => {
    await renderEditor();

    await pressControl('Add item');

    expect(screen.getByText('Untitled')).toHaveStyle({ color: LIGHT_THEME.colors.text });
  });

  it('shows no error before its title field is left', async () => {
    await renderEditor();

    await pressControl('Add item');

    expect(screen.queryByLabelText(/error|1 issue/)).toBeNull();
  });

  it('shows the missing title after its title field is left', async () => {
    await renderEditor();
    await pressControl('Add item');

    fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(screen.getByText('Needs a title')).toBeOnTheScreen();
  });

  it('offers the heading of its page as its title', async () => {
    const body = Array.from({ length: 12 }, (_, index) => ({
      text: `The tide rises and falls along the whole coast in sentence ${index}.`,
    }));
    const pdfBytes = await buildTextPdf([
      [{ text: 'Spring Tides', size: 22, isBold: true, y: 140 }, ...body],
    ]);
    await renderEditor({ pdfBytes });
    await pressControl('Add the first bookmark');

    await pressControl('Use title Spring Tides');

    expect(getOutlineRows()).toEqual(['Spring Tides @1']);
  });
});
