import { formatTextObject, readLines, readLineTexts } from '@/test/fixtures/textPdfObjects';

describe('TextInterpreter', () => {
  it.each([
    ['Td', '0 -20 Td (b) Tj', 120],
    ['TD and T*', '0 -20 TD T* (b) Tj', 140],
    ["TL and '", "20 TL (b) '", 120],
    ['TL and "', '20 TL 0 0 (b) "', 120],
    ['Tm', '1 0 0 1 100 500 Tm (b) Tj', 300],
  ])('starts a line with %s', async (_operators, operations, baseline) => {
    const lines = await readLines(formatTextObject(`(a) Tj ${operations}`));

    expect(lines[1]).toMatchObject({ text: 'b', left: 100, baseline });
  });

  it.each([
    ['no parameter', '', 118],
    ['character spacing', '1 Tc', 120],
    ['word spacing', '2 Tw', 120],
    ['horizontal scaling', '50 Tz', 109],
  ])('advances glyphs with %s', async (_parameter, operation, right) => {
    const lines = await readLines(formatTextObject(`/M 10 Tf ${operation} (a ) Tj (b) Tj`));

    expect(lines).toMatchObject([{ text: 'a b', right }]);
  });

  it('scales the font size by the text matrix and the transformation matrix', async () => {
    const lines = await readLines('2 0 0 2 0 0 cm BT /F 1 Tf 9 0 0 9 50 350 Tm (a) Tj ET');

    expect(lines).toMatchObject([{ fontSize: 18, left: 100, baseline: 100 }]);
  });

  it('restores the font and the matrix with Q', async () => {
    const lines = await readLines('/F 10 Tf q /B 30 Tf 2 0 0 2 0 0 cm Q BT 100 700 Td (a) Tj ET');

    expect(lines).toMatchObject([{ fontSize: 10, isBold: false, left: 100 }]);
  });

  it('reads the invisible text layer of a scan', async () => {
    expect(await readLineTexts(formatTextObject('3 Tr (Scanned) Tj'))).toEqual(['Scanned']);
  });

  it('reports filled and stroked text as bold', async () => {
    expect(await readLines(formatTextObject('2 Tr (a) Tj'))).toMatchObject([{ isBold: true }]);
  });

  it.each([
    ['diagonal', '.7 .7 -.7 .7 100 100 Tm'],
    ['vertical', '0 1 -1 0 100 100 Tm'],
    ['upside down', '-1 0 0 -1 100 100 Tm'],
    ['outside the page', '0 200 Td'],
    ['in a missing font', '/Missing 10 Tf'],
  ])('leaves out text that is %s', async (_description, operation) => {
    expect(await readLines(formatTextObject(`${operation} (Draft) Tj`))).toEqual([]);
  });

  it('replaces marked glyphs with their /ActualText', async () => {
    const content = formatTextObject(
      '(o) Tj /Span<</ActualText<feff006600660069>>>BDC (X) Tj (Y) Tj EMC (ce) Tj',
    );

    expect(await readLineTexts(content)).toEqual(['office']);
  });

  it('keeps leader dots whose /ActualText is a tab', async () => {
    const content = formatTextObject('(A) Tj /Span<</ActualText(\\t)>>BDC (...) Tj EMC (1) Tj');

    expect(await readLineTexts(content)).toEqual(['A...1']);
  });
});
