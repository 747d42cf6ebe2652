import { IncompletePdfError } from '@/core/pdf/pdfErrors';
import { appendRevision, formatStream } from '@/test/fixtures/pdfBuilder';
import { assembleBook, BOOK_TITLES, formatPage } from '@/test/fixtures/pdfObjects';
import { inspectFile, readTitles } from '@/test/support/pdfEngine';

function cutBefore(file, text) {
  return file.slice(0, file.lastIndexOf(text));
}

/** Object 20 is the last in the file. */
function assembleWithLastStream(objects) {
  return assembleBook({ ...objects, 20: formatStream('', 'First half, second half') });
}

describe.each([
  ['its content stream', { 5: '<</Type/Page/Parent 2 0 R/Contents[6 0 R 20 0 R]>>' }],
  ['an image', { 5: formatPage('/Resources<</XObject<</Im0 20 0 R>>>>') }],
  ['an annotation’s appearance', { 5: formatPage('/Annots[<</AP<</N 20 0 R>>>>]') }],
  [
    'an inherited resource',
    { 2: '<</Type/Pages/Count 1/Kids[3 0 R]/Resources<</XObject<</Im0 20 0 R>>>>>>' },
  ],
])('a file in which a page has lost %s', (_description, objects) => {
  it.each(['20 0 obj', 'second half'])('is rejected if it ends before "%s"', async (text) => {
    const file = cutBefore(assembleWithLastStream(objects), text);

    await expect(inspectFile(file)).rejects.toThrow(IncompletePdfError);
  });
});

describe('a cut-off file', () => {
  it('is called incomplete if it has lost pages', async () => {
    await expect(inspectFile(cutBefore(assembleBook(), '5 0 obj'))).rejects.toThrow(
      'The download is incomplete',
    );
  });

  it('is rejected if zeros fill its remainder', async () => {
    const file = assembleWithLastStream({ 5: '<</Type/Page/Contents 20 0 R>>' });

    await expect(
      inspectFile(cutBefore(file, 'second half').padEnd(file.length, '\0')),
    ).rejects.toThrow(IncompletePdfError);
  });

  it('is accepted if no page uses what it has lost', async () => {
    const file = assembleWithLastStream({ 5: formatPage('/Metadata 20 0 R') });

    expect(await readTitles(cutBefore(file, 'second half'))).toEqual(BOOK_TITLES);
  });

  it('is accepted with a dangling reference if it has lost only its trailer', async () => {
    const file = assembleBook({ 5: formatPage('/Annots[99 0 R]') });

    expect(await readTitles(cutBefore(file, 'trailer'))).toEqual(BOOK_TITLES);
  });

  it('is accepted if it has lost only the start of an update', async () => {
    const file = appendRevision(assembleBook(), { 20: `(${'long '.repeat(500)}text)` });

    expect(await readTitles(cutBefore(file, 'text'))).toEqual(BOOK_TITLES);
  });
});
