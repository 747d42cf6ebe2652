import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceFileSharer } from '@/services/device/deviceFileSharer';
import { deviceFileStorage } from '@/services/device/deviceFileStorage';
import { saveToPickedDirectory } from '@/services/device/saveToPickedDirectory';
import { clearMockFileSystem, createMockFile } from '@/test/support/mockFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = 'exports/a/My book.pdf';
const REQUEST = { path: PATH, mimeType: 'application/pdf' };

let sharer;

function createNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
  clearMockFileSystem();
  deviceFileStorage.writeText(PATH, 'export');
  sharer = createDeviceFileSharer(saveToPickedDirectory);
});

afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('passes the file URI, the MIME type and the iPad anchor', async () => {
    const anchor = { x: 1, y: 2, width: 44, height: 44 };

    await sharer.shareFile({ ...REQUEST, anchor });

    const expectedUri = `${Paths.document.uri}capitula/exports/a/My%20book.pdf`;
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'application/pdf', anchor });
  });

  it('opens one share sheet for a double tap', async () => {
    await Promise.all([sharer.shareFile(REQUEST), sharer.shareFile(REQUEST)]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('shares again even if an earlier share never settles', async () => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
    void sharer.shareFile(REQUEST);
    jest.advanceTimersByTime(1000);

    await sharer.shareFile(REQUEST);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  it('rejects if sharing is unavailable', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Unavailable'));

    await expect(sharer.shareFile(REQUEST)).rejects.toThrow('Unavailable');
  });
});

describe('saveFileToDevice', () => {
  let pickedDirectory;

  beforeEach(() => {
    pickedDirectory = Paths.cache.createDirectory('picked');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
  });

  it('copies the file into the picked directory', async () => {
    expect(await sharer.saveFileToDevice(PATH)).toBe('saved');
    expect(new File(pickedDirectory, 'My book.pdf').textSync()).toBe('export');
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'treats %s as a cancellation',
    async (code) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createNativeError(code));

      expect(await sharer.saveFileToDevice(PATH)).toBe('cancelled');
    },
  );

  it('rejects for any other failure of the picker', async () => {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(sharer.saveFileToDevice(PATH)).rejects.toThrow('Native failure');
  });

  it('refuses to overwrite a file on iOS', async () => {
    const existingFile = createMockFile(pickedDirectory, 'My book.pdf', 'existing');

    await expect(sharer.saveFileToDevice(PATH)).rejects.toThrow('already has a file');
    expect(existingFile.textSync()).toBe('existing');
  });

  it.each([
    ['ios', 'My book.pdf'],
    ['android', 'primary:My book.pdf'],
  ])('deletes only its own partial copy on %s', async (platform, entryName) => {
    jest.replaceProperty(Platform, 'OS', platform);
    createMockFile(pickedDirectory, 'Not My book.pdf', 'a');
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      createMockFile(pickedDirectory, entryName, 'exp');
      throw createNativeError('ERR_UNEXPECTED');
    });

    await expect(sharer.saveFileToDevice(PATH)).rejects.toThrow('enough storage, then try again');
    expect(pickedDirectory.list().map(({ name }) => name)).toEqual(['Not My book.pdf']);
  });

  it.each([
    ['ERR_DESTINATION_ALREADY_EXISTS', 'already has a file'],
    ['ERR_UNEXPECTED', 'remove any incomplete copy'],
  ])('explains %s on Android', async (code, expectedAdvice) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(createNativeError(code));

    await expect(sharer.saveFileToDevice(PATH)).rejects.toThrow(expectedAdvice);
  });
});
