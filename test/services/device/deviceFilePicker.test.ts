import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceFilePicker } from '@/services/device/deviceFilePicker';
import { createMockFile } from '@/test/support/mockFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

describe('the device file picker', () => {
  let picker;
  let cacheCopy;

  beforeEach(() => {
    picker = createDeviceFilePicker();
    cacheCopy = createMockFile(Paths.cache, 'DocumentPicker/copy.pdf', '12345');
    // Android's providers need not report a size.
    const asset = { uri: cacheCopy.uri, name: 'Book.pdf', size: null };
    jest
      .mocked(getDocumentAsync)
      .mockReset()
      .mockResolvedValue({ canceled: false, assets: [asset] });
  });

  afterEach(() => jest.restoreAllMocks());

  it('requests a cache copy of a PDF', async () => {
    await picker.pickPdf();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['application/pdf'],
      copyToCacheDirectory: true,
    });
  });

  it('returns the display name and the size of the copy', async () => {
    expect(await picker.pickPdf()).toMatchObject({ uri: cacheCopy.uri, name: 'Book.pdf', size: 5 });
  });

  it('resolves to null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickPdf()).toBeNull();
  });

  it('deletes the copy on release', async () => {
    (await picker.pickPdf()).release();

    expect(cacheCopy.exists).toBe(false);
  });

  it('does not throw if the release fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw new Error('EIO');
    });

    expect((await picker.pickPdf()).release).not.toThrow();
  });

  it('opens one system picker for overlapping calls', async () => {
    await Promise.all([picker.pickPdf(), picker.pickTextFile()]);

    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  it('opens again after a failure', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(picker.pickPdf()).rejects.toThrow('ENOSPC');

    expect(await picker.pickPdf()).not.toBeNull();
  });

  it('reads the bytes of a text file', async () => {
    const file = await picker.pickTextFile();

    expect(new TextDecoder().decode(await file.readBytes())).toBe('12345');
  });

  it('offers CSV files that Android labels as spreadsheets', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await picker.pickTextFile();

    expect(jest.mocked(getDocumentAsync).mock.calls[0][0].type).toContain(
      'application/vnd.ms-excel',
    );
  });
});
