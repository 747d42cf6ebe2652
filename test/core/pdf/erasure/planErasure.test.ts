import { PDFDocument } from 'pdf-lib';

import { appendRevision, formatStream, toBytes } from '@/test/fixtures/pdfBuilder';
import {
  assembleBook,
  assembleBookWithItem,
  BOOK_OBJECTS,
  formatCatalog,
  formatPage,
} from '@/test/fixtures/pdfObjects';
import { exportFile, inflateStreams, readObjectTexts } from '@/test/support/pdfEngine';

const CONTENT_OBJECT_NUMBERS = [2, 3, 4, 5, 6, 7, 8];
const FREED_ITEM = '<</Title(Freed)/Parent 10 0 R>>';

describe.each(['table', 'stream', 'hybrid'])('erasure with an xref %s', (xrefForm) => {
  const file = assembleBook({}, { xrefForm });

  it('leaves no replaced title anywhere in the file', async () => {
    expect(inflateStreams(file)).toContain('(Old ');

    expect(inflateStreams(await exportFile(file))).not.toContain('(Old ');
  });

  it('also erases the earlier revisions of items and titles', async () => {
    const updatedFile = appendRevision(
      file,
      { 11: BOOK_OBJECTS[11], 14: '(Old edit)' },
      { xrefForm },
    );

    expect(inflateStreams(await exportFile(updatedFile))).not.toContain('(Old ');
  });

  const unlinkingUpdate = { 10: '<</Type/Outlines/Count 0>>' };
  const renamingUpdate = { 11: '<</Title(A)/Parent 10 0 R>>', 14: '(B)' };
  const appendUpdate = (objects, options) =>
    appendRevision(file, objects, { xrefForm, ...options });

  describe.each([
    ['unlinked items', assembleBook(unlinkingUpdate, { xrefForm })],
    ['items that an update unlinked', appendUpdate(unlinkingUpdate)],
    [
      'items that an update freed',
      appendUpdate(unlinkingUpdate, { freedObjectNumbers: [11, 12, 13, 14] }),
    ],
    [
      'item numbers that an update reused',
      appendUpdate({ ...unlinkingUpdate, 11: '1', 12: '2', 13: '3', 14: '4' }),
    ],
    ['an update and bytes after %%EOF', appendUpdate(renamingUpdate) + ' '.repeat(2000)],
    ['an update and shifted offsets', appendUpdate(renamingUpdate).replace('\n', '\n%Shift\n')],
    [
      'a revision that no xref lists',
      appendUpdate({ ...BOOK_OBJECTS, ...renamingUpdate }).replace(/\/Prev(?= \d+[/>])/g, '/Last'),
    ],
    ['a cut-off item', `${file}20 0 obj\n<</Title(Old remnant)/Par`],
    ['a cut-off title', `${file}20 0 obj\n<</Title(Old remn`],
  ])('in a file with %s', (_description, source) => {
    it('leaves no title', async () => {
      expect(inflateStreams(await exportFile(source))).not.toContain('Old ');
    });

    it('leaves the content byte-identical', async () => {
      const expectedTexts = await readObjectTexts(source, CONTENT_OBJECT_NUMBERS);

      const output = await exportFile(source);

      expect(await readObjectTexts(output, CONTENT_OBJECT_NUMBERS)).toEqual(expectedTexts);
    });
  });

  it('keeps the content that reuses the number of an earlier title', async () => {
    const source = appendUpdate({ 8: '<</Author 14 0 R>>', 12: 'null', 14: '(Author)' });

    expect(await readObjectTexts(await exportFile(source), [14])).toEqual(['(Author)']);
  });

  it('keeps private data that looks like an item', async () => {
    const objects = { 3: formatPage('/Private 20 0 R'), 20: '<</Title(Layer)/Parent 3 0 R>>' };

    const output = await exportFile(assembleBook(objects, { xrefForm }));

    expect(await readObjectTexts(output, [20])).toEqual([objects[20]]);
  });

  it('keeps the title of private data that looks like an item', async () => {
    const objects = { 3: formatPage('/Private 20 0 R'), 20: '<</Title 14 0 R/Parent 3 0 R>>' };

    const output = await exportFile(assembleBook(objects, { xrefForm }));

    expect(await readObjectTexts(output, [14])).toEqual(['(Old section)']);
  });

  it('leaves every other object byte-identical', async () => {
    const expectedTexts = await readObjectTexts(file, CONTENT_OBJECT_NUMBERS);

    const output = await exportFile(file);

    expect(await readObjectTexts(output, CONTENT_OBJECT_NUMBERS)).toEqual(expectedTexts);
    expect(output.indexOf(BOOK_OBJECTS[6])).toBe(file.indexOf(BOOK_OBJECTS[6]));
  });

  it('keeps a title string that other content also uses', async () => {
    const output = await exportFile(assembleBook({ 8: '<</Title 14 0 R>>' }, { xrefForm }));

    expect(await readObjectTexts(output, [14])).toEqual(['(Old section)']);
  });

  it('only appends to a signed file', async () => {
    const signedFile = assembleBook({ 1: formatCatalog('/Perms<<>>') }, { xrefForm });

    expect((await exportFile(signedFile)).slice(0, signedFile.length)).toBe(signedFile);
  });
});

describe('erasure', () => {
  it('changes no byte outside the values of items and titles', async () => {
    const file = assembleBook();
    const expectedStart = [11, 12, 13, 14]
      .map((objectNumber) => BOOK_OBJECTS[objectNumber])
      .reduce((text, body) => text.replace(body, '()'.padEnd(body.length)), file);

    expect((await exportFile(file)).slice(0, file.length)).toBe(expectedStart);
  });

  it.each([
    ['the document information', '<</Title(Document title)/Author(A)>>'],
    ['a page', formatPage('/Title(Page)')],
    ['an annotation', '<</Subtype/Link/Title(Link)/Dest[3 0 R/Fit]>>'],
  ])('keeps %s that a damaged /Next points at', async (_description, body) => {
    const output = await exportFile(assembleBookWithItem('/Title(A)/Next 20 0 R', { 20: body }));

    expect(await readObjectTexts(output, [20])).toEqual([body]);
  });

  it.each([
    ['an attached PDF', formatStream('', assembleBook())],
    ['an attached PDF with a wrong /Length', formatStream('', assembleBook(), '5')],
    ['an item that a string quotes', '(endobj 30 0 obj <</Title(Quoted)/Parent 10 0 R>> endobj)'],
  ])('keeps %s', async (_description, body) => {
    expect(await exportFile(assembleBook({ 20: body }))).toContain(body);
  });

  it('keeps a non-string that a damaged /Title points at', async () => {
    const output = await exportFile(assembleBookWithItem('/Title 8 0 R'));

    expect(await readObjectTexts(output, [8])).toEqual([BOOK_OBJECTS[8]]);
  });

  it('erases a title that only an unlinked item shares', async () => {
    const file = assembleBook({ 20: '<</Title 14 0 R/Parent 99 0 R>>' });

    expect(await exportFile(file)).not.toContain('(Old ');
  });

  it('erases an item that is a direct object of the root', async () => {
    const file = assembleBook({ 10: '<</First<</Title(Direct)/Dest[3 0 R/Fit]>>>>' });

    expect(await exportFile(file)).not.toContain('(Direct)');
  });

  it.each([
    ['follows a keyword inside a string', '<</Subject(1 0 obj endobj)/Title 14 0 R>>'],
    ['has leading zeros', '<</Title 0014 0 R>>'],
    ['has null bytes as white space', '<</Title 14\x000\x00R>>'],
  ])('keeps a shared title whose other reference %s', async (_description, body) => {
    expect(await exportFile(assembleBook({ 8: body }))).toContain('(Old section)');
  });

  it('does not take stream data for a reference to a title', async () => {
    const file = assembleBook({ 20: formatStream('', '0 14 0 RG') });

    expect(await exportFile(file)).not.toContain('(Old ');
  });

  it('keeps the xref table that follows an unterminated title', async () => {
    const file = assembleBook({ 14: '(Old path\\)' }, { trailerEntries: '/ID[(a)(b)]' });

    expect(await exportFile(file)).toContain(file.slice(file.indexOf('\nxref')));
  });

  it('keeps an object that has the same offset in its object stream as a title', async () => {
    const objectStream = formatStream('/Type/ObjStm/N 2/First 10', '20 0 14 0 (Shared)');
    const file = `${assembleBook()}21 0 obj\n${objectStream}\nendobj\nstartxref\n0\n%%EOF`;

    expect(await readObjectTexts(await exportFile(file), [20, 14])).toEqual(['(Shared)', '()']);
  });

  it.each([
    ['an item', { 21: FREED_ITEM, 22: formatStream('', ' '.repeat(1000)) }],
    [
      'an object stream',
      { 21: formatStream('/Type/ObjStm/N 1/First 5', `30 0 ${FREED_ITEM}`.padEnd(1000)) },
    ],
  ])('erases %s in freed objects that end with a stream', async (_description, freedObjects) => {
    const file = appendRevision(
      assembleBook({ ...freedObjects, 23: 'null' }),
      {},
      { freedObjectNumbers: Object.keys(freedObjects).map(Number) },
    );

    expect(await exportFile(file)).not.toContain('(Freed)');
  });

  it('erases an item whose /Title key has an escape', async () => {
    expect(await exportFile(assembleBookWithItem('/T#69tle(Escaped)'))).not.toContain('(Escaped)');
  });

  it('erases items that lack endobj', async () => {
    expect(await exportFile(assembleBook().replaceAll('endobj', '      '))).not.toContain('(Old ');
  });

  it('does not revive a replaced object for a reader that ignores the xref', async () => {
    const options = { xrefForm: 'stream' };
    const file = appendRevision(
      assembleBook({}, options),
      { 3: formatPage('/Rotate 90') },
      options,
    );

    const document = await PDFDocument.load(toBytes(await exportFile(file)), {
      throwOnInvalidObject: true,
    });

    expect(document.getPage(0).getRotation().angle).toBe(90);
  });
});
