// The app with the device's storage, picker and incoming files, on mocks of their native modules.

import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';

import { createAndroidIncomingFiles } from '@/services/device/androidIncomingFiles';
import { createDeviceFilePicker } from '@/services/device/deviceFilePicker';
import { deviceFileStorage } from '@/services/device/deviceFileStorage';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { clearMockFileSystem, createMockFile } from '@/test/support/mockFileSystem';
import { pressControl, renderApp } from '@/test/support/renderApp';

import { findEditor } from './librarySupport';

jest.mock('@/core/limits', () => ({
  ...jest.requireActual('@/core/limits'),
  LARGE_FILE_BYTES: 100,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => null }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

let original: File;

/** Does what both libraries do natively. */
function copyOriginalToCache() {
  const copy = createMockFile(Paths.cache, 'library/Atlas.pdf');
  copy.write(original.bytesSync());
  return copy.uri;
}

function launchApp() {
  const services = {
    ...createFakeServices(deviceFileStorage),
    filePicker: createDeviceFilePicker(),
    incomingFiles: createAndroidIncomingFiles(),
  };
  return renderApp({ services });
}

async function pickOriginal() {
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
    const uri = copyToCacheDirectory ? copyOriginalToCache() : original.uri;
    return { canceled: false, assets: [{ uri, name: 'Atlas.pdf', size: original.size }] };
  });
  await launchApp();
  await pressControl('Import PDF');
}

async function shareOriginal() {
  const value = original.uri;
  jest.mocked(getSharedPayloads).mockReturnValue([{ value }]);
  jest
    .mocked(getResolvedSharedPayloadsAsync)
    .mockImplementation(async () => [{ value, contentUri: copyOriginalToCache() }]);
  await launchApp();
}

describe.each([
  ['picked', pickOriginal],
  ['shared', shareOriginal],
])('a large PDF that is %s on Android', (_, sendOriginal) => {
  beforeEach(async () => {
    clearMockFileSystem();
    jest.mocked(getSharedPayloads).mockReturnValue([]);
    original = createMockFile('content://drive/', 'document/7');
    original.write(await buildPdf({ pageCount: 3 }));
  });

  it('is not copied before the warning', async () => {
    await sendOriginal();

    await screen.findByText('Import this large PDF?');
    expect([...Paths.cache.list(), ...Paths.document.list()]).toEqual([]);
  });

  it('is imported under its display name after the warning', async () => {
    await sendOriginal();

    await pressControl('Import');

    expect(await findEditor('Atlas')).toBeOnTheScreen();
  });
});
