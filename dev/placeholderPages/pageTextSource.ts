import type { ByteSource } from '@/core/pdf/ByteSource';
import { openPdf } from '@/core/pdf/openPdf';
import { openDocumentText } from '@/core/pdf/text/openDocumentText';
import type { DocumentText, PageText } from '@/core/pdf/text/types';
import { Task } from '@/core/Task';
import type { FileStorage } from '@/services/types';

export interface PageTextSource {
  readPageCount: (path: string) => Promise<number>;
  /** `text` is null if the page cannot be read. Returns a function that cancels the request. */
  requestPageText: (
    path: string,
    pageNumber: number,
    onText: (text: PageText | null) => void,
  ) => () => void;
}

/** Keeps the most recently used document open, and reads one page at a time. */
export function createPageTextSource(storage: FileStorage): PageTextSource {
  let cached: { path: string; document: Promise<DocumentText> } | null = null;
  let queue = Promise.resolve();

  function getDocument(path: string): Promise<DocumentText> {
    if (cached?.path !== path) cached = { path, document: openDocument(storage, path) };
    return cached.document;
  }

  return {
    readPageCount: async (path) => (await getDocument(path)).pageCount,
    requestPageText(path, pageNumber, onText) {
      let pendingCallback: typeof onText | null = onText;

      async function readPageText(): Promise<PageText | null> {
        if (pendingCallback === null) return null;
        return (await getDocument(path)).readPageText(pageNumber);
      }

      queue = queue.then(readPageText).then(
        (pageText) => pendingCallback?.(pageText),
        (error: unknown) => {
          console.warn(`Cannot read page ${pageNumber} of "${path}"`, error);
          pendingCallback?.(null);
        },
      );
      return () => {
        pendingCallback = null;
      };
    },
  };
}

async function openDocument(storage: FileStorage, path: string): Promise<DocumentText> {
  const task = new Task();
  const source = createByteSource(storage, path);
  const { reader, pageRefs } = await openPdf(source, { skipsOversizedStreams: true }, task);
  return openDocumentText(reader, pageRefs, task);
}

/** Opens the file for each read, so that the cached document holds no file handle. */
function createByteSource(storage: FileStorage, path: string): ByteSource {
  return {
    size: storage.getFileSize(path) ?? 0,
    readBytes(offset, length) {
      const reader = storage.openReader(path);
      try {
        return reader.readBytes(offset, length);
      } finally {
        reader.close();
      }
    },
  };
}
