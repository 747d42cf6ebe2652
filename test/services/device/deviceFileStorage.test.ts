import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { deviceFileStorage as storage } from '@/services/device/deviceFileStorage';
import { testFileStorageContract } from '@/test/support/fileStorageContract';
import { clearMockFileSystem, createMockFile } from '@/test/support/mockFileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system/legacy', () => ({
  copyAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
}));

describe('deviceFileStorage', () => {
  beforeEach(clearMockFileSystem);
  afterEach(() => jest.restoreAllMocks());

  testFileStorageContract(() => ({
    storage,
    createExternalUri: (text) => createMockFile(Paths.cache, 'external', text).uri,
  }));

  it('keeps its files in one subdirectory of the documents directory', () => {
    storage.writeText('a/file', 'content');

    expect(new File(Paths.document, 'capitula/a/file').textSync()).toBe('content');
  });

  it('opens a reader without write access', () => {
    storage.writeText('file', 'content');
    const open = jest.spyOn(File.prototype, 'open');

    storage.openReader('file').close();

    expect(open).toHaveBeenCalledWith(FileMode.ReadOnly);
  });

  it('rewrites a copy that inherited a read-only mode', async () => {
    const { uri } = createMockFile(Paths.cache, 'external', 'content');
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (copy) => copy.write('read-only'));
    jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
      throw new Error('EACCES');
    });

    await storage.copyExternalFile(uri, 'copy');

    expect(storage.readText('copy')).toBe('content');
  });

  it('streams from an Android provider whose direct copy is empty', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (copy) => copy.write(''));
    jest.mocked(copyAsync).mockImplementation(async ({ to }) => new File(to).write('content'));

    await storage.copyExternalFile('content://drive/document/7', 'copy');

    expect(storage.readText('copy')).toBe('content');
  });

  it('leaves no cache file after a failed copy from an Android provider', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (copy) => {
      copy.write('part');
      throw new Error('ENOSPC');
    });

    await expect(storage.copyExternalFile('content://drive/7', 'copy')).rejects.toThrow('ENOSPC');
    expect(new Directory(Paths.cache, 'IncomingFiles').list()).toEqual([]);
  });

  it('round-trips a range that is larger than one native transfer', () => {
    const bytes = Buffer.alloc(9_000_001, 'seven b');
    const writer = storage.openWriter('file');
    writer.writeBytes(0, bytes);
    writer.close();

    const result = storage.openReader('file').readBytes(1, bytes.length);

    expect(bytes.subarray(1).equals(result)).toBe(true);
  });

  it.each([-1, 0.5])('does not pass the offset %p to the native handle', (offset) => {
    storage.writeText('file', 'content');

    expect(() => storage.openReader('file').readBytes(offset, 2)).toThrow(RangeError);
  });

  it('reports the free space', async () => {
    jest.mocked(getFreeDiskStorageAsync).mockResolvedValue(5000);

    expect(await storage.getFreeSpace()).toBe(5000);
  });

  it('reports the free space as unknown if the system cannot determine it', async () => {
    jest.mocked(getFreeDiskStorageAsync).mockRejectedValue(new Error('Cannot determine capacity'));

    expect(await storage.getFreeSpace()).toBeNull();
  });
});
