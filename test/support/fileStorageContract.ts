import type { FileStorage } from '@/services/types';

interface ContractSubject {
  storage: FileStorage;
  /** Creates a file outside the storage and returns its URI. */
  createExternalUri: (text: string) => string;
}

/** Declares the tests that every `FileStorage` passes. `createSubject` returns an empty storage. */
export function testFileStorageContract(createSubject: () => ContractSubject) {
  let storage: FileStorage;
  let createExternalUri: ContractSubject['createExternalUri'];

  beforeEach(() => {
    ({ storage, createExternalUri } = createSubject());
  });

  function readRange(path: string, offset: number, length: number) {
    const reader = storage.openReader(path);
    const bytes = reader.readBytes(offset, length);
    reader.close();
    return new TextDecoder().decode(bytes);
  }

  function writeRange(path: string, offset: number, text: string) {
    const writer = storage.openWriter(path);
    writer.writeBytes(offset, new TextEncoder().encode(text));
    writer.close();
  }

  it('reads back text, creating the parent directories', () => {
    storage.writeText('a/b/file', 'Глава 第一章 📖');

    expect(storage.readText('a/b/file')).toBe('Глава 第一章 📖');
  });

  it('truncates a file when it writes text', () => {
    storage.writeText('file', 'long content');

    storage.writeText('file', 'short');

    expect(storage.readText('file')).toBe('short');
  });

  it('measures a file in UTF-8 bytes', () => {
    storage.writeText('file', '第一章');

    expect(storage.getFileSize('file')).toBe(9);
  });

  it('gives an empty file the size 0', () => {
    storage.writeText('file', '');

    expect(storage.getFileSize('file')).toBe(0);
  });

  it.each(['missing', 'directory'])('gives the path "%s" no size', (path) => {
    storage.writeText('directory/file', 'content');

    expect(storage.getFileSize(path)).toBeNull();
  });

  it.each(['readText', 'openReader'] as const)('throws from %s for a missing file', (method) => {
    expect(() => storage[method]('missing')).toThrow();
  });

  it('lists the direct children of a directory', () => {
    storage.writeText('a/file', '');
    storage.writeText('a/b/nested', '');
    storage.writeText('ab/other', '');

    expect(storage.listDirectory('a').sort()).toEqual(['b', 'file']);
  });

  it('lists a missing directory as empty', () => {
    expect(storage.listDirectory('missing')).toEqual([]);
  });

  it('keeps a name that a URI must escape', () => {
    storage.writeText('a/第1章 #2 & 50%.pdf', '');

    expect(storage.listDirectory('a')).toEqual(['第1章 #2 & 50%.pdf']);
  });

  it('gives a reader the size of its file', () => {
    storage.writeText('file', '0123456789');

    const reader = storage.openReader('file');

    expect(reader.size).toBe(10);
    reader.close();
  });

  it.each([
    ['inside the file', 2, 3, '234'],
    ['that crosses the end', 8, 5, '89'],
    ['that starts past the end', 20, 5, ''],
  ])('reads a range %s', (_, offset, length, expectedText) => {
    storage.writeText('file', '0123456789');

    expect(readRange('file', offset, length)).toBe(expectedText);
  });

  it('returns a copy of the bytes that it reads', () => {
    storage.writeText('file', 'content');
    const reader = storage.openReader('file');

    reader.readBytes(0, 7).fill(0);
    reader.close();

    expect(storage.readText('file')).toBe('content');
  });

  it('creates a missing file and its directories for a writer', () => {
    writeRange('a/b/file', 0, 'new');

    expect(storage.readText('a/b/file')).toBe('new');
  });

  it.each([
    ['inside the file', 1, '0ab3'],
    ['that crosses the end', 3, '012ab'],
    ['at the end', 4, '0123ab'],
  ])('writes a range %s', (_, offset, expectedText) => {
    storage.writeText('file', '0123');

    writeRange('file', offset, 'ab');

    expect(storage.readText('file')).toBe(expectedText);
  });

  it('replaces the destination of a move', () => {
    storage.writeText('source', 'new');
    storage.writeText('destination', 'old content');

    storage.moveFile('source', 'destination');

    expect(storage.readText('destination')).toBe('new');
  });

  it('removes the source of a move', () => {
    storage.writeText('source', 'content');

    storage.moveFile('source', 'a/destination');

    expect(storage.getFileSize('source')).toBeNull();
  });

  it('deletes a directory with its content, and no sibling with the same prefix', () => {
    storage.writeText('root/a/b/file', '');
    storage.writeText('root/ab/file', '');

    storage.deletePath('root/a');

    expect(storage.listDirectory('root')).toEqual(['ab']);
  });

  it('keeps a directory after its last file is deleted', () => {
    storage.writeText('root/a/file', '');

    storage.deletePath('root/a/file');

    expect([storage.listDirectory('root'), storage.listDirectory('root/a')]).toEqual([['a'], []]);
  });

  it('ignores the deletion of a missing path', () => {
    expect(() => storage.deletePath('a/missing')).not.toThrow();
  });

  it('makes a copy that is independent of its source', async () => {
    storage.writeText('source', '0123');

    await storage.copyFile('source', 'a/copy');
    writeRange('a/copy', 0, 'ab');

    expect([storage.readText('source'), storage.readText('a/copy')]).toEqual(['0123', 'ab23']);
  });

  it('rejects the copy of a missing file', async () => {
    await expect(storage.copyFile('missing', 'copy')).rejects.toThrow();
  });

  it('copies an external file', async () => {
    await storage.copyExternalFile(createExternalUri('external'), 'a/copy');

    expect(storage.readText('a/copy')).toBe('external');
  });
}
