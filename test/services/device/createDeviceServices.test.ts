import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Directory, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { clearMockFileSystem, createMockFile } from '@/test/support/mockFileSystem';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-pdf-light', () => ({ PdfView: 'PdfView' }));

const { excludeFromBackupKey } = ReactNativeBlobUtil.ios;

describe('createDeviceServices', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
    clearMockFileSystem();
  });

  it('creates the storage root and excludes it from iOS backups', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    createDeviceServices();

    expect(new Directory(Paths.document, 'capitula').exists).toBe(true);
    expect(excludeFromBackupKey).toHaveBeenCalledWith('/mock/document/capitula');
  });

  it('does not call the iOS backup API on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    createDeviceServices();

    expect(excludeFromBackupKey).not.toHaveBeenCalled();
  });

  it.each(['DocumentPicker', 'IncomingFiles', 'expo-sharing'])(
    'deletes the copies left in the %s cache',
    (name) => {
      const copy = createMockFile(Paths.cache, `${name}/copy.pdf`);

      createDeviceServices();

      expect(copy.exists).toBe(false);
    },
  );

  it('reads the system clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('Chapter 1');

    expect(await createDeviceServices().clipboard.readText()).toBe('Chapter 1');
  });

  it('writes the system clipboard', async () => {
    await createDeviceServices().clipboard.writeText('Chapter 1');

    expect(setStringAsync).toHaveBeenCalledWith('Chapter 1');
  });
});
