import { formatStream } from '@/test/fixtures/pdfBuilder';
import { formatCompositeFont, formatTextObject, readLines } from '@/test/fixtures/textPdfObjects';

const IDENTITY_ENTRIES = '/Encoding/Identity-H/ToUnicode 10 0 R';

function showString(font, string, objects = {}) {
  return readLines(formatTextObject(`/T 10 Tf ${string} Tj`), {
    fonts: `/T${font}`,
    objects: { 10: formatStream('', 'beginbfrange <0001> <0020> <0041> endbfrange'), ...objects },
  });
}

describe('loadCompositeFont', () => {
  it('decodes two-byte codes with /ToUnicode', async () => {
    const lines = await showString(formatCompositeFont(IDENTITY_ENTRIES), '<00010002>');

    expect(lines).toMatchObject([{ text: 'AB' }]);
  });

  it('takes widths from both forms of /W, and then from /DW', async () => {
    const font = formatCompositeFont(IDENTITY_ENTRIES, '/DW 800/W[1[200 300]3 4 500]');

    expect(await showString(font, '<0001000200040005>')).toMatchObject([{ right: 118 }]);
  });

  it('applies no word spacing to the two-byte code 32', async () => {
    const lines = await showString(formatCompositeFont(IDENTITY_ENTRIES), '50 Tw <00200001>');

    expect(lines).toMatchObject([{ right: 120 }]);
  });

  it('splits codes of mixed length by an embedded CMap', async () => {
    const lines = await showString(
      formatCompositeFont('/Encoding 11 0 R/ToUnicode 10 0 R'),
      '<01800101>',
      {
        10: formatStream('', 'beginbfchar <01> <0041> <8001> <7ae0> endbfchar'),
        11: formatStream('', 'begincodespacerange <00> <7f> <8000> <ffff> endcodespacerange'),
      },
    );

    expect(lines).toMatchObject([{ text: 'A章A' }]);
  });

  it.each([
    ['UniGB-UCS2-H', '7b2c00317ae0', '第1章'],
    ['UniJIS-UTF16-H', 'd840dc0b7ae0', '𠀋章'],
    ['GBK-EUC-H', 'b5da31d5c2', '第1章'],
    ['ETen-B5-H', 'b2c431b3b9', '第1章'],
    ['90ms-RKSJ-H', '91e631b18fcd', '第1ｱ章'],
    ['KSCms-UHC-H', 'c1a631c0e5', '제1장'],
  ])('decodes the predefined CMap %s', async (cmapName, hexCodes, text) => {
    const font = formatCompositeFont(`/Encoding/${cmapName}`);

    expect(await showString(font, `<${hexCodes}>`)).toMatchObject([{ text }]);
  });

  it.each([
    ['Japan1', [34, 843, 1125, 4089, 4090], 'Aあ亜腕弌'],
    ['GB1', [846, 940, 4694, 4695], 'A啊座亍'],
    ['CNS1', [34, 595, 5995], 'A一籲'],
    ['Korea1', [34, 280, 1086, 3435], 'A１가힝'],
  ])('decodes the CIDs of Adobe-%s without /ToUnicode', async (ordering, cids, text) => {
    const font = formatCompositeFont(
      '/Encoding/Identity-H',
      `/CIDSystemInfo<</Ordering(${ordering})>>`,
    );
    const hexCodes = cids.map((cid) => cid.toString(16).padStart(4, '0')).join('');

    expect(await showString(font, `<${hexCodes}>`)).toMatchObject([{ text }]);
  });

  it("reads Word's bullet in the Symbol font", async () => {
    const font = formatCompositeFont(IDENTITY_ENTRIES, '/BaseFont/SymbolMT');

    const lines = await showString(font, '<0078>', {
      10: formatStream('', 'beginbfchar <0078> <f0b7> endbfchar'),
    });

    expect(lines).toMatchObject([{ text: '•' }]);
  });

  it('leaves out glyph indexes without /ToUnicode', async () => {
    expect(await showString(formatCompositeFont('/Encoding/Identity-H'), '<00010002>')).toEqual([]);
  });
});
