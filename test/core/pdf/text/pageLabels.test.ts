import { buildContentPdf, openText } from '@/test/fixtures/textPdfObjects';

async function readLabels(tree) {
  const text = await openText(
    buildContentPdf('', { pageCount: 3, catalogEntries: `/PageLabels ${tree}` }),
  );
  return text.readPageLabels();
}

describe('readPageLabels', () => {
  it.each([
    ['restarts at each range', '0<</S/r>>2<</S/D>>', ['i', 'ii', '1']],
    ['starts at /St', '0<</S/R/St 48>>', ['XLVIII', 'XLIX', 'L']],
    ['doubles letters after z', '0<</S/a/St 26>>', ['z', 'aa', 'bb']],
    ['puts the prefix first', '0<</P(Cover)>>1<</P(A-)/S/D>>', ['Cover', 'A-1', 'A-2']],
    ['numbers the pages before the first range', '2<</S/A>>', ['1', '2', 'A']],
    ['writes a huge letter numeral in digits', '2<</S/A/St 2000000000>>', ['1', '2', '2000000000']],
  ])('%s', async (_name, entries, expected) => {
    expect(await readLabels(`<</Nums[${entries}]>>`)).toEqual(expected);
  });

  it('reads the ranges of every node of the tree', async () => {
    const labels = await readLabels('<</Kids[<</Nums[0<</S/r>>]>><</Nums[1<</S/D>>]>>]>>');

    expect(labels).toEqual(['i', '1', '2']);
  });

  it.each(['-1', '0.5'])('ignores a range whose key is %s', async (key) => {
    expect(await readLabels(`<</Nums[${key}<</S/r>>]>>`)).toBeNull();
  });

  it('returns null without /PageLabels', async () => {
    expect(await readLabels('null')).toBeNull();
  });
});
