import { z } from 'zod';

import {
  readDerivedJsonFile,
  readJsonFile,
  readOrQuarantineJsonFile,
  writeJsonFile,
} from '@/services/storage/jsonFile';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

const schema = z.object({ title: z.string() });

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

describe('writeJsonFile', () => {
  it('adds the format version', () => {
    writeJsonFile(storage, 'a.json', { title: 'A' });

    expect(storage.readText('a.json')).toBe('{"formatVersion":2,"title":"A"}');
  });

  it('preserves any string, including a lone surrogate', () => {
    const title = '第一章 📖 \u0000 \ud800 "\\';

    writeJsonFile(storage, 'a.json', { title });

    expect(readJsonFile(storage, 'a.json', schema)).toEqual({ title });
  });

  it('keeps the old value if a write is truncated without an error', () => {
    writeJsonFile(storage, 'a.json', { title: 'old' });
    const truncatingStorage = {
      ...storage,
      writeText: (path, text) => storage.writeText(path, text.slice(0, 5)),
    };

    expect(() => writeJsonFile(truncatingStorage, 'a.json', { title: 'new' })).toThrow('5 bytes');
    expect(readJsonFile(storage, 'a.json', schema)).toEqual({ title: 'old' });
  });

  it('does not truncate a temporary file that is the only copy', () => {
    storage.writeText('a.json.tmp', '{"formatVersion":2,"title":"only copy"}');
    storage.injectFault('diskFull');

    expect(() => writeJsonFile(storage, 'a.json', { title: 'new' })).toThrow('ENOSPC');
    expect(readJsonFile(storage, 'a.json', schema)).toEqual({ title: 'only copy' });
  });
});

describe('readJsonFile', () => {
  it('returns null for a missing file', () => {
    expect(readJsonFile(storage, 'a.json', schema)).toBeNull();
  });

  it('finishes a save whose temporary file is complete', () => {
    writeJsonFile(storage, 'a.json', { title: 'old' });
    storage.writeText('a.json.tmp', '{"formatVersion":2,"title":"new"}');

    expect(readJsonFile(storage, 'a.json', schema)).toEqual({ title: 'new' });
  });

  it('discards a temporary file that ends inside a UTF-8 sequence', () => {
    writeJsonFile(storage, 'a.json', { title: 'old' });
    storage.writeFile('a.json.tmp', Buffer.from('{"title":"第').subarray(0, -1));

    expect(readJsonFile(storage, 'a.json', schema)).toEqual({ title: 'old' });
    expect(storage.listFiles()).toEqual(['a.json']);
  });

  it('keeps a temporary file that cannot be read', () => {
    storage.writeText('a.json.tmp', '{"formatVersion":2,"title":"only copy"}');
    storage.failNextRead('a.json.tmp');

    expect(() => readJsonFile(storage, 'a.json', schema)).toThrow('EIO');
    expect(readJsonFile(storage, 'a.json', schema)).toEqual({ title: 'only copy' });
  });

  it.each([
    ['', 'invalidContent'],
    ['null', 'invalidContent'],
    ['{"formatVersion":2,"tit', 'invalidContent'],
    ['{"title":"A"}', 'invalidContent'],
    ['{"formatVersion":2,"title":5}', 'invalidContent'],
    ['{"formatVersion":3,"title":"A"}', 'newerVersion'],
  ])('reports %j as %s and keeps the file', (text, reason) => {
    storage.writeText('a.json', text);

    expect(() => readJsonFile(storage, 'a.json', schema)).toThrow(reason);
    expect(storage.readText('a.json')).toBe(text);
  });
});

describe('readOrQuarantineJsonFile', () => {
  it('throws a read error, and quarantines nothing', () => {
    writeJsonFile(storage, 'a.json', { title: 'A' });
    storage.failNextRead('a.json');

    expect(() => readOrQuarantineJsonFile(storage, 'a.json', schema)).toThrow('EIO');
    expect(storage.listFiles()).toEqual(['a.json']);
  });

  it('treats invalid UTF-8 as a missing file', () => {
    storage.writeFile('a.json', Uint8Array.of(0xff));

    expect(readOrQuarantineJsonFile(storage, 'a.json', schema)).toBeNull();
  });

  it('keeps every corrupt version under its own name', () => {
    for (const text of ['first', 'second']) {
      storage.writeText('a.json', text);
      readOrQuarantineJsonFile(storage, 'a.json', schema);
    }

    expect(storage.readText('a.json.corrupt-1')).toBe('first');
    expect(storage.readText('a.json.corrupt-2')).toBe('second');
  });
});

describe('readDerivedJsonFile', () => {
  it('reads a file of the current format', () => {
    writeJsonFile(storage, 'a.json', { title: 'A' });

    expect(readDerivedJsonFile(storage, 'a.json', schema)).toEqual({ title: 'A' });
  });

  it.each(['', '{"formatVersion":1,"title":"A"}', '{"formatVersion":3,"title":"A"}'])(
    'treats %j as missing, and quarantines nothing',
    (text) => {
      storage.writeText('a.json', text);

      expect(readDerivedJsonFile(storage, 'a.json', schema)).toBeNull();
      expect(storage.listFiles()).toEqual(['a.json']);
    },
  );
});
