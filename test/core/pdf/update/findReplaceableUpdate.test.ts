import { createPageTarget } from '@/core/outline/bookmark';
import { appendRevision } from '@/test/fixtures/pdfBuilder';
import { assembleBook, formatCatalog, formatPage } from '@/test/fixtures/pdfObjects';
import { exportFile, inspectFile } from '@/test/support/pdfEngine';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';

const MANY_ENTRIES = Array.from({ length: 200 }, (_, index) => ({
  level: 1,
  title: `Earlier ${index}`,
  target: createPageTarget(1),
}));

describe.each(['table', 'stream', 'hybrid'])(
  'an export of an export with an xref %s',
  (xrefForm) => {
    const exportFirst = () => exportFile(assembleBook({}, { xrefForm }), MANY_ENTRIES);

    it('does not store the outline a second time', async () => {
      const first = await exportFirst();

      const second = await exportFile(first, MANY_ENTRIES);

      expect(second.length / first.length).toBeLessThan(1.05);
    });

    it('leaves nothing of a longer outline', async () => {
      expect(await exportFile(await exportFirst())).not.toContain('Earlier');
    });

    it('has an outline that pdf.js reads', async () => {
      const second = await exportFile(await exportFirst());

      expect(readOutlineWithPdfJs(Buffer.from(second, 'latin1'))).toEqual([
        { level: 1, title: 'New chapter', pageNumber: 1 },
        { level: 2, title: 'New section 章', pageNumber: 1 },
      ]);
    });
  },
);

describe('findReplaceableUpdate', () => {
  const formatNewCatalog = (entries) => formatCatalog(entries).replace('10 0 R', '20 0 R');
  const outlineObjects = {
    1: formatNewCatalog(),
    20: '<</Type/Outlines/First 21 0 R/Last 21 0 R>>',
    21: '<</Title(A)/Parent 20 0 R>>',
  };

  async function findUpdate(objects, options) {
    const file = appendRevision(assembleBook(), { ...outlineObjects, ...objects }, options);
    return (await inspectFile(file)).index.replaceableUpdate;
  }

  it('retains an object that the update changed before the outline', async () => {
    const update = await findUpdate({ 3: formatPage('/Rotate 90') });

    expect(update.retainedObjectNumbers).toEqual([3]);
  });

  it.each([
    ['adds another object', { 22: '<</S/Named/N/Print>>' }, {}],
    ['frees an object', {}, { freedObjectNumbers: [8] }],
    ['is signed', { 1: formatNewCatalog('/Perms<<>>') }, {}],
  ])('keeps an update that also %s', async (_description, objects, options) => {
    expect(await findUpdate(objects, options)).toBeNull();
  });
});
