import { DamagedPdfError, EncryptedPdfError } from '@/core/pdf/pdfErrors';
import { appendRevision, formatStream } from '@/test/fixtures/pdfBuilder';
import { assembleBook, BOOK_TITLES } from '@/test/fixtures/pdfObjects';
import { exportFile, inspectFile, readTitles } from '@/test/support/pdfEngine';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';

const TABLE_FILE = assembleBook();
const STREAM_FILE = assembleBook({}, { xrefForm: 'stream' });

function shiftOffsets(file) {
  return file.replace('\n', '\n%Inserted comment\n');
}

function replaceEntry(objectNumber, entry) {
  const offset = TABLE_FILE.indexOf(`\n${objectNumber} 0 obj`) + 1;
  return TABLE_FILE.replace(`${String(offset).padStart(10, '0')} 00000 n`, entry);
}

describe.each([
  ['shifted offsets in a table', shiftOffsets(TABLE_FILE)],
  ['shifted offsets in a stream', shiftOffsets(STREAM_FILE)],
  ['a wrong offset for a content stream', replaceEntry(6, '0000000020 00000 n')],
  ['a page that is listed as free', replaceEntry(4, '0000000000 00001 f')],
  ['a subsection that starts at 1', TABLE_FILE.replace('xref\n0 ', 'xref\n1 ')],
  ['19-byte entries', TABLE_FILE.replace(/([nf]) \n/g, '$1\n')],
  ['21-byte entries', TABLE_FILE.replace(/([nf]) \n/g, '$1 \r\n')],
  ['a cyclic /Prev', TABLE_FILE.replace('/Size', `/Prev ${TABLE_FILE.indexOf('xref')}/Size`)],
  ['an oversized /Index', STREAM_FILE.replace(/\/Index\[.*?\]/, '/Index[0 8000000]')],
  ['a wrong /Root', TABLE_FILE.replace('/Root 1', '/Root 8')],
  ['no xref and no trailer', TABLE_FILE.slice(0, TABLE_FILE.indexOf('xref'))],
  ['no xref stream', STREAM_FILE.slice(0, STREAM_FILE.indexOf('/Type/XRef'))],
  ['no endobj keywords', TABLE_FILE.replaceAll('endobj', '')],
  ['many bytes after %%EOF', TABLE_FILE + '\0'.repeat(5000)],
])('a file with %s', (_description, file) => {
  it('is read through a rebuilt xref', async () => {
    expect((await inspectFile(file)).index.rebuiltXref).not.toBeNull();
    expect(await readTitles(file)).toEqual(BOOK_TITLES);
  });

  it('is exported with a correct xref', async () => {
    const { index } = await inspectFile(await exportFile(file));

    expect(index).toMatchObject({ rebuiltXref: null, pageObjectNumbers: [3, 4, 5] });
  });
});

describe('rebuildXref', () => {
  it.each(['table', 'stream'])('prefers the later definition in a %s file', async (xrefForm) => {
    const file = appendRevision(assembleBook({}, { xrefForm }), { 14: '(Later)' }, { xrefForm });

    expect(await readTitles(shiftOffsets(file))).toContain('Later');
  });

  it('keeps the earlier definition of a truncated object', async () => {
    expect(await readTitles(`${shiftOffsets(TABLE_FILE)}14 0 obj\n(Trunc`)).toEqual(BOOK_TITLES);
  });

  it.each([undefined, '21 0 R'])('ignores an attached PDF whose /Length is %s', async (length) => {
    const data = assembleBook({ 14: '(Attached)' });
    const objects = { 20: formatStream('/Type/EmbeddedFile', data, length), 21: `${data.length}` };

    expect(await readTitles(shiftOffsets(assembleBook(objects)))).toEqual(BOOK_TITLES);
  });

  it('gives an export whose compressed pages pdf.js finds', async () => {
    const output = await exportFile(shiftOffsets(STREAM_FILE));

    expect(readOutlineWithPdfJs(Buffer.from(output, 'latin1'))).toEqual([
      { level: 1, title: 'New chapter', pageNumber: 1 },
      { level: 2, title: 'New section 章', pageNumber: 1 },
    ]);
  });

  it.each(['xref', '/Size'])('rejects an encrypted file that is cut off at %s', async (text) => {
    const file = assembleBook({ 20: '<</Filter/Standard/V 1/R 2>>' });

    await expect(inspectFile(file.slice(0, file.indexOf(text)))).rejects.toThrow(EncryptedPdfError);
  });

  it.each(['', 'Plain text', '%PDF-1.7\n%%EOF', `%PDF-1.7\n${'trailer<<'.repeat(200)}%%EOF`])(
    'rejects non-PDF content %#',
    async (file) => {
      await expect(inspectFile(file)).rejects.toThrow(DamagedPdfError);
    },
  );
});
