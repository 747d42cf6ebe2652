import { CancelledError } from '@/core/errors';
import { createPageTarget } from '@/core/outline/bookmark';
import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { getSourceIndexPath } from '@/services/drafts/draftPaths';
import { saveDraft, saveDraftWithItems } from '@/services/drafts/draftRepository';
import { importPdf } from '@/services/drafts/importPdf';
import { exportDraft } from '@/services/exports/exportDraft';
import { listExports } from '@/services/exports/exportRepository';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { toBytes } from '@/test/fixtures/pdfBuilder';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { assembleBook } from '@/test/fixtures/pdfObjects';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';

const ENTRIES = [
  { level: 1, title: 'Part (one) \\', target: createPageTarget(1) },
  { level: 2, title: '第一章 📚', target: createPageTarget(2) },
  { level: 1, title: 'Index', target: createPageTarget(3) },
];

async function createDraft({ entries = ENTRIES, prefix = '' } = {}) {
  const storage = createFakeStorage();
  const services = { storage, createId: createSequentialId };
  const pdf = await buildPdf({
    pageCount: 3,
    outline: [{ level: 1, title: 'Old', target: createPageTarget(1) }],
  });
  const bytes = new Uint8Array(Buffer.concat([Buffer.from(prefix), pdf]));
  const { draft } = await importPdf(services, storage.createExternalFile('Book.pdf', bytes));
  saveDraftWithItems(storage, draft, buildItemsFromEntries(entries, draft.id, createSequentialId));
  const request = { draftId: draft.id, fileName: 'Book outlined', destinationMode: 'fitPage' };
  return { storage, draft, bytes, runExport: (options) => exportDraft(services, request, options) };
}

describe('exportDraft', () => {
  it('writes a PDF whose outline pdf.js reads', async () => {
    const { storage, runExport } = await createDraft();

    const { pdfRecord } = await runExport();

    expect(readOutlineWithPdfJs(storage.readFile(pdfRecord.path))).toEqual([
      { level: 1, title: 'Part (one) \\', pageNumber: 1 },
      { level: 2, title: '第一章 📚', pageNumber: 2 },
      { level: 1, title: 'Index', pageNumber: 3 },
    ]);
  });

  it('writes the CSV as UTF-8 with a byte order mark', async () => {
    const { storage, runExport } = await createDraft({ entries: [{ ...ENTRIES[1], level: 1 }] });

    const { csvRecord } = await runExport();

    expect(Buffer.from(storage.readFile(csvRecord.path)).toString()).toBe(
      '\uFEFFlevel,title,page,path\r\n1,第一章 📚,2,\r\n',
    );
  });

  it('records both files with their sizes', async () => {
    const { storage, runExport } = await createDraft();

    const { pdfRecord, csvRecord } = await runExport();

    expect(listExports(storage).records).toEqual([
      { ...pdfRecord, kind: 'pdf', itemCount: 3, size: storage.getFileSize(pdfRecord.path) },
      { ...csvRecord, kind: 'csv', itemCount: 3, size: storage.getFileSize(csvRecord.path) },
    ]);
  });

  it('leaves the stored source unchanged', async () => {
    const { storage, draft, bytes, runExport } = await createDraft();
    const expectedBytes = Buffer.from(bytes);

    await runExport();

    expect(Buffer.from(storage.readFile(draft.storedPdfPath))).toEqual(expectedBytes);
  });

  it('leaves out the bytes before the PDF header', async () => {
    const { storage, runExport } = await createDraft({ prefix: 'HTTP/1.1 200 OK\r\n\r\n' });

    const { pdfRecord } = await runExport();

    expect(Buffer.from(storage.readFile(pdfRecord.path)).toString('latin1')).toMatch(/^%PDF-/);
  });

  it('rebuilds a missing source index', async () => {
    const { storage, draft, runExport } = await createDraft();
    const expectedIndex = storage.readText(getSourceIndexPath(draft.id));
    storage.deletePath(getSourceIndexPath(draft.id));

    await runExport();

    expect(storage.readText(getSourceIndexPath(draft.id))).toBe(expectedIndex);
  });

  it('rebuilds a source index from another version, whose erasure plan is narrower', async () => {
    const { storage, draft, runExport } = await createDraft();
    const indexPath = getSourceIndexPath(draft.id);
    const expectedIndex = storage.readText(indexPath);
    const olderFields = { indexVersion: undefined, erasurePlan: { ranges: [], objectStreams: [] } };
    storage.writeText(indexPath, JSON.stringify({ ...JSON.parse(expectedIndex), ...olderFields }));

    await runExport();

    expect(storage.readText(indexPath)).toBe(expectedIndex);
  });

  it.each([
    ['an archive', `PK\x03\x04${assembleBook()}`],
    [
      'cut off',
      assembleBook({ 5: '<</Type/Page/Parent 2 0 R/Contents 20 0 R>>' }).split('xref')[0],
    ],
  ])('exports a stored PDF that an import would now reject as %s', async (_description, file) => {
    const { storage, draft, runExport } = await createDraft();
    storage.writeFile(draft.storedPdfPath, toBytes(file));
    storage.deletePath(getSourceIndexPath(draft.id));
    saveDraft(storage, { ...draft, fileSize: file.length });

    const { pdfRecord } = await runExport();

    expect(readOutlineWithPdfJs(storage.readFile(pdfRecord.path))).toHaveLength(3);
  });

  it.each([
    ['missing', (storage, path) => storage.deletePath(path)],
    ['truncated', (storage, path) => storage.writeFile(path, storage.readFile(path).slice(0, 99))],
  ])('names the cause when the stored PDF is %s', async (_description, damageFile) => {
    const { storage, draft, runExport } = await createDraft();
    damageFile(storage, draft.storedPdfPath);

    await expect(runExport()).rejects.toThrow('copy of this PDF is missing or damaged');
  });

  it('refuses an outline with errors', async () => {
    const { runExport } = await createDraft({
      entries: [{ level: 1, title: 'A', target: createPageTarget(4) }],
    });

    await expect(runExport()).rejects.toMatchObject({ summary: 'The outline has errors' });
  });

  it('refuses to start without enough free space', async () => {
    const { storage, runExport } = await createDraft();
    storage.setFreeSpace(1000);

    await expect(runExport()).rejects.toMatchObject({
      summary: 'Export failed: not enough storage',
    });
  });

  it('deletes the partial files when the disk fills up', async () => {
    const { storage, runExport } = await createDraft();
    const onProgress = ({ stage }) => stage === 'verifying' && storage.injectFault('diskFull');

    await expect(runExport({ onProgress })).rejects.toMatchObject({
      summary: 'Export failed: not enough storage',
    });
    expect(storage.listFiles('exports')).toEqual([]);
  });

  it('fails when a write silently stores other bytes', async () => {
    const { storage, runExport } = await createDraft();
    const { openWriter } = storage;
    storage.openWriter = (path) => {
      const writer = openWriter(path);
      return {
        ...writer,
        writeBytes: (offset, bytes) => writer.writeBytes(offset, bytes.with(20, 0)),
      };
    };

    await expect(runExport()).rejects.toMatchObject({ summary: 'Export failed' });
    expect(storage.listFiles('exports')).toEqual([]);
  });

  it('fails when the native copy is silently truncated', async () => {
    const { storage, bytes, runExport } = await createDraft();
    storage.copyFile = async (_sourcePath, path) => storage.writeFile(path, bytes.slice(0, -10));

    await expect(runExport()).rejects.toMatchObject({ summary: 'Export failed' });
  });

  it.each(['writingOutline', 'copying', 'verifying'])(
    'leaves no file or open handle when cancelled while %s',
    async (cancelledStage) => {
      const { storage, runExport } = await createDraft();
      const controller = new AbortController();
      const onProgress = ({ stage }) => stage === cancelledStage && controller.abort();

      await expect(runExport({ signal: controller.signal, onProgress })).rejects.toThrow(
        CancelledError,
      );
      expect(storage.listFiles('exports')).toEqual([]);
      expect(storage.getOpenHandleCount()).toBe(0);
    },
  );
});
