import { createRange } from '@/core/collections';
import { CancelledError } from '@/core/errors';
import type { DocumentText } from '@/core/pdf/text/types';
import { getDraftDirectory } from '@/services/drafts/draftPaths';
import { deleteDraft } from '@/services/drafts/draftRepository';
import { withStoredText } from '@/services/pageText/withStoredText';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { buildDocumentText } from '@/test/fixtures/documentText';
import { seedDraft } from '@/test/support/seedDraft';

/** Seven chunks, which is more than the cache keeps. */
const PAGE_NUMBERS = createRange(1, 200);
const LABELS = PAGE_NUMBERS.map((pageNumber) => `A-${pageNumber}`);
const PAGES = PAGE_NUMBERS.map((pageNumber) => [
  { text: `Page *${pageNumber}`, x: 72.123456, linkedPage: 9 },
]);

async function setUpStore() {
  const storage = createFakeStorage();
  const seededDraft = await seedDraft({ storage, createId: createSequentialId });
  const draft = { ...seededDraft, pageCount: PAGES.length };
  const text = buildDocumentText(PAGES, LABELS);
  const readPageText = jest.fn(text.readPageText);
  const readPageLinks = jest.fn(text.readPageLinks);
  const openSource = jest.fn(async () => ({ ...text, readPageText, readPageLinks }));
  const directory = `${getDraftDirectory(draft.id)}/pageText`;

  /** The mocks record only the latest call of this function. */
  function withText<T>(read: (text: DocumentText) => Promise<T>) {
    for (const mock of [openSource, readPageText, readPageLinks]) mock.mockClear();
    return withStoredText(storage, draft, openSource, read);
  }

  const listExtractedPages = () => readPageText.mock.calls.flat();
  return { storage, draft, directory, withText, openSource, readPageLinks, listExtractedPages };
}

async function readPages(text: DocumentText, pageNumbers = PAGE_NUMBERS) {
  const pages = [];
  for (const pageNumber of pageNumbers) pages.push(await text.readPageText(pageNumber));
  return pages;
}

async function readEverything(text: DocumentText) {
  return [await readPages(text), await text.readPageLinks(2), text.readPageLabels()];
}

describe('withStoredText', () => {
  it('returns the same pages, links and labels from storage as on the first read', async () => {
    const { withText } = await setUpStore();
    const expected = await withText(readEverything);

    expect(await withText(readEverything)).toEqual(expected);
  });

  it('does not open the PDF for what is stored', async () => {
    const { withText, openSource } = await setUpStore();
    await withText(readEverything);

    await withText(readEverything);

    expect(openSource).not.toHaveBeenCalled();
  });

  it('extracts only the requested page, without its links', async () => {
    const { withText, listExtractedPages, readPageLinks } = await setUpStore();

    await withText((text) => text.readPageText(40));

    expect(listExtractedPages()).toEqual([40]);
    expect(readPageLinks).not.toHaveBeenCalled();
  });

  it('extracts each page once if a sample is read before all pages', async () => {
    const { withText, listExtractedPages } = await setUpStore();

    await withText((text) => readPages(text, [5, 40, 70, 100, 130, 170, 200, ...PAGE_NUMBERS]));

    expect(listExtractedPages()).toHaveLength(200);
  });

  it('resumes a cancelled read at the next page', async () => {
    const { withText, listExtractedPages } = await setUpStore();
    const cancelledRead = withText(async (text) => {
      await readPages(text, createRange(1, 50));
      throw new CancelledError();
    });
    await expect(cancelledRead).rejects.toThrow(CancelledError);

    await withText(readPages);

    expect(listExtractedPages()).toEqual(createRange(51, 200));
  });

  it('resumes a read that never ended after its last complete chunk', async () => {
    const { withText, listExtractedPages } = await setUpStore();
    await new Promise((resolve) => {
      void withText(async (text) => {
        resolve(await readPages(text, createRange(1, 70)));
        await new Promise(() => undefined);
      });
    });

    await withText(readPages);

    expect(listExtractedPages()).toEqual(createRange(65, 200));
  });

  it.each([
    ['missing', () => null],
    ['empty', () => ''],
    ['truncated', (json: string) => json.slice(0, -20)],
    ['of another version', (json: string) => json.replace(/"textVersion":\d+/, '"textVersion":0')],
    ['of another shape', (json: string) => json.replace('"lines"', '"rows"')],
  ])('rebuilds a chunk that is %s, once', async (_, damage) => {
    const { storage, directory, withText, listExtractedPages } = await setUpStore();
    await withText(readPages);
    const path = `${directory}/chunk1.json`;
    const json = damage(storage.readText(path));
    if (json === null) storage.deletePath(path);
    else storage.writeText(path, json);

    await withText(readPages);
    expect(listExtractedPages()).toEqual(createRange(33, 64));
    await withText(readPages);
    expect(listExtractedPages()).toEqual([]);
  });

  it('stores nothing if little space is free', async () => {
    const { storage, directory, withText } = await setUpStore();
    storage.setFreeSpace(50_000_000);

    expect(await withText(readPages)).toHaveLength(200);
    expect(storage.listDirectory(directory)).toEqual([]);
  });

  it('frees its space and reads on if a write fills the disk', async () => {
    const { storage, directory, withText } = await setUpStore();
    await withText((text) => text.readPageText(1));
    storage.getFreeSpace = async () => null;
    storage.injectFault('diskFull');

    expect(await withText(readPages)).toHaveLength(200);
    expect(storage.listDirectory(directory)).toEqual([]);
  });

  it('does not recreate the directory of a draft that is deleted during the read', async () => {
    const { storage, draft, withText } = await setUpStore();

    await withText(async (text) => {
      await text.readPageText(1);
      deleteDraft(storage, draft.id, { deleteExports: false });
    });

    expect(storage.listDirectory(getDraftDirectory(draft.id))).toEqual([]);
  });
});
