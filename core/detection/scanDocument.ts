import { createRange, forEachInSlices, isMajority } from '../collections';
import { isContentsHeading } from '../numbering/vocabulary';
import type { DocumentText, PageText } from '../pdf/text/types';
import type { Task } from '../Task';
import { findContents } from './contents/findContents';
import { FRONT_PAGE_COUNT, readContentsPage } from './contents/readContentsPage';
import { removeUnpagedContents } from './contents/removeUnpagedContents';
import type { ContentsPage } from './contents/types';
import { type BodyStyle, findBodyStyle } from './scan/bodyStyle';
import { FontTable } from './scan/FontTable';
import { finishPages, scanPage } from './scan/scanPages';
import type { DocumentScan, ScannedPage } from './scan/types';

/** The body style is measured on this many runs of four pages. Stored text is read fastest in runs. */
const SAMPLE_RUN_COUNT = 8;
/** On a slide, most text is at least this fraction of the page's height. */
const MIN_SLIDE_TEXT_FRACTION = 0.022;
/** Without contents, at most this many pages before the first paragraph are the cover. */
const MAX_COVER_PAGE_COUNT = 4;
const MIN_PARAGRAPH_LINE_COUNT = 4;
/** OCR reads the specks of a figure as many lines that are shorter than this. */
const MIN_OCR_LINE_LENGTH = 20;

/** Reads each page once, and keeps its blocks and the printed contents. */
export async function scanDocument(text: DocumentText, task: Task): Promise<DocumentScan> {
  task.startStage('readingText');
  const samplePages = await readSamplePages(text, task);
  const body = findBodyStyle([...samplePages.values()]);
  const fonts = new FontTable(body);

  const pages: ScannedPage[] = [];
  const contentsPages: ContentsPage[] = [];
  for (let pageNumber = 1; pageNumber <= text.pageCount; pageNumber += 1) {
    if (task.isYieldDue()) {
      const completed = pageNumber - 1 + samplePages.size;
      await task.yieldToEventLoop({ completed, total: text.pageCount });
    }
    const page = samplePages.get(pageNumber) ?? (await text.readPageText(pageNumber));
    samplePages.delete(pageNumber);
    const scannedPage = scanPage(page, body, fonts);
    pages.push(scannedPage);
    const followsContents = contentsPages.at(-1)?.pageNumber === pageNumber - 1;
    const contentsPage = await readContentsPage(page, scannedPage.blocks, text, followsContents);
    if (contentsPage) contentsPages.push(contentsPage);
  }

  task.startStage('findingHeadings');
  await finishPages(pages, body, task);
  const pageLabels = text.readPageLabels();
  const isSlideDeck = isMajority(pages, (page) => isSlide(page, body));
  const contents = isSlideDeck
    ? []
    : await findContents(contentsPages, { pages, pageLabels }, body, task);
  if (contents.length === 0 && !isSlideDeck) await removeUnpagedContents(pages, task);
  return {
    hasText: hasOwnText(pages),
    isOcr: body.isOcr,
    isSlideDeck,
    pages,
    pageLabels,
    contents,
    lastCoverPage: findLastCoverPage(pages),
    lineCount: await assignLineOffsets(pages, body, task),
  };
}

async function readSamplePages(text: DocumentText, task: Task): Promise<Map<number, PageText>> {
  const pages = new Map<number, PageText>();
  for (let run = 0; run < SAMPLE_RUN_COUNT; run += 1) {
    const middle = Math.floor(((run + 0.5) * text.pageCount) / SAMPLE_RUN_COUNT);
    for (const pageNumber of createRange(
      Math.max(middle - 1, 1),
      Math.min(middle + 2, text.pageCount),
    )) {
      if (task.isYieldDue()) {
        await task.yieldToEventLoop({ completed: pages.size, total: text.pageCount });
      }
      if (!pages.has(pageNumber)) pages.set(pageNumber, await text.readPageText(pageNumber));
    }
  }
  return pages;
}

function isSlide({ width, height, blocks }: ScannedPage, { font }: BodyStyle): boolean {
  const minSizeRatio = (MIN_SLIDE_TEXT_FRACTION * height) / font.fontSize;
  return (
    width > height &&
    (minSizeRatio <= 1 || isMajority(blocks, (block) => block.font.sizeRatio >= minSizeRatio))
  );
}

/** A watermark or a scanner's stamp gives all pages with text the same words. */
function hasOwnText(pages: readonly ScannedPage[]): boolean {
  const getWords = ({ blocks }: ScannedPage): string =>
    blocks.map((block) => block.text.replace(/\P{L}/gu, '')).join('');
  const [firstPage, ...otherPages] = pages.filter(({ blocks }) => blocks.length > 0);
  if (firstPage === undefined) return false;
  return otherPages.length < 2 || otherPages.some((page) => getWords(page) !== getWords(firstPage));
}

/** The cover ends before the contents, or else before the first paragraph. It includes page 1. */
function findLastCoverPage(pages: readonly ScannedPage[]): number {
  const frontPages = pages.slice(0, FRONT_PAGE_COUNT);
  const textIndex = frontPages.findIndex(({ blocks }) =>
    blocks.some((block) => block.lineCount >= MIN_PARAGRAPH_LINE_COUNT),
  );
  const contentsIndex = frontPages.findIndex(({ blocks }) =>
    blocks.some((block) => block.isHeading && isContentsHeading(block.text)),
  );
  return Math.max(1, Math.min(textIndex, MAX_COVER_PAGE_COUNT), contentsIndex);
}

/** Sets each block's `lineOffset`, and returns the document's line count. */
async function assignLineOffsets(
  pages: readonly ScannedPage[],
  body: BodyStyle,
  task: Task,
): Promise<number> {
  let lineCount = 0;
  await forEachInSlices(pages, task, ({ blocks, runningBlocks }) => {
    for (const block of runningBlocks) block.lineOffset = lineCount;
    for (const block of blocks) {
      block.lineOffset = lineCount;
      if (!body.isOcr || block.text.length > MIN_OCR_LINE_LENGTH) lineCount += block.lineCount;
    }
  });
  return Math.max(lineCount, 1);
}
