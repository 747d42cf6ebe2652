import { recoverStorage } from '@/services/storage/recoverStorage';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

describe('recoverStorage', () => {
  it.each([
    ['draft', ['drafts/a/draft.json', 'drafts/a/items.json', 'drafts/a/source.pdf']],
    ['export', ['exports/a/Book.pdf', 'exports/a/exportRecords.json']],
  ])('keeps every file of a corrupt %s', (_, paths) => {
    const storage = createFakeStorage();
    for (const path of paths) storage.writeText(path, 'corrupt');

    recoverStorage(storage);

    expect(storage.listFiles()).toEqual(paths);
  });

  it('continues after a failure in one directory', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const storage = createFakeStorage();
    storage.writeText('exports/a/Book.pdf', 'partial');
    storage.writeText('drafts/b/source.pdf', 'partial');
    jest.spyOn(storage, 'deletePath').mockImplementationOnce(() => {
      throw new Error('EIO');
    });

    recoverStorage(storage);

    expect(storage.listFiles()).toEqual(['exports/a/Book.pdf']);
  });
});
