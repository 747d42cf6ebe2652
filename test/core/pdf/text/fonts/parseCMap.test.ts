import { getMappedCid, getMappedText, parseCMap } from '@/core/pdf/text/fonts/parseCMap';
import { Task } from '@/core/Task';
import { toBytes } from '@/test/fixtures/pdfBuilder';

function parseSource(source) {
  return parseCMap(toBytes(source), new Task());
}

describe('parseCMap', () => {
  it.each([
    ['a character', 'beginbfchar <0002> <0416> endbfchar', 'Ж'],
    ['several characters', 'beginbfchar <02> <00660069> endbfchar', 'fi'],
    ['a surrogate pair', 'beginbfchar <02> <d840dc0b> endbfchar', '𠀋'],
    ['a character without its zero byte', 'beginbfchar <02> <41> endbfchar', 'A'],
    ['a character of a range', 'beginbfrange <00> <05> <0041> endbfrange', 'C'],
    ['an array element', 'beginbfrange <01> <02> [<0058> <0051>] endbfrange', 'Q'],
    ['a range of all codes', 'beginbfrange <00000000> <ffffffff> <0041> endbfrange', 'C'],
    [
      'a range listed out of order',
      'beginbfrange <10> <15> <0061> <20> <25> <0030> <01> <05> <0041> endbfrange',
      'B',
    ],
    ['the entry after a malformed one', 'beginbfchar /x <02> <0041> endbfchar', 'A'],
    ['nothing outside the ranges', 'beginbfrange <03> <05> <0041> endbfrange', undefined],
  ])('maps a code to %s', async (_description, source, expected) => {
    expect(getMappedText(await parseSource(source), 2)).toBe(expected);
  });

  it('maps a code to a CID', async () => {
    const cmap = await parseSource('begincidrange <8140> <817e> 633 endcidrange');

    expect(getMappedCid(cmap, 0x8142)).toBe(635);
  });

  it('reads a block that is longer than one call of the lexer', async () => {
    const codes = Array.from({ length: 10_000 }, (_, index) => 0x4e00 + index);
    const entries = codes.map((code) => `<${code.toString(16)}> <${code.toString(16)}>`);

    const cmap = await parseSource(`beginbfchar ${entries.join('\n')} endbfchar`);

    expect(codes.map((code) => getMappedText(cmap, code)).join('')).toBe(
      String.fromCharCode(...codes),
    );
  });
});
