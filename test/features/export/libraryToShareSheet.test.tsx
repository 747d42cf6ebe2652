import { PDFDocument, PDFName } from 'pdf-lib';

import { buildSamplePdf } from '@/dev/sample/buildSamplePdf';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';
import { pressControl, renderApp } from '@/test/support/renderApp';

async function removeOutline(bytes) {
  const document = await PDFDocument.load(bytes);
  document.catalog.delete(PDFName.of('Outlines'));
  return document.save();
}

test('a born-digital book goes from the Library to the share sheet, fully outlined, in 7 taps', async () => {
  const outlinedBook = await buildSamplePdf();
  const plainBook = await removeOutline(outlinedBook);
  const { storage, filePicker, fileSharer } = await renderApp();

  // One of the taps chooses the file in the system picker.
  filePicker.queueFile(storage.createExternalFile('Book.pdf', plainBook));
  await pressControl('Import PDF');
  await pressControl('Find chapters for me');
  await pressControl(/^Add \d+ bookmarks$/);
  await pressControl('Export');
  await pressControl('Export PDF and CSV');
  await pressControl(/^Share .+\.pdf$/);

  const sharedBook = storage.readFile(fileSharer.shareFile.mock.lastCall[0].path);
  expect(readOutlineWithPdfJs(sharedBook)).toEqual([
    { level: 1, title: 'Contents', pageNumber: 2 },
    ...readOutlineWithPdfJs(outlinedBook),
  ]);
});
