import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createDeviceServices } from '@/services/device/createDeviceServices';

jest.mock('react-native-blob-util', () => ({
  MediaCollection: { createMediafile: jest.fn(), writeToMediafile: jest.fn() },
  fs: { stat: jest.fn(), unlink: jest.fn() },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-pdf-light', () => ({ PdfView: 'PdfView' }));

const MEDIA_URI = 'content://media/external_primary/downloads/7';
const PATH = 'exports/a/第1章 index.csv';
const CONTENT = 'export';

const { MediaCollection, fs } = jest.mocked(ReactNativeBlobUtil);

function saveOnAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const { storage, fileSharer } = createDeviceServices();
  storage.writeText(PATH, CONTENT);
  return fileSharer.saveFileToDevice(PATH);
}

describe('"Save to device" on Android', () => {
  beforeEach(() => {
    MediaCollection.createMediafile.mockReset().mockResolvedValue(MEDIA_URI);
    MediaCollection.writeToMediafile.mockReset();
    fs.stat.mockReset().mockResolvedValue({ size: CONTENT.length });
    fs.unlink.mockReset();
  });

  it('creates the file in Downloads from Android 11 on', async () => {
    expect(await saveOnAndroid(30)).toBe('savedToDownloads');
    expect(MediaCollection.createMediafile).toHaveBeenCalledWith(
      { name: '第1章 index.csv', parentFolder: '', mimeType: 'text/csv' },
      'Download',
    );
  });

  it('passes a path without percent-encoding', async () => {
    await saveOnAndroid(30);

    const expectedPath = `file:///mock/document/capitula/${PATH}`;
    expect(MediaCollection.writeToMediafile).toHaveBeenCalledWith(MEDIA_URI, expectedPath);
  });

  it('opens the directory picker on Android 10', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('The picker failed'));

    await expect(saveOnAndroid(29)).rejects.toThrow('The picker failed');
  });

  it('deletes the file after a failed write', async () => {
    MediaCollection.writeToMediafile.mockRejectedValue(new Error('Failed to get output stream.'));

    await expect(saveOnAndroid(30)).rejects.toThrow('The file wasn’t saved');
    expect(fs.unlink).toHaveBeenCalledWith(MEDIA_URI);
  });

  it('does not report a truncated copy as saved', async () => {
    fs.stat.mockResolvedValue({ size: 0 });

    await expect(saveOnAndroid(30)).rejects.toThrow('The file wasn’t saved');
  });

  it('says so if the partial copy cannot be deleted', async () => {
    fs.stat.mockResolvedValue({ size: 0 });
    fs.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(saveOnAndroid(30)).rejects.toThrow('remove any incomplete copy');
  });
});
