import { formatTextObject, readLines } from '@/test/fixtures/textPdfObjects';

async function readStyle(baseFont, entries = '') {
  const fonts = `/T<</Subtype/Type1/BaseFont/${baseFont}${entries}>>`;
  const [line] = await readLines(formatTextObject('/T 10 Tf (A) Tj'), { fonts });
  return line;
}

function formatEqualWidths(width, count) {
  return `/FirstChar 65/Widths[${`${width} `.repeat(count)}]`;
}

describe('font style', () => {
  it.each([
    'Arial,Bold',
    'Minion-Semibold',
    'AvantGarde-Demi',
    'NimbusRomNo9L-MediItal',
    'HelveticaLTStd-Blk',
    'HiraKakuPro-W6',
    'CMBX12',
    'CMB10',
    'SFBX1440',
    'LinLibertineOB',
  ])('is bold for %s', async (fontName) => {
    expect(await readStyle(fontName)).toMatchObject({ isBold: true });
  });

  it.each([
    'CMR10',
    'CMBR10',
    'Roboto-Medium',
    'NotoSansCJK-DemiLight',
    'MonotypeGaramond',
    'Academica',
  ])('is plain for %s', async (fontName) => {
    expect(await readStyle(fontName)).toMatchObject({
      isBold: false,
      isItalic: false,
      isMonospace: false,
    });
  });

  it.each(['Times-Italic', 'MinionPro-BoldIt', 'CMTI10', 'CMSL10'])(
    'is italic for %s',
    async (fontName) => {
      expect(await readStyle(fontName)).toMatchObject({ isItalic: true });
    },
  );

  it.each(['CourierNewPSMT', 'DejaVuSansMono', 'SourceCodePro', 'CMTT10'])(
    'is monospace for %s',
    async (fontName) => {
      expect(await readStyle(fontName)).toMatchObject({ isMonospace: true });
    },
  );

  it.each([
    ['/FontWeight 700', { isBold: true }],
    ['/Flags 262176', { isBold: true }],
    ['/Flags 96', { isItalic: true }],
  ])('follows %s in the descriptor', async (entry, expected) => {
    expect(await readStyle('F1', `/FontDescriptor<<${entry}>>`)).toMatchObject(expected);
  });

  it.each([
    ['is monospace if many glyphs have one width', formatEqualWidths(600, 26), true],
    ['is not monospace for a subset of ten digits', formatEqualWidths(556, 10), false],
    [
      'is not monospace for the half-width letters of a CJK font',
      formatEqualWidths(500, 26),
      false,
    ],
  ])('%s', async (_name, widths, isMonospace) => {
    expect(await readStyle('F1', widths)).toMatchObject({ isMonospace });
  });

  it.each(['ABCDEF+Minion', '47bdf7+Minion'])('removes the subset tag of %s', async (fontName) => {
    expect(await readStyle(fontName)).toMatchObject({ fontName: 'Minion' });
  });
});
