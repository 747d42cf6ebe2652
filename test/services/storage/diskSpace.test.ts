import { hasFreeSpace, isDiskFull } from '@/services/storage/diskSpace';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

function createStorageWithFreeSpace(byteCount) {
  const storage = createFakeStorage();
  storage.setFreeSpace(byteCount);
  return storage;
}

describe('hasFreeSpace', () => {
  it.each([
    ['ample', 200_000_000, true],
    ['exactly the requested size, without a margin', 100_000_000, false],
    ['unknown', null, true],
  ])('when the free space is %s', async (_, freeByteCount, expected) => {
    expect(await hasFreeSpace(createStorageWithFreeSpace(freeByteCount), 100_000_000)).toBe(
      expected,
    );
  });
});

describe('isDiskFull', () => {
  it('recognizes ENOSPC, whatever the free space', async () => {
    const error = new Error('write failed: ENOSPC (No space left on device)');

    expect(await isDiskFull(createFakeStorage(), error, 0)).toBe(true);
  });

  it('recognizes a localized message by the free space', async () => {
    const error = new Error('Die Datei konnte nicht gesichert werden.');

    expect(await isDiskFull(createStorageWithFreeSpace(1000), error, 5000)).toBe(true);
  });

  it('does not blame the disk for another failure', async () => {
    expect(await isDiskFull(createFakeStorage(), new Error('EACCES'), 5000)).toBe(false);
  });
});
