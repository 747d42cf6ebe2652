import { packPage, unpackPage } from '@/core/pageText/packedPage';
import type { DocumentText, PageLink, PageText } from '@/core/pdf/text/types';
import type { Draft } from '@/services/drafts/draftSchema';
import type { FileStorage } from '@/services/types';

import { ChunkCache } from './ChunkCache';
import { PageTextFiles } from './PageTextFiles';

// A chunk is parsed in one call that cannot yield, so a page beyond these limits is not stored.
const MAX_STORED_SPAN_COUNT = 4000;
const MAX_STORED_LINK_COUNT = 1000;

/**
 * Calls `read` with the draft's stored text. Whatever is not stored yet comes from `openSource`,
 * which is called at most once, and is then stored, even if `read` is cancelled or fails.
 */
export async function withStoredText<T>(
  storage: FileStorage,
  draft: Draft,
  openSource: () => Promise<DocumentText>,
  read: (text: DocumentText) => Promise<T>,
): Promise<T> {
  const files = new PageTextFiles(storage, draft.id);
  const cache = new ChunkCache(files);
  let source: Promise<DocumentText> | undefined;
  const getSource = (): Promise<DocumentText> => (source ??= openSource());

  async function readLabels(): Promise<string[] | null> {
    const storedLabels = files.readLabels();
    if (storedLabels !== undefined) return storedLabels;
    const labels = (await getSource()).readPageLabels();
    await files.saveLabels(labels);
    return labels;
  }

  async function readPageText(pageNumber: number): Promise<PageText> {
    const storedPage = cache.getChunk(pageNumber).pages[pageNumber];
    if (storedPage !== undefined) return unpackPage(storedPage);

    const page = await (await getSource()).readPageText(pageNumber);
    if (countSpans(page) > MAX_STORED_SPAN_COUNT) return page;
    const packedPage = packPage(page);
    await cache.updateChunk(pageNumber, ({ pages }) => (pages[pageNumber] = packedPage));
    // Packing rounds the coordinates, and the first read must equal the later ones.
    return unpackPage(packedPage);
  }

  async function readPageLinks(pageNumber: number): Promise<PageLink[]> {
    const storedLinks = cache.getChunk(pageNumber).links[pageNumber];
    if (storedLinks !== undefined) return storedLinks;

    const pageLinks = await (await getSource()).readPageLinks(pageNumber);
    if (pageLinks.length > MAX_STORED_LINK_COUNT) return pageLinks;
    await cache.updateChunk(pageNumber, ({ links }) => (links[pageNumber] = pageLinks));
    return pageLinks;
  }

  const labels = await readLabels();
  const { pageCount } = draft;
  try {
    return await read({ pageCount, readPageText, readPageLinks, readPageLabels: () => labels });
  } finally {
    await cache.saveChanges();
  }
}

function countSpans({ lines }: PageText): number {
  return lines.reduce((spanCount, line) => spanCount + line.spans.length, 0);
}
