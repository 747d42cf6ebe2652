import { appendRevision, formatStream } from '@/test/fixtures/pdfBuilder';
import { assembleBook, BOOK_OBJECTS, formatPage } from '@/test/fixtures/pdfObjects';
import { exportFile, inflateStreams, inspectFile, readObjectTexts } from '@/test/support/pdfEngine';

const WEB_ACTION = '<</S/URI/URI(https://example.org/private)>>';

function formatLastItem(action) {
  return `<</Title(Link)/Parent 10 0 R/Prev 11 0 R/A ${action}>>`;
}

async function exportUnchanged(file, options) {
  return exportFile(file, (await inspectFile(file)).outline.entries, options);
}

describe.each(['table', 'stream'])('action objects with an xref %s', (xrefForm) => {
  const assembleWithAction = (objects) =>
    assembleBook({ 13: formatLastItem('20 0 R'), ...objects }, { xrefForm });

  describe.each([
    ['a web action', { 20: WEB_ACTION }],
    [
      'the address of a direct action',
      { 13: formatLastItem('<</S/URI/URI 20 0 R>>'), 20: '(private)' },
    ],
    ['a script', { 20: '<</S/JavaScript/JS 21 0 R>>', 21: formatStream('', 'alert("private")') }],
    ['a chained action', { 20: '<</S/GoTo/D[5 0 R/Fit]/Next[21 0 R 20 0 R]>>', 21: WEB_ACTION }],
    [
      'a file',
      {
        20: '<</S/Launch/F 21 0 R>>',
        21: '<</Type/Filespec/F(private.txt)/EF<</F 22 0 R>>>>',
        22: formatStream('', 'private '.repeat(40_000)),
      },
    ],
  ])('for %s', (_description, objects) => {
    const file = assembleWithAction(objects);
    const objectNumbers = Object.keys(objects)
      .map(Number)
      .filter((objectNumber) => objectNumber >= 20);

    it('are erased with their bookmark', async () => {
      expect(inflateStreams(await exportFile(file))).not.toContain('private');
    });

    it('are kept with their bookmark', async () => {
      const expectedTexts = await readObjectTexts(file, objectNumbers);

      expect(await readObjectTexts(await exportUnchanged(file), objectNumbers)).toEqual(
        expectedTexts,
      );
    });

    it('are erased from an export that kept them', async () => {
      const output = await exportFile(await exportUnchanged(file));

      expect(inflateStreams(output)).not.toContain('private');
    });
  });

  it('are erased if the export replaces the original destination', async () => {
    const file = assembleWithAction({ 20: '<</S/GoTo/D[5 0 R/Fit]/Next 21 0 R>>', 21: WEB_ACTION });

    const output = await exportUnchanged(file, { keepsOriginalDestinations: false });

    expect(inflateStreams(output)).not.toContain('private');
  });

  it('are erased from an earlier revision of a kept link', async () => {
    const file = appendRevision(
      assembleWithAction({ 20: WEB_ACTION }),
      { 20: '<</S/URI/URI(https://example.org/)>>' },
      { xrefForm },
    );

    expect(inflateStreams(await exportUnchanged(file))).not.toContain('private');
  });

  it('are erased if only an unlinked item has them', async () => {
    const file = assembleBook({ 20: WEB_ACTION, 21: formatLastItem('20 0 R') }, { xrefForm });

    expect(inflateStreams(await exportUnchanged(file))).not.toContain('private');
  });

  it('are kept if an annotation shares them', async () => {
    const objects = { 20: '<</S/URI/URI 21 0 R>>', 21: '(https://example.org/)' };
    const page = formatPage('/Annots[<</Subtype/Link/A 20 0 R>>]');

    const output = await exportFile(assembleWithAction({ ...objects, 3: page }));

    expect(await readObjectTexts(output, [20, 21])).toEqual(Object.values(objects));
  });

  it('are kept if a kept bookmark shares them with a deleted one', async () => {
    const file = assembleWithAction({ 12: '<</Title(A)/Parent 11 0 R/A 20 0 R>>', 20: WEB_ACTION });
    const { entries } = (await inspectFile(file)).outline;

    const output = await exportFile(file, entries.slice(0, 2));

    expect(await readObjectTexts(output, [20])).toEqual([WEB_ACTION]);
  });

  it('include a title string that is also the address of a kept link', async () => {
    const output = await exportUnchanged(assembleWithAction({ 20: '<</S/URI/URI 14 0 R>>' }));

    expect(await readObjectTexts(output, [14])).toEqual(['(Old section)']);
  });

  it('do not include page content that a damaged action points at', async () => {
    const output = await exportFile(assembleWithAction({ 20: '<</S/JavaScript/JS 6 0 R>>' }));

    expect(output).toContain(BOOK_OBJECTS[6]);
  });
});

describe('action objects', () => {
  it('do not include the xref stream that a damaged action points at', async () => {
    const item = formatLastItem('<</S/JavaScript/JS 16 0 R>>');
    const file = assembleBook({ 13: item }, { xrefForm: 'stream' });

    expect(await exportFile(file)).toContain('16 0 obj\n<</Type/XRef');
  });
});
