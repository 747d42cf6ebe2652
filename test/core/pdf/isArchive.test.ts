import { ArchiveError } from '@/core/pdf/pdfErrors';
import { assembleBook, BOOK_TITLES } from '@/test/fixtures/pdfObjects';
import { inspectFile, readTitles } from '@/test/support/pdfEngine';

describe('isArchive', () => {
  it.each([
    ['ZIP', 'PK\x03\x04'.padEnd(35, '\0')],
    ['tar', `${'a.pdf'.padEnd(257, '\0')}ustar`.padEnd(512, '\0')],
  ])('rejects an uncompressed %s archive of two PDFs', async (_format, entryHeader) => {
    const archive = (entryHeader + assembleBook()).repeat(2);

    await expect(inspectFile(archive)).rejects.toThrow(ArchiveError);
  });

  it('accepts other bytes before the header', async () => {
    expect(await readTitles(`HTTP/1.1 200 OK\r\n\r\n${assembleBook()}`)).toEqual(BOOK_TITLES);
  });
});
