import { CancelledError } from '@/core/errors';
import { MAX_OUTLINE_ITEM_COUNT } from '@/core/limits';
import { createPageTarget } from '@/core/outline/bookmark';
import { listDrafts, readItems } from '@/services/drafts/draftRepository';
import { importPdf } from '@/services/drafts/importPdf';
import { getViewerPdfPath, readOriginalOutline } from '@/services/drafts/sourcePdf';
import { repairViewerCopy } from '@/services/drafts/viewerCopy';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { toBytes, toText } from '@/test/fixtures/pdfBuilder';
import { assembleBook, assembleBookWithItem, BOOK_TITLES } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

jest.mock('@/core/limits', () => ({
  ...jest.requireActual('@/core/limits'),
  MAX_OUTLINE_ITEM_COUNT: 1000,
}));

function prepareImport(pdf = assembleBook(), fileName = 'Book.pdf') {
  const storage = createFakeStorage();
  const file = storage.createExternalFile(fileName, toBytes(pdf));
  const runImport = (options) =>
    importPdf({ storage, createId: createSequentialId }, file, options);
  return { storage, file, runImport };
}

/** Each item refers to the following one through `linkKey`. */
function assembleItemChain(itemCount, linkKey) {
  const items = Array.from({ length: itemCount }, (_, index) => [
    11 + index,
    `<</Title(A)/${linkKey} ${12 + index} 0 R>>`,
  ]);
  return assembleBook(Object.fromEntries(items));
}

describe('importPdf', () => {
  it('saves a draft that describes the file', async () => {
    const { storage, file, runImport } = prepareImport();

    const { draft } = await runImport();

    expect(listDrafts(storage).drafts).toEqual([
      {
        ...draft,
        name: 'Book',
        pageCount: 3,
        itemCount: 3,
        fileSize: file.size,
        hadOriginalOutline: true,
        isSigned: false,
      },
    ]);
  });

  it.each([
    ['.pdf', 'Untitled'],
    [`${'章'.repeat(130)}.PDF`, '章'.repeat(120)],
  ])('derives a valid draft name from %s', async (fileName, expectedName) => {
    const { draft } = await prepareImport(assembleBook(), fileName).runImport();

    expect(draft.name).toBe(expectedName);
  });

  it('saves the original outline before the user chooses how to start', async () => {
    const { storage, runImport } = prepareImport();

    const { draft } = await runImport();

    expect(readItems(storage, draft.id).map((item) => item.title)).toEqual(BOOK_TITLES);
  });

  it('returns the adjusted original outline', async () => {
    const { runImport } = prepareImport(assembleBookWithItem('/Title(A\\r\\nB)/Dest[4 0 R/Fit]'));

    expect((await runImport()).originalOutline).toMatchObject({
      entries: [{ level: 1, title: 'A B', target: createPageTarget(2), collapsed: false }],
      adjustedEntries: [{ index: 0, title: 'A B', reasons: ['titleNormalized'] }],
      exceedsItemLimit: false,
    });
  });

  it('accepts a file whose outline exceeds the item limit', async () => {
    const { runImport } = prepareImport(assembleItemChain(MAX_OUTLINE_ITEM_COUNT + 1, 'Next'));

    expect((await runImport()).originalOutline).toMatchObject({
      entries: [],
      exceedsItemLimit: true,
    });
  });

  it.each([
    ['locked', assembleBook({}, { trailerEntries: '/Encrypt 8 0 R' })],
    ['damaged', 'Not a PDF'],
  ])('rejects a %s file and saves nothing', async (reason, pdf) => {
    const { storage, runImport } = prepareImport(pdf);

    await expect(runImport()).rejects.toMatchObject({
      summary: 'This PDF is locked or unreadable',
      advice: expect.stringContaining(`The file is ${reason}`),
    });
    expect(storage.listFiles()).toEqual([]);
  });

  it.each([
    ['success', assembleBook()],
    ['rejection', 'Not a PDF'],
  ])('releases the picked file after a %s', async (_outcome, pdf) => {
    const { file, runImport } = prepareImport(pdf);

    await Promise.allSettled([runImport()]);

    expect(file.release).toHaveBeenCalledTimes(1);
  });

  it('refuses to start without enough free space', async () => {
    const { storage, runImport } = prepareImport();
    storage.setFreeSpace(1000);

    await expect(runImport()).rejects.toMatchObject({
      summary: 'Import failed: not enough storage',
    });
  });

  it('does not blame the file for a storage failure', async () => {
    const { storage, runImport } = prepareImport();
    const { openReader } = storage;
    storage.openReader = (path) => ({
      ...openReader(path),
      readBytes: () => {
        throw new Error('EIO');
      },
    });

    await expect(runImport()).rejects.toMatchObject({ summary: 'Import failed' });
  });

  it.each(['copying', 'verifying', 'repairing', 'readingPages', 'readingOutline'])(
    'leaves no file or open handle when cancelled while %s',
    async (cancelledStage) => {
      const { storage, runImport } = prepareImport(assembleBook().replace('startxref', ''));
      const controller = new AbortController();
      const onProgress = ({ stage }) => stage === cancelledStage && controller.abort();

      await expect(runImport({ signal: controller.signal, onProgress })).rejects.toThrow(
        CancelledError,
      );
      expect(storage.listFiles()).toEqual([]);
      expect(storage.getOpenHandleCount()).toBe(0);
    },
  );
});

describe('readOriginalOutline', () => {
  it.each([
    ['correct', assembleBook()],
    ['rebuilt', assembleBook({}, { xrefForm: 'stream' }).replace('startxref', '')],
  ])('reads the outline again through a %s xref', async (_description, pdf) => {
    const { storage, runImport } = prepareImport(pdf);
    const { draft, originalOutline } = await runImport();

    expect(await readOriginalOutline(storage, draft)).toEqual(originalOutline);
  });
});

describe('getViewerPdfPath', () => {
  it('returns the source of an ordinary PDF', async () => {
    const { storage, runImport } = prepareImport();
    const { draft } = await runImport();

    expect(getViewerPdfPath(storage, draft)).toBe(draft.storedPdfPath);
  });

  it.each([
    ['a cyclic outline', assembleBookWithItem('/Title(A)/Next 11 0 R')],
    ['a very deep outline', assembleItemChain(500, 'First')],
    ['a distant header', ' '.repeat(2000) + assembleBook()],
  ])('returns an outline-free copy of a PDF with %s', async (_description, pdf) => {
    const { storage, runImport } = prepareImport(pdf);
    const { draft } = await runImport();

    const copy = await inspectFile(toText(storage.readFile(getViewerPdfPath(storage, draft))));

    expect(copy.outline.itemCount).toBe(0);
    expect(copy.pageRefs).toHaveLength(3);
  });
});

describe('repairViewerCopy', () => {
  it.each([0, 500])('rewrites a copy that is cut off after %d bytes', async (byteCount) => {
    const { storage, runImport } = prepareImport(assembleBookWithItem('/Title(A)/Next 11 0 R'));
    const { draft } = await runImport();
    const path = getViewerPdfPath(storage, draft);
    const expectedBytes = storage.readFile(path).slice();
    storage.writeFile(path, expectedBytes.slice(0, byteCount));

    await repairViewerCopy(storage, draft);

    expect(storage.readFile(path)).toEqual(expectedBytes);
  });
});
