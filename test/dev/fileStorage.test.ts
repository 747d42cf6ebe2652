import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeFileStorage } from '@/dev/cli/nodeFileStorage';
import { createMemoryFileStorage } from '@/dev/memoryFileStorage';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { testFileStorageContract } from '@/test/support/fileStorageContract';

describe('the Node storage', () => {
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'capitula-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function createReadOnlyFile(text) {
    writeFileSync(join(directory, 'external'), text, { mode: 0o444 });
    return join(directory, 'external');
  }

  testFileStorageContract(() => ({
    storage: createNodeFileStorage(join(directory, 'root')),
    createExternalUri: createReadOnlyFile,
  }));

  it('makes the copy of a read-only file writable', async () => {
    await createNodeFileStorage(directory).copyExternalFile(createReadOnlyFile(''), 'copy');

    expect(statSync(join(directory, 'copy')).mode & 0o777).toBe(0o644);
  });
});

describe('the in-memory storage', () => {
  async function readExternalFile(uri) {
    return new TextEncoder().encode(uri);
  }

  testFileStorageContract(() => ({
    storage: createMemoryFileStorage({ readExternalFile }),
    createExternalUri: (text) => text,
  }));

  it('reports the changes from which a mirror can restore it', () => {
    const mirror = new Map();
    const storage = createMemoryFileStorage({
      readExternalFile,
      onFileChanged: (path, bytes) =>
        bytes ? mirror.set(path, bytes.slice()) : mirror.delete(path),
    });
    storage.writeText('a/source', '0');
    storage.moveFile('a/source', 'a/b/file');
    const writer = storage.openWriter('a/b/file');
    writer.writeBytes(1, new TextEncoder().encode('1'));
    writer.close();

    const restored = createMemoryFileStorage({ readExternalFile, initialFiles: [...mirror] });

    expect([restored.listDirectory('a'), restored.readText('a/b/file')]).toEqual([['b'], '01']);
  });
});

describe('the fault-injecting storage', () => {
  testFileStorageContract(() => {
    const storage = createFakeStorage();
    return {
      storage,
      createExternalUri: (text) => storage.createExternalFile('name', Buffer.from(text)).uri,
    };
  });

  it('can be killed between the deletion and the rename of a move', () => {
    const storage = createFakeStorage();
    storage.writeText('source', 'new');
    storage.writeText('destination', 'old');
    storage.injectFault('processKill', 1);

    expect(() => storage.moveFile('source', 'destination')).toThrow('killed');
    expect(storage.listFiles()).toEqual(['source']);
  });

  it('leaves a partial file on a full disk', () => {
    const storage = createFakeStorage();
    storage.injectFault('diskFull');

    expect(() => storage.writeText('file', '0123')).toThrow('ENOSPC');
    expect(storage.readText('file')).toBe('01');
  });
});
