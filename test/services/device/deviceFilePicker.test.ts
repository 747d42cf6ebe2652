import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceFilePicker } from '@/services/device/deviceFilePicker';
import { createMockFile } from '@/test/support/mockFileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function setPickedFile({ uri }, size) {
  const assets = [{ uri, name: 'Book.pdf', size }];
  jest.mocked(getDocumentAsync).mockReset().mockResolvedValue({ canceled: false, assets });
}

describe('the device file picker', () => {
  let picker;
  let inboxCopy;

  beforeEach(() => {
    picker = createDeviceFilePicker();
    inboxCopy = createMockFile(Paths.cache, 'app.capitula-Inbox/Book.pdf', '12345');
    // iOS reports 0 if it cannot look the size up.
    setPickedFile(inboxCopy, 0);
  });

  afterEach(() => jest.restoreAllMocks());

  it('does not let the library copy on the main thread', async () => {
    await picker.pickPdf();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['application/pdf'],
      copyToCacheDirectory: false,
    });
  });

  it('returns the display name and the size of the copy', async () => {
    expect(await picker.pickPdf()).toMatchObject({ name: 'Book.pdf', size: 5 });
  });

  it('keeps the picked file after iOS has emptied its inbox', async () => {
    const { uri } = await picker.pickPdf();

    inboxCopy.parentDirectory.delete();

    expect(new File(uri).textSync()).toBe('12345');
  });

  it('resolves to null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickPdf()).toBeNull();
  });

  it('deletes iOS’s copy on release', async () => {
    const { uri, release } = await picker.pickPdf();

    release();

    expect(inboxCopy.exists).toBe(false);
    expect(new File(uri).exists).toBe(false);
  });

  it.each([5, null])('never deletes an Android original of the size %p', async (size) => {
    const original = createMockFile('content://drive/', 'document/7', '12345');
    setPickedFile(original, size);

    (await picker.pickPdf()).release();

    expect(original.exists).toBe(true);
  });

  it('measures a file whose Android provider reports no size', async () => {
    setPickedFile(createMockFile('content://drive/', 'document/7', '12345'), null);

    expect((await picker.pickTextFile()).size).toBe(5);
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
