import { formatStream } from '@/test/fixtures/pdfBuilder';
import { formatTextObject, readLines } from '@/test/fixtures/textPdfObjects';

function showString(fontEntries, string, streamData = '') {
  return readLines(formatTextObject(`/T 10 Tf ${string} Tj`), {
    fonts: `/T<<${fontEntries}>>`,
    objects: { 10: formatStream('', streamData) },
  });
}

describe('loadSimpleFont', () => {
  it.each([
    ['/Encoding/WinAnsiEncoding', '<80e9977f>', '€é—•'],
    ['/Encoding/MacRomanEncoding', '<8ed1de>', 'é—fi'],
    ['/BaseFont/Times-Roman', '<27aeb1e8fb>', '’fi–Łß'],
    ['/BaseFont/Symbol', '<61b7>', 'α•'],
    ['/BaseFont/ABCDEF+CMBX12', '<0c6e06>', 'finΣ'],
    ['/BaseFont/ZapfDingbats', '<34>', '✔'],
    ['/Encoding<</BaseEncoding/WinAnsiEncoding/Differences[1/Zcaron/ff]>>', '<0102e9>', 'Žffé'],
  ])('decodes with %s', async (entries, string, text) => {
    expect(await showString(entries, string)).toMatchObject([{ text }]);
  });

  it('decodes with the encoding of an embedded Type 1 program', async () => {
    const program = '/Encoding 256 array\ndup 12 /fi put\ndup 65/n put\nreadonly def';

    const lines = await showString('/FontDescriptor<</FontFile 10 0 R>>', '<0c41>', program);

    expect(lines).toMatchObject([{ text: 'fin' }]);
  });

  it.each([0, 5000])('reads a Type 1 encoding after a licence of %d bytes', async (byteCount) => {
    const program = `%${'x'.repeat(byteCount)}\ndup 65/n put\ncurrentfile eexec ${'0'.repeat(9000)}`;

    const lines = await showString('/FontDescriptor<</FontFile 10 0 R>>', '(A)', program);

    expect(lines).toMatchObject([{ text: 'n' }]);
  });

  it.each([
    ['prefers /ToUnicode to the encoding', '0416', 'Ж'],
    ['expands a ligature', 'fb03', 'ffi'],
    ['replaces a radical with its ideograph', '2f00', '一'],
    ['reads an old-style digit in private use', 'f737', '7'],
    ['uses the encoding where /ToUnicode gives no text', 'e001', 'A'],
  ])('%s', async (_name, unicodeValue, text) => {
    const cmap = `beginbfchar <41> <${unicodeValue}> endbfchar`;

    expect(await showString('/ToUnicode 10 0 R', '(A)', cmap)).toMatchObject([{ text }]);
  });

  it('leaves out a symbolic TrueType font that has no mapping', async () => {
    expect(await showString('/Subtype/TrueType/FontDescriptor<</Flags 4>>', '(ABC)')).toEqual([]);
  });

  it('takes widths from /Widths, and then from /MissingWidth', async () => {
    const entries = '/FirstChar 65/Widths[400 500]/FontDescriptor<</MissingWidth 300>>';

    expect(await showString(entries, '(ABC)')).toMatchObject([{ right: 112 }]);
  });

  it('takes the widths of a standard font, with its space, from the font metrics', async () => {
    expect(await showString('/BaseFont/Times-Roman', '(n o)')).toMatchObject([{ right: 112.5 }]);
  });

  it('gives the digits of a standard font their own widths, not those of superscripts', async () => {
    expect(await showString('/BaseFont/Times-Roman', '(123)')).toMatchObject([{ right: 115 }]);
  });

  it("decodes the numbered glyphs of pdfTeX's bitmap fonts", async () => {
    const entries = '/Subtype/Type3/Encoding<</Differences[28/a28 110/a110]>>';

    expect(await showString(entries, '<1c6e>')).toMatchObject([{ text: 'fin' }]);
  });

  it.each([
    ['in em', 0.01, 10],
    ['in pixels', 0.1, 100],
  ])('finds the size of a Type 3 font that is drawn %s', async (_unit, scale, fontSize) => {
    const entries = `/Subtype/Type3/FontMatrix[${scale} 0 0 ${scale} 0 0]/FirstChar 65/Widths[50]`;

    expect(await showString(entries, '(A)')).toMatchObject([{ fontSize }]);
  });

  it('gives different names to two fonts without a name', async () => {
    const lines = await readLines(formatTextObject('/T 10 Tf (a) Tj 0 -20 Td /U 10 Tf (a) Tj'), {
      fonts: '/T 10 0 R/U 11 0 R',
      objects: { 10: '<</Subtype/Type3>>', 11: '<</Subtype/Type3>>' },
    });

    expect(lines[0].fontName).not.toBe(lines[1].fontName);
  });

  it('reads the hexadecimal glyph names of a TeX bitmap font', async () => {
    const entries = '/Subtype/Type3/Encoding<</Differences[74/x4a]>>';

    expect(await showString(entries, '(J)')).toMatchObject([{ text: 'J' }]);
  });

  it('ignores a /ToUnicode that maps a TeX bitmap font to dingbats', async () => {
    const entries = '/Subtype/Type3/Encoding<</Differences[66/a66]>>/ToUnicode 10 0 R';

    const lines = await showString(entries, '(B)', 'beginbfchar <42> <2747> endbfchar');

    expect(lines).toMatchObject([{ text: 'B' }]);
  });
});
