import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressControl,
  renderEditor,
  setWindowSize,
  TABLET_WINDOW,
  typeText,
  waitForViewer,
} from '@/test/support/renderApp';

async function openPages() {
  const services = await renderEditor();
  await pressControl('Pages');
  return services;
}

async function submitPage(text) {
  await typeText('Go to page', text);
  fireEvent(screen.getByLabelText('Go to page'), 'submitEditing');
}

describe('the Pages pane', () => {
  it('jumps to a typed page', async () => {
    const { pageRenderer } = await openPages();

    await submitPage('33');

    expect(pageRenderer.getDisplayedPage()).toBe(33);
  });

  it('names the range for a typed page outside it', async () => {
    await openPages();

    await submitPage('41');

    expect(screen.getByText('Enter a page from 1 to 40')).toBeOnTheScreen();
  });

  it('jumps to a tapped thumbnail', async () => {
    const { pageRenderer } = await openPages();

    await pressControl('Show page 2');

    expect(pageRenderer.getDisplayedPage()).toBe(2);
  });

  it('keeps the scrolled page when the native viewer reloads and reports page 1', async () => {
    const { pageRenderer } = await openPages();
    pageRenderer.scrollToPage(17);

    await pageRenderer.reloadDocument();

    expect(pageRenderer.getDisplayedPage()).toBe(17);
    expect(screen.getByLabelText('Go to page')).toHaveDisplayValue('17');
  });

  it('keeps the same native viewer across the 768 pt breakpoint', async () => {
    await openPages();
    const viewer = await screen.findByTestId('page-viewer');

    setWindowSize(TABLET_WINDOW);

    expect(screen.getByTestId('page-viewer') === viewer).toBe(true);
  });

  it('returns to the page after a viewer error is retried', async () => {
    const services = await openPages();
    services.pageRenderer.scrollToPage(17);
    services.pageRenderer.emitError(new Error('Load failed'));

    await pressControl('Try again');

    await waitForViewer(services);
    expect(services.pageRenderer.getDisplayedPage()).toBe(17);
  });
});
