import { assembleBook, formatCatalog } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

describe('isSignedPdf', () => {
  it.each([
    [
      'a nested signature value',
      '/AcroForm<</Fields[<</Kids[<</V<</ByteRange[0 1]>>>>]>>]>>',
      true,
    ],
    ['/Perms', '/Perms<</UR3<<>>>>', true],
    ['an empty signature field', '/AcroForm<</SigFlags 3/Fields[<</FT/Sig>>]>>', false],
    ['cyclic fields', '/AcroForm<</Fields[20 0 R]>>', false],
  ])('judges a catalog with %s', async (_description, catalogEntries, expected) => {
    const file = assembleBook({ 1: formatCatalog(catalogEntries), 20: '<</Kids[20 0 R]>>' });

    expect((await inspectFile(file)).isSigned).toBe(expected);
  });
});
