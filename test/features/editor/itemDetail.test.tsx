import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildTextPdf } from '@/test/fixtures/textPdf';
import { getOutlineRows, pressControl, renderEditor, typeText } from '@/test/support/renderApp';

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

  it('use the current page', async () => {
    const { pageRenderer } = await editItem('A @5');
    pageRenderer.scrollToPage(21);

    await pressControl('Use current page');

    expect(getOutlineRows()).toEqual(['A @21']);
  });

  it('update the thumbnail', async () => {
    await editItem('A @5');

    await pressControl('Next page');

    expect(await screen.findByTestId('page-thumbnail-6')).toBeOnTheScreen();
  });

  it('enlarge the thumbnail on a tap', async () => {
    await editItem('A @5');

    await pressControl('Enlarge page');

    const thumbnail = within(screen.getByTestId('modal')).getByTestId('page-thumbnail-5');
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
});

describe('a new item', () => {
  it('offers the heading of its page as its title', async () => {
    const body = Array.from({ length: 12 }, (_, index) => ({
      text: `The tide rises and falls along the whole coast in sentence ${index}.`,
    }));
    const pdfBytes = await buildTextPdf([
      [{ text: 'Spring Tides', size: 22, isBold: true, y: 140 }, ...body],
    ]);
    await renderEditor({ pdfBytes });
    await pressControl('Add the first item');

    await pressControl('Use title Spring Tides');

    expect(getOutlineRows()).toEqual(['Spring Tides @1']);
  });
});
