import { assembleBook, formatCatalog } from '@/test/fixtures/pdfObjects';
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

  it.each(['/Lang (fr\\)\xe9)', '/PageLabels 8 0 R', '/Caf#e9 /A#23b'])(
    'keeps the catalog entry %s',
    async (entry) => {
      expect(await exportUpdate(assembleBook({ 1: formatCatalog(entry) }))).toContain(entry);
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
