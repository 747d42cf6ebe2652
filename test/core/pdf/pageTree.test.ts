import { MAX_PAGE_COUNT } from '@/core/limits';
import { DamagedPdfError } from '@/core/pdf/pdfErrors';
import { assembleBook } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

jest.mock('@/core/limits', () => ({
  ...jest.requireActual('@/core/limits'),
  MAX_PAGE_COUNT: 1000,
}));

function formatNode(count, kidNumbers) {
  return `<</Type/Pages/Count ${count}/Kids[${kidNumbers.map((number) => `${number} 0 R`).join(' ')}]>>`;
}

async function readPageObjectNumbers(objects) {
  return (await inspectFile(assembleBook(objects))).index.pageObjectNumbers;
}

describe('readPageRefs', () => {
  it('checks each kid even if /Count equals the number of kids', async () => {
    const objects = {
      2: formatNode(3, [20, 21, 3]),
      20: formatNode(2, [5, 4]),
      21: formatNode(0, []),
    };

    expect(await readPageObjectNumbers(objects)).toEqual([5, 4, 3]);
  });

  it.each([1, 7, 2 ** 31])('ignores a wrong /Count of %d', async (count) => {
    expect(await readPageObjectNumbers({ 2: formatNode(count, [3, 4, 5]) })).toEqual([3, 4, 5]);
  });

  it('accepts a page without /Type', async () => {
    expect(await readPageObjectNumbers({ 4: '<</Parent 2 0 R>>' })).toEqual([3, 4, 5]);
  });

  it('skips a cycle', async () => {
    expect(await readPageObjectNumbers({ 2: formatNode(2, [3, 2, 4]) })).toEqual([3, 4]);
  });

  it('reads a tree that is deeper than the call stack', async () => {
    const depth = 20_000;
    const nodes = Array.from({ length: depth }, (_, index) => [
      20 + index,
      formatNode(1, [index === depth - 1 ? 3 : 21 + index]),
    ]);

    expect(
      await readPageObjectNumbers({ 2: formatNode(1, [20]), ...Object.fromEntries(nodes) }),
    ).toEqual([3]);
  });

  it('rejects a file that has lost a counted page', async () => {
    await expect(readPageObjectNumbers({ 2: formatNode(3, [3, 99, 5]) })).rejects.toThrow(
      DamagedPdfError,
    );
  });

  it('rejects a file without pages', async () => {
    await expect(readPageObjectNumbers({ 2: formatNode(0, []) })).rejects.toThrow(DamagedPdfError);
  });

  it('names the limit when there are too many pages', async () => {
    const objects = {
      2: formatNode(1, [3, ...Array(MAX_PAGE_COUNT).fill(4)]),
    };

    await expect(readPageObjectNumbers(objects)).rejects.toThrow('more than 1,000 pages');
  });
});
