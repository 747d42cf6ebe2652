import { inflateSync } from 'node:zlib';

import { PDFDocument } from 'pdf-lib';

import { appendRevision, toBytes, toText } from '@/test/fixtures/pdfBuilder';
import {
  assembleBook,
  assembleBookWithItem,
  BOOK_OBJECTS,
  formatCatalog,
  formatPage,
} from '@/test/fixtures/pdfObjects';
import { exportFile, inspectFile } from '@/test/support/pdfEngine';

const CONTENT_OBJECT_NUMBERS = [2, 3, 4, 5, 6, 7, 8];

/** Inflates every stream in the file, whether or not the xref still lists it. */
function inflateStreams(file) {
  return file.replace(/(?<=stream\n)x\x9c[^]*?(?=\nendstream)/g, (data) =>
    toText(inflateSync(toBytes(data))),
  );
}

async function readObjectTexts(file, objectNumbers) {
  const { reader } = await inspectFile(file);
  return objectNumbers.map((objectNumber) => reader.readObjectText(objectNumber).trim());
}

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
