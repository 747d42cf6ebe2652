import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/App';
import { updateAppState } from '@/services/appState';

import { createFakeServices } from '../fakes/createFakeServices';
import { emitAppState } from '../fakes/fakeAppState';
import { seedDraft } from './seedDraft';

const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export function setWindowSize(size) {
  const dimensions = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Launches the whole app, and returns its services. */
export async function renderApp({ services = createFakeServices(), window = PHONE_WINDOW } = {}) {
  setWindowSize(window);
  render(<App services={services} />);
  await act(async () => {});
  return services;
}

/** Launches the app in the Editor of a new draft. The other options are those of `seedDraft`. */
export async function renderEditor({ window = PHONE_WINDOW, ...draftOptions } = {}) {
  const services = createFakeServices();
  const draft = await seedDraft(services, draftOptions);
  updateAppState(services.storage, { lastDraftId: draft.id });
  await renderApp({ services, window });
  await waitForViewer(services);
  return { ...services, draft };
}

/** Ends the app as a force quit does, with no further storage call, then launches it again. */
export function relaunchApp({ storage }) {
  storage.injectFault('processKill');
  screen.unmount();
  storage.clearFault();
  return renderApp({ services: createFakeServices(storage) });
}

/** Moves the app to the background, where no timer fires, and ends it as the system does. */
export function relaunchAfterSystemKill(services) {
  emitAppState('background');
  return relaunchApp(services);
}

/** An asynchronous `act` waits for the functions that stay real. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Advances Jest's fake timers in steps, so that a timer that an update starts can also fire. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await act(async () => jest.advanceTimersByTime(100));
  }
}

export function waitForViewer({ pageRenderer }) {
  return waitFor(() => expect(pageRenderer.getDisplayedPage()).not.toBeNull());
}

/** Waits for the control with this accessibility label, then presses it. */
export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function pressControls(labels) {
  for (const label of labels) await pressControl(label);
}

let touchTimestamp = 0;

/** Presses a control with a touch at `pageY`, which starts `delayMs` after the previous touch. */
export async function tapControl(label, { delayMs = 1000, pageY = 0 } = {}) {
  touchTimestamp += delayMs;
  const nativeEvent = { timestamp: touchTimestamp, pageX: 0, pageY };
  fireEvent(await screen.findByLabelText(label), 'pressIn', { nativeEvent });
  await pressControl(label);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Returns the displayed outline rows in the notation of `buildEntries`. */
export function getOutlineRows() {
  return screen
    .queryAllByTestId('outline-row')
    .map(parseRow)
    .sort((first, second) => first.index - second.index)
    .map(({ line }) => line);
}

function parseRow(row) {
  const [, title, level, pageNumber, noPage] =
    /^(.*), level (\d), (?:page (-?\d+)|(no page))?/.exec(row.props.accessibilityLabel);
  const page = pageNumber ?? (noPage ? 'none' : 'link');
  // FlashList recycles rows, so their order in the tree is not their order on screen.
  let cell = row;
  while (cell.props.index === undefined) cell = cell.parent;
  return { index: cell.props.index, line: `${'  '.repeat(level - 1)}${title} @${page}` };
}
