import { formatStream } from '@/test/fixtures/pdfBuilder';
import { assembleBook, formatCatalog, formatPage } from '@/test/fixtures/pdfObjects';
import { exportFile, inspectFile, NEW_ENTRIES } from '@/test/support/pdfEngine';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';

async function exportUpdate(file, entries = NEW_ENTRIES) {
  return (await exportFile(file, entries)).slice(file.length);
}

describe('buildOutlineUpdate', () => {
  it.each([
    ['table', 'table'],
    ['stream', 'stream'],
    ['table', 'hybrid'],
  ])('appends an xref %s to an xref %s', async (expectedKind, xrefForm) => {
    const { reader } = await inspectFile(await exportFile(assembleBook({}, { xrefForm })));

    expect(reader.xref.kind).toBe(expectedKind);
  });

  it('removes /Outlines for an empty outline', async () => {
    expect(await exportUpdate(assembleBook(), [])).not.toContain('/Outlines');
  });

  it.each(['/Lang(fr\\)\xe9)', '/PageLabels 8 0 R', '/Caf#E9/A#23b', '/PageMode/UseThumbs'])(
    'keeps the catalog entry %s',
    async (entry) => {
      expect(await exportUpdate(assembleBook({ 1: formatCatalog(entry) }))).toContain(entry);
    },
  );

  it.each([
    ['UseOutlines', 'an outline', NEW_ENTRIES],
    ['UseThumbs', 'no outline', []],
  ])(
    'writes /PageMode /%s for showsOutlineOnOpen and %s',
    async (expectedMode, _description, entries) => {
      const file = assembleBook({ 1: formatCatalog('/PageMode/UseThumbs') });

      const update = (await exportFile(file, entries, { showsOutlineOnOpen: true })).slice(
        file.length,
      );

      expect(update.match(/\/PageMode\/\w+/g)).toEqual([`/PageMode/${expectedMode}`]);
    },
  );

  it('keeps /Info', async () => {
    expect(await exportUpdate(assembleBook({}, { trailerEntries: '/Info 8 0 R' }))).toContain(
      '/Info 8 0 R',
    );
  });

  it('changes only the second file identifier', async () => {
    const file = assembleBook({}, { trailerEntries: '/ID[<01><02>]' });

    expect(await exportUpdate(file)).toMatch(/\/ID\[<01> <[\da-f]{32}>\]/);
  });

  it.each([
    ['3', 15],
    ['40', 40],
    ['99999999999', 15],
  ])('after /Size %s, numbers new objects from %d', async (size, expectedObjectNumber) => {
    const file = assembleBook().replace('/Size 15', `/Size ${size}`);

    expect(await exportUpdate(file)).toMatch(new RegExp(`^\n${expectedObjectNumber} 0 obj`));
  });

  it.each([
    ['the catalog', 15, { 1: formatCatalog('/Metadata 15 0 R') }, {}],
    ['a page', 17, { 3: formatPage('/Annots[17 0 R]') }, {}],
    ['a stream', 16, { 6: formatStream('/OC 16 0 R', ' '.repeat(1000)) }, {}],
    ['the trailer', 15, {}, { trailerEntries: '/Info 15 0 R' }],
    ['a compressed object', 20, { 3: formatPage('/Annots[20 0 R]') }, { xrefForm: 'stream' }],
  ])(
    'leaves a dangling reference in %s dangling',
    async (_description, objectNumber, objects, options) => {
      const { reader } = await inspectFile(await exportFile(assembleBook(objects, options)));

      expect(reader.xref.getEntry(objectNumber)).toBeUndefined();
    },
  );

  it('does not count a skipped object number in /Size if no new object follows', async () => {
    const file = assembleBook({ 1: formatCatalog('/Metadata 15 0 R') });

    expect(await exportUpdate(file, [])).toContain('/Size 15');
  });

  it('does not enlarge /Size for a distant dangling reference', async () => {
    const file = assembleBook({ 1: formatCatalog('/Metadata 3000000 0 R') });

    expect(await exportUpdate(file)).toContain('/Size 18');
  });

  it('keeps generation numbers above 0', async () => {
    const file = assembleBook(
      { 2: '<</Type/Pages/Count 1/Kids[3 7 R]/MediaBox[0 0 9 9]>>' },
      { generationNumbers: { 1: 2, 3: 7 } },
    );

    const output = await exportFile(file);

    expect(output.slice(file.length)).toMatch(/\/Dest\[3 7 R[^]*\n1 2 obj[^]*\/Root 1 2 R/);
    expect(readOutlineWithPdfJs(Buffer.from(output, 'latin1'))).toEqual([
      { level: 1, title: 'New chapter', pageNumber: 1 },
      { level: 2, title: 'New section 章', pageNumber: 1 },
    ]);
  });
});
