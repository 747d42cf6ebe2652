import { screen } from '@testing-library/react-native';

import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { buildEntries, formatTree } from '@/test/support/outlineLines';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';
import { pressControl, renderEditor, typeText } from '@/test/support/renderApp';

import { exportFromEditor } from './exportFromEditor';

const CSV_HEADER = '\uFEFFlevel,title,page,path\r\n';

function readBookmarks(storage, path) {
  const entries = readOutlineWithPdfJs(storage.readFile(path));
  return formatTree(entries).map((line, index) => `${line} @${entries[index].pageNumber}`);
}

function readUtf8(storage, path) {
  return Buffer.from(storage.readFile(path)).toString('utf8');
}

test('7. An export is a bookmarked PDF and a UTF-8 CSV', async () => {
  const lines = ['第一章 @1', '  Глава @7', 'مقدمة @40'];
  const { storage } = await renderEditor({ lines });

  const { pdfPath, csvPath } = await exportFromEditor(storage);

  expect(screen.getByText(/^Book outlined .*\.pdf$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Book outlined .*\.csv$/)).toBeOnTheScreen();
  expect(readBookmarks(storage, pdfPath)).toEqual(lines);
  expect(readUtf8(storage, csvPath)).toBe(
    `${CSV_HEADER}1,第一章,1,\r\n2,Глава,7,第一章\r\n1,مقدمة,40,\r\n`,
  );
});

test('8. A second export leaves the first pair unchanged', async () => {
  const { storage } = await renderEditor({ lines: ['First @1'] });
  const firstPaths = Object.values(await exportFromEditor(storage));
  const firstContents = firstPaths.map((path) => Buffer.from(storage.readFile(path)));
  await pressControl('Back');
  await pressControl('Edit First');
  await typeText('Title', 'Second');

  const { pdfPath } = await exportFromEditor(storage);

  expect(screen.getAllByLabelText(/^Share /)).toHaveLength(4);
  expect(readBookmarks(storage, pdfPath)).toEqual(['Second @1']);
  expect(firstPaths.map((path) => Buffer.from(storage.readFile(path)))).toEqual(firstContents);
});

test('12. An empty outline exports a PDF without an outline and a header-only CSV', async () => {
  const pdfBytes = await buildPdf({ pageCount: 3, outline: buildEntries(['Replaced @1']) });
  const { storage } = await renderEditor({ pdfBytes });

  const { pdfPath, csvPath } = await exportFromEditor(storage);

  expect(readBookmarks(storage, pdfPath)).toEqual([]);
  expect(readUtf8(storage, csvPath)).toBe(CSV_HEADER);
});
