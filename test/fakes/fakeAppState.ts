import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

/** Jest's own `AppState` discards its listeners. */
export function installFakeAppState() {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppState(appState: AppStateStatus) {
  act(() => listeners.forEach((listener) => listener(appState)));
}
