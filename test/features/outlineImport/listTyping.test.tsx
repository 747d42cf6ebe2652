import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readPastedText } from '@/services/drafts/pastedText';

import { buildTextPdf } from '../../fixtures/textPdf';
import {
  pressControl,
  pressControls,
  relaunchApp,
  renderEditor,
  typeText,
} from '../../support/renderApp';
import { waitForAutosave } from './reviewSupport';

/** Opens the list screen, and returns the queries for its page. */
async function openListScreen() {
  await pressControl('Paste or import a list');
  const viewport = await screen.findByTestId('page-viewport');
  fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 316, height: 200 } } });
  return within(viewport);
}

describe('the page beside the list', () => {
  it('opens at the viewer’s page, and can be turned', async () => {
    const { pageRenderer } = await renderEditor();
    pageRenderer.scrollToPage(5);
    const viewport = await openListScreen();
    expect(await viewport.findByTestId('page-thumbnail-5')).toBeOnTheScreen();

    await pressControl('Show next page');

    expect(await viewport.findByTestId('page-thumbnail-6')).toBeOnTheScreen();
  });

  it('is rendered larger after a zoom', async () => {
    await renderEditor();
    const viewport = await openListScreen();
    expect(await viewport.findByTestId('page-thumbnail-1')).toHaveStyle({ width: 300 });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-pinch'), [{ scale: 1 }, { scale: 2 }]),
    );

    expect(await viewport.findByTestId('page-thumbnail-1')).toHaveStyle({ width: 600 });
  });

  it('appends its lines to the list', async () => {
    await renderEditor({
      pdfBytes: await buildTextPdf([[{ text: 'Lakes 9' }, { text: 'Ice 12' }]]),
    });
    await openListScreen();
    await typeText('Contents list', 'Seas 1');

    await pressControl('Use this page’s text');

    expect(screen.getByLabelText('Contents list').props.value).toBe('Seas 1\nLakes 9\nIce 12');
  });

  it('offers no text for a scan', async () => {
    await renderEditor({ pdfBytes: await buildTextPdf([[]]) });

    await (await openListScreen()).findByTestId('page-thumbnail-1');

    expect(screen.queryByLabelText('Use this page’s text')).toBeNull();
  });
});

describe('typing', () => {
  it('updates the count in the header', async () => {
    await renderEditor();
    await openListScreen();

    await typeText('Contents list', 'Seas 1\n\nLakes 9\n1.4 ');

    expect(screen.getByText('2 bookmarks so far')).toBeOnTheScreen();
  });

  it('makes no storage call until the autosave', async () => {
    const { storage, draft } = await renderEditor();
    await (await openListScreen()).findByTestId('page-thumbnail-1');
    const stepCount = storage.getStepCount();

    fireEvent.changeText(screen.getByLabelText('Contents list'), 'Seas 1');

    expect(storage.getStepCount()).toBe(stepCount);
    await waitForAutosave();
    expect(readPastedText(storage, draft.id).value).toBe('Seas 1');
  });

  it('indents and outdents the line of the cursor', async () => {
    await renderEditor();
    await openListScreen();
    await typeText('Contents list', 'Seas 1\nTides 2\nLakes 9');
    const field = screen.getByLabelText('Contents list');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 9, end: 9 } } });

    await pressControls(['Indent line', 'Indent line', 'Outdent line']);

    expect(field.props.value).toBe('Seas 1\n    Tides 2\nLakes 9');
  });

  it('is not offered over a saved text that could not be read', async () => {
    const app = await renderEditor();
    await openListScreen();
    await typeText('Contents list', 'Seas 1');
    await waitForAutosave();
    const { readText } = app.storage;
    const readSpy = jest.spyOn(app.storage, 'readText').mockImplementation((path) => {
      if (path.includes('pastedText')) throw new Error('EIO');
      return readText(path);
    });
    await relaunchApp(app);
    await pressControl('Paste or import a list');
    readSpy.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByDisplayValue('Seas 1')).toBeOnTheScreen();
  });
});
