import { formatStream, type PdfObjects } from '@/test/fixtures/pdfBuilder';
import { formatTextObject, readLines } from '@/test/fixtures/textPdfObjects';

const TAGGED_TITLE = '/P <</MCID 1>> BDC (Title) Tj EMC';

/** Object 10 is the structure element of the page's marked content 1. */
async function readLevels(objects: PdfObjects, { roleMap = '', operations = TAGGED_TITLE } = {}) {
  const lines = await readLines(formatTextObject(operations), {
    pageEntries: '/StructParents 7',
    catalogEntries: `/StructTreeRoot<</RoleMap<<${roleMap}>>/ParentTree<</Nums[7[null 10 0 R]]>>>>`,
    xObjects: '/X 12 0 R',
    objects,
  });
  return lines.map((line) => line.headingLevel);
}

describe('headingLevel', () => {
  it.each([
    ['H1', 1],
    ['H6', 6],
    ['H', 1],
    ['P', undefined],
  ])('of a line tagged %s is %s', async (type, expected) => {
    expect(await readLevels({ 10: `<</Type/StructElem/S/${type}/K 1>>` })).toEqual([expected]);
  });

  it('follows the role map', async () => {
    const roleMap = '/#c3#9cberschrift#202/Subhead /Subhead/H2';

    expect(await readLevels({ 10: '<</S/#c3#9cberschrift#202>>' }, { roleMap })).toEqual([2]);
  });

  it('is that of the heading around an inline element', async () => {
    expect(await readLevels({ 10: '<</S/Span/P 11 0 R>>', 11: '<</S/H3>>' })).toEqual([3]);
  });

  it('applies inside nested marked content, and ends with the outer sequence', async () => {
    const operations = '/P <</MCID 1>> BDC /Span BMC (Title) Tj EMC EMC 0 -20 Td (Body) Tj';

    expect(await readLevels({ 10: '<</S/H2>>' }, { operations })).toEqual([2, undefined]);
  });

  it("is not taken from the page's element for a form's own /MCID", async () => {
    const form = formatStream('/Subtype/Form', formatTextObject(TAGGED_TITLE));

    const levels = await readLevels({ 10: '<</S/H1>>', 12: form }, { operations: '/X Do' });

    expect(levels).toEqual([undefined]);
  });

  it('is absent if the parents form a cycle', async () => {
    expect(await readLevels({ 10: '<</S/Span/P 10 0 R>>' })).toEqual([undefined]);
  });

  it('is absent if the role map forms a cycle', async () => {
    expect(await readLevels({ 10: '<</S/A>>' }, { roleMap: '/A/B/B/A' })).toEqual([undefined]);
  });
});
