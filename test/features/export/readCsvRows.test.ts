import { readCsvRows } from '@/features/export/readCsvRows';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

describe('readCsvRows', () => {
  it('reads only the first whole rows of a very large file', () => {
    const storage = createFakeStorage();
    const title = 'A'.repeat(993);
    const text = `level,title,page,path\r\n${`1,${title},1,\r\n`.repeat(17_000)}`;
    storage.writeFile('index.csv', new Uint8Array(Buffer.from(text)));

    expect(readCsvRows(storage, 'index.csv')).toEqual({
      rows: Array(499).fill(['1', title, '1', '']),
      isExcerpt: true,
    });
  });
});
