import { act } from '@testing-library/react-native';

/** Delays the next copy, as a large file does. Returns the function that lets it finish. */
export function pauseCopy(storage, methodName: 'copyFile' | 'copyExternalFile') {
  const copy = storage[methodName];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  storage[methodName] = async (...paths) => {
    storage[methodName] = copy;
    await resumed;
    await copy(...paths);
  };
  return () => act(async () => resume());
}
