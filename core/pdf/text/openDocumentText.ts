import type { PDFDict, PDFRef } from 'pdf-lib';

import type { Task } from '@/core/Task';

import { DestinationResolver } from '../DestinationResolver';
import { getPageGeometry } from '../pageAttributes';
import { getPageRef } from '../pageTree';
import type { PdfReader } from '../PdfReader';
import { isOcrLayer } from './content/ocrLayer';
import { PageContentReader } from './content/PageContentReader';
import { ResourceCache } from './content/ResourceCache';
import { HeadingTags } from './HeadingTags';
import { assembleLines } from './layout/assembleLines';
import type { TextRun } from './layout/types';
import { formatPageLabels, readLabelRanges } from './pageLabels';
import { getPageView, type PageView, toUserSpaceY } from './pageView';
import { readLinks } from './readLinks';
import type { DocumentText, PageLink, PageText } from './types';

/** Pages share large objects, such as their parent's /Kids, which are parsed again if released. */
const OBJECT_RELEASE_INTERVAL_PAGES = 200;

/** Gives access to the text of an open PDF. Its members yield and are cancelled through `task`. */
export async function openDocumentText(
  reader: PdfReader,
  pageRefs: readonly PDFRef[],
  task: Task,
): Promise<DocumentText> {
  const labelRanges = await readLabelRanges(reader, task);
  const resourceCache = new ResourceCache(reader, task);
  const headingTags = new HeadingTags(reader, task);
  let destinationResolver: DestinationResolver | undefined;
  let loadedPageCount = 0;

  function loadPage(pageNumber: number): PDFDict | undefined {
    if (++loadedPageCount % OBJECT_RELEASE_INTERVAL_PAGES === 0) reader.releaseObjects();
    return reader.resolveDict(getPageRef(pageRefs, pageNumber));
  }

  /** `extraRotation` is in degrees, on top of the page's /Rotate. */
  async function readRotatedPage(pageNumber: number, extraRotation: number): Promise<PageText> {
    const page = loadPage(pageNumber);
    const view = getPageView(getPageGeometry(reader, page), extraRotation);
    const contentReader = new PageContentReader(reader, resourceCache, task);
    const { runs, images, readingRotation } = await contentReader.readContent(page, view.matrix);
    if (extraRotation === 0 && readingRotation !== 0) {
      return readRotatedPage(pageNumber, readingRotation);
    }

    const isOcr = isOcrLayer(runs, images, view.width * view.height);
    const visibleRuns = runs.filter((run) => isOnPage(run, view));
    const getHeadingLevel = await headingTags.createLookup(page);
    const lines = await assembleLines(visibleRuns, isOcr, getHeadingLevel, task);
    if (extraRotation === 0) {
      for (const line of lines) {
        line.destinationTop = toUserSpaceY(view, Math.max(line.baseline - line.fontSize, 0));
      }
    }
    return { pageNumber, width: view.width, height: view.height, isOcr, lines };
  }

  async function readPageLinks(pageNumber: number): Promise<PageLink[]> {
    destinationResolver ??= new DestinationResolver(reader, pageRefs, task);
    return readLinks(reader, loadPage(pageNumber), destinationResolver, task);
  }

  function readPageLabels(): string[] | null {
    return labelRanges.length > 0 ? formatPageLabels(labelRanges, pageRefs.length) : null;
  }

  return {
    pageCount: pageRefs.length,
    readPageText: (pageNumber) => readRotatedPage(pageNumber, 0),
    readPageLinks,
    readPageLabels,
  };
}

function isOnPage({ left, right, baseline }: TextRun, { width, height }: PageView): boolean {
  return (
    right >= 0 &&
    left <= width &&
    baseline >= 0 &&
    baseline <= height &&
    Number.isFinite(right - left)
  );
}
