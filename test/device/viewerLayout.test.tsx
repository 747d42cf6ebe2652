import { fireEvent, screen } from '@testing-library/react-native';

import { setMeasuredHeight } from '@/test/fakes/fakeLayout';
import {
  advanceTime,
  getOutlineRows,
  installFakeTimers,
  pressControl,
  pressControls,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

const LANDSCAPE_WINDOW = { width: 844, height: 390 };

async function showPage12(options = {}) {
  const { pageRenderer } = await renderEditor({ lines: ['A @12'], ...options });
  await pressControl(/^A, level 1/);
  await screen.findByTestId('page-viewer');
  installFakeTimers();
  return pageRenderer;
}

async function resizeViewer(height) {
  setMeasuredHeight(height);
  fireEvent(screen.getByTestId('viewer-frame'), 'layout');
  await advanceTime(200);
}

/** Emits an event of react-native-screens for the screen that has the pages. */
function emitScreenEvent(eventName) {
  fireEvent(screen.getByTestId('viewer-frame'), eventName);
}

afterEach(() => jest.useRealTimers());

describe('a resize that Android reports as the next slide', () => {
  it('does not change what "Use current page" stores', async () => {
    await showPage12();
    await pressControl('Edit selected bookmark');

    await resizeViewer(300);
    await pressControls([/^Use current page/, 'Outline']);

    expect(getOutlineRows()).toEqual(['A @12']);
  });

  it('leaves the viewer on its page', async () => {
    const viewer = await showPage12();

    await resizeViewer(300);

    expect(viewer.getDisplayedPage()).toBe(12);
  });

  it('does not undo a scroll that follows it at once', async () => {
    const viewer = await showPage12();
    await resizeViewer(300);

    viewer.scrollToPage(14);

    expect(screen.getByLabelText('Go to page')).toHaveDisplayValue('14');
  });
});

describe('the viewer, which is above the screens,', () => {
  it.each(['Outline', 'Export'])('is hidden while %s is displayed', async (label) => {
    await showPage12();

    await pressControl(label);

    expect(screen.queryByTestId('page-viewer')).toBeNull();
  });

  it('returns when the transition back to its screen has ended', async () => {
    await showPage12();
    await pressControls(['Export', 'Back']);
    expect(screen.queryByTestId('page-viewer')).toBeNull();

    emitScreenEvent('appear');

    expect(screen.getByTestId('page-viewer')).toBeVisible();
  });

  it('is hidden during a swipe back, until the swipe is cancelled', async () => {
    await showPage12();
    emitScreenEvent('willDisappear');
    expect(screen.queryByTestId('page-viewer')).toBeNull();

    emitScreenEvent('gestureCancel');

    expect(screen.getByTestId('page-viewer')).toBeVisible();
  });
});

describe('a phone in landscape', () => {
  it('has no thumbnail strip', async () => {
    await showPage12({ window: LANDSCAPE_WINDOW });

    expect(screen.queryAllByLabelText(/^Show page/)).toEqual([]);
  });

  it('shows a toast over the header, not over the page', async () => {
    await showPage12({ window: LANDSCAPE_WINDOW });

    await typeText('Go to page', '41');
    fireEvent(screen.getByLabelText('Go to page'), 'submitEditing');

    expect(screen.getByTestId('toast')).toHaveStyle({ top: 14 });
  });
});
