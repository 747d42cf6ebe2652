import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  installFakeTimers,
  pressControl,
  pressControls,
  renderEditor,
  setWindowSize,
  TABLET_WINDOW,
  typeText,
} from '@/test/support/renderApp';

async function openOutline() {
  const { pageRenderer } = await renderEditor({ lines: ['A @30'] });
  pageRenderer.delayThumbnails();
  installFakeTimers();
  return pageRenderer;
}

/** Returns the page renderer while it renders the strip's page 1. */
async function openStrip() {
  const renderer = await openOutline();
  setWindowSize(TABLET_WINDOW);
  await advanceTime(1000);
  return renderer;
}

afterEach(() => jest.useRealTimers());

describe('the thumbnail strip', () => {
  it('renders nothing behind the Outline pane', async () => {
    const renderer = await openOutline();

    await advanceTime(1000);

    expect(renderer.getStartedThumbnails()).toEqual([]);
  });

  it('renders one page at a time', async () => {
    const renderer = await openStrip();

    renderer.completeThumbnail();

    expect(renderer.getStartedThumbnails()).toEqual([1, 2]);
  });

  it('lets the bookmark’s preview go first', async () => {
    const renderer = await openStrip();
    await pressControl('Edit A');
    await advanceTime(1000);

    renderer.completeThumbnail();

    expect(renderer.getStartedThumbnails()).toEqual([1, 30]);
  });

  it('leaves no timer when the app unmounts during a render', async () => {
    await openStrip();

    screen.unmount();
    await advanceTime(300);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('starts no render under another screen', async () => {
    const renderer = await openStrip();
    await pressControl('Export');

    renderer.completeThumbnail();

    expect(renderer.getStartedThumbnails()).toEqual([1]);
  });

  it('continues when its screen is displayed again', async () => {
    const renderer = await openStrip();
    await pressControls(['Export', 'Back']);
    await advanceTime(1000);

    renderer.completeThumbnail();

    expect(renderer.getStartedThumbnails()).toEqual([1, 2]);
  });

  it('continues after a render that fails', async () => {
    const renderer = await openStrip();

    renderer.failThumbnail();

    expect(renderer.getStartedThumbnails()).toEqual([1, 2]);
  });

  it('continues after a render that never reports its end', async () => {
    const renderer = await openStrip();

    await advanceTime(10_000);

    expect(renderer.getStartedThumbnails()).toEqual([1, 2]);
  });
});

describe('a bookmark’s preview', () => {
  async function openPreview() {
    const renderer = await openOutline();
    await pressControl('Edit A');
    await advanceTime(1000);
    return renderer;
  }

  it('is covered until its page has rendered', async () => {
    const renderer = await openPreview();
    expect(screen.getByTestId('page-cover-30')).toBeOnTheScreen();

    renderer.completeThumbnail();

    expect(screen.queryByTestId('page-cover-30')).toBeNull();
  });

  it('says so if its page fails to render', async () => {
    const renderer = await openPreview();

    renderer.failThumbnail();

    expect(screen.getByText('This page can’t be shown')).toBeOnTheScreen();
  });

  it('renders only the last of several quick page changes', async () => {
    const renderer = await openPreview();
    renderer.completeThumbnail();

    for (const text of ['3', '31', '32']) await typeText('Page number', text);
    await advanceTime(1000);

    expect(renderer.getStartedThumbnails()).toEqual([30, 32]);
  });

  it('waits briefly for the render of a page that it no longer shows', async () => {
    const renderer = await openPreview();

    await typeText('Page number', '31');

    await advanceTime(200);
    expect(renderer.getStartedThumbnails()).toEqual([30]);
    await advanceTime(1000);
    expect(renderer.getStartedThumbnails()).toEqual([30, 31]);
  });
});
