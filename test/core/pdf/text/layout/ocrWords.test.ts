import { formatTextObject, readLines } from '@/test/fixtures/textPdfObjects';

/** Each glyph is 6 points wide. */
function showOcrLines(operations: string) {
  return readLines(formatTextObject(`3 Tr /M 10 Tf ${operations}`));
}

describe('an OCR layer', () => {
  it.each([
    ['words that touch', '(Low) Tj 18 0 Td (tide) Tj'],
    ['one stretched word', '2 Tc (Low ) Tj 0 Tc (tide) Tj'],
    ['a word in two parts', '(Low ) Tj (ti) Tj (de) Tj'],
    ['separate letters', '(L) Tj (o) Tj (w) Tj 24 0 Td (t) Tj (i) Tj (d) Tj (e) Tj'],
  ])('has the right spaces with %s', async (_, operations) => {
    expect(await showOcrLines(operations)).toMatchObject([{ text: 'Low tide' }]);
  });

  it('has one span of the median size for words that drift in size and baseline', async () => {
    const operations = '/M 8 Tf (on ) Tj /M 13 Tf 1 Ts (high ) Tj /M 10 Tf -1 Ts (water) Tj';

    expect(await showOcrLines(operations)).toMatchObject([
      { fontSize: 10, spans: [{ text: 'on high water' }] },
    ]);
  });
});
