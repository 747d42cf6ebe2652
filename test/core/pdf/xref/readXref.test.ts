import { EncryptedPdfError } from '@/core/pdf/pdfErrors';
import { appendRevision } from '@/test/fixtures/pdfBuilder';
import { assembleBook, BOOK_TITLES } from '@/test/fixtures/pdfObjects';
import { inspectFile, readTitles } from '@/test/support/pdfEngine';

describe.each(['table', 'stream', 'hybrid'])('an xref %s', (xrefForm) => {
  const file = assembleBook({}, { xrefForm });

  it('is read without a rebuild', async () => {
    const { index } = await inspectFile(file);

    expect(index.rebuiltXref).toBeNull();
    expect(await readTitles(file)).toEqual(BOOK_TITLES);
  });

  it('gives the newest revision of an object', async () => {
    const secondFile = appendRevision(file, { 14: '(Second)' }, { xrefForm });
    const thirdFile = appendRevision(secondFile, { 14: '(Third)' }, { xrefForm });

    expect(await readTitles(thirdFile)).toContain('Third');
  });

  it('does not give an object that an update freed', async () => {
    const updatedFile = appendRevision(file, {}, { xrefForm, freedObjectNumbers: [14] });

    expect(await readTitles(updatedFile)).toEqual(['Old chapter', '', 'Old index']);
  });

  it('rejects /Encrypt in an earlier trailer', async () => {
    const encryptedFile = assembleBook({}, { xrefForm, trailerEntries: '/Encrypt 8 0 R' });

    await expect(inspectFile(appendRevision(encryptedFile, {}, { xrefForm }))).rejects.toThrow(
      EncryptedPdfError,
    );
  });
});

describe('readXref', () => {
  it('takes an entry that is in use at offset 0 for a free one', async () => {
    const file = assembleBook({}, { freedObjectNumbers: [9] }).replaceAll('65535 f', '00000 n');

    expect((await inspectFile(file)).index.rebuiltXref).toBeNull();
  });

  it('counts offsets from the PDF header', async () => {
    expect((await inspectFile(`Leading bytes\n${assembleBook()}`)).index.rebuiltXref).toBeNull();
  });
});
